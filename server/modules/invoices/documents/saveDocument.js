// An `origin` is `{store, uploader}`: the store that a document arrived for, and the member who uploaded it,
// or null when SEFAZ delivered it.
import { randomUUID } from 'node:crypto';
import {
  AWARENESS_DEADLINE_MS,
  buildStoreAssignment,
  isAccessKey,
  isInvoiceRecipient,
  isInvoiceVoid,
  listReviewReasons,
} from '@prumo/domain/invoices';
import { addMilliseconds } from '@prumo/domain/time';
import { findRow, insertRow, updateRow } from '../../../database/rows.js';
import { ForbiddenError } from '../../../http/errors.js';
import { saveDocumentFile } from './files.js';
import { createFieldError } from './parseDocument.js';
import {
  hasCancellation,
  listStoresByTaxId,
  lockCompanyDocuments,
  lockInvoiceByAccessKey,
  voidInvoice,
} from './queries.js';

const DOCUMENT_PRIORITIES = {
  uploadedSummary: 1,
  deliveredSummary: 2,
  uploadedInvoiceWithoutProtocol: 3,
  uploadedInvoice: 4,
  deliveredInvoice: 5,
};

function getDocumentPriority({ kind, hasProtocol }, { uploader }) {
  if (kind === 'summary') return uploader ? DOCUMENT_PRIORITIES.uploadedSummary : DOCUMENT_PRIORITIES.deliveredSummary;
  if (!uploader) return DOCUMENT_PRIORITIES.deliveredInvoice;
  return hasProtocol ? DOCUMENT_PRIORITIES.uploadedInvoice : DOCUMENT_PRIORITIES.uploadedInvoiceWithoutProtocol;
}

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

async function saveInvoiceContent({ mediaStorage }, document, documentPriority, store) {
  const { issuerTaxId, issuerName, recipientTaxId, issuedAt, authorizedAt, totalCents, itemCount } = document;
  return {
    issuerTaxId,
    issuerName,
    recipientTaxId,
    issuedAt,
    totalCents,
    itemCount,
    documentPriority,
    installments: JSON.stringify(document.installments),
    reviewReasons: listReviewReasons(document, store),
    awarenessDeadline:
      document.kind === 'summary' ? addMilliseconds(authorizedAt ?? issuedAt, AWARENESS_DEADLINE_MS) : null,
    xmlKey: await saveDocumentFile(mediaStorage, store.companyId, document.xmlBytes),
  };
}

async function upsertInvoice(dependencies, client, { document, documentPriority, store, storedInvoice }) {
  if (!storedInvoice) {
    return insertRow(client, 'invoices', {
      ...(await saveInvoiceContent(dependencies, document, documentPriority, store)),
      id: randomUUID(),
      companyId: store.companyId,
      storeId: store.id,
      accessKey: document.accessKey,
      status: document.status,
      createdAt: dependencies.clock.now(),
    });
  }
  if (documentPriority <= storedInvoice.documentPriority) return storedInvoice;

  return updateRow(client, 'invoices', storedInvoice.id, {
    ...(await saveInvoiceContent(dependencies, document, documentPriority, store)),
    status: isInvoiceVoid(storedInvoice) ? storedInvoice.status : document.status,
  });
}

/** Moves an unconverted invoice to `store` if that store is its recipient and its current store is not. */
async function reassignInvoice(client, invoice, store) {
  if (invoice.convertedAt || !isInvoiceRecipient(invoice, store)) return invoice;
  const currentStore = await findRow(client, 'stores', invoice.storeId);
  const recipientStore = isInvoiceRecipient(invoice, currentStore) ? currentStore : store;
  return updateRow(client, 'invoices', invoice.id, buildStoreAssignment(invoice, recipientStore));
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
  if (!isAccessKey(document.accessKey)) throw createFieldError('chNFe');
  const { companyId } = origin.store;
  await lockCompanyDocuments(client, companyId);
  const store = await resolveRecipientStore(client, origin, document.recipientTaxId);
  const storedInvoice = await lockInvoiceByAccessKey(client, companyId, document.accessKey);
  if (storedInvoice && !isInScope(origin, storedInvoice.storeId)) throw createScopeError();

  if (document.kind === 'cancellation') {
    await insertCancellation(dependencies, client, document, origin);
    if (storedInvoice) await voidInvoice(client, storedInvoice.id, 'cancelled');
    return { invoiceId: storedInvoice?.id ?? null, isNew: false };
  }

  const documentPriority = getDocumentPriority(document, origin);
  const savedInvoice = await upsertInvoice(dependencies, client, { document, documentPriority, store, storedInvoice });
  const invoice = storedInvoice ? await reassignInvoice(client, savedInvoice, store) : savedInvoice;
  if (isInvoiceVoid(document)) await voidInvoice(client, invoice.id, document.status);
  if (await hasCancellation(client, invoice)) await voidInvoice(client, invoice.id, 'cancelled');
  return { invoiceId: invoice.id, isNew: !storedInvoice };
}
