import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createSupplier, submitCount } from '../../dev/demo/inventory.js';
import { buildNestedPage } from '../../server/database/pagination.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a supplier of both stores at 1000, with an own price of 777 in `otherStore`. */
async function createFixture() {
  const team = await createTeam(server);
  const { owner, company, store, otherStore } = team;
  const { id: productId } = await createProduct(owner, company);
  const prices = [
    { productId, priceCents: 1000 },
    { productId, priceCents: 777, storeId: otherStore.id },
  ];
  const supplier = await createSupplier(owner, company, { storeIds: [store.id, otherStore.id], prices });
  return { ...team, productId, supplier };
}

const listCents = (prices) => prices.map((price) => price.priceCents);

test('staff sync counts and no price', async () => {
  const { store, staff, productId } = await createFixture();
  await submitCount(staff, store, [{ productId, qty: 4 }]);

  const replica = await downloadReplica(staff);

  assert.equal(replica.list('countLine').length, 1);
  assert.doesNotMatch(JSON.stringify([...replica.records]), /price|cents|supplier|shopping/i);
});

test("a manager does not sync another store's own price", async () => {
  const { manager } = await createFixture();

  assert.deepEqual(listCents((await downloadReplica(manager)).list('supplierPrice')), [1000]);
});

test("a supplier that stops serving a manager's store leaves their device with its prices", async () => {
  const { owner, manager, otherStore, supplier } = await createFixture();
  const replica = await downloadReplica(manager);

  await owner.put(`/suppliers/${supplier.id}`, { storeIds: [otherStore.id] });

  await replica.sync();
  assert.deepEqual([...replica.list('supplier'), ...replica.list('supplierPrice')], []);
});

test('an owner keeps the supplier of a deleted store, with its default prices', async () => {
  const { owner, otherStore, supplier } = await createFixture();
  await owner.put(`/suppliers/${supplier.id}`, { storeIds: [otherStore.id] });

  await owner.delete(`/stores/${otherStore.id}`);

  const replica = await downloadReplica(owner);
  assert.deepEqual(replica.get('supplier', supplier.id).storeIds, []);
  assert.deepEqual(listCents(replica.list('supplierPrice')), [1000]);
});

test('a page ends before the row that would exceed 10,000 embedded rows', () => {
  const rows = ['a', 'b', 'c'].map((id) => ({ id, childCount: 5000 }));

  assert.equal(buildNestedPage(rows, 200).nextCursor, 'b');
});

test('a page holds a single row with more than 10,000 embedded rows', () => {
  assert.equal(buildNestedPage([{ id: 'a', childCount: 10_001 }], 200).items.length, 1);
});
