import createApiClient from '../../api/createApiClient';
import { reportUnexpectedError } from '../../utils/AppError';
import { eraseAccount, isAccountDeletedError } from './removalThunks';
import { getRevocationKey, getTokenKey } from './secureKeys';
import { revocationCompleted, revocationQueued } from './slice';

/** Keeps a copy of the account's token, if it has one, until the server has revoked it. */
export function queueRevocation(userId) {
  return async (dispatch, getState, { adapters: { crypto, secureStorage } }) => {
    const token = await secureStorage.getItem(getTokenKey(userId));
    if (!token) return;

    const revocationId = crypto.createUuid();
    await secureStorage.setItem(getRevocationKey(revocationId), token);
    dispatch(revocationQueued(revocationId));
  };
}

function sendRevocation(revocationId) {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    const token = await adapters.secureStorage.getItem(getRevocationKey(revocationId));
    try {
      await createApiClient({ adapters, correctedClock, token }).post('/auth/logout');
    } catch (error) {
      // A 401 means that the session has already ended.
      if (error.status !== 401) throw error;
      if (isAccountDeletedError(error)) await dispatch(eraseAccount(error.details.userId));
    }
    await adapters.secureStorage.removeItem(getRevocationKey(revocationId));
    dispatch(revocationCompleted(revocationId));
  };
}

/** Revokes the queued tokens. It never rejects: a token that fails stays queued for the next call. */
export function sendRevocations() {
  return (dispatch, getState, { adapters }) =>
    Promise.all(
      getState().revocationIds.map((revocationId) =>
        dispatch(sendRevocation(revocationId)).catch((error) => reportUnexpectedError(adapters, error)),
      ),
    );
}
