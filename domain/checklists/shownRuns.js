// An offline device can show a run under values that its schedule no longer has. A schedule keeps those values in
// `replacedVersions`, each `{startTime, dueTime, timezone, assigneeKey, replacedAt}`, oldest first.
import { listFieldChanges } from '../collections/index.js';
import { addDays, addMilliseconds, DAY_MS, getLocalDate } from '../time/index.js';
import { getAssigneeKey, isAssignedTo, parseAssigneeKey } from './assignees.js';
import { applyExtension } from './runChanges.js';
import { buildRunWindow } from './runs.js';

const MAX_VERSION_COUNT = 20;
const MAX_VERSION_AGE_MS = 7 * DAY_MS;
// Longer than MAX_VERSION_AGE_MS, because an answer past this limit is rejected.
const FORMER_ASSIGNEE_DAY_COUNT = 30;

export function buildScheduleVersion(schedule, { timezone }) {
  return { startTime: schedule.startTime, dueTime: schedule.dueTime, timezone, assigneeKey: getAssigneeKey(schedule) };
}

/** Returns `replacedVersions` after a schedule went from `previousVersion` to `version` at `now`. */
export function addReplacedVersion(replacedVersions, { previousVersion, version, now }) {
  const isDifferent = (otherVersion) => listFieldChanges(otherVersion, previousVersion).length > 0;
  if (!isDifferent(version)) return replacedVersions;
  return [...replacedVersions.filter(isDifferent), { ...previousVersion, replacedAt: now }].slice(-MAX_VERSION_COUNT);
}

/** Lists the versions of `schedule` that were replaced less than 7 days before the start of `run`, or after it. */
function listRecentVersions(schedule, run) {
  return schedule.replacedVersions.filter(
    ({ replacedAt }) => replacedAt > addMilliseconds(run.startAt, -MAX_VERSION_AGE_MS),
  );
}

export function isRecentAssignee(schedule, run, assignee) {
  return listRecentVersions(schedule, run).some(({ assigneeKey }) => assigneeKey === getAssigneeKey(assignee));
}

/** Tells whether `schedule` is assigned to `member`, or was until at most 30 days before `date`. */
export function isScheduleAssignee(schedule, member, date) {
  const formerAssignees = schedule.replacedVersions
    .filter(
      ({ replacedAt, timezone }) => date <= addDays(getLocalDate(replacedAt, timezone), FORMER_ASSIGNEE_DAY_COUNT),
    )
    .map(({ assigneeKey }) => parseAssigneeKey(assigneeKey));
  return [schedule, ...formerAssignees].some((assignment) => isAssignedTo(assignment, member));
}

/** Returns the window from `startAt` to `dueAt` if a device can have shown it for `run`, and otherwise null. */
export function findShownWindow(schedule, run, { startAt, dueAt }) {
  const windows = listRecentVersions(schedule, run).map((version) =>
    buildRunWindow(version, run.date, version.timezone),
  );
  // A current due time that is after the run's was saved after the run opened. No device shows the run with it.
  const currentWindow = buildRunWindow(schedule, run.date, run.timezone);
  if (currentWindow.dueAt <= (run.replacedDueAt ?? run.dueAt)) windows.push(currentWindow);
  return windows.find((window) => window.startAt === startAt && window.dueAt === dueAt) ?? null;
}

/**
 * Gives `run` the window that a device showed while it was answered, and keeps the server's own due time in
 * `replacedDueAt` if that differs. A manager's later due time stays.
 */
export function applyShownWindow(run, window) {
  const serverDueAt = run.replacedDueAt ?? run.dueAt;
  const replacedDueAt = window.dueAt === serverDueAt ? null : serverDueAt;
  const shownRun = { ...run, ...window, originalDueAt: null, replacedDueAt };
  return run.originalDueAt ? applyExtension(shownRun, run.dueAt) : shownRun;
}
