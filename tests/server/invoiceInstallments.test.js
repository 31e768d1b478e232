import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertSummary, uploadInvoice } from '../../dev/demo/invoices.js';
import { createInvoiceTeam, listPayables } from '../support/invoiceTeam.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const GUESSED_DATE = '2026-04-30';
const installments = [
  ['2026-03-05', '450.00'],
  ['2026-03-20', '450.00'],
];

const server = await setUpTestServer();

/** Returns a team with the one `payable` of a summary of R$ 900,00, whose full XML has two earlier instalments. */
async function createConvertedSummary() {
  const { manager, store } = await createInvoiceTeam(server);
  const payable = await convertSummary(manager, store, {}, GUESSED_DATE);
  return {
    manager,
    payable,
    editPayable: (fields) => manager.send('PUT', `/finance/entries/${payable.id}`, { ...payable, ...fields }),
    uploadFullXml: (fields) => uploadInvoice(manager, store, { installments, ...fields }),
    listBills: async () =>
      (await listPayables(manager, store)).map((entry) => [entry.dueDate, entry.amountCents, entry.installmentNotice]),
  };
}

test("an unmodified payable follows the full XML's instalments", async () => {
  const { uploadFullXml, listBills } = await createConvertedSummary();

  await uploadFullXml();

  assert.deepEqual(await listBills(), [
    ['2026-03-05', 45_000, 'updated'],
    ['2026-03-20', 45_000, 'updated'],
  ]);
});

test('the manager gets one notification, however often the full XML arrives', async () => {
  const { manager, uploadFullXml } = await createConvertedSummary();

  await uploadFullXml();
  await uploadFullXml();

  const types = (await manager.get('/notifications')).items.map((notification) => notification.type);
  assert.deepEqual(types, ['bill_changed']);
});

for (const [adjective, fields] of [
  ['a paid', { paidAt: '2026-03-01' }],
  ['an edited', { description: 'Queijos' }],
]) {
  test(`${adjective} payable keeps its values and is flagged`, async () => {
    const { editPayable, uploadFullXml, listBills } = await createConvertedSummary();
    await editPayable(fields);

    await uploadFullXml();

    assert.deepEqual(await listBills(), [[GUESSED_DATE, 90_000, 'differs']]);
  });
}

test('full XML without instalments leaves the chosen date', async () => {
  const { uploadFullXml, listBills } = await createConvertedSummary();

  await uploadFullXml({ installments: [] });

  assert.deepEqual(await listBills(), [[GUESSED_DATE, 90_000, null]]);
});

test('full XML does not restore a deleted payable', async () => {
  const { manager, payable, uploadFullXml, listBills } = await createConvertedSummary();
  await manager.delete(`/finance/entries/${payable.id}`);

  await uploadFullXml();

  assert.deepEqual(await listBills(), []);
});

test('a queued payment of the whole total is a stale edit once the payable is split', async () => {
  const { payable, editPayable, uploadFullXml } = await createConvertedSummary();
  await uploadFullXml();

  const response = await editPayable({ paidAt: '2026-03-01', baseVersion: payable.version });

  assert.equal(response.body.error.code, 'stale_edit');
});

test('a queued conversion that arrives after the full XML marks the payables as updated', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const { id } = await uploadInvoice(manager, store, { installments });

  const { items } = await manager.post(`/invoices/${id}/payables`, { category: 'Alimentos', dueDate: GUESSED_DATE });

  assert.deepEqual([items[0].dueDate, items[0].installmentNotice], ['2026-03-05', 'updated']);
});

for (const [dismissedNotice, expectedNotice] of [
  ['updated', null],
  ['differs', 'updated'],
  [undefined, 'updated'],
]) {
  test(`an edit with dismissedNotice ${dismissedNotice} leaves installmentNotice ${expectedNotice}`, async () => {
    const { editPayable, uploadFullXml } = await createConvertedSummary();
    await uploadFullXml();

    assert.equal((await editPayable({ dismissedNotice })).body.installmentNotice, expectedNotice);
  });
}
