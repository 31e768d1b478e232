import { buildScheduledRun, isScheduledOn, listScheduledRuns } from '@prumo/domain/checklists';
import { addDays, getInstant, getLocalDate } from '@prumo/domain/time';
import { lockRow, updateRow } from '../../database/rows.js';
import { listSchedules, lockStoreTemplates } from '../schedules/queries.js';
import { insertRuns, lockDueSchedules, lockOpenRunDates, replaceRuns, updateNextRuns } from './schedulingQueries.js';

/** Creates the runs of each `{schedule, store}` up to the store's today, and records where to continue. */
export async function createRunsThroughToday(client, entries, now) {
  const runs = [];
  const nextRuns = [];
  for (const { schedule, store } of entries) {
    const today = getLocalDate(now, store.timezone);
    const fromDate = schedule.nextRunDate && schedule.nextRunDate < today ? schedule.nextRunDate : today;
    const nextRunDate = addDays(today, 1);
    runs.push(...listScheduledRuns(schedule, store, fromDate, today));
    nextRuns.push({ id: schedule.id, nextRunDate, nextRunAt: getInstant(nextRunDate, '00:00', store.timezone) });
  }
  await insertRuns(client, runs);
  await updateNextRuns(client, nextRuns);
}

/** Creates the runs of each day that has begun since the last call, for all schedules or for `scheduleId`. */
export async function createDueRuns(client, now, { scheduleId = null } = {}) {
  const rows = await lockDueSchedules(client, now, scheduleId);
  const entries = rows.map(({ timezone, closedDates, ...schedule }) => ({
    schedule,
    store: { timezone, closedDates },
  }));
  if (entries.length > 0) await createRunsThroughToday(client, entries, now);
}

/**
 * Applies a change of `schedule` or `store` to the runs that are unanswered and not yet late. A run that no longer
 * applies is cancelled rather than deleted, because a phone may hold unsent answers for it.
 */
export async function syncScheduleRuns(client, schedule, store, now) {
  const yesterday = addDays(getLocalDate(now, store.timezone), -1);
  const openRuns = (await lockOpenRunDates(client, schedule, yesterday, now)).map((date) => {
    const run = buildScheduledRun(schedule, store, date);
    const isStillDue = isScheduledOn(schedule, store, date) && new Date(run.dueAt) > new Date(now);
    return { ...run, cancelledAt: isStillDue ? null : now };
  });
  await replaceRuns(client, openRuns);
  await createRunsThroughToday(client, [{ schedule, store }], now);
}

/** Applies a change of the store's time zone or closed dates, or its deletion, to its runs. */
export async function syncStoreRuns(client, storeId, now) {
  // A template edit locks its template and then that template's runs. Another order here would deadlock with it.
  await lockStoreTemplates(client, storeId);
  const store = await lockRow(client, 'stores', storeId);
  for (const { id: scheduleId } of await listSchedules(client, { storeIds: [storeId] })) {
    await createDueRuns(client, now, { scheduleId });
    // As after a schedule edit, a run that is already due is not created afterwards.
    const schedule = await updateRow(client, 'schedules', scheduleId, { savedAt: now });
    await syncScheduleRuns(client, schedule, store, now);
  }
}
