import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createCompany,
  createStore,
  DEMO_PASSWORD,
  signInAgain,
  signUpUnconfirmedUser,
  signUpUser,
} from '../../dev/demo/accounts.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { listConfirmationCodes, listResetCodes } from '../support/emailedCodes.js';
import { createInvite, listMembers } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const createAddress = () => `${randomUUID()}@example.com`;
const signUp = (fields) => signUpUnconfirmedUser(server.apiUrl, fields);
const signUpStranger = (email) => signUp({ email, password: randomUUID() });
const sendCode = (person, code) => person.send('POST', '/me/email/confirm', { code });
const sendChange = (person, email, password = DEMO_PASSWORD) => person.send('PUT', '/me/email', { email, password });

async function listSubjects(email) {
  await server.runJobs();
  return server.mailer.sentEmails.filter(({ to }) => to === email).map(({ subject }) => subject);
}

async function readCode(email) {
  await server.runJobs();
  return listConfirmationCodes(server.mailer.sentEmails, email)[0];
}

test('the e-mailed code confirms the address', async () => {
  const person = await signUp();

  const { body } = await sendCode(person, await readCode(person.user.email));

  assert.deepEqual(body, { ...person.user, isEmailConfirmed: true, unconfirmedEmail: null });
});

test('a repeated confirmation succeeds', async () => {
  const person = await signUp();
  const code = await readCode(person.user.email);
  await sendCode(person, code);

  assert.equal((await sendCode(person, code)).status, 200);
});

test('a confirmation code expires after 24 hours', async () => {
  const person = await signUp();
  const code = await readCode(person.user.email);

  server.clock.setTime('2026-03-03T10:01:00Z');

  assert.equal((await sendCode(person, code)).body.error.code, 'invalid_code');
});

test("the code of one's own address does not confirm an address claimed afterwards", async () => {
  const person = await signUp();
  const code = await readCode(person.user.email);

  await sendChange(person, createAddress());

  assert.equal((await sendCode(person, code)).body.error.code, 'invalid_code');
});

test('an unconfirmed address gets no reset code', async () => {
  const { email } = (await signUp()).user;

  await server.anonymous.post('/auth/password-reset', { email });

  assert.deepEqual(await listSubjects(email), ['Código para confirmar seu e-mail no Prumo']);
});

test('a manager with an unconfirmed address gets an alert in the app and not by e-mail', async () => {
  const { owner, staff, store, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  const manager = await signUp();
  await manager.post('/invites/accept', await createInvite(owner, [store], { role: 'manager' }));

  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] });

  assert.equal((await manager.get('/notifications')).items.length, 1);
  assert.deepEqual(await listSubjects(manager.user.email), ['Código para confirmar seu e-mail no Prumo']);
});

async function createUnconfirmedOwnerInvite() {
  const owner = await signUp();
  return createInvite(owner, [await createStore(owner, await createCompany(owner))], { email: createAddress() });
}

test('an invite from an unconfirmed address is not e-mailed, and the response says so', async () => {
  const invite = await createUnconfirmedOwnerInvite();

  assert.equal(invite.emailStatus, 'sender_unconfirmed');
  assert.deepEqual(await listSubjects(invite.email), []);
});

test('the code of an invite from an unconfirmed address works', async () => {
  const { code } = await createUnconfirmedOwnerInvite();

  assert.equal((await (await signUp()).post('/invites/accept', { code })).role, 'staff');
});

test("deleting an unconfirmed account leaves another company's invite to that address, and its e-mail", async () => {
  const { owner, store } = await createTeam(server);
  const { email, code } = await createInvite(owner, [store], { email: createAddress() });

  await (await signUp({ email })).delete('/me', { password: DEMO_PASSWORD });

  assert.deepEqual(await listSubjects(email), ['Convite para Grupo Tempero no Prumo']);
  assert.equal((await (await signUp()).send('POST', '/invites/accept', { code })).status, 200);
});

test('deleting an account removes its unconfirmed address from every table', async () => {
  const person = await signUp();

  await person.delete('/me', { password: DEMO_PASSWORD });

  assert.deepEqual(await listTablesContaining(server, [person.user.email]), []);
});

test('any number of sign-ups sends one address at most 5 e-mails', async () => {
  const email = createAddress();

  for (let index = 0; index < 7; index += 1) await signUpStranger(email);

  assert.equal((await listSubjects(email)).length, 5);
});

test('the holder of an address that strangers have claimed signs up, confirms it and signs in', async () => {
  const email = createAddress();
  for (let index = 0; index < 7; index += 1) await signUpStranger(email);
  const holder = await signUp({ email });

  await sendCode(holder, await readCode(email));

  const { user } = await signInAgain(holder);
  assert.deepEqual([user.id, user.isEmailConfirmed], [holder.user.id, true]);
});

