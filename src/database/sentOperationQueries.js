// `sent_operations` holds copies of evidence operations that have left the queue.

/** Copies `operations` from the stored queue. */
export async function copySentOperations(connection, operations, syncedAt) {
  if (operations.length === 0) return;
  const rows = operations.map(({ id, photoKeys }) => ({ id, photoKeys: photoKeys.length > 0 ? photoKeys : null }));
  await connection.runAsync(
    `INSERT OR REPLACE INTO sent_operations
     SELECT operations.id, ?, value ->> 'photoKeys', data FROM json_each(?) JOIN operations ON operations.id = value ->> 'id'
     ORDER BY position`,
    [syncedAt, JSON.stringify(rows)],
  );
}

export async function readSentOperations(connection) {
  const rows = await connection.getAllAsync('SELECT data FROM sent_operations ORDER BY rowid', []);
  return rows.map((row) => JSON.parse(row.data));
}

export async function hasSentOperations(connection) {
  return (await connection.getAllAsync('SELECT 1 FROM sent_operations LIMIT 1', [])).length > 0;
}

/** Deletes and returns those that left the queue at or after `syncedSince`, or all if that is null. */
export async function takeSentOperationsSince(connection, syncedSince) {
  const sourceSql = "FROM sent_operations WHERE synced_at >= coalesce(?, '')";
  const rows = await connection.getAllAsync(`SELECT data ${sourceSql} ORDER BY rowid`, [syncedSince]);
  await connection.runAsync(`DELETE ${sourceSql}`, [syncedSince]);
  return rows.map((row) => JSON.parse(row.data));
}

/** Reads the keys of their photos, oldest first. */
export async function readSentPhotoKeys(connection) {
  const sql = 'SELECT photo_keys FROM sent_operations WHERE photo_keys IS NOT NULL ORDER BY synced_at';
  return (await connection.getAllAsync(sql, [])).flatMap((row) => JSON.parse(row.photo_keys));
}

export async function deleteSentOperationsBefore(connection, syncedBefore) {
  await connection.runAsync('DELETE FROM sent_operations WHERE synced_at < ?', [syncedBefore]);
}

export async function deleteSentOperationsById(connection, operationIds) {
  const sql = 'DELETE FROM sent_operations WHERE id IN (SELECT value FROM json_each(?))';
  await connection.runAsync(sql, [JSON.stringify(operationIds)]);
}

export async function deleteSentOperations(connection) {
  await connection.runAsync('DELETE FROM sent_operations', []);
}
