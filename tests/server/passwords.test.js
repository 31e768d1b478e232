import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { listResetCodes } from '../support/emailedCodes.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const NEW_PASSWORD = 'new-password';
const server = await setUpTestServer();

const sendLogin = ({ user }, password) => server.anonymous.send('POST', '/auth/login', { email: user.email, password });
const sendResetRequest = (email) => server.anonymous.send('POST', '/auth/password-reset', { email });
const sendReset = (email, code) =>
  server.anonymous.send('POST', '/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });
const sendChange = (person, currentPassword) =>
  person.send('PUT', '/me/password', { currentPassword, newPassword: NEW_PASSWORD });

async function signUpWithResetCode(profile) {
  const person = await signUpUser(server.apiUrl, profile);
  const { email } = person.user;
  await sendResetRequest(email);
  await server.runJobs();
  return { person, email, code: listResetCodes(server.mailer.sentEmails, email)[0] };
}

test('a reset replaces the password', async () => {
  const { person, email, code } = await signUpWithResetCode();

  await sendReset(email, code);

  assert.equal((await sendLogin(person, NEW_PASSWORD)).status, 200);
  assert.equal((await sendLogin(person, DEMO_PASSWORD)).status, 401);
});

test('a reset ends earlier sessions and returns a new one', async () => {
  const { person, email, code } = await signUpWithResetCode();

  const { body } = await sendReset(email, code);

  assert.equal((await person.send('GET', '/me')).status, 401);
  assert.equal((await createApiClient(server.apiUrl, body.token).send('GET', '/me')).status, 200);
});

test('a reset code ignores case, spaces and hyphens', async () => {
  const { email, code } = await signUpWithResetCode();

  assert.equal((await sendReset(email, ` ${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase())).status, 200);
});

test('a reset code works once, also for concurrent requests', async () => {
  const { email, code } = await signUpWithResetCode();

  const responses = await Promise.all([sendReset(email, code), sendReset(email, code)]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset code expires after an hour', async () => {
  const { email, code } = await signUpWithResetCode();

  server.clock.advanceTime(60 * 60_000);

  assert.equal((await sendReset(email, code)).body.error.code, 'invalid_reset_code');
});

test("a reset code does not reset another user's password", async () => {
  const { code } = await signUpWithResetCode();
  const other = await signUpWithResetCode();

  assert.equal((await sendReset(other.email, code)).body.error.code, 'invalid_reset_code');
});

test('a sent reset code is nowhere in the database', async () => {
  const { code } = await signUpWithResetCode();

  assert.deepEqual(await listTablesContaining(server, [code]), []);
});

test("the reset e-mail is in the user's language", async () => {
  const { email } = await signUpWithResetCode({ locale: 'en' });

  assert.equal(server.mailer.sentEmails.find(({ to }) => to === email).subject, 'Code to reset your Prumo password');
});

test('a reset request for an unknown address returns 204 and sends nothing', async () => {
  const response = await sendResetRequest('unknown@example.com');
  await server.runJobs();

  assert.equal(response.status, 204);
  assert.deepEqual(listResetCodes(server.mailer.sentEmails, 'unknown@example.com'), []);
});

test('a wrong code gets the same answer for a registered and an unknown address', async () => {
  const { email } = await signUpWithResetCode();

  const registered = await sendReset(email, 'AAAAAAAAAA');
  const unknown = await sendReset('unknown@example.com', 'AAAAAAAAAA');

  assert.deepEqual([unknown.status, unknown.body], [400, registered.body]);
});

test('a later reset request leaves the first code valid', async () => {
  const { email, code } = await signUpWithResetCode();

  await sendResetRequest(email);
  await server.runJobs();

  assert.equal((await sendReset(email, code)).status, 200);
});

test('one address receives at most 5 reset codes in an hour', async () => {
  const { email } = await signUpWithResetCode();

  await Promise.all(Array.from({ length: 7 }, () => sendResetRequest(email)));
  await server.runJobs();

  assert.equal(listResetCodes(server.mailer.sentEmails, email).length, 5);
});

test('a sixth reset request gets 429, for a registered and an unknown address alike', async () => {
  const { user } = await signUpUser(server.apiUrl);

  for (const email of [user.email, 'unknown@example.com']) {
    await Promise.all(Array.from({ length: 5 }, () => sendResetRequest(email)));

    const { status, body } = await sendResetRequest(email);
    assert.deepEqual([status, body.error.code], [429, 'code_limit_reached']);
  }
});

test('a reset clears the block of 10 wrong passwords', async () => {
  const { person, email, code } = await signUpWithResetCode();
  await Promise.all(Array.from({ length: 10 }, () => sendLogin(person, 'wrong-password')));

  await sendReset(email, code);

  assert.equal((await sendLogin(person, NEW_PASSWORD)).status, 200);
});

test('after 10 wrong codes the right code gets 429', async () => {
  const { email, code } = await signUpWithResetCode();

  await Promise.all(Array.from({ length: 10 }, () => sendReset(email, 'AAAAAAAAAA')));

  assert.equal((await sendReset(email, code)).status, 429);
});

test('PUT /me/password replaces the password', async () => {
  const person = await signUpUser(server.apiUrl);

  await sendChange(person, DEMO_PASSWORD);

  assert.equal((await sendLogin(person, NEW_PASSWORD)).status, 200);
  assert.equal((await sendLogin(person, DEMO_PASSWORD)).status, 401);
});

test('PUT /me/password ends every session but the calling one', async () => {
  const person = await signUpUser(server.apiUrl);
  const otherDevice = createApiClient(server.apiUrl, (await sendLogin(person, DEMO_PASSWORD)).body.token);

  await sendChange(person, DEMO_PASSWORD);

  assert.equal((await person.send('GET', '/me')).status, 200);
  assert.equal((await otherDevice.send('GET', '/me')).status, 401);
});

test('PUT /me/password invalidates reset codes', async () => {
  const { person, email, code } = await signUpWithResetCode();

  await sendChange(person, DEMO_PASSWORD);

  assert.equal((await sendReset(email, code)).status, 400);
});

test('PUT /me/password returns 400, not 401, for a wrong currentPassword', async () => {
  const { status, body } = await sendChange(await signUpUser(server.apiUrl), 'wrong-password');

  assert.deepEqual([status, body.error.code], [400, 'wrong_password']);
});

test('wrong currentPassword values count toward the login limit', async () => {
  const person = await signUpUser(server.apiUrl);

  await Promise.all(Array.from({ length: 10 }, () => sendChange(person, 'wrong-password')));

  assert.equal((await sendLogin(person, DEMO_PASSWORD)).status, 429);
});

test('the 101st reset request from one IP address gets 429', async () => {
  const statuses = [];
  for (let index = 0; index < 101; index += 1) {
    statuses.push((await sendResetRequest(`cook${index}@example.com`)).status);
  }

  assert.deepEqual(statuses.slice(99), [204, 429]);
});
