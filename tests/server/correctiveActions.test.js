import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import {
  buildAnswer,
  createEquipment,
  createTemplate,
  FRIDGE_TASK,
  NUMBER_TASK,
  startUnscheduledRun,
  uploadPhoto,
} from '../../dev/demo/checklists.js';
import { addActionComment, assignAction, listOpenActions } from '../../dev/demo/correctiveActions.js';
import { createOpenAction } from '../support/correctiveActions.js';
import { JPEG } from '../support/photos.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

async function answerUnscheduledRun(person, template, store, value) {
  const { id } = await startUnscheduledRun(person, template, store, '2026-03-02');
  const { tasks, equipment } = await person.get(`/runs/${id}`);
  await person.post(`/runs/${id}/answers`, { equipment, answers: [buildAnswer(tasks[0], TEST_START_TIME, { value })] });
}

const listSummaries = (actions) => actions.map(({ title, alertCount }) => `${title}: ${alertCount}`).sort();

test('three failures of one task form one corrective action', async () => {
  const { manager, store, sendReading } = await createOpenAction(server);

  await sendReading(10);
  await sendReading(11);

  assert.deepEqual(listSummaries(await listOpenActions(manager, store)), ['Geladeira 1: 3']);
});

test('concurrent failures of one fridge in several templates form one corrective action', async () => {
  const { company, manager, store } = await createTeam(server);
  await createEquipment(manager, store, { name: 'Geladeira de carnes' });
  const addTemplate = () => createTemplate(manager, company.id, { tasks: [FRIDGE_TASK], allowUnscheduled: true });
  const templates = await Promise.all([1, 2, 3].map(addTemplate));

  await Promise.all(templates.map((template) => answerUnscheduledRun(manager, template, store, 9)));

  assert.deepEqual(listSummaries(await listOpenActions(manager, store)), ['Geladeira de carnes: 3']);
});

test('one task that fails in two stores forms an action in each', async () => {
  const { company, owner, store, otherStore } = await createTeam(server);
  const template = await createTemplate(owner, company.id, { tasks: [NUMBER_TASK], allowUnscheduled: true });

  for (const failingStore of [store, otherStore]) await answerUnscheduledRun(owner, template, failingStore, 9);

  assert.deepEqual(listSummaries((await owner.get('/corrective-actions')).items), ['Geladeira 1: 1', 'Geladeira 1: 1']);
});

test('a synced action marks an alert as replaced once its task is answered again', async () => {
  const { manager, action, sendReading } = await createOpenAction(server);
  const replica = await downloadReplica(manager);

  await sendReading(4);

  await replica.sync();
  assert.equal(replica.get('correctiveAction', action.id).alerts[0].isReplaced, true);
});

test('closing an action resolves its alerts with the note, at the time when the manager acted', async () => {
  const { manager, sendReading, closeAction } = await createOpenAction(server);
  await sendReading(10);
  server.clock.setTime('2026-03-02T11:50:00-03:00');

  await closeAction({ closedAt: '2026-03-02T08:40:00-03:00' });

  const { items } = await manager.get('/alerts?status=resolved');
  assert.deepEqual(
    items.map((alert) => [alert.resolutionNote, alert.resolvedAt]),
    Array(2).fill(['Termostato trocado', '2026-03-02T11:40:00.000Z']),
  );
});

test('an alert that the closing manager has not seen stays open in a new action', async () => {
  const { manager, store, action, sendReading, closeAction } = await createOpenAction(server);
  await sendReading(12);

  await closeAction({ lastAlertId: action.lastAlertId });

  const [newAction] = await listOpenActions(manager, store);
  assert.deepEqual(
    newAction.alerts.map((alert) => [alert.value, alert.resolvedAt]),
    [[12, null]],
  );
});

test('a failure after the closing opens a new action', async () => {
  const { manager, store, sendReading, closeAction } = await createOpenAction(server);
  await closeAction();

  await sendReading(12);

  assert.deepEqual(listSummaries(await listOpenActions(manager, store)), ['Geladeira 1: 1']);
});

test("a second person's closing leaves the first in place", async () => {
  const { owner, path, closeAction } = await createOpenAction(server);
  await closeAction();

  const action = await owner.post(`${path}/close`, { note: 'Outra nota' });

  assert.equal(action.closingNote, 'Termostato trocado');
});

test("a second person's closing becomes one comment with its photo, also when it is replayed", async () => {
  const { owner, store, path, closeAction } = await createOpenAction(server);
  const closing = { note: 'Outra nota', photoKey: await uploadPhoto(owner, store, JPEG), writeId: randomUUID() };
  await closeAction();

  await owner.post(`${path}/close`, closing);
  const { comments } = await owner.post(`${path}/close`, closing);

  assert.deepEqual(
    comments.map(({ note, photoKey }) => [note, photoKey]),
    [['Outra nota', closing.photoKey]],
  );
});

test('an action closes when the last of its alerts is resolved', async () => {
  const { manager, alert, path, sendReading } = await createOpenAction(server);
  const secondAlert = await sendReading(10);
  await manager.post(`/alerts/${alert.id}/resolve`, { note: 'Porta fechada' });

  await manager.post(`/alerts/${secondAlert.id}/resolve`, { note: 'Borracha trocada' });

  assert.equal((await manager.get(path)).closingNote, 'Borracha trocada');
});

