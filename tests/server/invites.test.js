import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMember, signUpUser } from '../../dev/demo/accounts.js';
import { buildInvite, createInvite, listMembers, listStoreNames, setAccess } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function acceptAsNewUser({ code }) {
  const person = await signUpUser(server.apiUrl);
  return person.send('POST', '/invites/accept', { code });
}

test('POST /invites e-mails the code', async () => {
  const { owner, store } = await createTeam(server);
  const { code } = await createInvite(owner, [store], { email: ' Nova@Example.com ' });

  await server.runJobs();

  assert.match(server.mailer.sentEmails.find((email) => email.to === 'nova@example.com').text, new RegExp(code));
});

test('POST /invites returns 400 for staff without a store', async () => {
  const { owner, store } = await createTeam(server);

  const response = await owner.send('POST', '/invites', buildInvite([store], { storeIds: [] }));

  assert.equal(response.status, 400);
});

test('a replayed POST /invites keeps one invite', async () => {
  const { owner, company, store } = await createTeam(server);
  const id = randomUUID();

  await Promise.all([createInvite(owner, [store], { id }), createInvite(owner, [store], { id })]);

  assert.equal((await listMembers(owner, company)).filter((member) => member.status === 'invited').length, 1);
});

test('a code is accepted in lower case with a hyphen', async () => {
  const { owner, store } = await createTeam(server);
  const { code } = await createInvite(owner, [store]);

  const response = await acceptAsNewUser({ code: ` ${code.slice(0, 5)}-${code.slice(5)} `.toLowerCase() });

  assert.deepEqual([response.body.role, response.body.storeIds], ['staff', [store.id]]);
});

test('a code admits one of several concurrent users', async () => {
  const { owner, store } = await createTeam(server);
  const { code } = await createInvite(owner, [store]);
  const people = await Promise.all([1, 2, 3].map(() => signUpUser(server.apiUrl)));

  const responses = await Promise.all(people.map((person) => person.send('POST', '/invites/accept', { code })));

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 400, 400]);
});

test('a code expires after 7 days', async () => {
  const { owner, store } = await createTeam(server);
  const invite = await createInvite(owner, [store]);

  server.clock.setTime('2026-03-09T11:00:00Z');

  assert.equal((await acceptAsNewUser(invite)).body.error.code, 'invalid_code');
});

test('resending replaces the code', async () => {
  const { manager, store } = await createTeam(server);
  const invite = await createInvite(manager, [store]);

  const resentInvite = await manager.post(`/invites/${invite.id}/resend`);

  assert.equal((await acceptAsNewUser(invite)).status, 400);
  assert.equal((await acceptAsNewUser(resentInvite)).status, 200);
});

test('a revoked code is rejected', async () => {
  const { manager, store } = await createTeam(server);
  const invite = await createInvite(manager, [store]);

  await manager.delete(`/invites/${invite.id}`);

  assert.equal((await acceptAsNewUser(invite)).status, 400);
});

test('revoking an accepted invite returns 409 and keeps the member', async () => {
  const { owner, staff } = await createTeam(server);

  const response = await owner.send('DELETE', `/invites/${staff.member.id}`);

  assert.equal(response.body.error.code, 'invite_accepted');
  assert.deepEqual(await listStoreNames(staff), ['Centro']);
});

for (const role of ['manager', 'owner']) {
  test(`a manager cannot invite with role ${role}`, async () => {
    const { manager, store } = await createTeam(server);

    assert.equal((await manager.send('POST', '/invites', buildInvite([store], { role }))).status, 403);
  });

  test(`a manager cannot resend an invite with role ${role}`, async () => {
    const { owner, manager, store } = await createTeam(server);
    const invite = await createInvite(owner, [store], { role });

    assert.equal((await manager.send('POST', `/invites/${invite.id}/resend`)).status, 403);
  });
}

test('a manager cannot invite to a store out of scope', async () => {
  const { manager, store, otherStore } = await createTeam(server);

  assert.equal((await manager.send('POST', '/invites', buildInvite([store, otherStore]))).status, 403);
});

test('a manager cannot resend an invite that includes a store out of scope', async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const invite = await createInvite(owner, [store, otherStore]);

  assert.equal((await manager.send('POST', `/invites/${invite.id}/resend`)).status, 403);
});

test('a manager cannot replay the id of an invite that includes a store out of scope', async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const { id } = await createInvite(owner, [store, otherStore]);

  assert.equal((await manager.send('POST', '/invites', buildInvite([store], { id }))).status, 403);
});

test("POST /invites returns 403 for the id of another company's invite", async () => {
  const { owner, store } = await createTeam(server);
  const foreignTeam = await createTeam(server);
  const { id } = await createInvite(foreignTeam.owner, [foreignTeam.store]);

  assert.equal((await owner.send('POST', '/invites', buildInvite([store], { id }))).status, 403);
});

test('an invite revoked by a manager stays valid for its stores out of scope', async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const invite = await createInvite(owner, [store, otherStore]);

  await manager.delete(`/invites/${invite.id}`);

  assert.deepEqual((await acceptAsNewUser(invite)).body.storeIds, [otherStore.id]);
});

test("raising an invite above its inviter's access replaces the code", async () => {
  const { owner, manager, store } = await createTeam(server);
  const invite = await createInvite(manager, [store]);

  const { reissuedInvite } = (await setAccess(owner, invite, 'owner', [])).body;

  assert.equal((await acceptAsNewUser(invite)).status, 400);
  assert.equal((await acceptAsNewUser(reissuedInvite)).body.role, 'owner');
});

