import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId, getFinishTiming, getRunStatus } from '@prumo/domain/checklists';
import { buildAnswer, finishRun } from '../../dev/demo/checklists.js';
import { queryRows } from '../../server/database/rows.js';
import { createRunTimeline, toInstant } from '../support/runTimeline.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test('the 22:00 round finished at 08:05 is flagged and is not on time', async () => {
  const { staff, setTime, completeRun, getComparison } = await createRunTimeline(server, {
    startTime: '22:00',
    dueTime: '23:00',
  });
  setTime('08:05');

  const run = await completeRun(staff, '08:05');

  const [{ onTimeCount, earlyCount }] = (await getComparison()).stores;
  assert.deepEqual([run.answers[0].flags, run.finishedEarly], [['early_answer'], true]);
  assert.deepEqual({ onTimeCount, earlyCount }, { onTimeCount: 0, earlyCount: 1 });
});

test('an answer that a fast clock dates within the window is early by its receipt', async () => {
  const { staff, completeRun } = await createRunTimeline(server);

  assert.equal((await completeRun(staff, '09:00')).finishedEarly, true);
});

test('a finish that a fast clock dates after the due time is on time by its receipt', async () => {
  const { staff, setTime, completeRun, getRun } = await createRunTimeline(server);
  setTime('09:50');

  await completeRun(staff, '10:20');

  assert.equal((await getRun()).finishedLate, false);
});

test('an answer 15 minutes before the start is not early', async () => {
  const { staff, setTime, completeRun } = await createRunTimeline(server);
  setTime('07:45');

  assert.equal((await completeRun(staff, '07:45')).finishedEarly, false);
});

test('a run whose early answer is repeated within the window is on time', async () => {
  const { staff, setTime, answerRun, completeRun } = await createRunTimeline(server);
  await answerRun(staff, '07:00');
  setTime('09:00');

  assert.equal((await completeRun(staff, '09:00')).finishedEarly, false);
});

for (const [receiptTime, expectedCount] of [
  ['10:14', 0],
  ['10:16', 1],
]) {
  test(`a finish dated on time and received at ${receiptTime} counts as on time, with ${expectedCount} unverified`, async () => {
    const { staff, setTime, completeRun, getComparison } = await createRunTimeline(server);
    setTime(receiptTime);

    const run = await completeRun(staff, '09:00');

    const [{ onTimeCount, unverifiedCount }] = (await getComparison()).stores;
    assert.deepEqual([run.isFinishUnverified, onTimeCount, unverifiedCount], [expectedCount === 1, 1, expectedCount]);
  });
}

for (const editTime of ['07:30', '12:30']) {
  test(`an offline finish keeps the window that its device showed after an edit at ${editTime}`, async () => {
    const { staff, setTime, editSchedule, completeRun, getRun } = await createRunTimeline(server, { dueTime: '15:00' });
    setTime(editTime);
    await editSchedule({ startTime: '07:00', dueTime: '09:00' });
    setTime('13:00');

    await completeRun(staff, '12:00');

    const { dueAt, finishedLate } = await getRun();
    assert.deepEqual([dueAt, finishedLate], [toInstant('15:00'), false]);
  });

  test(`a half-done offline run keeps its window and assignee after an edit at ${editTime}`, async () => {
    const { manager, staff, setTime, editSchedule, answerRun, getRun } = await createRunTimeline(server, {
      dueTime: '15:00',
    });
    setTime(editTime);
    await editSchedule({ dueTime: '09:00', assigneeId: manager.user.id });
    setTime('13:00');

    await answerRun(staff, '12:00');

    const { status, assigneeName } = await getRun();
    assert.deepEqual([status, assigneeName], ['in_progress', 'Ana Souza']);
  });
}

test('a submitted window that the schedule never had is ignored', async () => {
  const { staff, runId, setTime, answerRun } = await createRunTimeline(server);
  setTime('12:00');
  await answerRun(staff, '12:00');

  const run = await finishRun(staff, runId, toInstant('12:00'), {
    startAt: toInstant('08:00'),
    dueAt: toInstant('15:00'),
  });

  assert.equal(run.finishedLate, true);
});

