import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { createThreadPool } from '../../server/workers/createThreadPool.js';

const workerDirectory = await mkdtemp(path.join(tmpdir(), 'prumo-threads-'));
after(() => rm(workerDirectory, { recursive: true }));

/** Creates a pool whose threads fail to start until `repairWorker` is called. */
async function createBrokenPool() {
  const workerUrl = pathToFileURL(path.join(workerDirectory, `${randomUUID()}.mjs`));
  await writeFile(workerUrl, "throw new Error('Start failed');");
  return {
    runTask: createThreadPool(workerUrl, { maxThreads: 2 }),
    repairWorker: () => writeFile(workerUrl, 'export default (number) => number * 2;'),
  };
}

test('each waiting task rejects with the error that kept the threads from starting', async () => {
  const { runTask } = await createBrokenPool();

  await Promise.all([1, 2, 3].map((number) => assert.rejects(runTask(number), { message: 'Start failed' })));
});

test('a task after a failed start runs on a new thread', async () => {
  const { runTask, repairWorker } = await createBrokenPool();
  await assert.rejects(runTask(1));

  await repairWorker();

  assert.equal(await runTask(21), 42);
});
