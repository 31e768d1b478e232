import { listsInvalidated, selectDocument } from '../lists/slice';
import { putDocument } from '../lists/sources';
import { clearCachedLists, loadList, refetchList } from '../lists/thunks';
import { saveLocalChanges } from '../queue/thunks';
import { ACTIVE_STORE_SOURCE, PROFILE_SOURCE, selectMemberships, selectStores, STORES_SOURCE } from './selectors';

// The role per store id under which the cached lists were fetched.
const CACHED_ROLES_SOURCE = { key: 'cachedRoles', isDocument: true };
const SCOPE_LIST_KEYS = [PROFILE_SOURCE.path, STORES_SOURCE.path];

export function loadScope() {
  const sources = [PROFILE_SOURCE, STORES_SOURCE, ACTIVE_STORE_SOURCE, CACHED_ROLES_SOURCE];
  return (dispatch) => Promise.all(sources.map((source) => dispatch(loadList(source))));
}

export function setActiveStore(storeId) {
  return saveLocalChanges([putDocument(ACTIVE_STORE_SOURCE, storeId)]);
}

function clearCacheOfLostAccess() {
  return async (dispatch, getState, services) => {
    // After a sign-in the profile is empty until it is fetched, which is not a loss of access.
    if (!selectDocument(getState(), PROFILE_SOURCE)) return;

    const cachedRoles = selectDocument(getState(), CACHED_ROLES_SOURCE) ?? {};
    const roles = Object.fromEntries(
      selectMemberships(getState()).flatMap(({ storeIds, role }) => storeIds.map((storeId) => [storeId, role])),
    );
    if (Object.keys(cachedRoles).some((storeId) => cachedRoles[storeId] !== roles[storeId])) {
      // Any fetched list can hold data of a lost store, such as the all-stores dashboard.
      const shouldClear = ({ listKey, storeId, fetchedAt }) =>
        fetchedAt ? !SCOPE_LIST_KEYS.includes(listKey) : storeId !== null && !roles[storeId];
      services.accessLossCount += 1;
      await dispatch(clearCachedLists(shouldClear));
      dispatch(listsInvalidated());
    }
    await dispatch(saveLocalChanges([putDocument(CACHED_ROLES_SOURCE, roles)]));
  };
}

/** Fetches the user's memberships and stores, and drops cached data that they can no longer read. */
export function refreshScope() {
  return async (dispatch, getState) => {
    await Promise.all([dispatch(refetchList(PROFILE_SOURCE)), dispatch(refetchList(STORES_SOURCE))]);
    await dispatch(clearCacheOfLostAccess());
    // An only store is active without being chosen. Saving it keeps it active when a second one is added.
    const [onlyStore, secondStore] = selectStores(getState());
    if (onlyStore && !secondStore) await dispatch(setActiveStore(onlyStore.id));
  };
}

/** Sends a write that needs a connection and can change the user's scope, and returns its response. */
export function sendScopeWrite(method, path, body) {
  return async (dispatch, getState, { api }) => {
    const response = await api.sendJson(method, path, body);
    await dispatch(refreshScope());
    return response;
  };
}
