import pLimit from 'p-limit';
import { bindPoolToSignal } from '../database/pool.js';
import { UnavailableError } from './errors.js';

const MAX_RUNNING_READS = 2;
const MAX_WAITING_READS = 100;

const queuesByCompanyId = new Map();

async function runInCompanyQueue(companyId, read) {
  if (!queuesByCompanyId.has(companyId))
    queuesByCompanyId.set(companyId, { limit: pLimit(MAX_RUNNING_READS), size: 0 });
  const queue = queuesByCompanyId.get(companyId);
  if (queue.size >= MAX_RUNNING_READS + MAX_WAITING_READS) {
    throw new UnavailableError(`The company already has ${MAX_WAITING_READS} reads waiting`);
  }
  queue.size += 1;
  try {
    return await queue.limit(read);
  } finally {
    queue.size -= 1;
    if (queue.size === 0) queuesByCompanyId.delete(companyId);
  }
}

/**
 * Builds the handler of a read whose cost grows with the company, and responds with `read(dependencies, request)`.
 * A company's reads take turns, which leaves database connections for other companies. When the client disconnects,
 * the running query is cancelled and no other starts. `dependencies.pool` offers only `query`.
 */
export function handleLimitedRead(read) {
  return async (request, response) => {
    if (response.closed) return;
    const disconnection = new AbortController();
    response.once('close', () => disconnection.abort());

    const { dependencies } = request.app.locals;
    const pool = bindPoolToSignal(dependencies.pool, disconnection.signal);
    const { companyId } = request.member ?? request.user.memberships[0];
    try {
      response.json(await runInCompanyQueue(companyId, () => read({ ...dependencies, pool }, request)));
    } catch (error) {
      if (!disconnection.signal.aborted) throw error;
    }
  };
}
