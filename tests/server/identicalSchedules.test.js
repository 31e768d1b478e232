import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoutine, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const DUPLICATE_ERROR = /409.*duplicate_schedule/;

const server = await setUpTestServer();

/** Creates a team with a template. `addSchedule(fields)` schedules it in `store`. */
async function createPlanningTeam() {
  const team = await createTeam(server);
  const template = await createTemplate(team.owner, team.company.id, { tasks: [NUMBER_TASK] });
  return { ...team, template, addSchedule: (fields) => createSchedule(team.owner, template, team.store, fields) };
}

test('POST /schedules returns 409 and names the identical schedule that is active', async () => {
  const { addSchedule } = await createPlanningTeam();
  const { id } = await addSchedule();

  await assert.rejects(addSchedule(), new RegExp(`409.*duplicate_schedule.*"scheduleId":"${id}"`));
});

test('two identical schedules that arrive together give one run a day', async () => {
  const { owner, store, addSchedule } = await createPlanningTeam();
  await Promise.allSettled([addSchedule(), addSchedule()]);

  await server.runJobsAt('2026-03-03T07:00:00-03:00');

  const { items } = await owner.get(`/runs?store=${store.id}&from=2026-03-01`);
  assert.deepEqual(
    items.map((run) => run.date),
    ['2026-03-03', '2026-03-02'],
  );
});

test('PUT /schedules/:id returns 409 when it would resume a schedule beside an identical one', async () => {
  const { owner, addSchedule } = await createPlanningTeam();
  await addSchedule();
  const schedule = await addSchedule({ active: false });

  await assert.rejects(owner.put(`/schedules/${schedule.id}`, { ...schedule, active: true }), DUPLICATE_ERROR);
});

test('a duplicate that an earlier release stored can be paused', async () => {
  const { owner, addSchedule } = await createPlanningTeam();
  await addSchedule();
  const schedule = await addSchedule({ active: false });
  await server.pool.query('UPDATE schedules SET active = true WHERE id = $1', [schedule.id]);

  assert.equal((await owner.put(`/schedules/${schedule.id}`, schedule)).active, false);
});

for (const fields of [
  { weekdays: [1] },
  { startTime: '09:00' },
  { dueTime: '11:00' },
  { assigneeRole: 'manager' },
  { active: false },
]) {
  test(`a schedule is accepted beside one with ${JSON.stringify(fields)}`, async () => {
    const { addSchedule } = await createPlanningTeam();
    await addSchedule(fields);

    assert.equal((await addSchedule()).active, true);
  });
}

test('POST /schedules returns 409 beside an identical routine that has started', async () => {
  const { owner, template, addSchedule } = await createPlanningTeam();
  await createRoutine(owner, template, { startDate: '2026-03-02' });

  await assert.rejects(addSchedule(), DUPLICATE_ERROR);
});

test('a schedule is accepted beside an identical routine that starts later', async () => {
  const { owner, template, addSchedule } = await createPlanningTeam();
  await createRoutine(owner, template, { startDate: '2026-03-03' });

  assert.equal((await addSchedule()).active, true);
});
