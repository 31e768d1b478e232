import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import pino from 'pino';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';
import { migrateDatabase } from '../../server/database/migrate.js';
import { createPool } from '../../server/database/pool.js';
import { queryRow, queryRows } from '../../server/database/rows.js';
import { serializePage } from '../../server/http/nestedPages.js';
import { listActions } from '../../server/modules/correctiveActions/service.js';
import { listCounts } from '../../server/modules/inventory/countService.js';
import { listShoppingLists } from '../../server/modules/inventory/listService.js';
import { listDataTables } from '../support/databaseScan.js';

const FIRST_RELEASE_MIGRATION_COUNT = 9;
// Later migrations move or delete rows of these tables, so each has tests of its own.
const REWRITTEN_TABLE_NAMES = ['applied_writes', 'inventory_counts', 'inventory_count_lines', 'shopping_list_lines'];

const databaseName = `prumo_test_${randomUUID().replaceAll('-', '')}`;
const logger = pino({ level: 'error' });
const pool = createPool(await ensureDatabase(databaseName), logger);
after(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

const readRowSet = async ({ name, columnList }) => new Set(await queryRows(pool, `SELECT ${columnList} FROM ${name}`));

await migrateDatabase({ pool, logger }, { count: FIRST_RELEASE_MIGRATION_COUNT });
await pool.query(await readFile(new URL('../support/firstReleaseRows.sql', import.meta.url), 'utf8'));
const firstReleaseTables = await listDataTables(pool);
for (const table of firstReleaseTables) {
  // A later migration moves this column of schedules into replaced_versions.
  table.columnList = table.columnList.replace(/assignee_history, |, assignee_history$/, '');
  table.rows = await readRowSet(table);
}
await migrateDatabase({ pool, logger });

const { companyId, storeId, riceId, oilId, supplierId } = await queryRow(
  pool,
  `SELECT get_id('company') AS company_id, get_id('store') AS store_id, get_id('rice') AS rice_id,
     get_id('oil') AS oil_id, get_id('supplier') AS supplier_id`,
);

const readPage = async (listItems) => JSON.parse(serializePage(await listItems({ pool }, storeId, { limit: 10 })));

async function readListLines(status) {
  const { items: lists } = await readPage(listShoppingLists);
  return lists.find((list) => list.status === status).lines;
}

test('the database of release 1.0.0 has rows in every table', () => {
  assert.deepEqual(
    firstReleaseTables.filter(({ rows }) => rows.size === 0),
    [],
  );
});

test('an upgrade keeps every value of the tables that it does not rewrite', async () => {
  for (const table of firstReleaseTables.filter(({ name }) => !REWRITTEN_TABLE_NAMES.includes(name))) {
    assert.deepEqual(await readRowSet(table), table.rows);
  }
});

test("an upgrade gives a task's open alerts one corrective action, and a resolved alert a closed one", async () => {
  const { items } = await listActions({ pool }, null, [storeId], { status: 'all', limit: 10 });

  assert.deepEqual(items.map(({ alertCount, closingNote }) => [alertCount, closingNote]).sort(), [
    [1, 'Porta fechada'],
    [2, null],
  ]);
});

test("an upgrade keeps a schedule's former assignee, as replaced by its last save", async () => {
  const { replacedVersions, savedAt } = await queryRow(pool, 'SELECT replaced_versions, saved_at FROM schedules');

  assert.deepEqual(
    replacedVersions.map(({ assigneeKey, replacedAt }) => [assigneeKey, replacedAt]),
    [['manager', savedAt]],
  );
});

test('an upgrade keeps the lines of each count', async () => {
  const counts = (await readPage(listCounts)).items.toReversed();

  const quantities = counts.map(({ lines }) => Object.fromEntries(lines.map((line) => [line.productId, line.qty])));

  assert.deepEqual(quantities, [{ [riceId]: 4.125, [oilId]: 0 }, { [riceId]: 10 }, {}]);
});

test("an upgrade keeps a second count of a week as late metrics of that week's submitted count", async () => {
  const { items } = await readPage(listCounts);

  const { status, otherLines } = items.find((count) => count.weekStart === '2026-02-23');

  assert.deepEqual([status, ...otherLines.map(({ qty, isLate }) => [qty, isLate])], ['submitted', [3.5, true]]);
});

test("an upgrade keeps an ordered list's names and prices, and its deleted product", async () => {
  const lines = await readListLines('ordered');

  const orderFields = { isOrdered: true, orderedAt: null, orderedBy: null, packSize: null };
  assert.deepEqual(
    new Set(lines),
    new Set([
      {
        productId: riceId,
        productName: 'Arroz "tipo 1"',
        unit: 'kg',
        qty: 8.375,
        orderQty: 8.375,
        ...orderFields,
        supplierId,
        supplierName: 'Atacado',
        isSupplierManual: true,
        unitPriceCents: 1050,
      },
      {
        productId: oilId,
        productName: 'Óleo',
        unit: 'l',
        qty: 3,
        orderQty: 3,
        ...orderFields,
        supplierId: null,
        supplierName: null,
        isSupplierManual: false,
        unitPriceCents: null,
      },
    ]),
  );
});

test('after an upgrade an open list has its quantities with the current prices', async () => {
  const lines = await readListLines('open');

  assert.deepEqual(
    lines.map((line) => [line.productName, line.qty, line.supplierName, line.unitPriceCents]),
    [['Arroz', 2.5, 'Atacado Central', 1100]],
  );
});

test('an upgrade gives each applied write its company, and deletes those of deleted companies', async () => {
  const groups = await queryRows(pool, 'SELECT company_id, count(*) FROM applied_writes GROUP BY company_id');

  assert.deepEqual(groups, [{ companyId, count: 12 }]);
});

test("an upgrade marks the invoices that hold SEFAZ's summary or XML as delivered", async () => {
  const invoices = await queryRows(pool, 'SELECT document_priority FROM invoices WHERE is_delivered ORDER BY 1');

  assert.deepEqual(invoices, [{ documentPriority: 2 }, { documentPriority: 5 }]);
});
