import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createProduct, createSupplier } from '../../dev/demo/inventory.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const DAY = 1440;

const server = await setUpTestServer();
const { company, store, otherStore, owner, manager, staff } = await createTeam(server);

/** Creates a product that keeps 3 days chilled, its default, and 90 frozen. */
async function setUpProduct(fields, creator = owner) {
  const storageShelfLives = { chilled: 3 * DAY, frozen: 90 * DAY };
  const product = await createProduct(creator, company, { shelfLifeMinutes: 3 * DAY, storageShelfLives, ...fields });
  const companyPath = `/products/${product.id}`;
  async function readProduct({ id: storeId } = store) {
    return (await owner.get(`/products?store=${storeId}`)).items.find(({ id }) => id === product.id);
  }
  return { product, companyPath, storePath: `${companyPath}/stores/${store.id}`, readProduct };
}

async function listEventDetails(product) {
  const { items } = await owner.get(`/audit-events?company=${company.id}`);
  return items.filter(({ subjectId }) => subjectId === product.id).map(({ details }) => details);
}

test("a store that overrides chilled follows the company's cut of frozen", async () => {
  const { companyPath, storePath, readProduct } = await setUpProduct();
  await manager.put(storePath, { storageShelfLives: { chilled: 2 * DAY, frozen: 90 * DAY } });

  await owner.put(companyPath, { storageShelfLives: { chilled: 3 * DAY, frozen: 30 * DAY } });

  assert.deepEqual((await readProduct()).storageShelfLives, { chilled: 2 * DAY, frozen: 30 * DAY });
});

test("shortening the company's value removes a longer store value for good", async () => {
  const { companyPath, storePath, readProduct } = await setUpProduct();
  await manager.put(storePath, { storageShelfLives: { frozen: 60 * DAY } });

  await owner.put(companyPath, { storageShelfLives: { chilled: 3 * DAY, frozen: 30 * DAY } });
  await owner.put(companyPath, { storageShelfLives: { chilled: 3 * DAY, frozen: 80 * DAY } });

  assert.equal((await readProduct()).storageShelfLives.frozen, 80 * DAY);
});

test("shelfLifeMinutes follows an edit of the default method's value", async () => {
  const { companyPath } = await setUpProduct();

  const product = await owner.put(companyPath, { shelfLifeMinutes: 3 * DAY, storageShelfLives: { chilled: 2 * DAY } });

  assert.deepEqual([product.defaultStorageMethod, product.shelfLifeMinutes], ['chilled', 2 * DAY]);
});

test('a shelfLifeMinutes equal to the thawing value changes the default method instead of selecting thawing', async () => {
  const { companyPath } = await setUpProduct({ storageShelfLives: { chilled: 3 * DAY, thawing: 2 * DAY } });

  const product = await owner.put(companyPath, { shelfLifeMinutes: 2 * DAY });

  assert.deepEqual([product.defaultStorageMethod, product.storageShelfLives.chilled], ['chilled', 2 * DAY]);
});

test('a new product without a general shelf life gets the method that expires first as its default', async () => {
  const { product } = await setUpProduct({ shelfLifeMinutes: 0, storageShelfLives: { frozen: 30 * DAY, room: 240 } });

  assert.deepEqual([product.defaultStorageMethod, product.shelfLifeMinutes], ['room', 240]);
});

for (const [description, edit] of [
  ['lengthen the default', { shelfLifeMinutes: 30 * DAY }],
  ['lengthen a method', { storageShelfLives: { chilled: 3 * DAY, frozen: 91 * DAY } }],
  ['add a method longer than the shortest', { storageShelfLives: { chilled: 3 * DAY, room: 4 * DAY } }],
]) {
  test(`a manager cannot ${description}, in their store or for the company`, async () => {
    const { companyPath, storePath } = await setUpProduct();
    const managerOfAllStores = await addMember(owner, 'manager', [store, otherStore]);

    await assert.rejects(manager.put(storePath, edit), /403.*shelf_life_extended/);
    await assert.rejects(manager.put(companyPath, edit), /403.*shelf_life_extended/);
    await assert.rejects(managerOfAllStores.put(companyPath, edit), /403.*shelf_life_extended/);
  });
}

