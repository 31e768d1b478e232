import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@prumo/domain/time';
import sharp from 'sharp';
import { addMember } from '../../dev/demo/accounts.js';
import { NUMBER_TASK, uploadPhoto } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { JPEG, UNDECODABLE_JPEG } from '../support/photos.js';
import { finishRunAt } from '../support/runHistory.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

async function setUpHistory() {
  const checklist = await createScheduledChecklist(server, { tasks: [{ ...NUMBER_TASK, allowSkip: true }] });
  const { manager, store, template } = checklist;
  await server.runJobsAt('2026-03-06T09:00:00-03:00');
  await finishRunAt(checklist, '2026-03-02T09:00', { value: -1.5 });
  await finishRunAt(checklist, '2026-03-03T11:00', { value: 4, lat: -23.55, lng: -46.63, isMocked: true });
  await finishRunAt({ ...checklist, staff: manager }, '2026-03-04T09:00', { isSkipped: true, note: 'Desligada' });
  return {
    ...checklist,
    readingsPath: `/readings?store=${store.id}&template=${template.id}&task=${template.tasks[0].id}`,
    listDates: async (query) => (await manager.get(`/runs?from=2026-03-01&${query}`)).items.map((run) => run.date),
  };
}

const EXPECTED_DATES_BY_QUERY = {
  'to=2026-03-03': ['2026-03-03', '2026-03-02'],
  'status=late': ['2026-03-03'],
  'status=missed': ['2026-03-05'],
  'flag=alert': ['2026-03-02'],
  'flag=mock_location': ['2026-03-03'],
  'status=pending&search=ABÉR': ['2026-03-06'],
  'search=%25': [],
};

for (const [query, expectedDates] of Object.entries(EXPECTED_DATES_BY_QUERY)) {
  test(`GET /runs filters history by ${query}`, async () => {
    const { listDates } = await setUpHistory();

    assert.deepEqual(await listDates(query), expectedDates);
  });
}

test('GET /runs returns a long page newest first, each run with its own answers', async () => {
  const checklist = await createScheduledChecklist(server);
  await finishRunAt(checklist, '2026-03-02T07:00', { value: 4 });
  await server.runJobsAt('2026-04-30T09:00:00-03:00');

  const { items } = await checklist.manager.get('/runs?from=2026-03-01&include=answers');

  assert.deepEqual(
    items.map((run) => [run.date, run.answers.length]),
    Array.from({ length: 60 }, (_value, index) => [addDays('2026-04-30', -index), index === 59 ? 1 : 0]),
  );
});

test('GET /runs with exclude=upcoming lists an unanswered run only from its start time', async () => {
  const { manager } = await createScheduledChecklist(server);
  const countRuns = async () => (await manager.get('/runs?from=2026-03-01&exclude=upcoming')).items.length;
  assert.equal(await countRuns(), 0);

  server.clock.setTime('2026-03-02T08:00:00-03:00');

  assert.equal(await countRuns(), 1);
});

test("GET /runs finds a run by the person who answered it in the assignee's place", async () => {
  const { listDates, manager } = await setUpHistory();

  assert.deepEqual(await listDates(`userId=${manager.user.id}`), ['2026-03-04']);
});

test('GET /readings pages through the numbers, oldest first, without skipped answers', async () => {
  const { manager, readingsPath } = await setUpHistory();
  const path = `${readingsPath}&from=2026-03-01&to=2026-03-06&limit=1`;

  const firstPage = await manager.get(path);
  const secondPage = await manager.get(`${path}&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage.items[0].value, secondPage.items[0].value, secondPage.nextCursor], [-1.5, 4, null]);
});

test("GET /readings leaves out another store's readings of the same task", async () => {
  const { owner, store, otherStore, readingsPath } = await setUpHistory();

  const page = await owner.get(`${readingsPath.replace(store.id, otherStore.id)}&from=2026-03-01&to=2026-03-06`);

  assert.deepEqual(page.items, []);
});

test('GET /readings returns 400 for an impossible date', async () => {
  const { manager, readingsPath } = await setUpHistory();

  assert.equal((await manager.send('GET', `${readingsPath}&from=2026-02-30&to=2026-03-06`)).status, 400);
});

test('GET /thumbnails returns a JPEG data URI of 240 px', async () => {
  const { manager, store } = await createTeam(server);
  const photoKey = await uploadPhoto(manager, store, JPEG);

  const { items } = await manager.get(`/thumbnails?store=${store.id}&photoKeys=${photoKey}`);

  const { format, width, height } = await sharp(Buffer.from(items[0].dataUri.split(',')[1], 'base64')).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 180, 240]);
});

test('GET /thumbnails omits a photo that cannot be decoded', async () => {
  const { manager, store } = await createTeam(server);
  const undecodableKey = await uploadPhoto(manager, store, UNDECODABLE_JPEG);
  const photoKey = await uploadPhoto(manager, store, JPEG);

  const { items } = await manager.get(`/thumbnails?store=${store.id}&photoKeys=${undecodableKey},${photoKey}`);

  assert.deepEqual(
    items.map((item) => item.photoKey),
    [photoKey],
  );
});

test("GET /thumbnails returns 403 for another store's photo", async () => {
  const { owner, manager, store, otherStore } = await createTeam(server);
  const photoKey = await uploadPhoto(owner, otherStore, JPEG);

  assert.equal((await manager.send('GET', `/thumbnails?store=${store.id}&photoKeys=${photoKey}`)).status, 403);
});

test('GET /run-templates gives an auditor a deleted template that has runs in the store', async () => {
  const checklist = await createScheduledChecklist(server);
  const { owner, store, schedule, template } = checklist;
  const auditor = await addMember(owner, 'auditor', [store]);
  await checklist.staff.post(`/runs/${checklist.runId}/answers`, {
    answers: [checklist.buildFirstAnswer({ value: 4 })],
  });
  await owner.delete(`/schedules/${schedule.id}`);
  await owner.delete(`/templates/${template.id}`);

  const { items } = await auditor.get(`/run-templates?store=${store.id}`);

  assert.deepEqual(items, [{ id: template.id, name: 'Abertura' }]);
});

test('GET /run-templates omits a template that has runs only in another store', async () => {
  const { owner, otherStore } = await createScheduledChecklist(server);

  assert.deepEqual((await owner.get(`/run-templates?store=${otherStore.id}`)).items, []);
});
