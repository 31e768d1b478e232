import { FORMER_MEMBER_NAME } from '@prumo/domain/access';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { enqueueJob } from '../../database/jobQueue.js';
import { updateRow } from '../../database/rows.js';
import { deleteUserEmails } from '../mail/queries.js';
import { leaveCompany } from '../members/access.js';
import { findOtherOwner } from '../members/queries.js';
import { runVerifiedTransaction } from './passwords.js';
import {
  deleteActivityData,
  deleteAuditedNames,
  deleteResets,
  deleteUserInvites,
  listMemberships,
  listUsersDeletedSince,
} from './queries.js';

/** Lists the companies for which deleting the user's account would fail with `last_owner`. */
export async function listSoleOwnedCompanies({ pool }, user) {
  const ownerships = user.memberships.filter((membership) => membership.role === 'owner');
  const otherOwners = await Promise.all(ownerships.map((ownership) => findOtherOwner(pool, ownership)));
  return ownerships
    .filter((_ownership, index) => !otherOwners[index])
    .map(({ companyId, companyName }) => ({ id: companyId, name: companyName }));
}

/**
 * Removes the user's personal data. Their row stays, as FORMER_MEMBER_NAME, because evidence refers to it.
 * Their activity data grows with every answer, so a job deletes it; `listRunAnswers` hides it from the commit on.
 */
export function deleteAccount({ pool, clock }, verifiedUser) {
  return runVerifiedTransaction(pool, verifiedUser, async (client) => {
    const now = clock.now();
    for (const membership of await listMemberships(client, verifiedUser.id)) {
      await leaveCompany(client, membership, now);
    }
    // The sessions stay, so that each of the user's devices gets `account_deleted` and erases its files.
    await deleteResets(client, verifiedUser.id);
    await deleteUserInvites(client, verifiedUser);
    await deleteUserEmails(client, verifiedUser);
    await deleteAuditedNames(client, verifiedUser.id);
    await enqueueJob(client, 'delete_activity_data', { userId: verifiedUser.id });
    await updateRow(client, 'users', verifiedUser.id, {
      name: FORMER_MEMBER_NAME,
      email: null,
      unconfirmedEmail: null,
      passwordHash: null,
      deletedAt: now,
    });
  });
}

/** Removes what a request that was in flight during an account deletion stored after it. */
export async function deleteLateActivityData({ pool, clock }) {
  for (const user of await listUsersDeletedSince(pool, addMilliseconds(clock.now(), -DAY_MS))) {
    await deleteActivityData(pool, user.id);
  }
}
