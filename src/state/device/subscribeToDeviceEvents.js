import { BACKGROUND_LOCK_DELAY_MS } from '@prumo/domain/accounts';
import { sendRevocations } from './revocationThunks';
import { deviceLocked, selectActiveAccountHasPin } from './slice';

/**
 * Retries queued revocations, saves the clock's minimum time and locks an account that was left open.
 * Returns the unsubscribe function.
 */
export default function subscribeToDeviceEvents({ adapters, correctedClock }, { dispatch, getState }) {
  const { appState, clock, connectivity } = adapters;
  let backgroundStartedAt = null;

  function lockAfterBackground(isForeground) {
    if (!isForeground) {
      backgroundStartedAt ??= clock.now();
      return;
    }
    // The absolute value covers a device clock that was set back.
    const backgroundMs = backgroundStartedAt ? Math.abs(clock.now() - backgroundStartedAt) : 0;
    backgroundStartedAt = null;
    if (backgroundMs >= BACKGROUND_LOCK_DELAY_MS && selectActiveAccountHasPin(getState())) dispatch(deviceLocked());
  }

  const unsubscribers = [
    appState.subscribe(correctedClock.recordAppStateChange),
    appState.subscribe(lockAfterBackground),
    appState.subscribe((isForeground) => isForeground && dispatch(sendRevocations())),
    connectivity.subscribe((isConnected) => isConnected && dispatch(sendRevocations())),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
