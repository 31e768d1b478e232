import { call, cps, putResolve } from 'redux-saga/effects';
import { reportUnexpectedError } from '../utils/AppError';

/** Like redux-saga's `delay`, on the clock adapter's timers. */
export function delayOnClock({ adapters: { clock } }, delayMs) {
  return cps((callback) => {
    const timer = clock.setTimeout(() => callback(null, true), delayMs);
    callback.cancel = () => clock.clearTimeout(timer);
  });
}

/** Like `putResolve`, but a failure of `thunk`, such as on a full disk, does not end the saga. */
export function putSafely({ adapters }, thunk) {
  return call(function* runThunk() {
    try {
      yield putResolve(thunk);
    } catch (error) {
      reportUnexpectedError(adapters, error);
    }
  });
}
