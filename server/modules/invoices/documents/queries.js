import { queryRow, queryRows } from '../../../database/rows.js';

/** Serializes a company's document writes, so that an invoice and its cancellation cannot miss each other. */
export async function lockCompanyDocuments(client, companyId) {
  await client.query("SELECT pg_advisory_xact_lock(hashtext('invoice_documents'), hashtext($1))", [companyId]);
}

export function lockInvoiceByAccessKey(client, companyId, accessKey) {
  return queryRow(
    client,
    'SELECT * FROM invoices WHERE company_id = $1 AND access_key = $2 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [companyId, accessKey],
  );
}

export function lockUnmatchedInvoices(client, { companyId, taxId }) {
  return queryRows(
    client,
    `SELECT * FROM invoices
     WHERE company_id = $1 AND recipient_tax_id = $2 AND 'unknown_recipient' = ANY (review_reasons)
       AND deleted_at IS NULL
     FOR NO KEY UPDATE`,
    [companyId, taxId],
  );
}

/** Lists the company's stores with `taxId`, oldest first. */
export function listStoresByTaxId(client, companyId, taxId) {
  return queryRows(
    client,
    'SELECT * FROM stores WHERE company_id = $1 AND tax_id = $2 AND deleted_at IS NULL ORDER BY created_at, id',
    [companyId, taxId],
  );
}

export async function hasCancellation(client, { companyId, accessKey, storeId }) {
  const { rowCount } = await client.query(
    `SELECT FROM invoice_cancellations c
     WHERE c.company_id = $1 AND c.access_key = $2 AND (
       c.uploaded_by_user_id IS NULL
       OR EXISTS (SELECT FROM member_scopes WHERE user_id = c.uploaded_by_user_id AND store_id = $3)
     )`,
    [companyId, accessKey, storeId],
  );
  return rowCount > 0;
}

/** Sets `status`, cancelled or denied, and marks the invoice's payables. */
export async function voidInvoice(client, invoiceId, status) {
  await client.query('UPDATE invoices SET status = $2 WHERE id = $1', [invoiceId, status]);
  await client.query('UPDATE finance_entries SET is_invoice_cancelled = true WHERE invoice_id = $1', [invoiceId]);
}
