import { isMinimumWithinTarget } from '@prumo/domain/products';
import { BadRequestError } from '../../http/errors.js';

/**
 * Tells whether `body` comes from a device's upload queue. Release 1.x sends no `actedAt`: its edits have a `writeId`,
 * and its new products have `storageShelfLives` without `defaultStorageMethod`.
 */
function isQueuedWrite({ actedAt }, { id, writeId, storageShelfLives, defaultStorageMethod }) {
  return Boolean(actedAt || writeId || (id && storageShelfLives && defaultStorageMethod === undefined));
}

/**
 * Throws 400 when `body` changes the stock levels of `previousProduct`, which is null for a new product, to a minimum
 * above the target. A queued write is exempt, because rejecting it would drop its other values: the form of release
 * 1.x lacks the rule, and a colleague can have changed the other level since.
 */
export function requireValidStockLevels({ member, body }, previousProduct, product) {
  const { minStock, targetStock, storeId } = product;
  const isUnchanged = minStock === previousProduct?.minStock && targetStock === previousProduct.targetStock;
  if (isUnchanged || isMinimumWithinTarget(product) || isQueuedWrite(member, body)) return;

  const message = `minStock ${minStock} must not exceed targetStock ${targetStock}`;
  throw new BadRequestError('minimum_above_target', message, { storeId });
}