test("changing an invite within its inviter's access keeps the code", async () => {
  const { owner, store } = await createTeam(server);
  const invite = await createInvite(owner, [store]);

  await setAccess(owner, invite, 'manager', [store]);

  assert.equal((await acceptAsNewUser(invite)).body.role, 'manager');
});

for (const [description, reduceAccess] of [
  ['is removed', ({ owner, manager }) => owner.delete(`/members/${manager.member.id}`)],
  ['is demoted', ({ owner, manager, store }) => setAccess(owner, manager.member, 'staff', [store])],
  ['loses its store', ({ owner, manager, otherStore }) => setAccess(owner, manager.member, 'manager', [otherStore])],
]) {
  test(`a code is rejected after its inviter ${description}`, async () => {
    const team = await createTeam(server);
    const invite = await createInvite(team.manager, [team.store]);

    await reduceAccess(team);

    assert.equal((await acceptAsNewUser(invite)).status, 400);
  });
}

test('a code stays valid when its inviter loses an unrelated store', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  const manager = await addMember(owner, 'manager', [store, otherStore]);
  const invite = await createInvite(manager, [store]);

  await setAccess(owner, manager.member, 'manager', [store]);

  assert.equal((await acceptAsNewUser(invite)).status, 200);
});

test("an invite with a member's role adds its stores to theirs", async () => {
  const { owner, staff, otherStore } = await createTeam(server);
  const { code } = await createInvite(owner, [otherStore]);

  await staff.post('/invites/accept', { code });

  assert.deepEqual(await listStoreNames(staff), ['Centro', 'Manaus']);
});

test("an invite never changes an active member's role", async () => {
  const { owner, manager, store } = await createTeam(server);
  const { code } = await createInvite(manager, [store]);

  const response = await owner.send('POST', '/invites/accept', { code });

  assert.equal(response.body.error.code, 'already_member');
});

test("a removed member returns with only the new invite's access", async () => {
  const { owner, manager, otherStore } = await createTeam(server);
  await owner.delete(`/members/${manager.member.id}`);
  const { code } = await createInvite(owner, [otherStore]);

  const { id, role, storeIds } = await manager.post('/invites/accept', { code });

  assert.deepEqual({ id, role, storeIds }, { id: manager.member.id, role: 'staff', storeIds: [otherStore.id] });
});

test('accepting the same code again returns the same member, also concurrently', async () => {
  const { owner, store } = await createTeam(server);
  const { id, code } = await createInvite(owner, [store]);
  const person = await signUpUser(server.apiUrl);
  const acceptCode = async () => (await person.post('/invites/accept', { code })).id;

  const memberIds = [...(await Promise.all([acceptCode(), acceptCode()])), await acceptCode()];

  assert.deepEqual(memberIds, [id, id, id]);
});

test('a removed member does not return with the code that they joined with', async () => {
  const { owner, store } = await createTeam(server);
  const { id, code } = await createInvite(owner, [store]);
  const person = await signUpUser(server.apiUrl);
  await person.post('/invites/accept', { code });

  await owner.delete(`/members/${id}`);

  await assert.rejects(person.post('/invites/accept', { code }), /invalid_code/);
});

test('an invite whose only store is deleted can be neither accepted nor resent', async () => {
  const { owner, store } = await createTeam(server);
  const invite = await createInvite(owner, [store]);

  await owner.delete(`/stores/${store.id}`);

  assert.equal((await acceptAsNewUser(invite)).body.error.code, 'invite_stores_deleted');
  await assert.rejects(owner.post(`/invites/${invite.id}/resend`), /invite_stores_deleted/);
});

test('an invite with a deleted store gives its other stores', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  const invite = await createInvite(owner, [store, otherStore]);

  await owner.delete(`/stores/${store.id}`);

  assert.deepEqual((await acceptAsNewUser(invite)).body.storeIds, [otherStore.id]);
});

test('the 101st invite from one IP address is e-mailed', async () => {
  const { owner, store } = await createTeam(server);
  for (let index = 0; index < 100; index += 1)
    await createInvite(owner, [store], { email: `cook${index}@example.com` });

  assert.equal((await createInvite(owner, [store])).emailStatus, 'queued');
});

test('a company that has issued 25,000 codes in a day gets 429, and another company does not', async () => {
  const { owner, store } = await createTeam(server);
  await server.pool.query("UPDATE rate_limits SET points = 25000 WHERE starts_with(key, 'company_codes')");
  const otherTeam = await createTeam(server);

  assert.equal((await owner.send('POST', '/invites', buildInvite([store]))).status, 429);
  assert.equal((await otherTeam.owner.send('POST', '/invites', buildInvite([otherTeam.store]))).status, 201);
});

test("a sender's sixth invite to one address in a day is not e-mailed, and the response says so", async () => {
  const { owner, store } = await createTeam(server);
  const { id, email } = await createInvite(owner, [store], { email: 'often@example.com' });
  for (let index = 0; index < 4; index += 1) await owner.post(`/invites/${id}/resend`);

  const { emailStatus } = await owner.post(`/invites/${id}/resend`);
  await server.runJobs();

  assert.deepEqual(
    [emailStatus, server.mailer.sentEmails.filter(({ to }) => to === email).length],
    ['recipient_limit', 5],
  );
});
