import { v5 as createNameBasedUuid } from 'uuid';
import { KITCHEN_ROLES } from '../access/index.js';
import { addDays, getInstant, getLocalDate } from '../time/index.js';
import { getAssignee } from './assignees.js';
import { isRecurringOn } from './recurrence.js';

// Stored run ids depend on this value. It must never change.
const RUN_ID_NAMESPACE = '6f1c2a52-8f0b-4a53-9d0e-5b7d3c9e41a7';

export function deriveRunId(scheduleId, date) {
  return createNameBasedUuid(`${scheduleId}/${date}`, RUN_ID_NAMESPACE);
}

export function getEndOfDay(date, timezone) {
  return getInstant(addDays(date, 1), '00:00', timezone);
}

/** Returns a run's instants for a window on `date`. A `dueTime` that is not after `startTime` is on the next day. */
export function buildRunWindow({ startTime, dueTime }, date, timezone) {
  const dueDate = dueTime <= startTime ? addDays(date, 1) : date;
  return {
    timezone,
    startAt: getInstant(date, startTime, timezone),
    dueAt: getInstant(dueDate, dueTime, timezone),
    missedAt: getEndOfDay(dueDate, timezone),
  };
}

export function buildScheduledRun(schedule, { timezone }, date) {
  return {
    id: deriveRunId(schedule.id, date),
    scheduleId: schedule.id,
    storeId: schedule.storeId,
    templateId: schedule.templateId,
    ...getAssignee(schedule),
    date,
    ...buildRunWindow(schedule, date, timezone),
  };
}

/** Builds a run that `assigneeId` starts without a schedule. It lasts for all of `date`. */
export function buildUnscheduledRun({ id, templateId, assigneeId, date }, store) {
  const endOfDay = getEndOfDay(date, store.timezone);
  return {
    id,
    scheduleId: null,
    storeId: store.id,
    templateId,
    assigneeId,
    assigneeRole: null,
    date,
    timezone: store.timezone,
    startAt: getInstant(date, '00:00', store.timezone),
    dueAt: endOfDay,
    missedAt: endOfDay,
  };
}

/** Tells whether a member with `role` can start `template` without a schedule. */
export function canStartUnscheduled({ allowUnscheduled, unscheduledRoles = KITCHEN_ROLES }, role) {
  return Boolean(allowUnscheduled) && unscheduledRoles.includes(role);
}

export function isScheduledOn(schedule, store, date) {
  return schedule.active && !schedule.deletedAt && !store.deletedAt && isRecurringOn(schedule, date);
}

/**
 * Lists the runs of `schedule` from `fromDate` to `toDate`, without those on closed dates and those that were already
 * due when it was saved.
 */
export function listScheduledRuns(schedule, store, fromDate, toDate) {
  const savedDate = getLocalDate(schedule.savedAt, store.timezone);
  const runs = [];
  for (let date = fromDate > savedDate ? fromDate : savedDate; date <= toDate; date = addDays(date, 1)) {
    if (isScheduledOn(schedule, store, date) && !store.closedDates.includes(date)) {
      runs.push(buildScheduledRun(schedule, store, date));
    }
  }
  return runs.filter((run) => run.dueAt > schedule.savedAt);
}