test('a manager lengthens a product that they created and only their store stocks', async () => {
  const { companyPath } = await setUpProduct({}, manager);

  assert.equal((await manager.put(companyPath, { shelfLifeMinutes: 4 * DAY })).shelfLifeMinutes, 4 * DAY);
});

test("a manager shortens an owner's longer store value without reaching the company's", async () => {
  const { storePath } = await setUpProduct();
  await owner.put(storePath, { shelfLifeMinutes: 5 * DAY });

  assert.equal((await manager.put(storePath, { shelfLifeMinutes: 4 * DAY })).shelfLifeMinutes, 4 * DAY);
});

test("a store's shelf life change is audited with both values", async () => {
  const { product, storePath } = await setUpProduct();

  await manager.put(storePath, { shelfLifeMinutes: 2 * DAY });

  assert.deepEqual((await listEventDetails(product))[0], {
    name: 'Molho de tomate',
    storeId: store.id,
    changes: [{ field: 'storageShelfLives.chilled', from: 3 * DAY, to: 2 * DAY }],
  });
});

test("a store edit does not conflict with its author's company edit that pruned the store's values", async () => {
  const { companyPath, storePath } = await setUpProduct();
  const { storeVersion } = await owner.put(storePath, { shelfLifeMinutes: 5 * DAY });
  const writeId = randomUUID();
  await owner.put(companyPath, { shelfLifeMinutes: DAY, writeId });

  const product = await owner.put(storePath, { targetStock: 20, baseVersion: storeVersion, baseWriteIds: [writeId] });

  assert.deepEqual([product.shelfLifeMinutes, product.targetStock], [DAY, 20]);
});

test("GET /products/extended-shelf-lives lists only the store values above the company's", async () => {
  const { product, companyPath, storePath } = await setUpProduct();
  await owner.put(storePath, { shelfLifeMinutes: 5 * DAY });
  await owner.put(`${companyPath}/stores/${otherStore.id}`, { shelfLifeMinutes: DAY });

  const { items } = await owner.get(`/products/extended-shelf-lives?company=${company.id}`);

  const overrides = items.filter(({ productId }) => productId === product.id);
  assert.deepEqual(
    overrides.map(({ storeId, storageShelfLives }) => [storeId, storageShelfLives]),
    [[store.id, { chilled: 5 * DAY }]],
  );
});

for (const [clearsUnitValues, expectedValues] of [
  [true, { targetStock: 0, priceCount: 0 }],
  [false, { targetStock: 25, priceCount: 1 }],
]) {
  test(`a new unit with clearsUnitValues ${clearsUnitValues} leaves ${JSON.stringify(expectedValues)}`, async () => {
    const { product, companyPath, storePath, readProduct } = await setUpProduct({ targetStock: 0 });
    await manager.put(storePath, { targetStock: 25 });
    const supplier = await createSupplier(owner, company, { prices: [{ productId: product.id, priceCents: 399 }] });

    await owner.put(companyPath, { unit: 'cx', clearsUnitValues });

    const { items } = await owner.get(`/suppliers?store=${store.id}`);
    const priceCount = items.find(({ id }) => id === supplier.id).prices.length;
    assert.deepEqual({ targetStock: (await readProduct()).targetStock, priceCount }, expectedValues);
  });
}

test("staff sync their store's override of a product, and not another store's", async () => {
  const { product, companyPath, storePath } = await setUpProduct();
  await owner.put(storePath, { targetStock: 11 });
  await owner.put(`${companyPath}/stores/${otherStore.id}`, { targetStock: 22 });

  const overrides = (await downloadReplica(staff)).list('productOverride');

  const targets = overrides.filter(({ productId }) => productId === product.id).map(({ targetStock }) => targetStock);
  assert.deepEqual(targets, [11]);
});
