import { isManagerRole } from '@prumo/domain/access';
import { createOverride, getOverrideId, listExtendedOwnChoices, resolveStoreProduct } from '@prumo/domain/products';
import { idSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { findRows } from '../../database/rows.js';
import { findOverrides, listShelfLifeOverrides } from './overrideQueries.js';
import { findIdsUsedOutsideScope, listProductsOfStore } from './queries.js';

/** Adds `isUsedOutsideScope` to each of `products` for a member who can edit products. */
export async function addScopeFlags(client, member, products) {
  if (!isManagerRole(member.role)) return products;
  const productIds = products.map((product) => product.id);
  const sharedIds = member.role === 'owner' ? new Set() : await findIdsUsedOutsideScope(client, member, productIds);
  return products.map((product) => ({ isUsedOutsideScope: sharedIds.has(product.id), ...product }));
}

export async function listStoreProducts({ pool }, member, storeId, page) {
  const products = await listProductsOfStore(pool, storeId, { ...page, includeUnstocked: isManagerRole(member.role) });
  const overrides = await findOverrides(
    pool,
    products.map((product) => getOverrideId(product.id, storeId)),
  );
  const overridesByProductId = new Map(overrides.map((override) => [override.productId, override]));
  return (await addScopeFlags(pool, member, products)).map((product) =>
    resolveStoreProduct(product, overridesByProductId.get(product.id) ?? createOverride(product.id, storeId)),
  );
}

/** Lists the overrides, in the stores of `member`, with a shelf life that is longer than the company's. */
export async function listExtendedOverrides({ pool }, member, { cursor, limit }) {
  const overrides = await listShelfLifeOverrides(pool, member.storeIds, parseCursor(cursor, [idSchema, idSchema]));
  const products = await findRows(pool, 'products', [...new Set(overrides.map(({ productId }) => productId))]);
  const productsById = new Map(products.map((product) => [product.id, product]));
  function isExtended(override) {
    const product = productsById.get(override.productId);
    return !product.deletedAt && listExtendedOwnChoices(product, override).length > 0;
  }
  return buildPage(overrides.filter(isExtended), limit, ({ productId, storeId }) => [productId, storeId]);
}
