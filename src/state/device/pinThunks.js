// A PIN has too few digits for any hash to resist guessing. Secure storage and the failure limit protect it.
import { MAX_PIN_FAILURE_COUNT } from '@prumo/domain/accounts';
import AppError from '../../utils/AppError';
import { getPinKey } from './secureKeys';
import { accountUnlocked, pinStatusChanged } from './slice';

const computePinHash = (adapters, salt, pin) => adapters.crypto.computeSha256(`${salt}:${pin}`);
const readPinRecord = async (adapters, userId) => JSON.parse(await adapters.secureStorage.getItem(getPinKey(userId)));

async function writePinRecord(adapters, userId, record) {
  try {
    await adapters.secureStorage.setItem(getPinKey(userId), JSON.stringify(record));
  } catch (error) {
    throw new AppError('storage_failed', `The PIN record could not be saved: ${error.message}`);
  }
}

export function savePin(userId, pin) {
  return async (dispatch, getState, { adapters }) => {
    const salt = adapters.crypto.createUuid();
    await writePinRecord(adapters, userId, { salt, hash: await computePinHash(adapters, salt, pin), failureCount: 0 });
    dispatch(pinStatusChanged({ userId, pinStatus: 'set' }));
  };
}

export function deletePin(userId) {
  return async (dispatch, getState, { adapters }) => {
    await adapters.secureStorage.removeItem(getPinKey(userId));
    dispatch(pinStatusChanged({ userId, pinStatus: 'none' }));
  };
}

/** Rejects with `wrong_pin`, or with `pin_blocked` once MAX_PIN_FAILURE_COUNT consecutive attempts have failed. */
export function verifyPin(userId, pin) {
  return async (dispatch, getState, { adapters }) => {
    const record = await readPinRecord(adapters, userId);
    if (record && record.failureCount < MAX_PIN_FAILURE_COUNT) {
      // The attempt is counted before the comparison, so that ending the process cannot undo a failure.
      const failureCount = record.failureCount + 1;
      await writePinRecord(adapters, userId, { ...record, failureCount });
      if ((await computePinHash(adapters, record.salt, pin)) === record.hash) {
        await writePinRecord(adapters, userId, { ...record, failureCount: 0 });
        return;
      }

      const remainingCount = MAX_PIN_FAILURE_COUNT - failureCount;
      if (remainingCount > 0) throw new AppError('wrong_pin', 'pin is incorrect', { details: { remainingCount } });
    }

    dispatch(pinStatusChanged({ userId, pinStatus: 'blocked' }));
    throw new AppError('pin_blocked', `pin is blocked after ${MAX_PIN_FAILURE_COUNT} failed attempts`);
  };
}

export function unlockAccount(userId, pin) {
  return async (dispatch) => {
    await dispatch(verifyPin(userId, pin));
    dispatch(accountUnlocked(userId));
  };
}
