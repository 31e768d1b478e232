import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PASSWORD } from '../../dev/demo/accounts.js';
import { buildAnswer, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createReplica, downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

const listIds = (records) => records.map((record) => record.id);

test('GET /sync without a cursor is a reset that starts with the profile', async () => {
  const { staff } = await createTeam(server);

  const { isReset, changes } = await staff.get('/sync');

  assert.equal(isReset, true);
  assert.deepEqual(changes[0], {
    type: 'profile',
    id: staff.user.id,
    record: { id: staff.user.id, ...(await staff.get('/me')) },
  });
});

test('GET /sync returns no change when nothing has changed', async () => {
  const { owner } = await createScheduledChecklist(server);
  const replica = await downloadReplica(owner);

  assert.deepEqual(await replica.sync(), { isReset: false, pageCount: 1, changes: [] });
});

test('GET /sync returns only the changed record', async () => {
  const { owner, manager, store } = await createScheduledChecklist(server);
  const replica = await downloadReplica(manager);

  const editedStore = await owner.put(`/stores/${store.id}`, { lat: -23.5, lng: -46.6, radiusM: 300 });

  assert.deepEqual((await replica.sync()).changes, [{ type: 'store', id: store.id, record: editedStore }]);
});

test('GET /sync returns a deleted record as null', async () => {
  const { owner, company } = await createTeam(server);
  const template = await createTemplate(owner, company.id);
  const replica = await downloadReplica(owner);

  await owner.delete(`/templates/${template.id}`);

  assert.deepEqual((await replica.sync()).changes, [{ type: 'template', id: template.id, record: null }]);
});

test('GET /sync returns the profile again when it changes', async () => {
  const { staff } = await createTeam(server);
  const replica = await downloadReplica(staff);
  const locale = staff.user.locale === 'en' ? 'pt-BR' : 'en';

  await staff.put('/me', { locale });
  await replica.sync();

  assert.equal(replica.get('profile', staff.user.id).user.locale, locale);
});

test('GET /sync does not mention a change in a store out of scope', async () => {
  const { owner, manager, otherStore } = await createTeam(server);
  const replica = await downloadReplica(manager);

  await owner.put(`/stores/${otherStore.id}`, { lat: -3.1, lng: -60, radiusM: 300 });

  assert.deepEqual((await replica.sync()).changes, []);
});

test('GET /sync delivers a transaction that commits after a later one was synced', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  const replica = await downloadReplica(owner);
  const client = await server.pool.connect();
  await client.query('BEGIN');
  await client.query('UPDATE stores SET version = 77 WHERE id = $1', [store.id]);
  await server.pool.query('UPDATE stores SET version = 78 WHERE id = $1', [otherStore.id]);
  await replica.sync();

  await client.query('COMMIT');
  client.release();
  const { changes } = await replica.sync();

  assert.deepEqual(listIds(changes), [store.id]);
});

test('a cursor can be used again', async () => {
  const { owner, company } = await createTeam(server);
  const { cursor } = await owner.get('/sync');
  const template = await createTemplate(owner, company.id);
  await owner.get(`/sync?cursor=${cursor}`);

  const { changes } = await owner.get(`/sync?cursor=${cursor}`);

  assert.deepEqual(listIds(changes), [template.id]);
});

test('?stores narrows the working set and keeps the list of stores whole', async () => {
  const { owner, template, otherStore } = await createScheduledChecklist(server);
  const otherSchedule = await createSchedule(owner, template, otherStore);

  const replica = await downloadReplica(owner, { stores: otherStore.id });

  assert.deepEqual(listIds(replica.list('schedule')), [otherSchedule.id]);
  assert.equal(replica.list('store').length, 2);
});

test('?stores does not widen the scope', async () => {
  const { owner, manager, template, otherStore } = await createScheduledChecklist(server);
  await createSchedule(owner, template, otherStore);

  const replica = await downloadReplica(manager, { stores: otherStore.id });

  assert.deepEqual(replica.list('schedule'), []);
});

async function addAnswers({ staff, template, runId }, batchCount) {
  for (let index = 0; index < batchCount; index++) {
    const answers = template.tasks.map((task) => buildAnswer(task, TEST_START_TIME, { value: 3 }));
    await staff.post(`/runs/${runId}/answers`, { answers });
  }
}

test('a large full download arrives in pages, each record once', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: Array(200).fill(NUMBER_TASK) });
  await addAnswers(checklist, 6);

  const { pageCount, changes } = await createReplica(checklist.manager).sync();

  assert.ok(pageCount > 1);
  assert.equal(changes.filter((change) => change.type === 'answer').length, 1200);
});

test('many changes arrive in pages', async () => {
  const checklist = await createScheduledChecklist(server, { tasks: Array(200).fill(NUMBER_TASK) });
  const replica = await downloadReplica(checklist.manager);
  await addAnswers(checklist, 6);

  const { isReset, pageCount } = await replica.sync();

  assert.deepEqual([isReset, pageCount > 1, replica.list('answer').length], [false, true, 1200]);
});

const RESET_CAUSES = {
  'a change of role': ({ owner, manager, store }) =>
    owner.put(`/members/${manager.member.id}`, { role: 'staff', storeIds: [store.id] }),
  'a change of stores': ({ owner, manager, store, otherStore }) =>
    owner.put(`/members/${manager.member.id}`, { role: 'manager', storeIds: [store.id, otherStore.id] }),
  "a change of a store's name": ({ owner, store }) => owner.put(`/stores/${store.id}`, { name: 'Sé' }),
  "the deletion of a colleague's account": ({ staff }) => staff.delete('/me', { password: DEMO_PASSWORD }),
  '8 days without a sync': () => server.clock.setTime('2026-03-10T10:00:00.000Z'),
  // pg_restore creates each table again, with a new OID.
  'a restore': () =>
    server.pool.query(`
      ALTER TABLE sync.changes RENAME TO replaced_changes;
      CREATE TABLE sync.changes (LIKE sync.replaced_changes INCLUDING ALL);
      DROP TABLE sync.replaced_changes`),
};

for (const [cause, applyCause] of Object.entries(RESET_CAUSES)) {
  test(`GET /sync is a reset after ${cause}`, async () => {
    const team = await createTeam(server);
    const replica = await downloadReplica(team.manager);

    await applyCause(team);

    assert.equal((await replica.sync()).isReset, true);
  });
}

test('GET /sync is a reset for a cursor that the server did not issue', async () => {
  const { staff } = await createTeam(server);

  assert.equal((await staff.get('/sync?cursor=abc')).isReset, true);
});

test('the daily job deletes only the changes that no valid cursor needs', async () => {
  const { company, store, otherStore } = await createTeam(server);
  const setAge = (storeId, age) =>
    server.pool.query('UPDATE sync.changes SET changed_at = now() - $2::interval WHERE store_id = $1', [storeId, age]);
  await setAge(store.id, '9 days');
  await setAge(otherStore.id, '11 days');

  await server.runJobs();

  const { rows } = await server.pool.query(
    'SELECT DISTINCT store_id AS id FROM sync.changes WHERE company_id = $1 AND store_id IS NOT NULL',
    [company.id],
  );
  assert.deepEqual(listIds(rows), [store.id]);
});
