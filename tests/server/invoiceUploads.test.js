import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createStore } from '../../dev/demo/accounts.js';
import { uploadInvoice, uploadXml } from '../../dev/demo/invoices.js';
import { buildEventXml, buildInvoiceFields, buildInvoiceXml, buildSummaryXml } from '../../dev/fakes/invoiceXml.js';
import { createFileForm } from '../../dev/server/apiClient.js';
import {
  BRANCH_TAX_ID,
  createInvoiceTeam,
  listInvoices,
  THREE_INSTALLMENTS,
  UNRELATED_TAX_ID,
} from '../support/invoiceTeam.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const fields = buildInvoiceFields({ installments: THREE_INSTALLMENTS });
const branchFields = buildInvoiceFields({ recipientTaxId: BRANCH_TAX_ID });
const xmlByKind = {
  summary: buildSummaryXml(fields),
  invoice: buildInvoiceXml(fields),
  cancellation: buildEventXml(fields),
};

const sendXml = (person, store, xml) =>
  person.send('POST', `/invoices?store=${store.id}`, createFileForm(xml, 'nfe.xml'));

test('POST /invoices returns the values of the XML', async () => {
  const { manager, store } = await createInvoiceTeam(server);

  const invoice = await uploadInvoice(manager, store, { installments: [['2026-03-10', '900.00']] });

  assert.equal(invoice.accessKey, fields.accessKey);
  assert.equal(invoice.issuerTaxId, '45723174000110');
  assert.equal(invoice.issuerName, 'Laticínios Serra Azul Ltda');
  assert.equal(invoice.issuedAt, '2026-03-01T12:30:00.000Z');
  assert.equal(invoice.totalCents, 90000);
  assert.deepEqual(invoice.installments, [{ dueDate: '2026-03-10', amountCents: 90000 }]);
});

test('GET /invoices/:id/xml returns the uploaded bytes', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const invoice = await uploadXml(manager, store, xmlByKind.invoice);

  assert.equal(String(await manager.get(`/invoices/${invoice.id}/xml`)), xmlByKind.invoice);
});

test('GET /invoices/:id/xml returns 404 when the file is lost', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const invoice = await uploadXml(manager, store, xmlByKind.invoice);
  await server.mediaStorage.deleteDirectory(store.companyId);

  assert.equal((await manager.send('GET', `/invoices/${invoice.id}/xml`)).status, 404);
});

test('concurrent uploads of one XML store one invoice', async () => {
  const { manager, store } = await createInvoiceTeam(server);

  const responses = await Promise.all([1, 2, 3].map(() => sendXml(manager, store, xmlByKind.invoice)));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 200, 201]);
  assert.equal((await listInvoices(manager, store)).length, 1);
});

test('two companies each store the same access key', async () => {
  const teams = [await createInvoiceTeam(server), await createInvoiceTeam(server)];

  const invoices = await Promise.all(teams.map(({ owner, store }) => uploadXml(owner, store, xmlByKind.invoice)));

  assert.notEqual(invoices[0].id, invoices[1].id);
});

for (const kinds of [
  ['summary', 'invoice', 'cancellation'],
  ['summary', 'cancellation', 'invoice'],
  ['invoice', 'summary', 'cancellation'],
  ['invoice', 'cancellation', 'summary'],
  ['cancellation', 'summary', 'invoice'],
  ['cancellation', 'invoice', 'summary'],
]) {
  test(`the order ${kinds.join(', ')} gives one cancelled invoice with its instalments`, async () => {
    const { manager, store } = await createInvoiceTeam(server);

    for (const kind of kinds) await uploadXml(manager, store, xmlByKind[kind]);

    const invoices = await listInvoices(manager, store);
    assert.deepEqual(
      invoices.map(({ status, installments, reviewReasons }) => [status, installments.length, reviewReasons]),
      [['cancelled', 3, []]],
    );
  });
}

test('an invoice goes to the store whose CNPJ is its recipient', async () => {
  const { owner, store, branch } = await createInvoiceTeam(server);

  assert.equal((await uploadXml(owner, store, buildInvoiceXml(branchFields))).storeId, branch.id);
});

