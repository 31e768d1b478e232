const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

/** Makes `swiftCode` the last statements of the iOS app's launch, once however often prebuild runs. */
module.exports = function insertAtLaunch(appConfig, swiftCode) {
  return withAppDelegate(appConfig, (config) => {
    const contents = config.modResults.contents.replace(swiftCode, '');
    if (!contents.includes(LAUNCH_RETURN)) throw new Error(`AppDelegate.swift lacks "${LAUNCH_RETURN.trim()}"`);
    config.modResults.contents = contents.replace(LAUNCH_RETURN, swiftCode + LAUNCH_RETURN);
    return config;
  });
};