test("a finish that is on time only by its device's outdated window is unverified, and keeps the server's due time", async () => {
  const { staff, setTime, editSchedule, completeRun, getRun, getComparison } = await createRunTimeline(server, {
    dueTime: '15:00',
  });
  await editSchedule({ dueTime: '09:00' });
  setTime('12:00');

  await completeRun(staff, '12:00');

  const { isFinishUnverified, replacedDueAt } = await getRun();
  const [{ unverifiedCount }] = (await getComparison()).stores;
  assert.deepEqual([isFinishUnverified, replacedDueAt, unverifiedCount], [true, toInstant('09:00'), 1]);
});

test("a finish under the current window undoes the outdated one of a colleague's answer", async () => {
  const { manager, staff, runId, setTime, editSchedule, answerRun } = await createRunTimeline(server);
  await editSchedule({ dueTime: '15:00' });
  setTime('12:00');
  await answerRun(staff, '09:00');

  const window = { startAt: toInstant('08:00'), dueAt: toInstant('15:00') };
  const run = await finishRun(manager, runId, toInstant('12:00'), window);

  assert.deepEqual([run.finishedLate, run.isFinishUnverified, run.replacedDueAt], [false, false, null]);
});

test('a submitted window that was saved after the run opened is ignored', async () => {
  const { staff, runId, setTime, editSchedule, editStore, answerRun } = await createRunTimeline(server);
  setTime('12:00');
  await editSchedule({ dueTime: '15:00' });
  await editStore({ closedDates: ['2026-12-25'] });
  await answerRun(staff, '12:00');

  const window = { startAt: toInstant('08:00'), dueAt: toInstant('15:00') };
  const run = await finishRun(staff, runId, toInstant('12:00'), window);

  assert.equal(run.finishedLate, true);
});

for (const [date, expectedStatus, expectedName] of [
  ['2026-03-08', 'in_progress', 'Ana Souza'],
  ['2026-03-10', 'late', 'Marcos Lima'],
]) {
  test(`a run that is answered on ${date} under values replaced on 2026-03-02 is ${expectedStatus}, for ${expectedName}`, async () => {
    const { manager, staff, schedule, template, setTime, editSchedule } = await createRunTimeline(server, {
      dueTime: '15:00',
    });
    const runId = deriveRunId(schedule.id, date);
    await editSchedule({ dueTime: '09:00', assigneeId: manager.user.id });
    setTime('12:00', date);

    await staff.post(`/runs/${runId}/answers`, {
      scheduleId: schedule.id,
      date,
      startAt: toInstant('08:00', date),
      dueAt: toInstant('15:00', date),
      assigneeId: staff.user.id,
      answers: [buildAnswer(template.tasks[0], toInstant('12:00', date), { value: 4 })],
    });

    const { status, assigneeName } = await manager.get(`/runs/${runId}`);
    assert.deepEqual([status, assigneeName], [expectedStatus, expectedName]);
  });
}

test('a finished run stays done when its schedule becomes an overnight one', async () => {
  const { staff, store, setTime, editSchedule, completeRun } = await createRunTimeline(server, {
    startTime: '21:00',
    dueTime: '23:30',
  });
  setTime('23:00');
  await completeRun(staff, '23:00');
  setTime('23:50');

  await editSchedule({ startTime: '22:00', dueTime: '01:00' });

  await server.runJobsAt(toInstant('01:30', '2026-03-03'));
  const { items } = await staff.get(`/runs?store=${store.id}&date=2026-03-02`);
  assert.deepEqual(
    items.map((run) => [run.status, run.dueAt]),
    [['done', toInstant('23:30')]],
  );
});

