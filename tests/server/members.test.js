import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createSchedule, createTemplate } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createInvite, listMembers, listStoreNames, setAccess } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const getMembership = async (person) => (await person.get('/me')).memberships[0];

async function assignSchedule(owner, store, person) {
  await createSchedule(owner, await createTemplate(owner, store.companyId), store, { assigneeId: person.user.id });
}

async function getAssignee(owner, store) {
  const [schedule] = (await owner.get(`/schedules?store=${store.id}`)).items;
  return schedule.assigneeId ?? schedule.assigneeRole;
}

async function createTeamWithSharedStaff() {
  const team = await createTeam(server);
  return { ...team, sharedStaff: await addMember(team.owner, 'staff', [team.store, team.otherStore]) };
}

test('a change of stores holds from the next request', async () => {
  const { owner, staff, store, otherStore } = await createTeam(server);

  await setAccess(owner, staff.member, 'staff', [otherStore]);

  assert.equal((await staff.send('GET', `/runs?store=${store.id}`)).status, 403);
  assert.equal((await staff.send('GET', `/runs?store=${otherStore.id}`)).status, 200);
});

test('a removed member has no store', async () => {
  const { manager, staff } = await createTeam(server);

  await manager.delete(`/members/${staff.member.id}`);

  assert.deepEqual(await listStoreNames(staff), []);
});

test('a removed member stays listed under their name', async () => {
  const { manager, staff, company } = await createTeam(server);

  await manager.delete(`/members/${staff.member.id}`);

  const { name, status } = (await listMembers(manager, company)).find((member) => member.id === staff.member.id);
  assert.deepEqual({ name, status }, { name: 'Ana Souza', status: 'removed' });
});

test('a replayed DELETE /members/:id returns 204', async () => {
  const { manager, staff } = await createTeam(server);
  await manager.delete(`/members/${staff.member.id}`);

  assert.equal((await manager.send('DELETE', `/members/${staff.member.id}`)).status, 204);
});

test('PUT /members/:id returns 404 for a removed member', async () => {
  const { owner, manager, staff, store } = await createTeam(server);
  await owner.delete(`/members/${staff.member.id}`);

  assert.equal((await setAccess(manager, staff.member, 'staff', [store])).status, 404);
});

for (const [description, sendRequest] of [
  ['promote staff', ({ manager, staff, store }) => setAccess(manager, staff.member, 'manager', [store])],
  [
    'grant a store out of scope',
    ({ manager, staff, otherStore }) => setAccess(manager, staff.member, 'staff', [otherStore]),
  ],
  ['change their own access', ({ manager, store }) => setAccess(manager, manager.member, 'owner', [store])],
  [
    'demote an owner',
    async ({ manager, owner, store }) => setAccess(manager, await getMembership(owner), 'staff', [store]),
  ],
  [
    'remove an owner',
    async ({ manager, owner }) => manager.send('DELETE', `/members/${(await getMembership(owner)).id}`),
  ],
]) {
  test(`a manager cannot ${description}`, async () => {
    assert.equal((await sendRequest(await createTeam(server))).status, 403);
  });
}

test("a manager cannot take another store's staff into their own", async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const otherStaff = await addMember(owner, 'staff', [otherStore]);

  assert.equal((await setAccess(manager, otherStaff.member, 'staff', [store])).status, 403);
});

test("GET /members hides other stores' members and owner invites from a manager", async () => {
  const { owner, manager, company, store, otherStore } = await createTeam(server);
  await addMember(owner, 'staff', [otherStore], { name: 'Iara Nogueira' });
  await createInvite(owner, [store], { role: 'owner' });

  const members = await listMembers(manager, company);

  assert.deepEqual(members.map((member) => member.name).sort(), ['Ana Souza', 'Marcos Lima', 'Olívia Prado']);
});

test('responses to a manager hold no id of a store out of scope', async () => {
  const { manager, company, sharedStaff, store, otherStore } = await createTeamWithSharedStaff();

  const { body } = await setAccess(manager, sharedStaff.member, 'staff', [store]);

  assert.deepEqual(body.storeIds, [store.id]);
  assert.doesNotMatch(JSON.stringify(await listMembers(manager, company)), new RegExp(otherStore.id));
});

test("a manager's edit keeps the member's stores out of scope", async () => {
  const { manager, sharedStaff, store } = await createTeamWithSharedStaff();

  await setAccess(manager, sharedStaff.member, 'staff', [store]);

  assert.deepEqual(await listStoreNames(sharedStaff), ['Centro', 'Manaus']);
});

test("a manager's removal keeps the member's stores out of scope", async () => {
  const { manager, sharedStaff } = await createTeamWithSharedStaff();

  await manager.delete(`/members/${sharedStaff.member.id}`);

  assert.deepEqual(await listStoreNames(sharedStaff), ['Manaus']);
});

