import { formatWindow } from '@prumo/domain/checklists';
import { listFieldChanges, pickFields } from '@prumo/domain/collections';
import { insertAuditEvent } from '../audit/queries.js';
import { getAuditAction, loadTemplateNames } from '../schedules/events.js';

const AUDITED_FIELD_NAMES = [
  'storeIds',
  'assigneeRole',
  'weekdays',
  'monthDay',
  'startDate',
  'active',
  'allowStoreTimes',
];

/** `assigneeId` is the person whom the request gave the routine's schedules, if any. */
export async function insertRoutineEvent(client, member, { previousRoutine, routine, assigneeId, now }) {
  const names = await loadTemplateNames(client, [previousRoutine, routine]);
  const getValues = (row) => ({
    template: names.get(row.templateId),
    windows: row.windows.map(formatWindow),
    ...pickFields(row, AUDITED_FIELD_NAMES),
    monthInterval: row.monthDay ? row.monthInterval : null,
  });
  const changes = listFieldChanges(previousRoutine ? getValues(previousRoutine) : {}, {
    ...getValues(routine),
    assigneeId,
  });
  await insertAuditEvent(client, member, {
    subjectType: 'routine',
    subjectId: routine.id,
    action: getAuditAction(previousRoutine, routine),
    details: { name: names.get(routine.templateId), changes },
    createdAt: now,
  });
}
