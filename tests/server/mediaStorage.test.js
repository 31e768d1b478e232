import assert from 'node:assert/strict';
import { hash, randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createMediaStorage } from '../../server/adapters/mediaStorage.js';

const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'prumo-media-'));
after(() => rm(mediaDirectory, { recursive: true }));
const mediaStorage = createMediaStorage(mediaDirectory);
await mediaStorage.initialize();

/** Stages and publishes `bytes`, and returns their hash. */
async function publishBytes(key, bytes) {
  let stagedSha256;
  await mediaStorage.stageFile(bytes, ({ sha256, publishFile }) => {
    stagedSha256 = sha256;
    return publishFile(key);
  });
  return stagedSha256;
}

test('stageFile gives the SHA-256 of the bytes in hex', async () => {
  assert.equal(
    await publishBytes('abc', Buffer.from('abc')),
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test('stageFile of a slice stores only the slice, and leaves the rest of its memory usable', async () => {
  const bytes = Buffer.alloc(6, 'abcdef');

  await publishBytes('slice', bytes.subarray(2, 4));

  assert.deepEqual([String(await mediaStorage.findFile('slice')), String(bytes)], ['cd', 'abcdef']);
});

test('saveFile leaves the bytes usable', async () => {
  const bytes = Buffer.alloc(100_000, 'a');

  await mediaStorage.saveFile('kept', bytes);

  assert.deepEqual(await mediaStorage.findFile('kept'), bytes);
});

test('more concurrent files than the threads take at once are each stored with their own bytes and hash', async () => {
  const files = Array.from({ length: 60 }, (_value, index) => ({ key: `many/${index}`, bytes: randomBytes(10_000) }));
  const expectedHashes = files.map(({ bytes }) => hash('sha256', bytes));

  const hashes = await Promise.all(files.map(({ key, bytes }) => publishBytes(key, bytes)));

  const storedFiles = await Promise.all(files.map(({ key }) => mediaStorage.findFile(key)));
  assert.deepEqual(hashes, expectedHashes);
  assert.deepEqual(
    storedFiles.map((bytes) => hash('sha256', bytes)),
    expectedHashes,
  );
});

test('a failed write rejects with the code and system call of the failure', async () => {
  const unmountedStorage = createMediaStorage(path.join(mediaDirectory, 'unmounted'));

  await assert.rejects(unmountedStorage.saveFile('file', Buffer.from('a')), { code: 'ENOENT', syscall: 'open' });
});
