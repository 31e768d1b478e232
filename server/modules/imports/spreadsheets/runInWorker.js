import { BadRequestError } from '../../../http/errors.js';
import { createWorkerRunner, WorkerTimeoutError } from '../../../workers/createWorkerRunner.js';
import { createWorkbookLimitError } from './limits.js';

// The thread ends soon after its task, so that its memory is free while the main thread plans the import.
const runTask = createWorkerRunner(new URL('./worker.js', import.meta.url), {
  timeoutMs: 30_000,
  maxHeapMb: 256,
  idleTimeoutMs: 200,
});

/** Returns the result of `parseSpreadsheet`, or throws 400. */
export async function parseSpreadsheetInWorker(input) {
  try {
    const { result, rejection } = await runTask({ taskName: 'parseSpreadsheet', input });
    if (rejection) throw new BadRequestError(rejection.code, rejection.message, rejection.details);
    return result;
  } catch (error) {
    const exceedsLimit = error instanceof WorkerTimeoutError || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
    throw exceedsLimit ? createWorkbookLimitError() : error;
  }
}

export async function writeWorkbookInWorker(input) {
  const { result } = await runTask({ taskName: 'writeWorkbook', input });
  return Buffer.from(result);
}
