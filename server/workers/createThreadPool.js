import { Piscina } from 'piscina';

/**
 * Returns `runTask(input, runOptions)` of a Piscina pool whose threads run the module at `workerUrl` and start on demand.
 * When no thread can start, as without a free file descriptor, the waiting tasks reject and the next one tries again.
 */
export function createThreadPool(workerUrl, options) {
  const startErrorsByPool = new WeakMap();
  let currentPool = createPool();

  function createPool() {
    const pool = new Piscina({ filename: workerUrl.href, minThreads: 0, ...options });
    // Without a listener this is an uncaught exception. Piscina keeps the tasks queued for the other threads, if any.
    return pool.on('error', (error) => {
      if (pool.threads.length > 0) return;
      startErrorsByPool.set(pool, error);
      currentPool = createPool();
      pool.destroy();
    });
  }

  return async function runTask(input, runOptions) {
    const pool = currentPool;
    try {
      return await pool.run(input, runOptions);
    } catch (error) {
      throw startErrorsByPool.get(pool) ?? error;
    }
  };
}
