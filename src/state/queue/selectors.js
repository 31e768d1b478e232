import { createSelector } from '@reduxjs/toolkit';

const NO_USER_NAMES = new Map();

const isFailed = (operation) => operation.status === 'failed';
const isAcknowledged = (operation) => operation.status === 'acknowledged';
const getGroupId = (operation) => operation.summary.groupId;

/** Returns the groups of `operations`, each of which users see as one item. */
export const collectGroupIds = (operations) => new Set(operations.map(getGroupId));

/** Tells whether screens show the result of `operation`. */
export function isApplied(operation) {
  return !isFailed(operation) || operation.definition.isAppliedWhenFailed(operation.payload);
}

/** Tells whether `operations` start with `firstOperations`, apart from the progress of their uploads. */
export function startsWithOperations(operations, firstOperations) {
  const isSame = (left, right) => left.payload === right.payload && isFailed(left) === isFailed(right);
  return (
    operations.length >= firstOperations.length &&
    firstOperations.every((operation, index) => isSame(operation, operations[index]))
  );
}

/** Tells whether two lists of operations differ at most in the progress of their uploads. */
export function haveSameEffect(leftOperations, rightOperations) {
  return leftOperations.length === rightOperations.length && startsWithOperations(leftOperations, rightOperations);
}

/** Merges two lists in the order in which their operations were saved. Every account on the device gets the same order. */
export function mergeOperations(operations, peerOperations) {
  const compareUserIds = (left, right) => (left.userId > right.userId) - (left.userId < right.userId);
  return [...peerOperations, ...operations].sort(
    (left, right) => left.sequence - right.sequence || compareUserIds(left, right),
  );
}

export const selectOperations = (state) => state.queue.operations;
export const selectPeerOperations = (state) => state.queue.peerOperations;
export const selectAwaitedOperations = (state) => state.queue.awaitedOperations;
export const selectOperation = (state, operationId) => selectOperations(state).find(({ id }) => id === operationId);

/** Selects the own and the peer operations whose results screens show, in the order in which they were saved. */
export const selectAppliedOperations = createSelector(
  selectOperations,
  selectPeerOperations,
  (operations, peerOperations) => mergeOperations(operations, peerOperations).filter(isApplied),
  { memoizeOptions: { resultEqualityCheck: haveSameEffect } },
);

export function selectAcknowledgedIds(state) {
  return selectOperations(state)
    .filter(isAcknowledged)
    .map(({ id }) => id);
}

export const selectUnsentOperations = createSelector(selectOperations, (operations) =>
  operations.filter((operation) => !isAcknowledged(operation)),
);

export const selectFailedOperations = createSelector(selectOperations, (operations) => operations.filter(isFailed));

/** Selects a Map from the id of each operation that waits for a signed-out account to the name of that account. */
export const selectAwaitedUserNames = createSelector(
  selectUnsentOperations,
  selectAwaitedOperations,
  (operations, awaitedOperations) => {
    const signedOutOperations = awaitedOperations.filter(({ isSignedOut }) => isSignedOut);
    if (signedOutOperations.length === 0) return NO_USER_NAMES;

    const userNamesById = new Map();
    for (const { id, peerOperationIds } of operations) {
      const awaitedOperation = signedOutOperations.find((operation) => peerOperationIds.includes(operation.id));
      if (awaitedOperation) userNamesById.set(id, awaitedOperation.userName);
    }
    return userNamesById;
  },
);

/** Tells whether `operation` needs a user: it has failed, or it is in the result of `selectAwaitedUserNames`. */
export function isBlocked(operation, awaitedUserNames) {
  return isFailed(operation) || awaitedUserNames.has(operation.id);
}

/** Selects the set of `groupId`s with unsent operations. Users see a group, such as a run's answers, as one item. */
export const selectUnsentGroupIds = createSelector(selectUnsentOperations, collectGroupIds);

export const selectFailedGroupIds = createSelector(
  selectFailedOperations,
  (operations) => new Set(operations.map(getGroupId)),
);

/** Tells whether this account, or another on this device, has an unsent operation in `groupId`. */
export function selectIsGroupUnsent(state, groupId) {
  const isInGroup = (operation) => getGroupId(operation) === groupId;
  return selectUnsentGroupIds(state).has(groupId) || selectPeerOperations(state).some(isInGroup);
}

export const selectUnsentCount = (state) => selectUnsentGroupIds(state).size;

/** Selects each group as `{id, operations}`, those with a failed operation first. */
export const selectUnsentGroups = createSelector(
  selectUnsentOperations,
  selectFailedGroupIds,
  selectUnsentGroupIds,
  (operations, failedGroupIds, groupIds) => {
    const groupsById = new Map([...failedGroupIds, ...groupIds].map((id) => [id, { id, operations: [] }]));
    for (const operation of operations) groupsById.get(getGroupId(operation)).operations.push(operation);
    return [...groupsById.values()];
  },
);
