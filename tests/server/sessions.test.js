import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@prumo/domain/time';
import { createCompany, DEMO_PASSWORD, signInAgain, signUpUser } from '../../dev/demo/accounts.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createInvite, listStoreNames } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

/** Removes the team's manager, who then signs in on a new device and rejoins as an owner. Returns that new session. */
async function removeAndReinviteManager({ owner, manager, store }) {
  await owner.delete(`/members/${manager.member.id}`);
  const newSession = await signInAgain(manager);
  await newSession.post('/invites/accept', await createInvite(owner, [store], { role: 'owner' }));
  return newSession;
}

test('a session expires after 90 idle days', async () => {
  const person = await signUpUser(server.apiUrl);

  server.clock.advanceTime(90 * DAY_MS);

  assert.equal((await person.send('GET', '/me')).body.error.code, 'unauthorized');
});

test('using a session restarts its 90 days', async () => {
  const person = await signUpUser(server.apiUrl);
  server.clock.advanceTime(89 * DAY_MS);
  await person.get('/me');

  server.clock.advanceTime(89 * DAY_MS);
  await server.runJobs();

  assert.equal((await person.send('GET', '/me')).status, 200);
});

test('a device that returns after a year still learns that its account was deleted', async () => {
  const person = await signUpUser(server.apiUrl);
  await (await signInAgain(person)).delete('/me', { password: DEMO_PASSWORD });

  await server.runJobsAt('2027-03-02T10:00:00Z');

  assert.equal((await person.send('GET', '/me')).body.error.code, 'account_deleted');
});

test('a session from after a removal opens the company when its user rejoins', async () => {
  const newSession = await removeAndReinviteManager(await createTeam(server));

  assert.deepEqual(await listStoreNames(newSession), ['Centro', 'Manaus']);
});

test('a session from before a removal ends when its user rejoins', async () => {
  const team = await createTeam(server);

  await removeAndReinviteManager(team);

  assert.equal((await team.manager.send('GET', '/stores')).status, 401);
});

test('a session from before a removal keeps only its other company when its user rejoins', async () => {
  const team = await createTeam(server);
  await createCompany(team.manager, { name: 'Café Lima' });

  await removeAndReinviteManager(team);

  const { memberships, hasRevokedMembership } = await team.manager.get('/me');
  assert.deepEqual([memberships.map(({ companyName }) => companyName), hasRevokedMembership], [['Café Lima'], true]);
});

test('a session from before a removal reads nothing of that company through the routes without a scope', async () => {
  const checklist = await createScheduledChecklist(server);
  const { manager, staff, company, store, runId, buildFirstAnswer } = checklist;
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });
  await createCompany(manager, { name: 'Café Lima' });

  await removeAndReinviteManager(checklist);

  for (const path of ['/me', '/companies', '/stores', '/notifications', '/sync']) {
    assert.doesNotMatch(JSON.stringify(await manager.get(path)), new RegExp(`${company.id}|${store.id}`), path);
  }
  await assert.rejects(createCompany(manager, { id: company.id }), /returned 403/);
});
