import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { buildWindow, createRoutine, createSchedule, createTemplate } from '../../dev/demo/checklists.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function createTeamWithTemplate() {
  const team = await createTeam(server);
  return { ...team, template: await createTemplate(team.owner, team.company.id) };
}

async function createOwnerRoutine(fields) {
  const team = await createTeamWithTemplate();
  const routine = await createRoutine(team.owner, team.template, fields);
  const [schedule] = (await team.manager.get(`/schedules?store=${team.store.id}`)).items;
  return {
    ...team,
    routine,
    schedule,
    editRoutine: (changes, person = team.owner) => person.put(`/routines/${routine.id}`, { ...routine, ...changes }),
    editSchedule: (changes) => team.manager.put(`/schedules/${schedule.id}`, { ...schedule, ...changes }),
  };
}

const listRuns = async (person) => (await person.get('/runs?from=2026-01-01')).items;
const listSchedules = async (person, store) => (await person.get(`/schedules?store=${store.id}`)).items;
const listStarts = async (person) => (await listRuns(person)).map((run) => `${run.storeName} ${run.startAt}`).sort();
const listStartTimes = async (person, store) => (await listSchedules(person, store)).map(({ startTime }) => startTime);
const moveWindow = ({ windows: [window] }) => ({ windows: [{ ...window, startTime: '09:00', dueTime: '11:00' }] });

test("a routine creates a run per store and window, in each store's time zone", async () => {
  const { owner } = await createOwnerRoutine({
    windows: [buildWindow('08:00', '09:00'), buildWindow('14:00', '15:00')],
  });

  assert.deepEqual(await listStarts(owner), [
    'Centro 2026-03-02T11:00:00.000Z',
    'Centro 2026-03-02T17:00:00.000Z',
    'Manaus 2026-03-02T12:00:00.000Z',
    'Manaus 2026-03-02T18:00:00.000Z',
  ]);
});

test('one edit moves the run of every store', async () => {
  const { owner, routine, editRoutine } = await createOwnerRoutine();

  await editRoutine(moveWindow(routine));

  assert.deepEqual(await listStarts(owner), ['Centro 2026-03-02T12:00:00.000Z', 'Manaus 2026-03-02T13:00:00.000Z']);
});

test('one pause stops the runs of every store', async () => {
  const { owner, editRoutine } = await createOwnerRoutine();

  await editRoutine({ active: false });
  await server.runJobsAt('2026-03-03T07:00:00-03:00');

  assert.deepEqual(await listRuns(owner), []);
});

test('deleting a routine keeps a run whose window has opened', async () => {
  const { owner, routine } = await createOwnerRoutine();
  server.clock.setTime('2026-03-02T08:30:00-03:00');

  await owner.delete(`/routines/${routine.id}`);

  assert.deepEqual(await listStarts(owner), ['Centro 2026-03-02T11:00:00.000Z']);
});

test('a store that is removed from a routine and added again has one run', async () => {
  const { manager, otherStore, editRoutine } = await createOwnerRoutine();

  await editRoutine({ storeIds: [otherStore.id] });
  await editRoutine({ storeIds: null });

  assert.deepEqual(await listStarts(manager), ['Centro 2026-03-02T11:00:00.000Z']);
});

test('a routine of every store includes a store that is created later', async () => {
  const { owner, company } = await createOwnerRoutine();

  const newStore = await createStore(owner, company, { name: 'Sul' });

  assert.deepEqual(await listStartTimes(owner, newStore), ['08:00']);
});

for (const role of ['owner', 'manager']) {
  test(`a copied store gets the source store's routine, which its ${role} can still edit`, async () => {
    const team = await createTeamWithTemplate();
    const routine = await createRoutine(team[role], team.template, { storeIds: [team.store.id] });

    const newStore = await createStore(team.owner, team.company, { name: 'Sul', copyFromStoreId: team.store.id });

    assert.deepEqual(await listStartTimes(team.owner, newStore), ['08:00']);
    assert.equal((await downloadReplica(team[role])).get('routine', routine.id).isEditable, true);
  });
}

test('a monthly routine on day 30 runs on the last day of February', async () => {
  server.clock.setTime('2026-01-10T07:00:00-03:00');
  const { store } = await createOwnerRoutine({ monthDay: 30, monthInterval: 1 });

  await server.runJobsAt('2026-04-01T07:00:00-03:00');

  const { rows } = await server.pool.query('SELECT date FROM runs WHERE store_id = $1 ORDER BY date', [store.id]);
  assert.deepEqual(rows, [{ date: '2026-01-30' }, { date: '2026-02-28' }, { date: '2026-03-30' }]);
});

test('a routine creates no run before its startDate', async () => {
  const { manager } = await createOwnerRoutine({ startDate: '2026-03-04' });

  await server.runJobsAt('2026-03-04T07:00:00-03:00');

  assert.deepEqual(await listStarts(manager), ['Centro 2026-03-04T11:00:00.000Z']);
});

test("a store's own assignee outlasts an edit of the routine", async () => {
  const { manager, staff, routine, editRoutine, editSchedule } = await createOwnerRoutine();
  await editSchedule({ assigneeId: staff.user.id, assigneeRole: null });

  await editRoutine({ ...moveWindow(routine), assigneeRole: 'manager' });

  const [{ assigneeName, startAt }] = await listRuns(manager);
  assert.deepEqual([assigneeName, startAt], ['Ana Souza', '2026-03-02T12:00:00.000Z']);
});

