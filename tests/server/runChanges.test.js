import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { addMember } from '../../dev/demo/accounts.js';
import {
  buildAnswer,
  createSchedule,
  createTemplate,
  NUMBER_TASK,
  startUnscheduledRun,
} from '../../dev/demo/checklists.js';
import { createRunTimeline, toInstant } from '../support/runTimeline.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const EXCUSE = { reason: 'Falta de energia' };

async function listRunEvents({ owner, company }) {
  const { items } = await owner.get(`/audit-events?company=${company.id}&subjectType=run`);
  return items.map(({ action, byUserName, details }) => ({ action, byUserName, changes: details.changes }));
}

async function listAssignees({ owner, store }) {
  const { items } = await owner.get(`/runs?store=${store.id}`);
  return items.map((run) => `${run.status}: ${run.assigneeName ?? run.assigneeRole}`).sort();
}

test('an excused run stays in History', async () => {
  const { manager, runId, setTime } = await createRunTimeline(server);
  setTime('07:00', '2026-03-03');

  await manager.post(`/runs/${runId}/excuse`, EXCUSE);

  const [{ status, excuseReason }] = (await manager.get('/runs?from=2026-03-01')).items;
  assert.deepEqual([status, excuseReason], ['excused', 'Falta de energia']);
});

test('an excused run counts in no percentage', async () => {
  const { manager, runId, setTime, getComparison, getDashboardRow } = await createRunTimeline(server);
  setTime('11:00');

  await manager.post(`/runs/${runId}/excuse`, EXCUSE);

  assert.deepEqual([(await getDashboardRow()).runCount, (await getComparison()).stores[0].runCount], [0, 0]);
});

test('an excuse is audited with the previous status', async () => {
  const timeline = await createRunTimeline(server);
  timeline.setTime('11:00');

  await timeline.manager.post(`/runs/${timeline.runId}/excuse`, EXCUSE);

  const changes = [
    { field: 'status', from: 'late', to: 'excused' },
    { field: 'excuseReason', from: null, to: 'Falta de energia' },
  ];
  assert.deepEqual(await listRunEvents(timeline), [{ action: 'excused', byUserName: 'Marcos Lima', changes }]);
});

for (const [action, body] of [
  ['excuse', EXCUSE],
  ['extend', { dueAt: toInstant('12:00') }],
]) {
  test(`POST /runs/:id/${action} withdraws the late notification`, async () => {
    const { manager, staff, runId } = await createRunTimeline(server);
    await server.runJobsAt(toInstant('10:05'));
    assert.equal((await staff.get('/notifications')).items.length, 1);

    await manager.post(`/runs/${runId}/${action}`, body);

    assert.deepEqual((await staff.get('/notifications')).items, []);
  });

  test(`POST /runs/:id/${action} cannot change a run that was finished late`, async () => {
    const { manager, staff, runId, setTime, completeRun } = await createRunTimeline(server);
    setTime('11:00');
    await completeRun(staff, '11:00');

    await assert.rejects(manager.post(`/runs/${runId}/${action}`, body), /409.*run_already_finished/);
  });
}

test('an offline finish that arrives after an excuse makes the run done', async () => {
  const { manager, staff, runId, setTime, completeRun } = await createRunTimeline(server);
  setTime('11:00');
  await manager.post(`/runs/${runId}/excuse`, EXCUSE);

  const { status, excusedAt } = await completeRun(staff, '09:00');

  assert.deepEqual([status, excusedAt], ['done', null]);
});

test('an extension holds for a device that has not seen it', async () => {
  const { manager, staff, runId, setTime, completeRun } = await createRunTimeline(server);
  setTime('11:00');
  await manager.post(`/runs/${runId}/extend`, { dueAt: toInstant('12:00') });

  const { finishedLate, originalDueAt } = await completeRun(staff, '11:00');

  assert.deepEqual([finishedLate, originalDueAt], [false, toInstant('10:00')]);
});

for (const dueAt of [toInstant('09:00'), toInstant('00:00', '2026-03-04')]) {
  test(`a run that is due on 2 March at 10:00 cannot be extended to ${dueAt}`, async () => {
    const { manager, runId } = await createRunTimeline(server);

    await assert.rejects(manager.post(`/runs/${runId}/extend`, { dueAt }), /409.*invalid_extension/);
  });
}

test('a reassigned run keeps its assignee when the previous one delivers answers', async () => {
  const { manager, staff, runId, answerRun, getRun } = await createRunTimeline(server);
  await manager.post(`/runs/${runId}/reassign`, { assigneeId: manager.user.id });

  await answerRun(staff, '07:00');

  assert.equal((await getRun()).assigneeName, 'Marcos Lima');
});

test('a person who had a run only by reassignment can still deliver their answers', async () => {
  const { owner, manager, staff, store, runId, answerRun } = await createRunTimeline(server);
  const colleague = await addMember(owner, 'staff', [store]);
  await manager.post(`/runs/${runId}/reassign`, { assigneeId: colleague.user.id });
  await manager.post(`/runs/${runId}/reassign`, { assigneeId: staff.user.id });

  assert.equal((await answerRun(colleague, '07:00')).answers.length, 1);
});

