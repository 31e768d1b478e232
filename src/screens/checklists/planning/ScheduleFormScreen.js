import { getAssigneeKey, parseAssigneeKey, standaloneScheduleSchema } from '@prumo/domain/checklists';
import { listFieldChanges } from '@prumo/domain/collections';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import FormField from '../../../components/fields/FormField';
import SwitchField from '../../../components/fields/SwitchField';
import FormScreen from '../../../components/FormScreen';
import useActiveStore from '../../../hooks/useActiveStore';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteSchedule, saveSchedule } from '../../../state/checklists/planningThunks';
import AssigneeField from './AssigneeField';
import SchedulePreview from './SchedulePreview';
import TemplateField from './TemplateField';
import useSchedulePreview from './useSchedulePreview';
import WeekdaysField from './WeekdaysField';
import WindowField from './WindowField';

/** Edits the route parameter `schedule`, which belongs to no routine. */
export default function ScheduleFormScreen({ route, navigation }) {
  const { schedule } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const form = useSchemaForm(standaloneScheduleSchema, schedule);
  const values = useWatch({ control: form.control });
  const preview = useSchedulePreview(() => {
    const { data: fields } = standaloneScheduleSchema.safeParse(values);
    return fields && listFieldChanges(schedule, fields).length > 0 ? [{ ...schedule, ...fields }] : [];
  });

  function setValues(fields) {
    for (const { field, to } of listFieldChanges(values, fields)) form.setValue(field, to, { shouldDirty: true });
  }

  async function saveFields(fields) {
    if (!preview.confirmValidity()) return;
    await dispatch(saveSchedule(schedule, { ...fields, storeId: schedule.storeId }));
    navigation.goBack();
  }

  async function removeSchedule() {
    await dispatch(deleteSchedule(schedule));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('schedules.edit')}
      subtitle={preview.firstRunText ?? store.name}
      form={form}
      onSubmit={saveFields}
      deletion={{ title: t('schedules.deleteTitle'), message: t('schedules.deleteMessage'), onDelete: removeSchedule }}
    >
      <FormField form={form} name="templateId" component={TemplateField} />
      <AssigneeField
        storeIds={[schedule.storeId]}
        value={getAssigneeKey(values)}
        onChange={(assigneeKey) => setValues(parseAssigneeKey(assigneeKey))}
      />
      <FormField form={form} name="weekdays" component={WeekdaysField} label={t('schedules.weekdays')} />
      <WindowField value={values} onChange={setValues} />
      <FormField
        form={form}
        name="active"
        component={SwitchField}
        label={t('schedules.active')}
        hint={t('schedules.activeHint')}
      />
      <SchedulePreview preview={preview} />
      <Button
        variant="secondary"
        isCompact
        icon="store-plus-outline"
        label={t('schedules.extend')}
        onPress={() => navigation.replace('RoutineForm', { schedule })}
      />
    </FormScreen>
  );
}
