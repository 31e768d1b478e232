import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSchedule, createTemplate } from '../../dev/demo/checklists.js';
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
    [{ name: 'Sé', previousName: 'Centro', changedFields: ['name'] }],
  );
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
