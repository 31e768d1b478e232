import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildPriceEdits,
  buildShoppingLines,
  computeCountedAt,
  computeLineTotalCents,
  computeOrderQuantity,
  computeQuantityToBuy,
  createPriceFormSchema,
  createSupplierSelector,
  diffCountLines,
  findBestPrice,
  getCountWeekStart,
  groupLinesBySupplier,
  isBelowMinStock,
  mergeProductLines,
  parseCountedQuantity,
  priceShoppingLine,
} from '@prumo/domain/inventory';
import { splitShelfLife } from '@prumo/domain/products';

test('splitShelfLife uses the largest whole unit', () => {
  assert.deepEqual([4320, 2160, 90].map(splitShelfLife), [
    { count: 3, unit: 'days' },
    { count: 36, unit: 'hours' },
    { count: 90, unit: 'minutes' },
  ]);
});

test("getCountWeekStart starts the week on Monday in the store's time zone", () => {
  assert.equal(getCountWeekStart('2026-03-02T03:30:00Z', 'America/Sao_Paulo'), '2026-03-02');
  assert.equal(getCountWeekStart('2026-03-02T03:30:00Z', 'America/Manaus'), '2026-02-23');
});

test('isBelowMinStock holds only for a counted quantity under minStock', () => {
  const results = [0, 1.999, 2, null].map((qty) => isBelowMinStock({ minStock: 2 }, qty));

  assert.deepEqual(results, [true, true, false, false]);
});

function buildLine(countedBy, time, qty, productId = 'rice') {
  return {
    id: `${countedBy}${time}`,
    productId,
    qty,
    unit: 'kg',
    countedBy,
    countedAt: `2026-03-02T${time}:00.000Z`,
    isLate: false,
  };
}

test("mergeProductLines does not report an author's own correction as a difference", () => {
  const correction = buildLine('ana', '09:01', 4);

  assert.deepEqual(mergeProductLines([buildLine('ana', '09:00', 40), correction]), {
    line: correction,
    otherLines: [],
  });
});

test("a blank withdraws its author's quantity and not a colleague's", () => {
  const lines = [buildLine('ana', '09:00', 0), buildLine('bia', '09:01', 2), buildLine('bia', '09:02', null)];

  assert.equal(mergeProductLines(lines).line, lines[0]);
});

test('computeCountedAt dates a quantity after one that it replaces from a device whose clock is ahead', () => {
  assert.equal(computeCountedAt('2026-03-02T09:00:00Z', [buildLine('ana', '11:00', 4)]), '2026-03-02T11:00:00.001Z');
});

test("diffCountLines withdraws only the sender's omitted quantities", () => {
  const storedLines = [buildLine('ana', '09:00', 4), buildLine('bia', '09:00', 2, 'beans')];
  const now = '2026-03-02T10:00:00.000Z';

  const lines = diffCountLines(storedLines, [], { countedBy: 'ana', isLate: false, now });

  assert.deepEqual(lines, [{ productId: 'rice', qty: null, unit: 'kg', countedAt: now }]);
});

for (const [text, expected] of [
  ['3+2', 5],
  ['0,1 + 0,2 + 1.234,5', 1234.8],
  ['3+', 3],
  ['0', 0],
  [' ', null],
  ['5+-2', -2],
  ['3+x', { invalidReason: 'invalid_number' }],
  ['3+1.234', { invalidReason: 'ambiguous_number' }],
]) {
  test(`parseCountedQuantity reads "${text}" as"${JSON.stringify(expected)}`, () => {
    assert.deepEqual(parseCountedQuantity(text), expected);
  });
}

test('buildShoppingLines does not subtract a quantity in a former unit from the target', () => {
  assert.deepEqual(
    buildShoppingLines([{ id: 'rice', unit: 'cx', targetStock: 10 }], [buildLine('ana', '09:00', 4)]),
    [],
  );
});

