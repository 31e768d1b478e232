// Each filter reads its own index, so these check that several stores, pages and indexes combine into one order.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveRunId } from '@prumo/domain/checklists';
import { buildAnswer, createSchedule, createTemplate, finishRun, NUMBER_TASK } from '../../dev/demo/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const NOW = '2026-03-04T10:30:00-03:00';
const MOCKED_POSITION = { lat: -23.55, lng: -46.63, isMocked: true };

const server = await setUpTestServer();
const { owner, manager, staff, company, store, otherStore } = await createTeam(server);
const opening = await createTemplate(owner, company.id, { name: 'Abertura', tasks: [NUMBER_TASK] });
const closing = await createTemplate(owner, company.id, { name: 'Fechamento', tasks: [NUMBER_TASK] });
const schedules = {
  opening: await createSchedule(owner, opening, store),
  closing: await createSchedule(owner, closing, store, {
    assigneeId: staff.user.id,
    startTime: '20:00',
    dueTime: '22:00',
  }),
  manaus: await createSchedule(owner, opening, otherStore),
};

/** `runName` is a key of `schedules` and a day of March, such as `opening 2`. */
function getRunId(runName) {
  const [scheduleName, day] = runName.split(' ');
  return deriveRunId(schedules[scheduleName].id, `2026-03-0${day}`);
}

async function submitRun(runName, time, { author, finisher = author, ...answerFields }) {
  const instant = new Date(`2026-03-0${runName.at(-1)}T${time}:00-03:00`);
  server.clock.setTime(instant);
  const [task] = (runName.startsWith('closing') ? closing : opening).tasks;
  const answers = [buildAnswer(task, instant, { value: 4, ...answerFields })];
  if (author !== finisher) await author.post(`/runs/${getRunId(runName)}/answers`, { answers });
  await finishRun(finisher, getRunId(runName), instant, author === finisher ? { answers } : {});
}

await submitRun('opening 2', '09:00', { author: staff, finisher: manager, ...MOCKED_POSITION });
await submitRun('manaus 2', '12:00', { author: owner, ...MOCKED_POSITION });
await server.runJobsAt('2026-03-03T07:00:00-03:00');
await submitRun('opening 3', '11:00', { author: staff });
await submitRun('closing 3', '21:00', { author: owner, finisher: staff, ...MOCKED_POSITION });
await server.runJobsAt(NOW);
await owner.put(`/templates/${closing.id}`, { ...closing, name: 'Encerramento' });

async function listRunIdsByPage(person, query, limit = 1) {
  server.clock.setTime(NOW);
  const runIds = [];
  let cursor = '';
  do {
    const page = await person.get(`/runs?${query}&limit=${limit}&cursor=${cursor}`);
    runIds.push(...page.items.map((run) => run.id));
    cursor = page.nextCursor;
  } while (cursor);
  return runIds;
}

for (const [description, query, expectedRunNames] of [
  [
    'assigned to, answered or finished by a person',
    `userId=${staff.user.id}`,
    ['closing 4', 'closing 3', 'opening 3', 'closing 2', 'opening 2'],
  ],
  ['that a person only finished', `userId=${manager.user.id}`, ['opening 2']],
  ['with a flag', 'flag=mock_location', ['closing 3', 'manaus 2', 'opening 2']],
  ['that are overdue or were finished late', 'status=late', ['opening 4', 'opening 3', 'manaus 2']],
  ['finished on time or late', 'status=done', ['closing 3', 'opening 3', 'manaus 2', 'opening 2']],
  ['that were missed', 'status=missed', ['manaus 3', 'closing 2']],
  ['that are pending', 'status=pending', ['closing 4', 'manaus 4']],
  ["by their template's name at the time", 'search=fecha', ['closing 3', 'closing 2']],
  ['by person and flag', `userId=${owner.user.id}&flag=mock_location`, ['closing 3', 'manaus 2']],
  ['by name and status', 'search=a&status=missed', ['manaus 3', 'closing 2']],
  ['by flag and period', 'flag=mock_location&from=2026-03-03', ['closing 3']],
]) {
  test(`GET /runs pages through all stores' runs ${description}`, async () => {
    assert.deepEqual(await listRunIdsByPage(owner, query), expectedRunNames.map(getRunId));
  });
}

for (const limit of [2, 3, 5]) {
  test(`GET /runs fills pages of ${limit} when one store has more than its share of a page`, async () => {
    const runIds = await listRunIdsByPage(owner, 'from=2026-03-03', limit);

    const expectedRunNames = ['closing 4', 'manaus 4', 'opening 4', 'closing 3', 'manaus 3', 'opening 3'];
    assert.deepEqual(runIds, expectedRunNames.map(getRunId));
  });
}

for (const [filterName, query, expectedRunNames] of [
  ['userId', `userId=${owner.user.id}`, ['closing 3']],
  ['flag', 'flag=mock_location', ['closing 3', 'opening 2']],
  ['search', 'search=abertura', ['opening 4', 'opening 3', 'opening 2']],
]) {
  test(`GET /runs by ${filterName} leaves out the stores beyond a manager's scope`, async () => {
    assert.deepEqual(await listRunIdsByPage(manager, query), expectedRunNames.map(getRunId));
  });
}
