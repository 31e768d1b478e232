import uploadPickedFile from '../../api/uploadPickedFile';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import buildPath from '../../utils/buildPath';
import { refetchList } from '../lists/thunks';
import { enqueueOperations } from '../queue/thunks';
import { selectStoredRecord } from '../records/selectors';
import { syncRecords } from '../sync/thunks';
import { buildConfirmOperation, buildConvertOperation, buildDeleteOperation, buildMoveOperation } from './operations';
import { getCertificatesSource, getOlderInvoicesSource } from './sources';

/** Uploads `files` from the document picker, and returns `{fileName, invoice}` or `{fileName, error}` for each. */
export function uploadInvoiceFiles(storeId, files) {
  return async (dispatch, getState, { adapters, api, correctedClock }) => {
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
    await Promise.all([
      dispatch(syncRecords()),
      dispatch(refetchList(getOlderInvoicesSource(storeId, correctedClock.now()))),
    ]);
    return results;
  };
}

function shareDownload(path, file) {
  return async (dispatch, getState, { adapters, api }) =>
    adapters.sharing.shareFile({ ...file, bytes: await api.downloadFile(path) });
}

export function shareInvoiceXml({ id }, title) {
  return shareDownload(`/invoices/${id}/xml`, { fileName: `${title}.xml`, mimeType: 'application/xml' });
}

/** Shares the XML of the invoices that were issued to `store` in `month`, as a zip file. */
export function shareInvoiceArchive(store, month) {
  const path = buildPath('/invoices/archive', { store: store.id, month });
  return shareDownload(path, { fileName: `NF-e ${store.name} ${month}.zip`, mimeType: 'application/zip' });
}

function enqueueInvoiceOperation(buildOperation, invoice, fields) {
  return (dispatch, getState) => {
    const { id, storeId, issuerName: name } = invoice;
    const cachedInvoice = selectStoredRecord(getState(), 'invoice', id) ? null : invoice;
    return dispatch(enqueueOperations([buildOperation({ id, storeId, name, cachedInvoice, ...fields })]));
  };
}

export function confirmInvoiceReview(invoice) {
  return enqueueInvoiceOperation(buildConfirmOperation, invoice, { reviewReasons: invoice.reviewReasons });
}

export function convertInvoice(invoice, { category, dueDate }) {
  return enqueueInvoiceOperation(buildConvertOperation, invoice, { category, dueDate });
}

export function moveInvoice(invoice, targetStoreId) {
  return enqueueInvoiceOperation(buildMoveOperation, invoice, { targetStoreId });
}

export function deleteInvoice(invoice) {
  return enqueueInvoiceOperation(buildDeleteOperation, invoice);
}

/** Runs `sendWrite(api)`, which needs a connection, and downloads the company's certificates again. */
function writeCertificates(companyId, sendWrite) {
  return async (dispatch, getState, { api }) => {
    await sendWrite(api);
    await dispatch(refetchList(getCertificatesSource(companyId)));
  };
}

export function uploadCertificate(companyId, file, password) {
  const { path } = getCertificatesSource(companyId);
  return writeCertificates(companyId, (api) => uploadPickedFile(api, path, file, { password }));
}

export function setAwarenessEnabled(companyId, certificateId, isAwarenessEnabled) {
  return writeCertificates(companyId, (api) =>
    api.put(`/invoice-certificates/${certificateId}`, { isAwarenessEnabled }),
  );
}

export function deleteCertificate(companyId, certificateId) {
  return writeCertificates(companyId, (api) => api.delete(`/invoice-certificates/${certificateId}`));
}
