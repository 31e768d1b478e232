import { reportUnexpectedError } from '../../utils/AppError';
import { refreshPeerOperations } from '../queue/peerThunks';
import { selectUnsentCount } from '../queue/selectors';
import { clearDownloadedData, deleteAccountData } from './accountData';
import deleteCachedFiles from './deleteCachedFiles';
import { deletePin } from './pinThunks';
import { getTokenKey } from './secureKeys';
import { detachSession } from './signedOutQueues';
import { accountDataDeleted, accountDeleted, accountSignedOut } from './slice';

/** Tells whether the server stated that the account is deleted. Any other 401 ends only a session. */
export const isAccountDeletedError = (error) => error.code === 'account_deleted';

const refreshQueues = (sessions) => sessions.forEach(({ reduxStore }) => reduxStore.dispatch(refreshPeerOperations()));

function removeAccount(userId) {
  return async (dispatch, getState, { adapters, sessions, signedOutQueues }) => {
    const session = dispatch(detachSession(userId));
    dispatch(accountSignedOut({ userId, unsentCount: session ? selectUnsentCount(session.reduxStore.getState()) : 0 }));
    refreshQueues(sessions);
    await Promise.all([
      adapters.secureStorage.removeItem(getTokenKey(userId)),
      dispatch(deletePin(userId)),
      session?.close(),
      deleteCachedFiles(adapters),
    ]);
    // A full disk must not fail a sign-out or an account deletion.
    await clearDownloadedData(adapters, userId).catch((error) => reportUnexpectedError(adapters, error));
    if (!getState().deletedUserIds.includes(userId)) return;

    await deleteAccountData(adapters, userId);
    dispatch(accountDataDeleted(userId));
    signedOutQueues.delete(userId);
    refreshQueues(sessions);
  };
}

/** Ends the account's session on this device, or joins the close in progress. Its unsent items stay. */
export function closeSession(userId) {
  return (dispatch, getState, { pendingCloses }) => {
    if (!pendingCloses.has(userId)) {
      const closePromise = dispatch(removeAccount(userId)).finally(() => pendingCloses.delete(userId));
      pendingCloses.set(userId, closePromise);
    }
    return pendingCloses.get(userId);
  };
}

/** Ends the session of an account that the server has deleted, and erases its SQLite file and photos. */
export function eraseAccount(userId) {
  return (dispatch) => {
    dispatch(accountDeleted(userId));
    return dispatch(closeSession(userId));
  };
}
