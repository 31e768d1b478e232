import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { uploadInvoice } from '../../dev/demo/invoices.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { createSefazInvoiceSource } from '../../server/adapters/sefaz/invoiceSource.js';
import { BRANCH_TAX_ID } from '../support/invoiceTeam.js';
import { setUpInvoiceImport } from '../support/setUpInvoiceImport.js';

const { server, sefaz, owner, createImportingStore, runImport } = await setUpInvoiceImport();
const fields = buildInvoiceFields();

const listRequestedNsus = () => sefaz.queries.map((query) => query.nsu);
const buildSummaries = (length) =>
  Array.from({ length }, (_value, index) => buildSummaryXml(buildInvoiceFields({ number: index + 1 })));

test('a delivered summary becomes an invoice of the store with the polled CNPJ', async () => {
  const { account, getInvoices } = await createImportingStore();
  account.publishDocuments([buildSummaryXml(fields)]);

  await runImport();

  const [invoice] = await getInvoices();
  assert.deepEqual([invoice.status, invoice.totalCents, invoice.reviewReasons], ['summary', 90000, []]);
});

test('the status shows the time of the last import', async () => {
  const { getStatus } = await createImportingStore();

  await runImport({ afterMinutes: 120 });

  const { problem, lastImportedAt } = await getStatus();
  assert.deepEqual([problem, lastImportedAt.slice(0, 13)], [null, '2026-03-02T12']);
});

test('one import fetches batches until ultNSU reaches maxNSU', async () => {
  const { account, getInvoices } = await createImportingStore();
  account.publishDocuments(buildSummaries(52));

  await runImport();

  assert.deepEqual(listRequestedNsus(), [0, 50]);
  assert.equal((await getInvoices()).length, 52);
});

test('a restarted server sends no request within the hour', async () => {
  await createImportingStore();
  await runImport();

  await runImport({ afterMinutes: 55, invoiceSource: createSefazInvoiceSource(sefaz.sourceOptions) });

  assert.equal(sefaz.queries.length, 1);
});

test('the next import continues from the stored cursor after 61 minutes', async () => {
  const { account } = await createImportingStore();
  account.publishDocuments(buildSummaries(2));
  await runImport();

  await runImport({ afterMinutes: 61 });

  assert.deepEqual(listRequestedNsus(), [0, 2]);
});

test('stores that share a CNPJ cause one request', async () => {
  const { company, store } = await createImportingStore();
  await createStore(owner, company, { name: 'Quiosque', taxId: store.taxId });

  await runImport();

  assert.equal(sefaz.queries.length, 1);
});

test('a second job returns without a request while SEFAZ is answering the first', async () => {
  await createImportingStore();
  sefaz.interceptNextRequest(() => runImport({ afterMinutes: 61 }));

  await runImport();

  assert.equal(sefaz.queries.length, 1);
});

test('no transaction is open while SEFAZ is answering', async () => {
  await createImportingStore();
  let transactionCount = null;
  sefaz.interceptNextRequest(async () => {
    const { rowCount } = await server.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND state = 'idle in transaction'",
    );
    transactionCount = rowCount;
  });

  await runImport();

  assert.equal(transactionCount, 0);
});

test('a cancellation that is delivered before its invoice applies to it', async () => {
  const { account, getInvoices } = await createImportingStore();
  const eventSummaryXml = `<resEvento><chNFe>${fields.accessKey}</chNFe><tpEvento>110111</tpEvento></resEvento>`;
  account.publishDocuments([eventSummaryXml, buildInvoiceXml(fields)]);

  await runImport();

  assert.equal((await getInvoices())[0].status, 'cancelled');
});

test('an event other than a cancellation changes nothing', async () => {
  const { account, getInvoices, getStatus } = await createImportingStore();
  account.publishDocuments([buildInvoiceXml(fields), buildEventXml(fields, { eventType: 610600 })]);

  await runImport();

  assert.equal((await getInvoices())[0].status, 'complete');
  assert.equal((await getStatus()).unreadableDocumentCount, 0);
});

test("SEFAZ's XML replaces an uploaded one with the same access key", async () => {
  const { store, account, getInvoices } = await createImportingStore();
  await uploadInvoice(owner, store, { total: '1900.00' });
  account.publishDocuments([buildInvoiceXml(fields)]);

  await runImport();

  assert.equal((await getInvoices())[0].totalCents, 90000);
});

