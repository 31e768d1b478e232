import { MAX_FILE_BYTES } from '@prumo/domain/validation';
import AppError, { reportUnexpectedError, serializeError } from '../../utils/AppError';
import buildPath from '../../utils/buildPath';
import { putRecord, removeRecord, enqueueWrites, saveLocalChanges } from '../legacy';
import { refetchList } from '../lists/thunks';
import { getCertificatesSource, getInvoicesSource } from './sources';

function uploadPickedFile(api, path, { sizeBytes, uploadPart }, textFields) {
  if (sizeBytes > MAX_FILE_BYTES) throw new AppError('too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  return api.uploadFile(path, uploadPart, textFields);
}

/** Uploads `files` from the document picker, and returns `{fileName, invoice}` or `{fileName, error}` for each. */
export function uploadInvoiceFiles(storeId, files) {
  return async (dispatch, getState, { adapters, api }) => {
    async function uploadFile(file) {
      try {
        return { invoice: await uploadPickedFile(api, buildPath('/invoices', { store: storeId }), file) };
      } catch (error) {
        reportUnexpectedError(adapters, error);
        return { error: serializeError(error) };
      }
    }

    const results = [];
    for (const file of files) {
      // After a timeout, each remaining file would wait just as long.
      const timeoutResult = results.find((result) => result.error?.code === 'timeout');
      results.push({ ...(timeoutResult ?? (await uploadFile(file))), fileName: file.name });
    }
    await dispatch(refetchList(getInvoicesSource(storeId)));
    return results;
  };
}

function enqueueInvoiceWrite(invoice, { action, body, changes, labelKey }) {
  return enqueueWrites([
    {
      recordId: invoice.id,
      storeId: invoice.storeId,
      request: { method: 'POST', path: `/invoices/${invoice.id}/${action}`, body },
      changes,
      summary: { labelKey, name: invoice.issuerName },
    },
  ]);
}

const putInvoice = (invoice) => putRecord(getInvoicesSource(invoice.storeId), invoice);

export function confirmInvoiceReview(invoice) {
  return enqueueInvoiceWrite(invoice, {
    action: 'confirm',
    body: { reviewReasons: invoice.reviewReasons },
    changes: [putInvoice({ ...invoice, confirmedReasons: invoice.reviewReasons })],
    labelKey: 'uploads.invoiceReview',
  });
}

export function convertInvoice(invoice, fields) {
  return (dispatch, getState, { correctedClock }) =>
    dispatch(
      enqueueInvoiceWrite(invoice, {
        action: 'payables',
        body: fields,
        changes: [putInvoice({ ...invoice, convertedAt: correctedClock.now().toISOString() })],
        labelKey: 'uploads.invoicePayables',
      }),
    );
}

export function moveInvoice(invoice, storeId) {
  return (dispatch, getState, { adapters }) =>
    dispatch(
      enqueueInvoiceWrite(invoice, {
        action: 'move',
        body: { storeId, writeId: adapters.crypto.createUuid() },
        changes: [removeRecord(getInvoicesSource(invoice.storeId), invoice.id), putInvoice({ ...invoice, storeId })],
        labelKey: 'uploads.invoiceMove',
      }),
    );
}

export function uploadCertificate(companyId, file, password) {
  return async (dispatch, getState, { api }) => {
    const source = getCertificatesSource(companyId);
    const certificate = await uploadPickedFile(api, source.path, file, { password });
    await dispatch(saveLocalChanges([putRecord(source, certificate)]));
  };
}

export function setAwarenessEnabled(companyId, certificateId, isAwarenessEnabled) {
  return async (dispatch, getState, { api }) => {
    const certificate = await api.put(`/invoice-certificates/${certificateId}`, { isAwarenessEnabled });
    await dispatch(saveLocalChanges([putRecord(getCertificatesSource(companyId), certificate)]));
  };
}

export function deleteCertificate(companyId, certificateId) {
  return async (dispatch, getState, { api }) => {
    await api.delete(`/invoice-certificates/${certificateId}`);
    await dispatch(saveLocalChanges([removeRecord(getCertificatesSource(companyId), certificateId)]));
  };
}
