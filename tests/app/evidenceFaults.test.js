// FAULT_ANSWER_COUNT and FAULT_SEED scale this test. The seed fixes the faults drawn, not the order of concurrent requests.
import { MINUTE_MS } from '@prumo/domain/time';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { addMember, createStore } from '../../dev/demo/accounts';
import { createSchedule, createTemplate, NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { getPhotoPath, storeCapturedPhoto } from '../../src/state/photos/files';
import { finishRun, saveAnswer } from '../../src/state/checklists/runThunks';
import { selectStoreRuns } from '../../src/state/checklists/selectors';
import { syncRequested } from '../../src/state/connection/slice';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const ANSWER_COUNT = Number(process.env.FAULT_ANSWER_COUNT ?? 200);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TASKS = [PHOTO_TASK, ...Array(8).fill(NUMBER_TASK), PHOTO_TASK];
const TIMEOUT_MS = 2 * MINUTE_MS + 200 * ANSWER_COUNT;

const server = setUpServer();
const [percentStream] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(99))), { seed: SEED, numRuns: 1 });
const faultCounts = { dropped: 0, lostResponse: 0, serverError: 0, restart: 0, unauthorized: 0 };

function drawFault(faultName, probabilityPercent) {
  const isDrawn = percentStream.next().value < probabilityPercent;
  if (isDrawn) faultCounts[faultName] += 1;
  return isDrawn;
}

async function injectUploadFault(url, init, sendRequest) {
  if (init.method !== 'POST' || url.includes('/auth/')) return sendRequest();
  if (drawFault('dropped', 15)) throw new TypeError('Network request failed');
  if (drawFault('serverError', 10)) {
    const headers = { 'X-Server-Time': await server.getTime() };
    return globalThis.nodeHost.Response.json({ error: { code: 'unavailable' } }, { status: 503, headers });
  }
  const response = await sendRequest();
  if (drawFault('lostResponse', 15)) throw new TypeError('Network request failed');
  return response;
}

/** Answers and finishes every run on one device under faults. Returns what was saved and what stays queued. */
async function completeRunsWithFaults(person, store) {
  const device = await createDevice(server);
  const { camera, crypto, http, photoFiles } = device.adapters;
  const savedAnswers = [];
  let session = await device.signIn(person);
  const dispatchAction = (action) => session.reduxStore.dispatch(action);
  const listOperations = () => selectUnsentOperations(session.reduxStore.getState());
  camera.setPhotoSize({ width: 60, height: 80 });
  http.setInterceptor(injectUploadFault);

  async function injectAppFault() {
    if (drawFault('restart', 3)) {
      await device.kill();
      session = (await device.startRuntime()).sessions.get(person.user.id);
    } else if (drawFault('unauthorized', 2)) {
      const { sessions } = await device.startRuntime();
      await session.services.api.post('/auth/logout');
      await expect(session.services.api.get('/me')).rejects.toMatchObject({ status: 401 });
      await waitFor(() => expect(sessions.size).toBe(0));
      session = await device.signIn(person);
    }
  }

  for (const run of selectStoreRuns(session.reduxStore.getState(), store.id)) {
    for (const task of run.tasks) {
      await injectAppFault();
      const photoKey =
        task.evidence === 'photo' ? await dispatchAction(storeCapturedPhoto(await camera.takePhoto())) : null;
      const answer = { id: crypto.createUuid(), taskDefId: task.id, value: photoKey ? null : task.order / 2, photoKey };
      const photoUri = photoKey && photoFiles.getUri(getPhotoPath(person.user.id, photoKey));
      await dispatchAction(saveAnswer(run, answer));
      savedAnswers.push({ id: answer.id, value: answer.value, byUserId: person.user.id, photoUri });
    }
    await dispatchAction(finishRun(run));
  }

  await waitFor(
    () => {
      if (listOperations().some((operation) => operation.status === 'delayed')) dispatchAction(syncRequested());
      expect(listOperations().filter((operation) => operation.status !== 'failed').length).toBe(0);
    },
    { timeout: TIMEOUT_MS },
  );
  const failureCodes = listOperations().map((operation) => operation.error.code);
  await device.kill();
  return { savedAnswers, failureCodes };
}

async function readStoredAnswers(owner, runs) {
  const storedAnswers = [];
  for (const { id, value, byUserId, photoKey } of runs.flatMap((run) => [
    ...run.answers,
    ...run.previousAnswers,
    ...run.conflictingAnswers,
  ])) {
    const photoUri = photoKey && `data:image/jpeg;base64,${(await owner.get(`/media/${photoKey}`)).toString('base64')}`;
    storedAnswers.push({ id, value, byUserId, photoUri });
  }
  return storedAnswers;
}

const sortById = (answers) => [...answers].sort((left, right) => left.id.localeCompare(right.id));

// One round is a store with 10 runs of 10 tasks, each answered on two devices.
const RUNS_PER_ROUND = 10;
const ROUND_COUNT = ANSWER_COUNT / (2 * RUNS_PER_ROUND * TASKS.length);

test(
  `each of ${ANSWER_COUNT} answers from two phones on the same runs is stored exactly once under faults`,
  async () => {
    const { owner, company, store: firstStore, staff } = await createTeam(server);
    const colleague = await addMember(owner, 'staff', [firstStore]);
    const template = await createTemplate(owner, company.id, { tasks: TASKS });

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      const store = await createStore(owner, company, { name: `Loja ${roundIndex}` });
      for (const { member } of [staff, colleague])
        await owner.put(`/members/${member.id}`, { role: 'staff', storeIds: [store.id] });
      for (let index = 0; index < RUNS_PER_ROUND; index += 1) {
        await createSchedule(owner, template, store, { dueTime: `10:0${index}` });
      }

      const results = await Promise.all([staff, colleague].map((person) => completeRunsWithFaults(person, store)));

      const { items: runs } = await owner.get(`/runs?store=${store.id}&include=answers`);
      expect(sortById(await readStoredAnswers(owner, runs))).toEqual(
        sortById(results.flatMap((result) => result.savedAnswers)),
      );
      expect(runs.map((run) => run.status)).toEqual(Array(RUNS_PER_ROUND).fill('done'));
      expect(results.flatMap((result) => result.failureCodes)).toEqual([]);
    }
    expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(0);
    process.stdout.write(`Faults injected: ${JSON.stringify(faultCounts)}\n`);
  },
  TIMEOUT_MS,
);
