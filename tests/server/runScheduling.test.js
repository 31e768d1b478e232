import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { buildAnswer, createSchedule, createTemplate, finishRun } from '../../dev/demo/checklists.js';
import { updateRow } from '../../server/database/rows.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

async function listRuns(person, store, query = '') {
  const { items } = await person.get(`/runs?store=${store.id}${query}`);
  return items.map((run) => `${run.date} ${run.status}`);
}

test("saving a schedule creates today's run when its due time is ahead", async () => {
  const { staff, store } = await createScheduledChecklist(server);

  assert.deepEqual(await listRuns(staff, store), ['2026-03-02 pending']);
});

test('saving a schedule after its due time creates no run today', async () => {
  const { staff, store } = await createScheduledChecklist(server, { startTime: '05:00', dueTime: '06:00' });

  await server.runJobs();

  assert.deepEqual(await listRuns(staff, store), []);
});

test("runs are created at 00:00 in each store's own time zone", async () => {
  const { owner, store, otherStore, template } = await createScheduledChecklist(server);
  await createSchedule(owner, template, otherStore);

  await server.runJobsAt('2026-03-03T00:30:00-03:00');

  assert.deepEqual(await listRuns(owner, store), ['2026-03-03 pending']);
  assert.deepEqual(await listRuns(owner, otherStore), ['2026-03-02 late']);
});

test('the job catches up on the scheduled weekdays after downtime', async () => {
  const { manager, store } = await createScheduledChecklist(server, { weekdays: [1, 3, 4] });

  await server.runJobsAt('2026-03-05T07:00:00-03:00');

  assert.deepEqual(await listRuns(manager, store, '&from=2026-03-01'), [
    '2026-03-05 pending',
    '2026-03-04 missed',
    '2026-03-02 missed',
  ]);
});

for (const [instant, expectedRuns] of [
  ['2026-03-03T00:30:00-03:00', ['2026-03-02 pending']],
  ['2026-03-03T02:01:00-03:00', ['2026-03-02 late']],
  ['2026-03-04T00:00:00-03:00', []],
]) {
  test(`at ${instant}, today's list of a 23:00–02:00 schedule is [${expectedRuns}]`, async () => {
    const { staff, store } = await createScheduledChecklist(server, {
      weekdays: [1],
      startTime: '23:00',
      dueTime: '02:00',
    });

    await server.runJobsAt(instant);

    assert.deepEqual(await listRuns(staff, store), expectedRuns);
  });
}

test('the job continues past one batch of days', async () => {
  const { manager, store } = await createScheduledChecklist(server);

  await server.runJobsAt('2026-03-21T07:00:00-03:00');

  assert.equal((await listRuns(manager, store, '&from=2026-03-01')).length, 20);
});

test("a company whose runs cannot be created does not stop another's", async (context) => {
  const failing = await createScheduledChecklist(server);
  const { manager, store } = await createScheduledChecklist(server);
  const setTimezone = (timezone) => updateRow(server.pool, 'stores', failing.store.id, { timezone });
  await setTimezone('Unknown/Zone');
  context.after(() => setTimezone(failing.store.timezone));

  await server.runJobsAt('2026-03-03T07:00:00-03:00');

  assert.deepEqual(await listRuns(manager, store), ['2026-03-03 pending']);
});

test("editing a schedule moves today's unanswered run", async () => {
  const { manager, schedule, runId } = await createScheduledChecklist(server);

  await manager.put(`/schedules/${schedule.id}`, { ...schedule, dueTime: '11:00' });

  assert.equal((await manager.get(`/runs/${runId}`)).dueAt, '2026-03-02T14:00:00.000Z');
});

test('editing a schedule leaves a late run late', async () => {
  const { manager, store, schedule } = await createScheduledChecklist(server);
  server.clock.setTime('2026-03-02T10:30:00-03:00');

  await manager.put(`/schedules/${schedule.id}`, { ...schedule, dueTime: '18:00' });

  assert.deepEqual(await listRuns(manager, store), ['2026-03-02 late']);
});

