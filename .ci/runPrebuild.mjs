import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const PROJECT_ENTRIES = [
  'package.json',
  'app.config.js',
  'firebase.config.js',
  'react-native.config.js',
  'assets',
  'modules',
  'plugins',
];

/**
 * Generates the native projects in a temporary copy of src/, which needs no platform SDK.
 * `env` holds build settings, and `files` the text of extra project files by name.
 */
export default function runPrebuild({ env = {}, files = {} } = {}) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prumo-prebuild-'));
  process.once('exit', () => rmSync(projectDirectory, { recursive: true }));
  const resolvePath = (fileName) => path.join(projectDirectory, fileName);

  for (const entry of PROJECT_ENTRIES) {
    cpSync(path.join(ROOT_DIRECTORY, 'src', entry), resolvePath(entry), { recursive: true });
  }
  for (const [fileName, text] of Object.entries(files)) writeFileSync(resolvePath(fileName), text);
  symlinkSync(MODULES_DIRECTORY, resolvePath('node_modules'));

  function runCommand(name, parameters) {
    return execFileSync(path.join(MODULES_DIRECTORY, '.bin', name), parameters, {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: '', ...env },
      encoding: 'utf8',
    });
  }

  runCommand('expo', ['prebuild', '--no-install', '--template', path.join(MODULES_DIRECTORY, 'expo/template.tgz')]);

  return {
    readFile: (fileName) => readFileSync(resolvePath(fileName), 'utf8'),
    resolveExpoModules: (platform) =>
      JSON.parse(runCommand('expo-modules-autolinking', ['resolve', '--json', '--platform', platform])).modules,
    listLinkedModules(platform) {
      const output = runCommand('expo-modules-autolinking', ['react-native-config', '--json', '--platform', platform]);
      return Object.keys(JSON.parse(output).dependencies);
    },
  };
}
