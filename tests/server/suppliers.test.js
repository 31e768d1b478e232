import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS } from '@prumo/domain/time';
import { createProduct, createSupplier } from '../../dev/demo/inventory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();
const { company, store, otherStore, owner, manager } = await createTeam(server);
const { id: productId } = await createProduct(owner, company);

const buildPrice = (priceCents, storeId) => ({ productId, priceCents, storeId });

/** Creates a supplier of both stores at 1000, with an own price of 777 in `otherStore`. */
function createSharedSupplier() {
  const prices = [buildPrice(1000), buildPrice(777, otherStore.id)];
  return createSupplier(owner, company, { storeIds: [store.id, otherStore.id], prices });
}

async function findSupplier(reader, { id }) {
  return (await reader.get(`/suppliers?company=${company.id}`)).items.find((supplier) => supplier.id === id);
}

async function fetchPricesByStoreId(reader, supplier) {
  const { prices } = await findSupplier(reader, supplier);
  return Object.fromEntries(prices.map((price) => [price.storeId ?? 'default', price.priceCents]));
}

test("storeIds defaults to the creator's scope", async () => {
  assert.equal((await createSupplier(owner, company)).storeIds, null);
  assert.deepEqual((await createSupplier(manager, company)).storeIds, [store.id]);
});

test("a manager never receives another store's prices or id", async () => {
  const { id, name } = await createSharedSupplier();

  const responses = [
    await findSupplier(manager, { id }),
    await createSupplier(manager, company, { id }),
    await manager.put(`/suppliers/${id}`, { name }),
    await manager.put(`/suppliers/${id}/prices`, buildPrice(null, store.id)),
  ];

  for (const supplier of responses) {
    assert.deepEqual(
      supplier.prices.map((price) => price.priceCents),
      [1000],
    );
    assert.equal(JSON.stringify(supplier).includes(otherStore.id), false);
  }
});

test('a manager does not receive a supplier that serves only another store', async () => {
  const supplier = await createSupplier(owner, company, { storeIds: [otherStore.id] });

  const replay = await manager.send('POST', '/suppliers', { id: supplier.id, companyId: company.id, name: 'X' });

  assert.equal(await findSupplier(manager, supplier), undefined);
  assert.equal(replay.status, 403);
});

test("a manager's edit of a shared price saves for their store only", async () => {
  const supplier = await createSharedSupplier();

  await manager.put(`/suppliers/${supplier.id}`, { prices: [buildPrice(900)] });

  assert.deepEqual(await fetchPricesByStoreId(owner, supplier), {
    default: 1000,
    [store.id]: 900,
    [otherStore.id]: 777,
  });
});

test("a manager who saves what they received keeps the other store's id and prices", async () => {
  const supplier = await createSharedSupplier();

  await manager.put(`/suppliers/${supplier.id}`, await findSupplier(manager, supplier));

  assert.deepEqual(await findSupplier(owner, supplier), { ...supplier, version: 2 });
});

for (const [description, method, subpath, body] of [
  ['rename', 'PUT', '', { name: 'Outro' }],
  ['change the stores of', 'PUT', '', { storeIds: null }],
  ["replace another store's price at", 'PUT', '', { prices: [buildPrice(1, otherStore.id)] }],
  ["remove another store's price at", 'PUT', '/prices', buildPrice(null, otherStore.id)],
  ['set the default price of', 'PUT', '/prices', buildPrice(1)],
  ['delete', 'DELETE', ''],
]) {
  test(`a manager cannot ${description} a shared supplier`, async () => {
    const supplier = await createSharedSupplier();

    const response = await manager.send(method, `/suppliers/${supplier.id}${subpath}`, body);

    assert.equal(response.status, 403);
    assert.deepEqual(await findSupplier(owner, supplier), supplier);
  });
}

async function putPriceAt(updatedAt) {
  const { id } = await createSupplier(owner, company);
  return (await owner.put(`/suppliers/${id}/prices`, { ...buildPrice(900), updatedAt })).prices[0];
}

test('a price that uploads late keeps the time at which the user set it', async () => {
  assert.equal((await putPriceAt('2026-02-27T12:00:00.000Z')).updatedAt, '2026-02-27T12:00:00.000Z');
});

test('a price dated in the future takes the time of receipt', async () => {
  assert.match((await putPriceAt('2027-03-02T12:00:00.000Z')).updatedAt, /^2026-03-02T/);
});

test('saving an unchanged price keeps its updatedAt', async () => {
  const supplier = await createSupplier(owner, company, { prices: [buildPrice(1000)] });
  server.clock.advanceTime(HOUR_MS);

  const { prices } = await owner.put(`/suppliers/${supplier.id}`, { name: 'Novo nome', prices: [buildPrice(1000)] });

  assert.equal(prices[0].updatedAt, supplier.prices[0].updatedAt);
});

test('PUT /suppliers/:id removes a price that prices omits', async () => {
  const supplier = await createSharedSupplier();

  await owner.put(`/suppliers/${supplier.id}`, { prices: [buildPrice(1000)] });

  assert.deepEqual(await fetchPricesByStoreId(owner, supplier), { default: 1000 });
});

test('a price edit with a stale basePriceCents returns 409', async () => {
  const { id } = await createSharedSupplier();

  const response = await owner.send('PUT', `/suppliers/${id}/prices`, { ...buildPrice(800), basePriceCents: 950 });

  assert.equal(response.body.error.code, 'stale_edit');
});

test('a replayed price edit does not undo a later one', async () => {
  const supplier = await createSupplier(owner, company);
  const edit = { ...buildPrice(800), basePriceCents: null, writeId: randomUUID() };
  await owner.put(`/suppliers/${supplier.id}/prices`, edit);
  await owner.put(`/suppliers/${supplier.id}/prices`, buildPrice(850));

  await owner.put(`/suppliers/${supplier.id}/prices`, edit);

  assert.deepEqual(await fetchPricesByStoreId(owner, supplier), { default: 850 });
});

test('a price for a product outside the company returns 403', async () => {
  const { id } = await createSupplier(owner, company);

  const response = await owner.send('PUT', `/suppliers/${id}/prices`, { productId: randomUUID(), priceCents: 100 });

  assert.equal(response.status, 403);
});

test('a price that was entered for a former unit returns 409', async () => {
  const { id } = await createSupplier(owner, company);

  const response = await owner.send('PUT', `/suppliers/${id}/prices`, { ...buildPrice(399), unit: 'cx' });

  assert.equal(response.body.error.code, 'unit_changed');
});
