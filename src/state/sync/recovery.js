// A restored database lacks what arrived after its backup, and a restored company rejected what arrived while it was
// deleted. In both cases the device sends those operations again.
import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { writeOperations } from '../../database/operationQueries';
import {
  deleteSentOperations,
  deleteSentOperationsBefore,
  readSentOperations,
} from '../../database/sentOperationQueries';
import { selectFailedOperations, selectOperations } from '../queue/selectors';
import { resendOperations } from '../queue/thunks';

// It covers a daily backup, also when the latest one is unusable.
const EVIDENCE_RETENTION_MS = 48 * HOUR_MS;

/** Selects the evidence among `operationIds` whose author is `userId`. Only its author can send it again. */
export function selectOwnEvidence(state, operationIds, userId) {
  const ids = new Set(operationIds);
  return selectOperations(state).filter(
    (operation) => ids.has(operation.id) && operation.definition.isEvidence && operation.userId === userId,
  );
}

/** Moves the retained copies back into the stored queue, and returns them. */
export async function requeueEvidence(connection) {
  const sentOperations = await readSentOperations(connection);
  const operations = sentOperations.map((operation) => ({ ...operation, status: 'waiting', error: null }));
  await writeOperations(connection, operations);
  await deleteSentOperations(connection);
  return operations;
}

export function deleteExpiredEvidence(connection, now) {
  return deleteSentOperationsBefore(connection, addMilliseconds(now, -EVIDENCE_RETENTION_MS));
}

/** The restored database can have rejected evidence for lack of the operations that are now queued again. */
export function resendRejectedEvidence() {
  return (dispatch, getState) =>
    dispatch(resendOperations(selectFailedOperations(getState()).filter(({ definition }) => definition.isEvidence)));
}

/** Resends what the server forbade while the user lacked `memberships`. An operation of no store can be of any company. */
export function resendForbiddenOperations(memberships) {
  return (dispatch, getState) => {
    const storeIds = memberships.flatMap((member) => member.storeIds);
    const operations = selectFailedOperations(getState()).filter(
      ({ error, summary: { storeId } }) => error.code === 'forbidden' && (!storeId || storeIds.includes(storeId)),
    );
    return dispatch(resendOperations(operations));
  };
}
