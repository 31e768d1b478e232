import { KITCHEN_ROLES } from '@prumo/domain/access';
import { groupBy } from '@prumo/domain/collections';
import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';
import { IS_REPLACED_SQL } from '../monitoring/replacedAnswers.js';

const MAX_EMBEDDED_ALERT_COUNT = 20;
const STATUS_CONDITIONS = { open: 'closed_at IS NULL', closed: 'closed_at IS NOT NULL', all: 'true' };

/** Tells whether the action `c` has an assignee who still works in its store. */
export const IS_ASSIGNED_SQL = `EXISTS (
  SELECT FROM member_scopes WHERE user_id = c.assignee_id AND store_id = c.store_id AND role = ANY('{${KITCHEN_ROLES}}'))`;

const ACTIONS_SQL = `
  SELECT c.id, c.company_id, c.store_id, c.title, c.opened_at, c.created_at, c.due_date, c.assigned_at, c.version,
    c.closed_at, c.closing_received_at, c.closed_by_user_id, c.closing_note, c.photo_key,
    assignee.id AS assignee_id, assignee.name AS assignee_name, s.name AS store_name, s.timezone, totals.*,
    (SELECT name FROM users WHERE id = c.closed_by_user_id) AS closed_by_user_name
  FROM corrective_actions c
  JOIN stores s ON s.id = c.store_id
  LEFT JOIN users assignee ON assignee.id = c.assignee_id AND (c.closed_at IS NOT NULL OR ${IS_ASSIGNED_SQL})
  CROSS JOIN LATERAL (
    SELECT count(*) AS alert_count, max(least(a.answered_at, a.received_at)) AS last_failed_at,
      (array_agg(a.id ORDER BY a.sequence DESC))[1] AS last_alert_id
    FROM alerts JOIN answers a USING (id) WHERE corrective_action_id = c.id
  ) totals
  WHERE c.id = ANY($1)
  ORDER BY c.created_at DESC, c.id DESC`;

// An assignee may have no access to the runs, so these rows hold no position or flag.
const ALERTS_SQL = `
  SELECT latest.* FROM unnest($1::uuid[]) AS action (id) CROSS JOIN LATERAL (
    SELECT a.id, corrective_action_id, resolved_at, a.run_id, a.task, a.value, a.out_of_range, a.note, a.photo_key,
      a.answered_at, ${IS_REPLACED_SQL} AS is_replaced, (SELECT name FROM users WHERE id = a.by_user_id) AS by_user_name
    FROM alerts JOIN answers a USING (id) WHERE corrective_action_id = action.id
    ORDER BY a.answered_at DESC, a.sequence DESC LIMIT ${MAX_EMBEDDED_ALERT_COUNT}
  ) latest`;

const COMMENTS_SQL = `
  SELECT id, corrective_action_id, note, photo_key, is_done_report, by_user_id, commented_at, received_at,
    (SELECT name FROM users WHERE id = by_user_id) AS by_user_name
  FROM corrective_action_comments WHERE corrective_action_id = ANY($1) ORDER BY commented_at, sequence`;

/** Returns the actions, newest first, each with its latest `alerts`, newest first, and its `comments`, oldest first. */
export async function findActions(client, actionIds) {
  const queryByAction = async (sql) =>
    groupBy(await queryRows(client, sql, [actionIds]), (row) => row.correctiveActionId);
  const actions = await queryRows(client, ACTIONS_SQL, [actionIds]);
  const alertsByActionId = await queryByAction(ALERTS_SQL);
  const commentsByActionId = await queryByAction(COMMENTS_SQL);
  return actions.map((action) => ({
    ...action,
    alerts: alertsByActionId.get(action.id) ?? [],
    comments: commentsByActionId.get(action.id) ?? [],
  }));
}

export async function findAction(client, actionId) {
  const [action] = await findActions(client, [actionId]);
  return action;
}

/**
 * Lists ids, newest first. `assigneeId`, `since` and `until` are optional; the last two select the actions that were
 * open at some time between them. `cursorValues` is an action's createdAt and id.
 */
export async function listActionIds(client, { storeIds, status, assigneeId, since, until, cursorValues, limit }) {
  const sql = buildScopePageSql(
    `SELECT id, created_at FROM corrective_actions
     WHERE store_id = scope.store_id AND ${STATUS_CONDITIONS[status]}
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
       AND ($5::uuid IS NULL OR (assignee_id = $5 AND closed_at IS NULL))
       AND ($6::timestamptz IS NULL OR closed_at IS NULL OR closed_at >= $6)
       AND ($7::timestamptz IS NULL OR opened_at < $7)`,
    'ORDER BY created_at DESC, id DESC LIMIT $4',
  );
  const rows = await queryRows(client, sql, [storeIds, ...cursorValues, limit + 1, assigneeId, since, until]);
  return rows.map((row) => row.id);
}

/** Tells whether `photoKey` belongs to an alert or a comment of an open action that is assigned to `userId`. */
export async function isAssignedActionPhoto(client, photoKey, userId) {
  const row = await queryRow(
    client,
    `SELECT FROM corrective_actions WHERE assignee_id = $2 AND closed_at IS NULL AND id IN (
       SELECT corrective_action_id FROM answers JOIN alerts USING (id) WHERE photo_key = $1
       UNION SELECT corrective_action_id FROM corrective_action_comments WHERE photo_key = $1)`,
    [photoKey, userId],
  );
  return row !== null;
}

/** Builds the columns open_action_count and overdue_action_count of the store `s`, whose date is `todaySql`. */
export function buildActionCountsSql(todaySql) {
  const countSql = 'SELECT count(*) FROM corrective_actions WHERE store_id = s.id AND closed_at IS NULL';
  return `(${countSql}) AS open_action_count, (${countSql} AND due_date < ${todaySql}) AS overdue_action_count`;
}
