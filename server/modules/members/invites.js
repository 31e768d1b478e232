import { randomUUID } from 'node:crypto';
import { canGrantAccess, hasRequiredStores, subtractStoreIds } from '@prumo/domain/members';
import { DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, HttpError } from '../../http/errors.js';
import { consumeLimit } from '../../http/rateLimits.js';
import { requireWritableStores } from '../../http/scope.js';
import { hashSecret } from '../../http/secrets.js';
import { moveAuditEvents } from '../audit/queries.js';
import { deleteSessionsWithoutAccess, isSessionRevoked } from '../devices/queries.js';
import { enqueueEmails } from '../mail/service.js';
import { changeMemberAccess, insertMemberEvent, removeFromScope } from './access.js';
import { saveInviteCodes } from './codeQueries.js';
import { assignCodes, CODE_VALID_DAY_COUNT } from './codes.js';
import { insertMembers } from './creation.js';
import { requireGrantableAccess, requireManageableMember, runMemberTransaction } from './guards.js';
import { buildInviteEmail } from './inviteEmail.js';
import {
  deleteInvite,
  findInviteByCode,
  findMember,
  findMemberByAcceptedCode,
  findMemberByUser,
  saveMemberAccess,
} from './queries.js';

// An invite quotes a company name of the sender's choice, so one sender can e-mail one address only so often.
const RECIPIENT_LIMIT = { keyPrefix: 'invite_recipient', points: 5, duration: DAY_MS / 1000 };

function requireInviteStores(invite) {
  if (!hasRequiredStores(invite)) {
    throw new ConflictError('invite_stores_deleted', `Every store of invite ${invite.id} is deleted`);
  }
}

/** Returns `queued` if an invite from `sender` is to be e-mailed to `email`, and otherwise the reason why not. */
async function decideEmailStatus(client, sender, email) {
  if (!sender.email) return 'sender_unconfirmed';
  return (await consumeLimit(client, RECIPIENT_LIMIT, [sender.id, email])) ? 'recipient_limit' : 'queued';
}

/** Gives each of `invites` a new code in place of any other, e-mails it, and makes `actor` the inviter. */
export async function issueInviteCodes(dependencies, client, actor, invites) {
  for (const invite of invites) {
    if (!canGrantAccess(actor, invite)) {
      throw new HttpError(403, 'invite_out_of_scope', `Invite ${invite.id} gives access that the caller cannot grant`);
    }
    requireInviteStores(invite);
  }

  const { companyId, companyName } = actor;
  const sender = await findRow(client, 'users', actor.userId);
  const issuedInvites = [];
  for (const { id, email, code, expiresAt } of await assignCodes(
    client,
    companyId,
    invites,
    dependencies.clock.now(),
  )) {
    issuedInvites.push({ id, email, code, expiresAt, emailStatus: await decideEmailStatus(client, sender, email) });
  }
  await saveInviteCodes(client, actor, issuedInvites);

  const emails = issuedInvites
    .filter(({ emailStatus }) => emailStatus === 'queued')
    .map(({ email, code }) => ({
      to: email,
      ...buildInviteEmail(sender.locale, { companyName, code, validDayCount: CODE_VALID_DAY_COUNT }),
    }));
  await enqueueEmails(dependencies, client, { kind: 'invite', companyId }, emails);
  return issuedInvites;
}

export async function issueInviteCode(dependencies, client, actor, invite) {
  const [issuedInvite] = await issueInviteCodes(dependencies, client, actor, [invite]);
  return issuedInvite;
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
    const invite = { id, email, role, storeIds };
    if (await findMember(client, id)) {
      const storedInvite = await requirePendingInvite(client, actor, id);
      requireGrantableAccess(actor, storedInvite);
      await changeMemberAccess(client, actor, storedInvite, { role, storeIds, now });
      await updateRow(client, 'members', id, { inviteEmail: email });
    } else {
      await insertMembers(client, actor, [invite], now);
    }
    return issueInviteCode(dependencies, client, actor, invite);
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

/** Returns the valid invite with `codeHash` under its company's lock, or null. */
async function lockInviteByCode(client, codeHash, now) {
  const invite = await findInviteByCode(client, codeHash, now);
  if (!invite) return null;
  await lockRow(client, 'companies', invite.companyId);
  // The invite can be used, changed or revoked while this transaction waits for the lock.
  return findInviteByCode(client, codeHash, now);
}

/** For an active member, an invite with their role adds its stores; none changes their role. */
async function joinCompany(client, user, invite, { codeHash, now }) {
  requireInviteStores(invite);
  const { companyId } = invite;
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
    acceptedCodeHash: codeHash,
    invitedEmailHash: hashSecret(invite.email),
  });
  const details = { role: invite.role, addedStoreIds };
  await insertMemberEvent(client, member, member, { action: 'joined', details, now });
  return saveMemberAccess(client, member, { role: invite.role, storeIds: [...currentStoreIds, ...addedStoreIds] });
}

/** Makes `user` a member. When they repeat a code that they have used, it returns that member again. */
export function acceptInvite({ pool, clock }, user, code) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const codeHash = hashSecret(code);
    const invite = await lockInviteByCode(client, codeHash, now);
    const member = invite
      ? await joinCompany(client, user, invite, { codeHash, now })
      : await findMemberByAcceptedCode(client, user.id, codeHash);
    if (!member) throw new BadRequestError('invalid_code', 'code is unknown, used or expired');

    // A session from before a removal never regains the company, so its device has to sign in again.
    const needsNewSession = await isSessionRevoked(client, user.session.id, member.companyId);
    await deleteSessionsWithoutAccess(client, user.id);
    return { ...member, needsNewSession };
  });
}
