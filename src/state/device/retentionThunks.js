// A signed-out account has no sync, so the device checks for it whether a restore has removed its uploaded evidence.
import { reportUnexpectedError } from '../../utils/AppError';
import { collectGroupIds } from '../queue/selectors';
import { fetchDatabaseStatus } from '../sync/recovery';
import { applyDatabaseStatus, clearDownloadedData } from './accountData';
import { refreshQueues } from './signedOutQueues';
import { signedOutDataChanged } from './slice';

/** Returns the result of `changeFiles(services)`, or null if the account's files are in use or no longer hold evidence. */
function changeSignedOutData(userId, changeFiles) {
  return (dispatch, getState, services) => {
    const { accountLocks, isStopped, pendingCloses, sessions, signedOutQueues } = services;
    return accountLocks.runExclusively(userId, async () => {
      if (isStopped() || pendingCloses.has(userId) || !getState().retainedUserIds.includes(userId)) return null;

      const contents = await changeFiles(services);
      const { unsentOperations, hasEvidence } = contents;
      const unsentCount = collectGroupIds(unsentOperations).size;
      dispatch(signedOutDataChanged({ userId, unsentCount, hasEvidence }));
      signedOutQueues.set(userId, unsentOperations);
      refreshQueues(sessions);
      return contents;
    });
  };
}

function checkAccountEvidence(userId) {
  return async (dispatch, getState, { anonymousApi }) => {
    // This also completes an interrupted sign-out, and frees a nearly full disk while offline.
    const contents = await dispatch(
      changeSignedOutData(userId, (services) => clearDownloadedData(services, userId, { keepsEvidence: true })),
    );
    if (!contents?.hasEvidence) return;

    const previousId = contents.databaseId;
    const status = { previousId, ...(await fetchDatabaseStatus(anonymousApi, previousId)) };
    await dispatch(changeSignedOutData(userId, (services) => applyDatabaseStatus(services, userId, status)));
  };
}

/** Makes the evidence that a restore has removed unsent again, and deletes what has expired. It never rejects. */
export function checkSignedOutEvidence() {
  return (dispatch, getState, { adapters }) =>
    Promise.all(
      getState().retainedUserIds.map((userId) =>
        dispatch(checkAccountEvidence(userId)).catch((error) => reportUnexpectedError(adapters, error)),
      ),
    );
}
