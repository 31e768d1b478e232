import { runTransaction } from '../../database/pool.js';
import { insertRuns } from '../runs/schedulingQueries.js';
import { listDueCompanyIds, lockDueSchedules, updateNextRuns } from './queries.js';
import { loadStoresById, planDueRuns } from './runCreation.js';

// A batch holds at most the product of these in runs, however long the server was down.
const BATCH_SCHEDULE_COUNT = 100;
const BATCH_DAY_COUNT = 7;

/** Creates one batch of the company's due runs, and returns whether more may be due. */
async function createRunBatch(client, companyId, now) {
  const schedules = await lockDueSchedules(client, companyId, now, BATCH_SCHEDULE_COUNT);
  const storesById = await loadStoresById(client, schedules);
  const plans = schedules.map((schedule) =>
    planDueRuns(schedule, storesById.get(schedule.storeId), now, BATCH_DAY_COUNT),
  );
  const runs = plans.flatMap((plan) => plan.runs);
  const nextRuns = plans.map((plan) => plan.nextRun);
  await insertRuns(client, runs);
  await updateNextRuns(client, nextRuns);
  return schedules.length === BATCH_SCHEDULE_COUNT || nextRuns.some(({ nextRunAt }) => nextRunAt <= now);
}

/** Companies take turns, one transaction per batch, so that a large or failing one does not hold up the others. */
async function createScheduledRuns({ pool, clock, logger }) {
  const now = clock.now().toISOString();
  const companyQueue = await listDueCompanyIds(pool, now);
  while (companyQueue.length > 0) {
    const companyId = companyQueue.shift();
    try {
      if (await runTransaction(pool, (client) => createRunBatch(client, companyId, now))) companyQueue.push(companyId);
    } catch (error) {
      logger.error(`Creating the runs of company ${companyId} failed: ${error.message}`);
    }
  }
}

export const scheduleJobs = [{ name: 'create_scheduled_runs', cron: '* * * * *', run: createScheduledRuns }];
