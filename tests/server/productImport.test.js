import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import { createStore } from '../../dev/demo/accounts.js';
import { createProduct, createSupplier } from '../../dev/demo/inventory.js';
import { listCounts, listErrors } from '../support/imports.js';
import { CATALOG_LINES, createCatalog, createProductTeam } from '../support/productImport.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const DAY = 1440;

const server = await setUpTestServer();

// Tests that leave the catalog unchanged share this one.
const catalog = await createCatalog(server);

test('an import counts products, however many rows each has', () => {
  assert.deepEqual(listCounts(catalog.firstReport), [3, 0, 0]);
});

test('the shortest method of a new product becomes its default', async () => {
  const { storageShelfLives, defaultStorageMethod } = await catalog.findProduct('Molho');

  assert.deepEqual([storageShelfLives, defaultStorageMethod], [{ chilled: 3 * DAY, frozen: 30 * DAY }, 'chilled']);
});

test("a row with a store sets that store's values only", async () => {
  const { findProduct, store, otherStore } = catalog;

  const products = [await findProduct('Cebola', store), await findProduct('Cebola', otherStore)];

  assert.deepEqual(
    products.map(({ targetStock }) => targetStock),
    [8, 20],
  );
});

test("a store's price takes the pack size of the default price", async () => {
  assert.deepEqual(await catalog.listPrices('Sítio'), [
    [null, 490, 10],
    [catalog.store.id, 450, 10],
  ]);
});

test('importing a file again changes nothing', async () => {
  const { importLines, listProducts, listSuppliers, listEvents, owner } = catalog;
  const readState = () => Promise.all([listProducts(), listSuppliers(), listEvents('import')]);
  const expectedState = await readState();

  const report = await importLines(owner, CATALOG_LINES);

  assert.deepEqual(listCounts(report), [0, 0, 3]);
  assert.deepEqual(await readState(), expectedState);
});

test('concurrent copies of an import create each product once', async () => {
  const { importLines, listProducts, owner } = await createProductTeam(server);

  await Promise.all([importLines(owner, CATALOG_LINES), importLines(owner, CATALOG_LINES)]);

  assert.equal((await listProducts()).length, 3);
});

test('a preview lists each change from its stored value and saves none', async () => {
  const lines = ['Produto;Unidade;Loja;Estoque ideal', ' CEBOLA ;KG;centro;9'];

  const { items } = await catalog.importLines(catalog.owner, lines, { mode: 'preview' });

  assert.deepEqual(items[0].changes, [{ field: 'targetStock', from: 8, to: 9, storeName: 'Centro' }]);
  assert.equal((await catalog.findProduct('Cebola')).targetStock, 8);
});

test('one error keeps the whole file from being saved', async () => {
  const report = await catalog.importLines(catalog.owner, ['Produto;Unidade;Validade', 'Sal;kg;', 'Arroz;kg;3']);

  assert.equal(report.isApplied, false);
  assert.equal(await catalog.findProduct('Sal'), undefined);
});

const ERROR_CASES = [
  ['Estoque mínimo;Estoque ideal', ['Alho;kg;8;2'], [2, 'Estoque ideal', 'minimum_above_target']],
  ['Estoque mínimo;Loja', ['Cebola;kg;9;Centro'], [2, 'Estoque mínimo', 'minimum_above_target']],
  ['Loja', ['Óleo;L;Lua'], [2, 'Loja', 'unknown_store']],
  ['Grupo', ['Alho;kg', 'alho;cx'], [3, 'Unidade', 'conflicting_value']],
  ['Estoque ideal', ['Alho;kg;4', 'Alho;kg;5'], [3, 'Estoque ideal', 'conflicting_value']],
  ['Fornecedor;Preço', ['Alho;kg;Horta;4', 'Alho;kg;horta;5'], [3, 'Preço', 'conflicting_value']],
  ['Grupo', ['Cebola;cx'], [2, 'Unidade', 'unit_changed']],
  ['Preço', ['Alho;kg;4'], [2, 'Fornecedor', 'supplier_required']],
  ['Fornecedor;Embalagem', ['Alho;kg;Horta;12'], [2, 'Embalagem', 'pack_without_price']],
];
for (const [titles, lines, expectedError] of ERROR_CASES) {
  test(`${lines.join(' and ')} under ${titles} gives ${expectedError[2]}`, async () => {
    const report = await catalog.importLines(catalog.owner, [`Produto;Unidade;${titles}`, ...lines]);

    assert.deepEqual(listErrors(report), [expectedError]);
  });
}

test("a company's minimum above a store's own target names that store", async () => {
  const lines = ['Produto;Unidade;Loja;Estoque mínimo;Estoque ideal', 'Alho;kg;;10;20', 'Alho;kg;Centro;;8'];

  const { errors } = await catalog.importLines(catalog.owner, lines);

  assert.deepEqual([errors[0].code, errors[0].details], ['minimum_above_target', { storeName: 'Centro' }]);
});

