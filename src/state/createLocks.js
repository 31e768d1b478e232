/** Runs the asynchronous tasks of each key one after another. */
export default function createLocks() {
  const lastTasksByKey = new Map();

  return {
    runExclusively(key, task) {
      const result = Promise.resolve(lastTasksByKey.get(key)).then(task);
      lastTasksByKey.set(key, Promise.allSettled([result]));
      return result;
    },
    waitUntilReleased: () => Promise.all(lastTasksByKey.values()),
  };
}
