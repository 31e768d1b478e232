import { matchesSearch } from '../input/index.js';

/** GET /sync delivers the unpaid entries, and those paid at most this many days before the UTC date. */
export const SYNCED_PAYMENT_DAY_COUNT = 14;

/** Returns open, paid or overdue. `today` is the date in the time zone of the entry's store. */
export function getEntryStatus({ dueDate, paidAt }, today) {
  if (paidAt) return 'paid';
  return dueDate < today ? 'overdue' : 'open';
}

export function isPaymentInFuture({ paidAt }, today) {
  return paidAt !== null && paidAt > today;
}

/** Tells whether `entry` is a bill that gets reminders. */
export function isBillOwed({ kind, paidAt, isInvoiceCancelled }) {
  return kind === 'payable' && !paidAt && !isInvoiceCancelled;
}

/** Tells whether `entry` is an unpaid bill of a cancelled invoice, which counts in no total. */
export function isBillVoid({ paidAt, isInvoiceCancelled = false }) {
  return isInvoiceCancelled && !paidAt;
}

/** Returns what happened to the invoice of an entry: `cancelled`, its `installmentNotice`, or null. */
export function getNoticeName({ isInvoiceCancelled, installmentNotice = null }) {
  return isInvoiceCancelled ? 'cancelled' : installmentNotice;
}

/** Applies the filters of GET /finance/entries that the app's lists use. */
export function matchesEntryFilter(entry, { kind, isPaid, search }) {
  if (entry.kind !== kind || Boolean(entry.paidAt) !== isPaid) return false;
  return !search || matchesSearch(`${entry.description} ${entry.category}`, search);
}

/** Returns the totals of GET /finance/entry-totals for `entries`. */
export function computeEntryTotals(entries) {
  const sumAmounts = (rows) => rows.reduce((sumCents, entry) => sumCents + entry.amountCents, 0);
  const countedEntries = entries.filter((entry) => !isBillVoid(entry));
  return {
    entryCount: countedEntries.length,
    totalCents: sumAmounts(countedEntries),
    cancelledCents: sumAmounts(countedEntries.filter((entry) => entry.isInvoiceCancelled)),
    excludedCents: sumAmounts(entries.filter(isBillVoid)),
  };
}

/** Returns `amountCents`, negated for a payable. */
export function getSignedAmountCents({ kind, amountCents }) {
  return kind === 'payable' ? -amountCents : amountCents;
}

/** Returns a copy of `entries` in the API's order: latest `paidAt` first if `isPaid`, else earliest `dueDate` first. */
export function sortEntries(entries, { isPaid }) {
  const getSortKey = (entry) => `${isPaid ? entry.paidAt : entry.dueDate} ${entry.id}`;
  const sortedEntries = [...entries].sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
  return isPaid ? sortedEntries.reverse() : sortedEntries;
}
