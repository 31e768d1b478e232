import { addDays } from '../time/index.js';

export const DOCUMENT_REMINDER_DAY_COUNT = 30;

const LAST_DATE = '9999-12-31';

/** Returns `valid`, `expiring` or `expired`. A document is valid through its expiry date, and always without one. */
export function getDocumentStatus({ expiryDate }, today) {
  if (!expiryDate || expiryDate > addDays(today, DOCUMENT_REMINDER_DAY_COUNT)) return 'valid';
  return expiryDate < today ? 'expired' : 'expiring';
}

/** Sorts `documents` by expiry date, with those that never expire last. */
export function sortByExpiryDate(documents) {
  return [...documents].sort(
    (left, right) =>
      (left.expiryDate ?? LAST_DATE).localeCompare(right.expiryDate ?? LAST_DATE) ||
      left.name.localeCompare(right.name),
  );
}
