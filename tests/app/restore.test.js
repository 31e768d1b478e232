import { waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { NUMBER_TASK, PHOTO_TASK } from '../../dev/demo/checklists';
import { createLabel } from '../../dev/demo/labels';
import { watchStatusChanged } from '../../src/state/checklists/locationSlice';
import { finishRun, saveAnswer } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { signOut } from '../../src/state/device/sessionThunks';
import { markContainers, undoLabelOutcome } from '../../src/state/labels/labelThunks';
import { storeCapturedPhoto } from '../../src/state/photos/files';
import { syncRecords } from '../../src/state/sync/thunks';
import { createScheduledChecklist } from '../support/checklists';
import answerTasks from './support/answerTasks';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';

const server = setUpServer();
const sendServerCommand = (name) => globalThis.nodeHost.sendServerCommand(name, { apiUrl: server.apiUrl });

afterEach(() => sendServerCommand('dropBackup'));

const finishStoredRun = ({ reduxStore }, runId) =>
  reduxStore.dispatch(finishRun(selectRun(reduxStore.getState(), runId)));

async function setUpDevice(tasks) {
  const checklist = await createScheduledChecklist(server, { tasks });
  const label = await createLabel(checklist.manager, checklist.store);
  const device = await createDevice(server);
  const session = await device.signIn(checklist.staff);
  return { ...checklist, label, device, session, listPhotos: () => device.adapters.photoFiles.listFiles('photos') };
}

/** Runs a server command while the app is closed, and returns the session of the restarted app. */
async function restartAfterCommand({ device, staff }, commandName) {
  await device.kill();
  await sendServerCommand(commandName);
  device.adapters.connectivity.setOnline(true);
  const session = (await device.startRuntime()).sessions.get(staff.user.id);
  await session.reduxStore.dispatch(syncRecords());
  return session;
}

/** Answers the task at `taskIndex` with a photo, waits until it has left the queue, and returns its `photoKey`. */
async function uploadPhoto(session, runId, taskIndex = 0) {
  const { dispatch, getState } = session.reduxStore;
  const { camera, crypto } = session.services.adapters;
  const run = selectRun(getState(), runId);
  await camera.requestPermission();
  camera.setPhotoSize({ width: 60, height: 80 });
  const photoKey = await dispatch(storeCapturedPhoto(await camera.takePhoto()));
  dispatch(watchStatusChanged('unavailable'));
  await dispatch(saveAnswer(run, { id: crypto.createUuid(), taskDefId: run.tasks[taskIndex].id, photoKey }));
  await waitUntilSynced(session);
  return photoKey;
}

describe('after a database restore', () => {
  test('a run that arrived after the backup is stored again with its photo', async () => {
    const context = await setUpDevice([PHOTO_TASK]);
    const { manager, runId } = context;
    const session = await restartAfterCommand(context, 'saveBackup');
    const photoKey = await uploadPhoto(session, runId);
    await finishStoredRun(session, runId);
    await waitUntilSynced(session);

    await waitUntilSynced(await restartAfterCommand(context, 'restoreBackup'));

    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done', answers: [{ photoKey }] });
    expect((await manager.send('GET', `/media/${photoKey}`)).status).toBe(200);
  });

  test('an unsent finish is stored after the answers that the restore removed', async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { device, manager, runId } = context;
    const session = await restartAfterCommand(context, 'saveBackup');
    await answerTasks(session, runId, 1);
    await waitUntilSynced(session);
    device.adapters.connectivity.setOnline(false);
    await finishStoredRun(session, runId);

    await waitUntilSynced(await restartAfterCommand(context, 'restoreBackup'));

    expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done' });
  });

  test('a mark that the backup holds does not close a container that was reopened since', async () => {
    const context = await setUpDevice([NUMBER_TASK]);
    const { manager, label, session } = context;
    const [outcomeId] = await session.reduxStore.dispatch(markContainers([{ label, copyNumber: 1 }], 'used'));
    await waitUntilSynced(session);
    const laterSession = await restartAfterCommand(context, 'saveBackup');
    await laterSession.reduxStore.dispatch(undoLabelOutcome(label, outcomeId));
    await waitUntilSynced(laterSession);

    await waitUntilSynced(await restartAfterCommand(context, 'restoreBackup'));

    expect(await manager.get(`/labels/${label.id}`)).toMatchObject({ usedCount: 0, outcomes: [{ id: outcomeId }] });
  });
});

test('a full download without a restore sends nothing again', async () => {
  const { device, owner, store, session, runId } = await setUpDevice([NUMBER_TASK]);
  await answerTasks(session, runId, 1);
  await waitUntilSynced(session);
  const methods = new Set();
  device.adapters.http.setInterceptor((url, init, sendRequest) => methods.add(init.method) && sendRequest());

  await owner.put(`/stores/${store.id}`, { name: 'Centro Histórico' });
  await session.reduxStore.dispatch(syncRecords());

  await waitUntilSynced(session);
  expect([...methods]).toEqual(['GET']);
});

describe('an uploaded photo is deleted', () => {
  test.each([
    [
      'after 48 hours',
      ({ device }) =>
        server.setTime('2026-03-04T11:00:00Z').then(() => device.adapters.clock.setTime('2026-03-04T11:00:00Z')),
    ],
    [
      'when its author loses the store',
      ({ owner, staff, otherStore }) =>
        owner.put(`/members/${staff.member.id}`, { role: 'staff', storeIds: [otherStore.id] }),
    ],
  ])('%s', async (description, changeWorld) => {
    const context = await setUpDevice([PHOTO_TASK]);
    await uploadPhoto(context.session, context.runId);

    await changeWorld(context);
    await context.session.reduxStore.dispatch(syncRecords());

    await waitFor(async () => expect(await context.listPhotos()).toEqual([]));
  });

  test('when its author signs out', async () => {
    const { device, staff, session, runId, listPhotos } = await setUpDevice([PHOTO_TASK]);
    await uploadPhoto(session, runId);

    await (await device.startRuntime()).deviceStore.dispatch(signOut(staff.user.id));

    expect(await listPhotos()).toEqual([]);
  });

  test('before a newer one when the disk is nearly full', async () => {
    const { device, session, runId, listPhotos } = await setUpDevice([PHOTO_TASK, PHOTO_TASK]);
    await uploadPhoto(session, runId, 0);
    const newerKey = await uploadPhoto(session, runId, 1);

    jest.spyOn(device.adapters.photoFiles, 'getAvailableBytes').mockReturnValueOnce(0);
    await session.reduxStore.dispatch(syncRecords());

    await waitFor(async () => expect(await listPhotos()).toEqual([expect.stringContaining(newerKey)]));
  });
});

test('a run that was rejected while its company was deleted is stored once the owner restores it', async () => {
  const { device, owner, company, session, runId } = await setUpDevice([NUMBER_TASK]);
  device.adapters.connectivity.setOnline(false);
  await answerTasks(session, runId, 1);
  await finishStoredRun(session, runId);
  await owner.delete(`/companies/${company.id}`, { password: DEMO_PASSWORD });
  device.adapters.connectivity.setOnline(true);
  await waitForRejections(session, ['forbidden', 'forbidden']);
  await session.reduxStore.dispatch(syncRecords());

  await owner.post(`/companies/${company.id}/restore`);
  await session.reduxStore.dispatch(syncRecords());

  await waitUntilSynced(session);
  expect(await owner.get(`/runs/${runId}`)).toMatchObject({ status: 'done' });
});
