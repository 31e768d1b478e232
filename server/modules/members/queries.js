import { queryRow, queryRows } from '../../database/rows.js';

const MEMBER_SQL = `
  SELECT m.id, m.user_id, m.company_id, m.role, m.status, m.invite_expires_at, u.name,
    coalesce(u.email, m.invite_email) AS email,
    ARRAY(SELECT store_id FROM member_stores WHERE member_id = m.id) AS store_ids
  FROM members m
  LEFT JOIN users u ON u.id = m.user_id`;

export function findMember(client, memberId) {
  return queryRow(client, `${MEMBER_SQL} WHERE m.id = $1`, [memberId]);
}

export function findMemberByUser(client, companyId, userId) {
  return queryRow(client, `${MEMBER_SQL} WHERE m.company_id = $1 AND m.user_id = $2`, [companyId, userId]);
}

/** Lists all members for an owner. A manager gets the owners and the members of the stores in their scope. */
export function listVisibleMembers(client, viewer, { afterId, limit }) {
  return queryRows(
    client,
    `${MEMBER_SQL}
     WHERE m.company_id = $1 AND ($4::uuid IS NULL OR m.id > $4)
       AND ($2 OR m.role = 'owner' OR EXISTS (SELECT FROM member_stores WHERE member_id = m.id AND store_id = ANY($3)))
     ORDER BY m.id LIMIT $5`,
    [viewer.companyId, viewer.role === 'owner', viewer.storeIds, afterId, limit + 1],
  );
}

export function lockInvite(client, codeHash, now) {
  return queryRow(client, 'SELECT * FROM members WHERE invite_code_hash = $1 AND invite_expires_at > $2 FOR UPDATE', [
    codeHash,
    now,
  ]);
}

export async function replaceMemberStores(client, member, storeIds) {
  await client.query('DELETE FROM member_stores WHERE member_id = $1', [member.id]);
  await client.query('INSERT INTO member_stores (company_id, member_id, store_id) SELECT $1, $2, unnest($3::uuid[])', [
    member.companyId,
    member.id,
    storeIds,
  ]);
}

export async function deleteInvite(client, inviteId) {
  await client.query("DELETE FROM members WHERE id = $1 AND status = 'invited'", [inviteId]);
}

/** Lists the users who are notified about `storeId`: its managers, or the owners when it has none. */
export async function listResponsibleUsers(client, storeId) {
  const users = await queryRows(
    client,
    `SELECT u.id, u.email, u.locale, scope.role
     FROM member_scopes scope JOIN users u ON u.id = scope.user_id
     WHERE scope.store_id = $1 AND scope.role <> 'staff'`,
    [storeId],
  );
  const managers = users.filter((user) => user.role === 'manager');
  return managers.length > 0 ? managers : users;
}
