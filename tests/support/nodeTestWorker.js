// One process of runNodeTests.js. It runs, each as a suite, the test files that no other process has claimed.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, mock } from 'node:test';
import claimFile from './claimFile.cjs';

const TESTS_URL = new URL('../', import.meta.url);
// These start first, so that no process is left with one at the end.
const SLOWEST_FILE_PATHS = [
  'server/badInput.test.js',
  'server/access.test.js',
  'server/deployment.test.js',
  'server/faults.test.js',
  'server/deletionScan.test.js',
  'server/deletionRaces.test.js',
  'server/syncTracking.test.js',
  'domain/labelLayout.test.js',
];

function listTestFiles(directoryName) {
  return readdirSync(new URL(directoryName, TESTS_URL), { recursive: true })
    .filter((fileName) => fileName.endsWith('.test.js'))
    .map((fileName) => `${directoryName}/${fileName}`);
}

/** Ends the process if the file fails to load, because a server that it has started would keep the process alive. */
async function loadTestFile(filePath) {
  try {
    await import(new URL(filePath, TESTS_URL));
  } catch (error) {
    console.error(`tests/${filePath} failed to load:`, error);
    process.exit(1);
  }
}

for (const filePath of [...SLOWEST_FILE_PATHS, ...listTestFiles('server'), ...listTestFiles('domain')]) {
  if (!claimFile(path.join(process.env.CLAIM_DIRECTORY, filePath))) continue;
  await describe(`tests/${filePath}`, () => loadTestFile(filePath));
  mock.reset();
}
