import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, createStore, signUpUser } from '../../dev/demo/accounts.js';
import { buildProductsCsv, sendImport } from '../../dev/demo/imports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

// 1,100 products are saved in two batches.
const TEXT = buildProductsCsv({ rowCount: 2200, storeNames: ['Centro'] });

async function importIntoNewCompany(text) {
  const owner = await signUpUser(server.apiUrl);
  const company = await createCompany(owner);
  await createStore(owner, company, { name: 'Centro' });
  const { body: report } = await sendImport(owner, company, text);
  const countRows = async (tableName) =>
    (await server.pool.query(`SELECT FROM ${tableName} WHERE company_id = $1`, [company.id])).rowCount;
  return { report, rowCounts: await Promise.all(['products', 'suppliers', 'supplier_prices'].map(countRows)) };
}

test('an import of several batches saves all of them', async () => {
  const { rowCounts } = await importIntoNewCompany(TEXT);

  assert.deepEqual(rowCounts, [1100, 40, 2200]);
});

test('the report of several batches counts every product and lists 1,000', async () => {
  const { report } = await importIntoNewCompany(TEXT);

  assert.deepEqual([report.createdCount, report.items.length], [1100, 1000]);
});

test('an error in the last batch undoes the earlier ones', async () => {
  const { report, rowCounts } = await importIntoNewCompany(`${TEXT}\r\nSal;kg;;;Lapa`);

  assert.deepEqual([report.isApplied, report.errors[0].code, rowCounts], [false, 'unknown_store', [0, 0, 0]]);
});
