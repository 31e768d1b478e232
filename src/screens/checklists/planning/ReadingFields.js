import { EQUIPMENT_KINDS, EQUIPMENT_UNIT } from '@prumo/domain/checklists';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import Fill from '../../../components/Fill';
import LimitFields from '../LimitFields';

/** The limits and unit of a number task, and the equipment that it repeats for. */
export default function ReadingFields({ form }) {
  const { t } = useTranslation();
  const { field: kindField } = useController({ control: form.control, name: 'equipmentKind' });
  const { field: limitsField } = useController({ control: form.control, name: 'usesEquipmentLimits' });
  const isRepeated = Boolean(kindField.value);
  const hasFixedUnit = isRepeated && limitsField.value;

  function changeLimitSource(usesEquipmentLimits) {
    limitsField.onChange(usesEquipmentLimits);
    if (usesEquipmentLimits) form.setValue('unit', EQUIPMENT_UNIT);
  }

  function changeRepetition(isEnabled) {
    kindField.onChange(isEnabled ? EQUIPMENT_KINDS[0] : null);
    // A task in another unit measures something else, to which the equipment's limits do not apply.
    if (isEnabled) changeLimitSource((form.getValues('unit') ?? EQUIPMENT_UNIT) === EQUIPMENT_UNIT);
  }

  return (
    <>
      <LimitFields form={form} unit={hasFixedUnit ? EQUIPMENT_UNIT : null}>
        {!hasFixedUnit && (
          <Fill>
            <FormField form={form} name="unit" isOptional label={t('templates.unit')} autoCapitalize="none" />
          </Fill>
        )}
      </LimitFields>
      <SwitchField label={t('templates.repeatsPerEquipment')} value={isRepeated} onChange={changeRepetition} />
      {isRepeated && (
        <>
          <ChipsField
            label={t('equipment.kind')}
            options={EQUIPMENT_KINDS.map((value) => ({ value, label: t(`equipment.kinds.${value}`) }))}
            value={kindField.value}
            onChange={kindField.onChange}
          />
          <SwitchField
            label={t('templates.usesEquipmentLimits')}
            hint={t(limitsField.value ? 'templates.equipmentLimitsHint' : 'templates.taskLimitsHint')}
            value={limitsField.value}
            onChange={changeLimitSource}
          />
        </>
      )}
    </>
  );
}
