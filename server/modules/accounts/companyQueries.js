import { FORMER_MEMBER_NAME } from '@prumo/domain/access';
import { queryRows } from '../../database/rows.js';

// Company `c` was deleted at or before $1, or all of its owners have since deleted their accounts.
const IS_UNRESTORABLE_SQL = `c.deleted_at IS NOT NULL AND (c.deleted_at <= $1
  OR NOT EXISTS (SELECT FROM members WHERE company_id = c.id AND role = 'owner' AND status = 'active'))`;

/** Sets `deletedAt` on the company's stores that have `previousDeletedAt`, and returns them. Either can be null. */
export function replaceStoreDeletionTime(client, companyId, previousDeletedAt, deletedAt) {
  return queryRows(
    client,
    'UPDATE stores SET deleted_at = $3 WHERE company_id = $1 AND deleted_at IS NOT DISTINCT FROM $2 RETURNING id',
    [companyId, previousDeletedAt, deletedAt],
  );
}

/** Makes the company's schedules continue from `now`, without runs for the time in which it was deleted. */
export async function resumeSchedules(client, companyId, now) {
  await client.query(
    `UPDATE schedules SET saved_at = $2, next_run_date = NULL, next_run_at = $2
     WHERE store_id IN (SELECT id FROM stores WHERE company_id = $1) AND deleted_at IS NULL`,
    [companyId, now],
  );
}

/** Cancels the scheduled runs that were open when `company` was deleted and have fallen due by `now`. */
export async function cancelInterruptedRuns(client, company, now) {
  await client.query(
    `UPDATE runs SET cancelled_at = $3
     WHERE store_id IN (SELECT id FROM stores WHERE company_id = $1) AND date >= $2::timestamptz::date - 2
       AND due_at > $2 AND due_at <= $3 AND schedule_id IS NOT NULL AND finished_at IS NULL AND cancelled_at IS NULL`,
    [company.id, company.deletedAt, now],
  );
}

export function listUnrestorableCompanies(client, restoreCutoff) {
  return queryRows(client, `SELECT id FROM companies c WHERE ${IS_UNRESTORABLE_SQL}`, [restoreCutoff]);
}

/** Deletes the company unless it can be restored, and tells whether it did. Foreign keys cascade to all of its rows. */
export async function deleteUnrestorableCompany(client, companyId, restoreCutoff) {
  const text = `DELETE FROM companies c WHERE id = $2 AND ${IS_UNRESTORABLE_SQL}`;
  return (await client.query(text, [restoreCutoff, companyId])).rowCount > 0;
}

export async function listMemberUserIds(client, companyId) {
  const members = await queryRows(client, 'SELECT user_id FROM members WHERE company_id = $1', [companyId]);
  return members.map((member) => member.userId);
}

/** Deletes those of `userIds` that sign in by code. The delete_late_activity_data job removes their device reports. */
export async function deleteCodeAccounts(client, userIds, now) {
  await client.query(
    'UPDATE users SET name = $2, deleted_at = $3 WHERE id = ANY($1) AND password_hash IS NULL AND deleted_at IS NULL',
    [userIds, FORMER_MEMBER_NAME, now],
  );
}
