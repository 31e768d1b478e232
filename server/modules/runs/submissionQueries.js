import { createBatchedLookup } from '../../database/batchedLookup.js';
import { prepareStatement, queryRow } from '../../database/rows.js';

// xmin is the id of the transaction that last wrote the row.
const findSnapshotRow = createBatchedLookup(`
  SELECT r.*, r.xmin AS revision,
    (SELECT json_build_object('name', name, 'timezone', timezone, 'lat', lat, 'lng', lng, 'radiusM', radius_m,
       'deletedAt', deleted_at)
     FROM stores WHERE id = r.store_id) AS store,
    (SELECT json_build_object('templateId', template_id, 'version', version, 'name', name, 'tasks', tasks,
       'isScored', is_scored)
     FROM template_versions WHERE template_id = r.template_id AND version = r.template_version) AS current_version,
    (SELECT coalesce(json_agg(answer), '[]') FROM (
       SELECT id, task_def_id AS "taskDefId", value, is_skipped AS "isSkipped", photo_key AS "photoKey", note, lat, lng,
         accuracy_m AS "accuracyM", distance_m AS "distanceM", out_of_range AS "outOfRange", flags,
         is_conflicting AS "isConflicting", by_user_id AS "byUserId", answered_at AS "answeredAt",
         received_at AS "receivedAt"
       FROM answers WHERE run_id = r.id ORDER BY sequence
     ) answer) AS answers
  FROM runs r WHERE r.id = lookup.key::uuid`);

/**
 * Returns what a submission to the run depends on, or null when the run does not exist. `currentVersion` is the run's
 * template version. `revision` changes with each write of the run, and each submission writes it.
 */
export async function findRunSnapshot(client, runId) {
  const row = await findSnapshotRow(client, runId);
  if (!row) return null;

  const { revision, store, currentVersion, answers, ...run } = row;
  const storedAnswers = answers.map((answer) => ({
    ...answer,
    answeredAt: new Date(answer.answeredAt).toISOString(),
    receivedAt: new Date(answer.receivedAt).toISOString(),
  }));
  return { run, revision, store, currentVersion, storedAnswers };
}

// The lateral subquery keeps a plan that was made while there were few answers from scanning all of them.
const findPhoto = createBatchedLookup(`
  SELECT p.id, p.store_id, p.sha256, p.by_user_id, ARRAY(
    SELECT a.run_id || '/' || a.task_def_id FROM photos copy
    CROSS JOIN LATERAL (SELECT run_id, task_def_id FROM answers WHERE photo_key = copy.id LIMIT 20) a
    WHERE copy.company_id = p.company_id AND copy.sha256 = p.sha256 LIMIT 20
  ) AS uses
  FROM photos p WHERE p.id = lookup.key::uuid`);

/** Returns the store's photos among `photoKeys`, each with the `runId/taskDefId` of the answers that have its bytes. */
export async function listPhotos(client, storeId, photoKeys) {
  const photos = await Promise.all(photoKeys.map((photoKey) => findPhoto(client, photoKey)));
  return photos.filter((photo) => photo?.storeId === storeId);
}

const WRITE_SUBMISSION = prepareStatement(`
  WITH updated_run AS (
    UPDATE runs SET template_id = "templateId", template_version = "templateVersion", started_at = "startedAt",
      cancelled_at = "cancelledAt", finish_id = "finishId", finished_at = "finishedAt",
      finish_received_at = "finishReceivedAt", finished_by_user_id = "finishedByUserId",
      has_early_answer = "hasEarlyAnswer", excused_at = "excusedAt", excuse_reason = "excuseReason",
      assignee_id = "assigneeId", assignee_role = "assigneeRole", timezone = input.timezone, start_at = "startAt",
      due_at = "dueAt", missed_at = "missedAt", original_due_at = "originalDueAt", replaced_due_at = "replacedDueAt",
      equipment = input.equipment
    FROM json_to_record($4) AS input (
      "templateId" uuid, "templateVersion" integer, "startedAt" timestamptz, "cancelledAt" timestamptz,
      "finishId" uuid, "finishedAt" timestamptz, "finishReceivedAt" timestamptz, "finishedByUserId" uuid,
      "hasEarlyAnswer" boolean, "excusedAt" timestamptz, "excuseReason" text, "assigneeId" uuid, "assigneeRole" text,
      timezone text, "startAt" timestamptz, "dueAt" timestamptz, "missedAt" timestamptz, "originalDueAt" timestamptz,
      "replacedDueAt" timestamptz, equipment jsonb)
    WHERE runs.id = $2 AND runs.xmin = $3
    RETURNING runs.id
  ), inserted_answers AS (
    INSERT INTO answers (store_id, run_id, id, task_def_id, task, value, is_skipped, photo_key, note, lat, lng,
      accuracy_m, distance_m, out_of_range, flags, is_conflicting, by_user_id, answered_at, received_at)
    SELECT $1, $2, * FROM json_to_recordset($5) AS input (
      id uuid, "taskDefId" uuid, task jsonb, value jsonb, "isSkipped" boolean, "photoKey" uuid, note text,
      lat float8, lng float8, "accuracyM" float8, "distanceM" integer, "outOfRange" boolean, flags text[],
      "isConflicting" boolean, "byUserId" uuid, "answeredAt" timestamptz, "receivedAt" timestamptz)
    WHERE EXISTS (SELECT FROM updated_run)
  )
  SELECT FROM updated_run`);

/**
 * Stores the progress of `run` and inserts `newAnswers` in order, in one statement. Returns false, with nothing
 * written, when the stored run no longer has `revision`.
 */
export async function writeSubmission(client, { run, revision, newAnswers }) {
  const values = [run.storeId, run.id, revision, JSON.stringify(run), JSON.stringify(newAnswers)];
  return (await queryRow(client, WRITE_SUBMISSION, values)) !== null;
}

export async function markAnswersConflicting(client, answerIds) {
  if (answerIds.length > 0)
    await client.query('UPDATE answers SET is_conflicting = true WHERE id = ANY($1)', [answerIds]);
}
