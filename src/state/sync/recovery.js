// A restored database lacks what arrived after its backup, so the device keeps acknowledged evidence and sends it again.
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@prumo/domain/time';
import { writeOperations } from '../../database/operationQueries';
import {
  deleteSentOperationsBefore,
  deleteSentOperationsById,
  readSentOperations,
  takeSentOperationsSince,
} from '../../database/sentOperationQueries';
import buildPath from '../../utils/buildPath';

// It covers a daily backup, also when the latest one is unusable.
const EVIDENCE_RETENTION_MS = 48 * HOUR_MS;
// The corrected clock, which dates the copies, can be this far behind the server's.
const CLOCK_MARGIN_MS = 5 * MINUTE_MS;

/** Tells whether the database was restarted or restored since it had `previousId`. It is false if an id is unknown. */
export function hasDatabaseChanged(previousId, databaseId) {
  return Boolean(previousId && databaseId) && previousId !== databaseId;
}

/** Returns the current `databaseId`, and `intactUntil`: it has what it acknowledged as `previousId` before then. */
export function fetchDatabaseStatus(api, previousId) {
  return api.get(buildPath('/sync/database', { previousId }));
}

export async function fetchIntactUntil(api, previousId) {
  try {
    return (await fetchDatabaseStatus(api, previousId)).intactUntil;
  } catch (error) {
    // A restore that undoes an upgrade can bring back a server without this route.
    if (error.code === 'not_found') return null;
    throw error;
  }
}

/** Lists the evidence among `operations` whose author is `userId`. Only its author can send it again. */
export function filterOwnEvidence(operations, userId) {
  return operations.filter((operation) => operation.definition.isEvidence && operation.userId === userId);
}

/** Moves the copies that the database may lack, all if `intactUntil` is null, into the stored queue and returns them. */
export async function requeueEvidence(connection, intactUntil, resentAt) {
  const syncedSince = intactUntil && addMilliseconds(intactUntil, -CLOCK_MARGIN_MS);
  const sentOperations = await takeSentOperationsSince(connection, syncedSince);
  const operations = sentOperations.map((operation) => ({ ...operation, status: 'waiting', error: null, resentAt }));
  await writeOperations(connection, operations);
  return operations;
}

/** Deletes the copies that belong to a store which `profile` lacks. */
export async function deleteEvidenceOutsideScope(connection, profile, definitionsByType) {
  const storeIds = profile.memberships.flatMap((membership) => membership.storeIds);
  const getStoreId = ({ type, payload }) => definitionsByType.get(type).describeOperation(payload).storeId;
  const operations = (await readSentOperations(connection)).filter(
    (operation) => !storeIds.includes(getStoreId(operation)),
  );
  await deleteSentOperationsById(
    connection,
    operations.map(({ id }) => id),
  );
}

export function deleteExpiredEvidence(connection, now) {
  return deleteSentOperationsBefore(connection, addMilliseconds(now, -EVIDENCE_RETENTION_MS));
}
