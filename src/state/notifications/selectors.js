import { createSelector } from '@reduxjs/toolkit';
import { getAssignmentsSource, getMyRunsSource } from '../checklists/sources';
import { getEntriesSource, getUpcomingPayablesSource } from '../finance/sources';
import { getOpenLabelsSource, getRecentLabelsSource } from '../labels/sources';
import { selectList, selectRecords } from '../lists/slice';
import { getListKey } from '../lists/sources';
import { selectPrefetchedStores, selectStores } from '../scope/selectors';
import { NOTIFICATIONS_SOURCE, PREFERENCES_SOURCE, READ_REMINDERS_SOURCE } from './sources';

// These sources are only read from the cache, and the key of the payables does not depend on the date.
const selectStoreSources = createSelector(selectPrefetchedStores, (stores) =>
  stores.map((store) => ({
    store,
    sources: {
      runs: getMyRunsSource(store.id),
      assignments: getAssignmentsSource(store.id),
      payables: getUpcomingPayablesSource(store, new Date(0)),
      paidPayables: getEntriesSource(store.id, { kind: 'payable', isPaid: true }),
      labels: getOpenLabelsSource(store.id),
      recentLabels: getRecentLabelsSource(store.id),
    },
  })),
);

export const selectNotificationSources = createSelector(selectStoreSources, (storeSources) => [
  NOTIFICATIONS_SOURCE,
  READ_REMINDERS_SOURCE,
  PREFERENCES_SOURCE,
  ...storeSources.flatMap(({ sources }) => Object.values(sources)),
]);

/**
 * Selects everything that the account's notifications depend on, or null while a list has not been read from SQLite.
 * The object is flat, with each list's records under its key, so that `shallowEqual` detects a change.
 */
export function selectNotificationInputs(state) {
  const sources = selectNotificationSources(state);
  if (!sources.every((source) => selectList(state, source).isLoaded)) return null;
  return {
    stores: selectStores(state),
    storeSources: selectStoreSources(state),
    ...Object.fromEntries(sources.map((source) => [getListKey(source), selectRecords(state, source)])),
  };
}

/** Builds the domain's `account` from the result of `selectNotificationInputs`. */
export function buildAccount(userId, inputs) {
  const getRecords = (source) => inputs[getListKey(source)];
  return {
    userId,
    stores: inputs.stores,
    storeData: inputs.storeSources.map(({ store, sources }) => ({
      store,
      runs: getRecords(sources.runs),
      assignments: getRecords(sources.assignments)[0]?.document ?? null,
      payables: getRecords(sources.payables),
      paidPayables: getRecords(sources.paidPayables),
      labels: getRecords(sources.labels),
      recentLabels: getRecords(sources.recentLabels),
    })),
    serverNotifications: getRecords(NOTIFICATIONS_SOURCE),
    readReminders: getRecords(READ_REMINDERS_SOURCE),
    preferences: getRecords(PREFERENCES_SOURCE),
  };
}

export function selectIsOwnRun(state, { storeId, runId }) {
  return selectRecords(state, getMyRunsSource(storeId)).some((run) => run.id === runId);
}
