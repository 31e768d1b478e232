import { queryRows } from '../../database/rows.js';

export function listStores(client, storeIds, { afterId, limit }) {
  return queryRows(
    client,
    'SELECT * FROM stores WHERE id = ANY($1) AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3',
    [storeIds, afterId, limit + 1],
  );
}

export function listCompanies(client, companyIds, { afterId, limit }) {
  return queryRows(
    client,
    'SELECT * FROM companies WHERE id = ANY($1) AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3',
    [companyIds, afterId, limit + 1],
  );
}
