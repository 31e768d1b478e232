import { saveRecord } from '../queue/recordWrites';
import { STORES_SOURCE } from '../scope/selectors';
import { refreshScope } from '../scope/thunks';
import { COMPANIES_SOURCE } from './sources';

/** Sends a write that needs a connection and can change the user's scope, and returns its response. */
export function sendScopeWrite(method, path, body) {
  return async (dispatch, getState, { api }) => {
    const response = await api.sendJson(method, path, body);
    await dispatch(refreshScope());
    return response;
  };
}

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
