import { isInvoiceVoid, needsReview } from '@prumo/domain/invoices';

/** Returns the `{labelKey, color, icon}` that tells the user what is left to do with `invoice`. */
export default function getInvoiceBadge(invoice) {
  if (isInvoiceVoid(invoice)) return { labelKey: `invoices.badges.${invoice.status}`, color: 'missed', icon: 'cancel' };
  if (invoice.convertedAt) return { labelKey: 'invoices.badges.converted', color: 'done', icon: 'check' };
  if (needsReview(invoice)) return { labelKey: 'invoices.badges.review', color: 'late', icon: 'alert-outline' };
  return { labelKey: 'invoices.badges.open', color: 'pending', icon: 'clock-outline' };
}
