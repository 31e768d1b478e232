import { Logger } from 'graphile-worker';

/** Returns the graphile-worker options that migration and execution share. */
export function createWorkerOptions({ pool, logger }) {
  const logMessage = (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message));
  return { pgPool: pool, noHandleSignals: true, logger: new Logger(() => logMessage) };
}

/**
 * Queues `jobName` once for each `{payload, priority?}` of `jobs`. A larger priority runs later.
 * Inside a transaction, the jobs exist only if the transaction commits.
 */
export async function enqueueJobs(client, jobName, jobs) {
  const specs = jobs.map((job) => ({ identifier: jobName, ...job }));
  await client.query(
    `SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
       SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`,
    [JSON.stringify(specs)],
  );
}

export function enqueueJob(client, jobName, payload, options) {
  return enqueueJobs(client, jobName, [{ payload, ...options }]);
}

/** Frees the jobs of a process that was killed, which graphile-worker would keep locked for four hours. */
export async function unlockAbandonedJobs({ pool }) {
  // graphile-worker writes locked_at from the database's time, not the injected clock.
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '30 minutes'))`,
  );
}
