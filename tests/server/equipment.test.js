import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId, expandTasks } from '@prumo/domain/checklists';
import { DAY_MS } from '@prumo/domain/time';
import {
  buildAnswer,
  createEquipment,
  createSchedule,
  createTemplate,
  finishRun,
  FRIDGE_TASK,
} from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Builds the submission of a device that shows `equipmentList` and reads `value` on each piece. */
function buildSubmission(template, equipmentList, value = 3) {
  return {
    equipment: equipmentList.map(({ id, version }) => ({ id, version })),
    answers: expandTasks(template.tasks, equipmentList).map((task) => buildAnswer(task, TEST_START_TIME, { value })),
  };
}

/** Schedules a task for each fridge in a store with two fridges of 0 to 4 °C. */
async function createFridgeChecklist() {
  const checklist = await createScheduledChecklist(server, { tasks: [FRIDGE_TASK] });
  const { manager, staff, store, template, runId } = checklist;
  const getRun = () => manager.get(`/runs/${runId}`);
  return {
    ...checklist,
    getRun,
    fridge: await createEquipment(manager, store),
    secondFridge: await createEquipment(manager, store, { name: 'Geladeira 2' }),
    editEquipment: (equipment, fields) => manager.put(`/equipment/${equipment.id}`, { ...equipment, ...fields }),
    listTaskTitles: async () => (await getRun()).tasks.map((task) => task.title),
    sendReadings: (equipmentList, value) =>
      staff.post(`/runs/${runId}/answers`, buildSubmission(template, equipmentList, value)),
    finishWithReadings: (equipmentList) =>
      finishRun(staff, runId, TEST_START_TIME, buildSubmission(template, equipmentList)),
  };
}

test('one template asks each store for its own equipment', async () => {
  const { owner, otherStore, template, listTaskTitles } = await createFridgeChecklist();
  await createEquipment(owner, otherStore, { name: 'Geladeira de peixes' });
  const schedule = await createSchedule(owner, template, otherStore);

  const otherRun = await owner.get(`/runs/${deriveRunId(schedule.id, '2026-03-02')}`);

  assert.deepEqual(await listTaskTitles(), ['Geladeira 1', 'Geladeira 2']);
  assert.deepEqual(
    otherRun.tasks.map((task) => task.title),
    ['Geladeira de peixes'],
  );
});

test('a run summary counts one task per piece of equipment', async () => {
  const { manager, store } = await createFridgeChecklist();

  assert.equal((await manager.get(`/runs?store=${store.id}`)).items[0].taskCount, 2);
});

test('an unanswered run does not ask for equipment that is out of service', async () => {
  const { fridge, editEquipment, listTaskTitles } = await createFridgeChecklist();

  await editEquipment(fridge, { isInService: false });

  assert.deepEqual(await listTaskTitles(), ['Geladeira 2']);
});

test('a finish needs a reading of each piece of equipment', async () => {
  const { staff, template, runId, fridge } = await createFridgeChecklist();
  const { answers } = buildSubmission(template, [fridge]);

  await assert.rejects(finishRun(staff, runId, TEST_START_TIME, { answers }), /run_incomplete/);
});

test('a device that was offline when equipment was added finishes with the list that it showed', async () => {
  const { fridge, finishWithReadings, getRun } = await createFridgeChecklist();

  await finishWithReadings([fridge]);

  const { status, taskCount, answeredCount } = await getRun();
  assert.deepEqual({ status, taskCount, answeredCount }, { status: 'done', taskCount: 1, answeredCount: 1 });
});

test('a manager can close a run that has a reading of each piece of equipment', async () => {
  const { manager, runId, fridge, secondFridge, sendReadings } = await createFridgeChecklist();
  await sendReadings([fridge, secondFridge]);

  const { status } = await manager.post(`/runs/${runId}/close`, {});

  assert.equal(status, 'done');
});

test('a reading is judged by the limits that its device showed', async () => {
  const { fridge, editEquipment, sendReadings, getRun } = await createFridgeChecklist();
  await editEquipment(fridge, { max: 2 });

  await sendReadings([fridge], 3);

  const [{ task, outOfRange }] = (await getRun()).answers;
  assert.deepEqual({ max: task.max, outOfRange }, { max: 4, outOfRange: false });
});

