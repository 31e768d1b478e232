import { screen } from '@testing-library/react-native';
import { DEMO_PASSWORD } from '../../dev/demo/accounts';
import { selectIsOnline } from '../../src/state/connection/slice';
import { checkSignedOutEvidence } from '../../src/state/device/retentionThunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pressControl } from './support/ui';

const server = setUpServer();

test('signing in with one store opens Home in that store', async () => {
  const { staff } = await createTeam(server);
  launchApp(await createDevice(server));

  await fillField('E-mail', ` ${staff.user.email.toUpperCase()} `);
  await fillField('Password', DEMO_PASSWORD);
  await pressControl('Sign in');

  expect(await screen.findByText('Centro')).toBeOnTheScreen();
});

test('a signed-in app opens from local data while offline', async () => {
  const { staff, store } = await createTeam(server);
  const device = await launchSignedInApp(server, staff, store);
  await device.kill();
  device.adapters.connectivity.setOnline(false);

  launchApp(device);

  expect(await screen.findByText('Centro')).toBeOnTheScreen();
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a response to a request from before the connection was lost leaves the app offline', async () => {
  const { staff } = await createTeam(server);
  const device = await createDevice(server);
  const { dispatch, getState } = (await device.signIn(staff)).reduxStore;
  const { connectivity, http } = device.adapters;
  http.setInterceptor((url, init, sendRequest) => sendRequest().finally(() => connectivity.setOnline(false)));

  await dispatch(syncRecords());

  expect(selectIsOnline(getState())).toBe(false);
});

test('a 401 signs the user out', async () => {
  const { staff, store } = await createTeam(server);
  const device = await launchSignedInApp(server, staff, store);
  await device.session.services.api.post('/auth/logout');

  device.adapters.appState.setForeground(true);

  expect(await screen.findByLabelText('Sign in')).toBeOnTheScreen();
});

test("one account's unreadable database signs out only that account", async () => {
  const { manager, staff } = await createTeam(server);
  const device = await createDevice(server);
  await device.signIn(manager);
  await device.signIn(staff);
  await device.kill();
  const { crashReporter, sqlite } = device.adapters;
  const { openDatabase } = sqlite;
  sqlite.openDatabase = (name) =>
    name.includes(manager.user.id) ? Promise.reject(new Error('file is not a database')) : openDatabase(name);

  const { deviceStore } = await device.startRuntime();

  await deviceStore.dispatch(checkSignedOutEvidence());
  crashReporter.recordedErrors.splice(0);
  expect(deviceStore.getState()).toMatchObject({ startStatus: 'started', accounts: [{ userId: staff.user.id }] });
});
