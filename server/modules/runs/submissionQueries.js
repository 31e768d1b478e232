import { prepareStatement, queryRow, queryRows } from '../../database/rows.js';

const FIND_ASSIGNMENT = prepareStatement(`
  SELECT r.store_id, r.assignee_id, r.assignee_role, s.assignee_history
  FROM runs r LEFT JOIN schedules s ON s.id = r.schedule_id WHERE r.id = $1`);

export function findRunAssignment(client, runId) {
  return queryRow(client, FIND_ASSIGNMENT, [runId]);
}

const LOCK_RUN = prepareStatement(`
  SELECT r.*,
    json_build_object('name', s.name, 'timezone', s.timezone, 'lat', s.lat, 'lng', s.lng, 'radiusM', s.radius_m) AS store,
    (SELECT json_build_object('templateId', template_id, 'version', version, 'name', name, 'tasks', tasks)
     FROM template_versions WHERE template_id = $2 AND version = $3 AND company_id = r.company_id) AS submitted_version
  FROM runs r JOIN stores s ON s.id = r.store_id WHERE r.id = $1 FOR NO KEY UPDATE OF r`);

/**
 * Locks the run, which serializes its submissions, and returns `{run, store, submittedVersion}`, or null.
 * `submittedVersion` is null unless `templateId` and `templateVersion` name a version of the run's company.
 */
export async function lockRun(client, runId, { templateId, templateVersion }) {
  const row = await queryRow(client, LOCK_RUN, [runId, templateId, templateVersion]);
  if (!row) return null;
  const { store, submittedVersion, ...run } = row;
  return { run, store, submittedVersion };
}

const LIST_ANSWERS = prepareStatement(`
  SELECT id, task_def_id, value, is_skipped, photo_key, note, lat, lng, accuracy_m, distance_m, out_of_range, flags,
    is_conflicting, by_user_id, answered_at, received_at
  FROM answers WHERE run_id = $1`);

export function listStoredAnswers(client, runId) {
  return queryRows(client, LIST_ANSWERS, [runId]);
}

const LOCK_PHOTOS = prepareStatement(`
  SELECT p.id, p.sha256, p.by_user_id, ARRAY(
    SELECT a.run_id || '/' || a.task_def_id FROM photos copy JOIN answers a ON a.photo_key = copy.id
    WHERE copy.company_id = p.company_id AND copy.sha256 = p.sha256 LIMIT 20
  ) AS uses
  FROM unnest($2::uuid[]) AS input (id)
  CROSS JOIN LATERAL (SELECT * FROM photos WHERE id = input.id AND store_id = $1 FOR KEY SHARE) p`);

/** Returns the store's photos among `photoKeys`, each with the `runId/taskDefId` of the answers that have its bytes. */
export function lockPhotos(client, storeId, photoKeys) {
  return queryRows(client, LOCK_PHOTOS, [storeId, photoKeys]);
}

const WRITE_SUBMISSION = prepareStatement(`
  WITH updated_run AS (
    UPDATE runs SET template_id = "templateId", template_version = "templateVersion", started_at = "startedAt",
      cancelled_at = "cancelledAt", finish_id = "finishId", finished_at = "finishedAt",
      finish_received_at = "finishReceivedAt", finished_by_user_id = "finishedByUserId"
    FROM json_to_record($3) AS input (
      "templateId" uuid, "templateVersion" integer, "startedAt" timestamptz, "cancelledAt" timestamptz,
      "finishId" uuid, "finishedAt" timestamptz, "finishReceivedAt" timestamptz, "finishedByUserId" uuid)
    WHERE runs.id = $2
  ), inserted_answers AS (
    INSERT INTO answers (store_id, run_id, id, task_def_id, task, value, is_skipped, photo_key, note, lat, lng,
      accuracy_m, distance_m, out_of_range, flags, is_conflicting, by_user_id, answered_at, received_at)
    SELECT $1, $2, * FROM json_to_recordset($4) AS input (
      id uuid, "taskDefId" uuid, task jsonb, value jsonb, "isSkipped" boolean, "photoKey" uuid, note text,
      lat float8, lng float8, "accuracyM" float8, "distanceM" integer, "outOfRange" boolean, flags text[],
      "isConflicting" boolean, "byUserId" uuid, "answeredAt" timestamptz, "receivedAt" timestamptz)
    ON CONFLICT DO NOTHING RETURNING id
  )
  SELECT count(*) AS inserted_count FROM inserted_answers`);

/** Stores the progress of `run` and inserts `answers` in order. Returns how many had a new id; the rest are skipped. */
export async function writeSubmission(client, run, answers) {
  const values = [run.storeId, run.id, JSON.stringify(run), JSON.stringify(answers)];
  const { insertedCount } = await queryRow(client, WRITE_SUBMISSION, values);
  return insertedCount;
}
