import { deleteRecord, saveRecord } from '../queue/recordWrites';
import { selectQueueItems } from '../queue/slice';
import { getSchedulesSource, getTemplatesSource } from './sources';

export function selectQueuedScheduleIds(state) {
  return selectQueueItems(state)
    .filter((item) => item.status !== 'failed' && item.request?.path.startsWith('/schedules'))
    .map((item) => item.recordId);
}

function buildTemplateWriteOptions({ companyId, name }) {
  return {
    collectionPath: '/templates',
    source: getTemplatesSource(companyId),
    summary: { labelKey: 'uploads.template', name },
  };
}

function buildScheduleWriteOptions(storeId, templateName) {
  return {
    collectionPath: '/schedules',
    source: getSchedulesSource(storeId),
    summary: { labelKey: 'uploads.schedule', name: templateName },
  };
}

export function saveTemplate(previousTemplate, fields) {
  return saveRecord({
    ...buildTemplateWriteOptions(fields),
    previousRecord: previousTemplate,
    fields,
    localFields: { isEditable: true },
  });
}

/** Deletes `template` after the queued schedule changes, one of which may be what stops using it. */
export function deleteTemplate(template) {
  return (dispatch, getState) =>
    dispatch(
      deleteRecord({
        ...buildTemplateWriteOptions(template),
        record: template,
        dependsOn: selectQueuedScheduleIds(getState()),
      }),
    );
}

export function saveSchedule(previousSchedule, fields, templateName) {
  return saveRecord({
    ...buildScheduleWriteOptions(fields.storeId, templateName),
    previousRecord: previousSchedule,
    fields,
    dependsOn: [fields.templateId],
  });
}

export function deleteSchedule(schedule, templateName) {
  return deleteRecord({ ...buildScheduleWriteOptions(schedule.storeId, templateName), record: schedule });
}
