import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { createTeam } from '../support/team';
import { openSetting, signInWithPin, submitSignInForm, typePin } from './support/accounts';
import { answerReading, launchStaffApp } from './support/checklists';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRetryDelay } from './support/sync';
import { fillField, launchApp, launchSignedInApp, pressControl } from './support/ui';

const MANAGER_PIN = '2580';
const STAFF_PIN = '1379';
const LOCK_SCREEN_TITLE = 'Who is using the phone?';

const server = setUpServer();

/** Shows Home for the staff member Ana on a device where the manager Marcos is signed in too. */
async function launchSharedDevice() {
  const { manager, staff } = await createTeam(server);
  const device = await createDevice(server);
  await signInWithPin(device, manager, MANAGER_PIN);
  device.session = await signInWithPin(device, staff, STAFF_PIN);
  launchApp(device);
  await screen.findByText(/^Ana · /);
  return device;
}

async function restartApp(device) {
  await device.kill();
  launchApp(device);
}

function suspendApp({ adapters }, durationMs) {
  adapters.appState.setForeground(false);
  adapters.clock.advanceTime(durationMs);
  adapters.appState.setForeground(true);
}

async function chooseManager() {
  await openSetting('Switch account');
  await pressControl('Marcos Lima');
}

async function typeWrongPins(attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await typePin('0000');
}

const findManagerHome = () => screen.findByRole('tab', { name: 'Finance' });

test('a PIN switches accounts while offline', async () => {
  const device = await launchSharedDevice();
  device.adapters.connectivity.setOnline(false);

  await chooseManager();
  await typePin(MANAGER_PIN);

  expect(await findManagerHome()).toBeOnTheScreen();
});

test("one person's PIN does not open another's account", async () => {
  await launchSharedDevice();

  await chooseManager();
  await typePin(STAFF_PIN);

  expect(await screen.findByText('Wrong PIN. Attempts left: 4.')).toBeOnTheScreen();
});

test('adding a second account makes both people choose a PIN', async () => {
  const { manager, staff, store } = await createTeam(server);
  await launchSignedInApp(server, staff, store);

  await openSetting('Switch account');
  await pressControl('Add account');
  await typePin(STAFF_PIN);
  await typePin(STAFF_PIN);
  await submitSignInForm(manager);
  await typePin(MANAGER_PIN);
  await typePin(MANAGER_PIN);

  expect(await findManagerHome()).toBeOnTheScreen();
});

test('cancelling "Add account" leads to the lock screen, not to the previous account', async () => {
  await launchSharedDevice();
  await openSetting('Switch account');
  await pressControl('Add account');
  await screen.findByLabelText('Sign in');

  await pressControl('Back');
  await pressControl('Ana Souza');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('a shared device is locked after a restart', async () => {
  await restartApp(await launchSharedDevice());

  expect(await screen.findByText(LOCK_SCREEN_TITLE)).toBeOnTheScreen();
});

test('a second account that has not chosen its PIN needs its password after a restart', async () => {
  const { manager, staff } = await createTeam(server);
  const device = await createDevice(server);
  await signInWithPin(device, staff, STAFF_PIN);
  await device.signIn(manager);

  await restartApp(device);
  await pressControl('Marcos Lima');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('after a 401 the remaining account still needs its PIN, also across a restart', async () => {
  const device = await launchSharedDevice();
  await device.session.services.api.post('/auth/logout');
  device.adapters.appState.setForeground(true);
  await screen.findByText('Your session has ended. Sign in again.');

  await restartApp(device);
  await pressControl('Marcos Lima');

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
});

test('a shared device is locked after 15 minutes in the background', async () => {
  suspendApp(await launchSharedDevice(), 15 * 60_000);

  expect(await screen.findByText(LOCK_SCREEN_TITLE)).toBeOnTheScreen();
});

test('locking closes a confirmation that was left open', async () => {
  const device = await launchSharedDevice();
  await openSetting('Sign out');
  await screen.findByText('Sign out of this phone?');

  suspendApp(device, 15 * 60_000);

  await screen.findByText(LOCK_SCREEN_TITLE);
  await waitFor(() => expect(screen.queryByText('Sign out of this phone?')).not.toBeOnTheScreen());
});

test('wrong PINs add up across a restart', async () => {
  const device = await launchSharedDevice();
  await chooseManager();
  await typeWrongPins(2);

  await restartApp(device);
  await pressControl('Marcos Lima');
  await typeWrongPins(1);

  expect(await screen.findByText('Wrong PIN. Attempts left: 2.')).toBeOnTheScreen();
});

test('after five wrong PINs only the password opens the account, also across a restart', async () => {
  const device = await launchSharedDevice();
  await chooseManager();
  await typeWrongPins(5);

  await restartApp(device);
  await pressControl('Marcos Lima');
  expect(await screen.findByText('The PIN was blocked after too many wrong attempts.')).toBeOnTheScreen();

  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Sign in');
  expect(await screen.findByText('Choose a 4-digit PIN')).toBeOnTheScreen();
});

test("a colleague's account can be removed from the device without its PIN", async () => {
  await launchSharedDevice();
  await chooseManager();

  await pressControl('Remove from this phone');
  await pressControl('Remove');

  await waitFor(() => expect(screen.queryByText('Marcos Lima')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Ana Souza')).toBeOnTheScreen();
});

test("a locked account's queue uploads under its own author", async () => {
  const { device, manager, waitForAnswers } = await launchStaffApp(server);
  device.adapters.http.setInterceptor((url, init, sendRequest) =>
    url.endsWith('/answers') ? Promise.reject(new TypeError('Network request failed')) : sendRequest(),
  );
  await pressControl('Abertura');
  await answerReading('4');
  await waitForRetryDelay(device.session);
  await signInWithPin(device, manager, MANAGER_PIN);

  device.adapters.http.setInterceptor(null);
  device.adapters.connectivity.setOnline(true);

  expect(await waitForAnswers(1)).toMatchObject([{ value: 4, byUserName: 'Ana Souza' }]);
});
