import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);

// A deployed database never runs an applied file again, so change the schema by adding a file.
test('the 9 migrations of release 1.0.0 are unchanged', () => {
  const fileNames = readdirSync(MIGRATIONS_URL).sort().slice(0, 9);

  const sql = fileNames.map((fileName) => readFileSync(new URL(fileName, MIGRATIONS_URL), 'utf8')).join('');

  assert.equal(hash('sha256', sql), 'fdc4c0723f80d4d4845752c986837d4886045cbe73889cb438c734ff3aac53a1');
});
