import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createCompany, DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { queryRows } from '../../server/database/rows.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const ERASED_POSITION = { lat: null, lng: null, accuracyM: null, distanceM: null };

const sendDeletion = (person, password = DEMO_PASSWORD) => person.send('DELETE', '/me', { password });

const readStoredPositions = ({ user }) =>
  queryRows(server.pool, 'SELECT lat, lng, accuracy_m, distance_m FROM answers WHERE by_user_id = $1', [user.id]);

async function createAnsweredRun() {
  const checklist = await createScheduledChecklist(server);
  await checklist.owner.put(`/stores/${checklist.store.id}`, { lat: -23.551, lng: -46.63, radiusM: 200 });
  const answer = checklist.buildFirstAnswer({ value: 4, lat: -23.55, lng: -46.63, accuracyM: 12 });
  await checklist.staff.post(`/runs/${checklist.runId}/answers`, { answers: [answer] });
  return { ...checklist, getAnswer: async () => (await checklist.manager.get(`/runs/${checklist.runId}`)).answers[0] };
}

test('DELETE /me with a wrong password returns 400 and keeps the session', async () => {
  const person = await signUpUser(server.apiUrl);

  const { status, body } = await sendDeletion(person, 'wrong-password');

  assert.deepEqual([status, body.error.code], [400, 'wrong_password']);
  assert.equal((await person.send('GET', '/me')).status, 200);
});

test('after DELETE /me neither the token nor the password works', async () => {
  const person = await signUpUser(server.apiUrl);

  await sendDeletion(person);

  const credentials = { email: person.user.email, password: DEMO_PASSWORD };
  assert.equal((await person.send('GET', '/me')).status, 401);
  assert.equal((await server.anonymous.send('POST', '/auth/login', credentials)).status, 401);
});

async function signInAgain({ user }) {
  const { token } = await server.anonymous.post('/auth/login', { email: user.email, password: DEMO_PASSWORD });
  return createApiClient(server.apiUrl, token);
}

test('after DELETE /me each session of the account gets account_deleted with its userId', async () => {
  const person = await signUpUser(server.apiUrl);
  const sessions = [person, await signInAgain(person)];

  await sendDeletion(person);

  for (const session of sessions) {
    const { code, details } = (await session.send('GET', '/me')).body.error;
    assert.deepEqual([code, details], ['account_deleted', { userId: person.user.id }]);
  }
});

test('a session that ended before DELETE /me gets unauthorized', async () => {
  const person = await signUpUser(server.apiUrl);
  const endedSession = await signInAgain(person);
  await endedSession.post('/auth/logout');

  await sendDeletion(person);

  assert.equal((await endedSession.send('GET', '/me')).body.error.code, 'unauthorized');
});

test("a deleted account's e-mail address signs up again with no membership", async () => {
  const { staff } = await createTeam(server);
  await sendDeletion(staff);

  const newAccount = await signUpUser(server.apiUrl, { email: staff.user.email });

  assert.deepEqual((await newAccount.get('/me')).memberships, []);
});

test('a reading stays, by "former member" and without coordinates, before any job runs', async () => {
  const { staff, getAnswer } = await createAnsweredRun();

  await sendDeletion(staff);

  const { value, byUserName, lat, lng, accuracyM, distanceM } = await getAnswer();
  assert.deepEqual([value, byUserName], [4, 'former member']);
  assert.deepEqual({ lat, lng, accuracyM, distanceM }, ERASED_POSITION);
});

test('the coordinates of a deleted account are erased also when no job runs for a week', async () => {
  const { staff } = await createAnsweredRun();
  await sendDeletion(staff);

  await server.runJobsAt('2026-03-09T10:00:00Z');

  assert.deepEqual(await readStoredPositions(staff), [ERASED_POSITION]);
});

test("DELETE /me keeps the coordinates of a colleague's answer", async () => {
  const { owner, store, getAnswer } = await createAnsweredRun();

  await sendDeletion(await addMember(owner, 'staff', [store]));
  await server.runJobs();

  assert.equal((await getAnswer()).lat, -23.55);
});

test('a job removes coordinates that were committed just after the deletion', async () => {
  const { staff } = await createAnsweredRun();
  await sendDeletion(staff);
  await server.runJobs();
  await server.pool.query('UPDATE answers SET lat = -23.55, lng = -46.63 WHERE by_user_id = $1', [staff.user.id]);

  await server.runJobs();

  assert.deepEqual(await readStoredPositions(staff), [ERASED_POSITION]);
});

test("a deleted account's schedules pass to its role", async () => {
  const { staff, manager, store } = await createScheduledChecklist(server);

  await sendDeletion(staff);

  const [{ assigneeId, assigneeRole }] = (await manager.get(`/schedules?store=${store.id}`)).items;
  assert.deepEqual([assigneeId, assigneeRole], [null, 'staff']);
});

test("DELETE /me removes the user's notifications", async () => {
  const { staff, manager, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });
  const countNotifications = async () =>
    (await server.pool.query('SELECT FROM notifications WHERE user_id = $1', [manager.user.id])).rowCount;
  assert.equal(await countNotifications(), 1);

  await sendDeletion(manager);
  await server.runJobs();

  assert.equal(await countNotifications(), 0);
});

test('DELETE /me revokes the invites that the user issued', async () => {
  const { manager, company, store } = await createTeam(server);
  const invitee = await signUpUser(server.apiUrl);
  const invite = { companyId: company.id, email: invitee.user.email, role: 'staff', storeIds: [store.id] };
  const { code } = await manager.post('/invites', invite);

  await sendDeletion(manager);

  assert.equal((await invitee.send('POST', '/invites/accept', { code })).body.error.code, 'invalid_code');
});

test("an SMTP rejection that quotes the recipient leaves no trace of a deleted account's address", async (context) => {
  const person = await signUpUser(server.apiUrl);
  context.mock.method(server.mailer, 'sendEmail', async ({ to }) => {
    if (to === person.user.email) throw new Error(`550 <${to}>: mailbox unavailable`);
  });
  context.mock.method(server.logger, 'error', () => {});
  await server.anonymous.post('/auth/password-reset', { email: person.user.email });
  await server.runJobs();

  await sendDeletion(person);

  assert.deepEqual(await listTablesContaining(server, [person.user.email]), []);
});

test('a sole owner gets 409 and keeps every membership', async () => {
  const { staff } = await createTeam(server);
  await createCompany(staff, { name: 'Doces da Ana' });

  const { status, body } = await sendDeletion(staff);

  assert.deepEqual([status, body.error.code, body.error.details.companyName], [409, 'last_owner', 'Doces da Ana']);
  assert.equal((await staff.get('/me')).memberships.length, 2);
});

test('an owner can delete their account after handing over ownership', async () => {
  const { owner, manager } = await createTeam(server);

  await owner.put(`/members/${manager.member.id}`, { role: 'owner', storeIds: [] });

  assert.equal((await sendDeletion(owner)).status, 204);
});

test('when two owners delete their accounts concurrently, one stays', async () => {
  const { owner, store } = await createTeam(server);
  const secondOwner = await addMember(owner, 'owner', [store]);

  const responses = await Promise.all([sendDeletion(owner), sendDeletion(secondOwner)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 409]);
});

test('GET /me/sole-owned-companies leaves out a company with a second owner', async () => {
  const { owner, store } = await createTeam(server);
  await addMember(owner, 'owner', [store]);
  const { id } = await createCompany(owner, { name: 'Café Prado' });

  assert.deepEqual((await owner.get('/me/sole-owned-companies')).items, [{ id, name: 'Café Prado' }]);
});
