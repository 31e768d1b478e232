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
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 120_000,
  // Each worker has a server with 10 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  workerIdleMemoryLimit: '2GB',
};
