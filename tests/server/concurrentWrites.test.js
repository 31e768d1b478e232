// PostgreSQL ends a deadlock by failing one transaction, which makes its API call here throw.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSchedule } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const SCHEDULE_COUNT = 12;
const REPETITION_COUNT = 6;

async function repeatWrite(write) {
  for (let index = 0; index < REPETITION_COUNT; index += 1) await write(index);
}

test('edits of a store, its template, a schedule and a member do not deadlock with answers or each other', async () => {
  const { owner, staff, store, template, schedule, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  for (let index = 1; index < SCHEDULE_COUNT; index += 1) {
    await createSchedule(owner, template, store, { assigneeId: staff.user.id, dueTime: `10:${10 + index}` });
  }

  const writes = Promise.all([
    repeatWrite((index) => owner.put(`/stores/${store.id}`, { closedDates: [`2026-04-1${index}`] })),
    repeatWrite(() => owner.put(`/templates/${template.id}`, template)),
    repeatWrite(() => owner.put(`/schedules/${schedule.id}`, { ...schedule, assigneeId: owner.user.id })),
    repeatWrite(() => owner.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: 9 })] })),
    owner.delete(`/members/${staff.member.id}`),
  ]);

  await assert.doesNotReject(writes);
});
