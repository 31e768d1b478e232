import { sortByName } from '@prumo/domain/input';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecord, selectRecords } from '../records/selectors';
import { selectCheckpoint } from '../sync/slice';

const NO_MEMBERSHIPS = [];
const NO_STORE_IDS = [];

export const selectProfile = (state) => selectRecords(state, 'profile')[0] ?? null;
export const selectUser = (state) => selectProfile(state)?.user ?? null;
export const selectMemberships = (state) => selectProfile(state)?.memberships ?? NO_MEMBERSHIPS;

/** Selects the ids of the stores that the user has chosen on this device, the latest first. */
export const selectRecentStoreIds = (state) => selectRecord(state, 'setting', 'recentStoreIds')?.value ?? NO_STORE_IDS;

/** Selects the stores in scope by name, each with the user's `role` there and its `companyName`. */
export const selectStores = createSelector(
  (state) => selectRecords(state, 'store'),
  selectMemberships,
  (stores, memberships) =>
    sortByName(stores).flatMap((store) => {
      const member = memberships.find((membership) => membership.storeIds.includes(store.id));
      return member ? { ...store, role: member.role, companyName: member.companyName } : [];
    }),
);

export const selectStore = (state, storeId) => selectStores(state).find((store) => store.id === storeId) ?? null;

/** Selects the chosen store, or the only one, or null. */
export function selectActiveStore(state) {
  const stores = selectStores(state);
  return stores.length === 1 ? stores[0] : selectStore(state, selectRecentStoreIds(state)[0]);
}

/** Selects the stores whose records the device has. */
export const selectSyncedStores = createSelector(
  selectStores,
  (state) => selectCheckpoint(state)?.storeFilter?.join(),
  (stores, filterText) => (filterText ? stores.filter((store) => filterText.includes(store.id)) : stores),
);

/** Selects the membership of the active store's company, or the first one while no store is active, or null. */
export function selectActiveMembership(state) {
  const memberships = selectMemberships(state);
  const companyId = selectActiveStore(state)?.companyId;
  return memberships.find((membership) => membership.companyId === companyId) ?? memberships[0] ?? null;
}

/** Tells whether the user has chosen "All stores" rather than the active one. It is null until they choose. */
export const selectShowsAllStores = (state) => selectRecord(state, 'setting', 'showsAllStores')?.value ?? null;

/** Selects the store that was active before a notification opened another, or null. */
export function selectReturnStore(state) {
  const store = selectStore(state, selectRecord(state, 'setting', 'returnStoreId')?.value);
  return store === selectActiveStore(state) ? null : store;
}
