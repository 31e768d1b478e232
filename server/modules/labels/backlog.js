import { BACKLOG_DAY_COUNT } from '@prumo/domain/labels';
import { addDays, getLocalDate } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { closeAsCleared, countBacklog, lockBacklogIds } from './backlogQueries.js';

// Keeps one request well within the statement timeout.
const MAX_CLEARED_LABEL_COUNT = 1000;

/** Returns the date before which the backlog has expired. It complements the `label` records of GET /sync. */
export const getBacklogEndDate = (now) => addDays(getLocalDate(now, 'UTC'), -BACKLOG_DAY_COUNT);

export function readBacklog({ pool, clock }, storeId) {
  return countBacklog(pool, storeId, getBacklogEndDate(clock.now()));
}

/** Closes the oldest labels of the backlog with the outcome `cleared`, and returns the backlog that remains. */
export function clearBacklog({ pool, clock }, member, storeId) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const endDate = getBacklogEndDate(now);
    const labelIds = await lockBacklogIds(client, storeId, endDate, MAX_CLEARED_LABEL_COUNT);
    await closeAsCleared(client, labelIds, { byUserId: member.userId, now });
    return countBacklog(client, storeId, endDate);
  });
}
