import { queryRows } from '../../database/rows.js';
import { IS_REPLACED_SQL } from './replacedAnswers.js';

/**
 * Lists the readings of `equipmentId` in every template, or else of one task, oldest first and with the replaced ones.
 * Each has the limits that it was taken under.
 */
export function listStoreReadings(
  client,
  { storeId, equipmentId, templateId, taskDefId, from, to, cursorValues, limit },
) {
  const [subjectSql, ...subjectValues] = equipmentId
    ? ["a.task ->> 'equipmentId' = $7", equipmentId]
    : ['r.template_id = $7 AND a.task_def_id = $8', templateId, taskDefId];
  return queryRows(
    client,
    `SELECT a.id, a.run_id, a.task, a.value, a.out_of_range, a.is_conflicting, a.answered_at, r.timezone,
       author.name AS by_user_name, ${IS_REPLACED_SQL} AS is_replaced
     FROM runs r
     JOIN answers a ON a.run_id = r.id
     JOIN users author ON author.id = a.by_user_id
     WHERE r.store_id = $1 AND r.date BETWEEN $2 AND $3 AND ${subjectSql} AND jsonb_typeof(a.value) = 'number'
       AND ($4::timestamptz IS NULL OR (a.answered_at, a.id) > ($4, $5::uuid))
     ORDER BY a.answered_at, a.id LIMIT $6`,
    [storeId, from, to, ...cursorValues, limit + 1, ...subjectValues],
  );
}

export function listStorePhotos(client, storeId, photoKeys) {
  return queryRows(client, 'SELECT * FROM photos WHERE store_id = $1 AND id = ANY($2)', [storeId, photoKeys]);
}
