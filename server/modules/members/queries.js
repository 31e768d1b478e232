import { queryRow, queryRows } from '../../database/rows.js';

// store_ids leaves out deleted stores. For an owner it holds every other store of the company.
const MEMBER_SQL = `
  SELECT m.id, m.user_id, m.company_id, m.role, m.status, m.invite_expires_at,
    coalesce(u.name, m.invite_email) AS name, coalesce(u.email, u.unconfirmed_email, m.invite_email) AS email,
    m.status = 'active' AND u.password_hash IS NULL AND (SELECT true FROM sessions WHERE user_id = u.id LIMIT 1) IS NULL
      AS needs_sign_in_code,
    u.email IS NULL AND u.unconfirmed_email IS NOT NULL
      AND sha256(convert_to(u.unconfirmed_email, 'UTF8')) IS DISTINCT FROM m.invited_email_hash AS is_email_unverified,
    CASE WHEN m.role = 'owner'
      THEN ARRAY(SELECT id FROM stores WHERE company_id = m.company_id AND deleted_at IS NULL ORDER BY created_at, id)
      ELSE ARRAY(
        SELECT s.id FROM member_stores ms JOIN stores s ON s.id = ms.store_id
        WHERE ms.member_id = m.id AND s.deleted_at IS NULL ORDER BY s.created_at, s.id)
    END AS store_ids
  FROM members m
  LEFT JOIN users u ON u.id = m.user_id`;

export function findMember(client, memberId) {
  return queryRow(client, `${MEMBER_SQL} WHERE m.id = $1`, [memberId]);
}

export function findMembers(client, memberIds) {
  return queryRows(client, `${MEMBER_SQL} WHERE m.id = ANY($1)`, [memberIds]);
}

export function findMemberByUser(client, companyId, userId) {
  return queryRow(client, `${MEMBER_SQL} WHERE m.company_id = $1 AND m.user_id = $2`, [companyId, userId]);
}

/**
 * Builds the condition that a viewer, given as SQL parameters, can see member `m`. An owner sees all members, and a
 * manager the owners who have joined and the members of their stores.
 */
export function buildIsMemberVisibleSql({ companyId, role, storeIds }) {
  return `m.company_id = ${companyId} AND (
    ${role} = 'owner' OR (m.role = 'owner' AND m.status <> 'invited')
    OR EXISTS (SELECT FROM member_stores WHERE member_id = m.id AND store_id = ANY(${storeIds})))`;
}

export function listVisibleMembers(client, viewer, { afterId, limit }) {
  return queryRows(
    client,
    `${MEMBER_SQL}
     WHERE ${buildIsMemberVisibleSql({ companyId: '$1', role: '$2', storeIds: '$3' })}
       AND ($4::uuid IS NULL OR m.id > $4)
     ORDER BY m.id LIMIT $5`,
    [viewer.companyId, viewer.role, viewer.storeIds, afterId, limit + 1],
  );
}

/** Lists all the active and invited members that `viewer` can see, with only the fields that a spreadsheet needs. */
export function listCurrentMembers(client, viewer) {
  return queryRows(
    client,
    `SELECT id, role, name, email, is_email_unverified, store_ids FROM (${MEMBER_SQL}) m
     WHERE ${buildIsMemberVisibleSql({ companyId: '$1', role: '$2', storeIds: '$3' })} AND m.status <> 'removed'`,
    [viewer.companyId, viewer.role, viewer.storeIds],
  );
}

export function findOtherOwner(client, member) {
  return queryRow(
    client,
    "SELECT id FROM members WHERE company_id = $1 AND id <> $2 AND role = 'owner' AND status = 'active' LIMIT 1",
    [member.companyId, member.id],
  );
}

async function insertMemberStores(client, companyId, members) {
  await client.query(
    `INSERT INTO member_stores (company_id, member_id, store_id)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[]) ON CONFLICT DO NOTHING`,
    [
      companyId,
      members.flatMap(({ id, storeIds }) => storeIds.map(() => id)),
      members.flatMap(({ storeIds }) => storeIds),
    ],
  );
}

