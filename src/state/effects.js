import { cps } from 'redux-saga/effects';

/** Like redux-saga's `delay`, on the clock adapter's timers. */
export function delayOnClock({ adapters: { clock } }, delayMs) {
  return cps((callback) => {
    const timer = clock.setTimeout(() => callback(null, true), delayMs);
    callback.cancel = () => clock.clearTimeout(timer);
  });
}
