import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { createProduct } from '../../dev/demo/inventory.js';
import { copyStoreProducts } from '../../server/modules/products/overrideQueries.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();
const { company, store, otherStore, owner, manager, staff } = await createTeam(server);

async function findProduct(reader, { id: storeId }, { id: productId }) {
  const { items } = await reader.get(`/products?store=${storeId}`);
  return items.find((product) => product.id === productId);
}

const getOverridePath = (product, { id: storeId }) => `/products/${product.id}/stores/${storeId}`;

test("an owner's product is stocked in a store created later", async () => {
  const product = await createProduct(owner, company);

  const newStore = await createStore(owner, company);

  assert.equal((await findProduct(owner, newStore, product)).isStocked, true);
});

test("a manager's product is stocked only in their stores", async () => {
  const product = await createProduct(manager, company);

  assert.equal((await findProduct(owner, store, product)).isStocked, true);
  assert.equal((await findProduct(owner, otherStore, product)).isStocked, false);
});

test('staff do not receive a product that their store does not stock', async () => {
  const product = await createProduct(owner, company);

  await manager.put(getOverridePath(product, store), { isStocked: false });

  assert.equal(await findProduct(staff, store, product), undefined);
});

test('storageShelfLives omits the methods without a value', async () => {
  const product = await createProduct(owner, company, { storageShelfLives: { chilled: 60, frozen: null, room: 0 } });

  assert.deepEqual((await findProduct(staff, store, product)).storageShelfLives, { chilled: 60 });
});

test("a store's targetStock is stored although a colleague has raised the company's minStock above it", async () => {
  const product = await createProduct(owner, company, { minStock: 2, targetStock: 10 });
  await owner.put(`/products/${product.id}`, { minStock: 8 });

  await manager.put(getOverridePath(product, store), { targetStock: 4 });

  const { minStock, targetStock } = await findProduct(staff, store, product);
  assert.deepEqual({ minStock, targetStock }, { minStock: 8, targetStock: 4 });
});

test('an edit with minStock above targetStock, as release 1.1.0 can queue, is stored', async () => {
  const product = await createProduct(owner, company);

  await manager.put(getOverridePath(product, store), { minStock: 8, targetStock: 2 });

  assert.equal((await findProduct(staff, store, product)).minStock, 8);
});

test("a store's own targetStock does not change another store", async () => {
  const product = await createProduct(owner, company, { targetStock: 10 });

  await manager.put(getOverridePath(product, store), { targetStock: 25.5 });

  assert.equal((await findProduct(staff, store, product)).targetStock, 25.5);
  assert.equal((await findProduct(owner, otherStore, product)).targetStock, 10);
});

test('a store follows the company in the fields that it did not change', async () => {
  const product = await createProduct(owner, company, { shelfLifeMinutes: 4320 });
  await manager.put(getOverridePath(product, store), { shelfLifeMinutes: 4320, targetStock: 25 });

  await owner.put(`/products/${product.id}`, { shelfLifeMinutes: 1440, targetStock: 5 });

  const { shelfLifeMinutes, targetStock } = await findProduct(staff, store, product);
  assert.deepEqual({ shelfLifeMinutes, targetStock }, { shelfLifeMinutes: 1440, targetStock: 25 });
});

test("a manager's edit of a shared product saves for their store only", async () => {
  const product = await createProduct(owner, company, { targetStock: 10 });

  await manager.put(`/products/${product.id}`, { ...product, targetStock: 40 });

  assert.equal((await findProduct(owner, store, product)).targetStock, 40);
  assert.equal((await findProduct(owner, otherStore, product)).targetStock, 10);
});

for (const [method, body] of [['PUT', { name: 'Outro' }], ['DELETE']]) {
  test(`${method} /products/:id returns 403 to a manager when another store stocks the product`, async () => {
    const product = await createProduct(owner, company);

    assert.equal((await manager.send(method, `/products/${product.id}`, body)).status, 403);
  });
}

test('a manager deletes a product that only their store stocks', async () => {
  const product = await createProduct(manager, company);

  await manager.delete(`/products/${product.id}`);

  assert.equal(await findProduct(manager, store, product), undefined);
});

test("a manager cannot set another store's values", async () => {
  const product = await createProduct(owner, company);

  assert.equal((await manager.send('PUT', getOverridePath(product, otherStore), { minStock: 1 })).status, 403);
});

test("a stale edit of a store's values returns 409", async () => {
  const path = getOverridePath(await createProduct(owner, company), store);
  await owner.put(path, { minStock: 1, writeId: randomUUID(), baseVersion: 1 });

  const response = await manager.send('PUT', path, { minStock: 3, writeId: randomUUID(), baseVersion: 1 });

  assert.equal(response.body.error.code, 'stale_edit');
});

test("edits of two stores' values do not conflict", async () => {
  const product = await createProduct(owner, company);
  await owner.put(getOverridePath(product, otherStore), { minStock: 1, baseVersion: 1 });

  const response = await manager.send('PUT', getOverridePath(product, store), { minStock: 3, baseVersion: 1 });

  assert.equal(response.status, 200);
});

test("copyStoreProducts copies a store's items and targets", async () => {
  const product = await createProduct(manager, company);
  await manager.put(getOverridePath(product, store), { targetStock: 7 });
  const newStore = await createStore(owner, company);

  await copyStoreProducts(server.pool, { fromStoreId: store.id, toStoreId: newStore.id });

  const { isStocked, targetStock } = await findProduct(owner, newStore, product);
  assert.deepEqual({ isStocked, targetStock }, { isStocked: true, targetStock: 7 });
});