test('an invoice for a shared CNPJ stays in the store that it was uploaded to', async () => {
  const { owner, company, store } = await createInvoiceTeam(server);
  const kiosk = await createStore(owner, company, { name: 'Quiosque', taxId: store.taxId });

  assert.equal((await uploadXml(owner, kiosk, xmlByKind.invoice)).storeId, kiosk.id);
});

test('an invoice with an unknown recipient moves to that recipient once it is a store', async () => {
  const { owner, company, store } = await createInvoiceTeam(server);
  await uploadInvoice(owner, store, { recipientTaxId: UNRELATED_TAX_ID });
  const newStore = await createStore(owner, company, { name: 'Moema', taxId: UNRELATED_TAX_ID });

  const invoice = await uploadInvoice(owner, newStore);

  assert.deepEqual([invoice.storeId, invoice.reviewReasons], [newStore.id, []]);
});

test('POST /invoices returns 403 and stores nothing when the recipient is out of scope', async () => {
  const { owner, manager, store, branch } = await createInvoiceTeam(server);

  const response = await sendXml(manager, store, buildInvoiceXml(branchFields));

  assert.equal(response.status, 403);
  assert.deepEqual(await listInvoices(owner, branch), []);
});

test("POST /invoices returns 403 for the cancellation of another store's invoice", async () => {
  const { owner, manager, store, branch } = await createInvoiceTeam(server);
  await uploadXml(owner, branch, buildInvoiceXml(branchFields));

  assert.equal((await sendXml(manager, store, buildEventXml(branchFields))).status, 403);
});

test("an uploaded cancellation does not apply to a later invoice outside the uploader's scope", async () => {
  const { owner, manager, store, branch } = await createInvoiceTeam(server);
  await uploadXml(manager, store, buildEventXml(branchFields));

  assert.equal((await uploadXml(owner, branch, buildInvoiceXml(branchFields))).status, 'complete');
});

test('POST /invoices rejects a correction letter', async () => {
  const { manager, store } = await createInvoiceTeam(server);

  const response = await sendXml(manager, store, buildEventXml(fields, { eventType: 110110 }));

  assert.deepEqual([response.status, response.body.error.code], [400, 'invoice_event_unsupported']);
});

test('GET /invoices pages by latest issuedAt', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store, { number: 1, total: '1', issuedAt: '2026-02-01T10:00:00-03:00' });
  await uploadInvoice(manager, store, { number: 2, total: '2', issuedAt: '2026-02-02T10:00:00-03:00' });

  const firstPage = await manager.get(`/invoices?store=${store.id}&limit=1`);
  const lastPage = await manager.get(`/invoices?store=${store.id}&limit=1&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage.items[0].totalCents, lastPage.items[0].totalCents], [200, 100]);
  assert.equal(lastPage.nextCursor, null);
});

for (const [role, storeKey] of [
  ['staff', 'store'],
  ['manager', 'branch'],
]) {
  test(`every invoice route of the store returns 403 to ${role} of the ${storeKey}`, async () => {
    const team = await createInvoiceTeam(server);
    const person = await addMember(team.owner, role, [team[storeKey]]);
    const { id, storeId } = await uploadInvoice(team.owner, team.store);

    const responses = await Promise.all([
      ...[`?store=${storeId}`, `/import-status?store=${storeId}`, `/${id}`, `/${id}/xml`].map((path) =>
        person.send('GET', `/invoices${path}`),
      ),
      ...[`?store=${storeId}`, `/${id}/confirm`, `/${id}/move`, `/${id}/payables`].map((path) =>
        person.send('POST', `/invoices${path}`, {}),
      ),
    ]);

    assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([403]));
  });
}

test('an NF-e with 600,000 items is rejected as too complex', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const xml = buildInvoiceXml(buildInvoiceFields()).replace('<total>', `${'<det/>'.repeat(600_000)}<total>`);

  await assert.rejects(uploadXml(manager, store, xml), /400.*the limit is 200000/);
});
