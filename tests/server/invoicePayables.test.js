import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { computeEntryTotals } from '@prumo/domain/finance';
import { createStore } from '../../dev/demo/accounts.js';
import { createEntry } from '../../dev/demo/finance.js';
import { uploadInvoice, uploadXml } from '../../dev/demo/invoices.js';
import { buildEventXml } from '../../dev/fakes/invoiceXml.js';
import {
  createInvoiceTeam,
  listInvoices,
  listPayables,
  THREE_INSTALLMENTS,
  UNRELATED_TAX_ID,
} from '../support/invoiceTeam.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const getError = ({ status, body }) => [status, body.error?.code];
const listDueAmounts = (entries) => entries.map((entry) => [entry.dueDate, entry.amountCents]);

/** Returns a team with one `invoice`, and `kiosk`, a store that shares the CNPJ of the invoice's store. */
async function createTeamWithInvoice(fields) {
  const team = await createInvoiceTeam(server);
  const { owner, manager, company, store } = team;
  const invoice = await uploadInvoice(manager, store, { installments: THREE_INSTALLMENTS, ...fields });
  const path = `/invoices/${invoice.id}`;
  return {
    ...team,
    invoice,
    kiosk: await createStore(owner, company, { name: 'Quiosque', taxId: store.taxId }),
    convertInvoice: (body) => manager.send('POST', `${path}/payables`, { category: 'Insumos', ...body }),
    confirmReasons: (reviewReasons) => manager.post(`${path}/confirm`, { reviewReasons }),
    moveInvoice: (target, writeId) => owner.send('POST', `${path}/move`, { storeId: target.id, writeId }),
    deleteInvoice: () => manager.send('DELETE', path),
    async deletePayables() {
      for (const { id } of await listPayables(manager, store)) await manager.delete(`/finance/entries/${id}`);
    },
    cancelInvoice: () => uploadXml(manager, store, buildEventXml(invoice)),
  };
}

test('an invoice with three instalments becomes three payables on their own due dates', async () => {
  const { convertInvoice } = await createTeamWithInvoice();

  const { body } = await convertInvoice();

  assert.deepEqual(listDueAmounts(body.items), [
    ['2026-03-10', 30001],
    ['2026-04-10', 30000],
    ['2026-05-10', 29999],
  ]);
});

test('a payable names its supplier, invoice and instalment', async () => {
  const { convertInvoice } = await createTeamWithInvoice();

  const { body } = await convertInvoice();

  assert.equal(body.items[1].description, 'Laticínios Serra Azul Ltda · NF-e 1201 (2/3)');
});

test('concurrent conversions return the same three payables', async () => {
  const { manager, store, convertInvoice } = await createTeamWithInvoice();

  const [firstResponse, secondResponse] = await Promise.all([convertInvoice(), convertInvoice()]);

  assert.deepEqual(firstResponse.body, secondResponse.body);
  assert.equal((await listPayables(manager, store)).length, 3);
});

test('a replayed conversion does not restore a deleted payable', async () => {
  const { manager, convertInvoice } = await createTeamWithInvoice();
  const { body } = await convertInvoice();
  await manager.delete(`/finance/entries/${body.items[0].id}`);

  assert.equal((await convertInvoice()).body.items.length, 2);
});

test('an invoice without instalments requires dueDate', async () => {
  const { convertInvoice } = await createTeamWithInvoice({ installments: [] });

  assert.deepEqual(getError(await convertInvoice()), [400, 'invoice_due_date_required']);
});

test('an invoice without instalments becomes one payable of its total on dueDate', async () => {
  const { convertInvoice } = await createTeamWithInvoice({ installments: [] });

  const { body } = await convertInvoice({ dueDate: '2026-03-20' });

  assert.deepEqual(listDueAmounts(body.items), [['2026-03-20', 90000]]);
});

for (const total of ['0.00', '9999999999999.99']) {
  test(`an invoice with total ${total} cannot be converted`, async () => {
    const { convertInvoice } = await createTeamWithInvoice({ installments: [], total });

    assert.deepEqual(getError(await convertInvoice({ dueDate: '2026-03-20' })), [409, 'invoice_amount_invalid']);
  });
}

