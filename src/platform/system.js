import { modelName } from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

/** Keeps the splash screen up until `hideSplashScreen`, so that no blank frame shows while sessions open. */
export function keepSplashScreenVisible() {
  SplashScreen.preventAutoHideAsync();
}

export default {
  getDeviceModel: () => modelName,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimezone: () => getCalendars()[0].timeZone,
  openSettings: () => Linking.openSettings(),
  hideSplashScreen: () => SplashScreen.hideAsync(),
};
