import { queryRow, queryRows } from '../../database/rows.js';

export function listStores(client, storeIds, { afterId, limit }) {
  return queryRows(
    client,
    'SELECT * FROM stores WHERE id = ANY($1) AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3',
    [storeIds, afterId, limit + 1],
  );
}

/** Returns the store if it is deleted and was then one of the user's, or else null. An owner has no such rows. */
export function findFormerStore(client, storeId, userId) {
  return queryRow(
    client,
    `SELECT s.* FROM stores s JOIN member_stores ms ON ms.store_id = s.id JOIN members m ON m.id = ms.member_id
     WHERE s.id = $1 AND s.deleted_at IS NOT NULL AND m.user_id = $2`,
    [storeId, userId],
  );
}

export function listCompanies(client, companyIds, { afterId, limit }) {
  return queryRows(
    client,
    'SELECT * FROM companies WHERE id = ANY($1) AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3',
    [companyIds, afterId, limit + 1],
  );
}
