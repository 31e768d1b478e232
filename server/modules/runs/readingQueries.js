import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';

/** Builds the query for the summaries of the runs that `runsSql` selects. */
function buildSummarySql(runsSql, includesTasks) {
  return `
    SELECT r.*, v.name, v.task_count, ${includesTasks ? 'v.tasks,' : ''} s.name AS store_name, s.timezone,
      assignee.name AS assignee_name, finisher.name AS finished_by_user_name, totals.*
    FROM (${runsSql}) r
    JOIN template_versions v ON v.template_id = r.template_id AND v.version = r.template_version
    JOIN stores s ON s.id = r.store_id
    LEFT JOIN users assignee ON assignee.id = r.assignee_id
    LEFT JOIN users finisher ON finisher.id = r.finished_by_user_id
    CROSS JOIN LATERAL (
      SELECT count(DISTINCT a.task_def_id) FILTER (WHERE NOT a.is_conflicting) AS answered_count,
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

/** Outside an OR, the subquery becomes a join that can start from the few flagged answers instead of from every run. */
function buildFlagSql(flag) {
  if (!flag) return '$10::text IS NULL';
  return flag === 'alert'
    ? "$10 = 'alert' AND r.has_alert"
    : `r.id IN (SELECT run_id FROM answers WHERE store_id = scope.store_id AND flags <> '{}' AND flags @> ARRAY[$10])`;
}

function buildFilteredRunsSql(flag) {
  const storeRunsSql = `
    SELECT r.* FROM runs r
    WHERE r.store_id = scope.store_id AND r.date BETWEEN $2 AND $3
      AND (r.cancelled_at IS NULL OR (SELECT true FROM answers WHERE run_id = r.id LIMIT 1))
      AND (NOT $5 OR r.missed_at > $4)
      -- Implied by the next condition, and stated so that PostgreSQL can use the partial index.
      AND ($6::text IS NULL OR $6 = 'done' OR r.finished_at IS NULL OR r.finished_at > r.due_at)
      AND ($6::text IS NULL OR run_status(r, $4) = $6 OR ($6 = 'late' AND r.finished_at > r.due_at)
        OR ($6 = 'pending' AND run_status(r, $4) = 'in_progress'))
      AND ($7::uuid IS NULL OR r.assignee_id = $7 OR r.assignee_role = $8)
      AND ($9::uuid IS NULL OR $9 IN (r.assignee_id, r.finished_by_user_id)
        OR (SELECT true FROM answers WHERE run_id = r.id AND by_user_id = $9 LIMIT 1))
      AND ${buildFlagSql(flag)}
      AND ($11::text IS NULL OR (
        SELECT strpos(search_name, $11) > 0 FROM template_versions
        WHERE template_id = r.template_id AND version = r.template_version))
      AND (NOT $16 OR r.start_at <= $4 OR (SELECT true FROM answers WHERE run_id = r.id LIMIT 1))
      AND ($12::date IS NULL OR (r.date, r.start_at, r.id) < ($12, $13::timestamptz, $14::uuid))`;
  return buildScopePageSql(storeRunsSql, 'ORDER BY date DESC, start_at DESC, id DESC LIMIT $15');
}

/** Lists run summaries, newest first. `assignee` is a member; `cursorValues` is a run's date, startAt and id. */
export function listRunSummaries(client, filter) {
  const { storeIds, from, to, now, isCurrentOnly, status, assignee, userId, flag, search, cursorValues, limit } =
    filter;
  return queryRows(client, buildSummarySql(buildFilteredRunsSql(flag), filter.includesTasks), [
    storeIds,
    from,
    to,
    now,
    isCurrentOnly,
    status,
    assignee?.userId,
    assignee?.role,
    userId,
    flag,
    search,
    ...cursorValues,
    limit + 1,
    filter.excludesUpcoming,
  ]);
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
           'id', alerts.id, 'resolutionNote', resolution_note, 'resolvedByUserName', resolver.name,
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
