const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

// In a debug build, expo-dev-client starts React Native after the developer has chosen a bundler.
const HOST_INITIALIZATION = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: RCTDevMenuConfiguration.default())
#endif
`;

/**
 * Evaluates the JavaScript bundle on every iOS launch. With scene support Expo does so only when a scene connects,
 * and a launch for the background task connects none. A scene that connects later reuses the same React host.
 */
module.exports = function withBackgroundLaunch(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    const contents = config.modResults.contents.replace(HOST_INITIALIZATION, '');
    if (!contents.includes(LAUNCH_RETURN)) throw new Error(`AppDelegate.swift lacks "${LAUNCH_RETURN.trim()}"`);
    config.modResults.contents = contents.replace(LAUNCH_RETURN, HOST_INITIALIZATION + LAUNCH_RETURN);
    return config;
  });
};
