import { runTransaction } from '../../database/pool.js';
import { createDueRuns } from './scheduling.js';

function createScheduledRuns({ pool, clock }) {
  return runTransaction(pool, (client) => createDueRuns(client, clock.now()));
}

export const runJobs = [{ name: 'create_scheduled_runs', cron: '* * * * *', run: createScheduledRuns }];