test('a manager closes a fully answered run at the time and in the name of its last answer', async () => {
  const { manager, staff, runId, setTime, answerRun } = await createRunTimeline(server);
  setTime('09:00');
  await answerRun(staff, '09:00');
  setTime('07:00', '2026-03-04');

  const run = await manager.post(`/runs/${runId}/close`, {});

  assert.deepEqual(
    [run.status, run.finishedAt, run.finishedByUserName, run.isFinishUnverified],
    ['done', toInstant('09:00'), 'Ana Souza', false],
  );
});

test('a run with an unanswered task cannot be closed', async () => {
  const { manager, runId } = await createRunTimeline(server);

  await assert.rejects(manager.post(`/runs/${runId}/close`, {}), /409.*run_incomplete/);
});

test('a cancelled unscheduled run stays cancelled when its queued answer arrives', async () => {
  const { manager, staff, company, store } = await createRunTimeline(server);
  const template = await createTemplate(manager, company.id, { allowUnscheduled: true, tasks: [NUMBER_TASK] });
  const { id: runId } = await startUnscheduledRun(staff, template, store, '2026-03-02');
  await staff.post(`/runs/${runId}/cancel`, {});

  const answers = [buildAnswer(template.tasks[0], toInstant('07:00'), { value: 4 })];
  const run = await staff.post(`/runs/${runId}/answers`, { answers });

  assert.equal(run.status, 'cancelled');
});

test('staff cannot cancel a scheduled run', async () => {
  const { staff, runId } = await createRunTimeline(server);

  await assert.rejects(staff.post(`/runs/${runId}/cancel`, {}), /409.*run_scheduled/);
});

for (const [time, date, previousStatus] of [
  ['07:00', '2026-03-02', 'pending'],
  ['11:00', '2026-03-02', 'late'],
  ['09:00', '2026-03-09', 'missed'],
]) {
  test(`a closed date excuses its ${previousStatus} run, and audits that`, async () => {
    const timeline = await createRunTimeline(server);
    timeline.setTime(time, date);

    await timeline.editStore({ closedDates: ['2026-03-02'] });

    const changes = [{ field: 'status', from: previousStatus, to: 'excused' }];
    assert.equal((await timeline.getRun()).status, 'excused');
    assert.deepEqual(await listRunEvents(timeline), [{ action: 'excused', byUserName: 'Marcos Lima', changes }]);
  });
}

test('removing a closed date withdraws its excuses', async () => {
  const { setTime, editStore, getRun } = await createRunTimeline(server);
  setTime('11:00');
  await editStore({ closedDates: ['2026-03-02'] });

  await editStore({ closedDates: [] });

  assert.equal((await getRun()).status, 'late');
});

test('a run that an offline device half answers on a closed date is excused', async () => {
  const { staff, schedule, template, setTime, editStore } = await createRunTimeline(server);
  const date = '2026-03-03';
  await editStore({ closedDates: [date] });
  setTime('11:00', date);

  const answers = [buildAnswer(template.tasks[0], toInstant('09:00', date), { value: 4 })];
  const run = await staff.post(`/runs/${deriveRunId(schedule.id, date)}/answers`, {
    scheduleId: schedule.id,
    date,
    answers,
  });

  assert.equal(run.status, 'excused');
});

test('the dashboard says that a store is closed today', async () => {
  const { editStore, getDashboardRow } = await createRunTimeline(server);

  await editStore({ closedDates: ['2026-03-02'] });

  assert.equal((await getDashboardRow()).isClosed, true);
});

test("a removed member's replacement gets their started and late runs", async () => {
  const timeline = await createRunTimeline(server, { dueTime: '15:00' });
  const { owner, manager, staff, store, template } = timeline;
  await createSchedule(manager, template, store, { assigneeId: staff.user.id });
  timeline.setTime('11:00');
  await timeline.answerRun(staff, '11:00');

  await owner.delete(`/members/${staff.member.id}`, { reassignToUserId: manager.user.id });

  assert.deepEqual(await listAssignees(timeline), ['in_progress: Marcos Lima', 'late: Marcos Lima']);
});

async function moveOnlyManager(getReplacementId) {
  const timeline = await createRunTimeline(server, { assigneeRole: 'manager' });
  const { owner, manager, store, otherStore, template } = timeline;
  await createSchedule(manager, template, store, { assigneeId: manager.user.id, dueTime: '15:00' });
  timeline.setTime('11:00');
  const access = { role: 'manager', storeIds: [otherStore.id], reassignToUserId: getReplacementId(timeline) };
  await owner.put(`/members/${manager.member.id}`, access);
  return timeline;
}

test("when a store's only manager moves, the chosen person gets their runs and their role's", async () => {
  const timeline = await moveOnlyManager(({ staff }) => staff.user.id);

  assert.deepEqual(await listAssignees(timeline), ['late: Ana Souza', 'pending: Ana Souza']);
});

test("when a store's only manager moves, the chosen person gets the next day's runs", async () => {
  const timeline = await moveOnlyManager(({ staff }) => staff.user.id);

  await server.runJobsAt(toInstant('07:00', '2026-03-03'));

  assert.deepEqual(await listAssignees(timeline), ['pending: Ana Souza', 'pending: Ana Souza']);
});

test("when a store's only manager moves without a replacement, the owners get their own runs and the role keeps its runs", async () => {
  const timeline = await moveOnlyManager(() => null);

  assert.deepEqual(await listAssignees(timeline), ['late: manager', 'pending: owner']);
});
