import { prepareStatement, queryRow, queryRows } from '../../../server/database/rows.js';
import { listDataTables } from '../databaseScan.js';

// Constraints that are deferrable but initially immediate behave as before outside the restore.
const MAKE_FOREIGN_KEYS_DEFERRABLE_SQL = `
  DO $$ DECLARE foreign_key record; BEGIN
    FOR foreign_key IN
      SELECT conrelid::regclass AS table_name, conname FROM pg_constraint
      WHERE contype = 'f' AND NOT condeferrable AND connamespace = 'public'::regnamespace
    LOOP
      EXECUTE format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE', foreign_key.table_name, foreign_key.conname);
    END LOOP;
  END $$`;

/** Adds the `keyList` of the table's primary key, and the `updatableList` of its plain columns. */
async function addColumnLists(pool, table) {
  const lists = await queryRow(
    pool,
    `SELECT string_agg(quote_ident(attname), ',') FILTER (WHERE attnum = ANY(conkey)) AS key_list,
       string_agg(quote_ident(attname), ',') FILTER (WHERE attidentity = '' AND attgenerated = '') AS updatable_list
     FROM pg_attribute LEFT JOIN pg_constraint ON conrelid = attrelid AND contype = 'p'
     WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped`,
    [table.name],
  );
  return { ...table, ...lists };
}

/**
 * Builds a procedure, which unlike a query is planned only once. In each table of `changed_names`, it writes the rows
 * that differ from their copies.
 */
function buildRestoreProcedure(tables) {
  const buildStatements = (buildSql) =>
    tables.map((table) => `IF '${table.name}' = ANY(changed_names) THEN ${buildSql(table)} END IF;`);
  const deletions = buildStatements(
    ({ name, keyList }) => `DELETE FROM ${name} WHERE (${keyList}) NOT IN (SELECT ${keyList} FROM snapshot.${name});`,
  );
  const insertions = buildStatements(
    ({ name, columnList, keyList, updatableList }) =>
      `INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE
       SELECT ${columnList} FROM snapshot.${name} copy WHERE copy::text NOT IN (SELECT t::text FROM ${name} t)
       ON CONFLICT (${keyList}) DO UPDATE
       SET (${updatableList}) = ROW(${updatableList.split(',').map((column) => `excluded.${column}`)});`,
  );
  return `
    CREATE PROCEDURE snapshot.restore_rows(changed_names text[]) LANGUAGE plpgsql AS $$ BEGIN
      SET CONSTRAINTS ALL DEFERRED;
      DELETE FROM rate_limits;
      ${[...deletions, ...insertions].join('\n')}
    END $$`;
}

/** Copies every table, so that each request of a test can start from the same rows. */
export async function createSnapshot(pool) {
  const dataTables = (await listDataTables(pool)).filter(({ name }) => name !== 'rate_limits');
  const tables = [];
  for (const table of dataTables) tables.push(await addColumnLists(pool, table));
  const copySql = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`).join(';');

  async function aggregateTables(aggregateSql) {
    const selects = tables.map(({ name }) => `SELECT '${name}' AS name, ${aggregateSql} AS value FROM ${name} t`);
    const rows = await queryRows(pool, prepareStatement(selects.join(' UNION ALL ')));
    return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  }

  const readChecksums = () => aggregateTables('sum(hashtext(t::text))');

  await pool.query(MAKE_FOREIGN_KEYS_DEFERRABLE_SQL);
  await pool.query(`CREATE SCHEMA snapshot; ${copySql}; ${buildRestoreProcedure(tables)}`);
  const checksums = await readChecksums();

  async function restoreRows() {
    const currentChecksums = await readChecksums();
    const changedNames = Object.keys(checksums).filter((name) => currentChecksums[name] !== checksums[name]);
    await pool.query('CALL snapshot.restore_rows($1)', [changedNames]);
  }

  return { checksums, readChecksums, readRowCounts: () => aggregateTables('count(*)'), restoreRows };
}
