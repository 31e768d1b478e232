import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);

// A deployed database never runs an applied file again, so change the schema by adding a file.
test('the 13 released migrations are unchanged', () => {
  const fileNames = readdirSync(MIGRATIONS_URL).sort().slice(0, 13);

  const sql = fileNames.map((fileName) => readFileSync(new URL(fileName, MIGRATIONS_URL), 'utf8')).join('');

  assert.equal(hash('sha256', sql), 'cc221805a47519f3c2774711fd5ce1bc704716f9b32e84a8161686de3fa8d613');
});
