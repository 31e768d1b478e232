import { isAssignedTo } from '@prumo/domain/checklists';
import { listRunnableTemplates } from '../templates/queries.js';
import { listCurrentRuns, listSchedules } from './queries.js';
import { toPublicSchedule } from './service.js';

/** Returns what the device of `member` needs to derive their runs in `storeId` without a connection. */
export async function getAssignments({ pool, clock }, member, storeId) {
  const storeSchedules = await listSchedules(pool, { storeIds: [storeId] });
  const schedules = storeSchedules.filter((schedule) => schedule.active && isAssignedTo(schedule, member));
  const templates = await listRunnableTemplates(
    pool,
    member,
    schedules.map((schedule) => schedule.templateId),
  );
  // A schedule that was edited today can have a run that is cancelled or stayed with its previous assignee.
  const excludedRunIds = (await listCurrentRuns(pool, storeId, clock.now()))
    .filter(
      (run) => schedules.some(({ id }) => id === run.scheduleId) && (run.cancelledAt || !isAssignedTo(run, member)),
    )
    .map((run) => run.id);
  return { schedules: schedules.map(toPublicSchedule), templates, excludedRunIds };
}
