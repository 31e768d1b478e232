// An operation is `{id, type, payload, userId, userName, createdAt, sequence, peerOperationIds, status, error}`.
// `peerOperationIds` are the other accounts' unsent operations that it was built on. One that was queued again
// after a database restore has `resentAt`. Its status is one of:
//   held          Not complete yet, such as an answer that awaits its location fix.
//   waiting       Ready to send once the operations that it depends on are acknowledged.
//   sending       In flight.
//   delayed       Waiting for its retry delay.
//   failed        Rejected with a 4xx. Only the user resends, replaces or discards it.
//   acknowledged  Stored by the server. The next sync stores its result and deletes it.
// After a restart, the first four are all waiting.
import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';
import { isRetryTrigger } from '../connection/slice';
import { syncCommitted } from '../sync/slice';

/** Appends operations, or replaces them at their index. */
export const operationsSaved = createAction('queue/operationsSaved');
/** Like `operationsSaved`. It and the next two report progress, of which subscribers are notified in batches. */
export const operationsAcknowledged = createAction('queue/operationsAcknowledged', prepareAutoBatched());
/** Marks the operations with these ids as sending. */
export const uploadsStarted = createAction('queue/uploadsStarted', prepareAutoBatched());
/** Sets `fields` of `operationIds`. */
export const operationsUpdated = createAction('queue/operationsUpdated', prepareAutoBatched());
export const operationsRemoved = createAction('queue/operationsRemoved');
/** Sets `peerOperations` and `awaitedOperations`. */
export const peerOperationsChanged = createAction('queue/peerOperationsChanged');

// `peerOperations` are the unsent operations of this device's other accounts that this account may see.
// `awaitedOperations` are `{id, userName, isSignedOut}` of the `peerOperationIds` that are still unsent.
const INITIAL_STATE = { operations: [], peerOperations: [], awaitedOperations: [] };

function saveOperations(operations, savedOperations) {
  const remainingById = new Map(savedOperations.map((operation) => [operation.id, operation]));
  const nextOperations = operations.map((operation) => {
    const savedOperation = remainingById.get(operation.id);
    if (savedOperation) remainingById.delete(operation.id);
    return savedOperation ?? operation;
  });
  return nextOperations.concat([...remainingById.values()]);
}

function updateOperations(operations, shouldUpdate, fields) {
  return operations.map((operation) => (shouldUpdate(operation) ? { ...operation, ...fields } : operation));
}

function updateOperationsById(operations, operationIds, fields) {
  const updatedIds = new Set(operationIds);
  return updateOperations(operations, ({ id }) => updatedIds.has(id), fields);
}

function removeOperations(operations, operationIds) {
  const removedIds = new Set(operationIds);
  return removedIds.size > 0 ? operations.filter(({ id }) => !removedIds.has(id)) : operations;
}

function reduceOperations(operations, action) {
  const { payload } = action;
  if (operationsSaved.match(action) || operationsAcknowledged.match(action)) return saveOperations(operations, payload);
  if (operationsRemoved.match(action)) return removeOperations(operations, payload);
  if (syncCommitted.match(action)) return removeOperations(operations, payload.operationIds);
  if (uploadsStarted.match(action)) return updateOperationsById(operations, payload, { status: 'sending' });
  if (operationsUpdated.match(action)) return updateOperationsById(operations, payload.operationIds, payload.fields);
  // One action ends every delay, so that operations with the same batchKey become ready together.
  if (isRetryTrigger(action)) {
    return updateOperations(operations, ({ status }) => status === 'delayed', { status: 'waiting' });
  }
  return operations;
}

// The reducer is plain, because Immer would visit every operation of a long queue.
export default function reduceQueue(state = INITIAL_STATE, action) {
  if (peerOperationsChanged.match(action)) return { ...state, ...action.payload };
  const operations = reduceOperations(state.operations, action);
  return operations === state.operations ? state : { ...state, operations };
}
