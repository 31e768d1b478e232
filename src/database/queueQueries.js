export async function readQueueItems(connection) {
  const rows = await connection.getAllAsync('SELECT data FROM upload_queue ORDER BY sequence', []);
  return rows.map((row) => JSON.parse(row.data));
}

/** Appends `item`, or replaces it at its index in the queue. */
export async function writeQueueItem(connection, item) {
  await connection.runAsync(
    'INSERT INTO upload_queue (id, data) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data',
    [item.id, JSON.stringify(item)],
  );
}

export async function deleteQueueItems(connection, itemIds) {
  await connection.runAsync('DELETE FROM upload_queue WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(itemIds),
  ]);
}

/** Records that queue item `itemId` is about to change a record. Call it before the record is written. */
export async function insertLocalChange(connection, itemId, { listKey, id }) {
  await connection.runAsync(
    'INSERT OR IGNORE INTO local_changes VALUES (?1, ?2, ?3, (SELECT data FROM records WHERE list_key = ?2 AND id = ?3))',
    [itemId, listKey, id],
  );
}

/**
 * Lets a refresh of `listKey`, or of any list when it is null, replace the records whose writes have left the queue.
 * Call it before the request is sent: the response to an earlier request may predate those writes.
 */
export async function deleteAcknowledgedChanges(connection, listKey) {
  await connection.runAsync(
    'DELETE FROM local_changes WHERE (?1 IS NULL OR list_key = ?1) AND queue_item_id NOT IN (SELECT id FROM upload_queue)',
    [listKey],
  );
}

/**
 * Returns the record changes that undo `item`, except for other records that a later queue item changed. Its own record
 * is always restored: with the discarded version number, the next edit could overwrite a colleague's.
 */
export async function readUndoChanges(connection, item) {
  const rows = await connection.getAllAsync(
    `SELECT list_key, record_id, previous_data, (SELECT store_id FROM lists WHERE key = list_key) AS store_id
     FROM local_changes c
     WHERE queue_item_id = ? AND (record_id = ? OR NOT EXISTS (
       SELECT 1 FROM local_changes later JOIN upload_queue q ON q.id = later.queue_item_id
       WHERE later.list_key = c.list_key AND later.record_id = c.record_id AND later.rowid > c.rowid))`,
    [item.id, item.recordId],
  );
  return rows.map((row) => ({
    listKey: row.list_key,
    storeId: row.store_id,
    id: row.record_id,
    record: JSON.parse(row.previous_data),
  }));
}
