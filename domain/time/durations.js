export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

/** Returns the ISO instant `durationMs` after `instant`, which is a Date or an ISO string. */
export function addMilliseconds(instant, durationMs) {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}

/** Tells whether a device clock that differs from the server's by `offsetMs` counts as wrong. */
export function isClockSkewed(offsetMs) {
  return Math.abs(offsetMs) > MAX_CLOCK_OFFSET_MS;
}

/**
 * Returns when a user acted, as an ISO instant: the device's `claimedAt`, which is optional, but neither before
 * `earliestAt` nor after `receivedAt`.
 */
export function clampDeviceTime(claimedAt, { earliestAt, receivedAt }) {
  if (!claimedAt) return receivedAt;
  const actedAt = claimedAt < earliestAt ? earliestAt : claimedAt;
  return actedAt > receivedAt ? receivedAt : actedAt;
}
