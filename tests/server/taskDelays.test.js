import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { buildAnswer } from '../../dev/demo/checklists.js';
import { buildCoolingTasks, createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const RUN_START_TIME = '2026-03-02T11:00:00.000Z';

async function createCoolingChecklist() {
  const checklist = await createScheduledChecklist(server, { tasks: buildCoolingTasks() });
  const { manager, staff, template, runId } = checklist;
  server.clock.advanceTime(4 * HOUR_MS);

  function sendReading(taskIndex, elapsedMinutes) {
    const answeredAt = addMilliseconds(RUN_START_TIME, elapsedMinutes * MINUTE_MS);
    const answer = buildAnswer(template.tasks[taskIndex], answeredAt, { value: 4 });
    return staff.post(`/runs/${runId}/answers`, { answers: [answer] });
  }
  return { manager, runId, sendReading, listFlags: async () => (await manager.get(`/runs/${runId}`)).flags };
}

test('a reading taken before its delay has elapsed is flagged', async () => {
  const { sendReading, listFlags } = await createCoolingChecklist();
  await sendReading(0, 0);

  await sendReading(1, 1);

  assert.deepEqual(await listFlags(), ['delay_not_elapsed']);
});

test('a reading taken after its delay is not flagged, although both arrive together', async () => {
  const { sendReading, listFlags } = await createCoolingChecklist();
  await sendReading(0, 0);

  await sendReading(1, 120);

  assert.deepEqual(await listFlags(), []);
});

test('an early reading that arrives before its prerequisite is flagged when that arrives', async () => {
  const { sendReading, listFlags } = await createCoolingChecklist();
  await sendReading(1, 30);

  await sendReading(0, 0);

  assert.deepEqual(await listFlags(), ['delay_not_elapsed']);
});

test('a timely reading that arrives before its prerequisite is not flagged', async () => {
  const { sendReading, listFlags } = await createCoolingChecklist();
  await sendReading(1, 120);

  await sendReading(0, 0);

  assert.deepEqual(await listFlags(), []);
});

test("History's flag filter finds a run with a reading before its delay", async () => {
  const { manager, runId, sendReading } = await createCoolingChecklist();
  await sendReading(0, 0);
  await sendReading(1, 1);

  const { items } = await manager.get('/runs?flag=delay_not_elapsed');

  assert.deepEqual(
    items.map((run) => run.id),
    [runId],
  );
});

test("a run leaves History's flag filter when a late upload shows that its delay had elapsed", async () => {
  const { manager, sendReading } = await createCoolingChecklist();
  await sendReading(1, 120);
  await sendReading(0, 130);

  await sendReading(0, 0);

  assert.deepEqual((await manager.get('/runs?flag=delay_not_elapsed')).items, []);
});
