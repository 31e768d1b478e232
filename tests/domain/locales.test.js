import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const ROOT_URL = new URL('../../', import.meta.url);

function readFiles(directory, extension) {
  return readdirSync(new URL(directory, ROOT_URL), { recursive: true })
    .filter((fileName) => fileName.endsWith(extension) && !/^(dist|node_modules|android|ios)\b/.test(fileName))
    .map((fileName) => readFileSync(new URL(`${directory}/${fileName}`, ROOT_URL), 'utf8'));
}

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : listKeys(value, `${prefix}${name}.`),
  );
}

const listLocaleKeys = (locale) =>
  readFiles(`src/locales/${locale}`, '.json')
    .flatMap((text) => listKeys(JSON.parse(text)))
    .sort();
const englishKeys = listLocaleKeys('en');
const definedKeys = new Set(englishKeys.map((key) => key.replace(/_(zero|one|other)$/, '')));

function listUndefinedKeys(directories, pattern, prefix) {
  const source = directories.flatMap((directory) => readFiles(directory, '.js')).join('\n');
  const usedKeys = [...source.matchAll(pattern)].map((match) => prefix + match[1]);
  assert.notEqual(usedKeys.length, 0);
  return usedKeys.filter((key) => !definedKeys.has(key));
}

test('Portuguese and English define the same keys', () => {
  assert.deepEqual(listLocaleKeys('pt-BR'), englishKeys);
});

test('no key is defined in two bundles', () => {
  assert.deepEqual(
    englishKeys.filter((key, index) => key === englishKeys[index + 1]),
    [],
  );
});

test('every literal key that the app translates is defined', () => {
  assert.deepEqual(listUndefinedKeys(['src'], /(?:\bt\(|labelKey: )'([\w.]+)'/g, ''), []);
});

test('every error code has a translation', () => {
  assert.deepEqual(
    listUndefinedKeys(['src', 'server'], /new (?:App|BadRequest|Conflict|Unauthorized)Error\(\s*'(\w+)'/g, 'errors.'),
    [],
  );
});

test('every validation reason has a translation', () => {
  assert.deepEqual(listUndefinedKeys(['domain'], /(?:describeIssue\(\s*|invalidReason: )'(\w+)'/g, 'validation.'), []);
});
