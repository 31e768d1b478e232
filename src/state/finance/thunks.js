import { createEntrySchema, getCategoryKey, getMonthRange } from '@prumo/domain/finance';
import buildPath from '../../utils/buildPath';
import { putRecord, removeRecord, deleteRecord, saveRecord } from '../legacy';
import { fetchRecords, loadList } from '../lists/thunks';
import getScopeParameters from '../scope/getScopeParameters';
import { ENTRIES_PATH, getCategoriesSource, getEntriesSource, listEntrySources } from './sources';

function getSourceOfEntry({ storeId, kind, paidAt }) {
  return getEntriesSource(storeId, { kind, isPaid: Boolean(paidAt) });
}

/** Returns the changes that offer a new category in the next form, before the server lists it. */
function buildCategoryChanges(storeCategories, { storeId, kind, category }) {
  const id = `${kind}:${getCategoryKey(category)}`;
  if (storeCategories.some((storeCategory) => storeCategory.id === id)) return [];
  return [putRecord(getCategoriesSource(storeId), { id, kind, name: category })];
}

/** Creates an entry from `changedFields`, or applies them to `previousEntry`, and moves it to the lists it matches. */
export function saveEntry(store, previousEntry, changedFields) {
  return async (dispatch, getState, { correctedClock }) => {
    const storeCategories = await dispatch(loadList(getCategoriesSource(store.id)));
    const fields = createEntrySchema.parse({ ...previousEntry, ...changedFields, storeId: store.id });
    const entry = { ...previousEntry, ...fields, version: (previousEntry?.version ?? 0) + 1 };
    const entryChanges = listEntrySources(store, correctedClock.now()).map((source) =>
      source.matchesEntry(entry) ? putRecord(source, entry) : removeRecord(source, entry.id),
    );
    return dispatch(
      saveRecord({
        collectionPath: ENTRIES_PATH,
        source: getSourceOfEntry(entry),
        previousRecord: previousEntry,
        fields,
        changes: [...entryChanges, ...buildCategoryChanges(storeCategories, entry)],
        summary: { labelKey: `uploads.${entry.kind}`, name: entry.description },
      }),
    );
  };
}

export function deleteEntry(store, entry) {
  return (dispatch, getState, { correctedClock }) =>
    dispatch(
      deleteRecord({
        collectionPath: ENTRIES_PATH,
        source: getSourceOfEntry(entry),
        record: entry,
        changes: listEntrySources(store, correctedClock.now()).map((source) => removeRecord(source, entry.id)),
        summary: { labelKey: 'uploads.entryDeletion', name: entry.description },
      }),
    );
}

function fetchEntries(filter, dateParameters) {
  return async (dispatch, getState, { api }) => {
    const path = buildPath(ENTRIES_PATH, { ...getScopeParameters(filter), ...dateParameters });
    return (await fetchRecords(api, { path })).records;
  };
}

/** Downloads, without caching them, the entries that the income statement of `filter` sums. */
export function fetchDueEntries(filter) {
  const { firstDate, lastDate } = getMonthRange(filter.month);
  return fetchEntries(filter, { dueFrom: firstDate, dueTo: lastDate });
}

/** Downloads, without caching them, the entries that the cash flow of `filter` sums. */
export function fetchPaidEntries(filter) {
  const { firstDate, lastDate } = getMonthRange(filter.month);
  return fetchEntries(filter, { paidFrom: firstDate, paidTo: lastDate });
}
