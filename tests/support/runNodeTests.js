// Runs tests/domain and tests/server. `node --test` would start a process for each file, and most files take longer to
// load the server's code than to run. Here a few processes each run one file after another.
import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { run } from 'node:test';
import { spec } from 'node:test/reporters';
import { fileURLToPath } from 'node:url';

const WORKER_PATH = fileURLToPath(new URL('nodeTestWorker.js', import.meta.url));
// With Jest's workers, these stay under PostgreSQL's default of 100 connections.
const WORKER_COUNT = Math.min(availableParallelism(), 4);

process.env.CLAIM_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'prumo-claims-'));
process.on('exit', () => rmSync(process.env.CLAIM_DIRECTORY, { recursive: true }));

run({ files: Array(WORKER_COUNT).fill(WORKER_PATH), concurrency: WORKER_COUNT })
  .on('test:fail', () => (process.exitCode = 1))
  .compose(spec)
  .pipe(process.stdout);
