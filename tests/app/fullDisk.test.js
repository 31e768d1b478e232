import { screen, waitFor } from '@testing-library/react-native';
import { PHOTO_TASK } from '../../dev/demo/checklists';
import { unlockAccount } from '../../src/state/device/pinThunks';
import { signOut } from '../../src/state/device/sessionThunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { createTeam } from '../support/team';
import { signInWithPin } from './support/accounts';
import { answerPhoto, answerReading, finishOpenRun, launchStaffApp } from './support/checklists';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { launchApp, pressControl } from './support/ui';

const server = setUpServer();

function fillDisk({ adapters: { crashReporter, secureStorage, sqlite } }) {
  const { recordError } = crashReporter;
  crashReporter.recordError = (error) => error.message.includes('disk is full') || recordError(error);
  jest.spyOn(secureStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  sqlite.setDiskFull(true);
}

/** Finishes a run with a photo offline, closes the app and fills the disk. */
async function setUpUnsentRun() {
  const app = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  app.phone.adapters.connectivity.setOnline(false);
  await pressControl('Abertura');
  await answerPhoto();
  await finishOpenRun();
  await app.phone.kill();
  fillDisk(app.phone);
  return app;
}

async function uploadUntilPhotoIsDeleted(phone) {
  phone.adapters.connectivity.setOnline(true);
  await phone.startRuntime();
  await waitFor(async () => expect(await phone.adapters.photoFiles.listFiles('photos')).toEqual([]));
}

test('the app starts on a full disk', async () => {
  const { phone } = await setUpUnsentRun();

  launchApp(phone);

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
});

test('a run uploads and frees its photo while no commit succeeds', async () => {
  const { phone, getRun } = await setUpUnsentRun();

  await uploadUntilPhotoIsDeleted(phone);

  expect(await getRun()).toMatchObject({ status: 'done', answers: [{ photoKey: expect.any(String) }] });
});

test('items uploaded on a full disk leave the stored queue once their photo has freed space', async () => {
  const { phone, staff } = await setUpUnsentRun();
  const { connectivity, photoFiles, sqlite } = phone.adapters;
  const { deleteFile } = photoFiles;
  photoFiles.deleteFile = (path) => deleteFile(path).then(() => sqlite.setDiskFull(false));
  await uploadUntilPhotoIsDeleted(phone);
  await waitUntilSynced((await phone.startRuntime()).sessions.get(staff.user.id));
  await phone.kill();
  connectivity.setOnline(false);

  const { sessions } = await phone.startRuntime();

  expect(selectUnsentOperations(sessions.get(staff.user.id).reduxStore.getState())).toEqual([]);
});

test('an uploaded and deleted photo does not fail when a restart on a full disk replays its item', async () => {
  const { phone, staff } = await setUpUnsentRun();
  await uploadUntilPhotoIsDeleted(phone);
  await phone.kill();

  const { sessions } = await phone.startRuntime();

  await waitFor(() => expect(selectUnsentOperations(sessions.get(staff.user.id).reduxStore.getState())).toEqual([]));
});

test.each([
  ['reading', undefined, () => answerReading('4'), { value: 4 }],
  ['photo', [PHOTO_TASK], answerPhoto, { photoKey: expect.any(String) }],
])('a %s that cannot be saved shows the error and is kept for a retry', async (kind, tasks, answerTask, expected) => {
  const { phone, waitForAnswers } = await launchStaffApp(server, { tasks });
  await pressControl('Abertura');
  fillDisk(phone);
  await answerTask();
  await screen.findByText(/Check its free space/);
  phone.adapters.sqlite.setDiskFull(false);

  await pressControl('Confirm');

  expect(await waitForAnswers(1)).toMatchObject([expected]);
});

test('an unlock whose attempt cannot be counted fails with storage_failed', async () => {
  const { staff } = await createTeam(server);
  const phone = await createPhone(server);
  await signInWithPin(phone, staff, '1379');
  const { deviceStore } = await phone.startRuntime();
  fillDisk(phone);

  const result = deviceStore.dispatch(unlockAccount(staff.user.id, '1379'));

  await expect(result).rejects.toMatchObject({ code: 'storage_failed' });
});

test('a sign-out succeeds although its revocation cannot be stored', async () => {
  const { staff } = await createTeam(server);
  const phone = await createPhone(server);
  await phone.signIn(staff);
  const { deviceStore } = await phone.startRuntime();
  fillDisk(phone);

  await deviceStore.dispatch(signOut(staff.user.id));

  expect(deviceStore.getState().accounts).toEqual([]);
});

test('an account that has no space to migrate its file stays signed in, although another account opened', async () => {
  const { manager, staff } = await createTeam(server);
  const phone = await createPhone(server);
  await phone.signIn(manager);
  await phone.signIn(staff);
  await phone.kill();
  const { crashReporter, sqlite } = phone.adapters;
  const { openDatabase } = sqlite;
  sqlite.openDatabase = (name) =>
    name.includes(staff.user.id) ? Promise.reject(new Error('database or disk is full')) : openDatabase(name);
  await phone.startRuntime();
  crashReporter.recordedErrors.splice(0);
  sqlite.openDatabase = openDatabase;

  const { sessions } = await phone.startRuntime();

  expect([...sessions.keys()]).toEqual([manager.user.id, staff.user.id]);
});
