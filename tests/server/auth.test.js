import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, DEMO_PASSWORD, signUpUnconfirmedUser, signUpUser } from '../../dev/demo/accounts.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const sendLogin = (email, password) => server.anonymous.send('POST', '/auth/login', { email, password });
const sendSignUp = (fields) =>
  server.anonymous.send('POST', '/auth/signup', { name: 'Ana', password: DEMO_PASSWORD, ...fields });
const sendConcurrently = (requestCount, sendRequest) => Promise.all(Array.from({ length: requestCount }, sendRequest));

test('POST /auth/signup returns a session of a user with no membership', async () => {
  const person = await signUpUnconfirmedUser(server.apiUrl, { name: ' Ana Souza ', email: ' Ana@Example.com ' });

  assert.deepEqual(await person.get('/me'), {
    user: {
      id: person.user.id,
      name: 'Ana Souza',
      email: 'ana@example.com',
      locale: 'pt-BR',
      isEmailConfirmed: false,
      unconfirmedEmail: 'ana@example.com',
    },
    memberships: [],
    restorableCompanies: [],
    hasRevokedMembership: false,
  });
});

test('POST /auth/signup returns 409 for a registered e-mail address in another case', async () => {
  const { user } = await signUpUser(server.apiUrl);

  const { status, body } = await sendSignUp({ email: user.email.toUpperCase() });

  assert.deepEqual([status, body.error.code], [409, 'email_taken']);
});

test('concurrent sign-ups with one e-mail address create one user', async () => {
  const responses = await sendConcurrently(3, () => sendSignUp({ email: 'concurrent@example.com' }));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});

for (const [fieldName, value] of [
  ['password', '1234567'],
  ['email', 'ana'],
  ['name', '  '],
  ['locale', 'fr'],
]) {
  test(`POST /auth/signup returns 400 for ${fieldName} "${value}""`, async () => {
    const { status, body } = await sendSignUp({ email: 'valid@example.com', [fieldName]: value });

    assert.deepEqual([status, body.error.details.issues[0].path], [400, `body.${fieldName}`]);
  });
}

test('the database holds neither the password nor the token', async () => {
  const { token } = await signUpUser(server.apiUrl, { password: 'feijoada-de-sábado' });

  assert.deepEqual(await listTablesContaining(server, ['feijoada-de-sábado', token]), []);
});

test('POST /auth/login accepts a password typed with decomposed accents', async () => {
  const { user } = await signUpUser(server.apiUrl, { password: 'pão-de-açúcar' });

  assert.equal((await sendLogin(user.email, 'pão-de-açúcar'.normalize('NFD'))).status, 200);
});

test('POST /auth/login answers a wrong password and an unknown address alike', async () => {
  const { user } = await signUpUser(server.apiUrl);

  const wrongPassword = await sendLogin(user.email, 'wrong-password');
  const unknownAddress = await sendLogin('unknown@example.com', 'wrong-password');

  assert.deepEqual([wrongPassword.status, unknownAddress.status], [401, 401]);
  assert.deepEqual(wrongPassword.body, unknownAddress.body);
});

test('POST /auth/logout ends only the calling session', async () => {
  const person = await signUpUser(server.apiUrl);
  const otherDevice = createApiClient(server.apiUrl, (await sendLogin(person.user.email, DEMO_PASSWORD)).body.token);

  await person.post('/auth/logout');

  assert.equal((await person.send('GET', '/me')).status, 401);
  assert.equal((await otherDevice.send('GET', '/me')).status, 200);
});

test('PUT /me changes the locale and no other field', async () => {
  const person = await signUpUser(server.apiUrl);

  await person.put('/me', { locale: 'en', email: 'other@example.com' });

  assert.deepEqual((await person.get('/me')).user, { ...person.user, locale: 'en' });
});

test("a former member's change of name is audited with both names", async () => {
  const { owner, staff, company } = await createTeam(server);
  await owner.delete(`/members/${staff.member.id}`);

  await staff.put('/me', { name: 'Marcos Lima' });

  const [{ action, details }] = (await owner.get(`/audit-events?company=${company.id}`)).items;
  assert.deepEqual([action, details.changes], ['renamed', [{ field: 'name', from: 'Ana Souza', to: 'Marcos Lima' }]]);
});

test('a fourth change of name in a day gets 429', async () => {
  const person = await signUpUser(server.apiUrl);
  for (const name of ['Ana', 'Bia', 'Cida']) await person.put('/me', { name });

  assert.equal((await person.send('PUT', '/me', { name: 'Dora' })).status, 429);
});

test('deleting an account removes its earlier names from the audit log', async () => {
  const { staff } = await createTeam(server);
  for (const name of ['Zuleica', 'Ana']) await staff.put('/me', { name });

  await staff.delete('/me', { password: DEMO_PASSWORD });

  assert.deepEqual(await listTablesContaining(server, ['Zuleica']), []);
});

test('POST /companies returns 403 when the operator has closed company creation', async (context) => {
  const person = await signUpUser(server.apiUrl);
  server.dependencies.isCompanyCreationAllowed = false;
  context.after(() => (server.dependencies.isCompanyCreationAllowed = true));

  await assert.rejects(createCompany(person), /403.*company_creation_closed/);
});

test('of 64 parallel logins with different addresses, 48 get 429 while 16 are being checked', async (context) => {
  let finishChecks;
  const checkResult = new Promise((resolve) => (finishChecks = resolve));
  context.mock.method(server.passwordHasher, 'isPasswordValid', () => checkResult);
  const statuses = [];

  await sendConcurrently(64, async (_value, index) => {
    statuses.push((await sendLogin(`cook${index}@example.com`, 'wrong-password')).status);
    if (statuses.length === 48) finishChecks(false);
  });

  assert.deepEqual(statuses, [...Array(48).fill(429), ...Array(16).fill(401)]);
});

test('after 10 failed logins the right password gets 429 with Retry-After', async () => {
  const { user } = await signUpUser(server.apiUrl);
  await sendConcurrently(10, () => sendLogin(user.email, 'wrong-password'));

  const response = await sendLogin(user.email, DEMO_PASSWORD);

  assert.equal(response.status, 429);
  assert.match(response.headers.get('Retry-After'), /^\d+$/);
});

test('only 10 of 15 concurrent guesses are checked', async () => {
  const responses = await sendConcurrently(15, () => sendLogin('guessed@example.com', 'wrong-password'));

  assert.equal(responses.filter(({ status }) => status === 401).length, 10);
});

test("one account's failed logins do not block a colleague at the same IP address", async () => {
  const { user } = await signUpUser(server.apiUrl);
  await sendConcurrently(11, () => sendLogin('colleague@example.com', 'wrong-password'));

  assert.equal((await sendLogin(user.email, DEMO_PASSWORD)).status, 200);
});

test('successful logins do not count toward the limit', async () => {
  const { user } = await signUpUser(server.apiUrl);
  await sendConcurrently(10, () => sendLogin(user.email, DEMO_PASSWORD));

  assert.equal((await sendLogin(user.email, DEMO_PASSWORD)).status, 200);
});

test('the 101st sign-up from one IP address gets 429', async () => {
  const statuses = [];
  for (let index = 0; index < 101; index += 1) {
    statuses.push((await sendSignUp({ email: `cook${index}@example.com` })).status);
  }

  assert.deepEqual(statuses.slice(99), [201, 429]);
});
