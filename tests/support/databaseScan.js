import { queryRows } from '../../server/database/rows.js';

const TABLES_SQL = `
  SELECT format('%I.%I', table_schema, table_name) AS name FROM information_schema.tables
  WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema') ORDER BY name`;

function readColumnText(cipher, [fieldName, value]) {
  if (fieldName === 'encryptedMessage') return cipher.decrypt(value);
  return Buffer.isBuffer(value) ? value.toString() : JSON.stringify(value);
}

/** Lists the tables, of every schema, where a column holds one of `texts` in any case. Decrypts queued e-mails. */
export async function listTablesContaining({ pool, cipher }, texts) {
  const tableNames = [];
  for (const { name } of await queryRows(pool, TABLES_SQL)) {
    const columns = (await queryRows(pool, `SELECT * FROM ${name}`)).flatMap(Object.entries);
    const content = columns.map((column) => readColumnText(cipher, column).toLowerCase()).join('\n');
    if (texts.some((text) => content.includes(text.toLowerCase()))) tableNames.push(name);
  }
  return tableNames;
}

/** Lists the tables that the migrations create, as `{name, columnList}`. The list omits generated columns. */
export function listDataTables(pool) {
  return queryRows(
    pool,
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS column_list
     FROM information_schema.tables JOIN information_schema.columns USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
       AND table_name <> 'migrations'
     GROUP BY table_name ORDER BY table_name`,
  );
}
