import { clearLists, readList, readListHeaders, writeFetchedRecords } from '../../database/listQueries';
import { deleteAcknowledgedChanges } from '../../database/queueQueries';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import { fetchEnded, fetchStarted, listLoaded, selectList } from './slice';
import { getListKey, toDocumentRecord } from './sources';

/** Fetches `source` without caching it. */
export async function fetchRecords(api, source, startCursor, minRecordCount = 0) {
  if (source.isDocument) return { records: [toDocumentRecord(await api.get(source.path))], nextCursor: null };

  const separator = source.path.includes('?') ? '&' : '?';
  const records = [];
  let nextCursor = startCursor;
  do {
    const page = await api.get(
      nextCursor ? `${source.path}${separator}cursor=${encodeURIComponent(nextCursor)}` : source.path,
    );
    records.push(...page.items);
    nextCursor = page.nextCursor ?? null;
  } while (nextCursor && (!source.isPaged || records.length < minRecordCount));
  return { records, nextCursor };
}

function reloadList(listKey, limit) {
  return async (dispatch, getState, { database }) => {
    const list = await database.runTransaction((connection) => readList(connection, listKey, limit));
    dispatch(listLoaded({ listKey, list }));
  };
}

/** Reads `source` from SQLite unless it is in state, and returns its records. */
export function loadList(source) {
  return async (dispatch, getState) => {
    if (!selectList(getState(), source).isLoaded) await dispatch(reloadList(getListKey(source), source.readLimit));
    return selectList(getState(), source).records;
  };
}

/** Empties the cached lists for which `shouldClear({listKey, storeId, fetchedAt})` holds. Unsent records stay. */
export function clearCachedLists(shouldClear) {
  return async (dispatch, getState, { database }) => {
    const clearedKeys = await database.runTransaction(async (connection) => {
      const listKeys = (await readListHeaders(connection)).filter(shouldClear).map((header) => header.listKey);
      await clearLists(connection, listKeys);
      return listKeys;
    });
    const loadedKeys = clearedKeys.filter((listKey) => getState().lists[listKey]);
    await Promise.all(loadedKeys.map((listKey) => dispatch(reloadList(listKey))));
  };
}

function downloadList(source, cursor) {
  return async (dispatch, getState, services) => {
    const { api, clock, database, accessLossCount } = services;
    const listKey = getListKey(source);
    await database.runTransaction((connection) => deleteAcknowledgedChanges(connection, listKey));
    try {
      const minRecordCount = cursor ? 0 : selectList(getState(), source).minRecordCount;
      const response = await fetchRecords(api, source, cursor, minRecordCount);
      // A response from before a loss of access would put the lost store's data back in the cache.
      if (services.accessLossCount !== accessLossCount) return dispatch(downloadList(source, null));

      const header = { listKey, storeId: source.storeId ?? null, fetchedAt: clock.now().toISOString() };
      await database.runTransaction((connection) =>
        writeFetchedRecords(connection, { ...header, ...response, isNextPage: Boolean(cursor) }),
      );
      await dispatch(reloadList(listKey));
    } catch (error) {
      if (error.status === 403) await dispatch(clearCachedLists((header) => header.listKey === listKey));
      throw error;
    }
  };
}

function fetchList(source, cursor) {
  return (dispatch, getState, { adapters, pendingFetches }) => {
    const listKey = getListKey(source);

    async function runFetch() {
      let error = null;
      dispatch(fetchStarted({ listKey, isNextPage: Boolean(cursor) }));
      try {
        await dispatch(loadList(source));
        if (source.path) await dispatch(downloadList(source, cursor));
      } catch (caughtError) {
        reportUnexpectedError(adapters, caughtError);
        error = serializeError(caughtError);
      }
      pendingFetches.delete(listKey);
      dispatch(fetchEnded({ listKey, error }));
    }

    if (!pendingFetches.has(listKey)) pendingFetches.set(listKey, runFetch());
    return pendingFetches.get(listKey);
  };
}

/** Loads `source` and updates it from the API, or joins the fetch in flight. A failure becomes the list's `error`. */
export function refreshList(source) {
  return fetchList(source, null);
}

/** Like `refreshList`, but always with a request that starts after this call. Use it after an online write. */
export function refetchList(source) {
  return async (dispatch, getState, { pendingFetches }) => {
    await pendingFetches.get(getListKey(source));
    await dispatch(refreshList(source));
  };
}

export function loadNextPage(source) {
  return async (dispatch, getState) => {
    const { isPartial, nextCursor } = selectList(getState(), source);
    if (isPartial) await dispatch(reloadList(getListKey(source)));
    else if (nextCursor) await dispatch(fetchList(source, nextCursor));
  };
}
