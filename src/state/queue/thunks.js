import { deleteOperations, readOperations, writeOperations } from '../../database/operationQueries';
import { writeChanges } from '../../database/recordQueries';
import { reportUnexpectedError } from '../../utils/AppError';
import { localRecordsChanged } from '../records/slice';
import { selectUser } from '../scope/selectors';
import { attachDefinition } from './defineOperation';
import { listPrerequisiteIds, selectSupersededOperations } from './scheduling';
import {
  isApplied,
  selectAwaitedUserNames,
  selectOperation,
  selectOperations,
  selectPeerOperations,
} from './selectors';
import { operationsAcknowledged, operationsRemoved, operationsSaved } from './slice';

/** Commits `storedOperations` and `localChanges` in one transaction, and then shows them. */
function commitOperations(storedOperations, localChanges = []) {
  return async (dispatch, getState, { database, definitionsByType }) => {
    const operations = storedOperations.map((operation) => attachDefinition(definitionsByType, operation));
    await database.runTransaction(async (connection) => {
      await writeOperations(connection, operations);
      await writeChanges(connection, 'local_records', localChanges);
    });
    dispatch(operationsSaved(operations));
    dispatch(localRecordsChanged(localChanges));
    return operations;
  };
}

/**
 * The sequence orders the operations of the device's accounts. It follows the clock, so that it also orders those that
 * have left the queue, and counts on when the clock goes back.
 */
function selectNextSequence(state, now) {
  const operations = [...selectOperations(state), ...selectPeerOperations(state)];
  return operations.reduce((maxSequence, { sequence }) => Math.max(maxSequence, sequence), now.getTime()) + 1;
}

/**
 * Queues each `{type, payload, isHeld?, id?}` and saves `localChanges` in one transaction, and returns the operations.
 * A held operation is not sent until `releaseOperation` or a restart.
 */
export function enqueueOperations(contents, { localChanges } = {}) {
  return (dispatch, getState, { adapters, correctedClock, definitionsByType, userId }) => {
    const now = correctedClock.now();
    const sequence = selectNextSequence(getState(), now);
    const operations = contents.map(({ id = adapters.crypto.createUuid(), type, payload, isHeld }) => ({
      id,
      type,
      // The operation must behave the same before and after a restart.
      payload: JSON.parse(JSON.stringify(payload)),
      userId,
      userName: selectUser(getState())?.name ?? null,
      createdAt: now.toISOString(),
      sequence,
      status: isHeld ? 'held' : 'waiting',
      error: null,
    }));
    const linkPeerOperations = (operation) => ({
      ...operation,
      peerOperationIds: listPrerequisiteIds(
        attachDefinition(definitionsByType, operation),
        selectPeerOperations(getState()),
      ),
    });
    return dispatch(commitOperations(operations.map(linkPeerOperations), localChanges));
  };
}

/** Completes a held operation with its final `payload` and lets it upload. Does nothing once it is not held. */
export function releaseOperation(operationId, payload) {
  return async (dispatch, getState) => {
    const operation = selectOperation(getState(), operationId);
    if (operation?.status === 'held') await dispatch(commitOperations([{ ...operation, payload, status: 'waiting' }]));
  };
}

export function markOperationFailed(operation, error) {
  return commitOperations([{ ...operation, status: 'failed', error }]);
}

/** Resends those of `operations` that are still failed. One that a later operation supersedes would undo that one. */
export function resendOperations(operations) {
  return (dispatch, getState) => {
    const supersededIds = selectSupersededOperations(getState()).map(({ id }) => id);
    const waitingOperations = operations
      .filter(({ id }) => selectOperation(getState(), id)?.status === 'failed' && !supersededIds.includes(id))
      .map((operation) => ({ ...operation, status: 'waiting', error: null }));
    return dispatch(commitOperations(waitingOperations));
  };
}

/** Lets those of `operations` that wait for a signed-out account upload without that account's operations. */
export function detachFromPeerOperations(operations) {
  return (dispatch, getState) => {
    const detachedOperations = operations
      .filter(({ id }) => selectAwaitedUserNames(getState()).has(id))
      .map(({ id }) => ({ ...selectOperation(getState(), id), peerOperationIds: [] }));
    return dispatch(commitOperations(detachedOperations));
  };
}

/** On a full disk the acknowledgement stays in memory, because only a queue that advances frees its photos' space. */
export function acknowledgeOperations(sentOperations) {
  return async (dispatch, getState, { adapters, database }) => {
    const operations = sentOperations.map((operation) => ({ ...operation, status: 'acknowledged', error: null }));
    await database
      .runTransaction((connection) => writeOperations(connection, operations))
      .catch((error) => reportUnexpectedError(adapters, error));
    dispatch(operationsAcknowledged(operations));
  };
}

export function discardOperations(operations) {
  return async (dispatch, getState, { database }) => {
    const operationIds = operations.map(({ id }) => id);
    await database.runTransaction((connection) => deleteOperations(connection, operationIds));
    dispatch(operationsRemoved(operationIds));
  };
}

/** Discards the failed ones of a group's `operations`, and those of them that wait for a failed one. */
export function discardFailedOperations(operations) {
  const failedOperations = operations.filter(({ status }) => status === 'failed');
  const blockingIds = failedOperations.filter(isApplied).map(({ subjectId }) => subjectId);
  const blockedOperations = operations.filter(({ dependencyIds }) =>
    dependencyIds.some((id) => blockingIds.includes(id)),
  );
  return discardOperations([...failedOperations, ...blockedOperations]);
}

/** Adds operations that SQLite holds to the queue in Redux. */
export function showStoredOperations(storedOperations) {
  return (dispatch, getState, { definitionsByType }) => {
    const operations = storedOperations
      .map((operation) => (operation.status === 'held' ? { ...operation, status: 'waiting' } : operation))
      .map((operation) => attachDefinition(definitionsByType, operation));
    dispatch(operationsSaved(operations));
  };
}

export function loadOperations() {
  return async (dispatch, getState, { database }) =>
    dispatch(showStoredOperations(await database.runTransaction(readOperations)));
}
