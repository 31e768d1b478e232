import { BadRequestError } from '../../../http/errors.js';
import { createWorkerRunner, WorkerTimeoutError } from '../../../workers/createWorkerRunner.js';
import { createComplexityError } from './limits.js';

// The thread ends soon after its task, so that its memory is free while the main thread plans the import.
const runReader = createWorkerRunner(new URL('./worker.js', import.meta.url), {
  timeoutMs: 30_000,
  maxHeapMb: 128,
  idleTimeoutMs: 20,
});

/** Returns the result of `readWorkbook`, or throws 400. */
export async function readWorkbookInWorker(bytes, columns) {
  try {
    // A column's type has functions, which cannot be sent to a thread.
    const { tables, rejection } = await runReader({ bytes, columns: columns.map(({ type, ...column }) => column) });
    if (rejection) throw new BadRequestError(rejection.code, rejection.message, rejection.details);
    return tables;
  } catch (error) {
    const exceedsLimit = error instanceof WorkerTimeoutError || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw exceedsLimit ? createComplexityError(error.message) : error;
  }
}
