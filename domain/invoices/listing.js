/** GET /sync delivers the invoices that were issued at most this many days before the UTC date. */
export const SYNCED_INVOICE_DAY_COUNT = 45;

/** Returns a copy of `invoices` in the API's order: latest `issuedAt` first. */
export function sortInvoices(invoices) {
  return [...invoices].sort((left, right) => (left.issuedAt + left.id > right.issuedAt + right.id ? -1 : 1));
}
