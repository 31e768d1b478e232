import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@prumo/domain/time';
import { addMember, createCompany, DEMO_PASSWORD, reportDevice, signInAgain } from '../../dev/demo/accounts.js';
import { queryRow } from '../../server/database/rows.js';
import { listStoreNames } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const THREE_HOURS_LATER = '2026-03-02T13:00:00Z';
const server = await setUpTestServer();

const listDevices = async (viewer, company) => (await viewer.get(`/devices?company=${company.id}`)).items;
const findDevice = async (viewer, company, deviceId) =>
  (await listDevices(viewer, company)).find(({ id }) => id === deviceId);
const listNames = (devices) => devices.flatMap((device) => device.members.map(({ name }) => name)).sort();
const sendRevocation = (actor, company, deviceId) => actor.send('DELETE', `/devices/${deviceId}?company=${company.id}`);

async function listOfflineStoreIds(viewer, company) {
  return (await viewer.get(`/offline-stores?company=${company.id}`)).items.map((store) => store.id);
}

async function createDeviceOfTwoStores() {
  const team = await createTeam(server);
  const otherStaff = await addMember(team.owner, 'staff', [team.otherStore]);
  const deviceId = await reportDevice(team.staff);
  await reportDevice(otherStaff, { deviceId });
  return { ...team, otherStaff, deviceId };
}

test('GET /devices returns what a device reported on GET /sync', async () => {
  const { manager, staff, company } = await createTeam(server);
  server.clock.setTime(THREE_HOURS_LATER);

  const deviceId = await reportDevice(staff, { deviceModel: 'Galaxy A04', appVersion: '1.2.0', unsentCount: 3 });

  const { members, model, appVersion, unsentCount, syncedAt } = await findDevice(manager, company, deviceId);
  assert.deepEqual([members[0].name, model, appVersion, unsentCount], ['Ana Souza', 'Galaxy A04', '1.2.0', 3]);
  assert.match(syncedAt, /^2026-03-02T13:00/);
});

test('a poll with an unchanged report writes nothing', async () => {
  const { staff } = await createTeam(server);
  const readRowVersion = () => queryRow(server.pool, 'SELECT xmin FROM sessions WHERE user_id = $1', [staff.user.id]);
  const deviceId = await reportDevice(staff);
  const expectedVersion = await readRowVersion();

  server.clock.advanceTime(10_000);
  await reportDevice(staff, { deviceId });

  assert.deepEqual(await readRowVersion(), expectedVersion);
});

test('an invalid value in a report is dropped, and the sync succeeds', async () => {
  const { manager, staff, company } = await createTeam(server);

  const deviceId = await reportDevice(staff, {
    deviceModel: 'a\0',
    unsentCount: 'many',
    activeStore: 'x',
    signedOutUnsent: 'x:y',
  });

  const { model, unsentCount } = await findDevice(manager, company, deviceId);
  assert.deepEqual([model, unsentCount], [null, null]);
});

test('a shared device is listed once, with its people and their unsent items', async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  const deviceId = await reportDevice(staff, { unsentCount: 3 });

  await reportDevice(manager, { deviceId, unsentCount: 1 });

  const device = await findDevice(owner, company, deviceId);
  assert.deepEqual([listNames([device]), device.unsentCount], [['Ana Souza', 'Marcos Lima'], 4]);
});

test('a device counts the unsent items of the signed-out members whom the viewer can see', async () => {
  const { owner, manager, staff, company, store, otherStore } = await createTeam(server);
  const colleague = await addMember(owner, 'staff', [store], { name: 'Bruno Dias' });
  const otherStaff = await addMember(owner, 'staff', [otherStore]);
  const signedOutUnsent = `${colleague.user.id}:2,${otherStaff.user.id}:40`;

  const deviceId = await reportDevice(staff, { unsentCount: 1, signedOutUnsent });

  const { unsentCount, signedOutMembers } = await findDevice(manager, company, deviceId);
  assert.deepEqual(
    [unsentCount, signedOutMembers],
    [3, [{ id: colleague.member.id, name: 'Bruno Dias', unsentCount: 2 }]],
  );
});

test('a device does not count the unsent items of a deleted account, which can never send them', async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  await staff.delete('/me', { password: DEMO_PASSWORD });

  const deviceId = await reportDevice(manager, { unsentCount: 0, signedOutUnsent: `${staff.user.id}:2` });

  const { unsentCount, signedOutMembers } = await findDevice(owner, company, deviceId);
  assert.deepEqual([unsentCount, signedOutMembers], [0, []]);
});

test("a colleague's outdated report does not count a member who has signed in again", async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  const deviceId = await reportDevice(staff, { unsentCount: 2 });
  server.clock.advanceTime(HOUR_MS);

  await reportDevice(manager, { deviceId, unsentCount: 0, signedOutUnsent: `${staff.user.id}:2` });

  assert.equal((await findDevice(owner, company, deviceId)).unsentCount, 2);
});

test("a manager sees the devices of their stores' members, and an owner sees all", async () => {
  const { owner, manager, company, otherStore } = await createTeam(server);
  await addMember(owner, 'staff', [otherStore], { name: 'Iara Nogueira' });

  assert.deepEqual(listNames(await listDevices(manager, company)), ['Ana Souza', 'Marcos Lima']);
  assert.deepEqual(listNames(await listDevices(owner, company)), [
    'Ana Souza',
    'Iara Nogueira',
    'Marcos Lima',
    'Olívia Prado',
  ]);
});

