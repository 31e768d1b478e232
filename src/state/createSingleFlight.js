/** Runs at most one asynchronous task per key at a time. */
export default function createSingleFlight() {
  const promisesByKey = new Map();

  /** Starts `task`, or returns the promise of the one that is running under `key`. */
  function join(key, task) {
    if (!promisesByKey.has(key)) {
      const promise = task().finally(() => promisesByKey.delete(key));
      promisesByKey.set(key, promise);
    }
    return promisesByKey.get(key);
  }

  return {
    join,
    /** Like `join`, but always with a task that starts after this call. */
    async joinNext(key, task) {
      if (promisesByKey.has(key)) await Promise.allSettled([promisesByKey.get(key)]);
      return join(key, task);
    },
    isIdle: () => promisesByKey.size === 0,
  };
}
