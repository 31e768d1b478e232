// A deleted store accepts no writes, except the checklist evidence that its devices had not sent.
import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { ConflictError } from '../../http/errors.js';
import { listScopeStoreIds, requireCompanyAccess, requireStoreAccess } from '../../http/scope.js';
import { findFormerStore } from './queries.js';

/** Returns the membership with which `user` works in `storeId`, or did at its deletion. Otherwise throws 403. */
export async function requireEvidenceAccess(pool, user, storeId) {
  const isInScope = listScopeStoreIds(user, CHECKLIST_ROLES).includes(storeId);
  const formerStore = isInScope ? null : await findFormerStore(pool, storeId, user.id);
  return formerStore
    ? requireCompanyAccess(user, formerStore.companyId, CHECKLIST_ROLES)
    : requireStoreAccess(user, storeId, CHECKLIST_ROLES);
}

/** Throws 409 when one of `instants` is after a deleted store's `deletedAt`. */
export function requireBeforeDeletion({ deletedAt }, instants) {
  if (instants.some((instant) => new Date(instant) > new Date(deletedAt))) {
    throw new ConflictError('store_deleted', `The store was deleted at ${deletedAt} and accepts no later evidence`);
  }
}
