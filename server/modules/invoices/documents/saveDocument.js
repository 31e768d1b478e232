// An `origin` is `{store, uploader}`: the store that a document arrived for, and the member who uploaded it,
// or null when SEFAZ delivered it.
import { randomUUID } from 'node:crypto';
import {
  AWARENESS_DEADLINE_MS,
  buildStoreAssignment,
  isInvoiceRecipient,
  isInvoiceVoid,
  listReviewReasons,
} from '@prumo/domain/invoices';
import { addMilliseconds } from '@prumo/domain/time';
import { findRow, insertRow, updateRow } from '../../../database/rows.js';
import { ForbiddenError } from '../../../http/errors.js';
import { movePayables } from '../payables/queries.js';
import { reconcilePayables } from '../payables/reconciliation.js';
import { saveDocumentFile } from './files.js';
import {
  getAuthorizedStatus,
  getDocumentPriority,
  isFirstDelivery,
  requireMatchingUpload,
  shouldReplaceDocument,
} from './precedence.js';
import {
  hasCancellation,
  listStoresByTaxId,
  lockCompanyDocuments,
  lockInvoiceByAccessKey,
  setInvoiceStatus,
} from './queries.js';

const isInScope = ({ uploader }, storeId) => !uploader || uploader.storeIds.includes(storeId);
const createScopeError = () => new ForbiddenError('The invoice belongs to a store that is out of scope');

/** Returns a store with `recipientTaxId`, preferably the origin's own. When none has it, returns the origin's store. */
async function resolveRecipientStore(client, origin, recipientTaxId) {
  if (recipientTaxId === origin.store.taxId) return origin.store;
  const recipientStores = await listStoresByTaxId(client, origin.store.companyId, recipientTaxId);
  if (recipientStores.length === 0) return origin.store;

  const store = recipientStores.find(({ id }) => isInScope(origin, id));
  if (!store) throw createScopeError();
  return store;
}

async function saveInvoiceContent({ mediaStorage }, document, origin, store) {
  const { issuerTaxId, issuerName, recipientTaxId, issuedAt, authorizedAt, totalCents, itemCount } = document;
  return {
    issuerTaxId,
    issuerName,
    recipientTaxId,
    issuedAt,
    totalCents,
    baseTotalCents: document.baseTotalCents,
    itemCount,
    documentPriority: getDocumentPriority(document, origin),
    isDelivered: !origin.uploader,
    installments: JSON.stringify(document.installments),
    reviewReasons: listReviewReasons(document, store),
    awarenessDeadline:
      document.kind === 'summary' ? addMilliseconds(authorizedAt ?? issuedAt, AWARENESS_DEADLINE_MS) : null,
    xmlKey: await saveDocumentFile(mediaStorage, store.companyId, document.xmlBytes),
  };
}

async function insertInvoice(dependencies, client, { document, origin, store }) {
  return insertRow(client, 'invoices', {
    ...(await saveInvoiceContent(dependencies, document, origin, store)),
    id: randomUUID(),
    companyId: store.companyId,
    storeId: store.id,
    accessKey: document.accessKey,
    status: document.status,
    createdAt: dependencies.clock.now(),
  });
}

/** Returns the fields that SEFAZ's summary sets also when the invoice's XML is an upload. */
function getDeliveredFields({ isDelivered, issuerName, issuedAt, awarenessDeadline }) {
  return isDelivered ? { isDelivered, issuerName, issuedAt, awarenessDeadline } : {};
}

async function mergeDocument(dependencies, client, invoice, { document, origin, store }) {
  const isReplacement = shouldReplaceDocument(document, origin, invoice);
  if (!isReplacement && !isFirstDelivery(origin, invoice)) return invoice;

  const content = await saveInvoiceContent(dependencies, document, origin, store);
  if (!isReplacement) return updateRow(client, 'invoices', invoice.id, getDeliveredFields(content));

  return updateRow(client, 'invoices', invoice.id, {
    ...content,
    ...(origin.uploader && getDeliveredFields(invoice)),
    status: isInvoiceVoid(invoice) ? invoice.status : document.status,
  });
}

/** Moves `invoice` and its payables to `store` if that is its recipient, unless its current store is one too. */
export async function reassignInvoice(client, invoice, store) {
  if (!isInvoiceRecipient(invoice, store)) return invoice;
  const currentStore = await findRow(client, 'stores', invoice.storeId);
  const recipientStore = isInvoiceRecipient(invoice, currentStore) ? currentStore : store;
  await movePayables(client, invoice.id, recipientStore.id);
  return updateRow(client, 'invoices', invoice.id, buildStoreAssignment(invoice, recipientStore));
}

/** Reverts a cancellation or denial of `invoice` that only uploads state. `document` is SEFAZ's first for it. */
async function revertUnconfirmedStatus(client, invoice, document) {
  if (!isInvoiceVoid(invoice) || isInvoiceVoid(document)) return invoice;
  if (await hasCancellation(client, { ...invoice, isDelivered: true })) return invoice;
  return setInvoiceStatus(client, invoice.id, getAuthorizedStatus(invoice));
}

async function updateInvoice(dependencies, client, storedInvoice, { document, origin, store }) {
  const invoice = isFirstDelivery(origin, storedInvoice)
    ? await revertUnconfirmedStatus(client, storedInvoice, document)
    : storedInvoice;
  const mergedInvoice = await mergeDocument(dependencies, client, invoice, { document, origin, store });
  const assignedInvoice = await reassignInvoice(client, mergedInvoice, store);
  await reconcilePayables(client, assignedInvoice, invoice, dependencies.clock.now());
  return assignedInvoice;
}

async function insertCancellation({ mediaStorage }, client, { accessKey, xmlBytes }, { store, uploader }) {
  await insertRow(client, 'invoice_cancellations', {
    id: randomUUID(),
    companyId: store.companyId,
    accessKey,
    xmlKey: await saveDocumentFile(mediaStorage, store.companyId, xmlBytes),
    uploadedByUserId: uploader?.userId,
  });
}

/**
 * Merges a parsed summary, invoice or cancellation into the company's one invoice with its access key, in the
 * transaction of `client`. Returns `{invoiceId, isNew}`; `invoiceId` is null for a cancellation that arrives first.
 */
export async function saveDocument(dependencies, client, document, origin) {
  const { companyId } = origin.store;
  await lockCompanyDocuments(client, companyId);
  const store = await resolveRecipientStore(client, origin, document.recipientTaxId);
  const storedInvoice = await lockInvoiceByAccessKey(client, companyId, document.accessKey);
  if (storedInvoice && !isInScope(origin, storedInvoice.storeId)) throw createScopeError();
  if (storedInvoice?.isDelivered && origin.uploader) requireMatchingUpload(document, storedInvoice);

  if (document.kind === 'cancellation') {
    await insertCancellation(dependencies, client, document, origin);
    if (storedInvoice) await setInvoiceStatus(client, storedInvoice.id, 'cancelled');
    return { invoiceId: storedInvoice?.id ?? null, isNew: false };
  }

  const invoice = storedInvoice
    ? await updateInvoice(dependencies, client, storedInvoice, { document, origin, store })
    : await insertInvoice(dependencies, client, { document, origin, store });
  if (isInvoiceVoid(document)) await setInvoiceStatus(client, invoice.id, document.status);
  if (await hasCancellation(client, invoice)) await setInvoiceStatus(client, invoice.id, 'cancelled');
  return { invoiceId: invoice.id, isNew: !storedInvoice };
}
