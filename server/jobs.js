import { parseCronItems, run } from 'graphile-worker';
import { createWorkerOptions } from './database/jobQueue.js';
import { jobDefinitions } from './modules/index.js';

const JOB_CONCURRENCY = 3;

/** Binds each job definition, `{name, cron?, run(dependencies, payload)}`, to `dependencies`. */
export function createTaskList(dependencies) {
  return Object.fromEntries(
    jobDefinitions.map((job) => [
      job.name,
      async (payload) => {
        await job.run(dependencies, payload);
      },
    ]),
  );
}

/** Starts the job workers. Each periodic job also runs once now, to catch up after downtime. */
export async function startJobs(dependencies) {
  const periodicJobs = jobDefinitions.filter((job) => job.cron);
  const runner = await run({
    ...createWorkerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    // Only batched job results are retried. Unbatched, a database outage during a job is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(
      periodicJobs.map((job) => ({ task: job.name, match: job.cron, options: { maxAttempts: 1, jobKey: job.name } })),
    ),
  });
  for (const job of periodicJobs) {
    await runner.addJob(job.name, {}, { maxAttempts: 1, jobKey: job.name });
  }
  return runner;
}
