import { groupBy } from '@prumo/domain/collections';
import {
  isApplied,
  mergeOperations,
  selectAwaitedOperations,
  selectAwaitedUserNames,
  selectOperations,
  selectPeerOperations,
  selectUnsentOperations,
} from './selectors';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const MAX_BATCH_SIZE = 100;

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
  const isBlocked = ({ id, status }) => status === 'failed' || awaitedUserNames.has(id);
  const isSuperseded = (failedOperation, index) =>
    operations
      .slice(index + 1)
      .filter(({ subjectId }) => subjectId === failedOperation.subjectId)
      .some(({ definition, payload }) => definition.supersedesOperation(payload, failedOperation));
  return operations.filter((operation, index) => isBlocked(operation) && isSuperseded(operation, index));
}

/** Selects the waiting operations that no earlier operation holds back, in this queue or in another account's. */
function selectReadyOperations(state) {
  const peerOperations = selectPeerOperations(state);
  const awaitedIds = new Set(selectAwaitedOperations(state).map(({ id }) => id));
  const earlierSubjectIds = new Set();
  const isUnsent = (subjectId) => earlierSubjectIds.has(subjectId);
  const isReady = ({ status, subjectId, dependencyIds, peerOperationIds }) =>
    status === 'waiting' &&
    !isUnsent(subjectId) &&
    !dependencyIds.some(isUnsent) &&
    !peerOperationIds.some((id) => awaitedIds.has(id));
  const readyOperations = [];
  for (const operation of mergeOperations(selectUnsentOperations(state), peerOperations).filter(isApplied)) {
    if (isReady(operation) && !peerOperations.includes(operation)) readyOperations.push(operation);
    earlierSubjectIds.add(operation.subjectId);
  }
  return readyOperations;
}

/** Selects the batches that can be sent now, the urgent ones first. */
export function selectNextBatches(state) {
  const operations = selectUnsentOperations(state);
  const urgentOperations = operations.filter((operation) => operation.isUrgent);
  const urgentSubjectIds = new Set(
    urgentOperations.flatMap(({ subjectId, dependencyIds }) => [subjectId, ...dependencyIds]),
  );
  function getLane({ subjectId, photoKeys }) {
    if (urgentSubjectIds.has(subjectId)) return 'urgent';
    return photoKeys.length > 0 ? 'photo' : 'json';
  }

  const sendingOperations = operations.filter(({ status }) => status === 'sending');
  const readyOperations = selectReadyOperations(state);
  return Object.entries(LANE_LIMITS).flatMap(([lane, limit]) => {
    const isInLane = (operation) => getLane(operation) === lane;
    const sendingKeys = new Set(sendingOperations.filter(isInLane).map(({ batchKey }) => batchKey));
    // What arrives while its batch is in flight waits, and is then sent together.
    const laneOperations = readyOperations.filter(isInLane).filter(({ batchKey }) => !sendingKeys.has(batchKey));
    return [...groupBy(laneOperations, ({ batchKey }) => batchKey).values()]
      .slice(0, Math.max(0, limit - sendingKeys.size))
      .map((batch) => batch.slice(0, MAX_BATCH_SIZE));
  });
}
