import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { watchStatusChanged } from '../../src/state/checklists/locationSlice';
import { finishRun, saveAnswer } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { storeCapturedPhoto } from '../../src/state/photos/files';
import { createScheduledChecklist } from '../support/checklists';
import { waitForRunAnswers } from './support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const OUT_OF_RANGE_VALUE = 9;

const server = setUpServer();

/** Finishes a run of `tasks` offline, with `value` for each reading. Then reconnects, and `respondToPhoto` handles uploads. */
async function uploadOfflineRun(tasks, { value = 4, respondToPhoto = (sendRequest) => sendRequest() } = {}) {
  const checklist = await createScheduledChecklist(server, { tasks });
  const device = await createDevice(server);
  const { camera, connectivity, crypto, http } = device.adapters;
  const session = await device.signIn(checklist.staff);
  const { dispatch, getState } = session.reduxStore;
  camera.setPhotoSize({ width: 60, height: 80 });
  connectivity.setOnline(false);
  dispatch(watchStatusChanged('unavailable'));
  const run = selectRun(getState(), checklist.runId);
  const photoKeys = [];
  for (const task of run.tasks) {
    const needsPhoto = task.evidence === 'photo' || task.requirePhoto;
    const photoKey = needsPhoto ? await dispatch(storeCapturedPhoto(await camera.takePhoto())) : null;
    const evidence = { photoKey, value: task.evidence === 'number' ? value : null };
    await dispatch(saveAnswer(run, { id: crypto.createUuid(), taskDefId: task.id, ...evidence }));
    photoKeys.push(photoKey);
  }
  await dispatch(finishRun(run));

  const requestNames = [];
  http.setInterceptor((url, init, sendRequest) => {
    if (init.method === 'POST') requestNames.push(url.match(/\/(\w+)(\?|$)/)[1]);
    return url.includes('/media?')
      ? respondToPhoto(sendRequest, { isLast: url.endsWith(photoKeys.at(-1)) })
      : sendRequest();
  });
  connectivity.setOnline(true);
  return { session, requestNames, waitForAnswers: (answerCount) => waitForRunAnswers(checklist, answerCount) };
}

test("a queued run's readings are sent in one request", async () => {
  const { session, requestNames } = await uploadOfflineRun(Array(5).fill(NUMBER_TASK));

  await waitUntilSynced(session);

  expect(requestNames).toEqual(['answers', 'finish']);
});

test('an out-of-range reading is sent before 12 photos that were queued earlier', async () => {
  const tasks = [...Array(12).fill(PHOTO_TASK), NUMBER_TASK];
  const { session, requestNames } = await uploadOfflineRun(tasks, { value: OUT_OF_RANGE_VALUE });

  await waitUntilSynced(session);

  expect(requestNames[0]).toBe('answers');
});

test('an out-of-range reading is delivered with its own photo while earlier photos stall', async () => {
  const { waitForAnswers } = await uploadOfflineRun(
    [...Array(3).fill(PHOTO_TASK), { ...NUMBER_TASK, requirePhoto: true }],
    {
      value: OUT_OF_RANGE_VALUE,
      respondToPhoto: (sendRequest, { isLast }) => (isLast ? sendRequest() : new Promise(() => {})),
    },
  );

  expect(await waitForAnswers(1)).toMatchObject([{ outOfRange: true, photoKey: expect.any(String) }]);
});

test.each([
  ['is slow', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new TypeError('Network request failed'))],
])("a reading is delivered although its run's photo %s", async (description, respondToPhoto) => {
  const { waitForAnswers } = await uploadOfflineRun([PHOTO_TASK, NUMBER_TASK], { respondToPhoto });

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4 }]);
});
