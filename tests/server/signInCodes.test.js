import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createCodeMember,
  createCompany,
  DEMO_PASSWORD,
  signInAgain,
  signInWithCode,
} from '../../dev/demo/accounts.js';
import { insertMembers } from '../../server/modules/members/creation.js';
import { runMemberTransaction } from '../../server/modules/members/guards.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { createInvite, listMembers, listStoreNames, setAccess } from '../support/members.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const sendCode = (code, attemptId) => server.anonymous.send('POST', '/auth/code', { code, attemptId });
const sendCodeRequest = (issuer, member) => issuer.send('POST', `/members/${member.id}/sign-in-code`);
const addEmail = (cook) => cook.put('/me/email', { email: `${randomUUID()}@example.com`, password: DEMO_PASSWORD });

async function createTeamWithMember(fields) {
  const team = await createTeam(server);
  return { ...team, member: await createCodeMember(team.manager, [team.store], fields) };
}

async function createTeamWithCook(fields) {
  const team = await createTeamWithMember(fields);
  return { ...team, cook: await signInWithCode(server.apiUrl, team.member.code) };
}

test("a member's code opens an account without an address that is staff of their stores", async () => {
  const { cook } = await createTeamWithCook();

  const { user, memberships } = await cook.get('/me');

  assert.deepEqual([user.name, user.email, memberships[0].role], ['José Ferreira', null, 'staff']);
  assert.deepEqual(await listStoreNames(cook), ['Centro']);
});

