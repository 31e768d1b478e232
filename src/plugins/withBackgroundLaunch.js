const insertAtLaunch = require('./insertAtLaunch');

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
  return insertAtLaunch(appConfig, HOST_INITIALIZATION);
};
