import { queryRow, queryRows } from '../../database/rows.js';

/** Serializes the transactions that change a store's alerts and actions, since an alert can move between actions. */
export async function lockStoreActions(client, storeId) {
  await client.query("SELECT pg_advisory_xact_lock(hashtextextended('corrective_actions/' || $1, 0))", [storeId]);
}

/** Returns the store's open action for `subjectKey`, which it creates if there is none. */
export function upsertOpenAction(client, { companyId, storeId, subjectKey, title, openedAt, createdAt }) {
  return queryRow(
    client,
    `INSERT INTO corrective_actions AS c (company_id, store_id, subject_key, title, opened_at, created_at)
     VALUES ($1, $2, $3, $4, least($5::timestamptz, $6), $6)
     ON CONFLICT (store_id, subject_key) WHERE closed_at IS NULL
     DO UPDATE SET opened_at = least(c.opened_at, excluded.opened_at)
     RETURNING *`,
    [companyId, storeId, subjectKey, title, openedAt, createdAt],
  );
}

/** Lists the action's open alerts, oldest first. `isUnseen` marks those that arrived after its alert `lastAlertId`. */
export function listOpenAlerts(client, actionId, lastAlertId = null) {
  return queryRows(
    client,
    `WITH action_alerts AS (
       SELECT id, created_at, resolved_at, answered_at, sequence
       FROM alerts JOIN answers USING (id) WHERE corrective_action_id = $1)
     SELECT *, coalesce(sequence > (SELECT sequence FROM action_alerts WHERE id = $2), false) AS is_unseen
     FROM action_alerts WHERE resolved_at IS NULL ORDER BY answered_at`,
    [actionId, lastAlertId],
  );
}

export async function moveAlerts(client, alertIds, actionId) {
  await client.query('UPDATE alerts SET corrective_action_id = $2 WHERE id = ANY($1)', [alertIds, actionId]);
}

export async function resolveAlerts(client, alertIds, { userId, note, resolvedAt, receivedAt }) {
  await client.query(
    `UPDATE alerts SET resolved_by_user_id = $2, resolution_note = $3, resolved_at = $4, resolution_received_at = $5
     WHERE id = ANY($1)`,
    [alertIds, userId, note, resolvedAt, receivedAt],
  );
}

export async function countComments(client, actionId) {
  const sql = 'SELECT count(*) AS comment_count FROM corrective_action_comments WHERE corrective_action_id = $1';
  return (await queryRow(client, sql, [actionId])).commentCount;
}

/** Returns the user's role in the store, or undefined. */
export async function findStoreRole(client, storeId, userId) {
  const sql = 'SELECT role FROM member_scopes WHERE store_id = $1 AND user_id = $2';
  return (await queryRow(client, sql, [storeId, userId]))?.role;
}