test("a manager's removal reassigns only the schedules in scope", async () => {
  const { owner, manager, sharedStaff, store, otherStore } = await createTeamWithSharedStaff();
  await assignSchedule(owner, store, sharedStaff);
  await assignSchedule(owner, otherStore, sharedStaff);

  await manager.delete(`/members/${sharedStaff.member.id}`);

  assert.deepEqual(
    [await getAssignee(owner, store), await getAssignee(owner, otherStore)],
    ['staff', sharedStaff.user.id],
  );
});

test('removal gives schedules to the replacement in their stores and to the role elsewhere', async () => {
  const { owner, staff, sharedStaff, store, otherStore } = await createTeamWithSharedStaff();
  await assignSchedule(owner, store, sharedStaff);
  await assignSchedule(owner, otherStore, sharedStaff);

  await owner.delete(`/members/${sharedStaff.member.id}`, { reassignToUserId: staff.user.id });

  assert.deepEqual([await getAssignee(owner, store), await getAssignee(owner, otherStore)], [staff.user.id, 'staff']);
});

test('removal returns 400 for a replacement out of scope', async () => {
  const { owner, manager, staff, otherStore } = await createTeam(server);
  const otherStaff = await addMember(owner, 'staff', [otherStore]);

  const response = await manager.send('DELETE', `/members/${staff.member.id}`, {
    reassignToUserId: otherStaff.user.id,
  });

  assert.equal(response.body.error.code, 'invalid_replacement');
});

test('the schedules of a store that a member loses go to their role', async () => {
  const { owner, staff, store, otherStore } = await createTeam(server);
  await assignSchedule(owner, store, staff);

  await setAccess(owner, staff.member, 'manager', [otherStore]);

  assert.equal(await getAssignee(owner, store), 'staff');
});

const OWNERSHIP_LOSSES = [
  ['removed', (actor, member) => actor.send('DELETE', `/members/${member.id}`)],
  ['demoted', (actor, { id, storeIds }) => actor.send('PUT', `/members/${id}`, { role: 'manager', storeIds })],
];

async function countOwners(people) {
  const memberships = await Promise.all(people.map(getMembership));
  return memberships.filter((membership) => membership?.role === 'owner').length;
}

for (const [description, endOwnership] of OWNERSHIP_LOSSES) {
  test(`the last owner cannot be ${description}, even with an owner invited`, async () => {
    const { owner, store } = await createTeam(server);
    await createInvite(owner, [store], { role: 'owner' });

    const response = await endOwnership(owner, await getMembership(owner));

    assert.deepEqual([response.status, response.body.error.code], [409, 'last_owner']);
  });

  test(`one owner remains when two ask to be ${description} concurrently`, async () => {
    const { owner, store } = await createTeam(server);
    const secondOwner = await addMember(owner, 'owner', [store]);
    const membership = await getMembership(owner);

    await Promise.all([endOwnership(owner, membership), endOwnership(secondOwner, secondOwner.member)]);

    assert.equal(await countOwners([owner, secondOwner]), 1);
  });

  test(`of two owners ${description} by each other concurrently, one keeps the role`, async () => {
    const { owner, store } = await createTeam(server);
    const secondOwner = await addMember(owner, 'owner', [store]);
    const thirdOwner = await addMember(owner, 'owner', [store]);

    await Promise.all([endOwnership(secondOwner, thirdOwner.member), endOwnership(thirdOwner, secondOwner.member)]);

    assert.equal(await countOwners([secondOwner, thirdOwner]), 1);
  });
}

test('PUT /members/:id without a store returns 400, and the member keeps their schedules', async () => {
  const { owner, manager, staff, store } = await createScheduledChecklist(server);

  for (const actor of [owner, manager]) {
    assert.equal((await setAccess(actor, staff.member, 'staff', [])).body.error.code, 'store_required');
  }

  assert.equal((await owner.get(`/schedules?store=${store.id}`)).items[0].assigneeId, staff.user.id);
});

test('the schedules of a member who becomes an accountant go to their previous role', async () => {
  const { owner, staff, store } = await createScheduledChecklist(server);

  await setAccess(owner, staff.member, 'accountant', [store]);

  const [{ assigneeId, assigneeRole }] = (await owner.get(`/schedules?store=${store.id}`)).items;
  assert.deepEqual([assigneeId, assigneeRole], [null, 'staff']);
});

test("an auditor's device gets the names of their stores' people, and no e-mail address", async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createInvite(owner, [store]);
  await addMember(owner, 'staff', [otherStore], { name: 'Iara Nogueira' });
  const auditor = await addMember(owner, 'auditor', [store], { name: 'Nara Dias' });

  const members = (await auditor.get('/sync')).changes.filter(({ type }) => type === 'member');

  assert.deepEqual(members.map(({ record }) => record.name).sort(), [
    'Ana Souza',
    'Marcos Lima',
    'Nara Dias',
    'Olívia Prado',
  ]);
  assert.doesNotMatch(JSON.stringify(members), /@/);
});
