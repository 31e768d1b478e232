// The effects of a change of access. Except for `leaveCompany`, call these under the company's row lock.
import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { listFieldChanges } from '@prumo/domain/collections';
import { canGrantAccess, subtractStoreIds } from '@prumo/domain/members';
import { lockRow, updateRow } from '../../database/rows.js';
import { insertAuditEvent, insertAuditEvents } from '../audit/queries.js';
import { revokeMemberSessions } from '../devices/queries.js';
import { findAssigneeIds, reassignMemberWork } from '../schedules/reassignment.js';
import { requireOtherOwner } from './guards.js';
import {
  deleteInvite,
  expireInvites,
  findMember,
  listInvitesByInviter,
  replaceMemberStores,
  saveMemberAccess,
} from './queries.js';

export function insertMemberEvent(client, actor, member, { action, details, now }) {
  const event = { subjectType: 'member', subjectId: member.id, action, details, createdAt: now };
  return insertAuditEvent(client, actor, event);
}

const getAuditedAccess = ({ role, storeIds }) => ({ role, storeIds: role === 'owner' ? null : [...storeIds].sort() });

/** Returns the audit details of giving `member` the `role` and `storeIds`. */
function describeAccessChange(member, { role, storeIds }) {
  return {
    role,
    previousRole: member.role,
    addedStoreIds: role === 'owner' ? [] : subtractStoreIds(storeIds, member.storeIds),
    removedStoreIds: role === 'owner' ? [] : subtractStoreIds(member.storeIds, storeIds),
    changes: listFieldChanges(getAuditedAccess(member), getAuditedAccess({ role, storeIds })),
  };
}

/** Does what `changeMemberAccess` does for each `{member, storeIds}` of active staff who stay staff, in bulk. */
export async function changeStaffStores(client, actor, moves, now) {
  const assigneeIds = await findAssigneeIds(client, actor, now);
  for (const { member, storeIds } of moves.filter((move) => assigneeIds.has(move.member.userId))) {
    const removedStoreIds = subtractStoreIds(member.storeIds, storeIds);
    await reassignMemberWork(client, actor, { leaver: member, replacementId: null, storeIds: removedStoreIds, now });
  }

  const events = moves.map(({ member, storeIds }) => ({
    subjectType: 'member',
    subjectId: member.id,
    action: 'updated',
    details: describeAccessChange(member, { role: 'staff', storeIds }),
    createdAt: now,
  }));
  const members = moves.map(({ member, storeIds }) => ({ id: member.id, storeIds }));
  await insertAuditEvents(client, actor, events);
  await replaceMemberStores(client, actor.companyId, members);
}

/** Sets the role and stores of a member or an invite, and returns it. */
export async function changeMemberAccess(client, actor, member, { role, storeIds, reassignToUserId = null, now }) {
  const details = describeAccessChange(member, { role, storeIds });
  const { addedStoreIds, removedStoreIds } = details;
  if (role === member.role && addedStoreIds.length === 0 && removedStoreIds.length === 0) return member;

  if (member.status === 'active' && role !== 'owner') {
    await requireOtherOwner(client, member);
    await reassignMemberWork(client, actor, {
      leaver: member,
      replacementId: reassignToUserId,
      storeIds: CHECKLIST_ROLES.includes(role) ? removedStoreIds : member.storeIds,
      now,
    });
    // An inviter knows the codes of their invites, and could use one to regain the lost access.
    const invites = await listInvitesByInviter(client, member);
    const ungrantableInvites = invites.filter((invite) => !canGrantAccess({ role, storeIds }, invite));
    await expireInvites(client, ungrantableInvites, now);
  }

  await insertMemberEvent(client, actor, member, { action: 'updated', details, now });
  return saveMemberAccess(client, member, { role, storeIds });
}

/** Ends a membership. Its store rows stay, so that those stores' managers can still filter history by the person. */
async function deactivateMember(client, actor, member, { reassignToUserId = null, now }) {
  await requireOtherOwner(client, member);
  await reassignMemberWork(client, actor, {
    leaver: member,
    replacementId: reassignToUserId,
    storeIds: member.storeIds,
    now,
  });
  await expireInvites(client, await listInvitesByInviter(client, member), now);
  await updateRow(client, 'members', member.id, { status: 'removed', invitedEmailHash: null });
  await revokeMemberSessions(client, member);
  const action = actor.id === member.id ? 'left' : 'removed';
  await insertMemberEvent(client, actor, member, { action, details: { role: member.role }, now });
}

/** Removes a member or an invite from the stores of `actor`, and from the company if it has no other store. */
export async function removeFromScope(client, actor, member, { reassignToUserId, now }) {
  const { role } = member;
  const keptStoreIds = subtractStoreIds(member.storeIds, actor.storeIds);
  if (actor.role !== 'owner' && keptStoreIds.length > 0) {
    await changeMemberAccess(client, actor, member, { role, storeIds: keptStoreIds, reassignToUserId, now });
  } else if (member.status === 'invited') {
    await deleteInvite(client, member.id);
    await insertMemberEvent(client, actor, member, { action: 'invite_revoked', details: { role }, now });
  } else {
    await deactivateMember(client, actor, member, { reassignToUserId, now });
  }
}

/** Ends the user's own `membership`, as account deletion does. Throws 409 `last_owner` for the only owner. */
export async function leaveCompany(client, membership, now) {
  await lockRow(client, 'companies', membership.companyId);
  const member = await findMember(client, membership.id);
  if (member?.status === 'active') await deactivateMember(client, member, member, { now });
}
