// `client` is a pool or a transaction's client. Field names are camelCase and column names snake_case.
import pg from 'pg';

const toFieldName = (columnName) => columnName.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase());
const toColumnName = (fieldName) => pg.escapeIdentifier(fieldName.replace(/[A-Z]/g, '_$&').toLowerCase());

export async function queryRows(client, text, values = []) {
  const { fields, rows } = await client.query({ text, values, rowMode: 'array' });
  const fieldNames = fields.map((field) => toFieldName(field.name));
  return rows.map((row) => Object.fromEntries(fieldNames.map((fieldName, index) => [fieldName, row[index]])));
}

/** Returns the first row, or null. */
export async function queryRow(client, text, values) {
  const rows = await queryRows(client, text, values);
  return rows[0] ?? null;
}

export function findRow(client, tableName, id) {
  return queryRow(client, `SELECT * FROM ${tableName} WHERE id = $1`, [id]);
}

/** Returns the row, or null, and blocks other writers of it until the transaction ends. */
export function lockRow(client, tableName, id) {
  return queryRow(client, `SELECT * FROM ${tableName} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
}

/**
 * Inserts `fields` and returns the row, or null when a unique constraint already holds such a row.
 * pg sends a JavaScript array as a PostgreSQL array, so stringify an array for a jsonb column.
 */
export function insertRow(client, tableName, fields) {
  const columnNames = Object.keys(fields).map(toColumnName);
  const placeholders = columnNames.map((_name, index) => `$${index + 1}`);
  return queryRow(
    client,
    `INSERT INTO ${tableName} (${columnNames}) VALUES (${placeholders}) ON CONFLICT DO NOTHING RETURNING *`,
    Object.values(fields),
  );
}

/** Sets each of `fields` that is not undefined, and returns the row. */
export function updateRow(client, tableName, id, fields) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  const assignments = entries.map(([fieldName], index) => `${toColumnName(fieldName)} = $${index + 2}`);
  const values = entries.map(([, value]) => value);
  return queryRow(client, `UPDATE ${tableName} SET ${assignments} WHERE id = $1 RETURNING *`, [id, ...values]);
}
