import defineRecordOperations from '../queue/defineRecordOperations';
import { selectStoredRecordsWhere } from '../records/selectors';

export const templateOperations = defineRecordOperations({
  recordType: 'template',
  collectionPath: '/templates',
  labelKey: 'uploads.template',
  describeFields: ({ name, tasks, allowUnscheduled, unscheduledRoles }, { t, formatters }) => ({
    [t('common.name')]: name,
    [t('templates.tasks')]: tasks.map((task) => [task.title, formatters.formatRange(task)].join(' ').trim()).join('\n'),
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

export function saveTemplate(previousTemplate, fields) {
  return templateOperations.saveRecord(previousTemplate, fields, { localFields: { isEditable: true } });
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
