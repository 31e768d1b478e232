import { HOUR_MS } from '@prumo/domain/time';
import { waitFor } from '@testing-library/react-native';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { checkSignedOutEvidence } from '../../src/state/device/retentionThunks';
import { signOut } from '../../src/state/device/sessionThunks';
import { selectPeerOperations, selectUnsentOperations } from '../../src/state/queue/selectors';
import { createScheduledChecklist } from '../support/checklists';
import answerWithPhoto from './support/answerWithPhoto';
import { createDevice } from './support/device';
import { runDatabaseCommand, runJobsAt } from './support/restores';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';

const server = setUpServer();

afterEach(() => runDatabaseCommand(server, 'dropBackup'));

/** The user signs out between the photo's acknowledgement and the next sync. */
async function uploadPhotoAndSignOut({ staff, runId }) {
  const device = await createDevice(server);
  const session = await device.signIn(staff);
  const photoKey = await answerWithPhoto(session, runId);
  await waitFor(() => expect(selectUnsentOperations(session.reduxStore.getState())).toEqual([]));
  await (await device.startRuntime()).deviceStore.dispatch(signOut(staff.user.id));
  return { device, photoKey, listPhotos: () => device.adapters.photoFiles.listFiles('photos') };
}

const createChecklist = () => createScheduledChecklist(server, { tasks: [PHOTO_TASK] });

async function setUpLostPhoto() {
  const checklist = await createChecklist();
  await server.runJobs();
  await runDatabaseCommand(server, 'saveBackup');
  const context = await uploadPhotoAndSignOut(checklist);
  await waitFor(async () =>
    expect((await context.device.startRuntime()).deviceStore.getState().revocationIds).toEqual([]),
  );
  await runDatabaseCommand(server, 'restoreBackup', context.device);
  return { ...checklist, ...context };
}

/** Returns the device's state once it has checked the evidence of its signed-out accounts. */
async function checkEvidence(device) {
  const { deviceStore } = await device.startRuntime();
  await deviceStore.dispatch(checkSignedOutEvidence());
  return deviceStore.getState();
}

test('what a restore removed counts as unsent, does not expire, and is stored at the next sign-in', async () => {
  const { device, manager, staff, runId, photoKey } = await setUpLostPhoto();
  await runJobsAt(server, device, '2026-03-05T10:00:00Z');

  const { deviceStore } = await device.startRuntime();
  await waitFor(() => expect(deviceStore.getState().signedOutUnsentCounts).toEqual({ [staff.user.id]: 1 }));
  await waitUntilSynced(await device.signIn(staff));

  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ answers: [{ photoKey, byUserId: staff.user.id }] });
  expect((await manager.send('GET', `/media/${photoKey}`)).status).toBe(200);
});

test('a sign-in detects a restore that the device had not noticed', async () => {
  const { device, manager, staff, runId, photoKey } = await setUpLostPhoto();
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.includes('/sync/database') && !init.headers.Authorization
      ? Promise.reject(new TypeError('Network request failed'))
      : sendRequest(),
  );

  await waitUntilSynced(await device.signIn(staff));

  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ answers: [{ photoKey }] });
});

test('a colleague on the device does not see what waits for the sign-in', async () => {
  const { device, manager, staff } = await setUpLostPhoto();
  const { reduxStore } = await device.signIn(manager);

  const { signedOutUnsentCounts } = await checkEvidence(device);

  expect(signedOutUnsentCounts).toEqual({ [staff.user.id]: 1 });
  expect([...selectPeerOperations(reduxStore.getState()), ...selectUnsentOperations(reduxStore.getState())]).toEqual(
    [],
  );
});

test('a restart makes nothing unsent that the database has confirmed', async () => {
  const { device } = await uploadPhotoAndSignOut(await createChecklist());
  await runJobsAt(server, device, '2026-03-02T10:10:00Z');
  await runDatabaseCommand(server, 'simulateRestart', device);

  expect((await checkEvidence(device)).signedOutUnsentCounts).toEqual({});
});

test('an app that stays open deletes the photo after 48 hours', async () => {
  const { device, listPhotos } = await uploadPhotoAndSignOut(await createChecklist());
  await server.setTime('2026-03-04T11:00:00Z');

  device.adapters.clock.advanceTime(49 * HOUR_MS);

  await waitFor(async () => expect(await listPhotos()).toEqual([]));
});

test('the photo outlasts 48 hours while the device cannot tell whether the server has it', async () => {
  const { device, listPhotos } = await uploadPhotoAndSignOut(await createChecklist());
  device.adapters.connectivity.setOnline(false);
  device.adapters.clock.setTime('2026-03-05T10:00:00Z');

  await checkEvidence(device);

  expect(await listPhotos()).toHaveLength(1);
});

test('the photo is deleted early when the disk is nearly full', async () => {
  const { device, listPhotos } = await uploadPhotoAndSignOut(await createChecklist());
  jest.spyOn(device.adapters.photoFiles, 'getAvailableBytes').mockReturnValue(0);

  await checkEvidence(device);

  expect(await listPhotos()).toEqual([]);
});

test('the photo is deleted also when the disk is too full for SQLite to write', async () => {
  const { device, listPhotos } = await uploadPhotoAndSignOut(await createChecklist());
  const { crashReporter, photoFiles, sqlite } = device.adapters;
  jest.spyOn(photoFiles, 'getAvailableBytes').mockReturnValue(0);
  sqlite.setDiskFull(true);

  await checkEvidence(device);

  expect(await listPhotos()).toEqual([]);
  expect(crashReporter.recordedErrors.splice(0)).toMatchObject([{ message: 'database or disk is full' }]);
});
