import { setImmediate } from 'node:timers/promises';
import { groupBy } from '@prumo/domain/collections';

// Small, because the response to each statement of a concurrent write waits for the batch in progress.
const COMPUTE_BATCH_SIZE = 25;
// Keeps each statement far below the statement timeout.
const WRITE_BATCH_SIZE = 2000;

/** Yields arrays of up to `batchSize` of `items`, which can be any iterable. */
export function* splitIntoBatches(items, batchSize) {
  let batch = [];
  for (const item of items) {
    batch.push(item);
    if (batch.length < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** Yields `items` in small arrays, and lets other requests run between them. */
export async function* iterateInBatches(items) {
  for (const batch of splitIntoBatches(items, COMPUTE_BATCH_SIZE)) {
    await setImmediate();
    yield batch;
  }
}

/** Like `items.flatMap(callback)`, but lets other requests run between batches. */
export async function flatMapInBatches(items, callback) {
  const batches = [];
  for await (const batch of iterateInBatches(items)) batches.push(batch.flatMap(callback));
  return batches.flat();
}

/** Lists the groups of `items` that share a result of `getKey(item)`, and lets other requests run between batches. */
export async function groupInBatches(items, getKey) {
  const keys = await flatMapInBatches(items, (item) => getKey(item));
  const indexGroups = groupBy(items.keys(), (index) => keys[index]).values();
  return Array.from(indexGroups, (indexes) => indexes.map((index) => items[index]));
}

export async function writeInBatches(items, writeBatch) {
  for (const batch of splitIntoBatches(items, WRITE_BATCH_SIZE)) await writeBatch(batch);
}
