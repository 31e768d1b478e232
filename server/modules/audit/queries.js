import { insertRow, queryRows } from '../../database/rows.js';

/**
 * Records that `member` performed `action` on a subject, at `member.actedAt` or else at `createdAt`. `details` holds
 * ids and the names of things. Only a `renamed` event holds a person's name, and none an e-mail address, because
 * account deletion has to find them.
 */
export function insertAuditEvent(client, member, { subjectType, subjectId, action, details = {}, createdAt }) {
  return insertRow(client, 'audit_events', {
    companyId: member.companyId,
    byUserId: member.userId,
    actedAt: member.actedAt,
    subjectType,
    subjectId,
    action,
    details,
    createdAt,
  });
}

/** Records each of `events` as `insertAuditEvent` does, in one statement. */
export async function insertAuditEvents(client, member, events) {
  if (events.length === 0) return;
  await client.query(
    `INSERT INTO audit_events (company_id, by_user_id, acted_at, subject_type, subject_id, action, details, created_at)
     SELECT $1, $2, $3, "subjectType", "subjectId", action, coalesce(details, '{}'), "createdAt"
     FROM jsonb_to_recordset($4)
       AS input ("subjectType" text, "subjectId" uuid, action text, details jsonb, "createdAt" timestamptz)`,
    [member.companyId, member.userId, member.actedAt, JSON.stringify(events)],
  );
}

/** Tells whether another user performed `action` on the subject after `member.actedAt`. */
export async function hasLaterAuditEvent(client, member, { subjectType, subjectId, action }) {
  const { rowCount } = await client.query(
    `SELECT FROM audit_events
     WHERE company_id = $1 AND subject_type = $2 AND subject_id = $3 AND action = $4
       AND by_user_id <> $5 AND least(acted_at, created_at) > $6 LIMIT 1`,
    [member.companyId, subjectType, subjectId, action, member.userId, member.actedAt],
  );
  return rowCount > 0;
}

export async function moveAuditEvents(client, { companyId, fromSubjectId, toSubjectId }) {
  await client.query('UPDATE audit_events SET subject_id = $3 WHERE company_id = $1 AND subject_id = $2', [
    companyId,
    fromSubjectId,
    toSubjectId,
  ]);
}

const buildStoreNamesSql = (detailName) => `ARRAY(
  SELECT name FROM stores
  WHERE company_id = e.company_id AND id IN (SELECT jsonb_array_elements_text(e.details -> '${detailName}')::uuid)
  ORDER BY name)`;

/** Lists events newest first, with the current names of people and stores. A revoked invite has no `subjectName`. */
export function listAuditEvents(client, companyId, { subjectType, beforeId, limit }) {
  return queryRows(
    client,
    `SELECT e.id, e.company_id, e.by_user_id, e.subject_type, e.subject_id, e.action, e.details, e.created_at,
       least(e.acted_at, e.created_at) AS acted_at, author.name AS by_user_name, s.name AS store_name,
       coalesce(e.details ->> 'name', subject_user.name, m.invite_email) AS subject_name,
       ${buildStoreNamesSql('addedStoreIds')} AS added_store_names,
       ${buildStoreNamesSql('removedStoreIds')} AS removed_store_names
     FROM audit_events e
     JOIN users author ON author.id = e.by_user_id
     LEFT JOIN members m ON e.subject_type = 'member' AND m.company_id = e.company_id AND m.id = e.subject_id
     LEFT JOIN users subject_user ON subject_user.id = m.user_id
     LEFT JOIN stores s ON s.id = (e.details ->> 'storeId')::uuid
     WHERE e.company_id = $1 AND ($2::text IS NULL OR e.subject_type = $2) AND ($3::bigint IS NULL OR e.id < $3)
     ORDER BY e.id DESC LIMIT $4`,
    [companyId, subjectType, beforeId, limit + 1],
  );
}

/** Lists the `id` and `name` of the users and stores among `ids`. */
export function findNames(client, ids) {
  return queryRows(
    client,
    'SELECT id, name FROM users WHERE id = ANY($1) UNION ALL SELECT id, name FROM stores WHERE id = ANY($1)',
    [ids],
  );
}
