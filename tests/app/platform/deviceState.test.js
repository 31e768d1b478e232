import nativeModules from './nativeModules';
import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import appState from '../../../src/platform/appState';
import connectivity from '../../../src/platform/connectivity';

describe('connectivity', () => {
  const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true, details: { strength: 80 } };
  const OFFLINE = { type: 'none', isConnected: false, isInternetReachable: false, details: null };
  const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  /** Subscribes on Wi-Fi, and returns what the listener receives for `states` after the current value. */
  async function collectChanges(states) {
    nativeModules.netInfo.getCurrentState.mockResolvedValue(WIFI);
    emitState(WIFI);
    const listener = jest.fn();
    const unsubscribe = connectivity.subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
    listener.mockClear();
    states.forEach(emitState);
    unsubscribe();
    return listener.mock.calls.flat();
  }

  test.each([
    [
      { ipAddress: '192.0.2.10', subnet: '255.255.255.0' },
      { ipAddress: '192.0.2.10', subnetMask: '255.255.255.0' },
    ],
    [{ ipAddress: '0.0.0.0', subnet: '0.0.0.0' }, null],
    [{}, null],
  ])('getLocalNetwork with the Wi-Fi details %j is %j', async (details, expectedNetwork) => {
    nativeModules.netInfo.getCurrentState.mockImplementation(async (type) => (type ? { ...WIFI, details } : WIFI));

    expect(await connectivity.getLocalNetwork()).toEqual(expectedNetwork);
  });

  test('reports a disconnection and a reconnection once each', async () => {
    expect(await collectChanges([OFFLINE, WIFI])).toEqual([false, true]);
  });

  test('reports a switch from Wi-Fi to cellular', async () => {
    expect(await collectChanges([{ ...WIFI, type: 'cellular' }])).toEqual([true]);
  });

  test('reports the return of internet on the same Wi-Fi', async () => {
    expect(await collectChanges([{ ...WIFI, isInternetReachable: false }, WIFI])).toEqual([true]);
  });

  test('ignores a change of signal strength', async () => {
    expect(await collectChanges([{ ...WIFI, details: { strength: 40 } }])).toEqual([]);
  });
});

describe('appState', () => {
  function collectChanges(initialStatus, statuses) {
    const listener = jest.fn();
    AppState.currentState = initialStatus;
    appState.subscribe(listener);
    const [, emitStatus] = AppState.addEventListener.mock.lastCall;
    statuses.forEach((status) => emitStatus(status));
    return listener.mock.calls.flat();
  }

  test('reports leaving the app and returning to it', () => {
    expect(collectChanges('active', ['inactive', 'background', 'active'])).toEqual([false, true]);
  });

  test('ignores a permission prompt on iOS', () => {
    expect(collectChanges('active', ['inactive', 'active'])).toEqual([]);
  });

  test('reports a launch in the background', () => {
    expect(collectChanges('background', [])).toEqual([false]);
  });
});