test('a reading under an edit that the server never stored is judged by the stored limits', async () => {
  const { fridge, sendReadings } = await createFridgeChecklist();

  const { answers } = await sendReadings([{ ...fridge, version: 2, max: 10 }], 8);

  assert.equal(answers[0].outOfRange, true);
});

test('a reading of equipment that has since been deleted is stored', async () => {
  const { manager, fridge, finishWithReadings, listTaskTitles } = await createFridgeChecklist();
  await manager.delete(`/equipment/${fridge.id}`);

  await finishWithReadings([fridge]);

  assert.deepEqual(await listTaskTitles(), ['Geladeira 1']);
});

test('a started run keeps its equipment after a rename and an addition', async () => {
  const { manager, store, fridge, secondFridge, editEquipment, sendReadings, listTaskTitles } =
    await createFridgeChecklist();
  await sendReadings([fridge, secondFridge]);

  await editEquipment(fridge, { name: 'Geladeira de carnes' });
  await createEquipment(manager, store, { name: 'Geladeira 3' });

  assert.deepEqual(await listTaskTitles(), ['Geladeira 1', 'Geladeira 2']);
});

test('a missed run keeps the equipment that its store had that day', async () => {
  const { manager, store, fridge, listTaskTitles } = await createFridgeChecklist();
  server.clock.advanceTime(2 * DAY_MS);

  await manager.delete(`/equipment/${fridge.id}`);
  await createEquipment(manager, store, { name: 'Geladeira 3' });

  assert.deepEqual(await listTaskTitles(), ['Geladeira 1', 'Geladeira 2']);
});

test("when two devices showed different lists, the run has the finisher's and keeps both readings", async () => {
  const { fridge, secondFridge, sendReadings, finishWithReadings, getRun } = await createFridgeChecklist();
  await sendReadings([fridge]);

  await finishWithReadings([secondFridge]);

  const { tasks, answers } = await getRun();
  assert.deepEqual(
    tasks.map((task) => task.title),
    ['Geladeira 2'],
  );
  assert.deepEqual(
    answers.map((answer) => answer.task.title),
    ['Geladeira 1', 'Geladeira 2'],
  );
});

test("a submission cannot name another store's equipment", async () => {
  const { owner, otherStore, sendReadings } = await createFridgeChecklist();

  await assert.rejects(sendReadings([await createEquipment(owner, otherStore)]), /unknown_task/);
});

test("an answer to the template's own task is kept, under that task's limits", async () => {
  const { staff, runId, buildFirstAnswer } = await createFridgeChecklist();

  const { answers } = await staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 5 })] });

  assert.deepEqual(
    answers.map((answer) => answer.outOfRange),
    [false],
  );
});

test("GET /readings lists one piece of equipment's readings across templates", async () => {
  const { manager, staff, company, store, fridge, secondFridge, sendReadings } = await createFridgeChecklist();
  const template = await createTemplate(manager, company.id, { name: 'Fechamento', tasks: [FRIDGE_TASK] });
  const schedule = await createSchedule(manager, template, store);
  await sendReadings([fridge, secondFridge], 3);
  await staff.post(`/runs/${deriveRunId(schedule.id, '2026-03-02')}/answers`, buildSubmission(template, [fridge], 2));

  const { items } = await manager.get(
    `/readings?store=${store.id}&equipment=${fridge.id}&from=2026-03-02&to=2026-03-02`,
  );

  assert.deepEqual(items.map((reading) => reading.value).sort(), [2, 3]);
});

test('an alert names its equipment', async () => {
  const { manager, fridge, sendReadings } = await createFridgeChecklist();

  await sendReadings([fridge], 9);

  assert.equal((await manager.get('/alerts')).items[0].equipmentId, fridge.id);
});

test('staff sync the equipment of their own store only', async () => {
  const { owner, staff, otherStore } = await createFridgeChecklist();
  await createEquipment(owner, otherStore, { name: 'Geladeira de peixes' });

  const replica = await downloadReplica(staff);

  assert.deepEqual(
    replica
      .list('equipment')
      .map(({ name }) => name)
      .sort(),
    ['Geladeira 1', 'Geladeira 2'],
  );
});

test('a change of limits is audited with both values', async () => {
  const { owner, company, fridge, editEquipment } = await createFridgeChecklist();

  await editEquipment(fridge, { max: 12 });

  const { items } = await owner.get(`/audit-events?company=${company.id}&subjectType=equipment`);
  assert.deepEqual(items[0].details.changes, [{ field: 'max', from: 4, to: 12 }]);
});
