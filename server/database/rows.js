// `client` is a pool or a transaction's client. Field names are camelCase and column names snake_case.
import { hash } from 'node:crypto';
import pg from 'pg';

export const UNIQUE_VIOLATION_SQLSTATE = '23505';
const BATCH_ROW_COUNT = 150;

/** Caches `compute` by its argument without eviction, so the arguments must come from the source code. */
function memoizeByKey(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

const toFieldName = (name) => name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
const toColumnName = memoizeByKey((name) => pg.escapeIdentifier(name.replace(/[A-Z]/g, '_$&').toLowerCase()));

// Rows are copies of `emptyRow`, because V8 turns an object that gains many fields one by one into a hash table,
// which is slow to copy and serialize.
const getRowShape = memoizeByKey((columnList) => {
  const fieldNames = columnList ? columnList.split(',').map(toFieldName) : [];
  return { fieldNames, emptyRow: Object.fromEntries(fieldNames.map((fieldName) => [fieldName, null])) };
});

/**
 * Returns `text` as a statement that each connection parses and plans once. Use it for frequent lookups and writes
 * by key, and not where the best plan depends on the values, as it does with optional filters.
 */
export const prepareStatement = memoizeByKey((text) => ({ text, name: hash('sha256', text, 'base64url') }));

/** `statement` is SQL text or the result of `prepareStatement`. */
export async function queryRows(client, statement, values = []) {
  const { name, text } = typeof statement === 'string' ? { text: statement } : statement;
  const { fields, rows } = await client.query({ name, text, rowMode: 'array' }, values);
  const { fieldNames, emptyRow } = getRowShape(fields.map((field) => field.name).join());
  return rows.map((columnValues) => {
    const row = { ...emptyRow };
    fieldNames.forEach((fieldName, index) => (row[fieldName] = columnValues[index]));
    return row;
  });
}

/**
 * Yields the rows of one query in batches, so that other requests are served between them. `client` must be in a
 * transaction, and can run other queries meanwhile.
 */
export async function* queryRowBatches(client, text, values) {
  await client.query(`DECLARE row_batches NO SCROLL CURSOR FOR ${text}`, values);
  let rows;
  do {
    rows = await queryRows(client, `FETCH ${BATCH_ROW_COUNT} FROM row_batches`);
    yield rows;
  } while (rows.length === BATCH_ROW_COUNT);
  await client.query('CLOSE row_batches');
}

/** Returns the first row, or null. */
export async function queryRow(client, statement, values) {
  const rows = await queryRows(client, statement, values);
  return rows[0] ?? null;
}

export function findRow(client, tableName, id) {
  return queryRow(client, prepareStatement(`SELECT * FROM ${tableName} WHERE id = $1`), [id]);
}

export function findRows(client, tableName, ids) {
  return queryRows(client, `SELECT * FROM ${tableName} WHERE id = ANY($1)`, [ids]);
}

/** Returns the row, or null, and blocks other writers of it until the transaction ends. */
export function lockRow(client, tableName, id) {
  return queryRow(client, prepareStatement(`SELECT * FROM ${tableName} WHERE id = $1 FOR NO KEY UPDATE`), [id]);
}

/**
 * Inserts `fields` and returns the row, or null when a unique constraint already holds such a row.
 * pg sends a JavaScript array as a PostgreSQL array, so stringify an array for a jsonb column.
 */
export function insertRow(client, tableName, fields) {
  const columnNames = Object.keys(fields).map(toColumnName);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  const text = `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) ON CONFLICT DO NOTHING RETURNING *`;
  return queryRow(client, prepareStatement(text), Object.values(fields));
}

/** Sets each of `fields` that is not undefined, and returns the row. */
export function updateRow(client, tableName, id, fields) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const assignments = entries.map(([fieldName], index) => `${toColumnName(fieldName)} = $${index + 2}`);
  const values = entries.map(([, value]) => value);
  return queryRow(client, `UPDATE ${tableName} SET ${assignments} WHERE id = $1 RETURNING *`, [id, ...values]);
}
