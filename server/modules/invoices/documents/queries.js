import { isInvoiceVoid } from '@prumo/domain/invoices';
import { queryRow, queryRows, updateRow } from '../../../database/rows.js';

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

/** An uploaded cancellation counts only in its uploader's stores, and only until SEFAZ delivers the invoice. */
export async function hasCancellation(client, { companyId, accessKey, storeId, isDelivered }) {
  const { rowCount } = await client.query(
    `SELECT FROM invoice_cancellations c
     WHERE c.company_id = $1 AND c.access_key = $2 AND (
       c.uploaded_by_user_id IS NULL
       OR (NOT $4 AND EXISTS (SELECT FROM member_scopes WHERE user_id = c.uploaded_by_user_id AND store_id = $3))
     )`,
    [companyId, accessKey, storeId, isDelivered],
  );
  return rowCount > 0;
}

/** Sets `status`, and marks the invoice's payables exactly when it is cancelled or denied. Returns the invoice. */
export async function setInvoiceStatus(client, invoiceId, status) {
  const payablesSql = 'UPDATE finance_entries SET is_invoice_cancelled = $2 WHERE invoice_id = $1';
  await client.query(payablesSql, [invoiceId, isInvoiceVoid({ status })]);
  return updateRow(client, 'invoices', invoiceId, { status });
}
