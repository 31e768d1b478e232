// user_version 1 kept a copy of each record per list, with unsent writes applied, and queued HTTP requests.
// Each area's converter has:
//   convertLists(storedLists, {userId, shownLists, items})
//     Returns `{records?, localRecords?}`, each an array of `[type, record]`.
//   convertItem(item, shownLists, storedLists)
//     Returns the `{type, payload}` of each operation for a queue item, or null when the item belongs to another area.
//     An operation without an `id` gets the item's `writeId`.
// Both lists are results of `readLists`: `shownLists` with the unsent writes applied, and `storedLists` without them.
import { deleteLists } from '../listQueries';
import { writeOperations } from '../operationQueries';
import { writeChanges, writeCheckpoint } from '../recordQueries';
import accounts from './accounts';
import checklists from './checklists';
import finance from './finance';
import inventory from './inventory';
import labels from './labels';
import linkRecordEdits from './linkRecordEdits';
import products from './products';

const CONVERTERS = [accounts, checklists, products, labels, inventory, finance];

/** Returns `{listRecords(keyPattern), listEntries(keyPattern)}` over the lists whose key matches, oldest fetch first. */
async function readLists(connection) {
  const rows = await connection.getAllAsync(
    'SELECT list_key, data FROM list_items LEFT JOIN lists ON key = list_key ORDER BY fetched_at, sort_index',
    [],
  );
  const entries = rows.map((row) => ({ listKey: row.list_key, record: JSON.parse(row.data) }));
  const listEntries = (keyPattern) => entries.filter(({ listKey }) => keyPattern.test(listKey));
  return { listEntries, listRecords: (keyPattern) => listEntries(keyPattern).map(({ record }) => record) };
}

/** Restores each record to what it was before its first unsent write. */
async function undoUnsentWrites(connection) {
  const changes = await connection.getAllAsync(
    'SELECT * FROM local_changes WHERE queue_item_id IN (SELECT id FROM upload_queue) ORDER BY rowid DESC',
    [],
  );
  for (const { list_key: listKey, record_id: id, previous_data: data } of changes) {
    await connection.runAsync('DELETE FROM list_items WHERE list_key = ? AND id = ?', [listKey, id]);
    if (data) await connection.runAsync('INSERT INTO list_items VALUES (?, ?, 0, ?)', [listKey, id, data]);
  }
}

function convertItem(item, lists, storedLists) {
  const contents = CONVERTERS.map((converter) => converter.convertItem(item, lists, storedLists)).find(Boolean);
  if (!contents) throw new Error(`No converter accepts queue item ${item.id} of kind ${item.kind}`);

  const isFailed = item.status === 'failed';
  return contents.map((content) => ({
    id: item.request?.body?.writeId ?? item.id,
    createdAt: item.createdAt,
    status: isFailed ? 'failed' : 'waiting',
    error: isFailed ? item.error : null,
    ...content,
  }));
}

function buildChanges(typedRecords) {
  const changes = typedRecords.map(([type, record]) => ({ type, id: record.id, record }));
  return [...new Map(changes.map((change) => [`${change.type}/${change.id}`, change])).values()];
}

export default async function convertVersion1Data(connection, userId) {
  const shownLists = await readLists(connection);
  await undoUnsentWrites(connection);
  const storedLists = await readLists(connection);

  const userName = shownLists.listRecords(/^\/me$/)[0]?.document.user.name ?? null;
  const queueRows = await connection.getAllAsync('SELECT data FROM upload_queue ORDER BY sequence', []);
  const items = queueRows.map((row) => JSON.parse(row.data));
  const operations = items
    .flatMap((item) => convertItem(item, shownLists, storedLists))
    .map((operation, sequence) => ({ ...operation, userId, userName, sequence }));
  await writeOperations(connection, linkRecordEdits(operations));

  const results = CONVERTERS.map((converter) => converter.convertLists(storedLists, { userId, shownLists, items }));
  await writeChanges(connection, 'records', buildChanges(results.flatMap((result) => result.records ?? [])));
  await writeChanges(connection, 'local_records', buildChanges(results.flatMap((result) => result.localRecords ?? [])));

  // Without a cursor, the first sync replaces these records.
  const [profileList] = await connection.getAllAsync("SELECT fetched_at FROM lists WHERE key = '/me'", []);
  if (profileList) {
    await writeCheckpoint(connection, { cursor: null, syncedAt: profileList.fetched_at, storeFilter: null });
  }
  await deleteLists(connection);
}
