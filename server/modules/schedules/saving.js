// Every write of a schedule goes through `saveSchedules`, under `lockPlanning`.
import { addReplacedVersion, buildScheduleVersion, rescheduleRun } from '@prumo/domain/checklists';
import { listFieldChanges } from '@prumo/domain/collections';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { insertRuns, lockUnfinishedRuns, updateRuns } from '../runs/schedulingQueries.js';
import { lockSchedules, upsertSchedules } from './queries.js';
import { loadStoresById, planDueRuns } from './runCreation.js';

const indexById = (rows) => new Map(rows.map((row) => [row.id, row]));

/** Returns the first date on which, in any time zone, a run can still be listed in Tasks at `now`. */
export function getFirstOpenRunDate(now) {
  return addDays(getLocalDate(now, 'UTC'), -2);
}

/** Devices may hold unsent answers under any assignee, template or window that the schedule has had. */
function extendHistories({ schedule, store, previousSchedule = schedule, previousStore, now }) {
  const { templateHistory = [], replacedVersions = [] } = previousSchedule;
  const previousVersion = buildScheduleVersion(previousSchedule, previousStore);
  const version = buildScheduleVersion(schedule, store);
  return {
    templateHistory: [...new Set([...templateHistory, schedule.templateId])],
    replacedVersions: addReplacedVersion(replacedVersions, { previousVersion, version, now }),
  };
}

async function rescheduleStoredRuns(client, schedules, storesById, now) {
  const schedulesById = indexById(schedules);
  const filter = { storeIds: [...storesById.keys()], scheduleIds: [...schedulesById.keys()] };
  const storedRuns = await lockUnfinishedRuns(client, { ...filter, fromDate: getFirstOpenRunDate(now) });
  const changedRuns = storedRuns
    .map((run) => rescheduleRun(run, schedulesById.get(run.scheduleId), storesById.get(run.storeId), now))
    .filter((run, index) => listFieldChanges(storedRuns[index], run).length > 0);
  await updateRuns(client, changedRuns);
}

/**
 * Stores new, changed or deleted `schedules` and brings their runs in line, in a fixed number of statements.
 * `previousStore` is their store before an edit of it in this transaction.
 */
export async function saveSchedules(client, schedules, now, previousStore = null) {
  if (schedules.length === 0) return;
  const storesById = await loadStoresById(client, schedules);
  const getPreviousStore = (schedule) => previousStore ?? storesById.get(schedule.storeId);
  const scheduleIds = schedules.map((schedule) => schedule.id);
  const previousSchedules = await lockSchedules(client, scheduleIds);

  // Days that the job has not reached yet belong to the schedule as it was.
  const overdueRuns = previousSchedules.flatMap(
    (schedule) => planDueRuns(schedule, getPreviousStore(schedule), now).runs,
  );
  await insertRuns(client, overdueRuns);

  const previousById = indexById(previousSchedules);
  const rows = [];
  const todayRuns = [];
  for (const schedule of schedules) {
    const store = storesById.get(schedule.storeId);
    const previousSchedule = previousById.get(schedule.id);
    const savedSchedule = { ...schedule, savedAt: now, nextRunDate: null };
    const { runs, nextRun } = planDueRuns(savedSchedule, store, now);
    const histories = extendHistories({
      schedule,
      store,
      previousSchedule,
      previousStore: previousStore ?? store,
      now,
    });
    rows.push({ ...savedSchedule, ...nextRun, ...histories });
    todayRuns.push(...runs);
  }
  await upsertSchedules(client, rows);
  await rescheduleStoredRuns(client, rows, storesById, now);
  await insertRuns(client, todayRuns);
}
