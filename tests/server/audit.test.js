import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { formatInstant } from '@prumo/domain/time';
import { buildTasks, CHECK_TASK, createSchedule, createTemplate } from '../../dev/demo/checklists.js';
import { createInvite, setAccess } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const getAuditPage = ({ owner, company }, query = '') => owner.get(`/audit-events?company=${company.id}&${query}`);

test('GET /audit-events returns 403 for a manager', async () => {
  const { manager, company } = await createTeam(server);

  assert.equal((await manager.send('GET', `/audit-events?company=${company.id}`)).status, 403);
});

test('a change of access names its author, member and stores', async () => {
  const team = await createTeam(server);
  await setAccess(team.owner, team.staff.member, 'manager', [team.otherStore]);

  const [event] = (await getAuditPage(team)).items;

  assert.deepEqual(
    [event.byUserName, event.subjectName, event.addedStoreNames, event.removedStoreNames],
    ['Olívia Prado', 'Ana Souza', ['Manaus'], ['Centro']],
  );
});

test('a schedule event names its template and store', async () => {
  const team = await createTeam(server);
  await createSchedule(team.manager, await createTemplate(team.manager, team.company.id), team.store);

  const [event] = (await getAuditPage(team)).items;

  assert.deepEqual([event.subjectType, event.subjectName, event.storeName], ['schedule', 'Abertura', 'Centro']);
});

test('a replayed store edit is recorded once, with the fields that changed', async () => {
  const team = await createTeam(server);
  const edit = { name: 'Sé', timezone: 'America/Sao_Paulo', writeId: randomUUID(), baseVersion: 1 };
  await team.owner.put(`/stores/${team.store.id}`, edit);
  await team.owner.put(`/stores/${team.store.id}`, edit);

  const events = (await getAuditPage(team)).items.filter((event) => event.action === 'updated');

  assert.deepEqual(
    events.map((event) => event.details),
    [{ name: 'Sé', changes: [{ field: 'name', from: 'Centro', to: 'Sé' }] }],
  );
});

async function getTimesOfEdit(actedAt, buildPath) {
  const team = await createTeam(server);
  const schedule = await createSchedule(team.owner, await createTemplate(team.owner, team.company.id), team.store);
  server.clock.setTime('2026-03-02T14:50:00Z');
  await team.owner.put(buildPath(schedule), { ...schedule, name: 'Sé', active: false, actedAt });
  const [event] = (await getAuditPage(team)).items;
  return [event.actedAt, event.createdAt].map((instant) => formatInstant(instant, 'UTC', 'MM-DD HH:mm'));
}

test('an event has the actedAt of its request and the time of receipt', async () => {
  const times = await getTimesOfEdit('2026-03-02T11:40:00Z', ({ storeId }) => `/stores/${storeId}`);

  assert.deepEqual(times, ['03-02 11:40', '03-02 14:50']);
});

test('a schedule event has the actedAt of its request', async () => {
  const [actedAt] = await getTimesOfEdit('2026-03-02T11:40:00Z', ({ id }) => `/schedules/${id}`);

  assert.equal(actedAt, '03-02 11:40');
});

test("an event's actedAt is never after its receipt", async () => {
  const [actedAt] = await getTimesOfEdit('2026-03-09T11:40:00Z', ({ storeId }) => `/stores/${storeId}`);

  assert.equal(actedAt, '03-02 14:50');
});

test('GET /audit-events pages one subject type from newest to oldest', async () => {
  const team = await createTeam(server);

  const firstPage = await getAuditPage(team, 'subjectType=store&limit=1');
  const secondPage = await getAuditPage(team, `subjectType=store&limit=1&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [firstPage.items[0].subjectName, secondPage.items[0].subjectName, secondPage.nextCursor],
    ['Manaus', 'Centro', null],
  );
});

test('GET /audit-events returns 400 for a cursor beyond the id range', async () => {
  await assert.rejects(getAuditPage(await createTeam(server), 'cursor=1e30'), /returned 400/);
});

test("stored events hold no person's name or e-mail address", async () => {
  const { owner, staff, store } = await createTeam(server);
  await owner.delete(`/invites/${(await createInvite(owner, [store])).id}`);
  await owner.delete(`/members/${staff.member.id}`);

  const { rows } = await server.pool.query('SELECT * FROM audit_events');

  assert.doesNotMatch(JSON.stringify(rows), /@|Souza|Prado/);
});

test('a change of role is recorded with both roles', async () => {
  const team = await createTeam(server);
  await setAccess(team.owner, team.staff.member, 'manager', [team.store]);

  const [event] = (await getAuditPage(team)).items;

  assert.deepEqual(event.details.changes, [{ field: 'role', from: 'staff', to: 'manager' }]);
});

test("an event gives the name of a schedule's assignee", async () => {
  const team = await createTeam(server);
  const assigneeId = team.staff.user.id;
  const template = await createTemplate(team.owner, team.company.id);
  await createSchedule(team.owner, template, team.store, { assigneeId, assigneeRole: null });

  const [event] = (await getAuditPage(team)).items;

  assert.deepEqual(event.namesById, { [assigneeId]: 'Ana Souza' });
});

async function listChangesOfTaskEdit(editTasks) {
  const team = await createTeam(server);
  const template = await createTemplate(team.owner, team.company.id);
  const tasks = editTasks(template.tasks).map((task, order) => ({ ...task, order }));
  await team.owner.put(`/templates/${template.id}`, { ...template, tasks });
  return (await getAuditPage(team)).items[0].details.changes;
}

test("a template edit records a task's limit before and after", async () => {
  const changes = await listChangesOfTaskEdit(([photoTask, numberTask]) => [photoTask, { ...numberTask, max: 8 }]);

  assert.deepEqual(changes, [{ taskTitle: 'Geladeira 1', field: 'max', from: 5, to: 8 }]);
});

test('a template edit records removed and added tasks', async () => {
  const changes = await listChangesOfTaskEdit(([photoTask]) => [...buildTasks([CHECK_TASK]), photoTask]);

  assert.deepEqual(changes, [
    { field: 'task', from: 'Geladeira 1', to: null },
    { field: 'task', from: null, to: 'Gás conferido' },
  ]);
});

test('a template edit records a new order of its tasks', async () => {
  const [{ field, to }] = await listChangesOfTaskEdit((tasks) => tasks.toReversed());

  assert.deepEqual([field, to], ['taskOrder', ['Geladeira 1', 'Bancadas higienizadas']]);
});
