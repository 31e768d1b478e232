import nativeModules from './nativeModules';
import { Platform } from 'react-native';
import exactAlarms from '../../../src/platform/exactAlarms';

test("isAllowed reports Android's setting, and true on iOS", async () => {
  nativeModules.permissions.canScheduleExactAlarms.mockResolvedValue(false);

  expect(await exactAlarms.isAllowed()).toBe(Platform.select({ android: false, ios: true }));
});

test("openSettings opens Android's Alarms & reminders page, and uses no unlinked module on iOS", async () => {
  await exactAlarms.openSettings();

  expect(nativeModules.permissions.openSettings.mock.calls).toEqual(
    Platform.select({ android: [['alarms']], ios: [] }),
  );
});
