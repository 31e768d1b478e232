import { BadRequestError } from '../../http/errors.js';
import { findUnknownProductIds } from './queries.js';

/**
 * Returns `records`, each with a `productId` and a `productName`, or throws 400 if the company never had one of the
 * products. With `unlinksUnknownProducts` such a record keeps only its name, as when a product's upload was discarded.
 */
export async function resolveProductLinks(client, companyId, records, { unlinksUnknownProducts }) {
  const requestedIds = records.flatMap((record) => record.productId ?? []);
  const productIds = await findUnknownProductIds(client, companyId, requestedIds);
  if (productIds.length > 0 && !unlinksUnknownProducts) {
    throw new BadRequestError('label_product_unknown', `The company has no product ${productIds[0]}`, { productIds });
  }
  return records.map((record) => (productIds.includes(record.productId) ? { ...record, productId: null } : record));
}
