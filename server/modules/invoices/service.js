import { buildStoreAssignment, canStoreOwnInvoice } from '@prumo/domain/invoices';
import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { runTransaction } from '../../database/pool.js';
import { findRow, updateRow } from '../../database/rows.js';
import { updateVersioned } from '../../database/writes.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { recordUpload, requireFreeStorage } from '../media/storageCap.js';
import { parseInWorker } from './documents/parseInWorker.js';
import { lockCompanyDocuments, lockUnmatchedInvoices } from './documents/queries.js';
import { reassignInvoice, saveDocument } from './documents/saveDocument.js';
import { lockWritableInvoice, requireNoPayables, requireUndeletedInvoice } from './guards.js';
import { findInvoice, listInvoices } from './queries.js';

export async function getInvoicePage({ pool }, storeIds, { issuedBefore, cursor, limit }) {
  const [cursorIssuedAt, cursorId] = parseCursor(cursor, [instantSchema, idSchema]);
  const invoices = await listInvoices(pool, storeIds, { issuedBefore, cursorIssuedAt, cursorId, limit });
  return buildPage(invoices, limit, (invoice) => [invoice.issuedAt, invoice.id]);
}

/** Returns the invoice that `xmlBytes` created or updated, with `isNew`. An early cancellation has a null `id`. */
export async function uploadInvoice(dependencies, member, storeId, xmlBytes) {
  await requireFreeStorage(dependencies, dependencies.pool, member.companyId);
  const document = await parseInWorker(xmlBytes);
  if (document.kind === 'otherEvent') {
    throw new BadRequestError('invoice_event_unsupported', 'The NF-e event is not a registered cancellation (110111)');
  }

  return runTransaction(dependencies.pool, async (client) => {
    const origin = { store: await findRow(client, 'stores', storeId), uploader: member };
    const { invoiceId, isNew } = await saveDocument(dependencies, client, document, origin);
    await recordUpload(dependencies, client, member.companyId, xmlBytes.length);
    if (!invoiceId) return { id: null, accessKey: document.accessKey, status: 'cancelled', isNew };
    return { ...(await findInvoice(client, invoiceId)), isNew };
  });
}

/** Confirms the `reviewReasons` that the user saw. A reason that a later document adds needs a new confirmation. */
export function confirmReview({ pool }, member, invoiceId, { reviewReasons }) {
  return runTransaction(pool, async (client) => {
    const invoice = requireUndeletedInvoice(await lockWritableInvoice(client, member, invoiceId));
    const confirmedReasons = invoice.reviewReasons.filter(
      (reason) => reviewReasons.includes(reason) || invoice.confirmedReasons.includes(reason),
    );
    await updateRow(client, 'invoices', invoiceId, { confirmedReasons });
    return findInvoice(client, invoiceId);
  });
}

export function moveInvoice({ pool }, member, invoiceId, { storeId, writeId }) {
  requireWritableStores(member, [storeId]);
  return runTransaction(pool, async (client) => {
    const invoice = await lockWritableInvoice(client, member, invoiceId);
    const store = await findRow(client, 'stores', storeId);
    const fields = { ...buildStoreAssignment(invoice, store), writeId };
    // The update comes before the checks because it detects a replay, which always succeeds.
    const { isApplied } = await updateVersioned(client, 'invoices', invoiceId, fields);
    if (isApplied && invoice.storeId !== storeId) {
      await requireNoPayables(client, invoiceId);
      if (!canStoreOwnInvoice(invoice, store)) {
        throw new ConflictError('invoice_recipient_mismatch', `Store ${storeId} does not have the recipient's CNPJ`);
      }
    }
    return findInvoice(client, invoiceId);
  });
}

export function deleteInvoice({ pool, clock }, member, invoiceId) {
  return runTransaction(pool, async (client) => {
    const invoice = await lockWritableInvoice(client, member, invoiceId);
    if (invoice.deletedAt) return;

    if (invoice.isDelivered) throw new ConflictError('invoice_delivered', `SEFAZ delivered invoice ${invoiceId}`);
    await requireNoPayables(client, invoiceId);
    await updateRow(client, 'invoices', invoiceId, { deletedAt: clock.now(), awarenessDeadline: null });
  });
}

/** Gives `store` the invoices that arrived for its CNPJ while no store had it. Call it when a store gets its CNPJ. */
export async function assignUnmatchedInvoices(client, store) {
  if (!store.taxId) return;
  await lockCompanyDocuments(client, store.companyId);
  for (const invoice of await lockUnmatchedInvoices(client, store)) {
    await reassignInvoice(client, invoice, store);
  }
}
