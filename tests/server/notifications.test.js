import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { createSchedule, finishRun } from '../../dev/demo/checklists.js';
import { notificationJobs } from '../../server/modules/notifications/jobs.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setAccess } from '../support/members.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const LATE_TIME = '2026-03-02T10:01:00-03:00';

const server = await setUpTestServer();

const listNotifications = async (person) => (await person.get('/notifications')).items;
const listTypes = async (person) => (await listNotifications(person)).map((notification) => notification.type);

function sendReading({ staff, runId, buildFirstAnswer }, value) {
  return staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value })] });
}

test('a late run notifies its assignee and the manager, and no one else', async () => {
  const { owner, manager, staff, store, otherStore } = await createScheduledChecklist(server);
  const otherStaff = await addMember(owner, 'staff', [store]);
  const otherManager = await addMember(owner, 'manager', [otherStore]);

  await server.runJobsAt(LATE_TIME);

  const types = await Promise.all([staff, manager, owner, otherStaff, otherManager].map(listTypes));
  assert.deepEqual(types, [['task_late'], ['task_late'], [], [], []]);
});

test("a late run of a role notifies that role in the run's store only", async () => {
  const { owner, staff, otherStore } = await createScheduledChecklist(server, { assigneeRole: 'staff' });
  const otherStaff = await addMember(owner, 'staff', [otherStore]);

  await server.runJobsAt(LATE_TIME);

  assert.deepEqual(await Promise.all([staff, otherStaff].map(listTypes)), [['task_late'], []]);
});

test('a late run notifies the owner of a store without a manager', async () => {
  const { owner, template, otherStore } = await createScheduledChecklist(server);
  await createSchedule(owner, template, otherStore);

  await server.runJobsAt('2026-03-02T10:01:00-04:00');

  const fields = (await listNotifications(owner)).map(({ storeId, sendAt }) => [storeId, sendAt]);
  assert.deepEqual(fields, [[otherStore.id, '2026-03-02T14:00:00.000Z']]);
});

test('a run creates no task_late before its due time', async () => {
  const { staff } = await createScheduledChecklist(server);

  await server.runJobsAt('2026-03-02T09:59:00-03:00');

  assert.deepEqual(await listTypes(staff), []);
});

test('concurrent job runs create each notification once', async () => {
  const { manager, staff } = await createScheduledChecklist(server);
  const job = notificationJobs.find(({ name }) => name === 'notify_late_runs');
  server.clock.setTime(LATE_TIME);

  await Promise.all(Array.from({ length: 8 }, () => job.run(server.dependencies)));

  assert.deepEqual(await Promise.all([staff, manager].map(listTypes)), [['task_late'], ['task_late']]);
});

test('finishing a late run cancels its task_late', async () => {
  const checklist = await createScheduledChecklist(server);
  await sendReading(checklist, 4);
  await server.runJobsAt(LATE_TIME);

  await finishRun(checklist.staff, checklist.runId, LATE_TIME);

  assert.deepEqual(await listTypes(checklist.manager), []);
});

test('GET /notifications omits a store that left the scope', async () => {
  const checklist = await createScheduledChecklist(server);
  const { owner, manager, otherStore } = checklist;
  await sendReading(checklist, 9);

  await setAccess(owner, manager.member, 'manager', [otherStore]);

  assert.deepEqual(await listTypes(manager), []);
});

test("GET /notifications omits a manager's notifications after a demotion", async () => {
  const checklist = await createScheduledChecklist(server);
  const { owner, manager, store } = checklist;
  await sendReading(checklist, 9);
  await server.runJobsAt(LATE_TIME);
  assert.deepEqual(await listTypes(manager), ['task_late', 'out_of_range']);

  await setAccess(owner, manager.member, 'staff', [store]);

  assert.deepEqual(await listTypes(manager), []);
});

test('GET /notifications pages from the newest', async () => {
  const checklist = await createScheduledChecklist(server);
  for (const value of [7, 8, 9]) await sendReading(checklist, value);

  const firstPage = await checklist.manager.get('/notifications?limit=2');
  const secondPage = await checklist.manager.get(`/notifications?limit=2&cursor=${firstPage.nextCursor}`);

  const values = [firstPage, secondPage].map((page) => page.items.map((notification) => notification.data.value));
  assert.deepEqual(values, [[9, 8], [7]]);
});

test("POST /notifications/read ignores another user's notification", async () => {
  const { manager, staff } = await createScheduledChecklist(server);
  await server.runJobsAt(LATE_TIME);
  const listBoth = async () => [...(await listNotifications(staff)), ...(await listNotifications(manager))];

  await staff.post('/notifications/read', { ids: (await listBoth()).map(({ id }) => id) });

  const readFlags = (await listBoth()).map(({ readAt }) => readAt !== null);
  assert.deepEqual(readFlags, [true, false]);
});

test('POST /notifications/read returns 400 for a malformed id', async () => {
  const { staff } = await createScheduledChecklist(server);

  const response = await staff.send('POST', '/notifications/read', { ids: ['7'] });

  assert.equal(response.status, 400);
});

test('a notification is deleted after 30 days', async () => {
  const checklist = await createScheduledChecklist(server, { weekdays: [1] });
  await sendReading(checklist, 9);

  await server.runJobsAt('2026-04-02T07:00:00-03:00');

  const { rowCount } = await server.pool.query(
    "SELECT FROM notifications WHERE store_id = $1 AND type = 'out_of_range'",
    [checklist.store.id],
  );
  assert.equal(rowCount, 0);
});
