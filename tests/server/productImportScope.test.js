import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listErrors } from '../support/imports.js';
import { createCatalog, createProductTeam } from '../support/productImport.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

// Tests that leave the catalog unchanged share this one.
const catalog = await createCatalog(server);

test("a manager's values for a shared product are saved for the manager's store", async () => {
  const { importLines, findProduct, manager, otherStore } = await createCatalog(server);

  await importLines(manager, ['Produto;Unidade;Estoque ideal', 'Brioche;un;70']);

  const products = [await findProduct('Brioche'), await findProduct('Brioche', otherStore)];
  assert.deepEqual(
    products.map(({ targetStock }) => targetStock),
    [70, 60],
  );
});

test("a manager's values leave the own values of a store out of scope alone", async () => {
  const { importLines, findProduct, manager, otherStore } = await createCatalog(server);
  const expectedProduct = await findProduct('Molho', otherStore);

  await importLines(manager, ['Produto;Unidade;Estoque ideal;Refrigerado', 'Molho;L;70;1 dia']);

  assert.deepEqual(await findProduct('Molho', otherStore), expectedProduct);
});

test("a manager's price at a shared supplier is saved for the manager's store", async () => {
  const { importLines, listPrices, manager, store } = await createCatalog(server);

  await importLines(manager, ['Produto;Unidade;Fornecedor;Preço', 'Brioche;un;Forno Bom;1,10']);

  assert.deepEqual(await listPrices('Forno Bom'), [
    [null, 120, null],
    [store.id, 110, null],
  ]);
});

test("a manager's new product and supplier belong to the manager's stores", async () => {
  const { importLines, findProduct, listSuppliers, manager, store, otherStore } = await createProductTeam(server);

  await importLines(manager, ['Produto;Unidade;Fornecedor;Preço', 'Alho;kg;Feira;20']);

  const products = [await findProduct('Alho'), await findProduct('Alho', otherStore)];
  assert.deepEqual(
    products.map(({ isStocked }) => isStocked),
    [true, false],
  );
  assert.deepEqual((await listSuppliers())[0].storeIds, [store.id]);
});

const MANAGER_ERROR_CASES = [
  ['lengthen a shelf life', 'Refrigerado', 'Molho;L;4 dias', 'shelf_life_extended'],
  ['regroup a shared product', 'Grupo', 'Molho;L;Outros', 'shared_product'],
  ['name a store out of scope', 'Loja', 'Molho;L;Manaus', 'unknown_store'],
];
for (const [action, title, line, expectedCode] of MANAGER_ERROR_CASES) {
  test(`a manager's file cannot ${action}`, async () => {
    const report = await catalog.importLines(catalog.manager, [`Produto;Unidade;${title}`, line]);

    assert.deepEqual(listErrors(report), [[2, title, expectedCode]]);
  });
}
