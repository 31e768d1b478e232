import nativeModules from './nativeModules';
import { render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { digestStringAsync } from 'expo-crypto';
import { createFakeAppAdapters } from '../../../dev/fakes/appAdapters';
import createAdapters from '../../../src/platform/createAdapters';
import getRuntime from '../../../src/state/runtime';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { hasFirebase: false, hasGoogleMapsKey: false } },
}));
jest.mock('expo-crypto');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'America/Manaus' }],
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const createDeviceAdapters = () => createAdapters({ onBackgroundTask: jest.fn() });

test('the production entry replaces the splash screen with sign-in', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  nativeModules.netInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
  require('../../../src');
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  await waitFor(() => expect(nativeModules.splashScreen.hide).toHaveBeenCalled());
  await getRuntime(Root().props.adapters).stop();
});

test('each fake adapter has a real one', () => {
  const fakeAdapters = createFakeAppAdapters({ host: globalThis.nodeHost, storage: new Map() });

  expect(Object.keys(createDeviceAdapters())).toEqual(expect.arrayContaining(Object.keys(fakeAdapters)));
});

test.each([
  [' https://api.test/ ', 'https://api.test'],
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  ['api.test', null],
  ['', null],
])('EXPO_PUBLIC_API_URL %j gives apiUrl %j', (text, expectedUrl) => {
  process.env.EXPO_PUBLIC_API_URL = text;

  expect(createDeviceAdapters().config.apiUrl).toBe(expectedUrl);
});

test("getTimezone returns the device's IANA zone", () => {
  expect(createDeviceAdapters().system.getTimezone()).toBe('America/Manaus');
});

test('computeSha256 asks for a SHA-256 digest of the text', async () => {
  await createDeviceAdapters().crypto.computeSha256('1234');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', '1234');
});
