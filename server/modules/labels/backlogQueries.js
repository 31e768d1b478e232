import { queryRow, queryRows } from '../../database/rows.js';

const BACKLOG_CONDITION = 'store_id = $1 AND is_open AND expires_at < $2::date';

export function countBacklog(client, storeId, endDate) {
  return queryRow(
    client,
    `SELECT coalesce(sum(copy_count - used_count - discarded_count), 0) AS container_count
     FROM labels WHERE ${BACKLOG_CONDITION}`,
    [storeId, endDate],
  );
}

/** Locks the `limit` oldest labels of the backlog, in the order of `lockLabels`, and returns the ids of the open ones. */
export async function lockBacklogIds(client, storeId, endDate, limit) {
  const rows = await queryRows(
    client,
    `SELECT id FROM labels
     WHERE is_open AND id = ANY(ARRAY(SELECT id FROM labels WHERE ${BACKLOG_CONDITION} ORDER BY expires_at LIMIT $3))
     ORDER BY id FOR NO KEY UPDATE`,
    [storeId, endDate, limit],
  );
  return rows.map((row) => row.id);
}

/** Gives the open copies of the locked `labelIds` the outcome `cleared`. */
export async function closeAsCleared(client, labelIds, { byUserId, now }) {
  await client.query(
    `INSERT INTO label_outcomes (id, company_id, label_id, outcome, by_user_id, recorded_at, received_at, copy_numbers)
     SELECT gen_random_uuid(), l.company_id, l.id, 'cleared', $2, $3, $3, ARRAY(
       SELECT generate_series(1, l.copy_count)
       EXCEPT SELECT unnest(copy_numbers) FROM label_outcomes WHERE label_id = l.id AND undone_at IS NULL
       ORDER BY 1)
     FROM labels l WHERE l.id = ANY($1)`,
    [labelIds, byUserId, now],
  );
  await client.query('UPDATE labels SET used_count = copy_count - discarded_count, closed_at = $2 WHERE id = ANY($1)', [
    labelIds,
    now,
  ]);
}
