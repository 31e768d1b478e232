import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@prumo/domain/time';
import { createProduct, createSupplier, fetchLatestShoppingList, submitCount } from '../../dev/demo/inventory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a team whose store counted 4 of a product with a targetStock of 10. */
async function createFixture() {
  const team = await createTeam(server);
  const { owner, manager, company, store } = team;
  const { id: productId } = await createProduct(owner, company, { targetStock: 10 });
  await submitCount(manager, store, [{ productId, qty: 4 }]);
  return {
    ...team,
    productId,
    listPath: `/shopping-lists/${(await fetchLatestShoppingList(manager, store)).id}`,
    addSupplier: (name, priceCents, fields) =>
      createSupplier(owner, company, { name, prices: [{ productId, priceCents }], ...fields }),
    async fetchLines() {
      const { lines } = await fetchLatestShoppingList(manager, store);
      return lines.map((line) => [line.qty, line.supplierName, line.unitPriceCents]);
    },
  };
}

test('a product without a price is unassigned', async () => {
  const { fetchLines } = await createFixture();

  assert.deepEqual(await fetchLines(), [[6, null, null]]);
});

test("the latest count's list uses the store's own target and omits full and uncounted products", async () => {
  const { owner, company, store, productId, fetchLines } = await createFixture();
  const fullProduct = await createProduct(owner, company, { targetStock: 4 });
  await createProduct(owner, company);
  await owner.put(`/products/${productId}/stores/${store.id}`, { targetStock: 25 });

  const lines = [productId, fullProduct.id].map((id) => ({ productId: id, qty: 4 }));
  await submitCount(owner, store, lines, { weekStart: '2026-03-09' });

  assert.deepEqual(await fetchLines(), [[21, null, null]]);
});

test('an open list omits a deleted product', async () => {
  const { owner, productId, fetchLines } = await createFixture();

  await owner.delete(`/products/${productId}`);

  assert.deepEqual(await fetchLines(), []);
});

test('a tie goes to the latest price', async () => {
  const { addSupplier, fetchLines } = await createFixture();
  await addSupplier('A', 1000);
  server.clock.advanceTime(HOUR_MS);

  await addSupplier('B', 1000);

  assert.deepEqual(await fetchLines(), [[6, 'B', 1000]]);
});

test("a store's own price replaces the default price, also when it is higher", async () => {
  const { manager, store, productId, addSupplier, fetchLines } = await createFixture();
  const supplier = await addSupplier('A', 900);
  await addSupplier('B', 1000);

  await manager.put(`/suppliers/${supplier.id}/prices`, { productId, storeId: store.id, priceCents: 1100 });

  assert.deepEqual(await fetchLines(), [[6, 'B', 1000]]);
});

test("another store's suppliers and prices are ignored", async () => {
  const { owner, otherStore, productId, addSupplier, fetchLines } = await createFixture();
  const supplier = await addSupplier('A', 1000);

  await owner.put(`/suppliers/${supplier.id}/prices`, { productId, storeId: otherStore.id, priceCents: 200 });
  await addSupplier('B', 100, { storeIds: [otherStore.id] });

  assert.deepEqual(await fetchLines(), [[6, 'A', 1000]]);
});

test('an edited line keeps its quantity and supplier', async () => {
  const { manager, listPath, productId, addSupplier, fetchLines } = await createFixture();
  const supplier = await addSupplier('A', 1200);
  await addSupplier('B', 1050);

  await manager.put(listPath, { lines: [{ productId, qty: 8.5, supplierId: supplier.id }] });

  assert.deepEqual(await fetchLines(), [[8.5, 'A', 1200]]);
});

test("a line with another store's supplier returns 403", async () => {
  const { manager, otherStore, listPath, productId, addSupplier } = await createFixture();
  const { id: supplierId } = await addSupplier('A', 100, { storeIds: [otherStore.id] });

  assert.equal((await manager.send('PUT', listPath, { lines: [{ productId, qty: 1, supplierId }] })).status, 403);
});

test('an ordered list keeps its prices when its supplier changes and is deleted', async () => {
  const { owner, listPath, productId, addSupplier, fetchLines } = await createFixture();
  const supplier = await addSupplier('A', 1050);
  await owner.put(listPath, { status: 'ordered' });

  await owner.put(`/suppliers/${supplier.id}`, { name: 'Z', prices: [{ productId, priceCents: 2000 }] });
  await owner.delete(`/suppliers/${supplier.id}`);

  assert.deepEqual(await fetchLines(), [[6, 'A', 1050]]);
});

test('an order that uploads after its supplier was deleted keeps what the device showed', async () => {
  const { owner, store, listPath, addSupplier, fetchLines } = await createFixture();
  const supplier = await addSupplier('A', 1050);
  const { lines } = await fetchLatestShoppingList(owner, store);
  await owner.delete(`/suppliers/${supplier.id}`);

  await owner.put(listPath, { status: 'ordered', lines });

  assert.deepEqual(await fetchLines(), [[6, 'A', 1050]]);
});

test('an ordered list cannot be edited', async () => {
  const { manager, listPath } = await createFixture();
  await manager.put(listPath, { status: 'ordered' });

  assert.equal((await manager.send('PUT', listPath, { lines: [] })).body.error.code, 'list_already_ordered');
});

test('an order of an unassigned line keeps null for its supplier and price', async () => {
  const { owner, store, listPath, fetchLines } = await createFixture();
  const { lines } = await fetchLatestShoppingList(owner, store);

  await owner.put(listPath, { status: 'ordered', lines });

  assert.deepEqual(await fetchLines(), [[6, null, null]]);
});
