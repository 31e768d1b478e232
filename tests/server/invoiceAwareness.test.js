import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { setUpInvoiceImport } from '../support/setUpInvoiceImport.js';

const { sefaz, owner, createImportingStore, runImport } = await setUpInvoiceImport();

const countEventRequests = () => sefaz.queries.filter((query) => query.type === 'envEvento').length;

/** Returns a store for which SEFAZ holds one summary per entry of `invoiceOverrides`. */
async function createStoreWithSummaries(invoiceOverrides = [{}]) {
  const importingStore = await createImportingStore();
  const { account, certificate } = importingStore;
  for (const fields of invoiceOverrides.map((overrides) => buildInvoiceFields(overrides))) {
    account.publishDocuments([buildSummaryXml(fields)]);
    account.setFullXml(fields.accessKey, buildInvoiceXml(fields));
  }
  const setAwareness = (isAwarenessEnabled) =>
    owner.put(`/invoice-certificates/${certificate.id}`, { isAwarenessEnabled });
  return { ...importingStore, setAwareness };
}

test('no awareness event is sent until the owner turns it on', async () => {
  await createStoreWithSummaries();

  await runImport();

  assert.equal(countEventRequests(), 0);
});

test('no awareness event is sent after the owner turns it off', async () => {
  const { setAwareness } = await createStoreWithSummaries();
  await setAwareness(true);
  await setAwareness(false);

  await runImport();

  assert.equal(countEventRequests(), 0);
});

test('signed awareness events release the full XML to the next import', async () => {
  const { setAwareness, getInvoices } = await createStoreWithSummaries([{ number: 1 }, { number: 2 }]);
  await setAwareness(true);

  await runImport();
  await runImport({ afterMinutes: 61 });

  const statuses = (await getInvoices()).map((invoice) => invoice.status);
  assert.deepEqual(statuses, ['complete', 'complete']);
});

test('no awareness event is sent once SEFAZ has delivered the full XML', async () => {
  const { account, setAwareness } = await createStoreWithSummaries();
  account.publishDocuments([buildInvoiceXml(buildInvoiceFields())]);
  await setAwareness(true);

  await runImport();

  assert.equal(countEventRequests(), 0);
});

test('an event that SEFAZ reports as a duplicate is not sent again', async () => {
  const { account, setAwareness } = await createStoreWithSummaries([]);
  const fields = buildInvoiceFields();
  account.publishDocuments([buildSummaryXml(fields)]);
  account.registerAwareness(fields.accessKey);
  await setAwareness(true);

  await runImport();
  await runImport({ afterMinutes: 61 });

  assert.equal(countEventRequests(), 1);
});

test('a rejected event batch shows in the status and is sent again', async () => {
  const { setAwareness, getStatus } = await createStoreWithSummaries();
  await setAwareness(true);
  sefaz.interceptNextRequest(() => null);
  sefaz.interceptNextRequest(() => ({ statusCode: 108 }));

  await runImport();
  const { problem } = await getStatus();
  await runImport({ afterMinutes: 61 });

  assert.deepEqual([problem, countEventRequests()], ['awareness_rejected', 2]);
});

for (const [description, overrides] of [
  ['was authorized more than 10 days ago', { issuedAt: '2026-02-19T09:00:00-03:00' }],
  ['is cancelled', { situation: 3 }],
]) {
  test(`no awareness event is sent for an invoice that ${description}`, async () => {
    const { setAwareness } = await createStoreWithSummaries([overrides]);
    await setAwareness(true);

    await runImport();

    assert.equal(countEventRequests(), 0);
  });
}
