import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScheduledChecklist } from '../support/checklists.js';
import { finishRunAt } from '../support/runHistory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

/** March 2 is on time with an alert, 3 on time, 4 late with an alert, 5 to 8 missed, and 9 is not due yet. */
async function setUpEightDays(scheduleFields) {
  const checklist = await createScheduledChecklist(server, scheduleFields);
  await server.runJobsAt('2026-03-09T09:00:00-03:00');
  await finishRunAt(checklist, '2026-03-02T09:00', { value: 9 });
  await finishRunAt(checklist, '2026-03-03T10:00', { value: 4 });
  await finishRunAt(checklist, '2026-03-04T10:01', { value: 9 });
  return checklist;
}

const getFigures = ({ storeId, userId, name, ...figures }) => figures;

test('GET /comparison counts the runs of the last 7 days that are finished or past due', async () => {
  const { manager } = await setUpEightDays();

  const { stores } = await manager.get('/comparison?days=7');

  assert.deepEqual(stores.map(getFigures), [
    {
      runCount: 6,
      onTimeCount: 1,
      unverifiedCount: 1,
      earlyCount: 0,
      lateCount: 1,
      missedCount: 4,
      alertCount: 1,
      onTimePercent: 17,
    },
  ]);
});

test("GET /comparison counts a person's assigned runs over 30 days", async () => {
  const { manager } = await setUpEightDays();

  const { people } = await manager.get('/comparison?days=30');

  assert.equal(people[0].name, 'Ana Souza');
  assert.deepEqual(people.map(getFigures), [
    {
      runCount: 7,
      onTimeCount: 2,
      unverifiedCount: 2,
      earlyCount: 0,
      lateCount: 1,
      missedCount: 4,
      alertCount: 2,
      onTimePercent: 29,
    },
  ]);
});

test("GET /comparison counts a role's missed runs for the store and for no person", async () => {
  const { manager } = await setUpEightDays({ assigneeRole: 'staff' });

  const { stores, people } = await manager.get('/comparison?days=7');

  assert.equal(stores[0].missedCount, 4);
  assert.deepEqual(
    people.map(({ runCount, missedCount }) => [runCount, missedCount]),
    [[2, 0]],
  );
});

test('GET /comparison lists a store without runs last, with no percentage', async () => {
  const { owner } = await setUpEightDays();

  const { stores } = await owner.get('/comparison?days=7');

  assert.deepEqual(
    stores.map((store) => store.onTimePercent),
    [17, null],
  );
});

test('GET /comparison returns 400 for a period other than 7 or 30 days', async () => {
  const { manager } = await createScheduledChecklist(server);

  assert.equal((await manager.send('GET', '/comparison?days=9999')).status, 400);
});
