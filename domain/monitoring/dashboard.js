import { getRunStatus } from '../checklists/index.js';
import { computePercent } from './ranking.js';

/** Counts a store's runs of today as GET /dashboard does. */
export function countRunsByStatus(runs, now) {
  const statuses = runs.filter((run) => !run.cancelledAt).map((run) => getRunStatus(run, now));
  const countStatuses = (...names) => statuses.filter((status) => names.includes(status)).length;
  return {
    runCount: statuses.length,
    doneCount: countStatuses('done'),
    lateCount: countStatuses('late'),
    pendingCount: countStatuses('pending', 'in_progress'),
    completionPercent: computePercent(countStatuses('done'), statuses.length),
  };
}
