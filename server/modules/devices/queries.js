import { queryRows } from '../../database/rows.js';
import { buildIsMemberVisibleSql } from '../members/queries.js';

// Each active member `m` with each session `s` that opens their company at instant $1.
const MEMBER_SESSIONS_SQL = `
  members m JOIN sessions s ON s.user_id = m.user_id AND m.status = 'active' AND s.expires_at > $1
    AND NOT EXISTS (SELECT FROM session_revocations WHERE session_id = s.id AND company_id = m.company_id)`;

// A session that has reported no device id counts as a device of its own.
const DEVICE_ID_SQL = "coalesce((s.device ->> 'id')::uuid, s.id)";

const IS_VISIBLE_SQL = buildIsMemberVisibleSql({ companyId: '$2', role: '$3', storeIds: '$4' });

/**
 * Lists the devices on which a member of `storeIds` is signed in, or any member when that is null. Each has all of its
 * members whom `viewer` can see, and as `signedOutMembers` those who left unsent items on it. With `memberId`, only
 * those that have this member in either list.
 */
export function listDevices(client, viewer, { storeIds, memberId = null, currentSessionId, now }, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT id, synced_at, model, app_version, is_current, members, has_members_out_of_scope,
       coalesce(signed_out.total_count + coalesce(unsent_count, 0), unsent_count) AS unsent_count, signed_out_members
     FROM (
       SELECT ${DEVICE_ID_SQL} AS id, max(s.last_used_at) AS synced_at,
         max(s.device ->> 'model') AS model,
         (array_agg(s.device ->> 'appVersion' ORDER BY s.last_used_at DESC))[1] AS app_version,
         sum((s.device ->> 'unsentCount')::integer) FILTER (WHERE is_visible) AS unsent_count,
         (array_agg(s.device -> 'signedOutUnsentCounts' ORDER BY s.last_used_at DESC))[1] AS signed_out_counts,
         array_agg(m.user_id) AS user_ids,
         bool_or(s.id = $6) AS is_current,
         jsonb_agg(DISTINCT jsonb_build_object('id', m.id, 'name', u.name, 'role', m.role))
           FILTER (WHERE is_visible) AS members,
         NOT bool_and(is_visible) AS has_members_out_of_scope
       FROM ${MEMBER_SESSIONS_SQL} JOIN users u ON u.id = m.user_id
       CROSS JOIN LATERAL (SELECT ${IS_VISIBLE_SQL} AS is_visible) visibility
       WHERE m.company_id = $2
       GROUP BY 1
       HAVING $5::uuid[] IS NULL
         OR bool_or(is_visible AND m.id IN (SELECT member_id FROM member_stores WHERE store_id = ANY($5)))
     ) devices
     CROSS JOIN LATERAL (
       SELECT sum(item_count)::integer AS total_count,
         coalesce(jsonb_agg(jsonb_build_object('id', m.id, 'name', u.name, 'unsentCount', item_count)), '[]')
           AS signed_out_members
       FROM jsonb_each_text(nullif(signed_out_counts, 'null')) report
       JOIN members m ON m.user_id = report.key::uuid AND m.user_id <> ALL(user_ids) AND ${IS_VISIBLE_SQL}
       JOIN users u ON u.id = m.user_id AND u.deleted_at IS NULL
       CROSS JOIN LATERAL (SELECT report.value::integer AS item_count) item_counts
     ) signed_out
     WHERE ($7::uuid IS NULL OR id > $7)
       AND ($9::uuid IS NULL OR members || signed_out_members @> jsonb_build_array(jsonb_build_object('id', $9::uuid)))
     ORDER BY id LIMIT $8`,
    [now, viewer.companyId, viewer.role, viewer.storeIds, storeIds, currentSessionId, afterId, limit + 1, memberId],
  );
}

/** Lists the company's members on the device, each with their `sessionIds` there and `isVisible` to `viewer`. */
export function listDeviceMembers(client, viewer, deviceId, now) {
  return queryRows(
    client,
    `SELECT m.id, m.user_id, m.role, ${IS_VISIBLE_SQL} AS is_visible, array_agg(s.id) AS session_ids
     FROM ${MEMBER_SESSIONS_SQL} WHERE m.company_id = $2 AND ${DEVICE_ID_SQL} = $5 GROUP BY m.id`,
    [now, viewer.companyId, viewer.role, viewer.storeIds, deviceId],
  );
}

/**
 * Lists those of `storeIds` whose devices all last synced at or before `syncedBefore`. A store's devices are those of
 * its staff that are not open at another store. A manager's device is often elsewhere, so it does not count.
 */
export function listOfflineStores(client, { storeIds, syncedBefore, now }) {
  return queryRows(
    client,
    `SELECT ms.store_id AS id, max(s.last_used_at) AS synced_at
     FROM ${MEMBER_SESSIONS_SQL} JOIN member_stores ms ON ms.member_id = m.id AND m.role = 'staff'
     WHERE ms.store_id = ANY($2) AND ms.store_id = coalesce((s.device ->> 'storeId')::uuid, ms.store_id)
     GROUP BY ms.store_id HAVING max(s.last_used_at) <= $3 ORDER BY synced_at`,
    [now, storeIds, syncedBefore],
  );
}

export async function isSessionRevoked(client, sessionId, companyId) {
  const text = 'SELECT FROM session_revocations WHERE session_id = $1 AND company_id = $2';
  return (await client.query(text, [sessionId, companyId])).rowCount > 0;
}

export async function revokeSessions(client, companyId, sessionIds) {
  await client.query(
    `INSERT INTO session_revocations (session_id, company_id)
     SELECT id, $1 FROM sessions WHERE id = ANY($2) FOR KEY SHARE ON CONFLICT DO NOTHING`,
    [companyId, sessionIds],
  );
}

/** Keeps the current sessions of `member` out of their company for good. */
export async function revokeMemberSessions(client, { companyId, userId }) {
  const sessions = await queryRows(client, 'SELECT id FROM sessions WHERE user_id = $1', [userId]);
  const sessionIds = sessions.map((session) => session.id);
  await revokeSessions(client, companyId, sessionIds);
}

/** Ends the user's sessions that are revoked in each of their companies, so that the device signs out. */
export async function deleteSessionsWithoutAccess(client, userId) {
  await client.query(
    `DELETE FROM sessions s WHERE user_id = $1 AND NOT EXISTS (
       SELECT company_id FROM members WHERE user_id = s.user_id AND status = 'active'
       EXCEPT SELECT company_id FROM session_revocations WHERE session_id = s.id)`,
    [userId],
  );
}
