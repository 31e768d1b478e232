/** Runs at most one asynchronous task per key at a time. */
export default function createSingleFlight() {
  const promisesByKey = new Map();

  /** Starts `task`, or returns the promise of the one that is running under `key`. */
  function joinTask(key, task) {
    if (!promisesByKey.has(key)) {
      const promise = task().finally(() => promisesByKey.delete(key));
      promisesByKey.set(key, promise);
    }
    return promisesByKey.get(key);
  }

  return {
    joinTask,
    /** Like `joinTask`, but always with a task that starts after this call. */
    async joinNextTask(key, task) {
      if (promisesByKey.has(key)) await Promise.allSettled([promisesByKey.get(key)]);
      return joinTask(key, task);
    },
    isIdle: () => promisesByKey.size === 0,
  };
}
