// Which of an invoice's documents counts. The signature of an upload is not verified, so SEFAZ's documents prevail.
import { isInvoiceVoid } from '@prumo/domain/invoices';
import { ConflictError } from '../../../http/errors.js';

// Stored in invoices.document_priority.
const DOCUMENT_PRIORITIES = {
  uploadedSummary: 1,
  deliveredSummary: 2,
  uploadedInvoiceWithoutProtocol: 3,
  uploadedInvoice: 4,
  deliveredInvoice: 5,
};

export function getDocumentPriority({ kind, hasProtocol }, { uploader }) {
  if (kind === 'summary') return uploader ? DOCUMENT_PRIORITIES.uploadedSummary : DOCUMENT_PRIORITIES.deliveredSummary;
  if (!uploader) return DOCUMENT_PRIORITIES.deliveredInvoice;
  return hasProtocol ? DOCUMENT_PRIORITIES.uploadedInvoice : DOCUMENT_PRIORITIES.uploadedInvoiceWithoutProtocol;
}

/** Returns the status that the stored document gives an invoice that is not void. */
export function getAuthorizedStatus({ documentPriority }) {
  return documentPriority > DOCUMENT_PRIORITIES.deliveredSummary ? 'complete' : 'summary';
}

/** Tells whether SEFAZ is delivering a document for an invoice that so far has only uploads. */
export const isFirstDelivery = (origin, invoice) => !origin.uploader && !invoice.isDelivered;

/** Returns vNF, which is the only total that a summary has. */
const getBaseTotalCents = ({ baseTotalCents, totalCents }) => baseTotalCents ?? totalCents;

function hasMatchingValues(document, invoice) {
  return (
    document.issuerTaxId === invoice.issuerTaxId &&
    document.recipientTaxId === invoice.recipientTaxId &&
    getBaseTotalCents(document) === getBaseTotalCents(invoice) &&
    document.isInbound === invoice.reviewReasons.includes('inbound')
  );
}

/** Uploaded XML adds instalments to SEFAZ's summary, so it has the higher priority, but only while the two agree. */
export function shouldReplaceDocument(document, origin, invoice) {
  if (isFirstDelivery(origin, invoice) && !hasMatchingValues(document, invoice)) return true;
  return getDocumentPriority(document, origin) > invoice.documentPriority;
}

/** Throws 409 when the uploaded `document` would change `deliveredInvoice`. */
export function requireMatchingUpload(document, deliveredInvoice) {
  if (document.kind === 'invoice' && !hasMatchingValues(document, deliveredInvoice)) {
    const message = `The file contradicts what SEFAZ delivered for accessKey ${document.accessKey}`;
    throw new ConflictError('invoice_contradicts_sefaz', message);
  }
  if ((document.kind === 'cancellation' || isInvoiceVoid(document)) && !isInvoiceVoid(deliveredInvoice)) {
    const message = `SEFAZ delivered accessKey ${document.accessKey} and has not cancelled or denied it`;
    throw new ConflictError('invoice_cancellation_unconfirmed', message);
  }
}
