import { listFieldChanges, pickFields } from '@prumo/domain/collections';
import { insertAuditEvents } from '../audit/queries.js';
import { findNamedTemplate } from './queries.js';

const AUDITED_FIELD_NAMES = ['assigneeId', 'assigneeRole', 'weekdays', 'startTime', 'dueTime', 'active'];

/** Returns a Map from the `templateId` of each of `rows`, which may hold nulls, to that template's name. */
export async function loadTemplateNames(client, rows) {
  const namesById = new Map();
  for (const templateId of new Set(rows.filter(Boolean).map((row) => row.templateId))) {
    namesById.set(templateId, (await findNamedTemplate(client, templateId)).name);
  }
  return namesById;
}

export function getAuditAction(previousRow, row) {
  if (!previousRow) return 'created';
  return row.deletedAt ? 'deleted' : 'updated';
}

/** Records each of `updates`, `{previousSchedule?, schedule}`, in the audit log. */
export async function insertScheduleEvents(client, member, updates, now) {
  const schedules = updates.flatMap(({ previousSchedule, schedule }) => [previousSchedule, schedule]);
  const names = await loadTemplateNames(client, schedules);
  const getValues = (row) =>
    row ? { template: names.get(row.templateId), ...pickFields(row, AUDITED_FIELD_NAMES) } : {};
  const events = updates.map(({ previousSchedule, schedule }) => ({
    subjectType: 'schedule',
    subjectId: schedule.id,
    action: getAuditAction(previousSchedule, schedule),
    details: {
      name: names.get(schedule.templateId),
      storeId: schedule.storeId,
      changes: listFieldChanges(getValues(previousSchedule), getValues(schedule)),
    },
    createdAt: now,
  }));
  await insertAuditEvents(client, member, events);
}
