import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/fields/ChipsField';
import SwitchField from '../../../components/fields/SwitchField';

/** Sets whether, and by which roles, the form's template can be started without a schedule. */
export default function UnscheduledFields({ form }) {
  const { t } = useTranslation();
  const { field: allowField } = useController({ control: form.control, name: 'allowUnscheduled' });
  const { field: rolesField } = useController({ control: form.control, name: 'unscheduledRoles' });

  return (
    <>
      <SwitchField
        label={t('templates.allowUnscheduled')}
        hint={t('templates.allowUnscheduledHint')}
        value={allowField.value}
        onChange={allowField.onChange}
      />
      {allowField.value && (
        <ChipsField
          isMultiple
          label={t('templates.unscheduledRoles')}
          options={CHECKLIST_ROLES.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
          value={rolesField.value}
          onChange={(roles) => (roles.length > 0 ? rolesField.onChange(roles) : allowField.onChange(false))}
        />
      )}
    </>
  );
}
