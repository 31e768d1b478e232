import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectList } from '../state/lists/slice';
import { getListKey } from '../state/lists/sources';
import { loadNextPage, refreshList } from '../state/lists/thunks';
import useInterval from './useInterval';
import useIsVisible from './useIsVisible';

/** The options of a list that other phones change while it is on screen. */
export const LIVE_POLLING = { pollIntervalMs: 30_000 };

/**
 * Returns the cached records of `source` at once, and refreshes them on focus, on reconnect, after uploads and every
 * `pollIntervalMs`. For a source with `isDocument`, `document` holds the response. A null `source` is an empty list.
 */
export default function useList(source, { pollIntervalMs = null } = {}) {
  const dispatch = useDispatch();
  const list = useSelector((state) => selectList(state, source));
  const visibleListKey = useIsVisible() && source ? getListKey(source) : null;
  const needsRefresh = visibleListKey !== null && list.isStale && !list.isFetching && Boolean(source.path);

  const refreshSource = () => source && dispatch(refreshList(source));
  const refreshFromEffect = useEffectEvent(refreshSource);
  useEffect(() => {
    if (visibleListKey) refreshFromEffect();
  }, [visibleListKey]);
  useEffect(() => {
    if (needsRefresh) refreshFromEffect();
  }, [needsRefresh, list]);
  useInterval(refreshSource, visibleListKey && pollIntervalMs);

  const hasData = !source || list.records.length > 0 || (source.path ? list.fetchedAt !== null : list.isLoaded);
  return {
    records: list.records,
    document: list.records[0]?.document ?? null,
    fetchedAt: list.fetchedAt,
    /** False until there is something to show, which can be an empty list. */
    hasData,
    hasNextPage: list.isPartial || list.nextCursor !== null,
    isLoaded: list.isLoaded,
    isFetching: list.isFetching,
    error: list.error,
    refresh: refreshSource,
    loadNextPage: () => dispatch(loadNextPage(source)),
  };
}
