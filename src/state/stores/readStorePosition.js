import { isUsableStoreFix } from '@prumo/domain/stores';
import AppError from '../../utils/AppError';
import { LOCATION_TIMEOUT_MS } from '../checklists/locationSlice';

async function waitForUsableFix({ clock, location }, correctedClock) {
  // A fix carries either the device's time or true GPS time, which differ when the device's clock is wrong.
  const getNowMs = () => Math.min(clock.now().getTime(), correctedClock.now().getTime());
  let timer;
  let pendingStop;
  try {
    return await new Promise((resolve, reject) => {
      timer = clock.setTimeout(
        () => reject(new AppError('position_timeout', `No usable fix arrived within ${LOCATION_TIMEOUT_MS} ms`)),
        LOCATION_TIMEOUT_MS,
      );
      pendingStop = location
        .watchPosition((fix) => isUsableStoreFix(fix, getNowMs()) && resolve(fix))
        .catch((error) => reject(new AppError('position_unavailable', `watchPosition failed: ${error.message}`)));
    });
  } finally {
    clock.clearTimeout(timer);
    // Not awaited, because watchPosition itself can outlast the timeout.
    pendingStop.then((stopWatching) => stopWatching?.());
  }
}

/** Returns a fix of the device, or throws `position_denied`, `position_unavailable` or `position_timeout`. */
export default function readStorePosition() {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    const permission = await adapters.location.requestPermission();
    if (permission !== 'granted') throw new AppError('position_denied', `The location permission is ${permission}`);

    return waitForUsableFix(adapters, correctedClock);
  };
}
