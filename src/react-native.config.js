const { hasFirebase } = require('./firebase.config');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // Only for Android's exact alarms.
    'react-native-permissions': { platforms: { ios: null } },
    ...(!hasFirebase && { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }),
  },
};