/**
 * Replaces the stores of each of `members`, which have `id` and `storeIds`. The rows of deleted stores stay: they are
 * outside the scope, and admit only the evidence that the member has yet to send.
 */
export async function replaceMemberStores(client, companyId, members) {
  await client.query(
    `DELETE FROM member_stores ms USING stores s
     WHERE ms.member_id = ANY($1) AND s.id = ms.store_id AND s.deleted_at IS NULL`,
    [members.map(({ id }) => id)],
  );
  await insertMemberStores(client, companyId, members);
}

/** Sets the role and stores of `member`. An owner's scope is the company, so an owner has no store rows. */
export async function saveMemberAccess(client, member, { role, storeIds }) {
  await client.query('UPDATE members SET role = $2 WHERE id = $1', [member.id, role]);
  await replaceMemberStores(client, member.companyId, [{ id: member.id, storeIds: role === 'owner' ? [] : storeIds }]);
  return findMember(client, member.id);
}

/** Inserts `members`: `{id, role, status, storeIds}`, with `email` for an invite, or with a new `userId` and its `name`. */
export async function insertMemberRows(client, actor, members, now) {
  const listValues = (records, field) => records.map((record) => record[field] ?? null);
  const users = members.filter(({ userId }) => userId);
  await client.query(
    `INSERT INTO users (locale, created_at, id, name)
     SELECT (SELECT locale FROM users WHERE id = $1), $2, * FROM unnest($3::uuid[], $4::text[])`,
    [actor.userId, now, listValues(users, 'userId'), listValues(users, 'name')],
  );
  await client.query(
    `INSERT INTO members (company_id, created_at, id, user_id, role, status, invite_email)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::uuid[], $5::text[], $6::text[], $7::text[])`,
    [actor.companyId, now, ...['id', 'userId', 'role', 'status', 'email'].map((field) => listValues(members, field))],
  );
  await insertMemberStores(client, actor.companyId, members);
}

export function findInviteByCode(client, codeHash, now) {
  return queryRow(
    client,
    `${MEMBER_SQL} JOIN companies c ON c.id = m.company_id AND c.deleted_at IS NULL
     WHERE m.invite_code_hash = $1 AND m.invite_expires_at > $2`,
    [codeHash, now],
  );
}

/** Returns the active membership that the user got with the invite code of `codeHash`, or null. */
export function findMemberByAcceptedCode(client, userId, codeHash) {
  return queryRow(client, `${MEMBER_SQL} WHERE m.user_id = $1 AND m.accepted_code_hash = $2 AND m.status = 'active'`, [
    userId,
    codeHash,
  ]);
}

/** Returns the active member who was given the current code of `invite`, or null. */
export function findInviter(client, invite) {
  return queryRow(
    client,
    `${MEMBER_SQL}
     WHERE m.company_id = $1 AND m.status = 'active'
       AND m.user_id = (SELECT invited_by_user_id FROM members WHERE id = $2)`,
    [invite.companyId, invite.id],
  );
}

export function listInvitesByInviter(client, inviter) {
  return queryRows(
    client,
    `${MEMBER_SQL} WHERE m.company_id = $1 AND m.invited_by_user_id = $2 AND m.invite_code_hash IS NOT NULL`,
    [inviter.companyId, inviter.userId],
  );
}

export async function expireInvites(client, invites, now) {
  await client.query(
    'UPDATE members SET invite_code_hash = NULL, invite_expires_at = least(invite_expires_at, $2) WHERE id = ANY($1)',
    [invites.map((invite) => invite.id), now],
  );
}

export async function deleteInvite(client, inviteId) {
  await client.query("DELETE FROM members WHERE id = $1 AND status = 'invited'", [inviteId]);
}
