// How edits of schedules and stores, and managers' actions, change a stored run. Each function returns the new run.
import { addDays, addMilliseconds, getInstant, getLocalDate, HOUR_MS, MINUTE_MS } from '../time/index.js';
import { getAssignee, getAssigneeKey } from './assignees.js';
import { buildRunWindow, getEndOfDay, isScheduledOn } from './runs.js';

/**
 * Applies `schedule`, saved at `now`. Only an unanswered run whose window has not opened changes. It keeps its window
 * if the new one is already due, and keeps a manager's extension or reassignment. A run that no longer applies is
 * cancelled rather than deleted, because a device may hold unsent answers for it.
 */
export function rescheduleRun(run, schedule, store, now) {
  const hasOpened = run.startAt <= now && !run.cancelledAt;
  if (run.startedAt || hasOpened) return run;
  if (!isScheduledOn(schedule, store, run.date)) return { ...run, cancelledAt: run.cancelledAt ?? now };

  const window = buildRunWindow(schedule, run.date, store.timezone);
  const isWindowAhead = window.dueAt > now;
  if (run.cancelledAt && !isWindowAhead) return run;
  return {
    ...run,
    templateId: schedule.templateId,
    cancelledAt: null,
    ...(isWindowAhead && !run.originalDueAt && window),
    ...(!run.previousAssignees && getAssignee(schedule)),
  };
}

export function isExcusedByClosure(run) {
  return Boolean(run.excusedAt) && !run.excuseReason;
}

/** Excuses a scheduled, unfinished run on a date when `store` is closed. Opening that date withdraws the excuse. */
export function applyClosedDates(run, store, now) {
  if (!run.scheduleId || run.finishedAt) return run;
  const isClosed = store.closedDates.includes(run.date) || (Boolean(store.deletedAt) && run.dueAt > store.deletedAt);
  if (isClosed) return run.excusedAt ? run : { ...run, excusedAt: now };
  return isExcusedByClosure(run) ? { ...run, excusedAt: null } : run;
}

const getExtensionLimit = (run) => getEndOfDay(addDays(run.date, 1), run.timezone);

/** Tells whether `dueAt` is after the run's due time, and no later than the day after its date. */
export function isValidExtension(run, dueAt) {
  return dueAt > run.dueAt && dueAt < getExtensionLimit(run);
}

/** Returns an hour after `now` or the due time, whichever is later, but at most the last minute that is valid. */
export function getSuggestedDueAt(run, now) {
  const hourLaterAt = addMilliseconds(now > run.dueAt ? now : run.dueAt, HOUR_MS);
  const lastValidAt = addMilliseconds(getExtensionLimit(run), -MINUTE_MS);
  return hourLaterAt < lastValidAt ? hourLaterAt : lastValidAt;
}

/** Tells whether any time after `now` is a valid extension. */
export function canExtendRun(run, now) {
  const dueAt = getSuggestedDueAt(run, now);
  return dueAt > now && isValidExtension(run, dueAt);
}

/** Returns the first instant after the run's due time, today or later, at which the store's clocks show `dueTime`. */
export function getExtendedDueAt({ dueAt, timezone }, dueTime, now) {
  const dueDate = getLocalDate(dueAt > now ? dueAt : now, timezone);
  const sameDayInstant = getInstant(dueDate, dueTime, timezone);
  return sameDayInstant > dueAt ? sameDayInstant : getInstant(addDays(dueDate, 1), dueTime, timezone);
}

export function applyExtension(run, dueAt) {
  if (dueAt <= run.dueAt) return run;
  const missedAt = getEndOfDay(getLocalDate(dueAt, run.timezone), run.timezone);
  return { ...run, dueAt, missedAt, originalDueAt: run.originalDueAt ?? run.dueAt, replacedDueAt: null };
}

/** The run remembers its previous assignees, whose devices may hold unsent answers. */
export function applyReassignment(run, assignee) {
  if (getAssigneeKey(assignee) === getAssigneeKey(run)) return run;
  const previousAssignees = [...new Set([...(run.previousAssignees ?? []), getAssigneeKey(run)])];
  return { ...run, ...getAssignee(assignee), previousAssignees };
}
