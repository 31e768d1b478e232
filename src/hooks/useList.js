import { useEffect, useEffectEvent } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectList } from '../state/lists/slice';
import { getListKey } from '../state/lists/sources';
import { loadNextPage, refetchList, refreshList } from '../state/lists/thunks';
import useInterval from './useInterval';
import useIsVisible from './useIsVisible';

/** The options of a list that other devices change while it is on screen. */
export const LIVE_POLLING = { pollIntervalMs: 30_000 };

/** Leaves out the progress of a fetch, which would render the screen again without changing it. */
function selectShownFields(state, source) {
  const { records, fetchedAt, isPartial, nextCursor, error } = selectList(state, source);
  return { records, fetchedAt, hasNextPage: isPartial || nextCursor !== null, error };
}

function selectStaleList(state, source) {
  const list = selectList(state, source);
  return list.isStale && !list.isFetching ? list : null;
}

/**
 * Returns the cached response of `source`, a query outside the working set, at once. Refreshes it on focus, on
 * reconnect, after uploads and every `pollIntervalMs`. For a source with `isDocument`, `document` holds the response.
 * A null `source` is an empty list.
 */
export default function useList(source, { pollIntervalMs = null } = {}) {
  const dispatch = useDispatch();
  const list = useSelector((state) => selectShownFields(state, source), shallowEqual);
  const visibleListKey = useIsVisible() && source ? getListKey(source) : null;
  const staleList = useSelector((state) => visibleListKey && selectStaleList(state, source));

  const refreshSource = () => source && dispatch(refreshList(source));
  const refreshFromEffect = useEffectEvent(refreshSource);
  const refetchFromEffect = useEffectEvent(() => dispatch(refetchList(source)));
  useEffect(() => {
    if (staleList) refetchFromEffect();
  }, [staleList]);
  useEffect(() => {
    if (visibleListKey) refreshFromEffect();
  }, [visibleListKey]);
  useInterval(refreshSource, visibleListKey && pollIntervalMs);

  return {
    ...list,
    document: list.records[0]?.document ?? null,
    /** False until there is something to show, which can be an empty list. */
    hasData: !source || list.fetchedAt !== null,
    refresh: refreshSource,
    loadNextPage: () => dispatch(loadNextPage(source)),
  };
}
