import { multiStoreScheduleSchema } from '@prumo/domain/checklists';
import { sortByName } from '@prumo/domain/input';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ChipsField from '../../../components/fields/ChipsField';
import DateTimeField from '../../../components/fields/DateTimeField';
import FieldFrame from '../../../components/fields/FieldFrame';
import FormField from '../../../components/fields/FormField';
import SelectField from '../../../components/fields/SelectField';
import SwitchField from '../../../components/fields/SwitchField';
import Fill from '../../../components/Fill';
import FormScreen from '../../../components/FormScreen';
import Row from '../../../components/Row';
import useActiveStore from '../../../hooks/useActiveStore';
import useCompanyStores from '../../../hooks/useCompanyStores';
import useSchemaForm from '../../../hooks/useSchemaForm';
import { deleteSchedule, saveSchedule } from '../../../state/checklists/planningThunks';
import { selectTemplates } from '../../../state/checklists/selectors';
import buildRecordOptions from '../../../utils/buildRecordOptions';
import AssigneeField from './AssigneeField';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const NEW_SCHEDULE = {
  assigneeId: null,
  assigneeRole: 'staff',
  weekdays: WEEKDAYS,
  startTime: '08:00',
  dueTime: '10:00',
  active: true,
};

/** Edits the route parameter `schedule`, or creates a schedule in each chosen store, optionally of `templateId`. */
export default function ScheduleFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { schedule, templateId: initialTemplateId = null } = route.params;
  const activeStore = useActiveStore();
  const stores = useCompanyStores();
  const templates = useSelector((state) => selectTemplates(state, activeStore.companyId));
  const form = useSchemaForm(multiStoreScheduleSchema, {
    ...NEW_SCHEDULE,
    templateId: initialTemplateId,
    ...schedule,
    storeIds: [activeStore.id],
  });
  const { field: storesField, fieldState: storesState } = useController({ control: form.control, name: 'storeIds' });
  const [templateId, startTime, dueTime] = useWatch({
    control: form.control,
    name: ['templateId', 'startTime', 'dueTime'],
  });
  const templateName = templates.find(({ id }) => id === templateId)?.name;

  function changeStores(storeIds) {
    storesField.onChange(storeIds);
    // The chosen person may not work in the new stores.
    form.setValue('assigneeId', null);
  }

  async function saveFields({ storeIds, ...fields }) {
    for (const storeId of storeIds) await dispatch(saveSchedule(schedule, { ...fields, storeId }, templateName));
    navigation.goBack();
  }

  async function removeSchedule() {
    await dispatch(deleteSchedule(schedule, templateName));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(schedule ? 'schedules.edit' : 'schedules.new')}
      subtitle={activeStore.name}
      form={form}
      onSubmit={saveFields}
      deletion={
        schedule && {
          title: t('schedules.deleteTitle'),
          message: t('schedules.deleteMessage'),
          onDelete: removeSchedule,
        }
      }
    >
      <FormField
        form={form}
        name="templateId"
        component={SelectField}
        label={t('schedules.template')}
        options={buildRecordOptions(sortByName(templates))}
      />
      {!schedule && stores.length > 1 && (
        <SelectField
          isMultiple
          label={t('schedules.stores')}
          options={buildRecordOptions(stores)}
          value={storesField.value}
          onChange={changeStores}
          error={storesState.error?.message}
        />
      )}
      <AssigneeField form={form} storeIds={storesField.value} />
      <FormField
        form={form}
        name="weekdays"
        component={ChipsField}
        isMultiple
        label={t('schedules.weekdays')}
        options={WEEKDAYS.map((value) => ({ value, label: t(`calendar.shortWeekdays.${value}`) }))}
      />
      <FieldFrame hint={t(dueTime <= startTime ? 'schedules.dueNextDay' : 'schedules.storeTime')}>
        <Row>
          {['startTime', 'dueTime'].map((name) => (
            <Fill key={name}>
              <FormField form={form} name={name} component={DateTimeField} mode="time" label={t(`schedules.${name}`)} />
            </Fill>
          ))}
        </Row>
      </FieldFrame>
      <FormField
        form={form}
        name="active"
        component={SwitchField}
        label={t('schedules.active')}
        hint={t('schedules.activeHint')}
      />
    </FormScreen>
  );
}
