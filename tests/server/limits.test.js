import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryRows } from '../../server/database/rows.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { isSuccess, listFields, replaceField, sendRequest } from '../support/routes/requests.js';

const { server, callers, samples, home } = await setUpRouteFixture();

const TEXT_LIMITS = { name: 200, title: 200, productName: 200, category: 200, description: 200, note: 2000 };

/** Asserts that `route` rejects `buildValue(limit + 1)` at `path` and accepts `buildValue(limit)`. */
async function assertLimit(route, path, limit, buildValue, expectedStatus = 400) {
  const sendSize = (size) => sendRequest(callers.owner, route, replaceField(samples[route], path, buildValue(size)));

  assert.equal((await sendSize(limit + 1)).status, expectedStatus, `${route} ${path}`);
  const response = await sendSize(limit);
  assert.ok(isSuccess(response), `${route} ${path}: ${response.body.error?.message}`);
}

const repeatRecord = (record, length) => Array.from({ length }, () => ({ ...record, id: randomUUID() }));

test('a page has at most 200 items', async () => {
  for (const route of Object.keys(samples).filter((name) => samples[name].query?.limit)) {
    await assertLimit(route, 'query.limit', 200, (size) => size);
  }
});

for (const [route, sample] of Object.entries(samples)) {
  for (const { path } of listFields(sample)) {
    const limit = TEXT_LIMITS[path.split('.').at(-1)];
    if (!limit) continue;
    test(`${path} of ${route} has at most ${limit} characters`, () =>
      assertLimit(route, path, limit, (length) => 'ç'.repeat(length)));
  }
}

test('a template has at most 200 tasks', async () => {
  const [task] = samples['POST /templates'].body.tasks;

  await assertLimit('POST /templates', 'body.tasks', 200, (length) => repeatRecord(task, length));
});

test('a batch has at most 200 labels', async () => {
  const [label] = samples['POST /labels/batch'].body.labels;

  await assertLimit('POST /labels/batch', 'body.labels', 200, (length) => repeatRecord(label, length));
});

test('a count has at most 5,000 lines', async () => {
  const lines = await queryRows(
    server.pool,
    `INSERT INTO products (id, company_id, name, unit, shelf_life_minutes, min_stock, target_stock)
     SELECT gen_random_uuid(), $1, 'Arroz', 'kg', 0, 0, 2 FROM generate_series(1, 5001)
     RETURNING id AS product_id, 1 AS qty`,
    [home.company.id],
  );

  await assertLimit('POST /inventory-counts', 'body.lines', 5000, (length) => lines.slice(0, length));
});

for (const route of ['POST /media', 'POST /invoices']) {
  test(`the file of ${route} has at most 5 MB`, async () => {
    const bytes = Buffer.from(samples[route].file);
    const padFile = (size) => Buffer.concat([bytes, Buffer.alloc(size - bytes.length, ' ')]);

    await assertLimit(route, 'file', 5 * 1024 * 1024, padFile, 413);
  });
}
