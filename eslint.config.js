const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Only src/platform/ imports these. Other app code receives them as adapters.
const DEVICE_MODULES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-firebase/*',
  'expo-*',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-status-bar',
  'react-native-maps',
  'react-native-permissions',
  'react-native-tcp-socket',
];

const IMPORT_ZONES = [
  { target: './domain', from: ['./src', './server', './dev', './tests', './bench'] },
  { target: './server', from: ['./src', './dev', './tests', './bench'] },
  { target: './server/database', from: ['./server/http', './server/modules'] },
  { target: './src', from: ['./server', './dev', './tests', './bench'] },
  { target: './src/state', from: ['./src/hooks', './src/components', './src/forms', './src/screens'] },
  {
    target: ['./src/screens', './src/components', './src/forms'],
    from: ['./src/api', './src/database', './src/platform'],
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'src/android/', 'src/ios/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['*.js', '**/*.config.js', '.ci/**', 'server/**', 'dev/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/app/**', 'tests/acceptance/**', 'bench/app/**'], languageOptions: { globals: globals.jest } },
  {
    // These run inside a release's checkout, and import its modules.
    files: ['tests/releases/recorders/**'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/default': 'off', 'import/named': 'off', 'import/namespace': 'off', 'import/no-unresolved': 'off' },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: ['src/*.config.js'],
    rules: { 'no-restricted-globals': ['error', 'Buffer', 'crypto'], 'no-console': 'error' },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: ['src/*.config.js', 'src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', ...DEVICE_MODULES] }] },
  },
]);
