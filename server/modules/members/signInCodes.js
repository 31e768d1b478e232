// A member without an e-mail address signs in with a one-time code from a manager.
import { canIssueSignInCode, canRestoreMember } from '@prumo/domain/members';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { insertRow, lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { hashSecret } from '../../http/secrets.js';
import { getSignInEmail } from '../accounts/profile.js';
import { createSession } from '../accounts/sessions.js';
import { insertAuditEvents } from '../audit/queries.js';
import { deleteSessionsWithoutAccess } from '../devices/queries.js';
import { insertMemberEvent } from './access.js';
import { saveSignInCodes, takeSignInCode } from './codeQueries.js';
import { assignCodes } from './codes.js';
import { insertMembers } from './creation.js';
import {
  requireManageableMember,
  requireManageableMembers,
  requireValidAccess,
  runMemberTransaction,
} from './guards.js';
import { findMember, findMemberByUser } from './queries.js';

const RETRY_VALID_MS = 15 * MINUTE_MS;

/** Returns the members `memberIds`, or throws unless `actor` may issue a sign-in code for each. */
async function requireCodeMembers(client, actor, memberIds) {
  const members = await requireManageableMembers(client, actor, memberIds);
  for (const member of members) {
    if (member.status === 'removed') throw new NotFoundError(`Member ${member.id} is removed`);
    if (member.email) throw new ConflictError('member_has_email', `Member ${member.id} has an e-mail address`);
    if (!canIssueSignInCode(actor, member)) throw new ForbiddenError(`Member ${member.id} has a store out of scope`);
  }
  return members;
}

async function createSignInCodes(client, actor, memberIds, now) {
  const members = await assignCodes(client, actor.companyId, await requireCodeMembers(client, actor, memberIds), now);
  await saveSignInCodes(client, actor, members);
  return members;
}

function insertIssueEvents(client, actor, memberIds, now) {
  const event = { subjectType: 'member', action: 'sign_in_code_issued', createdAt: now };
  const events = memberIds.map((subjectId) => ({ ...event, subjectId }));
  return insertAuditEvents(client, actor, events);
}

/** Gives each member a new code in place of any unused one, and returns them with `code` and `expiresAt`. */
export function issueSignInCodes({ pool, clock }, membership, memberIds) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const now = clock.now();
    const members = await createSignInCodes(client, actor, memberIds, now);
    await insertIssueEvents(client, actor, memberIds, now);
    return members;
  });
}

/** Adds a staff member. Codes are stored hashed, so a replay of `id` keeps the one member and issues a new code. */
export function createMember({ pool, clock }, membership, { id, name, storeIds }) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const now = clock.now();
    requireWritableStores(actor, storeIds);
    if (await findMember(client, id)) await insertIssueEvents(client, actor, [id], now);
    else await insertMembers(client, actor, [{ id, name, role: 'staff', storeIds }], now);

    const [member] = await createSignInCodes(client, actor, [id], now);
    return member;
  });
}

async function reactivateMember(client, actor, member, now) {
  if (!canRestoreMember(actor, member)) throw new ForbiddenError(`The caller cannot restore member ${member.id}`);
  requireValidAccess(member);
  await updateRow(client, 'members', member.id, { status: 'active' });
  await deleteSessionsWithoutAccess(client, member.userId);
  const details = { role: member.role, addedStoreIds: member.storeIds };
  await insertMemberEvent(client, actor, member, { action: 'added', details, now });
}

/** Returns a removed member to their stores, with a code. A replay only issues another code. */
export function restoreMember({ pool, clock }, membership, memberId) {
  return runMemberTransaction(pool, membership, async (client, actor) => {
    const now = clock.now();
    const storedMember = await requireManageableMember(client, actor, memberId);
    if (storedMember.status === 'removed') await reactivateMember(client, actor, storedMember, now);
    else await insertIssueEvents(client, actor, [memberId], now);

    const [member] = await createSignInCodes(client, actor, [memberId], now);
    return member;
  });
}

/** Locks and returns the user that `signInCode` opens, or returns null. */
async function lockCodeUser(client, signInCode) {
  const member = await findMember(client, signInCode.memberId);
  const user = await lockRow(client, 'users', member.userId);
  // The issuer knows the code, so it lapses when they could no longer issue it.
  const issuer = await findMemberByUser(client, signInCode.companyId, signInCode.issuedByUserId);
  const isValid = issuer.status === 'active' && canIssueSignInCode(issuer, member) && !getSignInEmail(user);
  return isValid && !user.deletedAt ? user : null;
}

/** Uses up `code` and opens a session. The same `attemptId` can repeat the request, in case its response was lost. */
export function signInWithCode({ pool, clock }, { code, attemptId }) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const retryHash = hashSecret(`${code}:${attemptId}`);
    const signInCode = await takeSignInCode(client, [hashSecret(code), retryHash], now);
    const user = signInCode && (await lockCodeUser(client, signInCode));
    if (!user) throw new BadRequestError('invalid_code', 'code is unknown, used or expired');

    if (attemptId) {
      const isRetry = signInCode.codeHash.equals(retryHash);
      const expiresAt = isRetry ? signInCode.expiresAt : addMilliseconds(now, RETRY_VALID_MS);
      await insertRow(client, 'sign_in_codes', { ...signInCode, codeHash: retryHash, expiresAt });
    }
    return createSession(client, user, now);
  });
}
