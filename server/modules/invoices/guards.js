import { lockRow } from '../../database/rows.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { hasPayables } from './payables/queries.js';

/** Locks the invoice and checks its store again, because it can have moved since the route's policy read it. */
export async function lockWritableInvoice(client, member, invoiceId) {
  const invoice = await lockRow(client, 'invoices', invoiceId);
  requireWritableStores(member, [invoice.storeId]);
  return invoice;
}

/** Returns `invoice`, or throws 404 when it is deleted. */
export function requireUndeletedInvoice(invoice) {
  if (invoice.deletedAt) throw new NotFoundError(`Invoice ${invoice.id} is deleted`);
  return invoice;
}

export async function requireNoPayables(client, invoiceId) {
  if (await hasPayables(client, invoiceId))
    throw new ConflictError('invoice_converted', `Invoice ${invoiceId} has payables`);
}
