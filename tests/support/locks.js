import { runTransaction } from '../../server/database/pool.js';
import { queryRow } from '../../server/database/rows.js';
import { waitUntil } from './productionServer.js';

export async function countBlockedQueries(pool) {
  const sql = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return (await queryRow(pool, sql)).count;
}

/**
 * Runs `query` in a transaction, and calls each of `sendRequests` in order until it waits for that transaction's locks.
 * Then commits, and returns the responses.
 */
export async function sendDuringQuery({ pool }, query, sendRequests) {
  const responses = [];
  await runTransaction(pool, async (client) => {
    await client.query(query);
    for (const sendRequest of sendRequests) {
      responses.push(sendRequest());
      await waitUntil(async () => (await countBlockedQueries(pool)) === responses.length);
    }
  });
  return Promise.all(responses);
}
