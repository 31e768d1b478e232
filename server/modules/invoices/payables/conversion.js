import { buildPayables, hasPayableAmounts, isInvoiceVoid, needsDueDate, needsReview } from '@prumo/domain/invoices';
import { runTransaction } from '../../../database/pool.js';
import { updateRow } from '../../../database/rows.js';
import { recordWrite } from '../../../database/writes.js';
import { BadRequestError, ConflictError } from '../../../http/errors.js';
import { getInvoiceEntries, normalizeCategory } from '../../finance/service.js';
import { lockWritableInvoice, requireUndeletedInvoice } from '../guards.js';
import { detachPayables, hasPayables, insertPayables } from './queries.js';
import { notifyBillChange } from './reconciliation.js';

function requireConvertible(invoice, dueDate) {
  const { id, status, reviewReasons } = requireUndeletedInvoice(invoice);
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

async function createPayables(client, invoice, { category, dueDate, convertedAt }, now) {
  // A queued conversion of a summary can arrive after the full XML, whose dates then replace the user's.
  const isDueDateReplaced = dueDate !== null && !needsDueDate(invoice);
  const sharedFields = {
    ...(await normalizeCategory(client, { storeId: invoice.storeId, category })),
    installmentNotice: isDueDateReplaced ? 'updated' : null,
  };
  await detachPayables(client, invoice.id);
  await insertPayables(client, invoice, sharedFields, buildPayables(invoice, dueDate));
  await updateRow(client, 'invoices', invoice.id, { convertedAt: convertedAt ?? now, conversionReceivedAt: now });
  if (isDueDateReplaced) await notifyBillChange(client, invoice, now);
}

/** Creates one payable per instalment, unless the invoice has payables or `writeId` is a replay. Returns its payables. */
export function convertInvoice({ pool, clock }, member, invoiceId, { writeId, ...fields }) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const invoice = await lockWritableInvoice(client, member, invoiceId);
    const { isReplay } = await recordWrite(client, invoice, writeId);
    if (!isReplay && !(await hasPayables(client, invoiceId))) {
      requireConvertible(invoice, fields.dueDate);
      await createPayables(client, invoice, fields, now);
    }
    return getInvoiceEntries(client, invoiceId, now);
  });
}
