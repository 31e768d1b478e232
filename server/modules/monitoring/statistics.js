import { computePercent, sortByProblemCount } from '@prumo/domain/monitoring';
import { getLocalDate } from '@prumo/domain/time';
import { countCurrentRuns, listStoreTimezones } from './statisticsQueries.js';

export async function getDashboard({ pool, clock }, storeIds) {
  const now = clock.now();
  const timezones = await listStoreTimezones(pool, storeIds);
  const localDates = timezones.map((timezone) => ({ timezone, date: getLocalDate(now, timezone) }));
  const rows = await countCurrentRuns(pool, { storeIds, localDates, now });
  const stores = rows.map((row) => ({ ...row, completionPercent: computePercent(row.doneCount, row.runCount) }));
  return { stores: sortByProblemCount(stores) };
}
