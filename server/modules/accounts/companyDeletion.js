import { COMPANY_RESTORE_DAY_COUNT } from '@prumo/domain/accounts';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { enqueueJob, enqueueJobs } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow, updateRow } from '../../database/rows.js';
import { NotFoundError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { runPlanningTransaction } from '../schedules/service.js';
import { syncStoreRuns } from '../schedules/storeChanges.js';
import {
  cancelInterruptedRuns,
  deleteCodeAccounts,
  deleteUnrestorableCompany,
  listMemberUserIds,
  listUnrestorableCompanies,
  replaceStoreDeletionTime,
  resumeSchedules,
} from './companyQueries.js';

const getRestoreCutoff = (now) => addMilliseconds(now, -COMPANY_RESTORE_DAY_COUNT * DAY_MS);

/**
 * Sets the `deletedAt` of the company and of the stores that share its current value. Every job skips a deleted
 * store, so a deleted company gets no runs, notifications or invoice imports.
 */
async function setDeletionTime(client, company, { deletedAt, userId, now }) {
  const stores = await replaceStoreDeletionTime(client, company.id, company.deletedAt, deletedAt);
  // Updating the runs of 200 stores outlasts the app's request timeout.
  const jobs = stores.map((store) => ({ payload: { companyId: company.id, userId, storeId: store.id } }));
  await enqueueJobs(client, 'sync_store_runs', jobs);

  const action = deletedAt ? 'deleted' : 'restored';
  const event = { subjectType: 'company', subjectId: company.id, action, createdAt: now };
  await insertAuditEvent(client, { companyId: company.id, userId }, event);
  return updateRow(client, 'companies', company.id, { deletedAt });
}

/** Ends all access to the company at once. Its data stays while an owner can restore it. */
export function deleteCompany({ pool, clock }, { companyId, userId }) {
  return runTransaction(pool, async (client) => {
    const company = await lockRow(client, 'companies', companyId);
    if (!company || company.deletedAt) return;

    const now = clock.now();
    await setDeletionTime(client, company, { deletedAt: now, userId, now });
  });
}

export function restoreCompany({ pool, clock }, { companyId, userId }) {
  return runTransaction(pool, async (client) => {
    const company = await lockRow(client, 'companies', companyId);
    if (!company) throw new NotFoundError(`Company ${companyId} can no longer be restored`);
    if (!company.deletedAt) return company;

    const now = clock.now();
    await resumeSchedules(client, companyId, now);
    await cancelInterruptedRuns(client, company, now);
    return setDeletionTime(client, company, { deletedAt: null, userId, now });
  });
}

/** Cancels or reopens today's runs of a store whose company was deleted or restored. */
export function applyStoreDeletionTime(dependencies, { storeId, ...member }) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const store = await findRow(client, 'stores', storeId);
    if (store) await syncStoreRuns(client, member, { previousStore: store, store, now });
  });
}

export async function enqueueCompanyDataDeletions({ pool, clock }) {
  const companies = await listUnrestorableCompanies(pool, getRestoreCutoff(clock.now()));
  const jobs = companies.map((company) => ({ payload: { companyId: company.id } }));
  await enqueueJobs(pool, 'delete_company_data', jobs);
}

/** Erases the company, and the accounts without an e-mail address, which exist only for it. */
export function deleteCompanyData({ pool, clock }, { companyId }) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const userIds = await listMemberUserIds(client, companyId);
    if (!(await deleteUnrestorableCompany(client, companyId, getRestoreCutoff(now)))) return;

    await deleteCodeAccounts(client, userIds, now);
    await enqueueJob(client, 'delete_company_media', { companyId });
  });
}

export function deleteCompanyMedia({ mediaStorage }, { companyId }) {
  return mediaStorage.deleteDirectory(companyId);
}
