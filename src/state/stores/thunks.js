import defineRecordOperations from '../queue/defineRecordOperations';
import { sendOnlineWrite } from '../sync/thunks';

export const companyOperations = defineRecordOperations({
  recordType: 'company',
  collectionPath: '/companies',
  labelKey: 'uploads.company',
  describeFields: ({ name, taxId }, { t, formatters }) => ({
    [t('common.name')]: name,
    CNPJ: formatters.formatTaxId(taxId),
  }),
});

export const storeOperations = defineRecordOperations({
  recordType: 'store',
  collectionPath: '/stores',
  labelKey: 'uploads.store',
  describeFields: ({ name, taxId, timezone, closedDates = [], lat, lng, radiusM }, { t, formatters }) => ({
    [t('common.name')]: name,
    CNPJ: taxId && formatters.formatTaxId(taxId),
    [t('stores.form.timezone')]: timezone,
    [t('stores.closedDates.title')]: closedDates.map(formatters.formatDate).join(', '),
    [t('stores.position.coordinates')]: lat == null ? null : `${lat}, ${lng}`,
    [t('stores.position.radius')]: radiusM && formatters.formatNumber(radiusM),
  }),
});

export const createCompany = (fields) => sendOnlineWrite('POST', '/companies', fields);
export const updateCompany = companyOperations.saveRecord;
export const createStore = (fields) => sendOnlineWrite('POST', '/stores', fields);
export const updateStore = (store, fields) => storeOperations.saveRecord(store, fields, { storeId: store.id });
export const deleteStore = (store) => sendOnlineWrite('DELETE', `/stores/${store.id}`);
