const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MAX_BATCH_SIZE = 100;

// Files have their own limit, so slow photos never occupy every connection.
const MAX_FILE_REQUESTS = 2;
const MAX_JSON_REQUESTS = 3;

export function computeRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

const getBatchKey = (item) => item.batchKey ?? item.id;

/** Returns the groups whose writes wait for their files, so that they need one request. A slow file ends the wait. */
function listAwaitedGroupIds(items) {
  const fileItems = items.filter((item) => item.isFile && (item.status === 'waiting' || item.status === 'sending'));
  return fileItems.some((item) => item.isSlow) ? [] : fileItems.map((item) => item.groupId);
}

/**
 * Returns the batches of `items`, in queue order, that can be sent now. An item waits for each earlier item whose
 * `recordId` is its own or is in its `dependsOn`, unless that item is in the same batch.
 */
export function findNextBatches(items) {
  const sendingItems = items.filter((item) => item.status === 'sending');
  const fileRequestKeys = new Set(sendingItems.filter((item) => item.isFile).map(getBatchKey));
  const jsonRequestKeys = new Set(sendingItems.filter((item) => !item.isFile).map(getBatchKey));
  const awaitedGroupIds = new Set(listAwaitedGroupIds(items));
  const batchesByKey = new Map();
  // For each record with an earlier item: the key of the new batch that holds it, or null.
  const batchKeysByRecordId = new Map();

  function addToBatch(item, batchKey) {
    const requestKeys = item.isFile ? fileRequestKeys : jsonRequestKeys;
    if (!requestKeys.has(batchKey) && requestKeys.size < (item.isFile ? MAX_FILE_REQUESTS : MAX_JSON_REQUESTS)) {
      requestKeys.add(batchKey);
      batchesByKey.set(batchKey, []);
    }
    const batch = batchesByKey.get(batchKey);
    if (!batch || batch.length === MAX_BATCH_SIZE) return false;
    batch.push(item);
    return true;
  }

  for (const item of items) {
    const batchKey = getBatchKey(item);
    const isBlockedBy = (recordId) =>
      batchKeysByRecordId.has(recordId) && batchKeysByRecordId.get(recordId) !== batchKey;
    const awaitsFiles = Boolean(item.batchKey) && awaitedGroupIds.has(item.groupId);
    const isReady =
      item.status === 'waiting' && !awaitsFiles && !isBlockedBy(item.recordId) && !item.dependsOn.some(isBlockedBy);
    batchKeysByRecordId.set(item.recordId, isReady && addToBatch(item, batchKey) ? batchKey : null);
  }
  return [...batchesByKey.values()];
}
