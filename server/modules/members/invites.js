import { randomUUID } from 'node:crypto';
import { canGrantAccess, subtractStoreIds } from '@prumo/domain/members';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, HttpError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { createOneTimeCode, hashSecret } from '../../http/secrets.js';
import { moveAuditEvents } from '../audit/queries.js';
import { enqueueEmail } from '../mail/service.js';
import { changeMemberAccess, insertMemberEvent, removeFromScope } from './access.js';
import { requireGrantableAccess, requireManageableMember, runMemberTransaction } from './guards.js';
import { buildInviteEmail } from './inviteEmail.js';
import { deleteInvite, findInviteByCode, findMemberByUser, saveMemberAccess } from './queries.js';

const INVITE_VALID_DAY_COUNT = 7;

/** Gives `invite` a new code in place of any other, e-mails it, and makes `actor` the inviter. */
export async function issueInviteCode(dependencies, client, actor, invite) {
  if (!canGrantAccess(actor, invite)) {
    throw new HttpError(403, 'invite_out_of_scope', `Invite ${invite.id} gives access that the caller cannot grant`);
  }

  const code = createOneTimeCode();
  const expiresAt = addMilliseconds(dependencies.clock.now(), INVITE_VALID_DAY_COUNT * DAY_MS);
  await updateRow(client, 'members', invite.id, {
    inviteEmail: invite.email,
    inviteCodeHash: hashSecret(code),
    inviteExpiresAt: expiresAt,
    invitedByUserId: actor.userId,
  });

  const { locale } = await findRow(client, 'users', actor.userId);
  const values = { companyName: actor.companyName, code, validDayCount: INVITE_VALID_DAY_COUNT };
  await enqueueEmail(dependencies, client, { to: invite.email, ...buildInviteEmail(locale, values) });
  return { id: invite.id, email: invite.email, code, expiresAt };
}

async function requirePendingInvite(client, actor, inviteId) {
  const invite = await requireManageableMember(client, actor, inviteId);
  if (invite.status !== 'invited') throw new ConflictError('invite_accepted', `Invite ${inviteId} is already accepted`);
  return invite;
}

/** Creates an invite. Codes are stored hashed, so a replay of `id` keeps the one invite and gives it a new code. */
export function createInvite(dependencies, membership, { id = randomUUID(), email, role, storeIds }) {
  return runMemberTransaction(dependencies.pool, membership, async (client, actor) => {
    requireWritableStores(actor, storeIds);
    requireGrantableAccess(actor, { role, storeIds });

    const now = dependencies.clock.now();
    const fields = { id, companyId: actor.companyId, role, status: 'invited', createdAt: now };
    const insertedRow = await insertRow(client, 'members', fields);
    if (insertedRow) {
      await saveMemberAccess(client, insertedRow, { role, storeIds });
      const details = { role, addedStoreIds: role === 'owner' ? [] : storeIds };
      await insertMemberEvent(client, actor, insertedRow, { action: 'invited', details, now });
    } else {
      const storedInvite = await requirePendingInvite(client, actor, id);
      requireGrantableAccess(actor, storedInvite);
      await changeMemberAccess(client, actor, storedInvite, { role, storeIds, now });
    }
    return issueInviteCode(dependencies, client, actor, { id, email, role, storeIds });
  });
}

export function resendInvite(dependencies, membership, inviteId) {
  return runMemberTransaction(dependencies.pool, membership, async (client, actor) => {
    const invite = await requirePendingInvite(client, actor, inviteId);
    await insertMemberEvent(client, actor, invite, { action: 'invite_resent', now: dependencies.clock.now() });
    return issueInviteCode(dependencies, client, actor, invite);
  });
}

/** Deletes an invite. One that also has stores outside the caller's scope stays valid for those. */
export function revokeInvite({ pool, clock }, membership, inviteId) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    await removeFromScope(client, actor, await requirePendingInvite(client, actor, inviteId), { now: clock.now() });
  });
}

async function requireInviteByCode(client, code, now) {
  const invite = await findInviteByCode(client, hashSecret(code), now);
  if (!invite) throw new BadRequestError('invalid_code', 'code is unknown, used or expired');
  return invite;
}

/** Makes `user` a member. For an active member, an invite with their role adds its stores; none changes their role. */
export function acceptInvite({ pool, clock }, user, code) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const { companyId } = await requireInviteByCode(client, code, now);
    await lockRow(client, 'companies', companyId);
    // The invite can be used, changed or revoked while this transaction waits for the lock.
    const invite = await requireInviteByCode(client, code, now);

    const previousMember = await findMemberByUser(client, companyId, user.id);
    const isActive = previousMember?.status === 'active';
    const currentStoreIds = isActive ? previousMember.storeIds : [];
    const addedStoreIds = invite.role === 'owner' ? [] : subtractStoreIds(invite.storeIds, currentStoreIds);
    if (isActive && (previousMember.role !== invite.role || addedStoreIds.length === 0)) {
      throw new ConflictError('already_member', 'The user is already a member of the company');
    }

    if (previousMember) {
      await deleteInvite(client, invite.id);
      await moveAuditEvents(client, { companyId, fromSubjectId: invite.id, toSubjectId: previousMember.id });
    }
    const member = await updateRow(client, 'members', (previousMember ?? invite).id, {
      userId: user.id,
      status: 'active',
      inviteEmail: null,
      inviteCodeHash: null,
      inviteExpiresAt: null,
    });
    const details = { role: invite.role, addedStoreIds };
    await insertMemberEvent(client, member, member, { action: 'joined', details, now });
    return saveMemberAccess(client, member, { role: invite.role, storeIds: [...currentStoreIds, ...addedStoreIds] });
  });
}
