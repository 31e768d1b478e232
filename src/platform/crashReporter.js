import redactError from '../utils/redactError';

function createCrashlyticsReporter() {
  // Importing the module throws in a build that does not link Firebase.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const reportError = (error) => recordError(crashlytics, redactError(error));

  // getCrashlytics installs a handler that reports uncaught errors with their message. Collection is off in
  // development builds, which keep the message for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
    // Crashlytics tracks only the Promise polyfill, and React Native tracks Hermes's Promise only in development.
    globalThis.HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_rejectionId, error) => reportError(error),
    });
  }

  return { recordError: reportError };
}

/** Reports to Firebase Crashlytics, or drops reports when the build has no Firebase service file. */
export default function createCrashReporter({ hasFirebase }) {
  return hasFirebase ? createCrashlyticsReporter() : { recordError: () => {} };
}
