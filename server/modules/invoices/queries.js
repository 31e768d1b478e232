import { buildScopePageSql } from '../../database/pagination.js';
import { queryRow, queryRows } from '../../database/rows.js';

const INVOICE_SQL = `
  SELECT i.id, i.store_id, i.access_key, i.status, i.issuer_tax_id, i.issuer_name, i.recipient_tax_id, i.issued_at,
    i.total_cents, i.installments, i.item_count, i.xml_key, i.review_reasons, i.confirmed_reasons, i.converted_at,
    (SELECT id FROM finance_entries WHERE invoice_id = i.id AND deleted_at IS NULL ORDER BY due_date, id LIMIT 1)
      AS linked_entry_id
  FROM invoices i`;

export function findInvoice(client, id) {
  return queryRow(client, `${INVOICE_SQL} WHERE i.id = $1`, [id]);
}

/** Lists invoices by latest `issued_at`. */
export function listInvoices(client, storeIds, { cursorIssuedAt, cursorId, limit }) {
  const pageSql = buildScopePageSql(
    `SELECT id, issued_at FROM invoices
     WHERE store_id = scope.store_id AND ($2::timestamptz IS NULL OR (issued_at, id) < ($2, $3::uuid))`,
    'ORDER BY issued_at DESC, id DESC LIMIT $4',
  );
  const invoicesSql = `${INVOICE_SQL} JOIN (${pageSql}) page USING (id) ORDER BY page.issued_at DESC, page.id DESC`;
  return queryRows(client, invoicesSql, [storeIds, cursorIssuedAt, cursorId, limit + 1]);
}
