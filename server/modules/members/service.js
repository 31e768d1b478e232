import { canGrantAccess, restrictToScope, subtractStoreIds } from '@prumo/domain/members';
import { BadRequestError, NotFoundError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { changeMemberAccess, removeFromScope } from './access.js';
import { requireGrantableAccess, requireManageableMember, requireValidAccess, runMemberTransaction } from './guards.js';
import { issueInviteCode } from './invites.js';
import { findInviter, findMemberByUser, listVisibleMembers } from './queries.js';

/** Lists the members that `viewer` can see, each with only the stores that are in the viewer's scope. */
export async function listMembers({ pool }, viewer, page) {
  const members = await listVisibleMembers(pool, viewer, page);
  return members.map((member) => restrictToScope(viewer, member));
}

/** Replaces the code of `invite` if its inviter, who knows that code, cannot grant its access. Otherwise returns null. */
async function replaceUngrantableCode(dependencies, client, actor, invite) {
  const inviter = await findInviter(client, invite);
  return inviter && canGrantAccess(inviter, invite) ? null : issueInviteCode(dependencies, client, actor, invite);
}

/** Sets a member's role and their stores within the caller's scope. Their other stores stay as they are. */
export function updateMember(dependencies, membership, memberId, { role, storeIds, reassignToUserId }) {
  return runMemberTransaction(dependencies.pool, membership, async (client, actor) => {
    const member = await requireManageableMember(client, actor, memberId);
    if (member.status === 'removed') throw new NotFoundError(`Member ${memberId} is removed`);
    requireWritableStores(actor, storeIds);
    requireGrantableAccess(actor, { role, storeIds });
    if (reassignToUserId) await requireReplacement(client, actor, member, reassignToUserId);

    const updatedMember = await changeMemberAccess(client, actor, member, {
      role,
      storeIds: [...subtractStoreIds(member.storeIds, actor.storeIds), ...storeIds],
      reassignToUserId,
      now: dependencies.clock.now(),
    });
    requireValidAccess(updatedMember);
    const reissuedInvite =
      member.status === 'invited' ? await replaceUngrantableCode(dependencies, client, actor, updatedMember) : null;
    return { ...restrictToScope(actor, updatedMember), reissuedInvite };
  });
}

async function requireReplacement(client, actor, member, userId) {
  const replacement = await findMemberByUser(client, actor.companyId, userId);
  const isInScope = replacement?.status === 'active' && restrictToScope(actor, replacement).storeIds.length > 0;
  if (!isInScope || replacement.id === member.id) {
    throw new BadRequestError('invalid_replacement', 'reassignToUserId must be another member of a store in scope');
  }
}

export function removeMember({ pool, clock }, membership, memberId, { reassignToUserId }) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const member = await requireManageableMember(client, actor, memberId);
    if (member.status === 'removed') return;
    if (reassignToUserId) await requireReplacement(client, actor, member, reassignToUserId);
    await removeFromScope(client, actor, member, { reassignToUserId, now: clock.now() });
  });
}
