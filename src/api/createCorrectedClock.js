import { isClockSkewed, MINUTE_MS } from '@prumo/domain/time';

const OFFSET_TOLERANCE_MS = 1000;
// The time spent in system settings, and the precision of a clock that is set by hand.
const CORRECTION_TOLERANCE_MS = 2 * MINUTE_MS;

/** Builds the app's clock: the device's time plus the last measured offset from the server's. */
export default function createCorrectedClock(deviceClock, { getOffsetMs, setOffsetMs }) {
  // The device's time at the last response or foreground change.
  let lastCheckedAt = deviceClock.now();

  return {
    getOffsetMs,
    now: () => new Date(deviceClock.now().getTime() + getOffsetMs()),

    /** Makes the smallest change to the offset that puts `serverTime` between the request's `sentAt` and now. */
    recordServerTime(serverTime, sentAt) {
      lastCheckedAt = deviceClock.now();
      const maxOffsetMs = Date.parse(serverTime) - sentAt.getTime();
      const minOffsetMs = Date.parse(serverTime) - lastCheckedAt.getTime();
      const offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, getOffsetMs()));
      if (Math.abs(offsetMs - getOffsetMs()) > OFFSET_TOLERANCE_MS) setOffsetMs(offsetMs);
    },

    /** Drops the offset of a wrong device clock that, while the app was in the background, went back or moved by it. */
    recordForegroundChange(isForeground) {
      const elapsedMs = deviceClock.now() - lastCheckedAt;
      lastCheckedAt = deviceClock.now();
      const wasCorrected = elapsedMs < 0 || Math.abs(elapsedMs - getOffsetMs()) <= CORRECTION_TOLERANCE_MS;
      if (isForeground && isClockSkewed(getOffsetMs()) && wasCorrected) setOffsetMs(0);
    },
  };
}
