import { reportUnexpectedError } from '../../utils/AppError';
import createSession from '../createSession';
import { selectUnsentCount } from '../queue/slice';
import { clearDownloadedData, deleteAccountData } from './accountData';
import { deletePin } from './pinThunks';
import { queueRevocation, sendRevocations } from './revocationThunks';
import { getTokenKey } from './secureKeys';
import { accountDataDeleted, accountSignedIn, accountSignedOut, phoneLocked, sessionExpired } from './slice';

function removeAccount(userId) {
  return async (dispatch, getState, { adapters, sessions }) => {
    const session = sessions.get(userId);
    dispatch(accountSignedOut({ userId, unsentCount: session ? selectUnsentCount(session.reduxStore.getState()) : 0 }));
    sessions.delete(userId);
    await Promise.all([
      adapters.secureStorage.removeItem(getTokenKey(userId)),
      dispatch(deletePin(userId)),
      session?.close(),
    ]);
    // A full disk must not fail a sign-out or an account deletion.
    await clearDownloadedData(adapters, userId).catch((error) => reportUnexpectedError(adapters, error));
  };
}

/** Ends the account's session on this phone, or joins the close in progress. Its unsent items stay. */
function closeSession(userId) {
  return (dispatch, getState, { pendingCloses }) => {
    if (!pendingCloses.has(userId)) {
      const closePromise = dispatch(removeAccount(userId)).finally(() => pendingCloses.delete(userId));
      pendingCloses.set(userId, closePromise);
    }
    return pendingCloses.get(userId);
  };
}

function openSession(userId, token) {
  return async (dispatch, getState, { adapters, clock, sessions }) => {
    let session = null;
    function handleUnauthorized() {
      // A late 401 for a replaced token must not end the newer session.
      if (sessions.get(userId) !== session) return;
      dispatch(sessionExpired(userId));
      dispatch(closeSession(userId)).catch(adapters.crashReporter.recordError);
    }

    const previousSession = sessions.get(userId);
    sessions.delete(userId);
    await previousSession?.close();
    session = await createSession({ adapters, clock, userId, token, onUnauthorized: handleUnauthorized });
    sessions.set(userId, session);
  };
}

export function restoreSessions() {
  return async (dispatch, getState, { adapters }) => {
    for (const { userId } of getState().accounts) {
      const token = await adapters.secureStorage.getItem(getTokenKey(userId));
      await dispatch(token ? openSession(userId, token) : closeSession(userId));
    }
  };
}

/** Posts `body` to `path` and opens the session in the response, which replaces the account's earlier token and PIN. */
function startSession(path, body) {
  return async (dispatch, getState, { adapters, api, pendingCloses }) => {
    const { token, user } = await api.post(path, body);
    // Open screens must not outlive the session that they read from.
    if (getState().activeUserId === user.id) dispatch(phoneLocked());
    await pendingCloses.get(user.id);
    await dispatch(queueRevocation(user.id));
    await dispatch(deletePin(user.id));
    await adapters.secureStorage.setItem(getTokenKey(user.id), token);
    await dispatch(openSession(user.id, token));
    dispatch(accountSignedIn({ userId: user.id, name: user.name, email: user.email }));
    dispatch(sendRevocations());
  };
}

export const signIn = (credentials) => startSession('/auth/login', credentials);
export const signUp = (profile) => startSession('/auth/signup', profile);
export const resetPassword = (fields) => startSession('/auth/password-reset/confirm', fields);

export function requestPasswordReset(email) {
  return (dispatch, getState, { api }) => api.post('/auth/password-reset', { email });
}

/** Signs out at once, offline too. The server's session is revoked when the API can be reached. */
export function signOut(userId) {
  return async (dispatch) => {
    await dispatch(queueRevocation(userId));
    await dispatch(closeSession(userId));
    dispatch(sendRevocations());
  };
}

/** Deletes the account on the server, then its session, SQLite file and photos on this phone. */
export function deleteAccount(userId, password) {
  return async (dispatch, getState, { adapters, sessions }) => {
    await sessions.get(userId).services.api.delete('/me', { password });
    await dispatch(closeSession(userId));
    await deleteAccountData(adapters, userId);
    dispatch(accountDataDeleted(userId));
  };
}
