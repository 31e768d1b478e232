import { screen, waitFor } from '@testing-library/react-native';
import RouteStack from '../../src/navigation/RouteStack';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { launchApp, pressControl } from './support/ui';

jest.mock('../../src/navigation/RouteStack');

const server = setUpServer();
const RENDER_ERROR = new TypeError('Cannot read property name of undefined');

async function launchCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  RouteStack.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const device = await createDevice(server);
  launchApp(device);
  await screen.findByText('This screen stopped working');
  return device.adapters.crashReporter.recordedErrors.splice(0);
}

test('a render error is sent to the crash reporter', async () => {
  expect(await launchCrashingApp()).toEqual([RENDER_ERROR]);
});

test('"Back to start" reopens the app after a render error', async () => {
  await launchCrashingApp();
  RouteStack.mockImplementation(jest.requireActual('../../src/navigation/RouteStack').default);

  await pressControl('Back to start');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('a build without an API address replaces the splash screen with the name of the missing setting', async () => {
  const device = await createDevice(server);
  device.adapters.config.apiUrl = null;

  launchApp(device);

  expect(await screen.findByText(/built with EXPO_PUBLIC_API_URL/)).toBeOnTheScreen();
  await waitFor(() => expect(device.adapters.system.isSplashVisible()).toBe(false));
});

test('"Try again" opens the app after its storage failed at start', async () => {
  RouteStack.mockImplementation(jest.requireActual('../../src/navigation/RouteStack').default);
  const device = await createDevice(server);
  jest.spyOn(device.adapters.preferenceStorage, 'getItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  launchApp(device);
  await screen.findByText(/Do not uninstall the app or clear its data/);
  device.adapters.crashReporter.recordedErrors.splice(0);

  await pressControl('Try again');

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
