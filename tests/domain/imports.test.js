import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addProductDetails,
  findHeader,
  formatTable,
  IMPORT_COLUMNS,
  indexCatalog,
  listProductRows,
  parseTable,
  planProduct,
} from '@prumo/domain/imports';
import { getPriceId } from '@prumo/domain/inventory';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const STORES = ['Centro', 'Praia'].map((name) => ({ id: name, name }));
const EMPTY_CATALOG = {
  member: { role: 'owner', storeIds: ['Centro', 'Praia'] },
  stores: STORES,
  suppliers: [{ id: 'horta', name: 'Horta', storeIds: null }],
  products: [],
  overrides: [],
  prices: [],
};

const shelfLifeArbitrary = fc.constantFrom(null, null, 60, 1440, 4320);
const rowArbitrary = fc.record({
  name: fc.constant('Molho'),
  unit: fc.constant('L'),
  supplierName: fc.constant('Horta'),
  storeName: fc.constantFrom(null, 'Centro', 'Praia'),
  shelfLifeMinutes: shelfLifeArbitrary,
  chilled: shelfLifeArbitrary,
  frozen: shelfLifeArbitrary,
  thawing: shelfLifeArbitrary,
  minStock: fc.constantFrom(null, 0, 1.25),
  targetStock: fc.constantFrom(null, 0, 5, 8),
  priceCents: fc.constantFrom(null, 590, 1990),
  packSize: fc.constantFrom(null, null, 6, 12),
});
const fileArbitrary = fc.uniqueArray(rowArbitrary, { minLength: 1, selector: (row) => row.storeName });
const historyArbitrary = fc.array(fileArbitrary, { minLength: 1, maxLength: 3 });

const buildIndex = (catalog, rows) => addProductDetails(indexCatalog(catalog, rows), catalog);

function planFile(catalog, fileRows) {
  const columns = IMPORT_COLUMNS.products;
  const table = formatTable(fileRows, columns, 'pt-BR').map((cells, index) => ({ rowNumber: index + 1, cells }));
  const { rows } = parseTable(table, findHeader(table, columns), columns);
  return planProduct(buildIndex(catalog, rows), rows, () => 'molho');
}

function applyFile(catalog, fileRows) {
  const plan = planFile(catalog, fileRows);
  fc.pre(plan.errors.length === 0);
  const mergeRecords = (name, getId) => [
    ...new Map([...catalog[name], ...plan[name]].map((record) => [getId(record), record])).values(),
  ];
  return {
    ...catalog,
    products: mergeRecords('products', ({ id }) => id).map(({ isNew, ...product }) => product),
    overrides: mergeRecords('overrides', ({ id }) => id),
    prices: mergeRecords('prices', getPriceId),
  };
}

function restrictToManager(catalog) {
  const markShared = (record) => ({ ...record, isUsedOutsideScope: true });
  return {
    ...catalog,
    member: { ...catalog.member, role: 'manager' },
    products: catalog.products.map(markShared),
    suppliers: catalog.suppliers.map(markShared),
  };
}

function assertUnchanged({ changes, errors }) {
  assert.deepEqual({ changes, errors }, { changes: [], errors: [] });
}

for (const role of ['owner', 'manager']) {
  function buildCatalog(files) {
    const catalog = files.reduce(applyFile, EMPTY_CATALOG);
    return role === 'owner' ? catalog : restrictToManager(catalog);
  }

  test(`any file of the ${role} changes nothing the second time`, () => {
    const property = fc.property(historyArbitrary, fileArbitrary, (files, file) => {
      assertUnchanged(planFile(applyFile(buildCatalog(files), file), file));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test(`any export of the ${role} imports without a change`, () => {
    const property = fc.property(historyArbitrary, (files) => {
      const catalog = buildCatalog(files);
      assertUnchanged(planFile(catalog, listProductRows(buildIndex(catalog), catalog.products[0])));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
}
