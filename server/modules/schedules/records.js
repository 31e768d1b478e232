import { CHECKLIST_ROLES, isManagerRole } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';
import { toPublicSchedule } from './service.js';

/** Builds the SQL form of `isAssignedTo` for the schedule or run with the table alias `alias`. */
export function buildIsAssignedSql(alias, scope) {
  return `((${alias}.assignee_id = ${scope.userId} OR ${alias}.assignee_role = ${scope.role}) IS TRUE)`;
}

/** Selects the schedules in the working set: all for a manager, otherwise the active ones assigned to `member`. */
export function buildSchedulesSql(scope, member) {
  return `
    SELECT * FROM schedules s WHERE s.store_id = ANY(${scope.storeIds}) AND s.deleted_at IS NULL
    ${isManagerRole(member.role) ? '' : `AND s.active AND ${buildIsAssignedSql('s', scope)}`}`;
}

export const scheduleRecordTypes = [
  {
    type: 'schedule',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope, member) => `SELECT id FROM (${buildSchedulesSql(scope, member)}) s`,
    loadRecords: async (client, ids) => (await findRows(client, 'schedules', ids)).map(toPublicSchedule),
  },
];
