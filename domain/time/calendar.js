// An instant is a Date or an ISO string, a date is YYYY-MM-DD, a month is YYYY-MM and a time of day is HH:mm.
import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

export function listTimezones() {
  return moment.tz.names();
}

export function isTimezone(name) {
  return moment.tz.zone(name)?.name === name;
}

/** Formats `instant` in `timezone` with a moment format string. */
export function formatInstant(instant, timezone, format) {
  return moment.tz(new Date(instant), timezone).format(format);
}

export function getLocalDate(instant, timezone) {
  return formatInstant(instant, timezone, DATE_FORMAT);
}

export function getLocalTime(instant, timezone) {
  return formatInstant(instant, timezone, 'HH:mm');
}

/** Returns the ISO instant at which clocks in `timezone` show `timeOfDay` on `date`. */
export function getInstant(date, timeOfDay, timezone) {
  return moment.tz(`${date}T${timeOfDay}`, timezone).toISOString();
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonth(date) {
  return date.slice(0, MONTH_FORMAT.length);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return moment.utc(date).day();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}
