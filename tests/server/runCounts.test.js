import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAnswer, createTemplate, finishRun, NUMBER_TASK, startUnscheduledRun } from '../../dev/demo/checklists.js';
import { createRunTimeline, toInstant } from '../support/runTimeline.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

test("a manager who does an absent cook's run gets the credit", async () => {
  const { manager, setTime, completeRun, getComparison } = await createRunTimeline(server);
  setTime('09:00');

  await completeRun(manager, '09:00');

  const { people } = await getComparison();
  assert.deepEqual(
    people.map(({ name, onTimeCount }) => [name, onTimeCount]),
    [['Marcos Lima', 1]],
  );
});

test("last night's finished closing is not today's progress", async () => {
  const { staff, setTime, completeRun, getDashboardRow } = await createRunTimeline(server, {
    startTime: '23:00',
    dueTime: '02:00',
  });
  setTime('23:30');
  await completeRun(staff, '23:30');

  await server.runJobsAt(toInstant('09:00', '2026-03-03'));

  const { doneCount, pendingCount, completionPercent } = await getDashboardRow();
  assert.deepEqual([doneCount, pendingCount, completionPercent], [0, 1, 0]);
});

async function createUnscheduledRuns() {
  const timeline = await createRunTimeline(server);
  const { manager, staff, company, store } = timeline;
  const template = await createTemplate(manager, company.id, { allowUnscheduled: true, tasks: [NUMBER_TASK] });
  const finishedRun = await startUnscheduledRun(staff, template, store, '2026-03-02');
  const answers = [buildAnswer(template.tasks[0], toInstant('07:00'), { value: 4 })];
  await finishRun(staff, finishedRun.id, toInstant('07:00'), { answers });
  return { ...timeline, openRun: await startUnscheduledRun(staff, template, store, '2026-03-02') };
}

test("unscheduled runs do not change the dashboard's counts", async () => {
  const { getDashboardRow } = await createUnscheduledRuns();

  const { runCount, completionPercent } = await getDashboardRow();

  assert.deepEqual({ runCount, completionPercent }, { runCount: 1, completionPercent: 0 });
});

test("unscheduled runs do not change the comparison's counts", async () => {
  const { setTime, getComparison } = await createUnscheduledRuns();
  setTime('07:00', '2026-03-03');

  const [{ runCount, missedCount, onTimePercent }] = (await getComparison()).stores;

  assert.deepEqual([runCount, missedCount, onTimePercent], [1, 1, 0]);
});

test('an unscheduled run that is never finished is abandoned rather than missed', async () => {
  const { manager, openRun, setTime } = await createUnscheduledRuns();

  setTime('07:00', '2026-03-03');

  assert.equal((await manager.get(`/runs/${openRun.id}`)).status, 'abandoned');
});

test("History's pending runs are those that the dashboard counts", async () => {
  const { manager, runId } = await createUnscheduledRuns();

  const { items } = await manager.get('/runs?from=2026-03-01&status=pending');

  assert.deepEqual(
    items.map((run) => run.id),
    [runId],
  );
});

test("answeredCount leaves out an answer to another template version's task", async () => {
  const { manager, staff, template, runId, answerRun, getRun } = await createRunTimeline(server);
  await answerRun(staff, '07:00');
  const newTask = { ...template.tasks[0], id: crypto.randomUUID(), order: 1 };
  await manager.put(`/templates/${template.id}`, { ...template, tasks: [...template.tasks, newTask] });

  const answers = [buildAnswer(newTask, toInstant('07:00'), { value: 4 })];
  await manager.post(`/runs/${runId}/answers`, { templateVersion: 2, answers });

  const { answeredCount, taskCount } = await getRun();
  assert.deepEqual({ answeredCount, taskCount }, { answeredCount: 1, taskCount: 1 });
});
