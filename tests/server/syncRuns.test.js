import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember } from '../../dev/demo/accounts.js';
import { finishRun } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const AFTER_DUE_TIME = '2026-03-02T14:00:00.000Z';
const FIVE_DAYS_LATER = '2026-03-07T10:00:00.000Z';

const listIds = (records) => records.map((record) => record.id).sort();

async function saveReading({ runId, buildFirstAnswer }, person, value) {
  const answer = buildFirstAnswer({ value });
  await person.post(`/runs/${runId}/answers`, { answers: [answer] });
  return answer;
}

test("staff receive nothing of a colleague's checklist", async () => {
  const checklist = await createScheduledChecklist(server);
  const colleague = await addMember(checklist.owner, 'staff', [checklist.store]);
  await saveReading(checklist, checklist.staff, 9);

  const replica = await downloadReplica(colleague);

  assert.deepEqual(['template', 'schedule', 'run', 'answer', 'alert', 'member'].flatMap(replica.list), []);
});

test("a colleague's replaced answer leaves the working set of staff", async () => {
  const checklist = await createScheduledChecklist(server, { assigneeRole: 'staff' });
  const colleague = await addMember(checklist.owner, 'staff', [checklist.store]);
  await saveReading(checklist, colleague, 2);
  const replica = await downloadReplica(checklist.staff);

  const latestAnswer = await saveReading(checklist, colleague, 3);
  await replica.sync();

  assert.deepEqual(listIds(replica.list('answer')), [latestAnswer.id]);
});

test('a run and its answers arrive as null when they age out', async () => {
  const checklist = await createScheduledChecklist(server);
  const answer = await saveReading(checklist, checklist.staff, 3);
  const replica = await downloadReplica(checklist.manager);

  server.clock.setTime(FIVE_DAYS_LATER);
  const { changes } = await replica.sync();

  assert.deepEqual(changes, [
    { type: 'run', id: checklist.runId, record: null },
    { type: 'answer', id: answer.id, record: null },
  ]);
});

test('an old run stays in the working set while its alert is open', async () => {
  const checklist = await createScheduledChecklist(server);
  const answer = await saveReading(checklist, checklist.staff, 9);
  server.clock.setTime(FIVE_DAYS_LATER);

  const replica = await downloadReplica(checklist.manager);

  assert.deepEqual(
    ['run', 'answer', 'alert'].map((type) => listIds(replica.list(type))),
    [[checklist.runId], [answer.id], [answer.id]],
  );
});

test('an old run leaves the working set with its answers when its alert is resolved', async () => {
  const checklist = await createScheduledChecklist(server);
  const answer = await saveReading(checklist, checklist.staff, 9);
  server.clock.setTime(FIVE_DAYS_LATER);
  const replica = await downloadReplica(checklist.manager);

  await checklist.owner.post(`/alerts/${answer.id}/resolve`, { note: 'Termostato trocado' });
  await replica.sync();

  assert.deepEqual(['run', 'answer', 'alert'].flatMap(replica.list), []);
});

test("a schedule's new assignee is told to exclude the late run that stayed with the previous one", async () => {
  const { owner, manager, store, schedule, runId } = await createScheduledChecklist(server);
  const colleague = await addMember(owner, 'staff', [store]);
  const replica = await downloadReplica(colleague);
  server.clock.setTime(AFTER_DUE_TIME);

  await manager.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: colleague.user.id });
  await replica.sync();

  assert.deepEqual([replica.list('excludedRun'), replica.list('run')], [[{ id: runId }], []]);
});

test('a late notification arrives as null when its run is finished', async () => {
  const checklist = await createScheduledChecklist(server);
  await saveReading(checklist, checklist.staff, 3);
  await server.runJobsAt(AFTER_DUE_TIME);
  const replica = await downloadReplica(checklist.manager);
  const [notification] = replica.list('notification');

  await finishRun(checklist.staff, checklist.runId, AFTER_DUE_TIME);
  const { changes } = await replica.sync();

  const change = changes.find(({ id }) => id === notification.id);
  assert.deepEqual(change, { type: 'notification', id: notification.id, record: null });
});