test('an invoice with an unconfirmed review reason cannot be converted', async () => {
  const { confirmReasons, convertInvoice } = await createTeamWithInvoice({ purpose: 4, environment: 2 });
  await confirmReasons(['return']);

  assert.deepEqual(getError(await convertInvoice()), [409, 'invoice_needs_review']);
});

test('an invoice can be converted once its review reasons are confirmed', async () => {
  const { confirmReasons, convertInvoice } = await createTeamWithInvoice({ purpose: 4 });
  await confirmReasons(['return']);

  assert.equal((await convertInvoice()).status, 201);
});

test('a cancelled invoice cannot be converted', async () => {
  const { cancelInvoice, convertInvoice } = await createTeamWithInvoice();
  await cancelInvoice();

  assert.deepEqual(getError(await convertInvoice()), [409, 'invoice_cancelled']);
});

test('a cancellation marks the payables that the invoice already has', async () => {
  const { manager, store, cancelInvoice, convertInvoice } = await createTeamWithInvoice();
  await convertInvoice();

  await cancelInvoice();

  const flags = (await listPayables(manager, store)).map((entry) => entry.isInvoiceCancelled);
  assert.deepEqual(flags, [true, true, true]);
});

/** Returns a team with a bill of 500.00, and a cancelled invoice whose first bill is paid. */
async function createTeamWithCancelledBills() {
  const installments = [
    ['2026-03-10', '100.00'],
    ['2026-03-20', '800.00'],
  ];
  const team = await createTeamWithInvoice({ installments });
  const [firstBill] = (await team.convertInvoice()).body.items;
  await team.manager.put(`/finance/entries/${firstBill.id}`, { ...firstBill, paidAt: '2026-03-02' });
  await createEntry(team.manager, team.store);
  await team.cancelInvoice();
  return team;
}

test("the income statement counts a cancelled invoice's paid bills, and not its unpaid ones", async () => {
  const { manager } = await createTeamWithCancelledBills();

  const { expenseCents, cancelledCents, excludedCents } = await manager.get('/finance/income-statement?month=2026-03');

  assert.deepEqual([expenseCents, cancelledCents, excludedCents], [60_000, 10_000, 80_000]);
});

test("the server's and the device's entry totals leave out a cancelled invoice's unpaid bills", async () => {
  const { manager, store } = await createTeamWithCancelledBills();
  const expectedTotals = { entryCount: 2, totalCents: 60_000, cancelledCents: 10_000, excludedCents: 80_000 };

  assert.deepEqual(await manager.get('/finance/entry-totals'), expectedTotals);
  assert.deepEqual(computeEntryTotals(await listPayables(manager, store)), expectedTotals);
});

test('a conversion keeps the time at which the user made it', async () => {
  const { manager, invoice, convertInvoice } = await createTeamWithInvoice();

  await convertInvoice({ convertedAt: '2026-03-01T20:00:00.000Z' });

  assert.equal((await manager.get(`/invoices/${invoice.id}`)).convertedAt, '2026-03-01T20:00:00.000Z');
});

test('a conversion that is replayed after a cancellation succeeds', async () => {
  const { cancelInvoice, convertInvoice } = await createTeamWithInvoice();
  await convertInvoice();
  await cancelInvoice();

  assert.equal((await convertInvoice()).status, 201);
});

test('an invoice moves between stores that share a CNPJ', async () => {
  const { kiosk, moveInvoice } = await createTeamWithInvoice();

  assert.equal((await moveInvoice(kiosk)).body.storeId, kiosk.id);
});

test('a moved invoice stays in its new store when its XML arrives again', async () => {
  const { owner, store, kiosk, moveInvoice } = await createTeamWithInvoice();
  await moveInvoice(kiosk);

  assert.equal((await uploadInvoice(owner, store)).storeId, kiosk.id);
});

