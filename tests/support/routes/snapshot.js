import { queryRows } from '../../../server/database/rows.js';
import { listDataTables } from '../databaseScan.js';

/** Foreign keys are checked at the end of a statement, so within one statement the order of tables is free. */
function combineStatements([mainStatement, ...statements]) {
  return `WITH ${statements.map((statement, index) => `statement_${index} AS (${statement})`)} ${mainStatement}`;
}

/** Builds a procedure, which unlike a query is planned only once, that replaces all rows with their copies. */
function buildRestoreProcedure(tables) {
  const deletions = tables.map(({ name }) => `DELETE FROM ${name}`);
  const insertions = tables.map(
    ({ name, columnList }) =>
      `INSERT INTO ${name} (${columnList}) OVERRIDING SYSTEM VALUE
       SELECT ${columnList} FROM snapshot.${name}`,
  );
  return `
    CREATE PROCEDURE snapshot.restore_rows() LANGUAGE plpgsql AS $$ BEGIN
      SET LOCAL synchronous_commit = off;
      DELETE FROM rate_limits;
      ${combineStatements(deletions)};
      ${combineStatements(insertions)};
    END $$`;
}

/** Copies every table, so that each request of a test can start from the same rows. */
export async function createSnapshot(pool) {
  const tables = (await listDataTables(pool)).filter(({ name }) => name !== 'rate_limits');
  const copySql = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name}`).join(';');

  async function aggregateTables(aggregateSql) {
    const selects = tables.map(({ name }) => `SELECT '${name}' AS name, ${aggregateSql} AS value FROM ${name} t`);
    const rows = await queryRows(pool, selects.join(' UNION ALL '));
    return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
  }

  const readChecksums = () => aggregateTables('sum(hashtext(t::text))');

  await pool.query(`CREATE SCHEMA snapshot; ${copySql}; ${buildRestoreProcedure(tables)}`);
  return {
    checksums: await readChecksums(),
    readChecksums,
    readRowCounts: () => aggregateTables('count(*)'),
    restoreRows: () => pool.query('CALL snapshot.restore_rows()'),
  };
}
