import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildAnswer, NUMBER_TASK, PHOTO_TASK, uploadPhoto } from '../../dev/demo/checklists.js';
import { createScheduledChecklist } from '../support/checklists.js';
import { sendDuringQuery } from '../support/locks.js';
import { JPEG } from '../support/photos.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { TEST_START_TIME } from '../support/team.js';

const server = await setUpTestServer();

async function setUpRun(options) {
  const checklist = await createScheduledChecklist(server, options);
  const { staff, manager, runId } = checklist;
  const lockQuery = { text: 'SELECT FROM runs WHERE id = $1 FOR UPDATE', values: [runId] };
  return {
    ...checklist,
    sendAnswer: (answer) => staff.send('POST', `/runs/${runId}/answers`, { answers: [answer] }),
    sendFinish(answer) {
      const body = { finishId: randomUUID(), finishedAt: TEST_START_TIME, answers: [answer] };
      return staff.send('POST', `/runs/${runId}/finish`, body);
    },
    /** Makes every request read the run before the first one writes it. */
    sendConcurrently: (...sendRequests) => sendDuringQuery(server, lockQuery, sendRequests),
    getRun: () => manager.get(`/runs/${runId}`),
  };
}

const listValues = (answers) => answers.map((answer) => answer.value);

test('the second of two concurrent finishes returns 409', async () => {
  const { sendConcurrently, sendFinish, buildFirstAnswer } = await setUpRun();

  const [firstResponse, secondResponse] = await sendConcurrently(
    () => sendFinish(buildFirstAnswer({ value: 1 })),
    () => sendFinish(buildFirstAnswer({ value: 2 })),
  );

  assert.deepEqual([firstResponse.status, secondResponse.status], [200, 409]);
});

test('an answer that is concurrent with the finish is kept beside the finished run', async () => {
  const { sendConcurrently, sendFinish, sendAnswer, buildFirstAnswer, getRun } = await setUpRun();

  await sendConcurrently(
    () => sendFinish(buildFirstAnswer({ value: 1 })),
    () => sendAnswer(buildFirstAnswer({ value: 2 })),
  );

  const { status, answers, conflictingAnswers } = await getRun();
  assert.deepEqual([status, listValues(answers), listValues(conflictingAnswers)], ['done', [1], [2]]);
});

test('a finish counts an answer that is stored concurrently', async () => {
  const { sendConcurrently, sendFinish, sendAnswer, buildFirstAnswer, template, getRun } = await setUpRun({
    tasks: [NUMBER_TASK, NUMBER_TASK],
  });

  await sendConcurrently(
    () => sendAnswer(buildFirstAnswer({ value: 1 })),
    () => sendFinish(buildAnswer(template.tasks[1], TEST_START_TIME, { value: 2 })),
  );

  assert.equal((await getRun()).status, 'done');
});

test('an answer whose photo is removed during the request returns 409 with the key to upload again', async () => {
  const { staff, store, sendAnswer, buildFirstAnswer } = await setUpRun({ tasks: [PHOTO_TASK] });
  const photoKey = await uploadPhoto(staff, store, JPEG);
  const deleteQuery = { text: 'DELETE FROM photos WHERE id = $1', values: [photoKey] };

  const [{ status, body }] = await sendDuringQuery(server, deleteQuery, [
    () => sendAnswer(buildFirstAnswer({ photoKey })),
  ]);

  assert.deepEqual([status, body.error.code, body.error.details], [409, 'photo_missing', { photoKeys: [photoKey] }]);
});
