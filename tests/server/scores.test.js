import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildAnswer, CHECK_TASK, finishRun } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

/** Finishes a scored run of four checks in two sections, the last of which does not conform. */
async function createFinishedAudit() {
  const tasks = ['Estoque', 'Estoque', 'Salão', 'Salão'].map((section) => ({ ...CHECK_TASK, section }));
  const checklist = await createScheduledChecklist(server, { tasks, isScored: true });
  const { owner, staff, template, runId } = checklist;
  const answers = template.tasks.map((task, index) => buildAnswer(task, TEST_START_TIME, { value: index < 3 }));
  await finishRun(staff, runId, TEST_START_TIME, { answers });

  async function listScorePercents(store) {
    const { items } = await owner.get(
      `/scores?store=${store.id}&template=${template.id}&from=2026-03-01&to=2026-03-31`,
    );
    return items.map((score) => score.scorePercent);
  }
  return { ...checklist, listScorePercents, getRun: () => owner.get(`/runs/${runId}`) };
}

test('GET /runs/:id returns the score overall and by section', async () => {
  const { getRun } = await createFinishedAudit();

  const { scorePercent, sectionScores } = await getRun();

  assert.equal(scorePercent, 75);
  assert.deepEqual(
    sectionScores.map((score) => [score.section, score.scorePercent]),
    [
      ['Estoque', 100],
      ['Salão', 50],
    ],
  );
});

test('a run summary has the score without the tasks', async () => {
  const { manager, store } = await createFinishedAudit();

  const [{ scorePercent, tasks }] = (await manager.get(`/runs?store=${store.id}`)).items;

  assert.deepEqual({ scorePercent, tasks }, { scorePercent: 75, tasks: undefined });
});

test('an answer that arrives after the finish does not change the score', async () => {
  const { manager, runId, buildFirstAnswer, getRun } = await createFinishedAudit();

  await manager.post(`/runs/${runId}/answers`, { answers: [buildFirstAnswer({ value: false })] });

  assert.equal((await getRun()).scorePercent, 75);
});

test('a run keeps its score after its template stops being scored', async () => {
  const { manager, template, getRun } = await createFinishedAudit();

  await manager.put(`/templates/${template.id}`, { ...template, isScored: false });

  assert.equal((await getRun()).scorePercent, 75);
});

test('GET /scores lists the scores of one store', async () => {
  const { store, otherStore, listScorePercents } = await createFinishedAudit();

  assert.deepEqual(await listScorePercents(store), [75]);
  assert.deepEqual(await listScorePercents(otherStore), []);
});
