import { queryRow, queryRows } from '../../database/rows.js';
import { RUN_EQUIPMENT_SQL } from '../equipment/runTasks.js';

/** Builds the query for the summaries of the runs that `runsSql` selects. */
function buildSummarySql(runsSql, includesTasks) {
  return `
    SELECT r.*, v.name, v.task_count, v.is_scored, (SELECT name FROM stores WHERE id = r.store_id) AS store_name,
      CASE WHEN ${includesTasks} OR v.uses_equipment OR v.is_scored THEN v.tasks END AS tasks,
      ${RUN_EQUIPMENT_SQL} AS equipment,
      (SELECT name FROM users WHERE id = r.assignee_id) AS assignee_name,
      (SELECT name FROM users WHERE id = r.finished_by_user_id) AS finished_by_user_name,
      (SELECT count(*) FROM jsonb_array_elements(v.tasks) task
        WHERE (task ->> 'id')::uuid = ANY(totals.task_ids)) AS answered_count,
      CASE WHEN v.uses_equipment THEN totals.task_ids END AS answered_task_ids,
      totals.conflicting_count, totals.alert_count, totals.open_alert_count, totals.flags
    FROM (${runsSql}) r
    JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
    CROSS JOIN LATERAL (
      SELECT array_agg(a.task_def_id) FILTER (WHERE NOT a.is_conflicting) AS task_ids,
        count(DISTINCT a.id) FILTER (WHERE a.is_conflicting) AS conflicting_count,
        count(DISTINCT alerts.id) AS alert_count,
        count(DISTINCT alerts.id) FILTER (WHERE alerts.resolved_at IS NULL) AS open_alert_count,
        coalesce(array_agg(DISTINCT flag) FILTER (WHERE flag IS NOT NULL), '{}') AS flags
      FROM answers a
      LEFT JOIN LATERAL (SELECT * FROM alerts WHERE id = a.id LIMIT 1) alerts ON true
      LEFT JOIN LATERAL unnest(a.flags) flag ON true
      WHERE a.run_id = r.id
    ) totals
    ORDER BY r.date DESC, r.start_at DESC, r.id DESC`;
}

export function findRunSummary(client, runId) {
  return queryRow(client, buildSummarySql('SELECT * FROM runs WHERE id = $1', true), [runId]);
}

/** Lists the summaries of `runIds`, newest first. */
export function listRunSummaries(client, runIds, { includesTasks }) {
  return queryRows(client, buildSummarySql('SELECT * FROM runs WHERE id = ANY($1)', includesTasks), [runIds]);
}

// A job erases the positions of a deleted account, and may not have run yet.
const POSITION_COLUMNS = ['lat', 'lng', 'accuracy_m', 'distance_m'].map(
  (name) => `CASE WHEN author.deleted_at IS NULL THEN a.${name} END AS ${name}`,
);

const ANSWER_COLUMNS = `
  a.id, a.sequence, a.store_id, a.run_id, a.task_def_id, a.task, a.value, a.is_skipped, a.photo_key, a.note,
  ${POSITION_COLUMNS}, a.out_of_range, a.flags, a.is_conflicting, a.by_user_id, a.answered_at, a.received_at,
  author.name AS by_user_name`;

export function findAnswers(client, answerIds) {
  return queryRows(
    client,
    `SELECT ${ANSWER_COLUMNS} FROM answers a JOIN users author ON author.id = a.by_user_id WHERE a.id = ANY($1)`,
    [answerIds],
  );
}

/** Lists the answers of `runIds`, oldest first. Without `includesAlerts`, each `alert` is null. */
export function listRunAnswers(client, runIds, { includesAlerts }) {
  return queryRows(
    client,
    `SELECT ${ANSWER_COLUMNS}, (
         SELECT json_build_object(
           'id', alerts.id, 'correctiveActionId', corrective_action_id,
           'resolutionNote', resolution_note, 'resolvedByUserName', resolver.name,
           'resolvedAt', to_char(resolved_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
         FROM alerts LEFT JOIN users resolver ON resolver.id = alerts.resolved_by_user_id
         WHERE $2 AND alerts.id = a.id
       ) AS alert
     FROM answers a
     JOIN users author ON author.id = a.by_user_id
     WHERE a.run_id = ANY($1)
     ORDER BY a.answered_at, a.sequence`,
    [runIds, includesAlerts],
  );
}
