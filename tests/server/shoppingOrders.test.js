import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createSupplier, fetchLatestShoppingList, submitCount } from '../../dev/demo/inventory.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a list with 6 kg of Arroz from supplier A at 500, and 6 kg of Tomate from B at 400. */
async function createFixture() {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const { id: riceId } = await createProduct(owner, company, { name: 'Arroz' });
  const { id: tomatoId } = await createProduct(owner, company, { name: 'Tomate' });
  const supplierA = await createSupplier(owner, company, {
    name: 'A',
    prices: [{ productId: riceId, priceCents: 500 }],
  });
  const supplierB = await createSupplier(owner, company, {
    name: 'B',
    prices: [{ productId: tomatoId, priceCents: 400 }],
  });
  await submitCount(
    owner,
    store,
    [riceId, tomatoId].map((productId) => ({ productId, qty: 4 })),
  );
  const fetchList = () => fetchLatestShoppingList(owner, store);
  const { id, lines } = await fetchList();
  const listPath = `/shopping-lists/${id}`;
  return {
    ...team,
    supplierA,
    supplierB,
    listPath,
    fetchList,
    week: { storeId: store.id, weekStart: '2026-03-02' },
    riceLine: lines.find((line) => line.productId === riceId),
    tomatoLine: lines.find((line) => line.productId === tomatoId),
    sendOrder: (person, orderLines, fields) =>
      person.send('POST', `${listPath}/orders`, { lines: orderLines, orderedAt: TEST_START_TIME, ...fields }),
    editLine: (person, { productId }, qty) =>
      person.send('PUT', `${listPath}/lines`, { productId, qty, base: { qty: 6, supplierId: null } }),
    fetchLines: async () =>
      (await fetchList()).lines
        .map((line) => `${line.productName} ${line.qty} ${line.supplierName} ${line.isOrdered ? 'ordered' : 'open'}`)
        .sort(),
  };
}

test("an ordered line stays with its supplier when another supplier's price drops", async () => {
  const { owner, supplierB, riceLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);

  await owner.put(`/suppliers/${supplierB.id}/prices`, { productId: riceLine.productId, priceCents: 100 });

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered', 'Tomate 6 B open']);
});

test('an order that uploads after its supplier stopped serving the store keeps that supplier', async () => {
  const { owner, manager, otherStore, supplierA, riceLine, sendOrder, fetchLines } = await createFixture();
  await owner.put(`/suppliers/${supplierA.id}`, { storeIds: [otherStore.id] });

  await sendOrder(manager, [riceLine]);

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered', 'Tomate 6 B open']);
});

test('a whole list that is ordered keeps a supplier that stopped serving the store', async () => {
  const { owner, manager, otherStore, supplierA, listPath, riceLine, fetchLines } = await createFixture();
  await owner.put(`/suppliers/${supplierA.id}`, { storeIds: [otherStore.id] });

  await manager.put(listPath, { status: 'ordered', lines: [riceLine] });

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered']);
});

test('an open line loses a supplier that stopped serving the store', async () => {
  const { owner, otherStore, supplierA, fetchLines } = await createFixture();

  await owner.put(`/suppliers/${supplierA.id}`, { storeIds: [otherStore.id] });

  assert.deepEqual(await fetchLines(), ['Arroz 6 null open', 'Tomate 6 B open']);
});

test('a second order of a product gets 409 with its name, and its other lines are stored', async () => {
  const { owner, manager, supplierB, riceLine, tomatoLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);

  const response = await sendOrder(manager, [{ ...riceLine, supplierId: supplierB.id }, tomatoLine]);

  assert.deepEqual([response.status, response.body.error.details], [409, { productNames: 'Arroz' }]);
  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered', 'Tomate 6 B ordered']);
});

test('concurrent edits of different lines both apply', async () => {
  const { owner, manager, riceLine, tomatoLine, editLine, fetchLines } = await createFixture();

  await Promise.all([editLine(owner, riceLine, 7), editLine(manager, tomatoLine, 9)]);

  assert.deepEqual(await fetchLines(), ['Arroz 7 A open', 'Tomate 9 B open']);
});

test("an edit does not overwrite a colleague's edit of the same line", async () => {
  const { owner, manager, riceLine, editLine } = await createFixture();
  await editLine(owner, riceLine, 7);

  assert.equal((await editLine(manager, riceLine, 9)).body.error.code, 'stale_edit');
});

test('an ordered line cannot be edited', async () => {
  const { owner, manager, riceLine, sendOrder, editLine } = await createFixture();
  await sendOrder(owner, [riceLine]);

  assert.equal((await editLine(manager, riceLine, 9)).body.error.code, 'line_already_ordered');
});

test('replacing the whole list keeps its ordered lines', async () => {
  const { owner, listPath, riceLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);

  await owner.put(listPath, { lines: [] });

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered']);
});

test('closesList leaves the list open while it has a line in no order', async () => {
  const { owner, riceLine, sendOrder, fetchList } = await createFixture();

  await sendOrder(owner, [riceLine], { closesList: true });

  assert.equal((await fetchList()).status, 'open');
});

test('a count that is submitted again does not list an ordered product again', async () => {
  const { owner, week, riceLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);
  await owner.post('/inventory-counts/reopen', week);

  await owner.post('/inventory-counts/submit', week);

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered', 'Tomate 6 B open']);
});

test('an order that uploads after its count was reopened reaches the other devices', async () => {
  const { owner, manager, week, riceLine, sendOrder } = await createFixture();
  await owner.post('/inventory-counts/reopen', week);
  const replica = await downloadReplica(owner);

  await sendOrder(manager, [riceLine]);

  await replica.sync();
  assert.deepEqual([replica.list('shoppingList').length, replica.list('shoppingLine').length], [1, 1]);
});

test('a cancelled order returns its lines to the list', async () => {
  const { owner, listPath, riceLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);

  await owner.post(`${listPath}/orders/cancel`, { productIds: [riceLine.productId], orderedAt: TEST_START_TIME });

  assert.deepEqual(await fetchLines(), ['Arroz 6 A open', 'Tomate 6 B open']);
});

test('a product that the store stops using leaves only the lines that are not ordered', async () => {
  const { owner, store, riceLine, tomatoLine, sendOrder, fetchLines } = await createFixture();
  await sendOrder(owner, [riceLine]);

  for (const { productId } of [riceLine, tomatoLine]) {
    await owner.put(`/products/${productId}/stores/${store.id}`, { isStocked: false });
  }

  assert.deepEqual(await fetchLines(), ['Arroz 6 A ordered']);
});

test('a pack size rounds the order and its total up, and keeps the needed quantity', async () => {
  const { owner, supplierA, riceLine, fetchList } = await createFixture();

  await owner.put(`/suppliers/${supplierA.id}/prices`, { productId: riceLine.productId, priceCents: 500, packSize: 5 });

  const { lines, totalCents } = await fetchList();
  const { qty, orderQty } = lines.find((line) => line.productName === 'Arroz');
  assert.deepEqual({ qty, orderQty, totalCents }, { qty: 6, orderQty: 10, totalCents: 7400 });
});

test('a price write without packSize keeps the stored one', async () => {
  const { owner, supplierA, riceLine } = await createFixture();
  const price = { productId: riceLine.productId, priceCents: 500 };
  await owner.put(`/suppliers/${supplierA.id}/prices`, { ...price, packSize: 5 });

  await owner.put(`/suppliers/${supplierA.id}/prices`, { ...price, priceCents: 510 });
  const { prices } = await owner.put(`/suppliers/${supplierA.id}`, { prices: [price] });

  assert.equal(prices[0].packSize, 5);
});
