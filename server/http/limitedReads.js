import { bindPoolToSignal } from '../database/pool.js';
import { createCompanyQueues } from './companyQueues.js';

const runInCompanyQueue = createCompanyQueues({ taskName: 'reads', maxRunning: 1, maxWaiting: 100 });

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
