// A restored database lacks what arrived after its backup, so the device keeps acknowledged evidence and sends it again.
import { addMilliseconds, HOUR_MS } from '@prumo/domain/time';
import { writeOperations } from '../../database/operationQueries';
import {
  copySentOperations,
  deleteSentOperations,
  deleteSentOperationsBefore,
  readSentOperations,
} from '../../database/sentOperationQueries';
import { selectAcknowledgedIds, selectOperations } from '../queue/selectors';
import { showStoredOperations } from '../queue/thunks';
import { selectCheckpoint } from './slice';

// It covers a daily backup, also when the latest one is unusable.
const EVIDENCE_RETENTION_MS = 48 * HOUR_MS;

/** Tells whether `databaseId` differs from that of the last sync. It is false while either is unknown. */
export function selectIsDatabaseRestored(state, databaseId) {
  const syncedId = selectCheckpoint(state)?.databaseId;
  return Boolean(syncedId && databaseId) && syncedId !== databaseId;
}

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

/** Makes all acknowledged evidence unsent again, so that it survives the sign-out of a session that a restore removed. */
export function requeueEvidenceBeforeSignOut() {
  return async (dispatch, getState, { correctedClock, database, userId }) => {
    const evidence = selectOwnEvidence(getState(), selectAcknowledgedIds(getState()), userId);
    const operations = await database.runTransaction(async (connection) => {
      await copySentOperations(connection, evidence, correctedClock.now().toISOString());
      return requeueEvidence(connection);
    });
    dispatch(showStoredOperations(operations));
  };
}
