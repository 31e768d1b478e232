const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'cpf-cnpj-validator',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'uuid',
];

// These files in tests/app render nothing and load no real adapter, so the iOS preset would run the same code again.
const PLATFORM_INDEPENDENT_TESTS = [
  'backgroundSync',
  'clockRestart',
  'evidenceFaults',
  'listCache',
  'lostDeletionResponse',
  'notificationPrivacy',
  'refusedWrites',
  'storedFormat',
  'upcomingPayables',
  'uploadQueue',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/app/support/environment.js',
    testMatch: ['<rootDir>/tests/{app,acceptance}/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
  };
}

module.exports = {
  projects: [
    createProject('android'),
    {
      ...createProject('ios'),
      testPathIgnorePatterns: PLATFORM_INDEPENDENT_TESTS.map((name) => `/app/${name}.test.js`),
    },
  ],
  testTimeout: 120_000,
  // Each worker has a server with 10 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  // Jest gives a worker 500 ms to exit, and releasing its memory takes about 200 ms per GB.
  workerIdleMemoryLimit: '800MB',
};
