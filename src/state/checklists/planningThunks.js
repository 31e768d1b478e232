import { editScheduleSchema, listReferencePhotoKeys } from '@prumo/domain/checklists';
import createPlanningFormatters from '../../utils/createPlanningFormatters';
import describeTaskSettings from '../../utils/describeTaskSettings';
import defineRecordOperations from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';
import { selectRecord, selectStoredRecordsWhere } from '../records/selectors';
import { buildReferencePhotoOperations } from './referencePhotoOperations';

function describeTask(task, context) {
  return [task.title, describeTaskSettings(task, context), task.instructions].filter(Boolean).join(' · ');
}

export const templateOperations = defineRecordOperations({
  recordType: 'template',
  collectionPath: '/templates',
  labelKey: 'uploads.template',
  describeFields: ({ name, tasks, allowUnscheduled, unscheduledRoles, isScored }, { t, formatters }) => ({
    [t('common.name')]: name,
    [t('templates.tasks')]: tasks.map((task) => describeTask(task, { t, formatters })).join('\n'),
    [t('templates.isScored')]: formatters.formatBoolean(isScored),
    [t('templates.allowUnscheduled')]: formatters.formatBoolean(allowUnscheduled),
    [t('templates.unscheduledRoles')]: unscheduledRoles?.map((role) => t(`roles.${role}`)).join(', '),
  }),
});

export const scheduleOperations = defineRecordOperations({
  recordType: 'schedule',
  collectionPath: '/schedules',
  labelKey: 'uploads.schedule',
  describeFields: (schedule, { getRecord, findRecord, t, formatters }) => ({
    [t('schedules.template')]: getRecord('template', schedule.templateId)?.name,
    [t('schedules.assignee')]: schedule.assigneeRole
      ? t(`schedules.roles.${schedule.assigneeRole}`)
      : findRecord('member', 'userId', schedule.assigneeId)?.name,
    [t('schedules.weekdays')]: schedule.weekdays.map((weekday) => t(`calendar.shortWeekdays.${weekday}`)).join(', '),
    [t('schedules.startTime')]: schedule.startTime,
    [t('schedules.dueTime')]: schedule.dueTime,
    [t('schedules.active')]: formatters.formatBoolean(schedule.active),
  }),
});

export const routineOperations = defineRecordOperations({
  recordType: 'routine',
  collectionPath: '/routines',
  labelKey: 'uploads.schedule',
  describeFields: (routine, { getRecord, t, formatters }) => ({
    [t('schedules.template')]: getRecord('template', routine.templateId)?.name,
    [t('schedules.stores')]:
      routine.storeIds?.map((id) => getRecord('store', id)?.name).join(', ') ?? t('routines.everyStore'),
    [t('schedules.assignee')]: t(`schedules.roles.${routine.assigneeRole}`),
    [t('routines.isMonthly.label')]: createPlanningFormatters(t).formatRecurrence(routine),
    [t('routines.isRepeating.label')]: routine.windows.map(createPlanningFormatters(t).formatWindow).join(', '),
    [t('routines.startDate')]: routine.startDate && formatters.formatDate(routine.startDate),
    [t('routines.allowStoreTimes')]: formatters.formatBoolean(routine.allowStoreTimes),
    [t('schedules.active')]: formatters.formatBoolean(routine.active),
  }),
});

/** Selects the ids of the stored schedules and routines that use `templateId`. */
function selectSchedulingIds(state, templateId) {
  return ['schedule', 'routine'].flatMap((type) =>
    selectStoredRecordsWhere(state, type, 'templateId', templateId).map(({ id }) => id),
  );
}

/** A change waits for its template, and for the queued changes of that template's other schedules, which it may replace. */
function selectWriteOptions(state, { templateId }) {
  const name = selectRecord(state, 'template', templateId)?.name;
  return { name, dependencyIds: [templateId, ...selectSchedulingIds(state, templateId)] };
}

/** Saves the template after the reference photos that were taken for it, and returns its id. */
export function saveTemplate(previousTemplate, fields) {
  return async (dispatch, getState, services) => {
    const id = previousTemplate?.id ?? services.adapters.crypto.createUuid();
    const photoOperations = buildReferencePhotoOperations(getState(), services, { ...fields, id });
    const options = { id, localFields: { isEditable: true }, dependencyIds: listReferencePhotoKeys(fields.tasks) };
    const saveOperation = templateOperations.buildSaveOperation(previousTemplate, fields, options);
    await dispatch(enqueueOperations([...photoOperations, saveOperation]));
    return id;
  };
}

/** Deletes `template` after the queued changes of its schedules, one of which may be what stops using it. */
export function deleteTemplate(template) {
  return (dispatch, getState) => {
    const dependencyIds = selectSchedulingIds(getState(), template.id);
    return dispatch(templateOperations.deleteRecord(template, { dependencyIds }));
  };
}

export function saveSchedule(previousSchedule, fields) {
  return (dispatch, getState) =>
    dispatch(scheduleOperations.saveRecord(previousSchedule, fields, selectWriteOptions(getState(), fields)));
}

export function deleteSchedule(schedule) {
  return (dispatch, getState) =>
    dispatch(scheduleOperations.deleteRecord(schedule, selectWriteOptions(getState(), schedule)));
}

export function saveRoutine(previousRoutine, fields) {
  return (dispatch, getState) => {
    const options = { ...selectWriteOptions(getState(), fields), localFields: { isEditable: true } };
    return dispatch(routineOperations.saveRecord(previousRoutine, fields, options));
  };
}

export function deleteRoutine(routine) {
  return (dispatch, getState) =>
    dispatch(routineOperations.deleteRecord(routine, selectWriteOptions(getState(), routine)));
}

/** Queues one store's `changedSchedules` of a routine together. `previousSchedules` are those that the form opened with. */
export function saveStoreValues(previousSchedules, changedSchedules, name) {
  const operations = changedSchedules.map((schedule) => {
    const previousSchedule = previousSchedules.find(({ id }) => id === schedule.id);
    const options = { name, dependencyIds: [schedule.routineId] };
    return scheduleOperations.buildSaveOperation(previousSchedule, editScheduleSchema.parse(schedule), options);
  });
  return enqueueOperations(operations);
}
