import { canGrantAccess, restrictToScope, subtractStoreIds } from '@prumo/domain/members';
import { BadRequestError, NotFoundError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { changeMemberAccess, changeStaffStores, removeFromScope } from './access.js';
import {
  requireGrantableAccess,
  requireManageableMember,
  requireManageableMembers,
  requireValidAccess,
  runMemberTransaction,
} from './guards.js';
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

const replaceScopeStores = (actor, member, storeIds) => [
  ...subtractStoreIds(member.storeIds, actor.storeIds),
  ...storeIds,
];

/** Sets a member's role and their stores within the caller's scope. Their other stores stay as they are. */
async function saveMemberEdit(dependencies, client, actor, memberId, { role, storeIds, reassignToUserId }) {
  const member = await requireManageableMember(client, actor, memberId);
  if (member.status === 'removed') throw new NotFoundError(`Member ${memberId} is removed`);
  requireWritableStores(actor, storeIds);
  requireGrantableAccess(actor, { role, storeIds });
  if (reassignToUserId) await requireReplacement(client, actor, member, reassignToUserId);

  const updatedMember = await changeMemberAccess(client, actor, member, {
    role,
    storeIds: replaceScopeStores(actor, member, storeIds),
    reassignToUserId,
    now: dependencies.clock.now(),
  });
  requireValidAccess(updatedMember);
  const reissuedInvite =
    member.status === 'invited' ? await replaceUngrantableCode(dependencies, client, actor, updatedMember) : null;
  return { ...restrictToScope(actor, updatedMember), reissuedInvite };
}

/** Like `saveMemberEdit`, for many `{id, role, storeIds}`, inside `runMemberTransaction`. Staff move in bulk. */
export async function saveMemberEdits(dependencies, client, actor, edits) {
  const members = await requireManageableMembers(
    client,
    actor,
    edits.map(({ id }) => id),
  );
  const moves = [];
  for (const [index, { role, storeIds }] of edits.entries()) {
    const member = members[index];
    if (member.status === 'active' && member.role === 'staff' && role === 'staff') {
      requireGrantableAccess(actor, { role, storeIds });
      requireValidAccess({ role, storeIds });
      moves.push({ member, storeIds: replaceScopeStores(actor, member, storeIds) });
    } else {
      await saveMemberEdit(dependencies, client, actor, member.id, { role, storeIds });
    }
  }
  await changeStaffStores(client, actor, moves, dependencies.clock.now());
}

export function updateMember(dependencies, membership, memberId, edit) {
  return runMemberTransaction(dependencies.pool, membership, (client, actor) =>
    saveMemberEdit(dependencies, client, actor, memberId, edit),
  );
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
