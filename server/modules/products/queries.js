import { queryRow, queryRows } from '../../database/rows.js';

export function listStoreProducts(client, storeId, { includeUnstocked, afterId, limit }) {
  return queryRows(
    client,
    `SELECT * FROM store_products
     WHERE store_id = $1 AND (is_stocked OR $2) AND ($3::uuid IS NULL OR id > $3)
     ORDER BY id LIMIT $4`,
    [storeId, includeUnstocked, afterId, limit + 1],
  );
}

/** Lists the `id` and `targetStock` of each product that the store stocks. */
export function listStockTargets(client, storeId) {
  return queryRows(client, 'SELECT id, target_stock FROM store_products WHERE store_id = $1 AND is_stocked', [storeId]);
}

export function findStoreProduct(client, storeId, productId) {
  return queryRow(client, 'SELECT * FROM store_products WHERE store_id = $1 AND id = $2', [storeId, productId]);
}

/** Lists the `id`, `name` and `unit` of each of the company's products, deleted ones included. */
export function listProductNames(client, companyId) {
  return queryRows(client, 'SELECT id, name, unit, deleted_at FROM products WHERE company_id = $1', [companyId]);
}

/** Tells whether each of `productIds` is a product, deleted or not, of `companyId`. */
export async function areCompanyProducts(client, companyId, productIds) {
  const { rowCount } = await client.query(
    'SELECT unnest($2::uuid[]) EXCEPT SELECT id FROM products WHERE company_id = $1',
    [companyId, productIds],
  );
  return rowCount === 0;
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

/** Returns the override rows of `product` in `storeIds`. Missing rows are created with `isStocked`. */
export async function ensureOverrides(client, product, storeIds, { isStocked = null } = {}) {
  await client.query(
    `INSERT INTO product_overrides (company_id, product_id, store_id, is_stocked)
     SELECT $1, $2, unnest($3::uuid[]), $4 ON CONFLICT DO NOTHING`,
    [product.companyId, product.id, storeIds, isStocked],
  );
  return queryRows(client, 'SELECT * FROM product_overrides WHERE product_id = $1 AND store_id = ANY($2)', [
    product.id,
    storeIds,
  ]);
}

/** Gives the new store `toStoreId` the items, targets and shelf lives of `fromStoreId`, in the same company. */
export async function copyStoreProducts(client, { fromStoreId, toStoreId }) {
  await client.query(
    `INSERT INTO product_overrides
       (company_id, store_id, product_id, is_stocked, shelf_life_minutes, storage_shelf_lives, min_stock, target_stock)
     SELECT company_id, $2, product_id, is_stocked, shelf_life_minutes, storage_shelf_lives, min_stock, target_stock
     FROM product_overrides WHERE store_id = $1
     ON CONFLICT DO NOTHING`,
    [fromStoreId, toStoreId],
  );
}
