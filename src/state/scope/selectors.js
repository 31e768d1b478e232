import { sortByName } from '@prumo/domain/input';
import { createSelector } from '@reduxjs/toolkit';
import { selectDocument, selectList, selectRecords } from '../lists/slice';

export const PROFILE_SOURCE = { path: '/me', isDocument: true };
export const STORES_SOURCE = { path: '/stores' };
export const ACTIVE_STORE_SOURCE = { key: 'activeStoreId', isDocument: true };

const NO_MEMBERSHIPS = [];
const MAX_PREFETCHED_STORES = 10;

export const selectUser = (state) => selectDocument(state, PROFILE_SOURCE)?.user ?? null;
export const selectMemberships = (state) => selectDocument(state, PROFILE_SOURCE)?.memberships ?? NO_MEMBERSHIPS;

/** Tells whether the profile and the stores have been fetched at least once on this phone. */
export const selectIsScopeKnown = (state) =>
  [PROFILE_SOURCE, STORES_SOURCE].every((source) => selectList(state, source).fetchedAt !== null);

export const selectScopeError = (state) =>
  selectList(state, PROFILE_SOURCE).error ?? selectList(state, STORES_SOURCE).error;

/** Selects the stores in scope by name, each with the user's `role` there and its `companyName`. */
export const selectStores = createSelector(
  (state) => selectRecords(state, STORES_SOURCE),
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
  return stores.length === 1 ? stores[0] : selectStore(state, selectDocument(state, ACTIVE_STORE_SOURCE));
}

/** Selects the stores that are downloaded ahead of use: all, or above MAX_PREFETCHED_STORES only the active one. */
export const selectPrefetchedStores = createSelector(selectStores, selectActiveStore, (stores, activeStore) =>
  stores.filter((store) => stores.length <= MAX_PREFETCHED_STORES || store === activeStore),
);

/** Selects the membership of the active store's company, or the first one while no store is active, or null. */
export function selectActiveMembership(state) {
  const memberships = selectMemberships(state);
  const companyId = selectActiveStore(state)?.companyId;
  return memberships.find((membership) => membership.companyId === companyId) ?? memberships[0] ?? null;
}
