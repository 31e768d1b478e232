import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  addCountLines,
  buildCount,
  createProduct,
  fetchLatestShoppingList,
  submitCount,
} from '../../dev/demo/inventory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function createFixture() {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const fetchCounts = async () => (await owner.get(`/inventory-counts?store=${store.id}`)).items;
  const describeLines = (lines) => lines.map((line) => `${line.productName} ${line.qty} ${line.unit}`).sort();
  return {
    ...team,
    week: { storeId: store.id, weekStart: '2026-03-02' },
    tomato: await createProduct(owner, company, { name: 'Tomate' }),
    rice: await createProduct(owner, company, { name: 'Arroz' }),
    enterQuantity: (person, { id: productId }, qty, time = '09:00') =>
      addCountLines(person, store, [{ productId, qty, unit: 'kg', countedAt: `2026-03-02T${time}:00Z` }]),
    fetchCounts,
    async fetchQuantities() {
      const [{ lines, otherLines }] = await fetchCounts();
      return { lines: describeLines(lines), otherLines: describeLines(otherLines) };
    },
  };
}

test('two people who count different shelves at once fill one count, and each line keeps its author', async () => {
  const { staff, manager, tomato, rice, enterQuantity, fetchCounts } = await createFixture();

  await Promise.all([enterQuantity(staff, tomato, 3.5), enterQuantity(manager, rice, 8)]);

  const authors = (await fetchCounts()).map(({ lines }) =>
    Object.fromEntries(lines.map((line) => [line.productName, line.countedBy])),
  );
  assert.deepEqual(authors, [{ Tomate: staff.user.id, Arroz: manager.user.id }]);
});

test('the newer quantity counts when an older one uploads after it', async () => {
  const { staff, manager, tomato, enterQuantity, fetchQuantities } = await createFixture();
  await enterQuantity(staff, tomato, 3.5, '09:30');

  await enterQuantity(manager, tomato, 19, '08:00');

  assert.deepEqual(await fetchQuantities(), { lines: ['Tomate 3.5 kg'], otherLines: ['Tomate 19 kg'] });
});

test("a whole count sent after a reopening keeps a colleague's quantities", async () => {
  const { store, staff, manager, week, tomato, rice, fetchQuantities } = await createFixture();
  await submitCount(staff, store, [{ productId: tomato.id, qty: 3.5 }]);
  await manager.post('/inventory-counts/reopen', week);

  await submitCount(manager, store, [{ productId: rice.id, qty: 8 }]);

  assert.deepEqual((await fetchQuantities()).lines, ['Arroz 8 kg', 'Tomate 3.5 kg']);
  assert.equal((await fetchLatestShoppingList(manager, store)).lines.length, 2);
});

test('a count that arrives after the submission gets 409, and its quantities are kept beside the submitted ones', async () => {
  const { store, staff, manager, tomato, fetchQuantities } = await createFixture();
  await submitCount(manager, store, [{ productId: tomato.id, qty: 3.5 }]);

  const response = await staff.send('POST', '/inventory-counts', buildCount(store, [{ productId: tomato.id, qty: 7 }]));

  assert.equal(response.status, 409);
  assert.deepEqual(await fetchQuantities(), { lines: ['Tomate 3.5 kg'], otherLines: ['Tomate 7 kg'] });
});

test("the submitter's own late quantity does not change the submitted count", async () => {
  const { staff, week, tomato, enterQuantity, fetchQuantities } = await createFixture();
  await enterQuantity(staff, tomato, 3.5);
  await staff.post('/inventory-counts/submit', week);

  await enterQuantity(staff, tomato, 7, '09:30');

  assert.deepEqual((await fetchQuantities()).lines, ['Tomate 3.5 kg']);
});

test('reopening includes the late quantities', async () => {
  const { staff, manager, week, tomato, rice, enterQuantity, fetchQuantities } = await createFixture();
  await enterQuantity(manager, tomato, 3.5);
  await manager.post('/inventory-counts/submit', week);
  await enterQuantity(staff, rice, 8);

  await manager.post('/inventory-counts/reopen', week);

  assert.deepEqual(await fetchQuantities(), { lines: ['Arroz 8 kg', 'Tomate 3.5 kg'], otherLines: [] });
});

test('a replayed submission does not submit a reopened count again', async () => {
  const { staff, manager, week, fetchCounts } = await createFixture();
  const submission = { ...week, writeId: randomUUID() };
  await staff.post('/inventory-counts/submit', submission);
  await manager.post('/inventory-counts/reopen', week);

  await staff.post('/inventory-counts/submit', submission);

  assert.equal((await fetchCounts())[0].status, 'draft');
});

test('a queued submission does not undo a later reopening', async () => {
  const { staff, manager, week } = await createFixture();
  await manager.post('/inventory-counts/submit', week);
  await manager.post('/inventory-counts/reopen', week);

  const response = await staff.send('POST', '/inventory-counts/submit', { ...week, baseVersion: 1 });

  assert.equal(response.body.error.code, 'stale_edit');
});

test('a queued reopening does not undo a later submission', async () => {
  const { staff, manager, owner, week } = await createFixture();
  await staff.post('/inventory-counts/submit', week);
  await owner.post('/inventory-counts/reopen', week);
  await staff.post('/inventory-counts/submit', week);

  const response = await manager.send('POST', '/inventory-counts/reopen', { ...week, baseVersion: 1 });

  assert.equal(response.body.error.code, 'stale_edit');
});

test('a submission keeps the time at which the user submitted', async () => {
  const { staff, week, fetchCounts } = await createFixture();

  await staff.post('/inventory-counts/submit', { ...week, submittedAt: '2026-03-02T08:15:00.000Z' });

  assert.equal((await fetchCounts())[0].submittedAt, '2026-03-02T08:15:00.000Z');
});

test("a count keeps its unit when the product's unit changes", async () => {
  const { store, staff, owner, tomato, fetchQuantities } = await createFixture();
  await submitCount(staff, store, [{ productId: tomato.id, qty: 3.5 }]);

  await owner.put(`/products/${tomato.id}`, { ...tomato, unit: 'cx' });

  assert.deepEqual((await fetchQuantities()).lines, ['Tomate 3.5 kg']);
});

test('an owner reads the counts of a deleted store', async () => {
  const { store, staff, owner, tomato, fetchQuantities } = await createFixture();
  await submitCount(staff, store, [{ productId: tomato.id, qty: 3.5 }]);

  await owner.delete(`/stores/${store.id}`);

  assert.deepEqual((await fetchQuantities()).lines, ['Tomate 3.5 kg']);
});

test("a line without a unit gets its product's", async () => {
  const { store, staff, tomato, fetchQuantities } = await createFixture();

  await addCountLines(staff, store, [{ productId: tomato.id, qty: 2, countedAt: '2026-03-02T09:00:00Z' }]);

  assert.deepEqual((await fetchQuantities()).lines, ['Tomate 2 kg']);
});
