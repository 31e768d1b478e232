import { canGrantAccess, canManageMember, hasRequiredStores } from '@prumo/domain/members';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { findMember, findMembers, findOtherOwner } from './queries.js';

/**
 * Runs `callback(client, actor)` under the company's row lock, which serializes all changes to its members.
 * `actor` is `membership` read again under the lock, because a concurrent request may have just reduced it.
 */
export function runMemberTransaction(pool, membership, callback) {
  return runTransaction(pool, async (client) => {
    const company = await lockRow(client, 'companies', membership.companyId);
    const member = await findMember(client, membership.id);
    if (member?.status !== 'active' || company.deletedAt) {
      throw new ForbiddenError(`Member ${membership.id} is no longer active`);
    }
    return callback(client, { ...membership, role: member.role, storeIds: member.storeIds });
  });
}

export function requireGrantableAccess(actor, access) {
  if (!canGrantAccess(actor, access)) {
    throw new ForbiddenError(`Role ${actor.role} cannot grant role ${access.role} in these stores`);
  }
}

/** Throws unless a member or invite with `email`, which can be missing, may have `role` and `storeIds`. */
export function requireValidAccess({ email, role, storeIds }) {
  if (!hasRequiredStores({ role, storeIds })) {
    throw new BadRequestError('store_required', `storeIds must leave role ${role} at least one store`);
  }
  if (!email && role !== 'staff') {
    throw new ConflictError('member_without_email', `Role ${role} requires an e-mail address`);
  }
}

/** Returns the members `memberIds`, in that order, or throws unless `actor` may change each. */
export async function requireManageableMembers(client, actor, memberIds) {
  const membersById = new Map((await findMembers(client, memberIds)).map((member) => [member.id, member]));
  return memberIds.map((memberId) => {
    const member = membersById.get(memberId);
    if (!member) throw new NotFoundError(`members has no row with id ${memberId}`);
    if (member.companyId !== actor.companyId || !canManageMember(actor, member)) {
      throw new ForbiddenError(`Member ${memberId} is not staff of a store in scope`);
    }
    return member;
  });
}

export async function requireManageableMember(client, actor, memberId) {
  const [member] = await requireManageableMembers(client, actor, [memberId]);
  return member;
}

/** Locks the company and throws 409 `last_owner` when `member` is its only active owner and it is not deleted. */
export async function requireOtherOwner(client, member) {
  const company = await lockRow(client, 'companies', member.companyId);
  if (!company.deletedAt && !(await findOtherOwner(client, member))) {
    throw new ConflictError('last_owner', `Member ${member.id} is the only owner of the company`, {
      companyId: company.id,
      companyName: company.name,
    });
  }
}
