import { queryRow } from '../../database/rows.js';
import { hashSecret } from '../../http/secrets.js';

const CODES_SQL = 'unnest($2::uuid[], $3::bytea[], $4::timestamptz[]) AS codes (member_id, code_hash, expires_at)';

function listCodeColumns(members) {
  return [
    members.map((member) => member.id),
    members.map((member) => hashSecret(member.code)),
    members.map((member) => member.expiresAt),
  ];
}

/** Stores the `code` and `expiresAt` of each of `invites`, and makes `actor` the inviter. */
export async function saveInviteCodes(client, actor, invites) {
  await client.query(
    `UPDATE members SET invite_code_hash = code_hash, invite_expires_at = expires_at, invited_by_user_id = $1
     FROM ${CODES_SQL} WHERE id = member_id`,
    [actor.userId, ...listCodeColumns(invites)],
  );
}

/** Stores the `code` and `expiresAt` of each of `members`, in place of any earlier one. */
export async function saveSignInCodes(client, actor, members) {
  await client.query(
    `INSERT INTO sign_in_codes (issued_by_user_id, company_id, member_id, code_hash, expires_at)
     SELECT $1, $5, * FROM ${CODES_SQL}
     ON CONFLICT (member_id) DO UPDATE SET
       code_hash = excluded.code_hash, expires_at = excluded.expires_at, issued_by_user_id = excluded.issued_by_user_id`,
    [actor.userId, ...listCodeColumns(members), actor.companyId],
  );
}

/** Deletes and returns the valid sign-in code with one of `codeHashes`, or returns null. */
export function takeSignInCode(client, codeHashes, now) {
  return queryRow(
    client,
    `DELETE FROM sign_in_codes codes USING companies c
     WHERE c.id = codes.company_id AND c.deleted_at IS NULL AND code_hash = ANY($1) AND expires_at > $2
     RETURNING codes.*`,
    [codeHashes, now],
  );
}
