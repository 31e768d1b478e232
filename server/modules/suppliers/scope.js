import { isServingStore } from '@prumo/domain/inventory';
import { ForbiddenError } from '../../http/errors.js';

/**
 * Returns `supplier` without the ids and prices of stores outside the scope of `member`.
 * Throws 403 when it serves no store in a manager's scope.
 */
export function restrictSupplierToScope(supplier, member) {
  if (member.role !== 'owner' && listServedStoreIds(supplier, member).length === 0) {
    throw new ForbiddenError(`Supplier ${supplier.id} serves no store in scope`);
  }

  const { companyStoreCount, ...fields } = supplier;
  const servedStoreCount = supplier.storeIds?.length ?? companyStoreCount;
  const isInScope = (storeId) => member.storeIds.includes(storeId);
  return {
    ...fields,
    storeIds: supplier.storeIds?.filter(isInScope) ?? null,
    prices: supplier.prices.filter((price) => price.storeId === null || isInScope(price.storeId)),
    isUsedOutsideScope: servedStoreCount > listServedStoreIds(supplier, member).length,
  };
}

export function listServedStoreIds(supplier, member) {
  return member.storeIds.filter((storeId) => isServingStore(supplier, storeId));
}

/** Throws 403 when `supplier`, a result of `restrictSupplierToScope`, also serves a store out of scope. */
export function requireUnsharedSupplier(supplier) {
  if (supplier.isUsedOutsideScope) {
    throw new ForbiddenError(
      `Supplier ${supplier.id} serves a store out of scope; only a store's own prices can change`,
    );
  }
}
