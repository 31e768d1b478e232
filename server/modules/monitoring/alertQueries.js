import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';
import { IS_REPLACED_SQL } from './replacedAnswers.js';

// The names are subqueries because, as joins, they would take longer to plan than the query takes to run.
const ALERT_SQL = `
  SELECT alerts.*, a.run_id, a.task, a.value, a.note, a.photo_key, a.answered_at, s.name AS store_name,
    (SELECT timezone FROM runs WHERE id = a.run_id),
    a.task ->> 'equipmentId' AS equipment_id, ${IS_REPLACED_SQL} AS is_replaced,
    (SELECT v.name FROM runs r
     JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
     WHERE r.id = a.run_id) AS run_name,
    (SELECT name FROM users WHERE id = a.by_user_id) AS by_user_name,
    (SELECT name FROM users WHERE id = alerts.resolved_by_user_id) AS resolved_by_user_name
  FROM alerts
  JOIN answers a ON a.id = alerts.id
  JOIN stores s ON s.id = alerts.store_id`;

export function findAlert(client, alertId) {
  return queryRow(client, `${ALERT_SQL} WHERE alerts.id = $1`, [alertId]);
}

export function findAlerts(client, alertIds) {
  return queryRows(client, `${ALERT_SQL} WHERE alerts.id = ANY($1)`, [alertIds]);
}

/** Lists alerts, newest first. `cursorValues` is an alert's createdAt and id. */
export function listStoreAlerts(client, { storeIds, isOpen, cursorValues, limit }) {
  const pageSql = buildScopePageSql(
    `SELECT id, created_at FROM alerts
     WHERE store_id = scope.store_id AND resolved_at IS ${isOpen ? 'NULL' : 'NOT NULL'}
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))`,
    'ORDER BY created_at DESC, id DESC LIMIT $4',
  );
  return queryRows(
    client,
    `${ALERT_SQL} JOIN (${pageSql}) page ON page.id = alerts.id ORDER BY page.created_at DESC, page.id DESC`,
    [storeIds, ...cursorValues, limit + 1],
  );
}
