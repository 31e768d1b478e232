import Constants from 'expo-constants';
import { initialWindowMetrics } from 'react-native-safe-area-context';

/** Returns `{hasFirebase, hasGoogleMapsKey}`, which app.config.js sets. */
export function readBuildFeatures() {
  return Constants.expoConfig.extra;
}

function parseApiUrl(text = '') {
  const apiUrl = text.trim().replace(/\/+$/, '');
  return /^https?:\/\/\S+$/i.test(apiUrl) ? apiUrl : null;
}

export default function readConfig() {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL),
    appVersion: Constants.expoConfig.version,
    initialSafeAreaMetrics: initialWindowMetrics,
  };
}
