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
import { insertPayables } from '../finance/queries.js';
import { getInvoiceEntries, normalizeCategory } from '../finance/service.js';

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

async function createPayables(client, invoice, { category, dueDate }) {
  const payables = listPayableInstallments(invoice, dueDate).map((installment, index, installments) => ({
    ...installment,
    description: buildPayableDescription(invoice, index + 1, installments.length),
  }));
  const categoryFields = await normalizeCategory(client, { storeId: invoice.storeId, category });
  await insertPayables(client, invoice, categoryFields, payables);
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
      await createPayables(client, invoice, fields);
      await updateRow(client, 'invoices', invoiceId, { convertedAt: now });
    }
    return getInvoiceEntries(client, invoiceId, now);
  });
}
