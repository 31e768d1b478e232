// The replay and conflict rules of queued writes. Call these inside a transaction.
import { DuplicateRowError, ForeignRowError, RowNotFoundError, StaleVersionError } from './errors.js';
import { findRow, insertRow, lockRow, queryRow, updateRow } from './rows.js';

/**
 * Inserts a row with a client-generated id. A replay returns the stored row with `isApplied` false.
 * Throws 403 when the id belongs to another company or store, so that the response never exposes that row.
 */
export async function insertOnce(client, tableName, fields) {
  const insertedRow = await insertRow(client, tableName, fields);
  if (insertedRow) return { row: insertedRow, isApplied: true };

  const storedRow = await findRow(client, tableName, fields.id);
  if (!storedRow) {
    throw new DuplicateRowError(`${tableName} already has a row with these unique values under another id`);
  }
  if (storedRow.companyId !== fields.companyId || storedRow.storeId !== fields.storeId) {
    throw new ForeignRowError(`id ${fields.id} belongs to another company or store`);
  }
  return { row: storedRow, isApplied: false };
}

/**
 * Records `writeId`, which is optional, as applied to `row`, where it produced `version`.
 * Returns `isReplay` true when it already was.
 */
export async function recordWrite(client, row, writeId, version = null) {
  if (!writeId) return { isReplay: false };
  // A company's own row has no companyId.
  const fields = { companyId: row.companyId ?? row.id, recordId: row.id, writeId, version };
  return { isReplay: !(await insertRow(client, 'applied_writes', fields)) };
}

/** Tells whether `writeId`, which is optional, has been recorded for `row`. */
export async function isWriteApplied(client, row, writeId) {
  const sql = 'SELECT FROM applied_writes WHERE record_id = $1 AND write_id = $2';
  return (await queryRow(client, sql, [row.id, writeId])) !== null;
}

/** Throws 409 unless the client has seen `row`: its version is `baseVersion`, or one of `baseWriteIds` produced it. */
export async function requireCurrentBase(client, row, { baseVersion, baseWriteIds = [] }) {
  if (baseVersion === undefined || baseVersion === row.version) return;
  const ownWrite = await queryRow(
    client,
    'SELECT FROM applied_writes WHERE record_id = $1 AND write_id = ANY($2) AND version = $3',
    [row.id, baseWriteIds, row.version],
  );
  if (!ownWrite) throw new StaleVersionError(baseVersion, row.version);
}

/** Release 1.1.0 recorded edits without `version`. It applied an edit only to `baseVersion`, which a replay repeats. */
async function backfillWriteVersion(client, row, writeId, version) {
  const sql = 'UPDATE applied_writes SET version = $3 WHERE record_id = $1 AND write_id = $2 AND version IS NULL';
  await client.query(sql, [row.id, writeId, version]);
}

/**
 * Locks a row for an edit that will increment its `version`, and tells whether `writeId` is a replay. Otherwise throws
 * 409 when `baseVersion` is stale and 404 when the row is deleted.
 */
export async function lockVersioned(client, tableName, id, { writeId, baseVersion, baseWriteIds }) {
  const row = await lockRow(client, tableName, id);
  if (!row) throw new RowNotFoundError(`${tableName} has no row with id ${id}`);
  const { isReplay } = await recordWrite(client, row, writeId, row.version + 1);
  if (isReplay) {
    if (baseVersion < row.version) await backfillWriteVersion(client, row, writeId, baseVersion + 1);
    return { row, isReplay };
  }

  if (row.deletedAt) throw new RowNotFoundError(`${tableName} row ${id} is deleted`);
  await requireCurrentBase(client, row, { baseVersion, baseWriteIds });
  return { row, isReplay };
}

/** Applies `fields` under `lockVersioned`. A replay returns the stored row with `isApplied` false. */
export async function updateVersioned(client, tableName, id, { writeId, baseVersion, baseWriteIds, ...fields }) {
  const edit = { writeId, baseVersion, baseWriteIds };
  const { row: previousRow, isReplay } = await lockVersioned(client, tableName, id, edit);
  if (isReplay) return { row: previousRow, previousRow, isApplied: false };

  const row = await updateRow(client, tableName, id, { ...fields, version: previousRow.version + 1 });
  return { row, previousRow, isApplied: true };
}

/** Sets `deletedAt`. Deleting a deleted row succeeds with `isApplied` false. Throws 409 when `baseVersion` is stale. */
export async function deleteVersioned(client, tableName, id, { baseVersion, baseWriteIds, deletedAt }) {
  const previousRow = await lockRow(client, tableName, id);
  if (previousRow.deletedAt) return { row: previousRow, isApplied: false };

  await requireCurrentBase(client, previousRow, { baseVersion, baseWriteIds });
  return { row: await updateRow(client, tableName, id, { deletedAt }), isApplied: true };
}
