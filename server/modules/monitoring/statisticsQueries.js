import { queryRows } from '../../database/rows.js';
import { buildActionCountsSql } from '../correctiveActions/readingQueries.js';
import { buildExpiredDocumentCountSql } from '../documents/queries.js';
import { IS_REPLACED_SQL } from './replacedAnswers.js';

export async function listStoreTimezones(client, storeIds) {
  const rows = await queryRows(client, 'SELECT DISTINCT timezone FROM stores WHERE id = ANY($1)', [storeIds]);
  return rows.map((row) => row.timezone);
}

/** Counts each store's runs for which `isCountedToday` holds. `localDates` has a `date` per `timezone`. */
export function countCurrentRuns(client, { storeIds, localDates, now }) {
  return queryRows(
    client,
    `SELECT s.id AS store_id, s.name, s.timezone, s.company_id, c.name AS company_name, today.date, counts.*,
       today.date = ANY(s.closed_dates) AS is_closed,
       (SELECT count(*) FROM alerts WHERE store_id = s.id AND resolved_at IS NULL) AS open_alert_count,
       ${buildActionCountsSql('today.date')}, ${buildExpiredDocumentCountSql('today.date')},
       EXISTS (SELECT FROM schedules WHERE store_id = s.id AND active AND deleted_at IS NULL) AS has_schedules,
       EXISTS (SELECT FROM templates WHERE company_id = s.company_id AND deleted_at IS NULL) AS has_templates
     FROM stores s
     JOIN companies c ON c.id = s.company_id
     JOIN json_to_recordset($2) AS today (timezone text, date date) USING (timezone)
     CROSS JOIN LATERAL (
       SELECT count(*) AS run_count,
         count(*) FILTER (WHERE run_status(r, $3) = 'done') AS done_count,
         count(*) FILTER (WHERE run_status(r, $3) = 'late') AS late_count,
         count(*) FILTER (WHERE run_status(r, $3) IN ('pending', 'in_progress')) AS pending_count
       FROM runs r
       WHERE r.store_id = s.id AND r.date BETWEEN today.date - 1 AND today.date
         AND r.schedule_id IS NOT NULL
         AND (run_status(r, $3) IN ('pending', 'in_progress', 'late') OR (r.finished_at IS NOT NULL AND r.date = today.date))
     ) counts
     WHERE s.id = ANY($1)`,
    [storeIds, JSON.stringify(localDates), now],
  );
}

const buildSumSql = (conditionSql) => `coalesce(sum(outcome_count) FILTER (WHERE ${conditionSql}), 0)`;

/**
 * Counts the scheduled runs that are finished or past due, and their alerts: one row per store and one per user.
 * A run belongs to whoever finished it, or else to its assignee, and an alert to the answer's author.
 * The alert of a replaced answer does not count.
 */
export function countOutcomes(client, { storeIds, localPeriods, now }) {
  return queryRows(
    client,
    `SELECT s.id AS store_id, u.id AS user_id, coalesce(s.name, u.name) AS name,
       ${buildSumSql("outcome <> 'alert'")} AS run_count,
       ${buildSumSql("outcome IN ('on_time', 'unverified')")} AS on_time_count,
       ${buildSumSql("outcome = 'unverified'")} AS unverified_count,
       ${buildSumSql("outcome = 'early'")} AS early_count,
       ${buildSumSql("outcome = 'late'")} AS late_count,
       ${buildSumSql("outcome = 'missed'")} AS missed_count,
       ${buildSumSql("outcome = 'alert'")} AS alert_count
     FROM stores s
     JOIN json_to_recordset($2) AS period (timezone text, "from" date, "to" date, "startAt" timestamptz) USING (timezone)
     LEFT JOIN LATERAL (
       SELECT coalesce(r.finished_by_user_id, r.assignee_id) AS user_id,
         coalesce(finish_timing(r), run_status(r, $3)) AS outcome, count(*) AS outcome_count
       FROM runs r
       WHERE r.store_id = s.id AND r.date BETWEEN period."from" AND period."to"
         AND r.schedule_id IS NOT NULL AND run_status(r, $3) IN ('done', 'late', 'missed')
       GROUP BY user_id, outcome
       UNION ALL
       SELECT a.by_user_id, 'alert', count(*)
       FROM alerts JOIN answers a USING (id) JOIN runs r ON r.id = a.run_id
       WHERE alerts.store_id = s.id AND alerts.created_at >= period."startAt"
         AND r.date BETWEEN period."from" AND period."to" AND NOT ${IS_REPLACED_SQL}
       GROUP BY a.by_user_id
     ) outcomes ON true
     LEFT JOIN users u ON u.id = outcomes.user_id
     WHERE s.id = ANY($1)
     GROUP BY GROUPING SETS ((s.id, s.name), (u.id, u.name))`,
    [storeIds, JSON.stringify(localPeriods), now],
  );
}