for (const [description, resolvedAt, expectedMinute] of [
  ['made offline keeps the time when the manager acted', '2026-03-02T08:40:00-03:00', '2026-03-02T11:40'],
  ['dated in the future gets the time of receipt', '2026-03-09T08:40:00-03:00', '2026-03-02T14:50'],
  ['dated before its alert gets the time of the alert', '2026-02-01T08:40:00-03:00', '2026-03-02T10:00'],
]) {
  test(`a resolution ${description}`, async () => {
    const { manager, alert } = await createOpenAction(server);
    server.clock.setTime('2026-03-02T11:50:00-03:00');

    const resolvedAlert = await manager.post(`/alerts/${alert.id}/resolve`, { note: 'Porta fechada', resolvedAt });

    assert.equal(resolvedAlert.resolvedAt.slice(0, 16), expectedMinute);
  });
}

test("an assignment based on an old version does not overwrite a colleague's", async () => {
  const { manager, owner, staff, action, path } = await createOpenAction(server);
  await assignAction(manager, action, staff, '2026-03-05');

  const assignment = { assigneeId: owner.user.id, dueDate: '2026-03-09', baseVersion: action.version };

  await assert.rejects(owner.put(path, assignment), /409.*stale_edit/);
});

test('an action cannot be assigned to someone from another store', async () => {
  const { owner, otherStore, action } = await createOpenAction(server);
  const otherStaff = await addMember(owner, 'staff', [otherStore]);

  await assert.rejects(assignAction(owner, action, otherStaff, '2026-03-05'), /assignee_not_in_store/);
});

test('staff sync an action only while it is assigned to them', async () => {
  const { manager, staff, action } = await createOpenAction(server);
  const replica = await downloadReplica(staff);
  const actionCounts = [replica.list('correctiveAction').length];

  for (const assignee of [staff, manager]) {
    await assignAction(manager, action, assignee, '2026-03-05');
    await replica.sync();
    actionCounts.push(replica.list('correctiveAction').length);
  }

  assert.deepEqual(actionCounts, [0, 1, 0]);
});

test("staff do not list a colleague's action", async () => {
  const { manager, staff, store, action } = await createOpenAction(server);

  await assignAction(manager, action, manager, '2026-03-05');

  assert.deepEqual(await listOpenActions(staff, store), []);
});

test('a previous assignee can still deliver a comment, also after the closing', async () => {
  const { manager, staff, action, path, closeAction } = await createOpenAction(server);
  for (const assignee of [staff, manager]) await assignAction(manager, action, assignee, '2026-03-05');
  await closeAction();

  await addActionComment(staff, action, 'Troquei a borracha', { isDoneReport: true });

  assert.equal((await manager.get(path)).comments[0].note, 'Troquei a borracha');
});

test('different text under the id of a stored comment returns 409', async () => {
  const { manager, action } = await createOpenAction(server);
  const id = randomUUID();
  await addActionComment(manager, action, 'Quinta', { id });

  await assert.rejects(addActionComment(manager, action, 'Sexta', { id }), /409/);
});

test("an assignee opens the photo of an alert in someone else's run", async () => {
  const { owner, staff, store, action, sendReading } = await createOpenAction(server);
  const { photoKey } = await sendReading(10, { photoKey: await uploadPhoto(staff, store, JPEG) });
  const colleague = await addMember(owner, 'staff', [store]);
  const fetchStatus = async () => (await colleague.send('GET', `/media/${photoKey}`)).status;
  assert.equal(await fetchStatus(), 403);

  await assignAction(owner, action, colleague, '2026-03-05');

  assert.equal(await fetchStatus(), 200);
});

test('an action becomes unassigned when its assignee is removed', async () => {
  const { owner, manager, staff, action } = await createOpenAction(server);
  await assignAction(manager, action, staff, '2026-03-05');
  const replica = await downloadReplica(manager);

  await owner.delete(`/members/${staff.member.id}`);

  await replica.sync();
  assert.equal(replica.get('correctiveAction', action.id).assigneeId, null);
});

test('the cleanup job keeps the photos of comments and closings', async () => {
  const { manager, store, action, closeAction } = await createOpenAction(server);
  const photoKeys = [await uploadPhoto(manager, store, JPEG), await uploadPhoto(manager, store, JPEG)];
  await addActionComment(manager, action, 'Peça nova', { photoKey: photoKeys[0] });
  await closeAction({ photoKey: photoKeys[1] });

  await server.runJobsAt('2026-04-03T12:00:00Z');

  for (const photoKey of photoKeys) assert.deepEqual(await manager.get(`/media/${photoKey}`), JPEG);
});

test("the dashboard counts a store's open and overdue actions", async () => {
  const { manager, staff, action } = await createOpenAction(server);
  await assignAction(manager, action, staff, '2026-03-01');

  const [row] = (await manager.get('/dashboard')).stores;

  assert.deepEqual([row.openActionCount, row.overdueActionCount], [1, 1]);
});
