import { listScheduledRuns } from '@prumo/domain/checklists';
import { addDays, getInstant, getLocalDate } from '@prumo/domain/time';
import { findRows } from '../../database/rows.js';

export async function loadStoresById(client, schedules) {
  const storeIds = [...new Set(schedules.map((schedule) => schedule.storeId))];
  return new Map((await findRows(client, 'stores', storeIds)).map((store) => [store.id, store]));
}

/**
 * Lists the `runs` of `schedule` from its `nextRunDate` through the store's today, for at most `maxDayCount` days.
 * `nextRun` has the fields that record where to continue.
 */
export function planDueRuns(schedule, store, now, maxDayCount = null) {
  const today = getLocalDate(now, store.timezone);
  const fromDate = schedule.nextRunDate ?? today;
  const [toDate] = maxDayCount ? [addDays(fromDate, maxDayCount - 1), today].sort() : [today];
  const nextRunDate = addDays(toDate, 1);
  return {
    runs: listScheduledRuns(schedule, store, fromDate, toDate),
    nextRun: { id: schedule.id, nextRunDate, nextRunAt: getInstant(nextRunDate, '00:00', store.timezone) },
  };
}
