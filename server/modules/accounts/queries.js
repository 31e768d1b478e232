import { queryRow, queryRows } from '../../database/rows.js';

// Bounds the hashes of one sign-in. The oldest claims come first, so that a stranger cannot displace one.
const MAX_SIGN_IN_USER_COUNT = 4;

/** Returns the user who has confirmed `email`, or null. */
export function findUserByEmail(client, email) {
  return queryRow(client, 'SELECT * FROM users WHERE email = $1', [email]);
}

/** Lists the users who can sign in with `email`: the one who has confirmed it, then those who have only claimed it. */
export function listUsersBySignInEmail(client, email) {
  return queryRows(
    client,
    `SELECT * FROM users WHERE email = $1 OR (email IS NULL AND unconfirmed_email = $1)
     ORDER BY email NULLS LAST, email_claimed_at LIMIT $2`,
    [email, MAX_SIGN_IN_USER_COUNT],
  );
}

/** Blocks other claims and confirmations of `email` until the transaction ends. */
export async function lockEmailAddress(client, email) {
  await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
}

export function listValidConfirmations(client, emailHash, now) {
  return queryRows(client, 'SELECT code_hash FROM email_confirmations WHERE email_hash = $1 AND expires_at > $2', [
    emailHash,
    now,
  ]);
}

export async function deleteConfirmations(client, emailHash) {
  await client.query('DELETE FROM email_confirmations WHERE email_hash = $1', [emailHash]);
}

export function listUsersDeletedSince(client, instant) {
  return queryRows(client, 'SELECT id FROM users WHERE deleted_at >= $1', [instant]);
}

export async function deleteSession(client, sessionId) {
  await client.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteResets(client, userId) {
  await client.query('DELETE FROM password_resets WHERE user_id = $1', [userId]);
}

/** Deletes the user's reset codes and their sessions, except `keptSessionId`. */
export async function deleteCredentials(client, userId, keptSessionId = null) {
  await deleteResets(client, userId);
  await client.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [userId, keptSessionId]);
}

export function listValidResets(client, userId, now) {
  return queryRows(client, 'SELECT code_hash FROM password_resets WHERE user_id = $1 AND expires_at > $2', [
    userId,
    now,
  ]);
}

/** Deletes expired codes and sessions. A deleted user's sessions stay, to tell their devices of the deletion. */
export async function deleteExpiredCredentials(client, now) {
  for (const tableName of ['password_resets', 'email_confirmations', 'sign_in_codes']) {
    await client.query(`DELETE FROM ${tableName} WHERE expires_at <= $1`, [now]);
  }
  await client.query(
    'DELETE FROM sessions s USING users u WHERE u.id = s.user_id AND u.deleted_at IS NULL AND s.expires_at <= $1',
    [now],
  );
}

/** Lists the user's memberships, ended ones too, by company id, so that callers lock companies in the same order. */
export function listMemberships(client, userId) {
  return queryRows(client, 'SELECT id, company_id, user_id FROM members WHERE user_id = $1 ORDER BY company_id', [
    userId,
  ]);
}

/** Deletes the names that audit events hold of the user's renames. */
export async function deleteAuditedNames(client, userId) {
  await client.query(
    `UPDATE audit_events e SET details = '{}' FROM members m
     WHERE m.user_id = $1 AND e.company_id = m.company_id
       AND e.subject_type = 'member' AND e.subject_id = m.id AND e.action = 'renamed'`,
    [userId],
  );
}

/** Deletes the invites from the user and to their confirmed address. */
export async function deleteUserInvites(client, { id, email }) {
  await client.query(
    "DELETE FROM members WHERE status = 'invited' AND (invited_by_user_id = $1 OR invite_email = $2)",
    [id, email],
  );
}

/** Deletes the user's notifications, their devices' reports and the coordinates of their answers. */
export async function deleteActivityData(client, userId) {
  await client.query('UPDATE sessions SET device = NULL, last_used_at = NULL WHERE user_id = $1', [userId]);
  await client.query('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await client.query(
    `UPDATE answers SET lat = NULL, lng = NULL, accuracy_m = NULL, distance_m = NULL
     WHERE by_user_id = $1 AND num_nonnulls(lat, lng, accuracy_m, distance_m) > 0`,
    [userId],
  );
}
