import { isServingStore } from '@prumo/domain/inventory';
import { ForbiddenError } from '../../http/errors.js';

/**
 * Returns `supplier` without the ids of stores outside the scope of `member`.
 * Throws 403 when it serves no store in a manager's scope.
 */
export function restrictSupplierToScope(supplier, member) {
  if (!isSupplierInScope(supplier, member)) {
    throw new ForbiddenError(`Supplier ${supplier.id} serves no store in scope`);
  }

  const { companyStoreCount, childCount, ...fields } = supplier;
  const servedStoreCount = supplier.storeIds?.length ?? companyStoreCount;
  const isInScope = (storeId) => member.storeIds.includes(storeId);
  return {
    ...fields,
    storeIds: supplier.storeIds?.filter(isInScope) ?? null,
    isUsedOutsideScope: servedStoreCount > listServedStoreIds(supplier, member).length,
  };
}

export function isSupplierInScope(supplier, member) {
  return member.role === 'owner' || listServedStoreIds(supplier, member).length > 0;
}

/** Returns the `storeIds` of a supplier that `member` creates without choosing any. */
export function getDefaultStoreIds(member) {
  return member.role === 'owner' ? null : member.storeIds;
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
