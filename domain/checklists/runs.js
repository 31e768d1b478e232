import { v5 as createNameBasedUuid } from 'uuid';
import { KITCHEN_ROLES } from '../access/index.js';
import { addDays, getInstant, getLocalDate, getWeekday } from '../time/index.js';

export const RUN_STATUSES = ['pending', 'in_progress', 'done', 'late', 'missed'];

// Stored run ids depend on this value. It must never change.
const RUN_ID_NAMESPACE = '6f1c2a52-8f0b-4a53-9d0e-5b7d3c9e41a7';

export function deriveRunId(scheduleId, date) {
  return createNameBasedUuid(`${scheduleId}/${date}`, RUN_ID_NAMESPACE);
}

const getEndOfDay = (date, timezone) => getInstant(addDays(date, 1), '00:00', timezone);

/** Builds the run of `schedule` on `date`. A `dueTime` that is not after `startTime` is on the next day. */
export function buildScheduledRun(schedule, { timezone }, date) {
  const dueDate = schedule.dueTime <= schedule.startTime ? addDays(date, 1) : date;
  return {
    id: deriveRunId(schedule.id, date),
    scheduleId: schedule.id,
    storeId: schedule.storeId,
    templateId: schedule.templateId,
    assigneeId: schedule.assigneeId,
    assigneeRole: schedule.assigneeRole,
    date,
    startAt: getInstant(date, schedule.startTime, timezone),
    dueAt: getInstant(dueDate, schedule.dueTime, timezone),
    missedAt: getEndOfDay(dueDate, timezone),
  };
}

/** Builds a run that `assigneeId` starts without a schedule. It is due at the end of `date`. */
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
    startAt: getInstant(date, '00:00', store.timezone),
    dueAt: endOfDay,
    missedAt: endOfDay,
  };
}

/** Tells whether a member with `role` can start `template` without a schedule. */
export function canStartUnscheduled({ allowUnscheduled, unscheduledRoles = KITCHEN_ROLES }, role) {
  return Boolean(allowUnscheduled) && unscheduledRoles.includes(role);
}

/** Tells whether `schedule` is active on the weekday of `date` and the store is open that day. */
export function isScheduledOn(schedule, store, date) {
  const isEnabled = schedule.active && !schedule.deletedAt && !store.deletedAt;
  return isEnabled && schedule.weekdays.includes(getWeekday(date)) && !store.closedDates.includes(date);
}

/** Lists the runs of `schedule` from `fromDate` to `toDate`, without those that were already due when it was saved. */
export function listScheduledRuns(schedule, store, fromDate, toDate) {
  const savedDate = getLocalDate(schedule.savedAt, store.timezone);
  const runs = [];
  for (let date = fromDate > savedDate ? fromDate : savedDate; date <= toDate; date = addDays(date, 1)) {
    if (isScheduledOn(schedule, store, date)) runs.push(buildScheduledRun(schedule, store, date));
  }
  return runs.filter((run) => run.dueAt > schedule.savedAt);
}

/** Returns the status of `run` at the ISO instant `now`. The SQL function run_status must agree with this one. */
export function getRunStatus(run, now) {
  if (run.finishedAt) return 'done';
  if (now >= run.missedAt) return 'missed';
  if (now > run.dueAt) return 'late';
  return run.startedAt ? 'in_progress' : 'pending';
}

export function isFinishedLate(run) {
  return Boolean(run.finishedAt) && run.finishedAt > run.dueAt;
}

export function addRunStatus(run, now) {
  return { ...run, status: getRunStatus(run, now), finishedLate: isFinishedLate(run) };
}

/** Tells whether a run or schedule is assigned to `member` or to their role. */
export function isAssignedTo({ assigneeId, assigneeRole }, member) {
  return assigneeId === member.userId || assigneeRole === member.role;
}
