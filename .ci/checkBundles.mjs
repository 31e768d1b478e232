// Checks the Hermes bundles that `npm run build:app` wrote to src/dist.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../src/dist');
const MAX_BUNDLE_BYTES = 7_000_000;
// Source map paths start at the repository root.
const UNSHIPPED_MODULE_PATTERN = /^\/(dev|tests|bench|server)\/|\/node_modules\/(react-native-web|sql\.js)\//;
const OWN_MODULE_PATTERN = /^\/(src|domain)\/(?!node_modules\/)/;

// Built-ins that Node and Chromium have, so tests pass with them, and that cannot be relied on in Hermes.
const UNSUPPORTED_BUILT_IN_PATTERNS = [
  /\.(toSorted|isWellFormed|toWellFormed|formatToParts)\(/,
  /\.(difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)\(/,
  /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|flatMap|reduce|forEach|take|drop|toArray)\(/,
  /\b(Object\.groupBy|Map\.groupBy|Array\.fromAsync|Promise\.try|RegExp\.escape|Iterator\.from)\b/,
  /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)\w+/,
];

const readJson = async (fileName) => JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

function findUnsupportedBuiltIns(modulePath, sourceCode) {
  const matches = UNSUPPORTED_BUILT_IN_PATTERNS.map((pattern) => sourceCode.match(pattern)).filter(Boolean);
  return matches.map(([text]) => `${modulePath}: ${text}`);
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const bundlePath = fileMetadata[platform].bundle;
  const { size: sizeBytes } = await stat(path.join(OUTPUT_DIRECTORY, bundlePath));
  const { sources: modulePaths, sourcesContent } = await readJson(`${bundlePath}.map`);

  test(`the ${platform} bundle, at ${sizeBytes} bytes, is under ${MAX_BUNDLE_BYTES}`, () => {
    assert.ok(sizeBytes < MAX_BUNDLE_BYTES);
  });

  test(`the ${platform} bundle holds the real adapters`, () => {
    assert.ok(modulePaths.includes('/src/platform/createAdapters.js'));
  });

  test(`the ${platform} bundle holds no development, test or server module`, () => {
    const unshippedPaths = modulePaths.filter((modulePath) => UNSHIPPED_MODULE_PATTERN.test(modulePath));

    assert.deepEqual(unshippedPaths, []);
  });

  test(`the ${platform} bundle's own modules use no built-in that Hermes lacks`, () => {
    const usages = modulePaths.flatMap((modulePath, index) =>
      OWN_MODULE_PATTERN.test(modulePath) ? findUnsupportedBuiltIns(modulePath, sourcesContent[index]) : [],
    );

    assert.deepEqual(usages, []);
  });
}
