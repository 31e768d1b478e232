// A recurrence is `weekdays`, or `monthDay` with `monthInterval`, from an optional `startDate` on.
import { addDays, getWeekday } from '../time/index.js';

function parseDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { day, monthIndex: year * 12 + month, lastDay: new Date(Date.UTC(year, month, 0)).getUTCDate() };
}

/** Returns the index of the month of a monthly recurrence's first date. */
function getFirstMonthIndex({ monthDay, startDate }) {
  const { day, monthIndex } = parseDate(startDate);
  return day <= monthDay ? monthIndex : monthIndex + 1;
}

/** Tells whether `recurrence` includes `date`. In a month without `monthDay`, it includes the last day. */
export function isRecurringOn(recurrence, date) {
  const { weekdays, monthDay, monthInterval, startDate } = recurrence;
  if (startDate && date < startDate) return false;
  if (!monthDay) return weekdays.includes(getWeekday(date));

  const { day, monthIndex, lastDay } = parseDate(date);
  return day === Math.min(monthDay, lastDay) && (monthIndex - getFirstMonthIndex(recurrence)) % monthInterval === 0;
}

/** Returns the first date of `recurrence` from `fromDate` on. */
export function findNextDate(recurrence, fromDate) {
  let date = recurrence.startDate > fromDate ? recurrence.startDate : fromDate;
  while (!isRecurringOn(recurrence, date)) date = addDays(date, 1);
  return date;
}

function computeGreatestCommonDivisor(left, right) {
  return right === 0 ? left : computeGreatestCommonDivisor(right, left % right);
}

/** Tells whether two weekly recurrences share a weekday, or two monthly ones their day in some month. */
export function hasCommonDay(left, right) {
  if (!left.monthDay || !right.monthDay) return left.weekdays.some((weekday) => right.weekdays.includes(weekday));
  const monthOffset = getFirstMonthIndex(left) - getFirstMonthIndex(right);
  const divisor = computeGreatestCommonDivisor(left.monthInterval, right.monthInterval);
  return left.monthDay === right.monthDay && monthOffset % divisor === 0;
}