test('priceShoppingLine gives no price to a line in a former unit', () => {
  const catalog = {
    productsById: new Map([['rice', { unit: 'cx' }]]),
    selectSupplier: () => ({ unitPriceCents: 9000 }),
  };

  assert.equal(priceShoppingLine({ productId: 'rice', qty: 6, unit: 'kg' }, catalog).unitPriceCents, null);
});

test('computeOrderQuantity adds no pack to an exact multiple', () => {
  assert.equal(computeOrderQuantity({ qty: 2.1, packSize: 0.3 }), 2.1);
});

test('the best supplier has the lowest unit price, whatever its pack size', () => {
  const buildSupplier = (id, priceCents, packSize) => ({
    id,
    storeIds: null,
    prices: [{ productId: 'rice', storeId: null, priceCents, packSize }],
  });
  const selectSupplier = createSupplierSelector([buildSupplier('a', 500, null), buildSupplier('b', 499, 60)], 'store');

  assert.equal(selectSupplier({ productId: 'rice', qty: 1 }).supplierId, 'b');
});

test("buildPriceEdits keeps the default price's pack size when only the store's price changes", () => {
  const prices = [
    { productId: 'rice', storeId: null, priceCents: 500, packSize: 5 },
    { productId: 'rice', storeId: 'store', priceCents: 450, packSize: 30 },
  ];

  const edits = buildPriceEdits({ prices }, prices[1], { defaultPriceCents: 500, storePriceCents: 440, packSize: 30 });

  assert.deepEqual(edits, [{ ...prices[1], priceCents: 440, basePriceCents: 450, basePackSize: 30 }]);
});

test("a new pack size at a shared supplier needs the store's own price", () => {
  const schema = createPriceFormSchema({ isUsedOutsideScope: true }, null);

  const { error } = schema.safeParse({ defaultPriceCents: 500, storePriceCents: null, packSize: 5 });

  assert.deepEqual(error.issues[0].path, ['packSize']);
});

test('computeQuantityToBuy has no floating-point residue', () => {
  assert.equal(computeQuantityToBuy(0.3, 0.1), 0.2);
});

test('computeQuantityToBuy returns 0 above the target', () => {
  assert.equal(computeQuantityToBuy(10, 12), 0);
});

test('0.35 kg at R$ 17,15 per kg totals R$ 6,00', () => {
  assert.equal(computeLineTotalCents({ qty: 0.35, unitPriceCents: 1715 }), 600);
});

test('computeLineTotalCents rounds an exact half cent up', () => {
  assert.equal(computeLineTotalCents({ qty: 1.005, unitPriceCents: 100 }), 101);
});

test('findBestPrice prefers a lower price to a later one', () => {
  const lowerPrice = { priceCents: 900, updatedAt: '2026-01-01T00:00:00Z' };

  assert.equal(findBestPrice([{ priceCents: 901, updatedAt: '2026-02-01T00:00:00Z' }, lowerPrice]), lowerPrice);
});

test('a line returns to the best price when the manual supplier no longer exists', () => {
  const supplier = {
    id: 'b',
    name: 'B',
    storeIds: null,
    prices: [{ productId: 'rice', storeId: null, priceCents: 5 }],
  };

  const line = createSupplierSelector(
    [supplier],
    'store',
  )({ productId: 'rice', supplierId: 'a', isSupplierManual: true });

  assert.equal(line.supplierId, 'b');
});

test('groupLinesBySupplier totals each supplier and puts unassigned lines last', () => {
  const groups = groupLinesBySupplier([
    { productName: 'Sal', qty: 1, supplierId: null, supplierName: null, unitPriceCents: null },
    { productName: 'Óleo', qty: 2, supplierId: 'z', supplierName: 'Zé', unitPriceCents: 800 },
    { productName: 'Arroz', qty: 3, supplierId: 'z', supplierName: 'Zé', unitPriceCents: 500 },
    { productName: 'Leite', qty: 1, supplierId: 'a', supplierName: 'Água Viva', unitPriceCents: 450 },
  ]);

  assert.deepEqual(
    groups.map(({ name, totalCents }) => `${name} ${totalCents}`),
    ['Água Viva 450', 'Zé 3100', 'null 0'],
  );
});
