import { sortByName } from '../input/index.js';

/** Returns `count` as a whole percentage of `totalCount`: 0 when `totalCount` is 0, and 100 only when they are equal. */
export function computePercent(count, totalCount) {
  if (totalCount === 0) return 0;
  return count === totalCount ? 100 : Math.min(99, Math.round((100 * count) / totalCount));
}

/** Returns the number of open alerts, late runs and expired documents in a dashboard store. */
export function countProblems({ openAlertCount, lateCount, expiredDocumentCount = 0 }) {
  return openAlertCount + lateCount + expiredDocumentCount;
}

/** Sorts dashboard stores by most problems, then most pending runs, then name. */
export function sortByProblemCount(stores) {
  return sortByName(stores).sort(
    (left, right) => countProblems(right) - countProblems(left) || right.pendingCount - left.pendingCount,
  );
}

/** Adds `onTimePercent` to each store's or person's counts, and sorts the lowest first. It is null without runs. */
export function rankByOnTimePercent(rows) {
  const getSortValue = (row) => row.onTimePercent ?? Number.MAX_SAFE_INTEGER;
  return sortByName(rows)
    .map((row) => ({ ...row, onTimePercent: row.runCount > 0 ? computePercent(row.onTimeCount, row.runCount) : null }))
    .sort((left, right) => getSortValue(left) - getSortValue(right));
}

/** Sorts the comparison's stores by the most problems, keeping the order of ties. An overdue action counts twice. */
export function rankByProblemCount(stores) {
  const countPeriodProblems = (store) =>
    store.lateCount +
    store.missedCount +
    store.openActionCount +
    store.overdueActionCount +
    store.expiredContainerCount;
  return [...stores].sort((left, right) => countPeriodProblems(right) - countPeriodProblems(left));
}
