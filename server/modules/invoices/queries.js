import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';

const INVOICE_SQL = `
  SELECT i.id, i.store_id, i.access_key, i.status, i.issuer_tax_id, i.issuer_name, i.recipient_tax_id, i.issued_at,
    i.total_cents, i.installments, i.item_count, i.xml_key, i.review_reasons, i.confirmed_reasons, i.is_delivered,
    payables.linked_entry_id, payables.installment_notice,
    CASE WHEN payables.linked_entry_id IS NOT NULL THEN i.converted_at END AS converted_at
  FROM invoices i
  CROSS JOIN LATERAL (
    -- 'differs' sorts before 'updated'.
    SELECT (array_agg(id ORDER BY due_date, id))[1] AS linked_entry_id, min(installment_notice) AS installment_notice
    FROM finance_entries WHERE invoice_id = i.id AND deleted_at IS NULL
  ) payables`;

export function findInvoice(client, id) {
  return queryRow(client, `${INVOICE_SQL} WHERE i.id = $1 AND i.deleted_at IS NULL`, [id]);
}

export function findInvoices(client, ids) {
  return queryRows(client, `${INVOICE_SQL} WHERE i.id = ANY($1)`, [ids]);
}

/** Lists invoices by latest `issued_at`. */
export function listInvoices(client, storeIds, { issuedBefore, cursorIssuedAt, cursorId, limit }) {
  const pageSql = buildScopePageSql(
    `SELECT id, issued_at FROM invoices
     WHERE store_id = scope.store_id AND deleted_at IS NULL AND ($5::timestamptz IS NULL OR issued_at < $5)
       AND ($2::timestamptz IS NULL OR (issued_at, id) < ($2, $3::uuid))`,
    'ORDER BY issued_at DESC, id DESC LIMIT $4',
  );
  const invoicesSql = `${INVOICE_SQL} JOIN (${pageSql}) page USING (id) ORDER BY page.issued_at DESC, page.id DESC`;
  return queryRows(client, invoicesSql, [storeIds, cursorIssuedAt, cursorId, limit + 1, issuedBefore]);
}

/** A cancelled invoice has the `cancellationXmlKey` of its stored event, if any, and SEFAZ's before an upload's. */
export function listInvoiceFiles(client, storeId, { issuedFrom, issuedBefore }) {
  return queryRows(
    client,
    `SELECT access_key, status, issued_at, xml_key, review_reasons, confirmed_reasons, (
       SELECT c.xml_key FROM invoice_cancellations c
       WHERE i.status = 'cancelled' AND c.company_id = i.company_id AND c.access_key = i.access_key
       ORDER BY c.uploaded_by_user_id NULLS FIRST LIMIT 1
     ) AS cancellation_xml_key
     FROM invoices i
     WHERE store_id = $1 AND deleted_at IS NULL AND issued_at >= $2 AND issued_at < $3
     ORDER BY issued_at, id`,
    [storeId, issuedFrom, issuedBefore],
  );
}
