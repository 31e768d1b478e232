/** Like `Promise.all`, but rejects only after every task has ended. */
export async function waitForAll(tasks) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
