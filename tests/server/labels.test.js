import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createProduct } from '../../dev/demo/inventory.js';
import { buildLabel, createLabel, createLabelOutcome, createPrinter } from '../../dev/demo/labels.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function listProductNames(person, store, query = '') {
  const { items } = await person.get(`/labels?store=${store.id}${query}`);
  return items.map((label) => label.productName);
}

test('POST /labels records the signed-in user as the preparer', async () => {
  const { staff, manager, store } = await createTeam(server);

  const label = await createLabel(staff, store, { byUserId: manager.user.id });

  assert.deepEqual([label.byUserId, label.preparerName], [staff.user.id, 'Ana Souza']);
});

test('concurrent replays of a batch store each label once', async () => {
  const { staff, store } = await createTeam(server);
  const body = { storeId: store.id, labels: Array.from({ length: 40 }, () => buildLabel(store)) };

  await Promise.all(Array.from({ length: 8 }, () => staff.post('/labels/batch', body)));

  assert.equal((await listProductNames(staff, store)).length, 40);
});

test('a batch of 201 labels returns 400', async () => {
  const { staff, store } = await createTeam(server);
  const labels = Array.from({ length: 201 }, () => buildLabel(store));

  assert.equal((await staff.send('POST', '/labels/batch', { storeId: store.id, labels })).status, 400);
});

test("a colleague's reprint sets printed and keeps the preparer", async () => {
  const { staff, manager, store } = await createTeam(server);
  const { id } = await createLabel(staff, store, { printed: false });

  const label = await createLabel(manager, store, { id, printed: true });

  assert.deepEqual([label.printed, label.preparerName], [true, 'Ana Souza']);
});

test('a late replay does not make a printed label unprinted', async () => {
  const { staff, store } = await createTeam(server);
  const { id } = await createLabel(staff, store, { printed: false });
  await staff.put(`/labels/${id}`, { printed: true });

  assert.equal((await createLabel(staff, store, { id, printed: false })).printed, true);
});

test('the same id with another expiresAt returns 409', async () => {
  const { staff, store } = await createTeam(server);
  const { id } = await createLabel(staff, store);

  await assert.rejects(createLabel(staff, store, { id, expiresAt: '2026-03-09T13:00:00Z' }), /409.*expiresAt/);
});

test('manufacturerExpiryDate caps expiresAt', async () => {
  const { staff, store } = await createTeam(server);

  const label = await createLabel(staff, store, { manufacturerExpiryDate: '2026-03-02' });

  assert.equal(label.expiresAt, '2026-03-03T02:59:00.000Z');
});

test('invalid label fields return 400', async () => {
  const { staff, store } = await createTeam(server);

  for (const fields of [
    { expiresAt: '2026-03-01T13:00:00Z' },
    { preparedAt: '2026-02-30T13:00:00Z' },
    { manufacturerExpiryDate: '2026-02-28' },
    { productName: 'Molho\0' },
    { productId: randomUUID() },
    { storageMethod: 'warm' },
    { copyCount: 1e12 },
    { printed: 'yes' },
  ]) {
    assert.equal((await staff.send('POST', '/labels', buildLabel(store, fields))).status, 400, JSON.stringify(fields));
  }
});

test("a label for another company's product returns 400", async () => {
  const { staff, store } = await createTeam(server);
  const otherTeam = await createTeam(server);
  const product = await createProduct(otherTeam.owner, otherTeam.company);

  await assert.rejects(createLabel(staff, store, { productId: product.id }), /400.*label_product_unknown/);
});

test('a label for a product that was deleted meanwhile is stored', async () => {
  const { owner, company, staff, store } = await createTeam(server);
  const product = await createProduct(owner, company);
  await owner.delete(`/products/${product.id}`);

  assert.equal((await createLabel(staff, store, { productId: product.id })).productId, product.id);
});

