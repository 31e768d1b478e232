const NO_LIMIT = -1;

/** Reads the list's first `limit` items. `isPartial` tells that more may be stored. */
export async function readList(connection, listKey, limit = NO_LIMIT) {
  const [list] = await connection.getAllAsync('SELECT next_cursor, fetched_at FROM lists WHERE key = ?', [listKey]);
  const rows = await connection.getAllAsync(
    'SELECT data FROM list_items WHERE list_key = ? ORDER BY sort_index LIMIT ?',
    [listKey, limit],
  );
  return {
    // Immer skips a frozen array, and would otherwise visit every field of every item to freeze it.
    records: Object.freeze(rows.map((row) => JSON.parse(row.data))),
    isPartial: rows.length === limit,
    nextCursor: list?.next_cursor ?? null,
    fetchedAt: list?.fetched_at ?? null,
  };
}

async function isStoredList(connection, listKey, itemTexts) {
  const rows = await connection.getAllAsync('SELECT data FROM list_items WHERE list_key = ? ORDER BY sort_index', [
    listKey,
  ]);
  return rows.length === itemTexts.length && rows.every((row, index) => row.data === itemTexts[index]);
}

/** Stores a response, replacing the list unless `isNextPage`. */
export async function writeList(connection, { listKey, records, nextCursor, fetchedAt, isNextPage }) {
  await connection.runAsync('INSERT OR REPLACE INTO lists VALUES (?, ?, ?)', [listKey, nextCursor, fetchedAt]);
  const itemTexts = records.map((record) => JSON.stringify(record));
  if (!isNextPage) {
    // Most refreshes return the stored items, and reading those is several times faster than writing them.
    if (await isStoredList(connection, listKey, itemTexts)) return;
    await connection.runAsync('DELETE FROM list_items WHERE list_key = ?', [listKey]);
  }
  await connection.runAsync(
    `INSERT OR REPLACE INTO list_items
     SELECT ?1, value ->> 'id', key + (SELECT coalesce(max(sort_index), 0) + 1 FROM list_items WHERE list_key = ?1), value
     FROM json_each(?2)`,
    [listKey, `[${itemTexts.join(',')}]`],
  );
}

/** Deletes the list `listKey`, or those fetched before `fetchedBefore`, or else all. */
export async function deleteLists(connection, { listKey = null, fetchedBefore = null } = {}) {
  const conditionSql = '(?1 IS NULL OR key = ?1) AND (?2 IS NULL OR fetched_at < ?2)';
  const parameters = [listKey, fetchedBefore];
  await connection.runAsync(
    `DELETE FROM list_items WHERE list_key IN (SELECT key FROM lists WHERE ${conditionSql})`,
    parameters,
  );
  await connection.runAsync(`DELETE FROM lists WHERE ${conditionSql}`, parameters);
}
