import pLimit from 'p-limit';
import { UnavailableError } from './errors.js';

/**
 * Returns `runInCompanyQueue(companyId, task)`, which runs at most `maxRunning` tasks of one company at a time in this
 * process, and throws 503 when `maxWaiting` more are waiting.
 */
export function createCompanyQueues({ taskName, maxRunning, maxWaiting }) {
  const queuesByCompanyId = new Map();

  return async function runInCompanyQueue(companyId, task) {
    if (!queuesByCompanyId.has(companyId)) queuesByCompanyId.set(companyId, { limit: pLimit(maxRunning), size: 0 });
    const queue = queuesByCompanyId.get(companyId);
    if (queue.size >= maxRunning + maxWaiting) {
      throw new UnavailableError(`The company already has ${maxWaiting} ${taskName} waiting`);
    }
    queue.size += 1;
    try {
      return await queue.limit(task);
    } finally {
      queue.size -= 1;
      if (queue.size === 0) queuesByCompanyId.delete(companyId);
    }
  };
}
