import { saveRecord } from '../queue/recordWrites';
import { STORES_SOURCE } from '../scope/selectors';
import { sendScopeWrite } from '../scope/thunks';
import { COMPANIES_SOURCE } from './sources';

export const createCompany = (fields) => sendScopeWrite('POST', '/companies', fields);
export const createStore = (fields) => sendScopeWrite('POST', '/stores', fields);
export const deleteStore = (store) => sendScopeWrite('DELETE', `/stores/${store.id}`);

export function updateCompany(company, fields) {
  return saveRecord({
    collectionPath: '/companies',
    source: COMPANIES_SOURCE,
    previousRecord: company,
    fields,
    summary: { labelKey: 'uploads.company', name: fields.name },
  });
}

export function updateStore(store, fields) {
  return saveRecord({
    collectionPath: '/stores',
    source: STORES_SOURCE,
    previousRecord: store,
    fields,
    storeId: store.id,
    summary: { labelKey: 'uploads.store', name: fields.name },
  });
}
