import { groupBy } from '@prumo/domain/collections';
import { createSupplierSelector } from '@prumo/domain/inventory';
import { queryRows } from '../../database/rows.js';
import { ForbiddenError } from '../../http/errors.js';
import { listPrices, listStoreSuppliers } from '../suppliers/queries.js';

// Parsing one query's prices blocks every other request.
const PRICE_BATCH_PRODUCT_COUNT = 500;

/**
 * Returns the `name`, `unit` and `isStocked` of the product of each of `lines`, by id. A deleted one is not stocked.
 * Throws 403 for a product of another company.
 */
export async function readLineProducts(client, { companyId, storeId }, lines) {
  const productIds = [...new Set(lines.map((line) => line.productId))];
  const products = await queryRows(
    client,
    `SELECT id, name, unit,
       id IN (SELECT id FROM store_products WHERE store_id = $2 AND id = ANY($3) AND is_stocked) AS is_stocked
     FROM products WHERE company_id = $1 AND id = ANY($3)`,
    [companyId, storeId, productIds],
  );
  if (products.length < productIds.length) {
    throw new ForbiddenError(`Each productId must be a product of company ${companyId}`);
  }
  return new Map(products.map((product) => [product.id, product]));
}

async function attachStorePrices(client, suppliers, { storeId, productIds }) {
  const prices = [];
  for (let index = 0; index < productIds.length; index += PRICE_BATCH_PRODUCT_COUNT) {
    const filter = { storeIds: [storeId], productIds: productIds.slice(index, index + PRICE_BATCH_PRODUCT_COUNT) };
    prices.push(await listPrices(client, suppliers, filter));
  }
  const pricesBySupplierId = groupBy(prices.flat(), (price) => price.supplierId);
  return suppliers.map((supplier) => ({ ...supplier, prices: pricesBySupplierId.get(supplier.id) ?? [] }));
}

/** Reads what `resolveShoppingLines` needs for `lines` of the store of `list`, and no other product's prices. */
export async function readCatalog(client, list, lines) {
  const productsById = await readLineProducts(client, list, lines);
  const suppliers = await listStoreSuppliers(client, list);
  const pricedSuppliers = await attachStorePrices(
    client,
    suppliers.filter((supplier) => !supplier.deletedAt),
    { storeId: list.storeId, productIds: [...productsById.keys()] },
  );
  return {
    productsById,
    supplierNamesById: new Map(suppliers.map(({ id, name }) => [id, name])),
    selectSupplier: createSupplierSelector(pricedSuppliers, list.storeId),
  };
}

/** Like `readCatalog`, for `lines` from a request. Throws 403 for a supplier that never served the store. */
export async function readRequestCatalog(client, list, lines) {
  const catalog = await readCatalog(client, list, lines);
  if (lines.some(({ supplierId }) => supplierId !== null && !catalog.supplierNamesById.has(supplierId))) {
    throw new ForbiddenError(`Each supplierId must be a supplier of store ${list.storeId}`);
  }
  return catalog;
}