for (const startTime of ['08:00', '14:00']) {
  test(`moving a schedule into the past at 12:30 keeps today's run from ${startTime}`, async () => {
    const { setTime, editSchedule, getRun } = await createRunTimeline(server, { startTime, dueTime: '15:00' });
    setTime('12:30');

    await editSchedule({ startTime: '07:00', dueTime: '09:00' });

    const { status, startAt } = await getRun();
    assert.deepEqual([status, startAt], ['pending', toInstant(startTime)]);
  });
}

test('a resent finish is dated no earlier than the answer that completed the run', async () => {
  const { staff, runId, setTime, answerRun } = await createRunTimeline(server);
  setTime('11:00');
  await answerRun(staff, '11:00');

  const run = await finishRun(staff, runId, toInstant('09:00'));

  assert.deepEqual([run.finishedAt, run.finishedLate], [toInstant('11:00'), true]);
});

test("an offline finish keeps its time, and a colleague's later answer becomes an extra one", async () => {
  const { manager, staff, setTime, answerRun, completeRun, getRun } = await createRunTimeline(server);
  setTime('11:00');
  await answerRun(manager, '11:00');

  await completeRun(staff, '09:00');

  const { finishedAt, answers, conflictingAnswers } = await getRun();
  assert.deepEqual(
    [finishedAt, answers[0].byUserName, conflictingAnswers[0].byUserName],
    [toInstant('09:00'), 'Ana Souza', 'Marcos Lima'],
  );
});

test('a second finish, dated earlier, does not change which answers of the finished run count', async () => {
  const { manager, staff, setTime, answerRun, completeRun, getRun } = await createRunTimeline(server);
  setTime('11:00');
  await answerRun(staff, '08:30');
  await completeRun(manager, '11:00');

  await assert.rejects(completeRun(staff, '09:00'), /409.*run_already_finished/);

  assert.equal((await getRun()).answers[0].byUserName, 'Marcos Lima');
});

test("today's list keeps a run whose own time zone has reached the next day", async () => {
  const { manager, store, setTime, editStore } = await createRunTimeline(server);
  setTime('00:30', '2026-03-03');

  await editStore({ timezone: 'America/Manaus' });

  assert.deepEqual(
    (await manager.get(`/runs?store=${store.id}`)).items.map((run) => run.date),
    ['2026-03-02'],
  );
});

test("a finished run keeps its time zone when the store's changes", async () => {
  const { staff, setTime, completeRun, editStore, getRun } = await createRunTimeline(server);
  setTime('09:00');
  await completeRun(staff, '09:00');

  await editStore({ timezone: 'America/Manaus' });

  assert.equal((await getRun()).timezone, 'America/Sao_Paulo');
});

test('run_status and finish_timing agree with the domain for every combination at each boundary', async () => {
  const { runId } = await createRunTimeline(server);

  const runs = await queryRows(
    server.pool,
    `SELECT (run).*, instant, run_status(run, instant), finish_timing(run)
     FROM runs r,
       unnest(ARRAY[due_at, due_at + '1 ms', missed_at - interval '1 ms', missed_at]) instant,
       LATERAL (
         SELECT jsonb_populate_record(r, to_jsonb(fields)) AS run FROM (
           SELECT * FROM unnest(ARRAY[NULL, r.schedule_id]) schedule_id, unnest(ARRAY[NULL, start_at]) started_at,
             unnest(ARRAY[NULL, start_at]) cancelled_at, unnest(ARRAY[NULL, start_at]) excused_at,
             unnest(ARRAY[NULL, due_at, due_at + '1 ms']) finished_at, unnest(ARRAY[false, true]) has_early_answer,
             unnest(ARRAY[NULL, start_at, missed_at]) replaced_due_at,
             unnest(ARRAY[due_at + '15 min', due_at + '15 min 1 ms']) finish_received_at) fields) variants
     WHERE r.id = $1`,
    [runId],
  );

  assert.equal(runs.length, 2304);
  for (const run of runs) {
    assert.deepEqual([run.runStatus, run.finishTiming], [getRunStatus(run, run.instant), getFinishTiming(run)]);
  }
});
