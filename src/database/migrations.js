import convertVersion1Data from './upgrade/convertVersion1Data';

const VERSION_1_SQL = `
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
  CREATE INDEX local_changes_by_record ON local_changes (list_key, record_id);`;

const VERSION_2_SQL = `
  ALTER TABLE records RENAME TO list_items;
  ALTER TABLE lists DROP COLUMN store_id;

  CREATE TABLE records (type TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (type, id));
  CREATE TABLE local_records (type TEXT NOT NULL, id TEXT NOT NULL, data TEXT NOT NULL, PRIMARY KEY (type, id));
  CREATE TABLE sync_checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL);
  CREATE TABLE operations (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, data TEXT NOT NULL);`;

async function migrateToVersion2(connection, userId) {
  await connection.execAsync(VERSION_2_SQL);
  await convertVersion1Data(connection, userId);
  await connection.execAsync('DROP TABLE upload_queue; DROP TABLE local_changes;');
}

const VERSION_3_SQL = `
  CREATE TABLE sent_operations (id TEXT PRIMARY KEY, synced_at TEXT NOT NULL, photo_keys TEXT, data TEXT NOT NULL);
  CREATE INDEX sent_operations_by_time ON sent_operations (synced_at);
  CREATE INDEX sent_photos ON sent_operations (synced_at, photo_keys) WHERE photo_keys IS NOT NULL;`;

// Append only: a device at user_version N has applied the first N entries.
const MIGRATIONS = [
  (connection) => connection.execAsync(VERSION_1_SQL),
  migrateToVersion2,
  (connection) => connection.execAsync(VERSION_3_SQL),
];

/** Applies each pending migration in a transaction. After a failure, closing the connection rolls it back. */
export async function migrateDatabase(connection, userId) {
  const [{ user_version: appliedCount }] = await connection.getAllAsync('PRAGMA user_version', []);
  for (let index = appliedCount; index < MIGRATIONS.length; index += 1) {
    await connection.execAsync('BEGIN');
    await MIGRATIONS[index](connection, userId);
    await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    await connection.execAsync('COMMIT');
  }
}
