import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { createScheduledChecklist, FREEZER_TASK } from '../support/checklists.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

async function createFreezerChecklist() {
  const { manager, staff, store, template, runId, buildFirstAnswer } = await createScheduledChecklist(server, {
    tasks: [FREEZER_TASK],
  });

  async function listReplacedValues() {
    const subject = `store=${store.id}&template=${template.id}&task=${template.tasks[0].id}`;
    const { items } = await manager.get(`/readings?${subject}&from=2026-03-02&to=2026-03-02`);
    return items.filter((reading) => reading.isReplaced).map((reading) => reading.value);
  }
  const sendAnswer = (fields) => staff.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer(fields)] });
  return { manager, sendAnswer, listReplacedValues };
}

test('GET /readings marks a corrected reading as replaced', async () => {
  const { sendAnswer, listReplacedValues } = await createFreezerChecklist();
  await sendAnswer({ value: 19 });

  await sendAnswer({ value: -19 });

  assert.deepEqual(await listReplacedValues(), [19]);
});

test('a reading that arrives after its correction is the replaced one', async () => {
  const { sendAnswer, listReplacedValues } = await createFreezerChecklist();
  await sendAnswer({ value: -19 });

  await sendAnswer({ value: 19, answeredAt: addMilliseconds(TEST_START_TIME, -MINUTE_MS) });

  assert.deepEqual(await listReplacedValues(), [19]);
});

test('a correction marks an alert that a device has already synced as replaced', async () => {
  const { manager, sendAnswer } = await createFreezerChecklist();
  await sendAnswer({ value: 19 });
  const replica = await downloadReplica(manager);

  await sendAnswer({ value: -19 });
  await replica.sync();

  assert.deepEqual(
    replica.list('alert').map((alert) => alert.isReplaced),
    [true],
  );
});

test('a correction marks a notification that a device has already synced as replaced', async () => {
  const { manager, sendAnswer } = await createFreezerChecklist();
  await sendAnswer({ value: 19 });
  const replica = await downloadReplica(manager);

  await sendAnswer({ value: -19 });
  await replica.sync();

  assert.deepEqual(
    replica.list('notification').map((notification) => notification.isReplaced),
    [true],
  );
});

test('GET /comparison does not count the alert of a replaced reading', async () => {
  const { manager, sendAnswer } = await createFreezerChecklist();
  await sendAnswer({ value: 19 });

  await sendAnswer({ value: -9 });

  assert.equal((await manager.get('/comparison')).stores[0].alertCount, 1);
});
