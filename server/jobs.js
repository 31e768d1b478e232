import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { addJobAdhoc, parseCronItems, run } from 'graphile-worker';
import { createWorkerOptions } from './database/jobQueue.js';
import { jobDefinitions } from './modules/index.js';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 2000;

/** Binds each job definition, `{name, cron?, runnerName?, run(dependencies, payload)}`, to `dependencies`. */
export function createTaskList(dependencies, jobs = jobDefinitions) {
  return Object.fromEntries(
    jobs.map((job) => [
      job.name,
      async (payload) => {
        await job.run(dependencies, payload);
      },
    ]),
  );
}

async function startRunner(dependencies, jobs) {
  const periodicJobs = jobs.filter((job) => job.cron);
  const getJobOptions = (job) => ({ maxAttempts: 1, jobKey: job.name });
  const workerOptions = createWorkerOptions(dependencies);
  // Each periodic job also runs once now, to catch up after downtime.
  for (const job of periodicJobs) await addJobAdhoc(workerOptions, job.name, {}, getJobOptions(job));

  return run({
    ...workerOptions,
    concurrency: JOB_CONCURRENCY,
    // A failure to record a job's result ends the runner when results are batched, and the process when they are not.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(
      periodicJobs.map((job) => ({ task: job.name, match: job.cron, options: getJobOptions(job) })),
    ),
  });
}

/** graphile-worker caches the result of its first query, also a failure, after which it would never run a job. */
function stopIfFirstPollFails(runner, logger) {
  function stopRunner({ error }) {
    logger.error(`The job runner could not start: ${error.message}`);
    runner.stop().catch((stopError) => logger.warn(stopError.message));
  }
  runner.events.once('worker:getJob:error', stopRunner);
  for (const eventName of ['worker:getJob:empty', 'job:start']) {
    runner.events.once(eventName, () => runner.events.off('worker:getJob:error', stopRunner));
  }
}

/** Runs the job workers until `stop()`, and starts them again whenever a database outage ends them. */
export function startJobs(dependencies) {
  const stopController = new AbortController();
  const stopRequested = once(stopController.signal, 'abort');

  async function runUntilStopped(runnerName) {
    const jobs = jobDefinitions.filter((job) => job.runnerName === runnerName);
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(dependencies, jobs);
        stopIfFirstPollFails(runner, dependencies.logger);
        await Promise.race([runner.promise, stopRequested]);
        if (stopController.signal.aborted) return await runner.stop();
      } catch (error) {
        dependencies.logger.error(`The job runner ended: ${error.message}`);
      }
      await sleep(RESTART_DELAY_MS);
    }
  }

  // Jobs with the same `runnerName` share workers, and so do those without one.
  const runnerNames = new Set(jobDefinitions.map((job) => job.runnerName));
  const stopped = Promise.all([...runnerNames].map(runUntilStopped));
  return {
    stop() {
      stopController.abort();
      return stopped;
    },
  };
}
