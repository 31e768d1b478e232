import { queryRows } from '../../database/rows.js';

/** Lists what a score needs of the answers of `runIds`, oldest first, without the conflicting ones. */
export function listScoreAnswers(client, runIds) {
  return queryRows(
    client,
    `SELECT run_id, task_def_id, value, is_skipped, answered_at, received_at,
       jsonb_build_object('evidence', task -> 'evidence', 'min', task -> 'min', 'max', task -> 'max') AS task
     FROM answers WHERE run_id = ANY($1) AND NOT is_conflicting ORDER BY answered_at, sequence`,
    [runIds],
  );
}

/** Lists the store's finished runs of a scored template, oldest first. `cursorValues` is a run's finishedAt and id. */
export function listScoredRuns(client, { storeId, templateId, from, to, cursorValues, limit }) {
  return queryRows(
    client,
    `SELECT r.id, r.date, r.finished_at, r.equipment, v.tasks, v.is_scored,
       (SELECT name FROM users WHERE id = r.finished_by_user_id) AS finished_by_user_name
     FROM runs r JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
     WHERE r.store_id = $1 AND r.template_id = $2 AND r.date BETWEEN $3 AND $4
       AND v.is_scored AND r.finished_at IS NOT NULL
       AND ($5::timestamptz IS NULL OR (r.finished_at, r.id) > ($5, $6::uuid))
     ORDER BY r.finished_at, r.id LIMIT $7`,
    [storeId, templateId, from, to, ...cursorValues, limit + 1],
  );
}
