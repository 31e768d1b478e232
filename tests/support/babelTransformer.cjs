// babel-jest, compiling each file once for all workers, both platforms and every checkout. Jest's own cache is separate
// for each platform, its keys include absolute paths, and workers that start together would all compile the same files.
const { hash } = require('node:crypto');
const { readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const babelJest = require('babel-jest');
const babelConfig = require('../../babel.config.js');
const { packages } = require('../../package-lock.json');
const claimFile = require('./claimFile.cjs');

const POLL_INTERVAL_MS = 5;
// The worker that claimed a file may have been killed, or have met a syntax error.
const CLAIM_TIMEOUT_MS = 3000;

const babelVersions = Object.entries(packages)
  .filter(([packagePath]) => packagePath.includes('babel'))
  .map(([packagePath, { version }]) => `${packagePath}@${version}`);
const toolchainHash = hash('sha1', JSON.stringify([babelConfig, babelVersions, process.env.NODE_ENV]));

const sleepSync = (durationMs) => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);

/** Returns the JSON that another process writes to `filePath`, or null after CLAIM_TIMEOUT_MS. */
function waitForResult(filePath) {
  for (const deadlineMs = Date.now() + CLAIM_TIMEOUT_MS; Date.now() < deadlineMs; sleepSync(POLL_INTERVAL_MS)) {
    const json = readFileSync(filePath, 'utf8');
    if (json) return JSON.parse(json);
  }
  return null;
}

/** Returns the result in `filePath`. The first process to ask for it calls `computeResult`, and the others wait. */
function readOrComputeResult(filePath, computeResult) {
  const storedResult = claimFile(filePath) ? null : waitForResult(filePath);
  if (storedResult) return storedResult;
  const result = computeResult();
  const temporaryPath = `${filePath}.${process.pid}`;
  writeFileSync(temporaryPath, JSON.stringify(result));
  renameSync(temporaryPath, filePath);
  return result;
}

exports.createTransformer = (options) => {
  const transformer = babelJest.createTransformer(options);

  function getCacheKey(sourceText, sourcePath, { config, instrument }) {
    // Outside production, babel-preset-expo uses the platform only to inline process.env.EXPO_OS.
    const caller = { ...options.caller, platform: sourceText.includes('EXPO_OS') && options.caller.platform };
    const inputs = [toolchainHash, caller, instrument, path.relative(config.rootDir, sourcePath)];
    return hash('sha1', JSON.stringify(inputs) + sourceText);
  }

  return {
    canInstrument: true,
    getCacheKey,
    process(sourceText, sourcePath, transformOptions) {
      const cacheKey = getCacheKey(sourceText, sourcePath, transformOptions);
      const filePath = path.join(transformOptions.config.cacheDirectory, 'prumo-babel', cacheKey);
      return readOrComputeResult(filePath, () => transformer.process(sourceText, sourcePath, transformOptions));
    },
  };
};
