import { CHECKLIST_ROLES, isMonitoringRole } from '@prumo/domain/access';
import { findActions } from './readingQueries.js';

const RECENT_DAY_COUNT = 2;

/** A monitoring role gets the open and the recently closed actions. Staff get the open ones assigned to them. */
function buildActionIdsSql(scope, member) {
  const idsSql = `SELECT id FROM corrective_actions WHERE store_id = ANY(${scope.storeIds})`;
  return isMonitoringRole(member.role)
    ? `${idsSql} AND (closed_at IS NULL OR closing_received_at >= ${scope.date} - ${RECENT_DAY_COUNT})`
    : `${idsSql} AND closed_at IS NULL AND assignee_id = ${scope.userId}`;
}

export const correctiveActionRecordTypes = [
  { type: 'correctiveAction', roles: CHECKLIST_ROLES, buildIdsSql: buildActionIdsSql, loadRecords: findActions },
];
