import { queryRow, queryRows } from '../../database/rows.js';

/** Builds the query that adds their answer, run and store to the alerts that `alertsSql` selects. */
function buildAlertSql(alertsSql) {
  return `
    SELECT alerts.*, a.run_id, a.task, a.value, a.note, a.answered_at, v.name AS run_name, s.name AS store_name,
      s.timezone, author.name AS by_user_name, resolver.name AS resolved_by_user_name
    FROM (${alertsSql}) alerts
    JOIN answers a ON a.id = alerts.id
    JOIN runs r ON r.id = a.run_id
    JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
    JOIN stores s ON s.id = alerts.store_id
    JOIN users author ON author.id = a.by_user_id
    LEFT JOIN users resolver ON resolver.id = alerts.resolved_by_user_id
    ORDER BY alerts.created_at DESC, alerts.id DESC`;
}

export function findAlert(client, alertId) {
  return queryRow(client, buildAlertSql('SELECT * FROM alerts WHERE id = $1'), [alertId]);
}

/** Lists alerts, newest first. `cursorValues` is an alert's createdAt and id. */
export function listStoreAlerts(client, { storeIds, isOpen, cursorValues, limit }) {
  const alertsSql = `
    SELECT * FROM alerts
    WHERE store_id = ANY($1) AND resolved_at IS ${isOpen ? 'NULL' : 'NOT NULL'}
      AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
    ORDER BY created_at DESC, id DESC LIMIT $4`;
  return queryRows(client, buildAlertSql(alertsSql), [storeIds, ...cursorValues, limit + 1]);
}

export async function resolveOpenAlert(client, alertId, { userId, note, resolvedAt }) {
  await client.query(
    `UPDATE alerts SET resolved_by_user_id = $2, resolution_note = $3, resolved_at = $4
     WHERE id = $1 AND resolved_at IS NULL`,
    [alertId, userId, note, resolvedAt],
  );
}
