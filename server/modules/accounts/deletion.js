import { FORMER_MEMBER_NAME } from '@prumo/domain/access';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { enqueueJob } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { lockRow, updateRow } from '../../database/rows.js';
import { leaveCompany } from '../members/access.js';
import { findOtherOwner } from '../members/queries.js';
import {
  deactivateCompany,
  deleteActivityData,
  deleteCompanyRows,
  deleteCorrespondence,
  deleteResets,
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

/**
 * Removes the user's personal data. Their row stays, as FORMER_MEMBER_NAME, because evidence refers to it.
 * Their activity data grows with every answer, so a job deletes it; `listRunAnswers` hides it from the commit on.
 */
export function deleteAccount({ pool, clock }, verifiedUser) {
  return runVerifiedTransaction(pool, verifiedUser, async (client) => {
    const now = clock.now();
    for (const membership of await listActiveMemberships(client, verifiedUser.id)) {
      await leaveCompany(client, membership, now);
    }
    // The sessions stay, so that each of the user's phones gets `account_deleted` and erases its files.
    await deleteResets(client, verifiedUser.id);
    await deleteCorrespondence(client, verifiedUser);
    await enqueueJob(client, 'delete_activity_data', { userId: verifiedUser.id });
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

/** Deactivates the company at once. Jobs delete its data, which for a large one outlasts the app's request timeout. */
export function deleteCompany({ pool, clock }, companyId) {
  return runTransaction(pool, async (client) => {
    await lockRow(client, 'companies', companyId);
    await deactivateCompany(client, companyId, clock.now());
    await enqueueJob(client, 'delete_company_data', { companyId });
  });
}

export function deleteCompanyData({ pool }, { companyId }) {
  return runTransaction(pool, async (client) => {
    await deleteCompanyRows(client, companyId);
    await enqueueJob(client, 'delete_company_media', { companyId });
  });
}

export function deleteCompanyMedia({ mediaStorage }, { companyId }) {
  return mediaStorage.deleteDirectory(companyId);
}
