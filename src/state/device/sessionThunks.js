import { isDiskFullError } from '../../database/createDatabase';
import createSession from '../createSession';
import { reportUnexpectedError } from '../../utils/AppError';
import { selectUser } from '../scope/selectors';
import { hasDatabaseChanged } from '../sync/recovery';
import { selectSyncedDatabaseId } from '../sync/slice';
import { deletePin } from './pinThunks';
import { closeSession, eraseAccount, isAccountDeletedError } from './removalThunks';
import { checkSignedOutEvidence } from './retentionThunks';
import { queueRevocation, sendRevocations } from './revocationThunks';
import { getTokenKey } from './secureKeys';
import { detachSession, loadSignedOutQueue } from './signedOutQueues';
import { accountSignedIn, accountUpdated, deviceLocked, selectAccount, sessionExpired } from './slice';

/** Keeps the name and address that the lock screen shows equal to those of `user`, the synced profile's. */
function updateAccount(user) {
  return (dispatch, getState) => {
    const account = user && selectAccount(getState(), user.id);
    if (account && (account.name !== user.name || account.email !== user.email)) {
      dispatch(accountUpdated({ userId: user.id, name: user.name, email: user.email }));
    }
  };
}

/** The device may be lost, so a session that the server ended keeps no evidence, unless a restore can have ended it. */
function expireSession({ reduxStore, services: { userId } }, error) {
  return async (dispatch) => {
    const keepsEvidence = hasDatabaseChanged(selectSyncedDatabaseId(reduxStore.getState()), error.details?.databaseId);
    dispatch(sessionExpired(userId));
    await dispatch(closeSession(userId, { keepsEvidence }));
    await dispatch(checkSignedOutEvidence());
  };
}

/** Returns the account's new session, which has yet to be started. */
function openSession(userId, token) {
  return async (dispatch, getState, { adapters, correctedClock, sessions, signedOutQueues }) => {
    let session = null;
    function handleUnauthorized(error) {
      // A late 401 for a replaced token must not end the newer session.
      if (sessions.get(userId) !== session) return;
      const thunk = isAccountDeletedError(error) ? eraseAccount(userId) : expireSession(session, error);
      dispatch(thunk).catch(adapters.crashReporter.recordError);
    }

    await dispatch(detachSession(userId))?.close();
    session = await createSession({
      adapters,
      correctedClock,
      deviceId: getState().deviceId,
      userId,
      token,
      onUnauthorized: handleUnauthorized,
      onDatabaseChanged: () => dispatch(checkSignedOutEvidence()),
      isAccountActive: () => getState().activeUserId === userId,
      listPeerStores: () => [...sessions].filter(([peerId]) => peerId !== userId).map(([, peer]) => peer.reduxStore),
      listSignedOutOperations: () => [...signedOutQueues.values()].flat(),
      getSignedOutUnsentCounts: () => getState().signedOutUnsentCounts,
    });
    sessions.set(userId, session);
    signedOutQueues.delete(userId);
    session.reduxStore.subscribe(() => dispatch(updateAccount(selectUser(session.reduxStore.getState()))));
    return session;
  };
}

/** Returns the account's session, or signs the account out and returns null when it has no token. */
function restoreSession(userId) {
  return async (dispatch, getState, { adapters }) => {
    const token = await adapters.secureStorage.getItem(getTokenKey(userId));
    if (token) return dispatch(openSession(userId, token));
    await dispatch(closeSession(userId));
    return null;
  };
}

/**
 * Starts each account's session. Rejects if all fail, or if one needs free space to migrate its file.
 * Any other account that fails is signed out and keeps its files.
 */
export function restoreSessions() {
  return async (dispatch, getState, { adapters, sessions }) => {
    const { crashReporter } = adapters;
    for (const userId of getState().deletedUserIds)
      await dispatch(eraseAccount(userId)).catch(crashReporter.recordError);
    for (const userId of Object.keys(getState().signedOutUnsentCounts))
      await dispatch(loadSignedOutQueue(userId)).catch((error) => reportUnexpectedError(adapters, error));

    const restoredSessions = [];
    const errorsByUserId = new Map();
    for (const { userId } of getState().accounts) {
      try {
        restoredSessions.push(await dispatch(restoreSession(userId)));
      } catch (error) {
        errorsByUserId.set(userId, error);
      }
    }
    // An operation can depend on one in another account's queue, so none is sent until all queues are loaded.
    restoredSessions.forEach((session) => session?.start());

    for (const [userId, error] of errorsByUserId) {
      if (sessions.size === 0 || isDiskFullError(error)) throw error;
      crashReporter.recordError(error);
      await dispatch(closeSession(userId));
    }
  };
}

/** Posts `body` to `path` and opens the session in the response, which replaces the account's earlier token and PIN. */
function startSession(path, body) {
  return async (dispatch, getState, { accountLocks, adapters, anonymousApi, pendingCloses }) => {
    const { token, user } = await anonymousApi.post(path, body);
    // Open screens must not outlive the session that they read from.
    if (getState().activeUserId === user.id) dispatch(deviceLocked());
    await pendingCloses.get(user.id);
    await accountLocks.runExclusively(user.id, async () => {
      await dispatch(queueRevocation(user.id));
      await dispatch(deletePin(user.id));
      await adapters.secureStorage.setItem(getTokenKey(user.id), token);
      const session = await dispatch(openSession(user.id, token));
      session.start();
      dispatch(accountSignedIn({ userId: user.id, name: user.name, email: user.email }));
    });
    dispatch(sendRevocations());
  };
}

export const signIn = (credentials) => startSession('/auth/login', credentials);
export const signInWithCode = (fields) => startSession('/auth/code', fields);
export const signUp = (profile) => startSession('/auth/signup', profile);
export const resetPassword = (fields) => startSession('/auth/password-reset/confirm', fields);

export function requestPasswordReset(email) {
  return (dispatch, getState, { anonymousApi }) => anonymousApi.post('/auth/password-reset', { email });
}

/** Signs out at once, offline too. The server's session is revoked when the API can be reached. */
export function signOut(userId) {
  return async (dispatch, getState, { adapters }) => {
    // A full disk must not leave the account open on a shared device.
    await dispatch(queueRevocation(userId)).catch(adapters.crashReporter.recordError);
    await dispatch(closeSession(userId));
    dispatch(sendRevocations());
  };
}

/** Deletes the account on the server, then its session, SQLite file and photos on this device. */
export function deleteAccount(userId, password) {
  return async (dispatch, getState, { sessions }) => {
    try {
      await sessions.get(userId).services.api.delete('/me', { password });
    } catch (error) {
      // An earlier request can have succeeded without its response arriving.
      if (!isAccountDeletedError(error)) throw error;
    }
    await dispatch(eraseAccount(userId));
  };
}
