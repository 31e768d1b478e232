import { getRunStatus } from '../checklists/index.js';
import { computePercent } from './ranking.js';

const SECTION_NAMES = ['late', 'missed', 'pending', 'done', 'unscheduled', 'excused'];

/** A store's progress counts today's scheduled runs, and yesterday's overnight ones while they are open. */
export function isCountedToday(run, today, now) {
  const countedStatuses = ['pending', 'in_progress', 'late', ...(run.date === today ? ['done'] : [])];
  return Boolean(run.scheduleId) && countedStatuses.includes(getRunStatus(run, now));
}

/** Counts a store's runs of today as GET /dashboard does. */
export function countRunsByStatus(runs, today, now) {
  const statuses = runs.filter((run) => isCountedToday(run, today, now)).map((run) => getRunStatus(run, now));
  const countStatuses = (...names) => statuses.filter((status) => names.includes(status)).length;
  return {
    runCount: statuses.length,
    doneCount: countStatuses('done'),
    lateCount: countStatuses('late'),
    pendingCount: countStatuses('pending', 'in_progress'),
    completionPercent: computePercent(countStatuses('done'), statuses.length),
  };
}

function getSectionName(run, today, now) {
  const status = getRunStatus(run, now);
  if (isCountedToday(run, today, now)) return status === 'in_progress' ? 'pending' : status;
  if (!run.scheduleId) return run.date === today && status !== 'cancelled' ? 'unscheduled' : null;
  return status === 'done' ? null : status;
}

/** Arranges a store's current runs as `{name, runs}`. The sections late, pending and done match its counts. */
export function listTodaySections(runs, today, now) {
  return SECTION_NAMES.map((name) => ({ name, runs: runs.filter((run) => getSectionName(run, today, now) === name) }));
}