test("a new round goes to the person who has all of the store's other rounds", async () => {
  const { manager, staff, routine, editRoutine, editSchedule } = await createOwnerRoutine();
  await editSchedule({ assigneeId: staff.user.id, assigneeRole: null });

  await editRoutine({ windows: [...routine.windows, buildWindow('14:00', '15:00')] });

  assert.deepEqual(
    (await listRuns(manager)).map((run) => run.assigneeName),
    ['Ana Souza', 'Ana Souza'],
  );
});

test("a store's own times outlast an edit of the routine", async () => {
  const { manager, store, routine, editRoutine, editSchedule } = await createOwnerRoutine({ allowStoreTimes: true });
  await editSchedule({ startTime: '07:30' });

  await editRoutine(moveWindow(routine));

  assert.deepEqual(await listStartTimes(manager, store), ['07:30']);
});

test("withdrawing allowStoreTimes restores the routine's times", async () => {
  const { manager, store, editRoutine, editSchedule } = await createOwnerRoutine({ allowStoreTimes: true });
  await editSchedule({ startTime: '07:30' });

  await editRoutine({ allowStoreTimes: false });

  assert.deepEqual(await listStartTimes(manager, store), ['08:00']);
});

for (const [action, sendRequest] of Object.entries({
  'pause it': ({ manager, editRoutine }) => editRoutine({ active: false }, manager),
  'delete it': ({ manager, routine }) => manager.delete(`/routines/${routine.id}`),
  'pause its schedule': ({ editSchedule }) => editSchedule({ active: false }),
  'delete its schedule': ({ manager, schedule }) => manager.delete(`/schedules/${schedule.id}`),
  "change its schedule's weekdays": ({ editSchedule }) => editSchedule({ weekdays: [0] }),
  "change its schedule's times without allowStoreTimes": ({ editSchedule }) => editSchedule({ dueTime: '23:00' }),
})) {
  test(`given an owner's routine of their store alone, a manager cannot ${action}`, async () => {
    const fixture = await createOwnerRoutine();
    await fixture.editRoutine({ storeIds: [fixture.store.id] });

    await assert.rejects(sendRequest(fixture), /403/);
  });
}

test("a manager receives only their own stores among a routine's storeIds", async () => {
  const { manager, store, otherStore, routine, editRoutine } = await createOwnerRoutine();

  await editRoutine({ storeIds: [store.id, otherStore.id] });

  assert.deepEqual((await downloadReplica(manager)).get('routine', routine.id).storeIds, [store.id]);
});

test("POST /routines rejects a duplicate of one store's schedule", async () => {
  const { owner, store, template } = await createTeamWithTemplate();
  await createSchedule(owner, template, store);

  await assert.rejects(createRoutine(owner, template), /409.*duplicate_schedule/);
});

test('POST /routines rejects a deleted template', async () => {
  const { owner, template } = await createTeamWithTemplate();
  await owner.delete(`/templates/${template.id}`);

  await assert.rejects(createRoutine(owner, template), /409.*template_deleted/);
});

test('a schedule that is extended to every store keeps its run and its assignee', async () => {
  const { owner, staff, store, template } = await createTeamWithTemplate();
  const { id, startTime, dueTime } = await createSchedule(owner, template, store, { assigneeId: staff.user.id });

  await createRoutine(owner, template, { windows: [{ id, startTime, dueTime }], adoptSchedules: true });

  const assignees = (await listRuns(owner)).map((run) => `${run.storeName}: ${run.assigneeName ?? run.assigneeRole}`);
  assert.deepEqual(assignees.sort(), ['Centro: Ana Souza', 'Manaus: staff']);
});

test("the audit log has a routine's changed values", async () => {
  const { owner, company, routine, editRoutine } = await createOwnerRoutine();

  await editRoutine({ ...moveWindow(routine), active: false });

  const [event] = (await owner.get(`/audit-events?company=${company.id}&subjectType=routine`)).items;
  assert.deepEqual(event.details.changes, [
    { field: 'windows', from: ['08:00–10:00'], to: ['09:00–11:00'] },
    { field: 'active', from: true, to: false },
  ]);
});

test("a weekly routine's audit event has no monthInterval", async () => {
  const { owner, company } = await createOwnerRoutine({ weekdays: [1] });

  const [event] = (await owner.get(`/audit-events?company=${company.id}&subjectType=routine`)).items;

  const recurrenceChanges = event.details.changes.filter(({ field }) => ['weekdays', 'monthInterval'].includes(field));
  assert.deepEqual(recurrenceChanges, [{ field: 'weekdays', from: null, to: [1] }]);
});

test("the audit log has a schedule's changed values", async () => {
  const { owner, company, editSchedule } = await createOwnerRoutine({ allowStoreTimes: true });

  await editSchedule({ dueTime: '12:00' });

  const [event] = (await owner.get(`/audit-events?company=${company.id}&subjectType=schedule`)).items;
  assert.deepEqual(event.details.changes, [{ field: 'dueTime', from: '10:00', to: '12:00' }]);
});
