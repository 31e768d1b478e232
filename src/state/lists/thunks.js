import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import isDeepEqual from 'fast-deep-equal';
import { deleteLists, readList, writeList } from '../../database/listQueries';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import { selectAccessLossCount } from '../sync/slice';
import { fetchEnded, fetchStarted, listLoaded, selectList } from './slice';
import { getListKey } from './sources';

const CACHE_RETENTION_MS = 30 * DAY_MS;

/** Fetches `source` without caching it. */
export async function fetchRecords(api, source, startCursor, minRecordCount = 0) {
  if (source.isDocument)
    return { records: [{ id: 'document', document: await api.get(source.path) }], nextCursor: null };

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
    // The same objects let a screen skip rendering their rows again.
    const shownRecords = getState().lists[listKey]?.records;
    const records = isDeepEqual(list.records, shownRecords) ? shownRecords : list.records;
    dispatch(listLoaded({ listKey, list: { ...list, records } }));
  };
}

/** Reads `source` from SQLite unless it is in state, and returns its records. */
export function loadList(source) {
  return async (dispatch, getState) => {
    if (!selectList(getState(), source).isLoaded) await dispatch(reloadList(getListKey(source), source.readLimit));
    return selectList(getState(), source).records;
  };
}

export function deleteExpiredLists() {
  return (dispatch, getState, { correctedClock, database }) => {
    const fetchedBefore = addMilliseconds(correctedClock.now(), -CACHE_RETENTION_MS);
    return database.runTransaction((connection) => deleteLists(connection, { fetchedBefore }));
  };
}

function downloadList(source, cursor) {
  return async (dispatch, getState, { api, correctedClock, database }) => {
    const listKey = getListKey(source);
    const accessLossCount = selectAccessLossCount(getState());
    try {
      const minRecordCount = cursor ? 0 : selectList(getState(), source).minRecordCount;
      const response = await fetchRecords(api, source, cursor, minRecordCount);
      // A response from before a loss of access would put the lost store's data back in the cache.
      if (selectAccessLossCount(getState()) !== accessLossCount) return dispatch(downloadList(source, null));

      const list = { ...response, listKey, fetchedAt: correctedClock.now().toISOString(), isNextPage: Boolean(cursor) };
      await database.runTransaction((connection) => writeList(connection, list));
      await dispatch(reloadList(listKey));
    } catch (error) {
      if (error.status === 403) {
        await database.runTransaction((connection) => deleteLists(connection, { listKey }));
        await dispatch(reloadList(listKey));
      }
      throw error;
    }
  };
}

function fetchList(source, cursor) {
  return async (dispatch, getState, { adapters }) => {
    const listKey = getListKey(source);
    let error = null;
    dispatch(fetchStarted({ listKey, isNextPage: Boolean(cursor) }));
    try {
      await dispatch(loadList(source));
      await dispatch(downloadList(source, cursor));
    } catch (caughtError) {
      reportUnexpectedError(adapters, caughtError);
      error = serializeError(caughtError);
    }
    dispatch(fetchEnded({ listKey, error }));
  };
}

/** Loads `source` and updates it from the API, or joins the fetch in flight. A failure becomes the list's `error`. */
export function refreshList(source, cursor = null) {
  return (dispatch, getState, { singleFlight }) =>
    singleFlight.joinTask(getListKey(source), () => dispatch(fetchList(source, cursor)));
}

/** Like `refreshList`, but always with a request that starts after this call. Use it after an online write. */
export function refetchList(source) {
  return (dispatch, getState, { singleFlight }) =>
    singleFlight.joinNextTask(getListKey(source), () => dispatch(fetchList(source, null)));
}

export function loadNextPage(source) {
  return async (dispatch, getState) => {
    const { isPartial, nextCursor } = selectList(getState(), source);
    if (isPartial) await dispatch(reloadList(getListKey(source)));
    else if (nextCursor) await dispatch(refreshList(source, nextCursor));
  };
}
