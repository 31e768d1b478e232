import { queryRows } from '../../database/rows.js';

/**
 * Counts, per store, the corrective actions that were open at the period's `endAt`, or still are when it is null, and
 * the containers that were in the store after their expiry at any time of the period.
 */
export function countStoreProblems(client, { storeIds, localPeriods, now }) {
  return queryRows(
    client,
    `SELECT s.id AS store_id, actions.*, containers.*,
       (SELECT status FROM inventory_counts WHERE store_id = s.id AND week_start = period."weekStart")
         IS NOT DISTINCT FROM 'submitted' AS is_count_done
     FROM stores s
     JOIN json_to_recordset($2)
       AS period (timezone text, "to" date, "weekStart" date, "startAt" timestamptz, "endAt" timestamptz) USING (timezone)
     CROSS JOIN LATERAL (
       SELECT count(*) AS open_action_count, count(*) FILTER (WHERE due_date < period."to") AS overdue_action_count
       FROM corrective_actions
       WHERE store_id = s.id AND (period."endAt" IS NULL OR opened_at < period."endAt")
         AND (closed_at IS NULL OR (closing_received_at >= period."endAt" AND closed_at >= period."endAt"))
     ) actions
     CROSS JOIN LATERAL (
       SELECT coalesce(sum(greatest(l.copy_count - earlier.copy_count, 0)), 0) AS expired_container_count
       FROM (
         SELECT id, expires_at, copy_count FROM labels WHERE store_id = s.id AND is_open
         UNION ALL
         SELECT id, expires_at, copy_count FROM labels
         WHERE store_id = s.id AND closed_at >= expires_at AND closed_at >= period."startAt"
       ) l
       CROSS JOIN LATERAL (
         SELECT coalesce(sum(o.copy_count), 0) AS copy_count FROM label_outcomes o
         WHERE o.label_id = l.id AND o.undone_at IS NULL AND o.recorded_at < greatest(l.expires_at, period."startAt")
       ) earlier
       WHERE l.expires_at <= coalesce(period."endAt", $3)
     ) containers
     WHERE s.id = ANY($1)`,
    [storeIds, JSON.stringify(localPeriods), now],
  );
}
