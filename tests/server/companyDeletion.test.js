import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts.js';
import { createInvite } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const sendDeletion = (person, company, password = DEMO_PASSWORD) =>
  person.send('DELETE', `/companies/${company.id}`, { password });
const hasMedia = (company) => existsSync(path.join(server.mediaDirectory, company.id));

async function createTeamWithMedia() {
  const team = await createTeam(server);
  await server.mediaStorage.saveFile(`${team.company.id}/photos/photo.jpg`, Buffer.from('photo'));
  return team;
}

test("DELETE /companies/:id returns 403 to a manager and to another company's owner", async () => {
  const { company, manager } = await createTeam(server);
  const foreignTeam = await createTeam(server);

  assert.equal((await sendDeletion(manager, company)).status, 403);
  assert.equal((await sendDeletion(foreignTeam.owner, company)).status, 403);
});

test('DELETE /companies/:id with a wrong password returns 400 and deletes nothing', async () => {
  const { company, owner } = await createTeam(server);

  assert.equal((await sendDeletion(owner, company, 'wrong-password')).status, 400);
  assert.equal((await owner.get('/stores')).items.length, 2);
});

test("a deleted company's members keep their accounts", async () => {
  const { company, owner, staff } = await createTeam(server);

  await sendDeletion(owner, company);

  assert.deepEqual(await staff.get('/me'), { user: staff.user, memberships: [] });
});

test("a deleted company's invite gives no access before its rows are deleted", async () => {
  const { company, store, owner } = await createTeam(server);
  const { code } = await createInvite(owner, [store]);
  const invitee = await signUpUser(server.apiUrl);

  await sendDeletion(owner, company);
  await invitee.send('POST', '/invites/accept', { code });

  assert.deepEqual((await invitee.get('/me')).memberships, []);
});

test("deleting a company leaves another company's stores and media", async () => {
  const { company, owner } = await createTeamWithMedia();
  const foreignTeam = await createTeamWithMedia();

  await sendDeletion(owner, company);
  await server.runJobs();

  assert.equal((await foreignTeam.owner.get('/stores')).items.length, 2);
  assert.equal(hasMedia(foreignTeam.company), true);
});

test('media deletion is retried after a storage failure', async (context) => {
  const { company, owner } = await createTeamWithMedia();
  context.mock.method(server.logger, 'error', () => {});
  context.mock.method(server.mediaStorage, 'deleteDirectory', () => Promise.reject(new Error('EIO')));
  await sendDeletion(owner, company);
  await server.runJobs();
  assert.equal(hasMedia(company), true);

  context.mock.restoreAll();
  // The job queue schedules retries by the database's time, not the injected clock.
  await server.pool.query('SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())');
  await server.runJobs();

  assert.equal(hasMedia(company), false);
});
