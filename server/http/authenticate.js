import { COMPANY_RESTORE_DAY_COUNT, SESSION_IDLE_DAY_COUNT } from '@prumo/domain/accounts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@prumo/domain/time';
import { createBatchedLookup } from '../database/batchedLookup.js';
import { readDatabaseId } from '../database/identity.js';
import { updateRow } from '../database/rows.js';
import { UnauthorizedError } from './errors.js';
import { hashSecret } from './secrets.js';

// A session's use is stored at most this often, so that polling causes no writes.
const USE_RECORDING_INTERVAL_MS = 5 * MINUTE_MS;

const findSessionUser = createBatchedLookup(`
  SELECT u.id, u.name, u.email, u.unconfirmed_email, u.locale, u.deleted_at,
    s.id AS session_id, s.expires_at, s.last_used_at, s.device, coalesce((
    SELECT json_agg(json_build_object(
      'membership', json_build_object(
        'id', m.id, 'userId', m.user_id, 'companyId', m.company_id, 'companyName', c.name, 'role', m.role,
        'storeIds', coalesce(scope.store_ids, '{}'), 'deletedStoreIds', coalesce(scope.deleted_store_ids, '{}')),
      'deletedAt', c.deleted_at,
      'isRevoked', EXISTS (SELECT FROM session_revocations WHERE session_id = s.id AND company_id = c.id)
    ) ORDER BY m.created_at, m.id)
    FROM members m
    JOIN companies c ON c.id = m.company_id
    CROSS JOIN LATERAL (
      SELECT array_agg(store_id) FILTER (WHERE NOT is_store_deleted) AS store_ids,
        array_agg(store_id) FILTER (WHERE is_store_deleted) AS deleted_store_ids
      FROM member_scopes WHERE member_id = m.id
    ) scope
    WHERE m.user_id = u.id AND m.status = 'active'
  ), '[]') AS companies
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  WHERE s.token_hash = decode(lookup.key, 'hex')`);

/** Returns the fields of a session that is used at `now`. */
export function buildSessionUse(now) {
  return { lastUsedAt: now, expiresAt: addMilliseconds(now, SESSION_IDLE_DAY_COUNT * DAY_MS) };
}

/** Sorts the user's `companies` into those that the session can open, can restore, or has lost. */
function computeSessionAccess(companies, now) {
  const permittedCompanies = companies.filter(({ isRevoked }) => !isRevoked);
  return {
    memberships: permittedCompanies.filter(({ deletedAt }) => !deletedAt).map(({ membership }) => membership),
    restorableCompanies: permittedCompanies
      .filter(({ deletedAt, membership }) => deletedAt && membership.role === 'owner')
      .map(({ deletedAt, membership }) => ({
        id: membership.companyId,
        name: membership.companyName,
        restorableUntil: addMilliseconds(deletedAt, COMPANY_RESTORE_DAY_COUNT * DAY_MS),
      }))
      .filter(({ restorableUntil }) => new Date(restorableUntil) > now),
    hasRevokedMembership: companies.some(({ isRevoked, deletedAt }) => isRevoked && !deletedAt),
  };
}

/** Returns the bearer token's user with their `session` and the memberships that it can use, or throws 401. */
export async function authenticateRequest(request, { pool, clock }) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const row = token && (await findSessionUser(pool, hashSecret(token).toString('hex')));
  // The device erases the account's files on this code, whereas after a revoked session it keeps the unsent items.
  if (row?.deletedAt) throw new UnauthorizedError('account_deleted', `User ${row.id} is deleted`, { userId: row.id });
  const now = clock.now();
  if (!row || new Date(row.expiresAt) <= now) {
    // A restore removes the sessions that began after its backup, and their devices must then keep their evidence.
    const details = token && { databaseId: await readDatabaseId(pool) };
    throw new UnauthorizedError('unauthorized', 'Authorization must be the bearer token of an active session', details);
  }

  const { sessionId, expiresAt, lastUsedAt, device, companies, ...user } = row;
  if (!lastUsedAt || now - new Date(lastUsedAt) >= USE_RECORDING_INTERVAL_MS) {
    await updateRow(pool, 'sessions', sessionId, buildSessionUse(now));
  }
  return { session: { id: sessionId, device }, ...user, ...computeSessionAccess(companies, now) };
}
