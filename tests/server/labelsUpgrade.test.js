import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { getShelfLifeMinutes, STORAGE_METHODS } from '@prumo/domain/products';
import fc from 'fast-check';
import pino from 'pino';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';
import { migrateDatabase } from '../../server/database/migrate.js';
import { createPool } from '../../server/database/pool.js';
import { insertRow, queryRow } from '../../server/database/rows.js';
import { readLabel } from '../../server/modules/labels/reading.js';
import { listStoreProducts } from '../../server/modules/products/reading.js';
import { summarizeWaste } from '../../server/modules/waste/service.js';

const FIRST_RELEASE_MIGRATION_COUNT = 9;

const databaseName = `prumo_test_${randomUUID().replaceAll('-', '')}`;
const logger = pino({ level: 'error' });
const pool = createPool(await ensureDatabase(databaseName), logger);
after(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

await migrateDatabase({ pool, logger }, { count: FIRST_RELEASE_MIGRATION_COUNT });
await pool.query(await readFile(new URL('../support/firstReleaseRows.sql', import.meta.url), 'utf8'));
const { companyId, storeId, id: labelId, byUserId } = await queryRow(pool, 'SELECT * FROM labels');

const generalArbitrary = fc.nat(4);
const methodsArbitrary = fc.dictionary(fc.constantFrom(...STORAGE_METHODS), fc.integer({ min: 1, max: 4 }), {
  noNullPrototype: true,
});
const caseArbitrary = fc.record({
  company: fc.record({ shelfLifeMinutes: generalArbitrary, storageShelfLives: methodsArbitrary }),
  own: fc.record({
    shelfLifeMinutes: fc.option(generalArbitrary, { freq: 2 }),
    storageShelfLives: fc.option(methodsArbitrary, { freq: 2 }),
  }),
});
const cases = fc.sample(caseArbitrary, { seed: 1, numRuns: 300 }).map((values) => ({ ...values, id: randomUUID() }));
for (const { id, company, own } of cases) {
  await insertRow(pool, 'products', {
    id,
    companyId,
    name: 'Molho',
    unit: 'kg',
    minStock: 0,
    targetStock: 0,
    ...company,
  });
  await insertRow(pool, 'product_overrides', { companyId, storeId, productId: id, ...own });
}
await pool.query('UPDATE labels SET copy_count = 4, discarded_count = 2');
const discard = { outcome: 'discarded', copyCount: 2, recordedAt: '2020-01-15T12:00:00Z' };
await insertRow(pool, 'label_outcomes', { id: randomUUID(), companyId, labelId, byUserId, ...discard });
await migrateDatabase({ pool, logger });

const products = await listStoreProducts({ pool }, { role: 'owner' }, storeId, { afterId: null, limit: 1000 });

/** Lists each product that had a shelf life in the store, with the values that release 1.1.0 printed for it there. */
function listUpgradedProducts() {
  return cases.flatMap(({ id, company, own }) => {
    const methods = own.storageShelfLives ?? company.storageShelfLives;
    const defaultMinutes = (own.shelfLifeMinutes ?? company.shelfLifeMinutes) || Math.min(...Object.values(methods));
    return defaultMinutes < Infinity
      ? { product: products.find((product) => product.id === id), methods, defaultMinutes }
      : [];
  });
}

test("an upgrade keeps the shelf life of each product's default label", () => {
  for (const { product, defaultMinutes } of listUpgradedProducts())
    assert.equal(product.shelfLifeMinutes, defaultMinutes);
});

test("an upgrade keeps the method of each product's default label, unless that was thawing", () => {
  for (const { product, methods, defaultMinutes } of listUpgradedProducts()) {
    const printedMethod = STORAGE_METHODS.find((method) => methods[method] === defaultMinutes) ?? null;
    if (printedMethod !== 'thawing') assert.equal(product.defaultStorageMethod, printedMethod);
  }
});

test('an upgrade keeps the shelf life of each storage method', () => {
  for (const { product, methods } of listUpgradedProducts()) {
    for (const [method, minutes] of Object.entries(methods))
      assert.equal(getShelfLifeMinutes(product, method), minutes);
  }
});

test('an upgrade numbers the marked copies in the order in which they were marked', async () => {
  const { outcomes } = await readLabel(pool, labelId);

  assert.deepEqual(
    outcomes.map(({ outcome, copyNumbers }) => `${outcome} ${copyNumbers}`),
    ['discarded 1,2', 'used 3'],
  );
});

test('an upgrade counts earlier discards as waste without a quantity', async () => {
  assert.equal((await summarizeWaste({ pool }, [storeId], { month: '2020-01' })).unmeasuredCount, 2);
});
