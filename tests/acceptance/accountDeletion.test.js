import { screen } from '@testing-library/react-native';
import { finishRun, PHOTO_TASK } from '../../dev/demo/checklists';
import { getDatabaseName } from '../../src/database/createDatabase';
import { openSetting, signInWithPin, submitDeletionForm } from '../app/support/accounts';
import { answerPhoto, launchStaffApp } from '../app/support/checklists';
import { createDevice } from '../app/support/device';
import { setUpServer } from '../app/support/server';
import { launchApp, launchSignedInApp, pressControl } from '../app/support/ui';
import { createScheduledChecklist } from '../support/checklists';
import { createTeam, TEST_START_TIME } from '../support/team';

const server = setUpServer();

async function deleteActiveAccount() {
  await openSetting('Delete my account and data');
  await submitDeletionForm('Delete my account');
  await screen.findByText('Your account was deleted.');
}

test('acceptance 12: a user who deletes their account is signed out, and History shows "former member"', async () => {
  const { staff, manager, store, runId, buildFirstAnswer } = await createScheduledChecklist(server);
  await finishRun(staff, runId, TEST_START_TIME, { answers: [buildFirstAnswer({ value: 4 })] });
  const staffDevice = await launchSignedInApp(server, staff, store);

  await deleteActiveAccount();
  expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();

  await staffDevice.kill();
  await launchSignedInApp(server, manager, store);
  await pressControl('More');
  await pressControl('History');
  expect(await screen.findByText(/former member/)).toBeOnTheScreen();
  expect(screen.queryByText(/Ana/)).not.toBeOnTheScreen();
});

test("deleting an account on a shared device removes its database and no one else's", async () => {
  const { staff, manager } = await createTeam(server);
  const device = await createDevice(server);
  await signInWithPin(device, manager, '2580');
  await signInWithPin(device, staff, '1379');
  launchApp(device);

  await deleteActiveAccount();

  expect(device.adapters.sqlite.listDatabaseNames()).toEqual([getDatabaseName(manager.user.id)]);
  expect(screen.getByLabelText('Marcos Lima')).toBeOnTheScreen();
});

test('deleting an account removes its unsent photos from the device', async () => {
  const { device } = await launchStaffApp(server, { tasks: [PHOTO_TASK] });
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.includes('/media') ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
  );
  await pressControl('Abertura');
  await answerPhoto();
  await screen.findByLabelText('Finish');
  await pressControl('Back');
  await pressControl('Leave without finishing');
  expect(await device.adapters.photoFiles.listFiles('photos')).toHaveLength(1);

  await deleteActiveAccount();

  expect(await device.adapters.photoFiles.listFiles('photos')).toEqual([]);
});

test('a wrong password keeps the account and the session', async () => {
  const { staff, store } = await createTeam(server);
  await launchSignedInApp(server, staff, store);
  await openSetting('Delete my account and data');

  await submitDeletionForm('Delete my account', 'wrong-password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect((await staff.get('/me')).user.name).toBe('Ana Souza');
});

test('a sole owner deletes the company first, then the account', async () => {
  const { owner, store } = await createTeam(server);
  await launchSignedInApp(server, owner, store);
  await openSetting('Delete my account and data');

  await pressControl('Delete company');
  await submitDeletionForm('Delete company and data');
  await submitDeletionForm('Delete my account');

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});
