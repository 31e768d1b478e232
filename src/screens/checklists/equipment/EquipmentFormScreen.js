import {
  createEquipmentFormSchema,
  DEFAULT_EQUIPMENT_LIMITS,
  EQUIPMENT_KINDS,
  EQUIPMENT_UNIT,
} from '@prumo/domain/checklists';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ChipsField from '../../../components/fields/ChipsField';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { selectStoreEquipment } from '../../../state/checklists/equipmentSelectors';
import { deleteEquipment, saveEquipment } from '../../../state/checklists/equipmentThunks';
import LimitFields from '../LimitFields';

const NEW_EQUIPMENT = { name: '', kind: 'fridge', isInService: true, ...DEFAULT_EQUIPMENT_LIMITS.fridge };

/** Route parameter: `equipment` to edit, or none for a new one. */
export default function EquipmentFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const { equipment } = route.params;
  const otherNames = useSelector((state) => selectStoreEquipment(state, store.id))
    .filter(({ id }) => id !== equipment?.id)
    .map(({ name }) => name);
  const form = useSchemaForm(createEquipmentFormSchema(otherNames), equipment ?? NEW_EQUIPMENT);
  const kind = useWatch({ control: form.control, name: 'kind' });

  function changeKind(nextKind) {
    const values = { kind: nextKind, ...DEFAULT_EQUIPMENT_LIMITS[nextKind] };
    Object.entries(values).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));
    form.clearErrors(['min', 'max']);
  }

  async function saveFields(fields) {
    await dispatch(saveEquipment(equipment, { ...fields, storeId: store.id }));
    navigation.goBack();
  }

  async function removeEquipment() {
    await dispatch(deleteEquipment(equipment));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(equipment ? 'equipment.edit' : 'equipment.new')}
      subtitle={equipment ? `${t(`equipment.kinds.${kind}`)} · ${store.name}` : store.name}
      form={form}
      onSubmit={saveFields}
      deletion={
        equipment && {
          title: t('equipment.deleteTitle'),
          message: t('equipment.deleteMessage'),
          onDelete: removeEquipment,
        }
      }
    >
      {!equipment && (
        <ChipsField
          label={t('equipment.kind')}
          options={EQUIPMENT_KINDS.map((value) => ({ value, label: t(`equipment.kinds.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      <FormField form={form} name="name" label={t('common.name')} placeholder={t('equipment.nameExample')} />
      {/* A NumberField keeps its own text, so the key makes it show the limits of the new kind. */}
      <LimitFields key={kind} form={form} unit={EQUIPMENT_UNIT} />
      {equipment && (
        <FormField
          form={form}
          name="isInService"
          component={SwitchField}
          label={t('equipment.inService')}
          hint={t('equipment.inServiceHint')}
        />
      )}
    </FormScreen>
  );
}
