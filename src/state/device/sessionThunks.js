import { reportUnexpectedError } from '../../utils/AppError';
import createSession from '../createSession';
import { accountSignedIn, accountSignedOut } from './slice';

const getTokenKey = (userId) => `token.${userId}`;

/** Ends the account's session on this phone. Its SQLite file and photos stay for its next sign-in. */
export function closeSession(userId) {
  return async (dispatch, getState, { adapters, sessions }) => {
    const session = sessions.get(userId);
    dispatch(accountSignedOut(userId));
    sessions.delete(userId);
    await adapters.secureStorage.removeItem(getTokenKey(userId));
    await session?.close();
  };
}

function openSession(userId, token) {
  return async (dispatch, getState, { adapters, clock, sessions }) => {
    let session = null;
    function handleUnauthorized() {
      // A late 401 for a replaced token must not end the newer session.
      if (sessions.get(userId) === session) dispatch(closeSession(userId)).catch(adapters.crashReporter.recordError);
    }

    await sessions.get(userId)?.close();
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

function startSession({ token, user }) {
  return async (dispatch, getState, { adapters }) => {
    await adapters.secureStorage.setItem(getTokenKey(user.id), token);
    await dispatch(openSession(user.id, token));
    dispatch(accountSignedIn({ userId: user.id, name: user.name, email: user.email }));
  };
}

export function signIn(credentials) {
  return async (dispatch, getState, { api }) => dispatch(startSession(await api.post('/auth/login', credentials)));
}

export function signUp(profile) {
  return async (dispatch, getState, { api }) => dispatch(startSession(await api.post('/auth/signup', profile)));
}

/** Signs out at once, offline too. The server's session is revoked if the request gets through. */
export function signOut(userId) {
  return async (dispatch, getState, { adapters, sessions }) => {
    const { api } = sessions.get(userId).services;
    api.post('/auth/logout').catch((error) => reportUnexpectedError(adapters, error));
    await dispatch(closeSession(userId));
  };
}
