// Policies for `authorizeRequest`. They run before validation, so each parses the id that it reads.
import { idSchema } from '@prumo/domain/validation';
import { findRow } from '../database/rows.js';
import { ForbiddenError, NotFoundError } from './errors.js';
import { listScopeStoreIds, requireCompanyAccess, requireStoreAccess, requireWritableStores } from './scope.js';
import { parseInput } from './validate.js';

/** Returns the id at `idPath`, such as `query.store` or `body.companyId`, or throws 400. */
export function readRequestId(request, idPath) {
  const [source, fieldName] = idPath.split('.');
  return parseInput(idSchema, request[source]?.[fieldName], idPath);
}

/** Returns the membership that admits `request` to `storeId`. A deleted store admits reads only. */
export function requireStoreRequestAccess(request, storeId, roles) {
  const member = requireStoreAccess(request.user, storeId, roles);
  if (request.method !== 'GET') requireWritableStores(member, [storeId]);
  return member;
}

/** Admits `roles` of the company whose id is at `idPath`. */
export function requireCompanyRole(roles, idPath) {
  return (request) => requireCompanyAccess(request.user, readRequestId(request, idPath), roles);
}

/** Admits `roles` of the store whose id is at `idPath`. */
export function requireStoreRole(roles, idPath) {
  return (request) => requireStoreRequestAccess(request, readRequestId(request, idPath), roles);
}

/** Admits `roles` of the store of row `:id`, or of its company if it has no store. Sets `request.row`. */
export function requireRowRole(roles, tableName) {
  return async (request, { pool }) => {
    const id = readRequestId(request, 'params.id');
    request.row = await findRow(pool, tableName, id);
    if (!request.row) throw new NotFoundError(`${tableName} has no row with id ${id}`);

    const { storeId, companyId } = request.row;
    return storeId
      ? requireStoreRequestAccess(request, storeId, roles)
      : requireCompanyAccess(request.user, companyId, roles);
  };
}

/**
 * Admits `roles` to a read over several stores, and sets `request.storeIds`: the store in `?store`,
 * else the stores in scope of `?company`, else all stores where the user has one of `roles`.
 */
export function requireScopeRole(roles, scopeOptions) {
  return (request) => {
    if (request.query.store !== undefined) {
      request.storeIds = [readRequestId(request, 'query.store')];
      return requireStoreAccess(request.user, request.storeIds[0], roles);
    }
    if (request.query.company !== undefined) {
      const member = requireCompanyAccess(request.user, readRequestId(request, 'query.company'), roles);
      request.storeIds = listScopeStoreIds({ memberships: [member] }, roles, scopeOptions);
      return member;
    }
    if (!request.user.memberships.some((membership) => roles.includes(membership.role))) {
      throw new ForbiddenError(`Requires role ${roles.join(' or ')} in a company`);
    }
    request.storeIds = listScopeStoreIds(request.user, roles, scopeOptions);
    return null;
  };
}

/** Like `requireScopeRole`, but a read of the one store in `?store` admits `storeRoles` instead of `scopeRoles`. */
export function requireStoreOrScopeRole(storeRoles, scopeRoles) {
  return (request) => requireScopeRole(request.query.store === undefined ? scopeRoles : storeRoles)(request);
}
