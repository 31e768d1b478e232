import { queryRow } from '../../database/rows.js';

export function findEmail(client, emailId) {
  return queryRow(
    client,
    `SELECT e.*, c.deleted_at IS NOT NULL AS is_company_deleted
     FROM outgoing_emails e LEFT JOIN companies c ON c.id = e.company_id WHERE e.id = $1`,
    [emailId],
  );
}

export async function insertEmails(client, companyId, emails) {
  const columns = ['id', 'userId', 'recipient', 'encryptedMessage'].map((name) => emails.map((email) => email[name]));
  await client.query(
    `INSERT INTO outgoing_emails (company_id, id, user_id, recipient, encrypted_message)
     SELECT $1, * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::bytea[])`,
    [companyId, ...columns],
  );
}

/** Counts the company's queued e-mails, up to `limit`. */
export async function countCompanyEmails(client, companyId, limit) {
  const result = await client.query('SELECT FROM outgoing_emails WHERE company_id = $1 LIMIT $2', [companyId, limit]);
  return result.rowCount;
}

export async function deleteEmail(client, emailId) {
  await client.query('DELETE FROM outgoing_emails WHERE id = $1', [emailId]);
}

/** Deletes the e-mails for the user's account and confirmed address. An unconfirmed one may be someone else's. */
export async function deleteUserEmails(client, { id, email }) {
  await client.query('DELETE FROM outgoing_emails WHERE user_id = $1 OR recipient = $2', [id, email]);
}
