// Decoding is synchronous and loads the encoding detector's 70 MB of models, so it runs on a short-lived thread.
import { BadRequestError } from '../../../http/errors.js';
import { createWorkerRunner, WorkerTimeoutError } from '../../../workers/createWorkerRunner.js';
import { createComplexityError } from './limits.js';

const runReader = createWorkerRunner(new URL('./csvWorker.js', import.meta.url), {
  timeoutMs: 30_000,
  maxHeapMb: 256,
  idleTimeoutMs: 200,
});

/** Returns the result of `readCsv` with the columns of `kind`, or throws 400. */
export async function readCsvInWorker(bytes, kind) {
  try {
    const { table, rejection } = await runReader({ bytes, kind });
    if (rejection) throw new BadRequestError(rejection.code, rejection.message, rejection.details);
    return table;
  } catch (error) {
    const exceedsLimit = error instanceof WorkerTimeoutError || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw exceedsLimit ? createComplexityError(error.message) : error;
  }
}