test('an unconfirmed account still signs in after strangers claim its address', async () => {
  const person = await signUp();

  for (let index = 0; index < 7; index += 1) await signUpStranger(person.user.email);

  assert.equal((await signInAgain(person)).user.id, person.user.id);
});

test('an account with a mistyped address still signs in after its holder confirms it', async () => {
  const person = await signUp();
  const holder = await signUpStranger(person.user.email);

  await sendCode(holder, await readCode(person.user.email));

  assert.equal((await signInAgain(person)).user.id, person.user.id);
});

test('a repeated sign-up with the same address and password returns 409', async () => {
  const { email } = (await signUp()).user;

  await assert.rejects(signUp({ email }), /409.*email_taken/);
});

/** Returns the address of an unconfirmed account after `failureCount` sign-ins with a wrong password. */
async function failSignIns(failureCount) {
  const person = await signUp();
  const { email } = person.user;
  for (let index = 0; index < failureCount; index += 1) {
    await person.send('POST', '/auth/login', { email, password: 'wrong-password' });
  }
  return email;
}

test("a sign-up does not reveal an unconfirmed account's password after 10 failed sign-ins", async () => {
  const email = await failSignIns(10);

  await assert.rejects(signUp({ email }), /429.*rate_limited/);
});

test("PUT /me/email does not reveal an unconfirmed account's password after 10 failed sign-ins", async () => {
  const email = await failSignIns(10);

  assert.equal((await sendChange(await signUp(), email)).body.error.code, 'rate_limited');
});

test("a sign-up with an unconfirmed account's address counts as a failed sign-in", async () => {
  const email = await failSignIns(9);
  const stranger = await signUpStranger(email);

  const { status } = await stranger.send('POST', '/auth/login', { email, password: DEMO_PASSWORD });

  assert.equal(status, 429);
});

test('a sixth confirmation code gets 429', async () => {
  const person = await signUp();
  for (let index = 0; index < 4; index += 1) await person.post('/me/email/code');

  const { status, body } = await person.send('POST', '/me/email/code');

  assert.deepEqual([status, body.error.code], [429, 'code_limit_reached']);
});

test('correcting an unconfirmed address replaces it at once', async () => {
  const person = await signUp();
  const email = createAddress();

  await sendChange(person, email);

  assert.equal((await signInAgain({ ...person, user: { email } })).user.id, person.user.id);
  await assert.rejects(signInAgain(person), /invalid_credentials/);
});

test('a confirmed address stays in use until the new one is confirmed', async () => {
  const person = await signUpUser(server.apiUrl);
  const email = createAddress();

  const pendingUser = (await sendChange(person, email)).body;
  const confirmedUser = (await sendCode(person, await readCode(email))).body;

  assert.deepEqual([pendingUser.email, confirmedUser.email], [person.user.email, email]);
});

test('naming the confirmed address cancels a change', async () => {
  const person = await signUpUser(server.apiUrl);
  await sendChange(person, createAddress());

  assert.deepEqual((await sendChange(person, person.user.email)).body, person.user);
});

test('confirming a new address cancels the reset codes of the previous one', async () => {
  const person = await signUpUser(server.apiUrl);
  await server.anonymous.post('/auth/password-reset', { email: person.user.email });
  const email = createAddress();
  await sendChange(person, email);

  await sendCode(person, await readCode(email));

  const [code] = listResetCodes(server.mailer.sentEmails, person.user.email);
  const reset = server.anonymous.post('/auth/password-reset/confirm', { email, code, password: 'new-password' });
  await assert.rejects(reset, /invalid_reset_code/);
});

test('PUT /me/email requires the password', async () => {
  const { body } = await sendChange(await signUp(), createAddress(), 'wrong-password');

  assert.equal(body.error.code, 'wrong_password');
});

test("PUT /me/email returns 409 for another account's confirmed address", async () => {
  const { user } = await signUpUser(server.apiUrl, { password: 'other-password' });

  assert.equal((await sendChange(await signUp(), user.email)).body.error.code, 'email_taken');
});

test("a member's unconfirmed address counts as verified when the company invited it", async () => {
  const { owner, store } = await createTeam(server);
  const person = await signUp();

  const member = await person.post('/invites/accept', await createInvite(owner, [store], { email: person.user.email }));

  assert.equal(member.isEmailUnverified, false);
});

test('an address that a member claims after joining is unverified', async () => {
  const { owner, company, store } = await createTeam(server);
  const person = await signUp();
  const { id } = await person.post('/invites/accept', await createInvite(owner, [store], { email: person.user.email }));

  await sendChange(person, createAddress());

  assert.equal((await listMembers(owner, company)).find((member) => member.id === id).isEmailUnverified, true);
});
