import { randomUUID } from 'node:crypto';
import {
  buildPayableDescription,
  hasPayableAmounts,
  isInvoiceVoid,
  listPayableInstallments,
  needsDueDate,
  needsReview,
} from '@prumo/domain/invoices';
import { runTransaction } from '../../database/pool.js';
import { lockRow, updateRow } from '../../database/rows.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { getInvoiceEntries, insertEntry } from '../finance/service.js';

function requireConvertible(invoice, dueDate) {
  const { id, status, reviewReasons } = invoice;
  if (isInvoiceVoid(invoice)) throw new ConflictError('invoice_cancelled', `Invoice ${id} has status ${status}`);
  if (!hasPayableAmounts(invoice)) {
    throw new ConflictError('invoice_amount_invalid', `Invoice ${id} has an amount that is zero or above the limit`);
  }
  if (needsReview(invoice)) {
    throw new ConflictError('invoice_needs_review', `Invoice ${id} has unconfirmed reviewReasons`, { reviewReasons });
  }
  if (!dueDate && needsDueDate(invoice)) {
    throw new BadRequestError('invoice_due_date_required', `dueDate is required because invoice ${id} states none`);
  }
}

async function insertPayables(client, invoice, { category, dueDate }, now) {
  const { id: invoiceId, companyId, storeId } = invoice;
  const installments = listPayableInstallments(invoice, dueDate);
  for (const [index, installment] of installments.entries()) {
    const description = buildPayableDescription(invoice, index + 1, installments.length);
    const fields = { id: randomUUID(), companyId, storeId, invoiceId, kind: 'payable', category, description };
    await insertEntry(client, { ...fields, ...installment }, now);
  }
}

/** Creates one payable per instalment, unless the invoice is already converted, and returns its payables. */
export function convertInvoice({ pool, clock }, member, invoiceId, fields) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const invoice = await lockRow(client, 'invoices', invoiceId);
    // The invoice can have moved since the route's policy read it.
    requireWritableStores(member, [invoice.storeId]);
    if (!invoice.convertedAt) {
      requireConvertible(invoice, fields.dueDate);
      await insertPayables(client, invoice, fields, now);
      await updateRow(client, 'invoices', invoiceId, { convertedAt: now });
    }
    return getInvoiceEntries(client, invoiceId, now);
  });
}
