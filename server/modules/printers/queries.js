import { queryRow, queryRows } from '../../database/rows.js';

export function listPrinters(client, storeId, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT * FROM printers WHERE store_id = $1 AND deleted_at IS NULL AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id LIMIT $3`,
    [storeId, afterId, limit + 1],
  );
}

/** Returns the store's default printer, else its oldest one, else null. */
export function findDefaultCandidate(client, storeId) {
  return queryRow(
    client,
    'SELECT * FROM printers WHERE store_id = $1 AND deleted_at IS NULL ORDER BY is_default DESC, created_at, id LIMIT 1',
    [storeId],
  );
}

/** Leaves `version` alone, so that a queued edit of the previous default printer does not become stale. */
export async function setDefaultPrinter(client, { storeId, id }) {
  await client.query('UPDATE printers SET is_default = false WHERE store_id = $1 AND is_default', [storeId]);
  await client.query('UPDATE printers SET is_default = true WHERE id = $1', [id]);
}
