// An instant is a Date or an ISO string, a date is YYYY-MM-DD, a month is YYYY-MM and a time of day is HH:mm.
// Reports and run creation convert thousands of values, so those conversions use zone offsets and build no moment.
import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './durations.js';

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

/** Returns what clocks in `timezone` show at `instant`, as `[date, time]`. */
function getWallClock(instant, timezone) {
  const instantMs = new Date(instant).getTime();
  // A device can report a zone that has no IANA name. As in moment, that zone is UTC.
  const offsetMinutes = moment.tz.zone(timezone)?.utcOffset(instantMs) ?? 0;
  return new Date(instantMs - offsetMinutes * MINUTE_MS).toISOString().split('T');
}

export function getLocalDate(instant, timezone) {
  return getWallClock(instant, timezone)[0];
}

export function getLocalTime(instant, timezone) {
  return getWallClock(instant, timezone)[1].slice(0, 'HH:mm'.length);
}

/** Returns the ISO instant at which clocks in `timezone` show `timeOfDay` on `date`, or null if either is malformed. */
export function getInstant(date, timeOfDay, timezone) {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}Z`);
  return new Date(wallClockMs + moment.tz.zone(timezone).parse(wallClockMs) * MINUTE_MS).toJSON();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, DATE_FORMAT.length);
}

export function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getMonth(date) {
  return date.slice(0, MONTH_FORMAT.length);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date) {
  return moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);
}
