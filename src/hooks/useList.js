import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectList } from '../state/lists/slice';
import { getListKey } from '../state/lists/sources';
import { loadNextPage, refetchList, refreshList } from '../state/lists/thunks';
import useInterval from './useInterval';
import useIsVisible from './useIsVisible';

/** The options of a list that other devices change while it is on screen. */
export const LIVE_POLLING = { pollIntervalMs: 30_000 };

/**
 * Returns the cached response of `source`, a query outside the working set, at once. Refreshes it on focus, on
 * reconnect, after uploads and every `pollIntervalMs`. For a source with `isDocument`, `document` holds the response.
 * A null `source` is an empty list.
 */
export default function useList(source, { pollIntervalMs = null } = {}) {
  const dispatch = useDispatch();
  const list = useSelector((state) => selectList(state, source));
  const visibleListKey = useIsVisible() && source ? getListKey(source) : null;
  const needsRefresh = visibleListKey !== null && list.isStale && !list.isFetching;

  const refreshSource = () => source && dispatch(refreshList(source));
  const refreshFromEffect = useEffectEvent(refreshSource);
  const refetchFromEffect = useEffectEvent(() => dispatch(refetchList(source)));
  useEffect(() => {
    if (needsRefresh) refetchFromEffect();
  }, [needsRefresh, list]);
  useEffect(() => {
    if (visibleListKey) refreshFromEffect();
  }, [visibleListKey]);
  useInterval(refreshSource, visibleListKey && pollIntervalMs);

  return {
    records: list.records,
    document: list.records[0]?.document ?? null,
    fetchedAt: list.fetchedAt,
    /** False until there is something to show, which can be an empty list. */
    hasData: !source || list.fetchedAt !== null,
    hasNextPage: list.isPartial || list.nextCursor !== null,
    isFetching: list.isFetching,
    error: list.error,
    refresh: refreshSource,
    loadNextPage: () => dispatch(loadNextPage(source)),
  };
}
