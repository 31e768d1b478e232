import { addMilliseconds, MINUTE_MS } from '../time/index.js';

export const RUN_STATUSES = ['pending', 'in_progress', 'done', 'late', 'missed', 'excused', 'cancelled', 'abandoned'];

const EARLY_TOLERANCE_MS = 15 * MINUTE_MS;
const RECEIPT_TOLERANCE_MS = 15 * MINUTE_MS;

/** Returns the status of `run` at the ISO instant `now`. The SQL function run_status must agree with this one. */
export function getRunStatus(run, now) {
  if (run.finishedAt) return 'done';
  if (run.cancelledAt) return 'cancelled';
  if (run.excusedAt) return 'excused';
  if (now >= run.missedAt) return run.scheduleId ? 'missed' : 'abandoned';
  if (now > run.dueAt) return 'late';
  return run.startedAt ? 'in_progress' : 'pending';
}

/** Tells whether `run` still awaits a finish: it is not finished, cancelled or excused. */
export function isRunOutstanding(run) {
  return !run.finishedAt && !run.cancelledAt && !run.excusedAt;
}

/** Returns the first instant at which an answer to `run` is not early. */
export function getEarliestAnswerTime(run) {
  return addMilliseconds(run.startAt, -EARLY_TOLERANCE_MS);
}

export function isEarlyForRun(run, instant) {
  return Boolean(run.scheduleId) && Date.parse(instant) < Date.parse(run.startAt) - EARLY_TOLERANCE_MS;
}

/**
 * Returns how the finish of `run` counts: `late`, `early`, `unverified` (on time only by the device's clock, or by the
 * due time that it showed) or `on_time`. It is null for an unfinished or unscheduled run. The SQL function finish_timing
 * must agree with this one.
 */
export function getFinishTiming(run) {
  if (!run.finishedAt || !run.scheduleId) return null;
  if (run.finishedAt > run.dueAt) return 'late';
  if (run.hasEarlyAnswer) return 'early';
  const earliestDueAt = run.replacedDueAt && run.replacedDueAt < run.dueAt ? run.replacedDueAt : run.dueAt;
  return Date.parse(run.finishReceivedAt) > Date.parse(earliestDueAt) + RECEIPT_TOLERANCE_MS ? 'unverified' : 'on_time';
}

/** Returns the fields that follow from the instants of `run` at `now`. */
export function computeStatusFields(run, now) {
  const timing = getFinishTiming(run);
  return {
    status: getRunStatus(run, now),
    finishedLate: timing === 'late',
    finishedEarly: timing === 'early',
    isFinishUnverified: timing === 'unverified',
  };
}

export function addRunStatus(run, now) {
  return { ...run, ...computeStatusFields(run, now) };
}
