import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { createCodeMember, DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts.js';
import { uploadCertificate } from '../../dev/demo/invoices.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { createInvite, listStoreNames } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const SIX_DAYS_LATER = '2026-03-08T10:00:00Z';
const AFTER_SEVEN_DAYS = '2026-03-09T10:01:00Z';
const server = await setUpTestServer();

const sendDeletion = (person, company, password = DEMO_PASSWORD) =>
  person.send('DELETE', `/companies/${company.id}`, { password });
const sendRestore = (person, company) => person.send('POST', `/companies/${company.id}/restore`);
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

  const { user, memberships, restorableCompanies } = await staff.get('/me');
  assert.deepEqual([user, memberships, restorableCompanies], [staff.user, [], []]);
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
  await server.runJobsAt(AFTER_SEVEN_DAYS);

  assert.equal((await foreignTeam.owner.get('/stores')).items.length, 2);
  assert.equal(hasMedia(foreignTeam.company), true);
});

test('media deletion is retried after a storage failure', async (context) => {
  const { company, owner } = await createTeamWithMedia();
  context.mock.method(server.logger, 'error', () => {});
  context.mock.method(server.mediaStorage, 'deleteDirectory', () => Promise.reject(new Error('EIO')));
  await sendDeletion(owner, company);
  await server.runJobsAt(AFTER_SEVEN_DAYS);
  assert.equal(hasMedia(company), true);

  context.mock.restoreAll();
  // The job queue schedules retries by the database's time, not the injected clock.
  await server.pool.query('SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())');
  await server.runJobs();

  assert.equal(hasMedia(company), false);
});

test('DELETE /companies/:id without a password returns 400', async () => {
  const { company, owner } = await createTeam(server);

  assert.equal((await owner.send('DELETE', `/companies/${company.id}`)).status, 400);
});

test("a deleted company's owner loses access at once, and sees until when it can be restored", async () => {
  const { company, store, owner } = await createTeam(server);

  await sendDeletion(owner, company);

  assert.equal((await owner.send('GET', `/runs?store=${store.id}`)).status, 403);
  assert.match((await owner.get('/me')).restorableCompanies[0].restorableUntil, /^2026-03-09T10:00/);
});

test('a company that is restored after 6 days has its members, stores and media', async () => {
  const { company, owner, staff } = await createTeamWithMedia();
  await sendDeletion(owner, company);
  await server.runJobsAt(SIX_DAYS_LATER);

  await sendRestore(owner, company);
  await server.runJobsAt(AFTER_SEVEN_DAYS);

  assert.deepEqual([await listStoreNames(staff), hasMedia(company)], [['Centro'], true]);
});

test('a store that was deleted before its company stays deleted after a restore', async () => {
  const { company, otherStore, owner } = await createTeam(server);
  await owner.delete(`/stores/${otherStore.id}`);
  await sendDeletion(owner, company);

  await sendRestore(owner, company);

  assert.deepEqual(await listStoreNames(owner), ['Centro']);
});

test('a manager cannot restore a company', async () => {
  const { company, owner, manager } = await createTeam(server);
  await sendDeletion(owner, company);

  assert.equal((await sendRestore(manager, company)).status, 403);
});

test('a company cannot be restored after 7 days', async () => {
  const { company, owner } = await createTeam(server);
  await sendDeletion(owner, company);

  server.clock.setTime(AFTER_SEVEN_DAYS);

  assert.equal((await sendRestore(owner, company)).status, 403);
});

test('a deleted company is erased without the 7 days once its only owner deletes their account', async () => {
  const { company, owner } = await createTeamWithMedia();
  await sendDeletion(owner, company);

  await owner.delete('/me', { password: DEMO_PASSWORD });
  await server.runJobs();

  assert.equal(hasMedia(company), false);
});

test('a restored company has no run or notification for the time in which it was deleted', async () => {
  const { company, owner, manager } = await createScheduledChecklist(server);
  await sendDeletion(owner, company);
  await server.runJobs();
  await server.runJobsAt('2026-03-02T20:00:00Z');
  await server.runJobsAt(SIX_DAYS_LATER);

  await sendRestore(owner, company);
  await server.runJobs();

  assert.deepEqual(
    (await owner.get('/runs?from=2026-03-01')).items.map((run) => run.date),
    ['2026-03-08'],
  );
  assert.deepEqual((await manager.get('/notifications')).items, []);
});

test('a run that was open at the deletion is not missed after a restore on the next day', async () => {
  const { company, owner } = await createScheduledChecklist(server, { startTime: '06:00' });
  await sendDeletion(owner, company);
  await server.runJobs();
  server.clock.setTime('2026-03-03T10:00:00Z');

  await sendRestore(owner, company);
  await server.runJobs();

  assert.deepEqual(
    (await owner.get('/runs?from=2026-03-01')).items.map(({ date, status }) => [date, status]),
    [['2026-03-03', 'pending']],
  );
});

test('erasing a company erases the names of its staff without an e-mail address', async () => {
  const { company, store, owner } = await createTeam(server);
  await createCodeMember(owner, [store], { name: 'Zuleica Brandão' });
  await sendDeletion(owner, company);

  await server.runJobsAt(AFTER_SEVEN_DAYS);

  assert.deepEqual(await listTablesContaining(server, ['Zuleica']), []);
});

test("a company that is restored before the due time has today's run again", async () => {
  const { company, store, owner, staff } = await createScheduledChecklist(server);
  await sendDeletion(owner, company);
  await server.runJobs();

  await sendRestore(owner, company);
  await server.runJobs();

  assert.deepEqual(
    (await staff.get(`/runs?store=${store.id}`)).items.map((run) => run.status),
    ['pending'],
  );
});

test("a deleted company's queued invites and alerts are not sent", async () => {
  const { company, owner, manager, staff, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });

  await sendDeletion(owner, company);
  await server.runJobs();

  assert.deepEqual(
    server.mailer.sentEmails.filter(({ to }) => to === manager.user.email),
    [],
  );
});

test('SEFAZ is not polled while a company is deleted, and is polled again after its restore', async (context) => {
  const { company, store, owner } = await createTeam(server);
  await owner.put(`/stores/${store.id}`, { taxId: company.taxId });
  await uploadCertificate(owner, company);
  const fetchBatch = context.mock.method(server.invoiceSource, 'fetchBatch');
  await sendDeletion(owner, company);
  await server.runJobsAt(SIX_DAYS_LATER);
  assert.equal(fetchBatch.mock.callCount(), 0);

  await sendRestore(owner, company);
  await server.runJobs();

  assert.equal(fetchBatch.mock.callCount(), 1);
});
