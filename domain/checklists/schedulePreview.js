import { listFieldChanges } from '../collections/index.js';
import { addDays, getLocalDate } from '../time/index.js';
import { findNextDate } from './recurrence.js';
import { rescheduleRun } from './runChanges.js';
import { buildScheduledRun, isScheduledOn, listScheduledRuns } from './runs.js';

const TODAY_EFFECTS = ['changed', 'cancelled', 'kept', 'keptWindow', 'passed'];

/** Returns what saving `schedule` does to `run`, its run of `today` if it has one. */
function getTodayEffect(schedule, store, run, today) {
  const isScheduled = isScheduledOn(schedule, store, today);
  if (store.closedDates.includes(today)) return 'none';
  if (!run) {
    if (!isScheduled) return 'none';
    return listScheduledRuns(schedule, store, today, today).length > 0 ? 'created' : 'passed';
  }
  if (run.startedAt || run.startAt <= schedule.savedAt) return 'kept';

  const rescheduledRun = rescheduleRun(run, schedule, store, schedule.savedAt);
  if (rescheduledRun.cancelledAt) return 'cancelled';
  return listFieldChanges(rescheduledRun, buildScheduledRun(schedule, store, today)).length > 0
    ? 'keptWindow'
    : 'changed';
}

function findNextOpenDate(schedule, store, fromDate) {
  let date = findNextDate(schedule, fromDate);
  while (store.closedDates.includes(date)) date = findNextDate(schedule, addDays(date, 1));
  return date;
}

/**
 * Tells what saving `changedSchedules`, each with its `savedAt`, would do to the stored `runs`. `firstRun` is the
 * `{date, startTime, isToday}` of the first run with the new values, or null. `todayEffects` are among TODAY_EFFECTS.
 */
export function previewScheduleChanges(changedSchedules, stores, runs) {
  const effects = new Set();
  const firstRuns = [];
  for (const schedule of changedSchedules) {
    const store = stores.find(({ id }) => id === schedule.storeId);
    const today = getLocalDate(schedule.savedAt, store.timezone);
    const run = runs.find(
      ({ scheduleId, date, cancelledAt }) => scheduleId === schedule.id && date === today && !cancelledAt,
    );
    const effect = getTodayEffect(schedule, store, run, today);
    effects.add(effect);
    if (!schedule.active || schedule.deletedAt) continue;

    const isToday = effect === 'created' || effect === 'changed';
    const date = isToday ? today : findNextOpenDate(schedule, store, addDays(today, 1));
    firstRuns.push({ date, startTime: schedule.startTime, isToday });
  }
  firstRuns.sort((left, right) => left.date.localeCompare(right.date) || left.startTime.localeCompare(right.startTime));
  return { firstRun: firstRuns[0] ?? null, todayEffects: TODAY_EFFECTS.filter((effect) => effects.has(effect)) };
}
