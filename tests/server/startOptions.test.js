import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { promisify } from 'node:util';

const PRINT_WORKER_HEAP_LIMIT = `new worker_threads.Worker(
  "console.log(require('node:v8').getHeapStatistics().heap_size_limit / 2 ** 20)",
  { eval: true, resourceLimits: { maxOldGenerationSizeMb: 100 } },
)`;

test("the Node options of npm start keep a worker's heap limit", async () => {
  const { scripts } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
  const nodeOptions = scripts.start.split(' ').filter((argument) => argument.startsWith('--'));

  const { stdout } = await promisify(execFile)(process.execPath, [...nodeOptions, '--eval', PRINT_WORKER_HEAP_LIMIT]);

  // The limit includes the young generation.
  assert.ok(Number.parseFloat(stdout) < 200, `The worker's heap limit is ${stdout.trim()} MB`);
});
