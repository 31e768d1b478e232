import { queryRow, queryRows } from '../../database/rows.js';

export function listSchedules(client, { storeIds, assigneeId = null, afterId = null, limit = null }) {
  return queryRows(
    client,
    `SELECT * FROM schedules
     WHERE store_id = ANY($1) AND deleted_at IS NULL
       AND ($2::uuid IS NULL OR assignee_id = $2) AND ($3::uuid IS NULL OR id > $3)
     ORDER BY id LIMIT $4::integer + 1`,
    [storeIds, assigneeId, afterId, limit],
  );
}

/** Returns the template with its name, and keeps it from being edited or deleted until the transaction ends. */
export async function lockTemplate(client, templateId) {
  await client.query('SELECT FROM templates WHERE id = $1 FOR SHARE', [templateId]);
  return queryRow(
    client,
    `SELECT t.*, v.name FROM templates t JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
     WHERE t.id = $1`,
    [templateId],
  );
}

/** Keeps the templates of the store's schedules from being edited or deleted until the transaction ends. */
export async function lockStoreTemplates(client, storeId) {
  await client.query(
    'SELECT FROM templates WHERE id IN (SELECT template_id FROM schedules WHERE store_id = $1) FOR SHARE',
    [storeId],
  );
}

export async function isUserInStore(client, userId, storeId) {
  const { rowCount } = await client.query('SELECT FROM member_scopes WHERE user_id = $1 AND store_id = $2', [
    userId,
    storeId,
  ]);
  return rowCount > 0;
}

export function listCurrentRuns(client, storeId, now) {
  return queryRows(
    client,
    `SELECT id, schedule_id, assignee_id, assignee_role, cancelled_at FROM runs
     WHERE store_id = $1 AND missed_at > $2 AND date >= $2::date - 2`,
    [storeId, now],
  );
}
