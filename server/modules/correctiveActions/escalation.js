import { sendDeadlineNotices } from '../notifications/deadlines.js';
import { IS_ASSIGNED_SQL } from './readingQueries.js';

const ESCALATIONS_SQL = `
  SELECT scope.user_id, c.company_id, c.store_id, c.id AS ref_id, jsonb_build_object(
    'variant', CASE WHEN c.due_date < store.date THEN 'action_overdue' ELSE 'action_unassigned' END,
    'actionId', c.id, 'title', c.title, 'dueDate', c.due_date) AS data
  FROM corrective_actions c
  JOIN store_dates store ON store.id = c.store_id
  JOIN member_scopes scope ON scope.store_id = c.store_id AND scope.role = 'owner'
  WHERE c.closed_at IS NULL
    AND (c.due_date < store.date OR (c.created_at <= $1::timestamptz - interval '24 hours' AND NOT ${IS_ASSIGNED_SQL}))`;

/** Tells the owners about each action that is overdue, or has no assignee a day after it was created. */
export function escalateActions(dependencies) {
  return sendDeadlineNotices(dependencies, 'action_escalated', ESCALATIONS_SQL);
}
