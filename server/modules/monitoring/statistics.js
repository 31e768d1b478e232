import { computePercent, getRecentPeriod, rankByOnTimePercent, sortByAttention } from '@prumo/domain/monitoring';
import { getInstant, getLocalDate } from '@prumo/domain/time';
import { countCurrentRuns, countOutcomes, listStoreTimezones } from './statisticsQueries.js';

export async function getDashboard({ pool, clock }, storeIds) {
  const now = clock.now();
  const timezones = await listStoreTimezones(pool, storeIds);
  const localDates = timezones.map((timezone) => ({ timezone, date: getLocalDate(now, timezone) }));
  const rows = await countCurrentRuns(pool, { storeIds, localDates, now });
  const stores = rows.map((row) => ({ ...row, completionPercent: computePercent(row.doneCount, row.runCount) }));
  return { stores: sortByAttention(stores) };
}

/** Compares stores and people over the `dayCount` days that end on each store's own today. */
export async function getComparison({ pool, clock }, storeIds, dayCount) {
  const now = clock.now();
  const localPeriods = (await listStoreTimezones(pool, storeIds)).map((timezone) => {
    const period = getRecentPeriod(getLocalDate(now, timezone), dayCount);
    return { timezone, ...period, startAt: getInstant(period.from, '00:00', timezone) };
  });
  const rows = await countOutcomes(pool, { storeIds, localPeriods, now });
  return {
    stores: rankByOnTimePercent(rows.filter((row) => row.storeId).map(({ userId, ...store }) => store)),
    people: rankByOnTimePercent(rows.filter((row) => row.userId).map(({ storeId, ...person }) => person)),
  };
}
