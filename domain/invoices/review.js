import { hasValidCheckDigit } from './accessKey.js';
import { sumInstallments } from './payables.js';

const RECIPIENT_REASONS = ['missing_recipient', 'unknown_recipient'];
const REVIEW_CONDITIONS = {
  missing_recipient: (document) => document.recipientTaxId === null,
  unknown_recipient: (document, store) => document.recipientTaxId !== null && document.recipientTaxId !== store.taxId,
  return: (document) => document.purpose === 'return',
  adjustment: (document) => document.purpose === 'adjustment',
  inbound: (document) => document.isInbound,
  test_environment: (document) => document.isTest,
  consumer_invoice: (document) => document.isConsumerInvoice,
  no_protocol: (document) => !document.hasProtocol,
  invalid_check_digit: (document) => !hasValidCheckDigit(document.accessKey),
  total_mismatch: ({ hasConflictingTotals, installments, totalCents }) =>
    hasConflictingTotals || (installments.length > 0 && sumInstallments(installments) !== totalCents),
};

export const REVIEW_REASONS = Object.keys(REVIEW_CONDITIONS);

/** Lists why a parsed NF-e is not an ordinary purchase of `store`. */
export function listReviewReasons(document, store) {
  return REVIEW_REASONS.filter((reason) => REVIEW_CONDITIONS[reason](document, store));
}

/** Tells whether `invoice` has a review reason that nobody has confirmed. */
export function needsReview(invoice) {
  return invoice.reviewReasons.some((reason) => !invoice.confirmedReasons.includes(reason));
}

export function isInvoiceRecipient(invoice, store) {
  return invoice.recipientTaxId !== null && invoice.recipientTaxId === store.taxId;
}

/** An invoice can belong to any store with its recipient's CNPJ, or to any store at all if it matched none. */
export function canStoreOwnInvoice(invoice, store) {
  return (
    isInvoiceRecipient(invoice, store) || invoice.reviewReasons.some((reason) => RECIPIENT_REASONS.includes(reason))
  );
}

/** Returns the fields of `invoice` that change when it is assigned to `store`. */
export function buildStoreAssignment(invoice, store) {
  const resolvedReasons = isInvoiceRecipient(invoice, store) ? RECIPIENT_REASONS : [];
  return {
    storeId: store.id,
    reviewReasons: invoice.reviewReasons.filter((reason) => !resolvedReasons.includes(reason)),
  };
}
