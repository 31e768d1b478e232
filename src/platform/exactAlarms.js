import { Linking, Platform } from 'react-native';

function createAndroidAdapter() {
  // Importing the module throws on iOS, which does not link it.
  const { canScheduleExactAlarms, openSettings } = require('react-native-permissions');
  return { isAllowed: canScheduleExactAlarms, openSettings: () => openSettings('alarms') };
}

const iosAdapter = { isAllowed: async () => true, openSettings: () => Linking.openSettings() };

// Android 14 and later deny exact alarms by default. expo-notifications then sets alarms that can fire an hour late.
export default Platform.OS === 'android' ? createAndroidAdapter() : iosAdapter;
