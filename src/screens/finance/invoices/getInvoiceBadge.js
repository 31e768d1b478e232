import { isInvoiceVoid, needsReview } from '@prumo/domain/invoices';

/** Returns the `{labelKey, color, icon}` that tells the user what is left to do with `invoice`. */
export default function getInvoiceBadge(invoice) {
  if (isInvoiceVoid(invoice)) return { labelKey: `invoices.badges.${invoice.status}`, color: 'missed', icon: 'cancel' };
  // The full XML of a converted summary can add a review reason.
  if (needsReview(invoice)) return { labelKey: 'invoices.badges.review', color: 'late', icon: 'alert-outline' };
  if (invoice.convertedAt) return { labelKey: 'invoices.badges.converted', color: 'done', icon: 'check' };
  return { labelKey: 'invoices.badges.open', color: 'pending', icon: 'clock-outline' };
}
