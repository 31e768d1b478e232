import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { insertRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError, ForbiddenError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { createOneTimeCode, hashSecret } from '../../http/secrets.js';
import { enqueueEmail } from '../mail/service.js';
import { buildInviteEmail } from './inviteEmail.js';
import {
  deleteInvite,
  findMember,
  findMemberByUser,
  listVisibleMembers,
  lockInvite,
  replaceMemberStores,
} from './queries.js';

const INVITE_VALID_DAY_COUNT = 7;

export function createInvite(dependencies, inviter, locale, { email, role, storeIds }) {
  if (inviter.role !== 'owner' && role !== 'staff') throw new ForbiddenError(`A manager cannot grant role ${role}`);
  requireWritableStores(inviter, storeIds);

  return runTransaction(dependencies.pool, async (client) => {
    const code = createOneTimeCode();
    const createdAt = dependencies.clock.now();
    const invite = await insertRow(client, 'members', {
      id: randomUUID(),
      companyId: inviter.companyId,
      role,
      status: 'invited',
      inviteEmail: email,
      inviteCodeHash: hashSecret(code),
      inviteExpiresAt: addMilliseconds(createdAt, INVITE_VALID_DAY_COUNT * DAY_MS),
      invitedByUserId: inviter.userId,
      createdAt,
    });
    await replaceMemberStores(client, invite, storeIds);
    const values = { companyName: inviter.companyName, code, validDayCount: INVITE_VALID_DAY_COUNT };
    await enqueueEmail(dependencies, client, { to: email, ...buildInviteEmail(locale, values) });
    return { id: invite.id, code, expiresAt: invite.inviteExpiresAt };
  });
}

export function acceptInvite({ pool, clock }, user, code) {
  return runTransaction(pool, async (client) => {
    const invite = await lockInvite(client, hashSecret(code), clock.now());
    if (!invite) throw new BadRequestError('invalid_code', 'code is unknown, used or expired');

    const previousMember = await findMemberByUser(client, invite.companyId, user.id);
    if (previousMember?.status === 'active') {
      throw new ConflictError('already_member', 'The user is already a member of the company');
    }
    if (!previousMember) {
      const clearedInvite = { inviteEmail: null, inviteCodeHash: null, inviteExpiresAt: null };
      await updateRow(client, 'members', invite.id, { ...clearedInvite, userId: user.id, status: 'active' });
      return findMember(client, invite.id);
    }

    // A removed member returns in their own row, which their history refers to.
    const { storeIds } = await findMember(client, invite.id);
    await deleteInvite(client, invite.id);
    await updateRow(client, 'members', previousMember.id, { role: invite.role, status: 'active' });
    await replaceMemberStores(client, previousMember, storeIds);
    return findMember(client, previousMember.id);
  });
}

/** Lists the members that `viewer` can see, each with only the stores that are in the viewer's scope. */
export async function listMembers({ pool }, viewer, page) {
  const members = await listVisibleMembers(pool, viewer, page);
  return members.map((member) => ({
    ...member,
    storeIds: viewer.storeIds.filter((storeId) => member.role === 'owner' || member.storeIds.includes(storeId)),
  }));
}
