import { queryRow, queryRows } from '../../database/rows.js';

export function findRunAssignment(client, runId) {
  return queryRow(
    client,
    `SELECT r.store_id, r.assignee_id, r.assignee_role, s.assignee_history
     FROM runs r LEFT JOIN schedules s ON s.id = r.schedule_id WHERE r.id = $1`,
    [runId],
  );
}

/** Locks the run, which serializes its submissions, and returns `{run, store}`, or null. */
export async function lockRunWithStore(client, runId) {
  const row = await queryRow(
    client,
    `SELECT r.*, s.name AS store_name, s.timezone, s.lat, s.lng, s.radius_m
     FROM runs r JOIN stores s ON s.id = r.store_id WHERE r.id = $1 FOR NO KEY UPDATE OF r`,
    [runId],
  );
  if (!row) return null;
  const { storeName, timezone, lat, lng, radiusM, ...run } = row;
  return { run, store: { name: storeName, timezone, lat, lng, radiusM } };
}

export function listStoredAnswers(client, runId) {
  return queryRows(client, 'SELECT * FROM answers WHERE run_id = $1', [runId]);
}

/** Returns the store's photos among `photoKeys`, each with the `runId/taskDefId` of the answers that have its bytes. */
export function lockPhotos(client, storeId, photoKeys) {
  return queryRows(
    client,
    `SELECT p.id, p.sha256, ARRAY(
       SELECT a.run_id || '/' || a.task_def_id FROM photos copy JOIN answers a ON a.photo_key = copy.id
       WHERE copy.company_id = p.company_id AND copy.sha256 = p.sha256 LIMIT 20
     ) AS uses
     FROM photos p WHERE p.store_id = $1 AND p.id = ANY($2) FOR KEY SHARE OF p`,
    [storeId, photoKeys],
  );
}

/** Inserts `answers` in order and returns how many were inserted. An id that already exists is skipped. */
export async function insertAnswers(client, run, answers) {
  const insertedRows = await queryRows(
    client,
    `INSERT INTO answers (store_id, run_id, id, task_def_id, task, value, is_skipped, photo_key, note, lat, lng,
       accuracy_m, distance_m, out_of_range, flags, is_conflicting, by_user_id, answered_at, received_at)
     SELECT $1, $2, * FROM json_to_recordset($3) AS input (
       id uuid, "taskDefId" uuid, task jsonb, value jsonb, "isSkipped" boolean, "photoKey" uuid, note text,
       lat float8, lng float8, "accuracyM" float8, "distanceM" integer, "outOfRange" boolean, flags text[],
       "isConflicting" boolean, "byUserId" uuid, "answeredAt" timestamptz, "receivedAt" timestamptz)
     ON CONFLICT DO NOTHING RETURNING id`,
    [run.storeId, run.id, JSON.stringify(answers)],
  );
  return insertedRows.length;
}