/** Returns a store whose import was blocked, because another consumer had fetched its `documentCount` documents. */
async function createBlockedStore(documentCount) {
  const importingStore = await createImportingStore();
  importingStore.account.publishDocuments(buildSummaries(documentCount));
  importingStore.account.queryBatch(0);
  await runImport();
  return importingStore;
}

test('cStat 656 with maxNSU zero shows in the status', async () => {
  const { getStatus } = await createBlockedStore(3);

  const { problem, missingDocumentCount } = await getStatus();

  assert.deepEqual([problem, missingDocumentCount], ['blocked', 3]);
});

test('no request follows cStat 656 within the hour', async () => {
  await createBlockedStore(3);

  await runImport({ afterMinutes: 55 });

  assert.equal(sefaz.queries.length, 1);
});

test("the other consumer's documents are recovered within the hourly request limit", async () => {
  const { account, getInvoices, getStatus } = await createBlockedStore(25);
  account.publishDocuments([buildInvoiceXml(fields)]);

  await runImport({ afterMinutes: 61 });
  await runImport({ afterMinutes: 61 });

  const { problem, missingDocumentCount } = await getStatus();
  assert.equal((await getInvoices()).length, 26);
  assert.deepEqual([problem, missingDocumentCount], [null, 0]);
});

test('a response without NSU fields leaves the cursor unchanged', async () => {
  const { account, getStatus } = await createImportingStore();
  account.publishDocuments(buildSummaries(2));
  await runImport();
  sefaz.interceptNextRequest(() => ({ statusCode: 137 }));

  await runImport({ afterMinutes: 61 });
  const { problem } = await getStatus();
  await runImport({ afterMinutes: 61 });

  assert.equal(problem, null);
  assert.deepEqual(listRequestedNsus(), [0, 2, 2]);
});

test('new documents are requested before missing ones', async () => {
  await createBlockedStore(2);

  await runImport({ afterMinutes: 61 });

  assert.deepEqual(
    sefaz.queries.map((query) => query.type),
    ['distNSU', 'distNSU', 'consNSU', 'consNSU'],
  );
});

test('cStat 632 ends the recovery of 60,000 missing documents', async () => {
  const { getStatus } = await createImportingStore();
  sefaz.interceptNextRequest(() => ({ statusCode: 656, lastNsu: 60_000, maxNsu: 0 }));
  await runImport();
  sefaz.interceptNextRequest(() => ({ statusCode: 137 }));
  sefaz.interceptNextRequest(() => ({ statusCode: 632 }));

  await runImport({ afterMinutes: 61 });

  assert.equal((await getStatus()).missingDocumentCount, 0);
});

test('missing documents are recovered although every batch request is blocked', async () => {
  const { getInvoices } = await createBlockedStore(2);
  sefaz.interceptNextRequest(() => ({ statusCode: 656 }));
  await runImport({ afterMinutes: 61 });
  const blockBatch = ({ type }) => (type === 'distNSU' ? { statusCode: 656 } : null);
  for (let index = 0; index < 3; index += 1) sefaz.interceptNextRequest(blockBatch);

  await runImport({ afterMinutes: 61 });

  assert.equal((await getInvoices()).length, 2);
});

test('a CNPJ is polled while SEFAZ has not answered for another', async () => {
  const { company, getStatus } = await createImportingStore();
  const branch = await createStore(owner, company, { name: 'Pinheiros', taxId: BRANCH_TAX_ID });
  const secondRequest = new EventEmitter();
  sefaz.interceptNextRequest(() => once(secondRequest, 'received').then(() => null));
  sefaz.interceptNextRequest(() => {
    secondRequest.emit('received');
  });

  await runImport();

  const branchStatus = await owner.get(`/invoices/import-status?store=${branch.id}`);
  assert.deepEqual([(await getStatus()).problem, branchStatus.problem], [null, null]);
});

test('an invoice that SEFAZ delivered cannot be deleted', async () => {
  const { account, getInvoices } = await createImportingStore();
  account.publishDocuments([buildSummaryXml(fields)]);
  await runImport();
  const [invoice] = await getInvoices();

  const response = await owner.send('DELETE', `/invoices/${invoice.id}`);

  assert.equal(response.body.error.code, 'invoice_delivered');
});
