// Checks against `user.memberships`, which authentication reads from the database on each request.
import { ConflictError, ForbiddenError } from './errors.js';

/** Returns the user's membership of `companyId`, or throws 403 unless its role is one of `roles`. */
export function requireCompanyAccess(user, companyId, roles) {
  const member = user.memberships.find((membership) => membership.companyId === companyId);
  if (!roles.includes(member?.role)) throw new ForbiddenError(`Requires role ${roles.join(' or ')} in the company`);
  return member;
}

/** Returns the membership whose scope holds `storeId`, or throws 403 unless its role is one of `roles`. */
export function requireStoreAccess(user, storeId, roles) {
  const member = user.memberships.find(
    (membership) => membership.storeIds.includes(storeId) || membership.deletedStoreIds.includes(storeId),
  );
  if (!roles.includes(member?.role)) throw new ForbiddenError(`Requires role ${roles.join(' or ')} in the store`);
  return member;
}

/** Throws unless `member` can write to each of `storeIds`: 409 for a deleted store, otherwise 403. */
export function requireWritableStores(member, storeIds) {
  for (const storeId of storeIds) {
    if (member.deletedStoreIds.includes(storeId)) {
      throw new ConflictError('store_deleted', `Store ${storeId} is deleted and read-only`);
    }
    if (!member.storeIds.includes(storeId)) throw new ForbiddenError(`Store ${storeId} is out of scope`);
  }
}

/** Returns the ids of the stores, in all of the user's companies, where their role is one of `roles`. */
export function listScopeStoreIds(user, roles, { includeDeleted = false } = {}) {
  return user.memberships
    .filter((membership) => roles.includes(membership.role))
    .flatMap((membership) => [...membership.storeIds, ...(includeDeleted ? membership.deletedStoreIds : [])]);
}
