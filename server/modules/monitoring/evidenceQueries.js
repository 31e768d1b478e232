import { queryRows } from '../../database/rows.js';

/** Lists a task's readings, replaced ones included, oldest first. Each has the limits that it was taken under. */
export function listTaskReadings(client, { storeId, templateId, taskDefId, from, to, cursorValues, limit }) {
  return queryRows(
    client,
    `SELECT a.id, a.run_id, a.task, a.value, a.out_of_range, a.answered_at, author.name AS by_user_name
     FROM runs r
     JOIN answers a ON a.run_id = r.id
     JOIN users author ON author.id = a.by_user_id
     WHERE r.store_id = $1 AND r.template_id = $2 AND r.date BETWEEN $4 AND $5
       AND a.task_def_id = $3 AND jsonb_typeof(a.value) = 'number'
       AND ($6::timestamptz IS NULL OR (a.answered_at, a.id) > ($6, $7::uuid))
     ORDER BY a.answered_at, a.id LIMIT $8`,
    [storeId, templateId, taskDefId, from, to, ...cursorValues, limit + 1],
  );
}

export function listStorePhotos(client, storeId, photoKeys) {
  return queryRows(client, 'SELECT * FROM photos WHERE store_id = $1 AND id = ANY($2)', [storeId, photoKeys]);
}
