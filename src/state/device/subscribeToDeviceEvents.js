import { BACKGROUND_LOCK_DELAY_MS } from '@prumo/domain/accounts';
import { HOUR_MS } from '@prumo/domain/time';
import { checkSignedOutEvidence } from './retentionThunks';
import { sendRevocations } from './revocationThunks';
import { deviceLocked, selectActiveAccountHasPin } from './slice';

const EVIDENCE_CHECK_INTERVAL_MS = HOUR_MS;

/**
 * Retries queued revocations, checks the evidence of signed-out accounts, saves the clock's minimum time and locks an
 * account that was left open. Returns the unsubscribe function.
 */
export default function subscribeToDeviceEvents({ adapters, correctedClock }, { dispatch, getState }) {
  const { appState, clock, connectivity } = adapters;
  let backgroundStartedAt = null;
  let checkTimer = null;

  function checkEvidence() {
    clock.clearTimeout(checkTimer);
    checkTimer = clock.setTimeout(checkEvidence, EVIDENCE_CHECK_INTERVAL_MS);
    dispatch(checkSignedOutEvidence());
  }

  function contactServer() {
    dispatch(sendRevocations());
    checkEvidence();
  }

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
    appState.subscribe((isForeground) => isForeground && contactServer()),
    connectivity.subscribe((isConnected) => isConnected && contactServer()),
    () => clock.clearTimeout(checkTimer),
  ];
  checkEvidence();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
