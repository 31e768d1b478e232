// Screens show the stored records with the pending operations applied. Lists have no defined order.
import { groupBy } from '@prumo/domain/collections';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { selectAppliedOperations } from '../queue/selectors';
import computeChanges from './computeChanges';

const NO_RECORDS = [];
const NO_RECORDS_BY_ID = new Map();

const selectChangesByType = createSelector((state) => state.records.server, selectAppliedOperations, computeChanges);
const selectChangesById = (state, type) => selectChangesByType(state)[type] ?? NO_RECORDS_BY_ID;
const selectStoredById = ({ records }, type) => records.server[type] ?? records.local[type] ?? NO_RECORDS_BY_ID;

const listValues = weakMapMemoize((recordsById) => [...recordsById.values()].filter(Boolean));
const groupByField = weakMapMemoize((recordsById, fieldName) =>
  groupBy(listValues(recordsById), (record) => record[fieldName]),
);
const getGroup = (recordsById, fieldName, value) => groupByField(recordsById, fieldName).get(value) ?? NO_RECORDS;

const listsByLastRecord = new WeakMap();

/** Returns the previous array with the same `records` if there is one, so that a write to one run recomputes no other. */
function reuseEqualList(records) {
  if (records.length === 0) return NO_RECORDS;
  const list = listsByLastRecord.get(records.at(-1));
  if (list?.length === records.length && list.every((record, index) => record === records[index])) return list;
  listsByLastRecord.set(records.at(-1), records);
  return records;
}

/** Returns `storedRecords` itself when no change concerns them, so that what derives from them is not recomputed. */
const replaceChangedRecords = weakMapMemoize((storedRecords, changesById, changedRecords) => {
  const keptRecords = storedRecords.filter((record) => !changesById.has(record.id));
  const isUnchanged = keptRecords.length === storedRecords.length && changedRecords.length === 0;
  return isUnchanged ? storedRecords : reuseEqualList([...keptRecords, ...changedRecords]);
});

/** Tells whether every type has been read from SQLite. Until then only the features' `startRecordTypes` have. */
export const selectAreRecordsLoaded = (state) => state.records.isLoaded;

/** Selects the record as the server last sent it, without pending operations, or null. */
export const selectStoredRecord = (state, type, id) => selectStoredById(state, type).get(id) ?? null;

export const selectStoredRecords = (state, type) => listValues(selectStoredById(state, type));

export function selectStoredRecordsWhere(state, type, fieldName, value) {
  return getGroup(selectStoredById(state, type), fieldName, value);
}

export function selectRecord(state, type, id) {
  const changesById = selectChangesById(state, type);
  return changesById.has(id) ? changesById.get(id) : selectStoredRecord(state, type, id);
}

export function selectRecords(state, type) {
  const changesById = selectChangesById(state, type);
  return replaceChangedRecords(listValues(selectStoredById(state, type)), changesById, listValues(changesById));
}

/** Selects, through an index, the records of `type` whose `fieldName` is `value`. */
export function selectRecordsWhere(state, type, fieldName, value) {
  const changesById = selectChangesById(state, type);
  const storedRecords = selectStoredRecordsWhere(state, type, fieldName, value);
  return replaceChangedRecords(storedRecords, changesById, getGroup(changesById, fieldName, value));
}

const updateCachedRecords = weakMapMemoize((cachedRecords, storedById, changesById) =>
  cachedRecords
    .map((record) => (changesById.has(record.id) ? changesById.get(record.id) : (storedById.get(record.id) ?? record)))
    .filter(Boolean),
);

/** Replaces each of `cachedRecords`, from a cached list, with its record of `type` where the device has one. */
export function selectCurrentVersions(state, type, cachedRecords) {
  return updateCachedRecords(cachedRecords, selectStoredById(state, type), selectChangesById(state, type));
}
