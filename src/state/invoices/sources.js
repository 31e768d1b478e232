import { SYNCED_INVOICE_DAY_COUNT } from '@prumo/domain/invoices';
import { addDays, getInstant, getLocalDate } from '@prumo/domain/time';
import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 50;

/** Returns the earliest `issuedAt` that is synced at `now`. */
export function getEarliestSyncedInstant(now) {
  return getInstant(addDays(getLocalDate(now, 'UTC'), -SYNCED_INVOICE_DAY_COUNT), '00:00', 'UTC');
}

export function getInvoicesSource(storeId) {
  return { path: buildPath('/invoices', { store: storeId, limit: PAGE_SIZE }), isPaged: true };
}

/** The invoices that are too old at `now` to be synced. The key has no date, so it outlives the day. */
export function getOlderInvoicesSource(storeId, now) {
  return {
    key: `olderInvoices:${storeId}`,
    path: buildPath('/invoices', { store: storeId, issuedBefore: getEarliestSyncedInstant(now), limit: PAGE_SIZE }),
    isPaged: true,
  };
}

export function getInvoiceSource(invoiceId) {
  return { path: `/invoices/${invoiceId}`, isDocument: true };
}

export function getImportStatusSource(storeId) {
  return { path: buildPath('/invoices/import-status', { store: storeId }), isDocument: true };
}

export function getCertificatesSource(companyId) {
  return { path: buildPath('/invoice-certificates', { company: companyId }) };
}
