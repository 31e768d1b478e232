import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCountLines, createSupplier, fetchLatestShoppingList, submitCount } from '../../dev/demo/inventory.js';
import { queryRows } from '../../server/database/rows.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const WEEK_STARTS = ['2026-03-02', '2026-02-23', '2026-02-16'];

// Three weeks of 3,500 lines exceed a page, and one week takes several batches.
const { owner, company, store, otherStore } = await createTeam(server);
const products = await queryRows(
  server.pool,
  `INSERT INTO products (id, company_id, name, unit, shelf_life_minutes, min_stock, target_stock)
   SELECT gen_random_uuid(), $1, 'Pão "' || index || '"', 'kg', 4320, 2, 10 FROM generate_series(1, 3500) index
   RETURNING id`,
  [company.id],
);
const productIds = products.map(({ id }) => id).sort();
await createSupplier(owner, company, { prices: productIds.map((productId) => ({ productId, priceCents: 100 })) });
for (const weekStart of WEEK_STARTS) {
  const lines = productIds.map((productId) => ({ productId, qty: 4 }));
  await submitCount(owner, store, lines, { weekStart });
}

const listWeekStarts = (page) => page.items.map((item) => item.weekStart);

for (const path of ['/shopping-lists', '/inventory-counts']) {
  test(`GET ${path} continues with the week that would exceed 10,000 lines`, async () => {
    const firstPage = await owner.get(`${path}?store=${store.id}`);
    const secondPage = await owner.get(`${path}?store=${store.id}&cursor=${firstPage.nextCursor}`);

    assert.deepEqual([firstPage, secondPage].map(listWeekStarts), [['2026-03-02', '2026-02-23'], ['2026-02-16']]);
  });

  test(`GET ${path} returns each line of each week once`, async () => {
    const { items } = await owner.get(`${path}?store=${store.id}`);

    assert.deepEqual(
      items.map(({ lines }) => lines.map((line) => line.productId)),
      [productIds, productIds],
    );
  });
}

test('the total of a shopping list includes the prices of all its batches', async () => {
  assert.equal((await fetchLatestShoppingList(owner, store)).totalCents, 2_100_000);
});

test("GET /inventory-counts merges a product's lines that are on both sides of a batch's end", async () => {
  const buildLines = (ids, qty, countedAt) => ids.map((productId) => ({ productId, qty, countedAt }));
  await addCountLines(owner, otherStore, buildLines(productIds, 1, '2026-03-02T08:00:00Z'));
  await addCountLines(owner, otherStore, buildLines(productIds.slice(1), 2, '2026-03-02T09:00:00Z'));

  const { items } = await owner.get(`/inventory-counts?store=${otherStore.id}`);

  assert.deepEqual(
    items[0].lines.map((line) => line.qty),
    [1, ...Array(3499).fill(2)],
  );
});
