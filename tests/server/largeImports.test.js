import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, createStore, signUpUser } from '../../dev/demo/accounts.js';
import { buildMembersCsv, buildProductsCsv, sendImport } from '../../dev/demo/imports.js';
import { listCounts } from '../support/imports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

// 1,100 products are saved in three batches.
const TEXT = buildProductsCsv({ rowCount: 2200, storeNames: ['Centro'] });

async function importIntoNewCompany(text, kind = 'products') {
  const owner = await signUpUser(server.apiUrl);
  const company = await createCompany(owner);
  await createStore(owner, company, { name: 'Centro' });
  const { body: report } = await sendImport(owner, company, text, { kind });
  const countRows = async (tableName) =>
    (await server.pool.query(`SELECT FROM ${tableName} WHERE company_id = $1`, [company.id])).rowCount;
  return {
    owner,
    company,
    report,
    rowCounts: await Promise.all(['products', 'suppliers', 'supplier_prices'].map(countRows)),
  };
}

test('an import of several batches saves all of them', async () => {
  const { rowCounts } = await importIntoNewCompany(TEXT);

  assert.deepEqual(rowCounts, [1100, 40, 2200]);
});

test('the report of several batches counts every product and lists 1,000', async () => {
  const { report } = await importIntoNewCompany(TEXT);

  assert.deepEqual([report.createdCount, report.items.length], [1100, 1000]);
});

test('the report of 2,200 invalid cells counts all of them and lists the first 1,000', async () => {
  const { report } = await importIntoNewCompany(TEXT.replaceAll('5,90', 'caro'));

  assert.deepEqual([report.errorCount, report.errors.length, report.errors.at(-1).rowNumber], [2200, 1000, 1001]);
});

test('an export of several batches imports without a change', async () => {
  const { owner, company } = await importIntoNewCompany(TEXT);

  const { body } = await sendImport(owner, company, await owner.get(`/exports/products?company=${company.id}`));

  assert.deepEqual(listCounts(body), [0, 0, 1100]);
});

test('an import of several batches of people counts all who sign in by code', async () => {
  const text = buildMembersCsv({ rowCount: 1100, storeNames: ['Centro'] });

  const { report } = await importIntoNewCompany(text, 'members');

  assert.deepEqual([report.createdCount, report.codeMemberCount], [1100, 1099]);
});

test('an error in the last batch undoes the earlier ones', async () => {
  const { report, rowCounts } = await importIntoNewCompany(`${TEXT}\r\nSal;kg;;;Lapa`);

  assert.deepEqual([report.isApplied, report.errors[0].code, rowCounts], [false, 'unknown_store', [0, 0, 0]]);
});
