import { queryRows } from '../../database/rows.js';

export function listStores(client, storeIds, { afterId, limit }) {
  return queryRows(
    client,
    'SELECT * FROM stores WHERE id = ANY($1) AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3',
    [storeIds, afterId, limit + 1],
  );
}

export function listOwnedCompanies(client, userId, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT c.* FROM companies c JOIN members m ON m.company_id = c.id
     WHERE m.user_id = $1 AND m.role = 'owner' AND m.status = 'active' AND ($2::uuid IS NULL OR c.id > $2)
     ORDER BY c.id LIMIT $3`,
    [userId, afterId, limit + 1],
  );
}
