import { buildStoreAssignment, canStoreOwnInvoice } from '@prumo/domain/invoices';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow, updateRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { parseDocument } from './documents/parseDocument.js';
import { saveDocument } from './documents/saveDocument.js';
import { findInvoice, listInvoices } from './queries.js';

export async function getInvoicePage({ pool }, storeIds, { cursor, limit }) {
  const [cursorIssuedAt, cursorId] = parseCursor(cursor, [instantSchema, idSchema]);
  const invoices = await listInvoices(pool, storeIds, { cursorIssuedAt, cursorId, limit });
  return buildPage(invoices, limit, (invoice) => [invoice.issuedAt, invoice.id]);
}

/** Returns the invoice that `xmlBytes` created or updated, with `isNew`. An early cancellation has a null `id`. */
export function uploadInvoice(dependencies, member, storeId, xmlBytes) {
  const document = parseDocument(xmlBytes);
  if (document.kind === 'otherEvent') {
    throw new BadRequestError('invoice_event_unsupported', 'The NF-e event is not a registered cancellation (110111)');
  }

  return runTransaction(dependencies.pool, async (client) => {
    const origin = { store: await findRow(client, 'stores', storeId), uploader: member };
    const { invoiceId, isNew } = await saveDocument(dependencies, client, document, origin);
    if (!invoiceId) return { id: null, accessKey: document.accessKey, status: 'cancelled', isNew };
    return { ...(await findInvoice(client, invoiceId)), isNew };
  });
}

/** Confirms the `reviewReasons` that the user saw. A reason that a later document adds needs a new confirmation. */
export function confirmReview({ pool }, invoiceId, { reviewReasons }) {
  return runTransaction(pool, async (client) => {
    const invoice = await lockRow(client, 'invoices', invoiceId);
    const confirmedReasons = invoice.reviewReasons.filter(
      (reason) => reviewReasons.includes(reason) || invoice.confirmedReasons.includes(reason),
    );
    await updateRow(client, 'invoices', invoiceId, { confirmedReasons });
    return findInvoice(client, invoiceId);
  });
}

export function moveInvoice({ pool }, member, invoiceId, { storeId, writeId }) {
  requireWritableStores(member, [storeId]);
  return runTransaction(pool, async (client) => {
    const invoice = await lockRow(client, 'invoices', invoiceId);
    const store = await findRow(client, 'stores', storeId);
    const fields = { ...buildStoreAssignment(invoice, store), writeId };
    // The update comes before the checks because it detects a replay, which always succeeds.
    const { isApplied } = await updateVersioned(client, 'invoices', invoiceId, fields);
    if (isApplied && invoice.storeId !== storeId) {
      if (invoice.convertedAt) throw new ConflictError('invoice_converted', `Invoice ${invoiceId} has payables`);
      if (!canStoreOwnInvoice(invoice, store)) {
        throw new ConflictError('invoice_recipient_mismatch', `Store ${storeId} does not have the recipient's CNPJ`);
      }
    }
    return findInvoice(client, invoiceId);
  });
}
