import { isClockSkewed, MINUTE_MS } from '@prumo/domain/time';

const OFFSET_TOLERANCE_MS = 1000;
// Each change of the saved minimum time is a write to preference storage.
const SAVE_RESOLUTION_MS = MINUTE_MS;

/**
 * Builds the app's clock: the device's time plus the last measured offset from the server's. The minimum time is the
 * last server time, advanced by the monotonic clock. It replaces a reading that is more than 5 minutes before it.
 * `savedState` keeps the offset and the minimum time, which is null until the first response, across restarts.
 */
export default function createCorrectedClock(deviceClock, savedState) {
  // The monotonic reading at which the minimum time equals the saved one.
  let baseMonotonicMs = deviceClock.getMonotonicMs();
  let isOffsetConfirmed = false;

  function getMinimumTimeMs() {
    const savedTimeMs = savedState.getMinimumTimeMs();
    return savedTimeMs && Math.floor(savedTimeMs + deviceClock.getMonotonicMs() - baseMonotonicMs);
  }

  function saveMinimumTime(timeMs = getMinimumTimeMs()) {
    baseMonotonicMs = deviceClock.getMonotonicMs();
    savedState.setMinimumTimeMs(timeMs);
  }

  const getOffsetTimeMs = () => deviceClock.now().getTime() + savedState.getOffsetMs();
  const isRolledBack = () => isClockSkewed(Math.max(0, (getMinimumTimeMs() ?? 0) - getOffsetTimeMs()));
  const now = () => new Date(isRolledBack() ? getMinimumTimeMs() : getOffsetTimeMs());

  return {
    now,
    isRolledBack,
    /** Returns what `now` adds to the device's time. */
    getOffsetMs: () => (isRolledBack() ? now() - deviceClock.now() : savedState.getOffsetMs()),

    /** Makes the smallest change to the offset that puts `serverTime` between the request's `sentAt` and now. */
    recordServerTime(serverTime, sentAt) {
      const serverTimeMs = Date.parse(serverTime);
      const unsavedMs = serverTimeMs - (savedState.getMinimumTimeMs() ?? 0);
      if (Math.abs(unsavedMs) > SAVE_RESOLUTION_MS) saveMinimumTime(serverTimeMs);
      else baseMonotonicMs = deviceClock.getMonotonicMs() - unsavedMs;

      const maxOffsetMs = serverTimeMs - sentAt.getTime();
      const minOffsetMs = serverTimeMs - deviceClock.now().getTime();
      const offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, savedState.getOffsetMs()));
      if (Math.abs(offsetMs - savedState.getOffsetMs()) > OFFSET_TOLERANCE_MS) savedState.setOffsetMs(offsetMs);
      isOffsetConfirmed = true;
    },

    /** In the background, the system can end the process, and the user can change the clock after any response. */
    recordAppStateChange() {
      saveMinimumTime();
      isOffsetConfirmed = false;
    },

    /** Returns an answer's time and what is known about it, and saves the minimum time so that no later one is lower. */
    takeAnswerTimestamp() {
      saveMinimumTime();
      return {
        answeredAt: now().toISOString(),
        isClockRolledBack: isRolledBack(),
        isClockUnconfirmed: !isOffsetConfirmed && isClockSkewed(savedState.getOffsetMs()),
      };
    },
  };
}
