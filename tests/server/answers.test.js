import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { addMember } from '../../dev/demo/accounts.js';
import { CHECK_TASK, finishRun, NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

async function setUpRun(options) {
  const checklist = await createScheduledChecklist(server, options);
  const { staff, manager, runId, buildFirstAnswer } = checklist;
  return {
    ...checklist,
    sendAnswer: (fields, person = staff) =>
      person.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer(fields)] }),
    finishWithValue: (value, fields) =>
      finishRun(staff, runId, TEST_START_TIME, { answers: [buildFirstAnswer({ value })], ...fields }),
    getRun: () => manager.get(`/runs/${runId}`),
  };
}

const listValues = (answers) => answers.map((answer) => answer.value);

test('eight concurrent copies of an answer all succeed and store one row', async () => {
  const { sendAnswer, getRun } = await setUpRun();
  const id = crypto.randomUUID();

  await Promise.all(Array.from({ length: 8 }, () => sendAnswer({ id, value: 4 })));

  const run = await getRun();
  assert.deepEqual(listValues([...run.answers, ...run.previousAnswers, ...run.conflictingAnswers]), [4]);
});

test('the same answer id with different evidence returns 409', async () => {
  const { sendAnswer } = await setUpRun();
  const id = crypto.randomUUID();
  await sendAnswer({ id, value: 9 });

  await assert.rejects(sendAnswer({ id, value: 4 }), /409.*answer_conflict/);
});

test('an answer id that is stored under another run returns 409', async () => {
  const id = crypto.randomUUID();
  await (await setUpRun()).sendAnswer({ id, value: 4 });
  const { sendAnswer } = await setUpRun();

  await assert.rejects(sendAnswer({ id, value: 4 }), /409.*answer_conflict/);
});

test('answering again keeps the earlier answer and its open alert visible to managers', async () => {
  const { sendAnswer, getRun } = await setUpRun();
  await sendAnswer({ value: 9 });

  await sendAnswer({ value: 4 });

  const { answers, previousAnswers } = await getRun();
  assert.deepEqual(listValues(answers), [4]);
  assert.equal(previousAnswers[0].outOfRange, true);
  assert.equal(previousAnswers[0].alert.resolvedAt, null);
});

test('answering again replaces an answer that a fast clock dated in the future', async () => {
  const { sendAnswer, getRun } = await setUpRun();
  await sendAnswer({ value: 9, answeredAt: '2026-03-02T13:00:00Z' });
  server.clock.setTime('2026-03-02T10:30:00Z');

  await sendAnswer({ value: 4, answeredAt: '2026-03-02T10:30:00Z' });

  assert.deepEqual(listValues((await getRun()).answers), [4]);
});

function findAlertEmail({ user }) {
  return server.mailer.sentEmails.find(({ to, subject }) => to === user.email && subject.includes('Abertura'));
}

test("an out-of-range reading is e-mailed to the store's manager", async () => {
  const { manager, sendAnswer } = await setUpRun();
  await sendAnswer({ value: 9.5, note: 'Fechei a porta', outOfRange: false });

  await server.runJobs();

  const email = findAlertEmail(manager);
  assert.match(
    email.text,
    /^Geladeira 1: 9,5 °C \(mínimo 0 °C, máximo 5 °C\)\n02\/03\/2026 07:00\nAção corretiva: Fechei a porta/,
  );
});

test('a non-conforming answer in a store without managers is e-mailed to the owner', async () => {
  const { owner, manager, sendAnswer } = await setUpRun({ tasks: [CHECK_TASK] });
  await server.pool.query("UPDATE members SET status = 'removed' WHERE id = $1", [manager.member.id]);
  await sendAnswer({ value: false });

  await server.runJobs();

  assert.match(findAlertEmail(owner).text, /^Gás conferido: não conforme/);
});

for (const [problem, task, fields] of [
  ['photo_required', PHOTO_TASK, {}],
  ['photo_required', { ...NUMBER_TASK, requirePhoto: true }, { value: 4 }],
  ['value_required', NUMBER_TASK, { value: true }],
  ['skip_not_allowed', CHECK_TASK, { isSkipped: true, note: 'Desligado' }],
  ['reason_required', { ...CHECK_TASK, allowSkip: true }, { isSkipped: true, note: ' ' }],
  ['unknown_task', CHECK_TASK, { taskDefId: crypto.randomUUID(), value: true }],
]) {
  test(`an answer to a ${task.evidence} task is rejected with ${problem}`, async () => {
    const { sendAnswer } = await setUpRun({ tasks: [task] });

    await assert.rejects(sendAnswer(fields), new RegExp(`400.*${problem}`));
  });
}

