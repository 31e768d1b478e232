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
