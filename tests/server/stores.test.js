import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { createProduct } from '../../dev/demo/inventory.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { listStoreNames } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function listRunDates(person, store) {
  const { items } = await person.get(`/runs?store=${store.id}&from=2026-03-01&to=2026-03-31`);
  return items.map((run) => run.date).sort();
}

async function advanceToDate(date) {
  await server.runJobsAt(`${date}T10:00:00Z`);
}

test('an owner edits the company', async () => {
  const { owner, company } = await createTeam(server);

  await owner.put(`/companies/${company.id}`, { name: 'Sabor', taxId: '11.222.333/0002-62' });

  const [{ name, taxId, version }] = (await owner.get('/companies')).items;
  assert.deepEqual({ name, taxId, version }, { name: 'Sabor', taxId: '11222333000262', version: 2 });
});

test('a manager cannot edit the company', async () => {
  const { manager, company } = await createTeam(server);

  assert.equal((await manager.send('PUT', `/companies/${company.id}`, { name: 'Sabor' })).status, 403);
});

test('PUT /stores/:id keeps the fields that it omits', async () => {
  const { manager, store } = await createTeam(server);
  await manager.put(`/stores/${store.id}`, { lat: -23.5, lng: -46.6, closedDates: ['2026-12-25'] });

  const { name, lat, closedDates } = await manager.put(`/stores/${store.id}`, { name: 'Sé' });

  assert.deepEqual({ name, lat, closedDates }, { name: 'Sé', lat: -23.5, closedDates: ['2026-12-25'] });
});

test('a manager cannot edit a store out of scope', async () => {
  const { manager, otherStore } = await createTeam(server);

  assert.equal((await manager.send('PUT', `/stores/${otherStore.id}`, { name: 'Sé' })).status, 403);
});

test("a manager cannot change their store's CNPJ", async () => {
  const { manager, store } = await createTeam(server);

  const response = await manager.send('PUT', `/stores/${store.id}`, { taxId: '11222333000262' });

  assert.equal(response.status, 403);
  assert.equal((await manager.get('/stores')).items[0].taxId, null);
});

test('PUT /stores/:id returns 409 for a stale baseVersion', async () => {
  const { owner, manager, store } = await createTeam(server);
  await owner.put(`/stores/${store.id}`, { name: 'Sé', baseVersion: 1 });

  const response = await manager.send('PUT', `/stores/${store.id}`, { name: 'Luz', baseVersion: 1 });

  assert.equal(response.body.error.code, 'stale_edit');
});

for (const fields of [
  { name: ' ' },
  { timezone: 'Brasília' },
  { lat: -23.5 },
  { lat: null, lng: -46.6 },
  { radiusM: 0 },
  { closedDates: ['2026-02-30'] },
]) {
  test(`PUT /stores/:id returns 400 for ${JSON.stringify(fields)}`, async () => {
    const { owner, store } = await createTeam(server);

    assert.equal((await owner.send('PUT', `/stores/${store.id}`, fields)).status, 400);
  });
}

test('a date that is closed in advance has no runs', async () => {
  const { manager, store } = await createScheduledChecklist(server);

  await manager.put(`/stores/${store.id}`, { closedDates: ['2026-03-03'] });
  await advanceToDate('2026-03-04');

  assert.deepEqual(await listRunDates(manager, store), ['2026-03-02', '2026-03-04']);
});

test("a new time zone moves the due time of today's run", async () => {
  const { manager, store } = await createScheduledChecklist(server);

  await manager.put(`/stores/${store.id}`, { timezone: 'America/Manaus' });

  assert.equal((await manager.get(`/runs?store=${store.id}`)).items[0].dueAt, '2026-03-02T14:00:00.000Z');
});

test('a manager cannot delete their store', async () => {
  const { manager, store } = await createTeam(server);

  assert.equal((await manager.send('DELETE', `/stores/${store.id}`)).status, 403);
});

test('a deleted store moves from GET /stores to GET /deleted-stores', async () => {
  const { owner, company, store } = await createTeam(server);

  await owner.delete(`/stores/${store.id}`);

  assert.deepEqual(await listStoreNames(owner), ['Manaus']);
  assert.equal((await owner.get(`/deleted-stores?company=${company.id}`)).items[0].name, 'Centro');
});

test('a replayed DELETE /stores/:id returns 204', async () => {
  const { owner, store } = await createTeam(server);
  await owner.delete(`/stores/${store.id}`);

  assert.equal((await owner.send('DELETE', `/stores/${store.id}`)).status, 204);
});

test('a deleted store keeps its past runs and gets no new ones', async () => {
  const { owner, store } = await createScheduledChecklist(server);
  await advanceToDate('2026-03-03');

  await owner.delete(`/stores/${store.id}`);
  await advanceToDate('2026-03-05');

  assert.deepEqual(await listRunDates(owner, store), ['2026-03-02']);
});

test("a deleted store's manager cannot read it", async () => {
  const { owner, manager, store } = await createTeam(server);

  await owner.delete(`/stores/${store.id}`);

  assert.equal((await manager.send('GET', `/runs?store=${store.id}`)).status, 403);
});

test("a copied store gets the schedules, with a person's given to their role", async () => {
  const { owner, company, store } = await createScheduledChecklist(server);

  const newStore = await createStore(owner, company, { name: 'Moema', copyFromStoreId: store.id });

  const { items } = await owner.get(`/schedules?store=${newStore.id}`);
  assert.deepEqual(
    items.map((schedule) => [schedule.assigneeRole, schedule.dueTime]),
    [['staff', '10:00']],
  );
});

test('a copied store gets the items that only the source stocks', async () => {
  const { owner, manager, company, store } = await createTeam(server);
  await createProduct(manager, company, { name: 'Tucupi' });

  const newStore = await createStore(owner, company, { name: 'Moema', copyFromStoreId: store.id });

  const { items } = await owner.get(`/products?store=${newStore.id}`);
  assert.deepEqual(
    items.map((product) => [product.name, product.isStocked]),
    [['Tucupi', true]],
  );
});

test('a replayed POST /stores copies nothing twice', async () => {
  const { owner, company, store } = await createScheduledChecklist(server);
  const fields = { id: randomUUID(), name: 'Moema', copyFromStoreId: store.id };

  await Promise.all([createStore(owner, company, fields), createStore(owner, company, fields)]);

  assert.equal((await owner.get(`/schedules?store=${fields.id}`)).items.length, 1);
});

test("POST /stores returns 403 for another company's copyFromStoreId", async () => {
  const { owner, company } = await createTeam(server);
  const foreignTeam = await createTeam(server);

  await assert.rejects(createStore(owner, company, { copyFromStoreId: foreignTeam.store.id }), /returned 403/);
});
