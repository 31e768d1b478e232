// `tableName` is `records`, for the server's, or `local_records`, for those that stay on this device.
// A change is `{type, id, record}`, with a null `record` for a removal.

/** Reads the records whose type is, or with `isExcluded` is not, one of `types`, as one Map by id per type. */
export async function readRecords(connection, tableName, { types, isExcluded }) {
  // One JSON array per type crosses from native code and parses several times faster than one row per record.
  const rows = await connection.getAllAsync(
    `SELECT type, '[' || group_concat(data) || ']' AS records FROM ${tableName}
     WHERE type ${isExcluded ? 'NOT IN' : 'IN'} (SELECT value FROM json_each(?)) GROUP BY type`,
    [JSON.stringify(types)],
  );
  const mapById = (records) => new Map(records.map((record) => [record.id, record]));
  return Object.fromEntries(rows.map((row) => [row.type, mapById(JSON.parse(row.records))]));
}

/** Applies `changes`, of which no two may have the same `type` and `id`. */
export async function writeChanges(connection, tableName, changes) {
  if (changes.length === 0) return;
  await connection.runAsync(
    `DELETE FROM ${tableName} WHERE (type, id) IN (SELECT value ->> 'type', value ->> 'id' FROM json_each(?))`,
    [JSON.stringify(changes.filter((change) => !change.record))],
  );
  await connection.runAsync(
    `INSERT OR REPLACE INTO ${tableName} SELECT value ->> 'type', value ->> 'id', value -> 'record' FROM json_each(?)`,
    [JSON.stringify(changes.filter((change) => change.record))],
  );
}

/** Deletes the server's records with the checkpoint that describes them. */
export async function deleteServerRecords(connection) {
  await connection.runAsync('DELETE FROM records', []);
  await connection.runAsync('DELETE FROM sync_checkpoint', []);
}

export async function readCheckpoint(connection) {
  const [row] = await connection.getAllAsync('SELECT data FROM sync_checkpoint', []);
  return row ? JSON.parse(row.data) : null;
}

export async function writeCheckpoint(connection, checkpoint) {
  await connection.runAsync('INSERT OR REPLACE INTO sync_checkpoint VALUES (1, ?)', [JSON.stringify(checkpoint)]);
}
