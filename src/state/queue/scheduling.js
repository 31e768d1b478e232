import {
  isApplied,
  isBlocked,
  mergeOperations,
  selectAwaitedOperations,
  selectAwaitedUserNames,
  selectOperations,
  selectPeerOperations,
  selectUnsentOperations,
} from './selectors';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MAX_BATCH_SIZE = 100;
// Once a lane has its batches, the search for more of their members ends after this many other operations.
const MAX_SKIPPED_COUNT = 100;

// Each lane has its own limit of batches in flight, so slow photos delay neither other writes nor an alert.
const LANE_LIMITS = { urgent: 2, json: 3, photo: 2 };

export function computeRetryDelayMs(failureCount) {
  return RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length) - 1];
}

/** Lists the ids of those of `peerOperations` that `operation` has to be sent after. */
export function listPrerequisiteIds({ subjectId, dependencyIds }, peerOperations) {
  const subjectIds = new Set([subjectId, ...dependencyIds]);
  return peerOperations.filter((peerOperation) => subjectIds.has(peerOperation.subjectId)).map(({ id }) => id);
}

/** Selects the operations that failed or wait for a sign-in, and that a later one of their subject has made obsolete. */
export function selectSupersededOperations(state) {
  const operations = selectOperations(state);
  const awaitedUserNames = selectAwaitedUserNames(state);
  // A resent operation is appended to the queue, so only its sequence shows that it is older.
  const isSuperseded = (failedOperation, index) =>
    operations
      .slice(index + 1)
      .filter(
        ({ subjectId, sequence }) => subjectId === failedOperation.subjectId && sequence >= failedOperation.sequence,
      )
      .some(({ definition, payload }) => definition.supersedesOperation(payload, failedOperation));
  return operations.filter(
    (operation, index) => isBlocked(operation, awaitedUserNames) && isSuperseded(operation, index),
  );
}

/**
 * A payload names only the dependencies that were unsent when it was saved. So the resent operations of a group keep
 * their order, apart from those of one type, which can share a batch.
 */
function followsResentOperation({ resentAt, type, summary }, resentTypesByGroupId) {
  return Boolean(resentAt) && [...(resentTypesByGroupId.get(summary.groupId) ?? [])].some((other) => other !== type);
}

/** Yields, in order, the waiting operations that no earlier operation holds back, in this queue or in another account's. */
function* iterateReadyOperations(state) {
  const peerOperations = new Set(selectPeerOperations(state));
  const awaitedIds = new Set(selectAwaitedOperations(state).map(({ id }) => id));
  const earlierSubjectIds = new Set();
  const resentTypesByGroupId = new Map();
  const isUnsent = (subjectId) => earlierSubjectIds.has(subjectId);
  const isReady = ({ status, subjectId, dependencyIds, peerOperationIds }) =>
    status === 'waiting' &&
    !isUnsent(subjectId) &&
    !dependencyIds.some(isUnsent) &&
    !peerOperationIds.some((id) => awaitedIds.has(id));
  for (const operation of mergeOperations(selectUnsentOperations(state), peerOperations)) {
    const { subjectId, resentAt, type, summary } = operation;
    const isInOrder = !followsResentOperation(operation, resentTypesByGroupId);
    if (isReady(operation) && isInOrder && !peerOperations.has(operation)) yield operation;
    if (!isApplied(operation)) continue;
    earlierSubjectIds.add(subjectId);
    if (resentAt)
      resentTypesByGroupId.set(summary.groupId, new Set(resentTypesByGroupId.get(summary.groupId)).add(type));
  }
}

/** Returns the function that gives each of the unsent `operations` its lane. */
function createLaneResolver(operations) {
  const urgentOperations = operations.filter((operation) => operation.isUrgent);
  const urgentSubjectIds = new Set(
    urgentOperations.flatMap(({ subjectId, dependencyIds }) => [subjectId, ...dependencyIds]),
  );
  return function getLane({ subjectId, photoKeys }) {
    if (urgentSubjectIds.has(subjectId)) return 'urgent';
    return photoKeys.length > 0 ? 'photo' : 'json';
  };
}

/** Selects up to `limit` batches of the lane's operations, counting those in flight. */
function selectLaneBatches(state, isInLane, limit) {
  const operations = selectUnsentOperations(state);
  const sendingOperations = operations.filter((operation) => operation.status === 'sending' && isInLane(operation));
  const sendingKeys = new Set(sendingOperations.map(({ batchKey }) => batchKey));
  const freeCount = limit - sendingKeys.size;
  if (freeCount <= 0 || !operations.some((operation) => operation.status === 'waiting' && isInLane(operation)))
    return [];

  const batchesByKey = new Map();
  let skippedCount = 0;
  for (const operation of iterateReadyOperations(state)) {
    const { batchKey } = operation;
    // What arrives while its batch is in flight waits, and is then sent together.
    if (!isInLane(operation) || sendingKeys.has(batchKey)) continue;
    if (!batchesByKey.has(batchKey) && batchesByKey.size < freeCount) batchesByKey.set(batchKey, []);
    if (batchesByKey.get(batchKey)?.length < MAX_BATCH_SIZE) batchesByKey.get(batchKey).push(operation);
    else if (batchesByKey.size === freeCount) skippedCount += 1;
    if (skippedCount === MAX_SKIPPED_COUNT) break;
  }
  return [...batchesByKey.values()];
}

/** Selects the batches that can be sent now, the urgent ones first. */
export function selectNextBatches(state) {
  const getLane = createLaneResolver(selectUnsentOperations(state));
  return Object.entries(LANE_LIMITS).flatMap(([lane, limit]) =>
    selectLaneBatches(state, (operation) => getLane(operation) === lane, limit),
  );
}
