import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { buildAnswer, createRoutine, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam, TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Creates a team with a template. `addSchedule(fields)` schedules it in `store`. */
async function createPlanningTeam() {
  const team = await createTeam(server);
  const template = await createTemplate(team.owner, team.company.id, { tasks: [NUMBER_TASK] });
  return { ...team, template, addSchedule: (fields) => createSchedule(team.owner, template, team.store, fields) };
}

test('POST /schedules stores a schedule as paused when an identical one is active', async () => {
  const { owner, store, addSchedule } = await createPlanningTeam();
  const firstSchedule = await addSchedule();

  const secondSchedule = await addSchedule();

  const { items } = await owner.get(`/schedules?store=${store.id}`);
  assert.equal(secondSchedule.active, false);
  assert.deepEqual(Object.fromEntries(items.map(({ id, active }) => [id, active])), {
    [firstSchedule.id]: true,
    [secondSchedule.id]: false,
  });
});

test('two identical schedules that arrive together give one run a day', async () => {
  const { owner, store, addSchedule } = await createPlanningTeam();
  await Promise.all([addSchedule(), addSchedule()]);

  await server.runJobsAt('2026-03-03T07:00:00-03:00');

  const { items } = await owner.get(`/runs?store=${store.id}&from=2026-03-01`);
  assert.deepEqual(
    items.map((run) => run.date),
    ['2026-03-03', '2026-03-02'],
  );
});

test("an answer that a device queued for the second schedule's run is stored", async () => {
  const { staff, owner, template, addSchedule } = await createPlanningTeam();
  await addSchedule();
  const { id: scheduleId } = await addSchedule();
  const runId = deriveRunId(scheduleId, '2026-03-02');
  const answers = [buildAnswer(template.tasks[0], TEST_START_TIME, { value: 4 })];

  await staff.post(`/runs/${runId}/answers`, { scheduleId, date: '2026-03-02', answers });

  const run = await owner.get(`/runs/${runId}`);
  assert.deepEqual([run.status, run.answers.map((answer) => answer.value)], ['in_progress', [4]]);
});

for (const [description, fields, expectedActive] of [
  ['activates the second schedule once it differs', { dueTime: '11:00' }, true],
  ['keeps the second schedule paused while it is identical', {}, false],
]) {
  test(`a queued edit ${description}`, async () => {
    const { owner, addSchedule } = await createPlanningTeam();
    await addSchedule();
    const schedule = await addSchedule();

    const edit = { ...schedule, ...fields, active: true, baseVersion: 1 };
    const editedSchedule = await owner.put(`/schedules/${schedule.id}`, edit);

    assert.equal(editedSchedule.active, expectedActive);
  });
}

for (const fields of [
  { weekdays: [1] },
  { startTime: '09:00' },
  { dueTime: '11:00' },
  { assigneeRole: 'manager' },
  { active: false },
]) {
  test(`a schedule stays active beside one with ${JSON.stringify(fields)}`, async () => {
    const { addSchedule } = await createPlanningTeam();
    await addSchedule(fields);

    assert.equal((await addSchedule()).active, true);
  });
}

for (const [startDate, expectedActive] of [
  ['2026-03-02', false],
  ['2026-03-03', true],
]) {
  test(`a schedule has active ${expectedActive} beside an identical routine from ${startDate}`, async () => {
    const { owner, template, addSchedule } = await createPlanningTeam();
    await createRoutine(owner, template, { startDate });

    assert.equal((await addSchedule()).active, expectedActive);
  });
}
