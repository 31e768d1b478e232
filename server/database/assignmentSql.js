// SQL that the record types of templates, schedules and runs share. `scope` is that of `buildIdsSql`.
import { isManagerRole } from '@prumo/domain/access';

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