test('GET /devices?member lists the devices that the member uses or left unsent items on', async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  await reportDevice(manager, { signedOutUnsent: `${staff.user.id}:2` });

  const { items } = await owner.get(`/devices?company=${company.id}&member=${staff.member.id}`);

  assert.deepEqual(listNames(items), ['Ana Souza', 'Marcos Lima']);
});

test('GET /devices?member lists nothing for a member whom the viewer cannot see', async () => {
  const { manager, otherStaff, company } = await createDeviceOfTwoStores();

  const { items } = await manager.get(`/devices?company=${company.id}&member=${otherStaff.member.id}`);

  assert.deepEqual(items, []);
});

test("nextCursor leads to the rest of a store's devices", async () => {
  const { owner, store } = await createTeam(server);

  const firstPage = await owner.get(`/devices?store=${store.id}&limit=1`);
  const secondPage = await owner.get(`/devices?store=${store.id}&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(listNames([...firstPage.items, ...secondPage.items]), ['Ana Souza', 'Marcos Lima']);
});

test('revoking a device signs out everyone on it, and none of their other devices', async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  const otherDevice = await signInAgain(staff);
  const deviceId = await reportDevice(staff);
  await reportDevice(manager, { deviceId });

  await sendRevocation(owner, company, deviceId);

  const responses = await Promise.all([staff, manager, otherDevice].map((session) => session.send('GET', '/stores')));
  assert.deepEqual(
    responses.map(({ status }) => status),
    [401, 401, 200],
  );
});

test("a revoked device keeps its user's other company", async () => {
  const { manager, staff, company } = await createTeam(server);
  await createCompany(staff, { name: 'Doces da Ana' });

  await sendRevocation(manager, company, await reportDevice(staff));

  assert.deepEqual(
    (await staff.get('/me')).memberships.map(({ companyName }) => companyName),
    ['Doces da Ana'],
  );
});

test('a revoked device has access again after a new sign-in', async () => {
  const { manager, staff, company } = await createTeam(server);
  const deviceId = await reportDevice(staff);
  await sendRevocation(manager, company, deviceId);

  const newSession = await signInAgain(staff);
  await reportDevice(newSession, { deviceId });

  assert.deepEqual(await listStoreNames(newSession), ['Centro']);
});

test('a device that has sent no report can be revoked', async () => {
  const { manager, staff, company } = await createTeam(server);
  const device = (await listDevices(manager, company)).find(({ isCurrent }) => !isCurrent);

  await sendRevocation(manager, company, device.id);

  assert.equal((await staff.send('GET', '/me')).status, 401);
});

test("a manager who revokes their store's device ends an owner's session on it too", async () => {
  const { owner, manager, staff, company } = await createTeam(server);
  const deviceId = await reportDevice(staff);
  await reportDevice(owner, { deviceId });

  await sendRevocation(manager, company, deviceId);

  assert.deepEqual([(await staff.send('GET', '/me')).status, (await owner.send('GET', '/me')).status], [401, 401]);
});

test("a manager cannot revoke an owner's own device", async () => {
  const { owner, manager, company } = await createTeam(server);

  assert.equal((await sendRevocation(manager, company, await reportDevice(owner))).status, 403);
});

test("a manager learns that a device has another store's staff, but not who", async () => {
  const { manager, company, deviceId } = await createDeviceOfTwoStores();

  const device = await findDevice(manager, company, deviceId);

  assert.deepEqual([listNames([device]), device.hasMembersOutOfScope], [['Ana Souza'], true]);
});

test("a manager who revokes a device leaves another store's staff signed in on it", async () => {
  const { manager, company, deviceId, otherStaff } = await createDeviceOfTwoStores();

  await sendRevocation(manager, company, deviceId);

  assert.equal((await otherStaff.send('GET', '/me')).status, 200);
});

test('revoking a device is audited', async () => {
  const { owner, manager, staff, company } = await createTeam(server);

  await sendRevocation(manager, company, await reportDevice(staff));

  const [{ action, byUserName, subjectName }] = (await owner.get(`/audit-events?company=${company.id}`)).items;
  assert.deepEqual([action, byUserName, subjectName], ['device_revoked', 'Marcos Lima', 'Ana Souza']);
});

test("a store is offline when its staff's devices have not synced for hours, although its manager's has", async () => {
  const { manager, company, store } = await createTeam(server);
  server.clock.setTime(THREE_HOURS_LATER);

  await reportDevice(manager, { activeStore: store.id });

  assert.deepEqual(await listOfflineStoreIds(manager, company), [store.id]);
});

test('a store is not offline while one of its devices syncs', async () => {
  const { owner, staff, company, store } = await createTeam(server);
  await signInAgain(staff);
  server.clock.setTime(THREE_HOURS_LATER);

  await reportDevice(staff, { activeStore: store.id });

  assert.deepEqual(await listOfflineStoreIds(owner, company), []);
});

test('a store is offline although one of its staff syncs at another store', async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  const sharedStaff = await addMember(owner, 'staff', [store, otherStore]);
  server.clock.setTime(THREE_HOURS_LATER);

  await reportDevice(sharedStaff, { activeStore: otherStore.id });

  assert.deepEqual(await listOfflineStoreIds(owner, company), [store.id]);
});