test('a name that two products, suppliers or stores have is an error', async () => {
  const { importLines, owner, company } = await createProductTeam(server);
  await createStore(owner, company, { name: 'centro' });
  for (const name of ['Sal', 'sal']) {
    await createProduct(owner, company, { name, unit: 'kg' });
    await createSupplier(owner, company, { name });
  }

  const report = await importLines(owner, [
    'Produto;Unidade;Fornecedor;Loja',
    'Sal;kg',
    'Alho;kg;Sal',
    'Óleo;L;;Centro',
  ]);

  assert.deepEqual(
    report.errors.map(({ code }) => code),
    ['ambiguous_product', 'ambiguous_supplier', 'ambiguous_store'],
  );
});

test('of two suppliers with one name, a row changes the one that has a price for the product', async () => {
  const { importLines, owner, company } = await createCatalog(server);
  await createSupplier(owner, company, { name: 'Forno Bom' });

  const { items } = await importLines(owner, ['Produto;Unidade;Fornecedor;Preço', 'Brioche;un;Forno Bom;1,10']);

  assert.deepEqual(items[0].changes, [{ field: 'priceCents', from: 120, to: 110, supplierName: 'Forno Bom' }]);
});

test('a blank cell keeps the stored value', async () => {
  const { importLines, listPrices, owner } = await createCatalog(server);

  await importLines(owner, ['Produto;Unidade;Fornecedor;Preço;Embalagem', 'Cebola;kg;Sítio;6,00;']);

  assert.deepEqual((await listPrices('Sítio'))[0], [null, 600, 10]);
});

test("shortening the company's shelf life removes a store's longer one", async () => {
  const { importLines, findProduct, owner, otherStore } = await createCatalog(server);

  await importLines(owner, ['Produto;Unidade;Refrigerado', 'Molho;L;1 dia']);

  assert.equal((await findProduct('Molho', otherStore)).shelfLifeMinutes, DAY);
});

test("a general shelf life beside another method's does not lengthen the default method", async () => {
  const { importLines, findProduct, owner } = await createCatalog(server);

  await importLines(owner, ['Produto;Unidade;Validade;Congelado', 'Molho;L;30 dias;30 dias']);

  assert.equal((await findProduct('Molho')).storageShelfLives.chilled, 3 * DAY);
});

test("an import makes a device's older edit of the store's values stale", async () => {
  const { owner, store, findProduct } = catalog;
  const { id } = await findProduct('Cebola');

  const { status } = await owner.send('PUT', `/products/${id}/stores/${store.id}`, { targetStock: 77, baseVersion: 1 });

  assert.equal(status, 409);
});

test('an import is audited with its counts', async () => {
  const [{ action, details }] = await catalog.listEvents('import');

  assert.deepEqual(
    [action, details],
    ['products', { createdCount: 3, updatedCount: 0, unchangedCount: 0, createdSupplierCount: 3 }],
  );
});

test('a shelf life that an import changes is audited with both values', async () => {
  const { importLines, listEvents, owner } = await createCatalog(server);

  await importLines(owner, ['Produto;Unidade;Validade', 'Brioche;un;6 h']);

  const [{ details }] = await listEvents('product');
  assert.deepEqual(details, { name: 'Brioche', changes: [{ field: 'shelfLifeMinutes', from: 480, to: 360 }] });
});

for (const role of ['owner', 'manager']) {
  test(`the ${role}'s export imports without a change`, async () => {
    const report = await catalog.reimportExport(catalog[role]);

    assert.deepEqual([listCounts(report), report.errors], [[0, 0, 3], []]);
  });
}

test("a manager's export has the company's rows and those of the manager's stores", async () => {
  const rows = await readSheet(await catalog.downloadExport(catalog.manager));

  assert.deepEqual(
    rows.slice(1).map((cells) => cells.join(';')),
    [
      'Brioche;un;Padaria;8 horas;;;;;;10;60;Forno Bom;1.2;',
      'Cebola;kg;Feira;;;;;;;5;20;Horta;5.5;',
      'Cebola;kg;Feira;;;;;;;;;Sítio;4.9;10',
      'Cebola;kg;Feira;;;;;;Centro;2.5;8;Sítio;4.5;10',
      'Molho;L;Preparos;;3 dias;30 dias;;;;;;;;',
    ],
  );
});

test('a company without products exports an example that imports', async () => {
  const { reimportExport, owner } = await createProductTeam(server);

  const report = await reimportExport(owner);

  assert.deepEqual([listCounts(report), report.errors], [[2, 0, 0], []]);
});
