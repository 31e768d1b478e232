import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import { createProduct } from '../../dev/demo/inventory.js';
import { listCounts } from '../support/imports.js';
import { sendDuringQuery } from '../support/locks.js';
import { createCatalog, createProductTeam } from '../support/productImport.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('an export has no part of an edit that commits between its queries', async () => {
  const { owner, company, downloadExport } = await createCatalog(server);
  const expectedRows = await readSheet(await downloadExport(owner));
  const editSql = `LOCK TABLE product_overrides;
    UPDATE products SET unit = 'g' WHERE company_id = '${company.id}';
    UPDATE product_overrides SET target_stock = target_stock * 1000 WHERE company_id = '${company.id}'`;

  const [bytes] = await sendDuringQuery(server, editSql, [() => downloadExport(owner)]);

  assert.deepEqual(await readSheet(bytes), expectedRows);
});

test('the export of a name that was pasted with a zero-width space imports without a change', async () => {
  const { owner, company, reimportExport } = await createProductTeam(server);
  await createProduct(owner, company, { name: 'Tomate\u200b italiano' });

  assert.deepEqual(listCounts(await reimportExport(owner)), [0, 0, 1]);
});

for (const name of ['-', '#N/A', "'-"]) {
  test(`the export of a product and a supplier named ${name} imports without a change`, async () => {
    const { owner, importLines, reimportExport, listProducts } = await createProductTeam(server);
    await importLines(owner, ['Produto;Unidade;Fornecedor;Preço', `'${name};kg;'${name};5`]);

    const report = await reimportExport(owner);

    assert.equal((await listProducts())[0].name, name);
    assert.deepEqual([listCounts(report), report.createdSupplierCount, report.errors], [[0, 0, 1], 0, []]);
  });
}