test('a sign-in code ignores case, spaces and hyphens', async () => {
  const { code } = (await createTeamWithMember()).member;

  assert.equal((await sendCode(` ${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase())).status, 200);
});

test('a sign-in code works once, also for concurrent requests', async () => {
  const { code } = (await createTeamWithMember()).member;

  const responses = await Promise.all([sendCode(code), sendCode(code, randomUUID()), sendCode(code, randomUUID())]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400]);
});

test('a sign-in can be repeated with its attemptId for 15 minutes', async () => {
  const { code } = (await createTeamWithMember()).member;
  const attemptId = randomUUID();
  await sendCode(code, attemptId);

  server.clock.setTime('2026-03-02T10:14:00Z');
  const earlyRetry = await sendCode(code, attemptId);
  server.clock.setTime('2026-03-02T10:17:00Z');
  const lateRetry = await sendCode(code, attemptId);

  assert.deepEqual([earlyRetry.status, lateRetry.status], [200, 400]);
});

test('after 10 wrong codes from an IP address the right one gets 429', async () => {
  const { code } = (await createTeamWithMember()).member;

  await Promise.all(Array.from({ length: 10 }, () => sendCode(randomUUID())));

  assert.equal((await sendCode(code)).status, 429);
});

for (const [description, invalidateCode] of [
  ['7 days pass', () => server.clock.setTime('2026-03-09T11:00:00Z')],
  ['another is issued', ({ manager, member }) => sendCodeRequest(manager, member)],
  ['its member is removed', ({ manager, member }) => manager.delete(`/members/${member.id}`)],
  ['its issuer is removed', ({ owner, manager }) => owner.delete(`/members/${manager.member.id}`)],
  ['its issuer is demoted', ({ owner, manager, store }) => setAccess(owner, manager.member, 'auditor', [store])],
  [
    "its member gains a store outside the issuer's scope",
    ({ owner, member, store, otherStore }) => setAccess(owner, member, 'staff', [store, otherStore]),
  ],
  [
    'the company is deleted',
    ({ owner, company }) => owner.delete(`/companies/${company.id}`, { password: DEMO_PASSWORD }),
  ],
]) {
  test(`a sign-in code is rejected after ${description}`, async () => {
    const team = await createTeamWithMember();

    await invalidateCode(team);

    assert.equal((await sendCode(team.member.code)).body.error.code, 'invalid_code');
  });
}

test('a new code opens the same account', async () => {
  const { manager, member, cook } = await createTeamWithCook();

  const { code } = (await sendCodeRequest(manager, member)).body;

  assert.equal((await sendCode(code)).body.user.id, cook.user.id);
});

test('issuing a code is audited', async () => {
  const { owner, manager, company, member } = await createTeamWithMember();

  await sendCodeRequest(manager, member);

  const [{ action, byUserName, subjectName }] = (await owner.get(`/audit-events?company=${company.id}`)).items;
  assert.deepEqual([action, byUserName, subjectName], ['sign_in_code_issued', 'Marcos Lima', 'José Ferreira']);
});

test("a manager of only some of a member's stores gets no code, also by replaying the member's id", async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const member = await createCodeMember(owner, [store, otherStore]);

  assert.equal((await sendCodeRequest(manager, member)).status, 403);
  await assert.rejects(createCodeMember(manager, [store], { id: member.id }), /returned 403/);
});

test('a member with an e-mail address gets no code, also by a replay of their id', async () => {
  const { owner, staff, store } = await createTeam(server);

  assert.equal((await sendCodeRequest(owner, staff.member)).body.error.code, 'member_has_email');
  await assert.rejects(createCodeMember(owner, [store], { id: staff.member.id }), /member_has_email/);
});

test('a replayed POST /members keeps one member', async () => {
  const { manager, company, store } = await createTeam(server);
  const id = randomUUID();

  await Promise.all([createCodeMember(manager, [store], { id }), createCodeMember(manager, [store], { id })]);

  assert.equal((await listMembers(manager, company)).filter(({ email }) => email === null).length, 1);
});

test('an account without an address cannot get another role', async () => {
  const { owner, member, store } = await createTeamWithMember();

  assert.equal((await setAccess(owner, member, 'manager', [store])).body.error.code, 'member_without_email');
});

test('an account without an address neither creates nor joins another company', async () => {
  const { cook } = await createTeamWithCook();
  const foreignTeam = await createTeam(server);
  const { code } = await createInvite(foreignTeam.owner, [foreignTeam.store]);

  await assert.rejects(createCompany(cook), /email_required/);
  await assert.rejects(cook.post('/invites/accept', { code }), /email_required/);
});

test('an account that adds an address signs in with it and its password', async () => {
  const { cook } = await createTeamWithCook();

  const user = await addEmail(cook);

  assert.equal((await signInAgain({ ...cook, user })).user.id, cook.user.id);
});

test('adding an address cancels an unused code', async () => {
  const { manager, member, cook } = await createTeamWithCook();
  const { code } = (await sendCodeRequest(manager, member)).body;

  await addEmail(cook);

  assert.equal((await sendCode(code)).status, 400);
});

test('adding an address ends the other sessions that codes opened', async () => {
  const { manager, member, cook } = await createTeamWithCook();
  const otherSession = await signInWithCode(server.apiUrl, (await sendCodeRequest(manager, member)).body.code);

  await addEmail(cook);

  assert.equal((await otherSession.send('GET', '/me')).status, 401);
});

test('an account without an address is deleted without a password, and no table keeps its name', async () => {
  const { cook } = await createTeamWithCook({ name: 'Severino Quaresma' });

  await cook.delete('/me');

  assert.equal((await cook.send('GET', '/me')).body.error.code, 'account_deleted');
  assert.deepEqual(await listTablesContaining(server, ['Severino Quaresma']), []);
});

test('an account with an address is not deleted without its password', async () => {
  const { staff } = await createTeam(server);

  assert.equal((await staff.send('DELETE', '/me')).status, 400);
});

test("POST /sign-in-codes returns a code for each member that opens that member's account", async () => {
  const { manager, company, store, member } = await createTeamWithMember();
  const memberIds = [member.id, (await createCodeMember(manager, [store], { name: 'Rita Alves' })).id];

  const { items } = await manager.post('/sign-in-codes', { companyId: company.id, memberIds });

  const responses = await Promise.all(items.map(({ code }) => sendCode(code)));
  assert.deepEqual(
    responses.map(({ body }) => body.user.name),
    ['José Ferreira', 'Rita Alves'],
  );
});

test("a manager's device learns when a member needs a code again", async () => {
  const { manager, member, cook } = await createTeamWithCook();
  const replica = await downloadReplica(manager);
  assert.equal(replica.get('member', member.id).needsSignInCode, false);

  await cook.post('/auth/logout');
  await replica.sync();

  assert.equal(replica.get('member', member.id).needsSignInCode, true);
});

test('insertMembers adds 500 members with four statements', async (context) => {
  const { owner, store } = await createTeam(server);
  const [membership] = (await owner.get('/me')).memberships;
  const people = Array.from({ length: 500 }, () => ({
    id: randomUUID(),
    name: 'Rita',
    role: 'staff',
    storeIds: [store.id],
  }));

  const statementCount = await runMemberTransaction(server.pool, membership, async (client, actor) => {
    const query = context.mock.fn(client.query.bind(client));
    await insertMembers({ query }, actor, people, server.clock.now());
    return query.mock.callCount();
  });

  assert.deepEqual([statementCount, (await downloadReplica(owner)).list('member').length], [4, 503]);
});

async function createTeamWithRemovedCook() {
  const team = await createTeamWithCook();
  await team.manager.delete(`/members/${team.member.id}`);
  return { ...team, sendRestore: () => team.manager.send('POST', `/members/${team.member.id}/restore`) };
}

test("a restored member's code opens their earlier account in their earlier store", async () => {
  const { member, sendRestore } = await createTeamWithRemovedCook();

  const cook = await signInWithCode(server.apiUrl, (await sendRestore()).body.code);

  assert.deepEqual([cook.user.id, await listStoreNames(cook)], [member.userId, ['Centro']]);
});

test('restoring a member ends their session from before the removal', async () => {
  const { cook, sendRestore } = await createTeamWithRemovedCook();

  await sendRestore();

  assert.equal((await cook.send('GET', '/me')).status, 401);
});

for (const [description, changeAccount] of [
  ['added an address', addEmail],
  ['deleted their account', (cook) => cook.delete('/me')],
]) {
  test(`a removed member who has ${description} cannot be restored`, async () => {
    const { cook, sendRestore } = await createTeamWithRemovedCook();
    await changeAccount(cook);

    assert.equal((await sendRestore()).status, 403);
  });
}
