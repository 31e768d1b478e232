import * as Location from 'expo-location';
import location from '../../../src/platform/location';

jest.mock('expo-location');

const FIX = { coords: { latitude: -23.55, longitude: -46.63, accuracy: 12 }, timestamp: 1_772_359_200_000 };
const subscription = { remove: jest.fn() };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

async function receiveFix(fix) {
  const listener = jest.fn();
  await location.watchPosition(listener);
  const [, emitFix] = Location.watchPositionAsync.mock.lastCall;
  emitFix(fix);
  return listener.mock.lastCall?.[0];
}

test('requestPermission asks for the foreground permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

  expect(await location.requestPermission()).toBe('granted');
});

test('watchPosition converts a fix that has no mocked field, as on iOS', async () => {
  expect(await receiveFix(FIX)).toEqual({
    lat: -23.55,
    lng: -46.63,
    accuracyM: 12,
    timestampMs: 1_772_359_200_000,
    isMocked: false,
  });
});

test('watchPosition marks a mock location', async () => {
  expect(await receiveFix({ ...FIX, mocked: true })).toMatchObject({ isMocked: true });
});

test('watchPosition drops a fix with a negative accuracy', async () => {
  expect(await receiveFix({ ...FIX, coords: { ...FIX.coords, accuracy: -1 } })).toBeUndefined();
});

test('watchPosition asks for fixes while the device stands still', async () => {
  await location.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({ distanceInterval: 0, timeInterval: 1000 });
});

test('watchPosition rejects when location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(location.watchPosition(jest.fn())).rejects.toThrow('Location services are disabled');
});

test('the function that watchPosition returns ends the watch', async () => {
  const stopWatching = await location.watchPosition(jest.fn());

  stopWatching();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
