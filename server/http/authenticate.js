import { prepareStatement, queryRow } from '../database/rows.js';
import { UnauthorizedError } from './errors.js';
import { hashSecret } from './secrets.js';

const SESSION_USER_STATEMENT = prepareStatement(`
  SELECT u.id, u.name, u.email, u.locale, u.deleted_at, s.token_hash, coalesce((
    SELECT json_agg(json_build_object(
      'id', m.id, 'userId', m.user_id, 'companyId', m.company_id, 'companyName', c.name, 'role', m.role,
      'storeIds', coalesce(scope.store_ids, '{}'), 'deletedStoreIds', coalesce(scope.deleted_store_ids, '{}')
    ) ORDER BY m.created_at, m.id)
    FROM members m
    JOIN companies c ON c.id = m.company_id
    CROSS JOIN LATERAL (
      SELECT array_agg(store_id) FILTER (WHERE NOT is_store_deleted) AS store_ids,
        array_agg(store_id) FILTER (WHERE is_store_deleted) AS deleted_store_ids
      FROM member_scopes WHERE member_id = m.id
    ) scope
    WHERE m.user_id = u.id AND m.status = 'active'
  ), '[]') AS memberships
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  WHERE s.token_hash = $1`);

/** Returns the bearer token's user with their current memberships, or throws 401. */
export async function authenticateRequest(request, { pool }) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token && (await queryRow(pool, SESSION_USER_STATEMENT, [hashSecret(token)]));
  if (!user) throw new UnauthorizedError('unauthorized', 'Authorization must be the bearer token of an active session');
  // The phone erases the account's files on this code, whereas after a revoked session it keeps the unsent items.
  if (user.deletedAt) throw new UnauthorizedError('account_deleted', `User ${user.id} is deleted`, { userId: user.id });
  return user;
}
