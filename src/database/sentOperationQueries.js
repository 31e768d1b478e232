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

/** Reads the keys of their photos, oldest first. */
export async function readSentPhotoKeys(connection) {
  const sql = 'SELECT photo_keys FROM sent_operations WHERE photo_keys IS NOT NULL ORDER BY synced_at';
  return (await connection.getAllAsync(sql, [])).flatMap((row) => JSON.parse(row.photo_keys));
}

export async function deleteSentOperationsBefore(connection, syncedBefore) {
  await connection.runAsync('DELETE FROM sent_operations WHERE synced_at < ?', [syncedBefore]);
}

export async function deleteSentOperations(connection) {
  await connection.runAsync('DELETE FROM sent_operations', []);
}