test("deactivating a schedule cancels today's unanswered run", async () => {
  const { manager, store, schedule } = await createScheduledChecklist(server);

  await manager.put(`/schedules/${schedule.id}`, { ...schedule, active: false });

  assert.deepEqual(await listRuns(manager, store), []);
});

test('an answer restores a cancelled run', async () => {
  const { manager, staff, store, schedule, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await manager.delete(`/schedules/${schedule.id}`);

  await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 4 })] });

  assert.deepEqual(await listRuns(manager, store), ['2026-03-02 in_progress']);
});

test('a previous assignee can deliver their answers', async () => {
  const { manager, staff, schedule, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await manager.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: manager.user.id });

  const run = await finishRun(staff, runId, server.clock.now(), { answers: [buildFirstAnswer({ value: 4 })] });

  assert.equal(run.status, 'done');
});

for (const [date, expectedStatus] of [
  ['2026-04-01', 200],
  ['2026-04-02', 403],
]) {
  test(`an assignee replaced on 2026-03-02 gets ${expectedStatus} for the run of ${date}`, async () => {
    const { manager, staff, template, schedule } = await createScheduledChecklist(server);
    await manager.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: manager.user.id });
    server.clock.setTime(`${date}T12:00:00Z`);

    const response = await staff.send('POST', `/runs/${deriveRunId(schedule.id, date)}/answers`, {
      scheduleId: schedule.id,
      date,
      answers: [buildAnswer(template.tasks[0], server.clock.now(), { value: 4 })],
    });

    assert.equal(response.status, expectedStatus);
  });
}

test("answers to the schedule's previous template are accepted under that template", async () => {
  const { manager, staff, company, template, schedule, runId, buildFirstAnswer } =
    await createScheduledChecklist(server);
  const newTemplate = await createTemplate(manager, company.id, { name: 'Fechamento' });
  await manager.put(`/schedules/${schedule.id}`, { ...schedule, templateId: newTemplate.id });

  await finishRun(staff, runId, server.clock.now(), {
    templateId: template.id,
    templateVersion: 1,
    answers: [buildFirstAnswer({ value: 4 })],
  });

  assert.equal((await manager.get(`/runs/${runId}`)).name, 'Abertura');
});

test('an answer that arrives before the job creates its run', async () => {
  const { staff, store, template, schedule } = await createScheduledChecklist(server);
  server.clock.setTime('2026-03-03T00:00:05-03:00');
  const answers = [buildAnswer(template.tasks[0], server.clock.now(), { value: 4 })];

  await staff.post(`/runs/${deriveRunId(schedule.id, '2026-03-03')}/answers`, {
    scheduleId: schedule.id,
    date: '2026-03-03',
    answers,
  });
  await server.runJobs();

  assert.deepEqual(await listRuns(staff, store), ['2026-03-03 in_progress']);
});

test('pausing a schedule cancels a run that a device with a fast clock created days ahead', async () => {
  const { manager, staff, template, schedule } = await createScheduledChecklist(server);
  const date = '2026-03-09';
  const runId = deriveRunId(schedule.id, date);
  const answers = [buildAnswer(template.tasks[0], '2026-03-09T12:00:00Z', { value: 4 })];
  await staff.post(`/runs/${runId}/answers`, { scheduleId: schedule.id, date, answers });

  await manager.put(`/schedules/${schedule.id}`, { ...schedule, active: false });

  assert.equal((await manager.get(`/runs/${runId}`)).status, 'cancelled');
});

test('a schedule cannot be assigned to a user outside its store', async () => {
  const { owner, staff, template, otherStore } = await createScheduledChecklist(server);

  for (const assigneeId of [staff.user.id, crypto.randomUUID()]) {
    await assert.rejects(createSchedule(owner, template, otherStore, { assigneeId }), /400.*assignee_not_in_store/);
  }
});
