import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAnswer, CHECK_TASK, finishRun } from '../../dev/demo/checklists.js';
import { addActionComment, assignAction } from '../../dev/demo/correctiveActions.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { createOpenAction } from '../support/correctiveActions.js';
import { listEmailTexts, listNotificationData } from '../support/notices.js';
import { finishRunAt } from '../support/runHistory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

const ALERT_SUBJECT = /^Alert/;
const ESCALATION_SUBJECT = /^(Corrective actions|Ações corretivas)/;

const listEscalations = async (owner) =>
  (await listNotificationData(owner, 'action_escalated')).map((data) => data.variant);

test('a repeat on the same day notifies again and sends no second e-mail', async () => {
  const { manager, sendReading } = await createOpenAction(server);

  await sendReading(10);

  await server.runJobs();
  assert.equal((await listNotificationData(manager, 'out_of_range')).length, 2);
  assert.equal(listEmailTexts(server, manager, ALERT_SUBJECT).length, 1);
});

test("a repeat on the store's next day sends another e-mail", async () => {
  const checklist = await createOpenAction(server);
  server.clock.setTime('2026-03-03T09:00:00-03:00');

  await finishRunAt(checklist, '2026-03-03T08:30', { value: 10 });

  await server.runJobs();
  assert.equal(listEmailTexts(server, checklist.manager, ALERT_SUBJECT).length, 2);
});

async function answerAudit() {
  const tasks = ['Piso', 'Ralos', 'Telas'].map((title) => ({ ...CHECK_TASK, title }));
  const audit = await createScheduledChecklist(server, { tasks, isScored: true });
  for (const task of audit.template.tasks) {
    await audit.staff.post(`/runs/${audit.runId}/answers`, {
      answers: [buildAnswer(task, TEST_START_TIME, { value: false })],
    });
    await server.runJobs();
  }
  return audit;
}

const listEmailedTitles = (manager) =>
  listEmailTexts(server, manager, ALERT_SUBJECT).map((text) => text.match(/Piso|Ralos|Telas/g));

test('a finished audit sends one summary of its failures', async () => {
  const { manager, staff, runId } = await answerAudit();

  await finishRun(staff, runId, TEST_START_TIME);

  await server.runJobs();
  assert.deepEqual(listEmailedTitles(manager), [['Piso', 'Ralos', 'Telas']]);
});

test('an audit that is never finished sends its summary when its day ends', async () => {
  const { manager } = await answerAudit();

  await server.runJobsAt('2026-03-03T00:01:00-03:00');

  assert.deepEqual(listEmailedTitles(manager), [['Piso', 'Ralos', 'Telas']]);
});

test('an assignment notifies the assignee', async () => {
  const { manager, staff, action } = await createOpenAction(server);

  await assignAction(manager, action, staff, '2026-03-05');

  assert.deepEqual(await listNotificationData(staff, 'action_assigned'), [
    { actionId: action.id, title: 'Geladeira 1', dueDate: '2026-03-05' },
  ]);
});

test("the assignee's done report notifies the manager", async () => {
  const { manager, staff, action } = await createOpenAction(server);
  await assignAction(manager, action, staff, '2026-03-05');

  await addActionComment(staff, action, 'Borracha trocada', { isDoneReport: true });

  assert.deepEqual(await listNotificationData(manager, 'action_reported'), [
    { actionId: action.id, title: 'Geladeira 1' },
  ]);
});

test('the owner is told when an action has been unassigned for a day', async () => {
  const { owner } = await createOpenAction(server);
  await server.runJobsAt('2026-03-03T06:55:00-03:00');
  assert.deepEqual(await listEscalations(owner), []);

  await server.runJobsAt('2026-03-03T07:05:00-03:00');

  assert.deepEqual(await listEscalations(owner), ['action_unassigned']);
});

test('the owner is told on the morning after the due date', async () => {
  const { owner, manager, staff, action } = await createOpenAction(server);
  await assignAction(manager, action, staff, '2026-03-05');
  await server.runJobsAt('2026-03-05T23:30:00-03:00');
  assert.deepEqual(await listEscalations(owner), []);

  await server.runJobsAt('2026-03-06T08:00:00-03:00');

  assert.deepEqual(await listEscalations(owner), ['action_overdue']);
});

test('several stalled actions send the owner one e-mail, once', async () => {
  const { owner } = await answerAudit();

  await server.runJobsAt('2026-03-03T09:00:00-03:00');
  await server.runJobsAt('2026-03-04T09:00:00-03:00');

  const texts = listEmailTexts(server, owner, ESCALATION_SUBJECT);
  assert.deepEqual(
    texts.map((text) => text.match(/Centro · \w+/g)),
    [['Centro · Piso', 'Centro · Ralos', 'Centro · Telas']],
  );
});
