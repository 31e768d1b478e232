import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildPrinter, createPrinter } from '../../dev/demo/labels.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function setUpPrinter() {
  const team = await createTeam(server);
  const printer = await createPrinter(team.manager, team.store);
  async function listDefaultNames() {
    const { items } = await team.staff.get(`/printers?store=${team.store.id}`);
    return items.filter((item) => item.isDefault).map((item) => item.name);
  }
  return { ...team, printer, printerPath: `/printers/${printer.id}`, listDefaultNames };
}

test("a store's first printer becomes its default", async () => {
  const { manager, store, listDefaultNames } = await setUpPrinter();

  await createPrinter(manager, store, { name: 'Bar' });

  assert.deepEqual(await listDefaultNames(), ['Cozinha']);
});

test('concurrent writes with isDefault leave one default', async () => {
  const { manager, store, listDefaultNames } = await setUpPrinter();

  await Promise.all(Array.from({ length: 5 }, () => createPrinter(manager, store, { name: 'Bar', isDefault: true })));

  assert.deepEqual(await listDefaultNames(), ['Bar']);
});

test('a replayed create does not take the default back', async () => {
  const { manager, store, printer, listDefaultNames } = await setUpPrinter();
  await createPrinter(manager, store, { name: 'Bar', isDefault: true });

  await manager.post('/printers', printer);

  assert.deepEqual(await listDefaultNames(), ['Bar']);
});

test('deleting the default printer makes another one the default', async () => {
  const { manager, store, printerPath, listDefaultNames } = await setUpPrinter();
  await createPrinter(manager, store, { name: 'Bar' });

  await manager.delete(printerPath);

  assert.deepEqual(await listDefaultNames(), ['Bar']);
});

test("another store's default printer does not affect this store's", async () => {
  const { owner, otherStore, listDefaultNames } = await setUpPrinter();

  await createPrinter(owner, otherStore, { name: 'Manaus', isDefault: true });

  assert.deepEqual(await listDefaultNames(), ['Cozinha']);
});

test('a stale edit returns 409', async () => {
  const { manager, printer, printerPath } = await setUpPrinter();
  const renamePrinter = (name) => manager.put(printerPath, { ...printer, name, writeId: randomUUID(), baseVersion: 1 });
  await renamePrinter('Confeitaria');

  await assert.rejects(renamePrinter('Bar'), /409.*stale_edit/);
});

test('invalid printer settings return 400', async () => {
  const { manager, store } = await createTeam(server);

  for (const fields of [
    { host: 'cozinha' },
    { port: 70_000 },
    { language: 'epl' },
    { dpi: 600 },
    { heightMm: null },
    { codePage: 'cp850' },
  ]) {
    const { status } = await manager.send('POST', '/printers', buildPrinter(store, fields));
    assert.equal(status, 400, JSON.stringify(fields));
  }
});

test('staff cannot create, edit or delete a printer', async () => {
  const { staff, store, printer, printerPath } = await setUpPrinter();

  await assert.rejects(createPrinter(staff, store), /returned 403/);
  await assert.rejects(staff.put(printerPath, printer), /returned 403/);
  await assert.rejects(staff.delete(printerPath), /returned 403/);
});

test("a manager cannot read or change another store's printers", async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const printer = await createPrinter(owner, otherStore);

  await assert.rejects(manager.get(`/printers?store=${otherStore.id}`), /returned 403/);
  await assert.rejects(createPrinter(manager, otherStore), /returned 403/);
  await assert.rejects(createPrinter(manager, store, { id: printer.id }), /returned 403/);
  await assert.rejects(manager.put(`/printers/${printer.id}`, { ...printer, storeId: store.id }), /returned 403/);
  await assert.rejects(manager.delete(`/printers/${printer.id}`), /returned 403/);
});
