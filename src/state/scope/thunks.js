import { saveLocalRecord } from '../records/thunks';
import { refreshRequested, selectIsStoreSynced } from '../sync/slice';
import { selectRecentStoreIds, selectStores } from './selectors';

export function setActiveStore(storeId) {
  return async (dispatch, getState) => {
    const value = [...new Set([storeId, ...selectRecentStoreIds(getState())])];
    await dispatch(saveLocalRecord('setting', { id: 'recentStoreIds', value }));
    if (!selectIsStoreSynced(getState(), storeId)) dispatch(refreshRequested());
  };
}

/** An only store is active without being chosen. Saving it keeps it active when a second one is added. */
export function keepOnlyStoreActive() {
  return async (dispatch, getState) => {
    const stores = selectStores(getState());
    if (stores.length === 1 && selectRecentStoreIds(getState())[0] !== stores[0].id) {
      await dispatch(setActiveStore(stores[0].id));
    }
  };
}
