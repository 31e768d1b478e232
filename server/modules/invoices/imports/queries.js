import { queryRow, queryRows } from '../../../database/rows.js';

export async function insertMissingFeeds(client, now) {
  await client.query(
    `INSERT INTO invoice_feeds (company_id, tax_id, next_import_at)
     SELECT s.company_id, s.tax_id, $1
     FROM invoice_certificates c
     JOIN stores s ON s.company_id = c.company_id AND starts_with(s.tax_id, c.tax_id_root) AND s.deleted_at IS NULL
     ON CONFLICT DO NOTHING`,
    [now],
  );
}

/**
 * Returns the feed that has been due the longest, with its certificate, or null. It postpones the feed to
 * `nextImportAt` before any request is sent, so that a crash cannot cause an early request after the restart.
 */
export function claimDueFeed(client, now, nextImportAt) {
  return queryRow(
    client,
    `WITH due AS (
       SELECT f.id, c.encrypted_credentials, c.is_awareness_enabled
       FROM invoice_feeds f
       JOIN invoice_certificates c ON c.company_id = f.company_id AND starts_with(f.tax_id, c.tax_id_root)
       WHERE f.next_import_at <= $1 AND c.expires_at > $1
         AND EXISTS (SELECT FROM stores WHERE company_id = f.company_id AND tax_id = f.tax_id AND deleted_at IS NULL)
       ORDER BY f.next_import_at
       LIMIT 1
       FOR NO KEY UPDATE OF f SKIP LOCKED
     )
     UPDATE invoice_feeds f SET next_import_at = $2 FROM due WHERE f.id = due.id
     RETURNING f.*, due.encrypted_credentials, due.is_awareness_enabled`,
    [now, nextImportAt],
  );
}

export async function clearCertificateProblems(client, companyId, taxIdRoot) {
  await client.query(
    `UPDATE invoice_feeds SET problem = NULL
     WHERE company_id = $1 AND starts_with(tax_id, $2) AND problem = 'certificate_rejected'`,
    [companyId, taxIdRoot],
  );
}

export async function listAwarenessAccessKeys(client, { companyId, taxId }, now, limit) {
  const invoices = await queryRows(
    client,
    `SELECT access_key FROM invoices
     WHERE company_id = $1 AND recipient_tax_id = $2 AND status IN ('summary', 'complete') AND awareness_deadline > $3
     ORDER BY awareness_deadline
     LIMIT $4`,
    [companyId, taxId, now, limit],
  );
  return invoices.map((invoice) => invoice.accessKey);
}

export async function clearAwarenessDeadlines(client, companyId, accessKeys) {
  await client.query('UPDATE invoices SET awareness_deadline = NULL WHERE company_id = $1 AND access_key = ANY($2)', [
    companyId,
    accessKeys,
  ]);
}

export function findImportState(client, storeId, unreadableSince) {
  return queryRow(
    client,
    `SELECT s.tax_id, c.expires_at AS certificate_expires_at, f.cursor, f.problem, f.last_imported_at, f.next_import_at,
       (SELECT count(*) FROM unreadable_documents WHERE feed_id = f.id AND created_at > $2) AS unreadable_document_count
     FROM stores s
     LEFT JOIN invoice_certificates c ON c.company_id = s.company_id AND starts_with(s.tax_id, c.tax_id_root)
     LEFT JOIN invoice_feeds f ON f.company_id = s.company_id AND f.tax_id = s.tax_id
     WHERE s.id = $1`,
    [storeId, unreadableSince],
  );
}