test("every label route returns 403 for another store's labels", async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const { id } = await createLabel(owner, otherStore);

  for (const [method, path, body] of [
    ['GET', `/labels?store=${otherStore.id}`],
    ['GET', `/labels/usage?store=${otherStore.id}`],
    ['GET', `/labels/${id}`],
    ['PUT', `/labels/${id}`, { printed: true }],
    ['POST', `/labels/${id}/outcomes`, { id: randomUUID(), outcome: 'used' }],
    ['POST', '/labels', buildLabel(otherStore)],
    ['POST', '/labels', buildLabel(store, { id })],
    ['POST', '/labels/batch', { storeId: otherStore.id, labels: [buildLabel(store)] }],
  ]) {
    assert.equal((await manager.send(method, path, body)).status, 403, `${method} ${path}`);
  }
});

for (const [query, expectedNames] of [
  ['', ['C', 'B', 'A']],
  ['&status=open', ['A', 'B', 'C']],
]) {
  test(`GET /labels?store${query} pages in the order ${expectedNames}`, async () => {
    const { staff, store } = await createTeam(server);
    for (const [index, productName] of ['A', 'B', 'C'].entries()) {
      const dates = { preparedAt: `2026-03-01T1${index}:00:00Z`, expiresAt: `2026-03-04T1${index}:00:00Z` };
      await createLabel(staff, store, { productName, ...dates });
    }

    const { items, nextCursor } = await staff.get(`/labels?store=${store.id}${query}&limit=2`);
    const secondPageNames = await listProductNames(staff, store, `${query}&cursor=${nextCursor}`);

    assert.deepEqual([...items.map((label) => label.productName), ...secondPageNames], expectedNames);
  });
}

test('a label stays open until every copy has an outcome', async () => {
  const { staff, store } = await createTeam(server);
  const partlyUsedLabel = await createLabel(staff, store, { productName: 'Farofa', copyCount: 3 });
  await createLabelOutcome(staff, partlyUsedLabel, { copyCount: 2 });
  await createLabelOutcome(staff, await createLabel(staff, store, { copyCount: 3 }));

  assert.deepEqual(await listProductNames(staff, store, '&status=open'), ['Farofa']);
});

test('the open list keeps a label that expired weeks ago', async () => {
  const { staff, store } = await createTeam(server);
  await createLabel(staff, store);

  server.clock.setTime('2026-03-25T14:00:00Z');

  assert.deepEqual(await listProductNames(staff, store, '&status=open'), ['Molho de tomate']);
});

test('concurrent replays of an outcome count once', async () => {
  const { staff, store } = await createTeam(server);
  const label = await createLabel(staff, store, { copyCount: 4 });
  const fields = { id: randomUUID(), copyCount: 1 };

  await Promise.all(Array.from({ length: 4 }, () => createLabelOutcome(staff, label, fields)));

  assert.equal((await staff.get(`/labels/${label.id}`)).usedCount, 1);
});

test('an outcome applies only to the copies that are still open', async () => {
  const { staff, manager, store } = await createTeam(server);
  const label = await createLabel(staff, store, { copyCount: 4 });
  await createLabelOutcome(staff, label, { copyCount: 3 });

  const { usedCount, discardedCount } = await createLabelOutcome(manager, label, {
    outcome: 'discarded',
    copyCount: 4,
  });

  assert.deepEqual([usedCount, discardedCount], [3, 1]);
});

test("GET /labels/usage counts the store's labels of the last 30 days", async () => {
  const { owner, company, staff, store, otherStore } = await createTeam(server);
  const { id: productId } = await createProduct(owner, company);
  await createLabel(staff, store, { productId });
  await createLabel(staff, store, { productId, preparedAt: '2026-01-01T13:00:00Z' });
  await createLabel(owner, otherStore, { productId });

  assert.deepEqual((await staff.get(`/labels/usage?store=${store.id}`)).items, [{ id: productId, labelCount: 1 }]);
});

test('deleting a company deletes its labels, outcomes and printers', async () => {
  const { owner, company, store } = await createTeam(server);
  const { id: productId } = await createProduct(owner, company);
  await createLabelOutcome(owner, await createLabel(owner, store, { productId }));
  await createPrinter(owner, store);

  await server.pool.query('DELETE FROM companies WHERE id = $1', [company.id]);

  for (const tableName of ['labels', 'label_outcomes', 'printers']) {
    assert.equal((await server.pool.query(`SELECT FROM ${tableName} WHERE company_id = $1`, [company.id])).rowCount, 0);
  }
});
