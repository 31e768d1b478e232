import { queryRow, queryRows } from '../../database/rows.js';

export function findUserByEmail(client, email) {
  return queryRow(client, 'SELECT * FROM users WHERE email = $1', [email]);
}

export function listUsersDeletedSince(client, instant) {
  return queryRows(client, 'SELECT id FROM users WHERE deleted_at >= $1', [instant]);
}

export async function deleteSession(client, tokenHash) {
  await client.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteResets(client, userId) {
  await client.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
}

/** Deletes the user's reset codes and their sessions, except the one with `keptTokenHash`. */
export async function deleteCredentials(client, userId, keptTokenHash = null) {
  await deleteResets(client, userId);
  await client.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2', [
    userId,
    keptTokenHash,
  ]);
}

export function listValidResets(client, userId, now) {
  return queryRows(client, 'SELECT code_hash FROM password_resets WHERE user_id = $1 AND expires_at > $2', [
    userId,
    now,
  ]);
}

export async function deleteExpiredResets(client, now) {
  await client.query('DELETE FROM password_resets WHERE expires_at <= $1', [now]);
}

/** Lists the user's active memberships by company id, so that concurrent callers lock companies in the same order. */
export function listActiveMemberships(client, userId) {
  return queryRows(
    client,
    "SELECT id, company_id FROM members WHERE user_id = $1 AND status = 'active' ORDER BY company_id",
    [userId],
  );
}

/** Deletes the invites from and to the user, and the e-mails that are queued for them. */
export async function deleteCorrespondence(client, { id, email }) {
  await client.query(
    "DELETE FROM members WHERE status = 'invited' AND (invited_by_user_id = $1 OR invite_email = $2)",
    [id, email],
  );
  await client.query('DELETE FROM outgoing_emails WHERE recipient = $1', [email]);
}

/** Deletes the user's notifications and the coordinates of their answers. */
export async function deleteActivityData(client, userId) {
  await client.query('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await client.query(
    `UPDATE answers SET lat = NULL, lng = NULL, accuracy_m = NULL, distance_m = NULL
     WHERE by_user_id = $1 AND num_nonnulls(lat, lng, accuracy_m, distance_m) > 0`,
    [userId],
  );
}

/** Ends all access to the company, and its runs, notifications and invoice imports. */
export async function deactivateCompany(client, companyId, now) {
  await client.query("DELETE FROM members WHERE company_id = $1 AND status = 'invited'", [companyId]);
  await client.query("UPDATE members SET status = 'removed' WHERE company_id = $1", [companyId]);
  await client.query('DELETE FROM invoice_certificates WHERE company_id = $1', [companyId]);
  await client.query('UPDATE stores SET deleted_at = $2 WHERE company_id = $1', [companyId, now]);
}

/** Deletes a deactivated company, and never a new one that reuses its id. Foreign keys cascade to all of its rows. */
export async function deleteCompanyRows(client, companyId) {
  await client.query(
    "DELETE FROM companies WHERE id = $1 AND NOT EXISTS (SELECT FROM members WHERE company_id = $1 AND status = 'active')",
    [companyId],
  );
}
