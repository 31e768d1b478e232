import { queryRows } from '../../database/rows.js';

/** Lists one page of the company's rows of the store's products. */
export function listProductsOfStore(client, storeId, { includeUnstocked, afterId, limit }) {
  return queryRows(
    client,
    `SELECT p.* FROM store_products sp JOIN products p USING (id)
     WHERE sp.store_id = $1 AND (sp.is_stocked OR $2) AND ($3::uuid IS NULL OR id > $3)
     ORDER BY id LIMIT $4`,
    [storeId, includeUnstocked, afterId, limit + 1],
  );
}

/** Lists the `id`, `unit` and `targetStock` of each product that the store stocks. */
export function listStockTargets(client, storeId) {
  return queryRows(client, 'SELECT id, unit, target_stock FROM store_products WHERE store_id = $1 AND is_stocked', [
    storeId,
  ]);
}

/** Returns those of `productIds` that `companyId` never had. A deleted product still counts as its own. */
export async function findUnknownProductIds(client, companyId, productIds) {
  const rows = await queryRows(
    client,
    'SELECT unnest($2::uuid[]) AS id EXCEPT SELECT id FROM products WHERE company_id = $1 AND id = ANY($2)',
    [companyId, productIds],
  );
  return rows.map((row) => row.id);
}

/** Returns the set of `productIds` that a store outside the scope of `member` stocks. */
export async function findIdsUsedOutsideScope(client, member, productIds) {
  const rows = await queryRows(
    client,
    `SELECT p.id FROM products p
     WHERE p.id = ANY($1) AND EXISTS (
       SELECT FROM store_products sp
       JOIN stores s ON s.id = sp.store_id AND s.deleted_at IS NULL
       WHERE sp.id = p.id AND sp.company_id = $2 AND sp.is_stocked AND sp.store_id <> ALL($3))`,
    [productIds, member.companyId, member.storeIds],
  );
  return new Set(rows.map((row) => row.id));
}

export async function deleteProductPrices(client, productId) {
  await client.query('DELETE FROM supplier_prices WHERE product_id = $1', [productId]);
}
