/** Returns open, paid or overdue. `today` is the date in the time zone of the entry's store. */
export function getEntryStatus({ dueDate, paidAt }, today) {
  if (paidAt) return 'paid';
  return dueDate < today ? 'overdue' : 'open';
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
