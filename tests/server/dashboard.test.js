import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { createSchedule, finishRun } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

async function listStoreValues(person, fieldName) {
  return (await person.get('/dashboard')).stores.map((store) => store[fieldName]);
}

async function getCountsAt(manager, now) {
  server.clock.setTime(now);
  const [store] = (await manager.get('/dashboard')).stores;
  return {
    done: store.doneCount,
    late: store.lateCount,
    pending: store.pendingCount,
    percent: store.completionPercent,
  };
}

test('GET /dashboard returns zero counts for a store without runs', async () => {
  const { manager } = await createTeam(server);

  assert.deepEqual(await getCountsAt(manager, TEST_START_TIME), { done: 0, late: 0, pending: 0, percent: 0 });
});

test('GET /dashboard counts done, late and pending runs', async () => {
  const { manager, staff, template, store, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await createSchedule(manager, template, store);
  await createSchedule(manager, template, store, { dueTime: '18:00' });
  await finishRun(staff, runId, TEST_START_TIME, { answers: [buildFirstAnswer({ value: 4 })] });

  const counts = await getCountsAt(manager, '2026-03-02T10:01:00-03:00');

  assert.deepEqual(counts, { done: 1, late: 1, pending: 1, percent: 33 });
});

test('GET /dashboard counts a run in progress as pending', async () => {
  const { manager, staff, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 4 })] });

  assert.deepEqual(await listStoreValues(manager, 'pendingCount'), [1]);
});

test('GET /dashboard leaves out a cancelled run', async () => {
  const { manager, schedule } = await createScheduledChecklist(server);
  await manager.delete(`/schedules/${schedule.id}`);

  assert.deepEqual(await listStoreValues(manager, 'runCount'), [0]);
});

test("GET /dashboard leaves out yesterday's missed run", async () => {
  const { manager } = await createScheduledChecklist(server, { weekdays: [1] });
  server.clock.setTime('2026-03-03T00:00:00-03:00');

  assert.deepEqual(await listStoreValues(manager, 'runCount'), [0]);
});

test('GET /dashboard counts an overnight run as pending at 00:30 and late at 02:01', async () => {
  const { manager } = await createScheduledChecklist(server, { weekdays: [1], startTime: '23:00', dueTime: '02:00' });

  assert.equal((await getCountsAt(manager, '2026-03-03T00:30:00-03:00')).pending, 1);
  assert.equal((await getCountsAt(manager, '2026-03-03T02:01:00-03:00')).late, 1);
});

test('GET /dashboard shows each store on its own local day', async () => {
  const { owner } = await createTeam(server);
  server.clock.setTime('2026-03-03T00:30:00-03:00');

  assert.deepEqual(await listStoreValues(owner, 'date'), ['2026-03-03', '2026-03-02']);
});

test('GET /dashboard puts a store with a late run first', async () => {
  const { owner, template, otherStore } = await createScheduledChecklist(server, { dueTime: '18:00' });
  await createSchedule(owner, template, otherStore);
  server.clock.setTime('2026-03-02T12:00:00-03:00');

  assert.deepEqual(await listStoreValues(owner, 'name'), ['Manaus', 'Centro']);
});

test('GET /dashboard still counts an open alert days later', async () => {
  const { manager, staff, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });
  server.clock.setTime('2026-03-09T12:00:00-03:00');

  assert.deepEqual(await listStoreValues(manager, 'openAlertCount'), [1]);
});

test('GET /dashboard shows a manager only their stores', async () => {
  const { manager } = await createTeam(server);

  assert.deepEqual(await listStoreValues(manager, 'name'), ['Centro']);
});

test('GET /dashboard returns 403 for staff', async () => {
  const { staff } = await createTeam(server);

  assert.equal((await staff.send('GET', '/dashboard')).status, 403);
});

test('GET /dashboard runs as many queries for 200 stores as for 2', async (context) => {
  const { owner, company } = await createTeam(server);
  const { mock: queries } = context.mock.method(server.pool, 'query');
  await owner.get('/dashboard');
  const twoStoreQueryCount = queries.callCount();
  for (let number = 3; number <= 200; number += 1) await createStore(owner, company, { name: `Loja ${number}` });
  queries.resetCalls();

  const { stores } = await owner.get('/dashboard');

  assert.equal(stores.length, 200);
  assert.equal(queries.callCount(), twoStoreQueryCount);
});
