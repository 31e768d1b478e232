// Append only: a phone at user_version N has applied the first N entries.
export const MIGRATIONS = [
  `
  CREATE TABLE lists (
    key TEXT PRIMARY KEY,
    store_id TEXT,
    next_cursor TEXT,
    fetched_at TEXT
  );

  CREATE TABLE records (
    list_key TEXT NOT NULL,
    id TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (list_key, id)
  );
  CREATE INDEX records_in_order ON records (list_key, sort_index);

  CREATE TABLE upload_queue (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    data TEXT NOT NULL
  );

  -- A refresh leaves a record alone while it has a row here. previous_data restores it if the write is discarded.
  CREATE TABLE local_changes (
    queue_item_id TEXT NOT NULL,
    list_key TEXT NOT NULL,
    record_id TEXT NOT NULL,
    previous_data TEXT,
    PRIMARY KEY (queue_item_id, list_key, record_id)
  );
  CREATE INDEX local_changes_by_record ON local_changes (list_key, record_id);
  `,
];

export async function migrateDatabase(connection) {
  const [{ user_version: appliedCount }] = await connection.getAllAsync('PRAGMA user_version', []);
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await connection.execAsync(`BEGIN; ${MIGRATIONS[index]} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
