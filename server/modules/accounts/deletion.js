import { FORMER_MEMBER_NAME } from '@prumo/domain/access';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { enqueueJob } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { updateRow } from '../../database/rows.js';
import { leaveCompany } from '../members/access.js';
import { findOtherOwner } from '../members/queries.js';
import {
  deleteActivityData,
  deleteCompanyRows,
  deleteCorrespondence,
  deleteCredentials,
  listActiveMemberships,
  listUsersDeletedSince,
} from './queries.js';
import { runVerifiedTransaction } from './service.js';

/** Lists the companies for which deleting the user's account would fail with `last_owner`. */
export async function listSoleOwnedCompanies({ pool }, user) {
  const ownerships = user.memberships.filter((membership) => membership.role === 'owner');
  const otherOwners = await Promise.all(ownerships.map((ownership) => findOtherOwner(pool, ownership)));
  return ownerships
    .filter((_ownership, index) => !otherOwners[index])
    .map(({ companyId, companyName }) => ({ id: companyId, name: companyName }));
}

/** Removes the user's personal data. Their row stays, as FORMER_MEMBER_NAME, because evidence refers to it. */
export function deleteAccount({ pool, clock }, verifiedUser) {
  return runVerifiedTransaction(pool, verifiedUser, async (client) => {
    const now = clock.now();
    for (const membership of await listActiveMemberships(client, verifiedUser.id)) {
      await leaveCompany(client, membership, now);
    }
    await deleteCredentials(client, verifiedUser.id);
    await deleteCorrespondence(client, verifiedUser);
    await deleteActivityData(client, verifiedUser.id);
    await updateRow(client, 'users', verifiedUser.id, {
      name: FORMER_MEMBER_NAME,
      email: null,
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

/** Deletes the company's rows at once, and its photos and invoice XML through a retried job. */
export function deleteCompany({ pool }, companyId) {
  return runTransaction(pool, async (client) => {
    await deleteCompanyRows(client, companyId);
    await enqueueJob(client, 'delete_company_media', { companyId });
  });
}

export function deleteCompanyMedia({ mediaStorage }, { companyId }) {
  return mediaStorage.deleteDirectory(companyId);
}
