import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProduct } from '../../dev/demo/inventory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();
const { company, store, owner, manager } = await createTeam(server);

const INVERTED_LEVELS = { minStock: 8, targetStock: 2 };
const REJECTION = [400, 'minimum_above_target'];

const addProduct = (fields) => createProduct(owner, company, { minStock: 2, targetStock: 10, ...fields });
const getOverridePath = (product) => `/products/${product.id}/stores/${store.id}`;

async function sendWrite(person, ...request) {
  const { status, body } = await person.send(...request);
  return [status, body.error?.code];
}

async function getStoreLevels({ id }) {
  const { items } = await owner.get(`/products?store=${store.id}`);
  const { minStock, targetStock } = items.find((product) => product.id === id);
  return { minStock, targetStock };
}

test('a new product with minStock above targetStock is rejected', async () => {
  const body = { id: randomUUID(), companyId: company.id, name: 'Sal', unit: 'kg', shelfLifeMinutes: 0 };

  assert.deepEqual(await sendWrite(owner, 'POST', '/products', { ...body, ...INVERTED_LEVELS }), REJECTION);
});

test("a company's minStock above its stored targetStock is rejected", async () => {
  const product = await addProduct();

  assert.deepEqual(await sendWrite(owner, 'PUT', `/products/${product.id}`, { minStock: 11 }), REJECTION);
});

test("a company's minStock above a store's own targetStock is rejected", async () => {
  const product = await addProduct();
  await manager.put(getOverridePath(product), { targetStock: 4 });

  assert.deepEqual(await sendWrite(owner, 'PUT', `/products/${product.id}`, { minStock: 5 }), REJECTION);
});

for (const [scopeName, getPath] of [
  ['store', getOverridePath],
  ['shared product', (product) => `/products/${product.id}`],
]) {
  test(`a manager's ${scopeName} edit with targetStock below the company's minStock stores nothing`, async () => {
    const product = await addProduct();

    assert.deepEqual(await sendWrite(manager, 'PUT', getPath(product), { targetStock: 1 }), REJECTION);
    assert.deepEqual(await getStoreLevels(product), { minStock: 2, targetStock: 10 });
  });
}

test('an edit that release 1.1.0 queued with minStock above targetStock is stored', async () => {
  const product = await addProduct();

  await manager.put(getOverridePath(product), { ...INVERTED_LEVELS, writeId: randomUUID(), baseVersion: 1 });

  assert.deepEqual(await getStoreLevels(product), INVERTED_LEVELS);
});

test('a new product that release 1.1.0 queued with minStock above targetStock is stored', async () => {
  const product = await addProduct({ ...INVERTED_LEVELS, storageShelfLives: {} });

  assert.deepEqual(await getStoreLevels(product), INVERTED_LEVELS);
});

test("a queued targetStock is stored although a colleague has raised the company's minStock above it", async () => {
  const product = await addProduct();
  await owner.put(`/products/${product.id}`, { minStock: 8 });

  await manager.put(getOverridePath(product), { targetStock: 2, actedAt: TEST_START_TIME });

  assert.deepEqual(await getStoreLevels(product), INVERTED_LEVELS);
});

test('a product that is stored with minStock above targetStock can be renamed', async () => {
  const product = await addProduct({ ...INVERTED_LEVELS, actedAt: TEST_START_TIME });

  assert.equal((await owner.put(`/products/${product.id}`, { name: 'Sal', ...INVERTED_LEVELS })).name, 'Sal');
});
