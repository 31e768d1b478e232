import { normalizeText } from '@prumo/domain/input';
import { queryRows } from '../../../database/rows.js';

// The rows in $1, which is a result of `serializePayables`.
const PAYABLES_SQL = `
  json_to_recordset($1) AS payable (
    id uuid, "installmentNumber" integer, description text, "descriptionKey" text, "amountCents" bigint, "dueDate" date)`;

function serializePayables(payables) {
  return JSON.stringify(
    payables.map((payable) => ({ ...payable, descriptionKey: normalizeText(payable.description) })),
  );
}

/** An invoice counts as converted only while this is true. */
export async function hasPayables(client, invoiceId) {
  const { rowCount } = await client.query(
    'SELECT FROM finance_entries WHERE invoice_id = $1 AND deleted_at IS NULL LIMIT 1',
    [invoiceId],
  );
  return rowCount > 0;
}

/** Returns the payables of the invoice's latest conversion, deleted ones included. */
export function lockPayables(client, invoiceId) {
  return queryRows(
    client,
    'SELECT * FROM finance_entries WHERE invoice_id = $1 ORDER BY installment_number FOR NO KEY UPDATE',
    [invoiceId],
  );
}

/** Inserts `payables`, which come from `buildPayables`. */
export async function insertPayables(client, invoice, { category, categoryKey, installmentNotice }, payables) {
  await client.query(
    `INSERT INTO finance_entries (id, kind, company_id, store_id, invoice_id, category, category_key,
       installment_notice, installment_number, description, description_key, amount_cents, due_date)
     SELECT gen_random_uuid(), 'payable', $2, $3, $4, $5, $6,
       $7, "installmentNumber", description, "descriptionKey", "amountCents", "dueDate"
     FROM ${PAYABLES_SQL}`,
    [
      serializePayables(payables),
      invoice.companyId,
      invoice.storeId,
      invoice.id,
      category,
      categoryKey,
      installmentNotice,
    ],
  );
}

/** The new version makes a queued payment of the old amount a stale edit. */
export async function updatePayables(client, payables) {
  await client.query(
    `UPDATE finance_entries e SET description = payable.description, description_key = "descriptionKey",
       amount_cents = "amountCents", due_date = "dueDate", installment_notice = 'updated', version = version + 1
     FROM ${PAYABLES_SQL}
     WHERE e.id = payable.id`,
    [serializePayables(payables)],
  );
}

export async function flagPayables(client, ids) {
  await client.query("UPDATE finance_entries SET installment_notice = 'differs' WHERE id = ANY($1)", [ids]);
}

export async function movePayables(client, invoiceId, storeId) {
  const sql = 'UPDATE finance_entries SET store_id = $2 WHERE invoice_id = $1 AND store_id <> $2';
  await client.query(sql, [invoiceId, storeId]);
}

/** Deletes payables whose instalments no longer exist. */
export async function deletePayables(client, ids, now) {
  await client.query('UPDATE finance_entries SET deleted_at = $2, invoice_id = NULL WHERE id = ANY($1)', [ids, now]);
}

/** Unlinks the deleted payables of an earlier conversion. Call it only while `hasPayables` is false. */
export async function detachPayables(client, invoiceId) {
  await client.query(
    `UPDATE finance_entries SET invoice_id = NULL, is_invoice_cancelled = false, installment_notice = NULL
     WHERE invoice_id = $1`,
    [invoiceId],
  );
}