test('a replayed move does not undo a later move', async () => {
  const { store, kiosk, moveInvoice } = await createTeamWithInvoice();
  const writeId = randomUUID();
  await moveInvoice(kiosk, writeId);
  await moveInvoice(store);

  assert.equal((await moveInvoice(kiosk, writeId)).body.storeId, store.id);
});

test('an invoice cannot move to a store with another CNPJ', async () => {
  const { branch, moveInvoice } = await createTeamWithInvoice();

  assert.deepEqual(getError(await moveInvoice(branch)), [409, 'invoice_recipient_mismatch']);
});

test('an invoice with an unknown recipient can move to any store', async () => {
  const { branch, moveInvoice } = await createTeamWithInvoice({ recipientTaxId: UNRELATED_TAX_ID });

  assert.equal((await moveInvoice(branch)).body.storeId, branch.id);
});

test('a converted invoice cannot move', async () => {
  const { kiosk, convertInvoice, moveInvoice } = await createTeamWithInvoice();
  await convertInvoice();

  assert.deepEqual(getError(await moveInvoice(kiosk)), [409, 'invoice_converted']);
});

test('a manager cannot move an invoice to a store that is out of scope', async () => {
  const { manager, invoice, kiosk } = await createTeamWithInvoice();

  assert.equal((await manager.send('POST', `/invoices/${invoice.id}/move`, { storeId: kiosk.id })).status, 403);
});

test('an invoice whose payables were deleted can be converted again', async () => {
  const { convertInvoice, deletePayables } = await createTeamWithInvoice();
  await convertInvoice({ writeId: randomUUID() });
  await deletePayables();

  assert.equal((await convertInvoice({ writeId: randomUUID() })).body.items.length, 3);
});

test('a replayed conversion creates nothing after all payables were deleted', async () => {
  const { convertInvoice, deletePayables } = await createTeamWithInvoice();
  const writeId = randomUUID();
  await convertInvoice({ writeId });
  await deletePayables();

  assert.deepEqual((await convertInvoice({ writeId })).body.items, []);
});

test('an invoice with an unknown recipient moves to a new store with that CNPJ', async () => {
  const { owner, company, invoice } = await createTeamWithInvoice({ recipientTaxId: UNRELATED_TAX_ID });

  const newStore = await createStore(owner, company, { name: 'Moema', taxId: UNRELATED_TAX_ID });

  const { storeId, reviewReasons } = await owner.get(`/invoices/${invoice.id}`);
  assert.deepEqual([storeId, reviewReasons], [newStore.id, []]);
});

test('a converted invoice moves with its payables to a new store with its CNPJ', async () => {
  const team = await createTeamWithInvoice({ recipientTaxId: UNRELATED_TAX_ID });
  await team.confirmReasons(['unknown_recipient']);
  await team.convertInvoice();

  const newStore = await createStore(team.owner, team.company, { name: 'Moema', taxId: UNRELATED_TAX_ID });

  const { storeId, reviewReasons } = await team.owner.get(`/invoices/${team.invoice.id}`);
  assert.deepEqual([storeId, reviewReasons], [newStore.id, []]);
  assert.equal((await listPayables(team.owner, newStore)).length, 3);
});

test('a deleted invoice is no longer listed', async () => {
  const { manager, store, deleteInvoice } = await createTeamWithInvoice();

  await deleteInvoice();

  assert.deepEqual(await listInvoices(manager, store), []);
});

test('a deleted invoice can be uploaded again', async () => {
  const { manager, store, deleteInvoice } = await createTeamWithInvoice();
  await deleteInvoice();

  assert.equal((await uploadInvoice(manager, store)).isNew, true);
});

test('a deleted invoice cannot be converted', async () => {
  const { convertInvoice, deleteInvoice } = await createTeamWithInvoice();
  await deleteInvoice();

  assert.deepEqual(getError(await convertInvoice()), [404, 'not_found']);
});

test('an invoice with payables cannot be deleted', async () => {
  const { convertInvoice, deleteInvoice } = await createTeamWithInvoice();
  await convertInvoice();

  assert.deepEqual(getError(await deleteInvoice()), [409, 'invoice_converted']);
});
