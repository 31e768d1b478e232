import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assignSuppliers,
  buildCountLines,
  computeLineTotalCents,
  computeQuantityToBuy,
  findBestPrice,
  getCountWeekStart,
  groupLinesBySupplier,
  isBelowMinStock,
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

test('buildCountLines keeps a zero and omits a blank', () => {
  const draft = [
    { id: 'rice', text: '0' },
    { id: 'beans', text: ' ' },
  ];

  assert.deepEqual(buildCountLines([{ id: 'rice' }, { id: 'beans' }], draft, []), [{ productId: 'rice', qty: 0 }]);
});

test('buildCountLines uses a saved quantity only for a product without typed text', () => {
  const savedLines = ['rice', 'beans'].map((productId) => ({ productId, qty: 4 }));

  const lines = buildCountLines([{ id: 'rice' }, { id: 'beans' }], [{ id: 'rice', text: '' }], savedLines);

  assert.deepEqual(lines, [{ productId: 'beans', qty: 4 }]);
});

test('computeQuantityToBuy has no floating-point residue', () => {
  assert.equal(computeQuantityToBuy(0.3, 0.1), 0.2);
});

test('computeQuantityToBuy returns 0 above the target', () => {
  assert.equal(computeQuantityToBuy(10, 12), 0);
});

test('I2: 0.35 kg at R$ 17,15 per kg totals R$ 6,00', () => {
  assert.equal(computeLineTotalCents({ qty: 0.35, unitPriceCents: 1715 }), 600);
});

test('computeLineTotalCents rounds an exact half cent up', () => {
  assert.equal(computeLineTotalCents({ qty: 1.005, unitPriceCents: 100 }), 101);
});

test('findBestPrice prefers a lower price to a later one', () => {
  const lowerPrice = { priceCents: 900, updatedAt: '2026-01-01T00:00:00Z' };

  assert.equal(findBestPrice([{ priceCents: 901, updatedAt: '2026-02-01T00:00:00Z' }, lowerPrice]), lowerPrice);
});

test('assignSuppliers returns to the best price when the manual supplier no longer exists', () => {
  const supplier = {
    id: 'b',
    name: 'B',
    storeIds: null,
    prices: [{ productId: 'rice', storeId: null, priceCents: 5 }],
  };

  const [line] = assignSuppliers([{ productId: 'rice', supplierId: 'a', isSupplierManual: true }], [supplier], 'store');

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
