import { queryRow, queryRows } from '../../../database/rows.js';

// encrypted_credentials never leaves the server.
const PUBLIC_COLUMNS = 'id, tax_id, expires_at, is_awareness_enabled';

export function listCertificates(client, companyId, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT ${PUBLIC_COLUMNS} FROM invoice_certificates
     WHERE company_id = $1 AND ($2::uuid IS NULL OR id > $2) ORDER BY id LIMIT $3`,
    [companyId, afterId, limit + 1],
  );
}

/** Replaces the company's certificate with the same CNPJ root, if there is one, and keeps its awareness setting. */
export function upsertCertificate(client, { id, companyId, taxId, encryptedCredentials, expiresAt }) {
  return queryRow(
    client,
    `INSERT INTO invoice_certificates (id, company_id, tax_id, encrypted_credentials, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (company_id, tax_id_root) DO UPDATE SET tax_id = $3, encrypted_credentials = $4, expires_at = $5
     RETURNING ${PUBLIC_COLUMNS}`,
    [id, companyId, taxId, encryptedCredentials, expiresAt],
  );
}

export function updateAwareness(client, id, isAwarenessEnabled) {
  return queryRow(
    client,
    `UPDATE invoice_certificates SET is_awareness_enabled = $2 WHERE id = $1 RETURNING ${PUBLIC_COLUMNS}`,
    [id, isAwarenessEnabled],
  );
}

export async function deleteCertificateRow(client, id) {
  await client.query('DELETE FROM invoice_certificates WHERE id = $1', [id]);
}

/** Tells whether the CNPJ of the company, or of one of its stores, starts with `taxIdRoot`. */
export async function hasTaxIdRoot(client, companyId, taxIdRoot) {
  const { rowCount } = await client.query(
    `SELECT FROM companies WHERE id = $1 AND starts_with(tax_id, $2)
     UNION ALL
     SELECT FROM stores WHERE company_id = $1 AND starts_with(tax_id, $2) AND deleted_at IS NULL`,
    [companyId, taxIdRoot],
  );
  return rowCount > 0;
}
