import { CHECKLIST_ROLES } from '@prumo/domain/access';
import {
  buildRoutineDraft,
  buildRoutineFormValues,
  createRoutineFormSchema,
  isStoreInRoutine,
  listScheduleChanges,
} from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import FormField from '../../../../components/fields/FormField';
import SwitchField from '../../../../components/fields/SwitchField';
import FormScreen from '../../../../components/FormScreen';
import useActiveStore from '../../../../hooks/useActiveStore';
import useAdapters from '../../../../hooks/useAdapters';
import useCompanyStores from '../../../../hooks/useCompanyStores';
import useNewId from '../../../../hooks/useNewId';
import useNow from '../../../../hooks/useNow';
import useSchemaForm from '../../../../hooks/useSchemaForm';
import { selectPlannedSchedules } from '../../../../state/checklists/planningSelectors';
import { deleteRoutine, saveRoutine } from '../../../../state/checklists/planningThunks';
import AssigneeField from '../AssigneeField';
import SchedulePreview from '../SchedulePreview';
import TemplateField from '../TemplateField';
import useSchedulePreview from '../useSchedulePreview';
import RecurrenceFields from './RecurrenceFields';
import RoutineOptions from './RoutineOptions';
import RoutineStoresField from './RoutineStoresField';
import StoreValuesList from './StoreValuesList';

/** Edits the route parameter `routine`, or creates one: optionally of `templateId`, or from the standalone `schedule`. */
export default function RoutineFormScreen({ route, navigation }) {
  const { routine: savedRoutine, templateId, schedule } = route.params;
  const { t } = useTranslation();
  const { crypto } = useAdapters();
  const dispatch = useDispatch();
  const store = useActiveStore();
  const companyStores = useCompanyStores();
  const today = getLocalDate(useNow(), store.timezone);
  const id = useNewId();
  const routine = savedRoutine ?? buildRoutineDraft({ id, store, today, templateId, schedule });
  const plannedSchedules = useSelector((state) => selectPlannedSchedules(state, store.companyId));
  const [ownSchedules] = useState(() =>
    schedule ? [schedule] : plannedSchedules.filter(({ routineId }) => routineId === routine.id),
  );
  const schema = createRoutineFormSchema(routine, ownSchedules, crypto.createUuid);
  const form = useSchemaForm(schema, buildRoutineFormValues(routine, ownSchedules, today));
  const values = useWatch({ control: form.control });

  const preview = useSchedulePreview(({ stores, schedules, now }) => {
    const { data: fields } = schema.safeParse(values);
    if (!fields) return [];
    const storeIds = stores.map(({ id }) => id).filter((storeId) => isStoreInRoutine(fields, storeId));
    return listScheduleChanges({
      routine: { id: routine.id, ...fields },
      previousRoutine: routine,
      storeIds,
      schedules,
      now,
    });
  });

  function changeStores(storeIds) {
    form.setValue('storeIds', storeIds, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    // A person belongs to one store's choice.
    if (!CHECKLIST_ROLES.includes(values.assigneeKey)) form.setValue('assigneeKey', routine.assigneeRole);
  }

  async function saveFields(fields) {
    if (!preview.confirmValidity()) return;
    await dispatch(saveRoutine(savedRoutine, { ...fields, id: routine.id, companyId: store.companyId }));
    navigation.goBack();
  }

  async function removeRoutine() {
    await dispatch(deleteRoutine(savedRoutine));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(savedRoutine || schedule ? 'schedules.edit' : 'schedules.new')}
      subtitle={preview.firstRunText ?? (values.storeIds?.join() === store.id ? store.name : store.companyName)}
      form={form}
      onSubmit={saveFields}
      deletion={
        savedRoutine && {
          title: t('routines.deleteTitle'),
          message: t('routines.deleteMessage'),
          onDelete: removeRoutine,
        }
      }
    >
      <FormField form={form} name="templateId" component={TemplateField} />
      <FormField form={form} name="storeIds" component={RoutineStoresField} onChange={changeStores} />
      <FormField
        form={form}
        name="assigneeKey"
        component={AssigneeField}
        storeIds={values.storeIds ?? companyStores.map(({ id }) => id)}
        allowsPerson={values.storeIds?.length === 1}
        hint={values.storeIds?.length !== 1 && t('routines.assigneeHint')}
      />
      <RecurrenceFields form={form} />
      {(savedRoutine || schedule) && (
        <FormField
          form={form}
          name="active"
          component={SwitchField}
          label={t('schedules.active')}
          hint={t('routines.activeHint')}
        />
      )}
      <SchedulePreview preview={preview} />
      <RoutineOptions form={form} />
      {savedRoutine && <StoreValuesList routine={savedRoutine} />}
    </FormScreen>
  );
}
