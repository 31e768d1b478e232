import { DAY_MS, isClockSkewed, MINUTE_MS } from '@prumo/domain/time';

const OFFSET_TOLERANCE_MS = 1000;
// The time spent in system settings, and the precision of a clock that is set by hand.
const CORRECTION_TOLERANCE_MS = 2 * MINUTE_MS;
// A phone is assumed not to go unused for longer, so a larger jump of its clock is not elapsed time.
const MAX_IDLE_MS = 30 * DAY_MS;
// Each change of checkedAtMs is a write to preference storage.
const CHECK_RESOLUTION_MS = 10_000;

/** Tells whether a device clock with `offsetMs`, whose reading then changed by `elapsedMs`, has been corrected. */
function isCorrection(offsetMs, elapsedMs) {
  if (offsetMs < 0) return elapsedMs < 0;
  const idleMs = elapsedMs - offsetMs;
  return idleMs >= -CORRECTION_TOLERANCE_MS && (idleMs <= CORRECTION_TOLERANCE_MS || offsetMs > MAX_IDLE_MS);
}

/**
 * Builds the app's clock: the device's time plus the last measured offset from the server's.
 * `checkedAtMs` is the last reading of a wrong device clock, or null. Like the offset, it must outlive the process.
 */
export default function createCorrectedClock(
  deviceClock,
  { getOffsetMs, setOffsetMs, getCheckedAtMs, setCheckedAtMs },
) {
  function recordDeviceTime() {
    const nowMs = deviceClock.now().getTime();
    if (isClockSkewed(getOffsetMs()) && Math.abs(nowMs - getCheckedAtMs()) > CHECK_RESOLUTION_MS) setCheckedAtMs(nowMs);
  }

  return {
    getOffsetMs,
    now: () => new Date(deviceClock.now().getTime() + getOffsetMs()),

    /** Makes the smallest change to the offset that puts `serverTime` between the request's `sentAt` and now. */
    recordServerTime(serverTime, sentAt) {
      const maxOffsetMs = Date.parse(serverTime) - sentAt.getTime();
      const minOffsetMs = Date.parse(serverTime) - deviceClock.now().getTime();
      const offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, getOffsetMs()));
      if (Math.abs(offsetMs - getOffsetMs()) > OFFSET_TOLERANCE_MS) setOffsetMs(offsetMs);
      recordDeviceTime();
    },

    /** Drops the offset of a wrong device clock that was corrected while the app was closed or in the background. */
    detectCorrection() {
      const wasWrong = isClockSkewed(getOffsetMs()) && getCheckedAtMs() !== null;
      if (wasWrong && isCorrection(getOffsetMs(), deviceClock.now() - getCheckedAtMs())) setOffsetMs(0);
      recordDeviceTime();
    },

    recordDeviceTime,
  };
}