test("staff cannot answer a colleague's run", async () => {
  const { owner, store, sendAnswer } = await setUpRun();

  await assert.rejects(sendAnswer({ value: 4 }, await addMember(owner, 'staff', [store])), /returned 403/);
});

test("staff do not list a colleague's run", async () => {
  const { owner, store } = await setUpRun();
  const colleague = await addMember(owner, 'staff', [store]);

  assert.deepEqual((await colleague.get(`/runs?store=${store.id}`)).items, []);
});

test('a finish with an unanswered task returns 409 and keeps its answers', async () => {
  const { finishWithValue, getRun } = await setUpRun({ tasks: [NUMBER_TASK, CHECK_TASK] });

  await assert.rejects(finishWithValue(4), /409.*run_incomplete/);

  assert.deepEqual(listValues((await getRun()).answers), [4]);
});

test('a second finish returns 409 with the first finishId and keeps its answers as conflicting', async () => {
  const { finishWithValue, getRun } = await setUpRun();
  const { finishId } = await finishWithValue(4);

  await assert.rejects(finishWithValue(9), new RegExp(`409.*run_already_finished.*${finishId}`));

  const { answers, conflictingAnswers } = await getRun();
  assert.deepEqual([listValues(answers), listValues(conflictingAnswers)], [[4], [9]]);
  assert.notEqual(conflictingAnswers[0].alert, null);
});

test('a finish that arrives days later turns a missed run into one done on time', async () => {
  const { finishWithValue } = await setUpRun();
  server.clock.setTime('2026-03-05T12:00:00Z');

  const { status, finishedLate, finishedAt, finishReceivedAt } = await finishWithValue(4);

  assert.deepEqual([status, finishedLate, finishedAt], ['done', false, TEST_START_TIME]);
  assert.match(finishReceivedAt, /^2026-03-05/);
});

test('a finish after the due time is done and finishedLate', async () => {
  const { finishWithValue } = await setUpRun();
  server.clock.setTime('2026-03-02T10:30:00-03:00');

  const { status, finishedLate } = await finishWithValue(4, { finishedAt: '2026-03-02T10:20:00-03:00' });

  assert.deepEqual([status, finishedLate], ['done', true]);
});

test("a device a day ahead has its answer kept and flagged, and does not lock tomorrow's run", async () => {
  const { manager, staff, schedule, buildFirstAnswer } = await setUpRun();
  const deviceTime = '2026-03-03T10:00:00Z';
  const runId = deriveRunId(schedule.id, '2026-03-03');
  const answers = [buildFirstAnswer({ value: 4, answeredAt: deviceTime })];

  await finishRun(staff, runId, deviceTime, {
    scheduleId: schedule.id,
    date: '2026-03-03',
    sentAt: deviceTime,
    answers,
  });

  const run = await manager.get(`/runs/${runId}`);
  assert.equal(run.status, 'pending');
  assert.deepEqual(run.conflictingAnswers[0].flags, ['clock_skew', 'early_answer']);
});

test('history filters by person, status, flag and name', async () => {
  const { manager, staff, finishWithValue } = await setUpRun({
    assigneeRole: 'staff',
    tasks: [{ ...NUMBER_TASK, requireLocation: true }],
  });
  await finishWithValue(9);
  const expectedCounts = {
    [`userId=${staff.user.id}`]: 1,
    [`userId=${manager.user.id}`]: 0,
    'status=done': 1,
    'status=missed': 0,
    'flag=alert': 1,
    'flag=no_location': 1,
    'flag=clock_skew': 0,
    'search=ABÉRT': 1,
    'search=%25': 0,
  };

  for (const [filter, expectedCount] of Object.entries(expectedCounts)) {
    assert.equal((await manager.get(`/runs?from=2026-03-01&${filter}`)).items.length, expectedCount, filter);
  }
});
