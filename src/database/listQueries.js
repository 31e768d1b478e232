const HAS_NO_LOCAL_CHANGE = `NOT EXISTS (
  SELECT 1 FROM local_changes c WHERE c.list_key = records.list_key AND c.record_id = records.id)`;

const NO_LIMIT = -1;

/** Reads the list's first `limit` records. `isPartial` tells that more may be stored. */
export async function readList(connection, listKey, limit = NO_LIMIT) {
  const [list] = await connection.getAllAsync('SELECT next_cursor, fetched_at FROM lists WHERE key = ?', [listKey]);
  const rows = await connection.getAllAsync('SELECT data FROM records WHERE list_key = ? ORDER BY sort_index LIMIT ?', [
    listKey,
    limit,
  ]);
  return {
    // Immer skips a frozen array, and would otherwise visit every field of every record to freeze it.
    records: Object.freeze(rows.map((row) => JSON.parse(row.data))),
    isPartial: rows.length === limit,
    nextCursor: list?.next_cursor ?? null,
    fetchedAt: list?.fetched_at ?? null,
  };
}

/** Stores a response, replacing the list unless `isNextPage`. Records with a local change stay as they are. */
export async function writeFetchedRecords(
  connection,
  { listKey, storeId, records, nextCursor, fetchedAt, isNextPage },
) {
  await connection.runAsync('INSERT OR REPLACE INTO lists VALUES (?, ?, ?, ?)', [
    listKey,
    storeId,
    nextCursor,
    fetchedAt,
  ]);
  if (!isNextPage) {
    await connection.runAsync(`DELETE FROM records WHERE list_key = ? AND ${HAS_NO_LOCAL_CHANGE}`, [listKey]);
  }
  await connection.runAsync(
    `INSERT OR REPLACE INTO records
     SELECT ?1, value ->> 'id', key + (SELECT coalesce(max(sort_index), 0) + 1 FROM records WHERE list_key = ?1), value
     FROM json_each(?2)
     WHERE value ->> 'id' NOT IN (SELECT record_id FROM local_changes WHERE list_key = ?1)`,
    [listKey, JSON.stringify(records)],
  );
}

/** Stores `record`, at the start of the list when it is new, or deletes `id` when `record` is null. */
export async function writeRecord(connection, { listKey, storeId, id, record }) {
  if (!record) {
    await connection.runAsync('DELETE FROM records WHERE list_key = ? AND id = ?', [listKey, id]);
    return;
  }
  await connection.runAsync('INSERT OR IGNORE INTO lists (key, store_id) VALUES (?, ?)', [listKey, storeId]);
  await connection.runAsync(
    `INSERT INTO records VALUES (?1, ?2, (SELECT coalesce(min(sort_index), 0) - 1 FROM records WHERE list_key = ?1), ?3)
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    [listKey, id, JSON.stringify(record)],
  );
}

export function readListHeaders(connection) {
  return connection.getAllAsync('SELECT key AS listKey, store_id AS storeId, fetched_at AS fetchedAt FROM lists', []);
}

/** Empties each of `listKeys`, except for the records that have an unsent write. */
export async function clearLists(connection, listKeys) {
  const parameters = [JSON.stringify(listKeys)];
  await connection.runAsync(
    `DELETE FROM records
     WHERE list_key IN (SELECT value FROM json_each(?))
       AND (list_key, id) NOT IN (SELECT list_key, record_id FROM local_changes JOIN upload_queue q ON q.id = queue_item_id)`,
    parameters,
  );
  await connection.runAsync('DELETE FROM lists WHERE key IN (SELECT value FROM json_each(?))', parameters);
}
