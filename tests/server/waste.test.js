import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createSupplier } from '../../dev/demo/inventory.js';
import { createLabel, createLabelOutcome, createWasteEntry } from '../../dev/demo/labels.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a team whose product costs R$ 17,15 per kg. */
async function setUpPricedProduct() {
  const team = await createTeam(server);
  const { owner, company } = team;
  const { id: productId } = await createProduct(owner, company);
  const addPrice = (priceCents, fields) =>
    createSupplier(owner, company, { prices: [{ productId, priceCents }], ...fields });
  await addPrice(1715);
  const readSummary = (reader = owner, month = '2026-03') =>
    reader.get(`/waste/summary?company=${company.id}&month=${month}`);
  return { ...team, productId, addPrice, readSummary };
}

test('the waste summary totals by store, product and reason, and counts what has no cost', async () => {
  const { owner, store, otherStore, productId, readSummary } = await setUpPricedProduct();
  await createWasteEntry(owner, store, { productId, quantity: 0.35 });
  await createWasteEntry(owner, otherStore, { productId, quantity: 2, reason: 'leftover' });
  await createWasteEntry(owner, store, { productName: 'Caldo' });
  await createLabelOutcome(owner, await createLabel(owner, store, { productId, copyCount: 2 }), {
    outcome: 'discarded',
  });

  const { stores, products, reasons, ...totals } = await readSummary();

  assert.deepEqual(totals, { costCents: 4030, discardCount: 5, unmeasuredCount: 2, unpricedCount: 1 });
  assert.deepEqual(
    stores.map((row) => `${row.storeName} ${row.costCents}`),
    ['Manaus 3430', 'Centro 600'],
  );
  assert.deepEqual(
    products.map((row) => `${row.productName} ${row.quantity}`),
    ['Molho de tomate 2.35', 'Caldo 2'],
  );
  assert.deepEqual(
    reasons.map((row) => `${row.reason} ${row.costCents}`),
    ['leftover 3430', 'spoiled 600', 'null 0'],
  );
});

test('waste keeps the price that it was recorded under', async () => {
  const { staff, store, productId, addPrice, readSummary } = await setUpPricedProduct();
  await createWasteEntry(staff, store, { productId, quantity: 1 });

  await addPrice(900);

  assert.equal((await readSummary()).costCents, 1715);
});

test("waste is not priced by another store's supplier", async () => {
  const { staff, store, otherStore, productId, addPrice, readSummary } = await setUpPricedProduct();
  await addPrice(900, { storeIds: [otherStore.id] });

  await createWasteEntry(staff, store, { productId, quantity: 1 });

  assert.equal((await readSummary()).costCents, 1715);
});

test("waste in a unit other than the product's has no price", async () => {
  const { staff, store, productId, readSummary } = await setUpPricedProduct();

  await createWasteEntry(staff, store, { productId, unit: 'cx' });

  assert.equal((await readSummary()).unpricedCount, 1);
});

test("a late upload counts in the month of recordedAt in the store's time zone", async () => {
  const { staff, owner, store, readSummary } = await setUpPricedProduct();

  await createWasteEntry(staff, store, { recordedAt: '2026-03-01T02:59:00Z' });

  assert.deepEqual([(await readSummary(owner, '2026-02')).discardCount, (await readSummary()).discardCount], [1, 0]);
});

test("a manager's waste summary leaves out other stores", async () => {
  const { owner, manager, otherStore, productId, readSummary } = await setUpPricedProduct();

  await createWasteEntry(owner, otherStore, { productId });

  assert.equal((await readSummary(manager)).discardCount, 0);
});

test('staff receive no price with a waste entry', async () => {
  const { staff, store, productId } = await setUpPricedProduct();

  const entry = await createWasteEntry(staff, store, { productId });

  const [record] = (await downloadReplica(staff)).list('wasteEntry');
  assert.doesNotMatch(Object.keys({ ...entry, ...record }).join(), /cents/i);
});
