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

export function listUnrestorableCompanies(client, restoreCutoff) {
  return queryRows(client, `SELECT id FROM companies c WHERE ${IS_UNRESTORABLE_SQL}`, [restoreCutoff]);
}

/** Deletes the company unless it can be restored, and tells whether it did. Foreign keys cascade to all of its rows. */
export async function deleteUnrestorableCompany(client, companyId, restoreCutoff) {
  const text = `DELETE FROM companies c WHERE id = $2 AND ${IS_UNRESTORABLE_SQL}`;
  return (await client.query(text, [restoreCutoff, companyId])).rowCount > 0;
}
