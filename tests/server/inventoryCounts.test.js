import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  buildCount,
  createProduct,
  createSupplier,
  fetchLatestShoppingList,
  submitCount,
} from '../../dev/demo/inventory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a team with one product whose targetStock is 10. */
async function createFixture() {
  const team = await createTeam(server);
  const { id: productId } = await createProduct(team.owner, team.company, { targetStock: 10 });
  return { ...team, productId, buildLines: (qty) => [{ productId, qty }] };
}

test('of two concurrent submissions for one week, one gets count_already_submitted', async () => {
  const { store, staff, manager, buildLines } = await createFixture();

  const responses = await Promise.all(
    [staff, manager].map((person) => person.send('POST', '/inventory-counts', buildCount(store, buildLines(4)))),
  );

  const results = responses.map(({ body }) => body.error?.code ?? body.status);
  assert.deepEqual(results.sort(), ['count_already_submitted', 'submitted']);
});

test('concurrent replays of a submission create one shopping list', async () => {
  const { store, staff, manager, buildLines } = await createFixture();
  const count = buildCount(store, buildLines(4));

  await Promise.all([1, 2, 3].map(() => staff.post('/inventory-counts', count)));

  assert.equal((await manager.get(`/shopping-lists?store=${store.id}`)).items.length, 1);
});

test('a submitted count cannot be changed', async () => {
  const { store, staff, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(4));
  const changedCount = buildCount(store, buildLines(5), { id });

  assert.equal((await staff.send('POST', '/inventory-counts', changedCount)).status, 409);
  assert.equal((await staff.send('PUT', `/inventory-counts/${id}`, changedCount)).status, 409);
});

test('a draft gets its shopping list only when it is submitted', async () => {
  const { store, staff, manager, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(1), { status: 'draft' });
  assert.equal(await fetchLatestShoppingList(manager, store), undefined);

  await submitCount(staff, store, buildLines(4), { id });

  assert.equal((await fetchLatestShoppingList(manager, store)).lines[0].qty, 6);
});

test('POST /inventory-counts rejects invalid counts', async (context) => {
  const { store, staff, buildLines } = await createFixture();
  const tooManyLines = Array.from({ length: 5001 }, () => ({ productId: randomUUID(), qty: 1 }));

  for (const [description, count, expectedStatus] of [
    ['a negative qty', buildCount(store, buildLines(-1)), 400],
    ['a repeated productId', buildCount(store, [...buildLines(1), ...buildLines(2)]), 400],
    ['a null line', buildCount(store, [null]), 400],
    ['a weekStart on a Tuesday', buildCount(store, [], { weekStart: '2026-03-03' }), 400],
    ['5,001 lines', buildCount(store, tooManyLines), 400],
    ['an unknown productId', buildCount(store, tooManyLines.slice(0, 1)), 403],
  ]) {
    await context.test(description, async () => {
      assert.equal((await staff.send('POST', '/inventory-counts', count)).status, expectedStatus);
    });
  }
});

test('resubmitting a reopened count replaces its shopping list', async () => {
  const { store, staff, manager, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(4));

  await manager.post(`/inventory-counts/${id}/reopen`);
  await staff.put(`/inventory-counts/${id}`, { status: 'submitted', lines: buildLines(7) });

  const { items } = await manager.get(`/shopping-lists?store=${store.id}`);
  assert.deepEqual(
    items.map((list) => list.lines[0].qty),
    [3],
  );
});

test('a late replay does not submit a reopened count again', async () => {
  const { store, staff, manager, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(4));
  await manager.post(`/inventory-counts/${id}/reopen`);

  assert.equal((await submitCount(staff, store, buildLines(4), { id })).status, 'draft');
});

test('a count whose list is ordered cannot be reopened', async () => {
  const { store, staff, manager, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(4));
  await manager.put(`/shopping-lists/${(await fetchLatestShoppingList(manager, store)).id}`, { status: 'ordered' });

  const response = await manager.send('POST', `/inventory-counts/${id}/reopen`);

  assert.equal(response.body.error.code, 'list_already_ordered');
});

test('staff cannot reopen a count', async () => {
  const { store, staff, buildLines } = await createFixture();
  const { id } = await submitCount(staff, store, buildLines(4));

  assert.equal((await staff.send('POST', `/inventory-counts/${id}/reopen`)).status, 403);
});

test('staff never receive a price', async () => {
  const { company, store, owner, staff, productId, buildLines } = await createFixture();
  const supplier = await createSupplier(owner, company, { prices: [{ productId, priceCents: 1050 }] });
  const count = await submitCount(staff, store, buildLines(4));
  const list = await fetchLatestShoppingList(owner, store);

  const responses = await Promise.all([
    staff.send('GET', `/products?store=${store.id}`),
    staff.send('GET', `/inventory-counts?store=${store.id}`),
    staff.send('GET', `/suppliers?store=${store.id}`),
    staff.send('GET', `/shopping-lists?store=${store.id}`),
    staff.send('PUT', `/suppliers/${supplier.id}`, {}),
    staff.send('PUT', `/shopping-lists/${list.id}`, {}),
  ]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 403, 403, 403, 403],
  );
  assert.doesNotMatch(JSON.stringify([count, responses]), /price|cents/i);
});
