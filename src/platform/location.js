import * as Location from 'expo-location';
import resolvePermission from './permissions';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  // With the default distance, a device that stands still gets no fix after the first, which can be an old one.
  distanceInterval: 0,
  // Android would otherwise offer its location accuracy dialog at each answer.
  mayShowUserSettingsDialog: false,
};

function convertLocation({ coords, timestamp, mocked = false }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    isMocked: mocked,
  };
}

export default {
  requestPermission: () =>
    resolvePermission(Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync),

  async watchPosition(listener) {
    // With location services off, Android accepts the watch and never reports a fix.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');

    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (fix) => {
      // iOS marks invalid coordinates with a negative accuracy.
      if (fix.coords.accuracy < 0) return;
      listener(convertLocation(fix));
    });
    return () => subscription.remove();
  },
};
