import { saveLocalRecord } from '../records/thunks';
import { refreshRequested, selectIsStoreSynced } from '../sync/slice';
import { selectActiveStore, selectRecentStoreIds, selectReturnStore, selectStores } from './selectors';

const saveSetting = (id, value) => saveLocalRecord('setting', { id, value });

export function setActiveStore(storeId) {
  return async (dispatch, getState) => {
    const value = [...new Set([storeId, ...selectRecentStoreIds(getState())])];
    await dispatch(saveSetting('recentStoreIds', value));
    if (!selectIsStoreSynced(getState(), storeId)) dispatch(refreshRequested());
  };
}

/** Activates the store of a notification, and remembers the one that the user was working in. */
export function visitStore(storeId) {
  return async (dispatch, getState) => {
    const returnStore = selectReturnStore(getState()) ?? selectActiveStore(getState());
    await dispatch(saveSetting('returnStoreId', returnStore?.id ?? null));
    await dispatch(setActiveStore(storeId));
  };
}

/** Ends a `visitStore` in `storeId`. */
export function returnToStore(storeId) {
  return async (dispatch) => {
    await dispatch(saveSetting('returnStoreId', null));
    await dispatch(setActiveStore(storeId));
  };
}

/** Saves the user's choice of a store, or with null of "All stores", which leaves the active store as it is. */
export function chooseStore(storeId) {
  return async (dispatch) => {
    await dispatch(saveSetting('showsAllStores', storeId === null));
    if (storeId) await dispatch(returnToStore(storeId));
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
