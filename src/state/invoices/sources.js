import buildPath from '../../utils/buildPath';

const PAGE_SIZE = 50;

export function getInvoicesSource(storeId) {
  return { path: buildPath('/invoices', { store: storeId, limit: PAGE_SIZE }), storeId, isPaged: true };
}

export function getImportStatusSource(storeId) {
  return { path: buildPath('/invoices/import-status', { store: storeId }), storeId, isDocument: true };
}

export function getCertificatesSource(companyId) {
  return { path: buildPath('/invoice-certificates', { company: companyId }) };
}
