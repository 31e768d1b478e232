import { reportUnexpectedError } from '../../utils/AppError';
import { selectUnsentCount } from '../queue/selectors';
import { clearDownloadedData, deleteAccountData } from './accountData';
import deleteCachedFiles from './deleteCachedFiles';
import { deletePin } from './pinThunks';
import { getTokenKey } from './secureKeys';
import { detachSession, refreshQueues } from './signedOutQueues';
import { accountDataDeleted, accountDeleted, accountSignedOut } from './slice';

/** Tells whether the server stated that the account is deleted. Any other 401 ends only a session. */
export const isAccountDeletedError = (error) => error.code === 'account_deleted';

function removeAccount(userId, { keepsEvidence }) {
  return async (dispatch, getState, services) => {
    const { accountLocks, adapters, sessions, signedOutQueues } = services;
    const session = dispatch(detachSession(userId));
    const unsentCount = session ? selectUnsentCount(session.reduxStore.getState()) : 0;
    dispatch(accountSignedOut({ userId, unsentCount, keepsEvidence }));
    refreshQueues(sessions);
    await Promise.all([
      adapters.secureStorage.removeItem(getTokenKey(userId)),
      dispatch(deletePin(userId)),
      session?.close(),
      deleteCachedFiles(adapters),
    ]);
    // A full disk must not fail a sign-out or an account deletion.
    await clearDownloadedData(services, userId, { keepsEvidence }).catch((error) =>
      reportUnexpectedError(adapters, error),
    );
    if (!getState().deletedUserIds.includes(userId)) return;

    await accountLocks.runExclusively(userId, () => deleteAccountData(adapters, userId));
    dispatch(accountDataDeleted(userId));
    signedOutQueues.delete(userId);
    refreshQueues(sessions);
  };
}

/** Ends the account's session on this device, or joins the close in progress. Its unsent items stay. */
export function closeSession(userId, { keepsEvidence = true } = {}) {
  return (dispatch, getState, { pendingCloses }) => {
    if (!pendingCloses.has(userId)) {
      const closePromise = dispatch(removeAccount(userId, { keepsEvidence })).finally(() =>
        pendingCloses.delete(userId),
      );
      pendingCloses.set(userId, closePromise);
    }
    return pendingCloses.get(userId);
  };
}

/** Ends the session of an account that the server has deleted, and erases its SQLite file and photos. */
export function eraseAccount(userId) {
  return (dispatch) => {
    dispatch(accountDeleted(userId));
    return dispatch(closeSession(userId, { keepsEvidence: false }));
  };
}
