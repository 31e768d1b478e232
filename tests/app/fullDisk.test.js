import { screen, waitFor } from '@testing-library/react-native';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { unlockAccount } from '../../src/state/device/pinThunks';
import { signOut } from '../../src/state/device/sessionThunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { createTeam } from '../support/team';
import { signInWithPin } from './support/accounts';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp } from './support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { launchApp, pressControl } from './support/ui';

const server = setUpServer();

function fillDisk({ adapters: { crashReporter, photoFiles, secureStorage, sqlite } }) {
  const { recordError } = crashReporter;
  crashReporter.recordError = (error) => error.message.includes('disk is full') || recordError(error);
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  sqlite.setDiskFull(true);
  photoFiles.setAvailableBytes(0);
}

/** Finishes a run with a photo offline, closes the app and fills the disk. */
async function setUpUnsentRun() {
  const app = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  app.device.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await finishOpenRun();
  await app.device.kill();
  fillDisk(app.device);
  return app;
}

async function uploadUntilPhotoIsDeleted(device) {
  device.adapters.connectivity.setOnline(true);
  await device.startRuntime();
  await waitFor(async () => expect(await device.adapters.photoFiles.listFiles('photos')).toEqual([]));
}

test('the app starts on a full disk', async () => {
  const { device } = await setUpUnsentRun();

  launchApp(device);

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
});

test('a run uploads and frees its photo while no commit succeeds', async () => {
  const { device, getRun } = await setUpUnsentRun();

  await uploadUntilPhotoIsDeleted(device);

  expect(await getRun()).toMatchObject({ status: 'done', answers: [{ photoKey: expect.any(String) }] });
});

test('items uploaded on a full disk leave the stored queue once their photo has freed space', async () => {
  const { device, staff } = await setUpUnsentRun();
  const { connectivity, photoFiles, sqlite } = device.adapters;
  const { deleteFile } = photoFiles;
  photoFiles.deleteFile = (path) => deleteFile(path).then(() => sqlite.setDiskFull(false));
  await uploadUntilPhotoIsDeleted(device);
  await waitUntilSynced((await device.startRuntime()).sessions.get(staff.user.id));
  await device.kill();
  connectivity.setOnline(false);

  const { sessions } = await device.startRuntime();

  expect(selectUnsentOperations(sessions.get(staff.user.id).reduxStore.getState())).toEqual([]);
});

test('an uploaded and deleted photo does not fail when a restart on a full disk replays its item', async () => {
  const { device, staff } = await setUpUnsentRun();
  await uploadUntilPhotoIsDeleted(device);
  await device.kill();

  const { sessions } = await device.startRuntime();

  await waitFor(() => expect(selectUnsentOperations(sessions.get(staff.user.id).reduxStore.getState())).toEqual([]));
});

test.each([
  ['reading', undefined, () => answerReading('4'), { value: 4 }],
  ['photo', [PHOTO_TASK], answerPhoto, { photoKey: expect.any(String) }],
])('a %s that cannot be saved shows the error and is kept for a retry', async (kind, tasks, answerTask, expected) => {
  const { device, waitForAnswers } = await launchStaffApp(server, { tasks });
  await pressControl('Abertura');
  fillDisk(device);
  await answerTask();
  await screen.findByText(/Check its free space/);
  device.adapters.sqlite.setDiskFull(false);

  await pressControl('Confirm');

  expect(await waitForAnswers(1)).toMatchObject([expected]);
});

test('an unlock whose attempt cannot be counted fails with storage_failed', async () => {
  const { staff } = await createTeam(server);
  const device = await createDevice(server);
  await signInWithPin(device, staff, '1379');
  const { deviceStore } = await device.startRuntime();
  fillDisk(device);

  const result = deviceStore.dispatch(unlockAccount(staff.user.id, '1379'));

  await expect(result).rejects.toMatchObject({ code: 'storage_failed' });
});

test('a sign-out succeeds although its revocation cannot be stored', async () => {
  const { staff } = await createTeam(server);
  const device = await createDevice(server);
  await device.signIn(staff);
  const { deviceStore } = await device.startRuntime();
  fillDisk(device);

  await deviceStore.dispatch(signOut(staff.user.id));

  expect(deviceStore.getState().accounts).toEqual([]);
});

test('an account that has no space to migrate its file stays signed in, although another account opened', async () => {
  const { manager, staff } = await createTeam(server);
  const device = await createDevice(server);
  await device.signIn(manager);
  await device.signIn(staff);
  await device.kill();
  const { crashReporter, sqlite } = device.adapters;
  const { openDatabase } = sqlite;
  sqlite.openDatabase = (name) =>
    name.includes(staff.user.id) ? Promise.reject(new Error('database or disk is full')) : openDatabase(name);
  await device.startRuntime();
  crashReporter.recordedErrors.splice(0);
  sqlite.openDatabase = openDatabase;

  const { sessions } = await device.startRuntime();

  expect([...sessions.keys()]).toEqual([manager.user.id, staff.user.id]);
});
