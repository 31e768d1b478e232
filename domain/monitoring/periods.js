// A period is `{from, to}`, two dates that are both included.
import { addDays, DAY_MS, getLocalDate } from '../time/index.js';

export const COMPARISON_DAY_COUNTS = [7, 30];
export const MAX_PERIOD_DAY_COUNT = 366;

/** Returns the period of `dayCount` days that ends on `today`. */
export function getRecentPeriod(today, dayCount) {
  return { from: addDays(today, 1 - dayCount), to: today };
}

/** Returns `dayCount` days that include `date`: the most recent ones if they do, and otherwise those around it. */
export function getPeriodIncluding(date, today, dayCount) {
  const recentPeriod = getRecentPeriod(date > today ? date : today, dayCount);
  return date >= recentPeriod.from ? recentPeriod : getRecentPeriod(addDays(date, Math.floor(dayCount / 2)), dayCount);
}

export function countPeriodDays({ from, to }) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** Returns the latest date that any of `stores` is on at `now`, or the UTC date when `stores` is empty. */
export function getLatestLocalDate(now, stores) {
  const timezones = new Set(stores.map((store) => store.timezone));
  const dates = [...timezones].map((timezone) => getLocalDate(now, timezone));
  return dates.sort().pop() ?? getLocalDate(now, 'UTC');
}
