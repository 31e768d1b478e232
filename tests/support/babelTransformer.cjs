// babel-jest with a cheaper cache key. Its own key resolves Babel's configuration for every file of every run, and
// includes absolute paths, so each checkout would compile React Native again.
const { hash } = require('node:crypto');
const path = require('node:path');
const babelJest = require('babel-jest');
const babelConfig = require('../../babel.config.js');
const { packages } = require('../../package-lock.json');

const babelVersions = Object.entries(packages)
  .filter(([packagePath]) => packagePath.includes('babel'))
  .map(([packagePath, { version }]) => `${packagePath}@${version}`);
const toolchainHash = hash('sha1', JSON.stringify([babelConfig, babelVersions, process.env.NODE_ENV]));

exports.createTransformer = (options) => ({
  ...babelJest.createTransformer(options),
  getCacheKey(sourceText, sourcePath, { config, instrument }) {
    const inputs = [toolchainHash, options.caller, instrument, path.relative(config.rootDir, sourcePath)];
    return hash('sha1', JSON.stringify(inputs) + sourceText);
  },
});
