import { listReferencePhotoKeys } from '@prumo/domain/checklists';
import defineRecordOperations from '../queue/defineRecordOperations';
import { enqueueOperations } from '../queue/thunks';
import { selectStoredRecordsWhere } from '../records/selectors';
import { buildReferencePhotoOperations } from './referencePhotoOperations';

export const templateOperations = defineRecordOperations({
  recordType: 'template',
  collectionPath: '/templates',
  labelKey: 'uploads.template',
  describeFields: ({ name, tasks, allowUnscheduled, unscheduledRoles, isScored }, { t, formatters }) => ({
    [t('common.name')]: name,
    [t('templates.tasks')]: tasks.map((task) => [task.title, formatters.formatRange(task)].join(' ').trim()).join('\n'),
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
    const schedules = selectStoredRecordsWhere(getState(), 'schedule', 'templateId', template.id);
    return dispatch(templateOperations.deleteRecord(template, { dependencyIds: schedules.map(({ id }) => id) }));
  };
}

export function saveSchedule(previousSchedule, fields, name) {
  return scheduleOperations.saveRecord(previousSchedule, fields, { name, dependencyIds: [fields.templateId] });
}

export function deleteSchedule(schedule, name) {
  return scheduleOperations.deleteRecord(schedule, { name });
}
