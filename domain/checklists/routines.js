// A routine has one schedule per store and window. A schedule's value that differs from the routine's is the store's own.
import { v5 as createNameBasedUuid } from 'uuid';
import { groupBy, listFieldChanges, pickFields } from '../collections/index.js';
import { getAssignee, getAssigneeKey } from './assignees.js';
import { hasCommonDay } from './recurrence.js';
import { formatWindow, isSameWindow } from './windows.js';

// Stored schedule ids depend on this value. It must never change.
const SCHEDULE_ID_NAMESPACE = '0b9d6e3c-57a1-4c8e-a4f2-1d7e8c60b935';

/** The fields of a routine's schedules that no store can set for itself. */
export const INHERITED_FIELD_NAMES = ['templateId', 'weekdays', 'monthDay', 'monthInterval', 'startDate', 'active'];

export function deriveScheduleId(routineId, storeId, windowId) {
  return createNameBasedUuid(`${routineId}/${storeId}/${windowId}`, SCHEDULE_ID_NAMESPACE);
}

export function isStoreInRoutine({ storeIds }, storeId) {
  return storeIds === null || storeIds.includes(storeId);
}

/** Tells whether `member` can edit, pause or delete `routine`, whose `storeIds` are not restricted to their scope. */
export function canEditRoutine(member, { isOwnerRoutine, storeIds }) {
  if (member.role === 'owner') return true;
  return !isOwnerRoutine && storeIds !== null && storeIds.every((storeId) => member.storeIds.includes(storeId));
}

export function hasOwnAssignee(schedule, routine) {
  return getAssigneeKey(schedule) !== routine.assigneeRole;
}

export function hasOwnTimes(schedule, routine) {
  return routine.windows.some((window) => window.id === schedule.windowId && !isSameWindow(window, schedule));
}

/** Lists those of `schedules` that belong to `routine` in `storeId`, in the order of its windows. */
export function listStoreSchedules(routine, storeId, schedules) {
  const storeSchedules = schedules.filter(
    (schedule) => schedule.routineId === routine.id && schedule.storeId === storeId,
  );
  return routine.windows.flatMap((window) => storeSchedules.filter((schedule) => schedule.windowId === window.id));
}

/** Two people, or two roles, can each have a run of their own. A role's run includes any one person's. */
function hasCommonAssignee(left, right) {
  return Boolean(left.assigneeId) !== Boolean(right.assigneeId) || getAssigneeKey(left) === getAssigneeKey(right);
}

/** Tells whether `window` of `routine` asks for all that the standalone `schedule` does. */
function isCoveredBy(schedule, routine, window) {
  return (
    schedule.templateId === routine.templateId &&
    isSameWindow(schedule, window) &&
    hasCommonAssignee(schedule, routine) &&
    schedule.weekdays.every((weekday) => routine.weekdays.includes(weekday))
  );
}

/** With `adoptSchedules`, a window takes over the standalone schedule that has its id, or else one that it covers. */
function findWindowSchedule(storeSchedules, routine, window) {
  const schedule = storeSchedules.find(({ routineId, windowId }) => routineId === routine.id && windowId === window.id);
  if (schedule || !routine.adoptSchedules) return schedule;

  const candidates = storeSchedules.filter(({ routineId, deletedAt }) => !routineId && !deletedAt);
  const hasWindowId = ({ id }) => routine.windows.some((otherWindow) => otherWindow.id === id);
  return (
    candidates.find(({ id }) => id === window.id) ??
    candidates.find((candidate) => !hasWindowId(candidate) && isCoveredBy(candidate, routine, window))
  );
}

/** Returns a schedule with the assignee that all of a store's rounds share, whom a new round then gets too. */
function findSharedAssignment(storeSchedules, routine) {
  const schedules = storeSchedules.filter(({ routineId, deletedAt }) => routineId === routine.id && !deletedAt);
  return new Set(schedules.map(getAssigneeKey)).size === 1 ? schedules[0] : null;
}

function resolveAssignee(schedule, routine, previousRoutine) {
  if (routine.assigneeId) return { assigneeId: routine.assigneeId, assigneeRole: null };
  const isOwn = schedule?.routineId ? hasOwnAssignee(schedule, previousRoutine) : Boolean(schedule?.assigneeId);
  return getAssignee(isOwn && routine.assigneeId === undefined ? schedule : routine);
}

function buildScheduleFields(schedule, window, { routine, previousRoutine, sharedAssignment }) {
  const keepsOwnTimes = routine.allowStoreTimes && schedule?.routineId && hasOwnTimes(schedule, previousRoutine);
  return {
    routineId: routine.id,
    windowId: window.id,
    ...pickFields(routine, INHERITED_FIELD_NAMES),
    ...resolveAssignee(schedule ?? sharedAssignment, routine, previousRoutine),
    ...pickFields(keepsOwnTimes ? schedule : window, ['startTime', 'dueTime']),
    deletedAt: null,
  };
}

/**
 * Lists the schedules that saving `routine` for `storeIds` at `now` creates, changes or deletes. `schedules` are the
 * stored ones. `routine.assigneeId` sets the own assignee of each store: null clears it and undefined keeps it.
 */
export function listScheduleChanges({ routine, previousRoutine, storeIds, schedules, now }) {
  const schedulesByStoreId = groupBy(schedules, (schedule) => schedule.storeId);
  const unusedSchedules = new Set(
    schedules.filter(({ routineId, deletedAt }) => routineId === routine.id && !deletedAt),
  );
  const changedSchedules = [];
  for (const storeId of storeIds) {
    const storeSchedules = schedulesByStoreId.get(storeId) ?? [];
    const context = { routine, previousRoutine, sharedAssignment: findSharedAssignment(storeSchedules, routine) };
    for (const window of routine.windows) {
      const schedule = findWindowSchedule(storeSchedules, routine, window);
      const fields = buildScheduleFields(schedule?.deletedAt ? null : schedule, window, context);
      unusedSchedules.delete(schedule);
      if (!schedule) {
        const id = deriveScheduleId(routine.id, storeId, window.id);
        changedSchedules.push({ id, companyId: routine.companyId, storeId, ...fields, version: 1 });
      } else if (listFieldChanges(schedule, fields).length > 0) {
        changedSchedules.push({ ...schedule, ...fields, version: schedule.version + 1 });
      }
    }
  }
  const deletedSchedules = [...unusedSchedules].map((schedule) => ({ ...schedule, deletedAt: now }));
  return [...changedSchedules, ...deletedSchedules].map((schedule) => ({ ...schedule, savedAt: now }));
}

/** Returns one of the stored `schedules` that asks for the same work as one of `changedSchedules`, or null. */
export function findDuplicateSchedule(changedSchedules, schedules) {
  const isEnabled = (schedule) => schedule.active && !schedule.deletedAt;
  const getWorkKey = (schedule) => `${schedule.storeId}/${schedule.templateId}/${formatWindow(schedule)}`;
  const changedIds = new Set(changedSchedules.map((schedule) => schedule.id));
  const changedByWorkKey = groupBy(changedSchedules.filter(isEnabled), getWorkKey);
  const isDuplicated = (schedule) =>
    changedByWorkKey
      .get(getWorkKey(schedule))
      ?.some((changed) => hasCommonDay(changed, schedule) && hasCommonAssignee(changed, schedule));
  return schedules.filter((schedule) => isEnabled(schedule) && !changedIds.has(schedule.id)).find(isDuplicated) ?? null;
}
