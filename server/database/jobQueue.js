import { Logger } from 'graphile-worker';

/** Returns the graphile-worker options that migration and execution share. */
export function createWorkerOptions({ pool, logger }) {
  const logMessage = (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message));
  return { pgPool: pool, noHandleSignals: true, logger: new Logger(() => logMessage) };
}

/** Queues the job `jobName`. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(client, jobName, payload, { priority = 0 } = {}) {
  await client.query('SELECT graphile_worker.add_job($1, $2, priority => $3)', [jobName, payload, priority]);
}

/** Frees the jobs of a process that was killed, which graphile-worker would keep locked for four hours. */
export async function unlockAbandonedJobs({ pool }) {
  // graphile-worker writes locked_at from the database's time, not the injected clock.
  await pool.query(
    `SELECT graphile_worker.force_unlock_workers(ARRAY(
       SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '30 minutes'))`,
  );
}
