const { availableParallelism } = require('node:os');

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

// In Jest's sandbox, each read of a global calls into Node. These become parameters of every module instead.
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Reflect',
  'Set',
  'String',
  'WeakMap',
  'performance',
];

const ALL_TESTS = ['<rootDir>/tests/{app,acceptance}/**/*.test.js'];
// Only these files reach a real adapter or a branch on `Platform`. The others would run the same code again on iOS.
const IOS_TESTS = ['<rootDir>/tests/app/platform/*.test.js', '<rootDir>/tests/app/printerSetup.test.js'];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform, testMatch) {
  const [, { caller }] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT_PATTERN];
  // Metro names the engine too. Without it, Babel compiles classes and async functions that the app ships as they are.
  const babelOptions = { caller: { ...caller, engine: 'hermes' } };
  return {
    preset: `jest-expo/${platform}`,
    // The id names the transform cache. Its default derives from the checkout's path.
    id: `prumo-${platform}`,
    displayName: platform,
    testEnvironment: '<rootDir>/tests/app/support/environment.js',
    testMatch,
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.js'],
    transform: { [SCRIPT_PATTERN]: ['<rootDir>/tests/support/babelTransformer.cjs', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`, '/@react-native/babel-preset/'],
  };
}

module.exports = {
  projects: [createProject('android', ALL_TESTS), createProject('ios', IOS_TESTS)],
  testTimeout: 120_000,
  // Each worker has a server with up to 10 connections. PostgreSQL allows 100 by default, for all parts of `npm test`.
  maxWorkers: Math.min(availableParallelism(), 4),
  // Jest gives a worker 500 ms to exit, and releasing its memory takes about 200 ms per GB.
  workerIdleMemoryLimit: '1200MB',
};
