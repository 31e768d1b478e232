import { groupBy } from '@prumo/domain/collections';
import { getRecentPeriod, rankByOnTimePercent } from '@prumo/domain/monitoring';
import { addDays, getInstant, getLocalDate, getWeekStart } from '@prumo/domain/time';
import { findRows } from '../../database/rows.js';
import { listStoreWasteTotals } from '../waste/queries.js';
import { countStoreProblems } from './comparisonQueries.js';
import { countOutcomes } from './statisticsQueries.js';

const WEEK_DAY_COUNT = 7;

const mapByStoreId = (rows) => new Map(rows.map((row) => [row.storeId, row]));

/** Returns the `dayCount` days that end today in `timezone`, with this week, and the days and the week before them. */
function getLocalPeriods(timezone, dayCount, now) {
  function buildPeriod(lastDate, weekStart, endAt) {
    const period = getRecentPeriod(lastDate, dayCount);
    return { timezone, ...period, weekStart, startAt: getInstant(period.from, '00:00', timezone), endAt };
  }
  const today = getLocalDate(now, timezone);
  const current = buildPeriod(today, getWeekStart(today), null);
  const previous = buildPeriod(addDays(current.from, -1), addDays(current.weekStart, -WEEK_DAY_COUNT), current.startAt);
  return { current, previous };
}

async function listStoreWaste(pool, stores, localPeriods) {
  const rows = [];
  for (const [timezone, zoneStores] of groupBy(stores, (store) => store.timezone)) {
    const { from, to } = localPeriods.find((period) => period.timezone === timezone);
    const storeIds = zoneStores.map((store) => store.id);
    rows.push(...(await listStoreWasteTotals(pool, { storeIds, fromDate: from, untilDate: addDays(to, 1) })));
  }
  return rows;
}

async function measurePeriod(pool, { storeIds, managedStores, now }, localPeriods) {
  const outcomes = await countOutcomes(pool, { storeIds, localPeriods, now });
  const problemsByStoreId = mapByStoreId(await countStoreProblems(pool, { storeIds, localPeriods, now }));
  const wasteByStoreId = mapByStoreId(await listStoreWaste(pool, managedStores, localPeriods));
  const managedStoreIds = new Set(managedStores.map((store) => store.id));

  function completeStore({ userId, ...store }) {
    const { isCountDone, ...problems } = problemsByStoreId.get(store.storeId);
    const { costCents: wasteCents = 0, discardCount = 0 } = wasteByStoreId.get(store.storeId) ?? {};
    const managerMetrics = managedStoreIds.has(store.storeId) ? { wasteCents, discardCount, isCountDone } : {};
    return Object.assign(store, problems, managerMetrics);
  }
  return {
    stores: rankByOnTimePercent(outcomes.filter((row) => row.storeId).map(completeStore)),
    people: rankByOnTimePercent(outcomes.filter((row) => row.userId).map(({ storeId, ...person }) => person)),
  };
}

/**
 * Compares stores and people over the `dayCount` days that end on each store's own today. Each store has the same
 * metrics for the period before in `previous`. Only `managedStoreIds` get waste and inventory, which auditors cannot read.
 */
export async function getComparison({ pool, clock }, { storeIds, managedStoreIds }, dayCount) {
  const now = clock.now();
  const storeRows = await findRows(pool, 'stores', storeIds);
  const scope = { storeIds, managedStores: storeRows.filter(({ id }) => managedStoreIds.includes(id)), now };
  const timezones = [...new Set(storeRows.map((store) => store.timezone))];
  const listPeriods = (name) => timezones.map((timezone) => getLocalPeriods(timezone, dayCount, now)[name]);

  const [{ stores, people }, { stores: previousStores }] = await Promise.all([
    measurePeriod(pool, scope, listPeriods('current')),
    measurePeriod(pool, scope, listPeriods('previous')),
  ]);
  const previousStoresById = mapByStoreId(previousStores);
  function addPreviousMetrics(store) {
    const { storeId, name, ...previous } = previousStoresById.get(store.storeId);
    return { ...store, previous };
  }
  return { stores: stores.map(addPreviousMetrics), people };
}
