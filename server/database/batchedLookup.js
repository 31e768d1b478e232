import DataLoader from 'dataloader';
import { prepareStatement, queryRows } from './rows.js';

/**
 * Returns `findRow(client, key)`, which resolves to the row that `sql` selects, or null. `sql` reads the key as the text
 * `lookup.key`, and selects an `id` column. A key that `sql` cannot cast fails other callers, so validate it first.
 *
 * The lookups that start in one turn of the event loop share a round trip. Nothing is cached, and no lookup joins a
 * query that has started, so each sees everything that was committed before its call.
 */
export function createBatchedLookup(sql) {
  // With an array parameter instead of JSON, PostgreSQL would plan this statement again on each execution.
  // LIMIT makes it one index lookup per key, also in a plan that was made while the table was small.
  const statement = prepareStatement(`
    SELECT found.* FROM json_array_elements_text($1) WITH ORDINALITY AS lookup (key, number)
    LEFT JOIN LATERAL (${sql} LIMIT 1) found ON true
    ORDER BY lookup.number`);
  const loadersByClient = new WeakMap();

  function createLoader(client) {
    async function findRows(keys) {
      const rows = await queryRows(client, statement, [JSON.stringify(keys)]);
      return rows.map((row) => (row.id ? row : null));
    }
    return new DataLoader(findRows, { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) });
  }

  return function findRow(client, key) {
    if (!loadersByClient.has(client)) loadersByClient.set(client, createLoader(client));
    return loadersByClient.get(client).load(key);
  };
}
