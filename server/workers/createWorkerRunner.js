import pLimit from 'p-limit';
import { createThreadPool } from './createThreadPool.js';

const DEFAULT_IDLE_TIMEOUT_MS = 30_000;

export class WorkerTimeoutError extends Error {}

/**
 * Returns `runTask(input)`, which calls the default export of the module at `workerUrl` on a worker thread, one task
 * at a time. A task that runs longer than `timeoutMs` is terminated and rejects with WorkerTimeoutError.
 * One whose heap exceeds the optional `maxHeapMb` rejects with the code ERR_WORKER_OUT_OF_MEMORY, unless the process
 * has --max-old-space-size, which replaces the limit of every thread.
 * The thread starts on demand and ends after `idleTimeoutMs` without a task, which frees its memory.
 */
export function createWorkerRunner(workerUrl, { timeoutMs, maxHeapMb, idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS }) {
  const runOnThread = createThreadPool(workerUrl, {
    maxThreads: 1,
    idleTimeout: idleTimeoutMs,
    resourceLimits: { maxOldGenerationSizeMb: maxHeapMb },
  });
  // Tasks wait here instead of in the pool, so that waiting does not count towards their timeout.
  const limitConcurrency = pLimit(1);

  async function runWithTimeout(input) {
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await runOnThread(input, { signal });
    } catch (error) {
      throw signal.aborted ? new WorkerTimeoutError(`The task exceeded timeoutMs ${timeoutMs}`) : error;
    }
  }
  return (input) => limitConcurrency(runWithTimeout, input);
}
