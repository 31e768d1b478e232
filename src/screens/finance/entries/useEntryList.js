import { computeEntryTotals, matchesEntryFilter, sortEntries } from '@prumo/domain/finance';
import { getLocalDate } from '@prumo/domain/time';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import useList from '../../../hooks/useList';
import useNow from '../../../hooks/useNow';
import { selectHasUnsentEntries, selectIsScopeSynced, selectScopeEntries } from '../../../state/finance/selectors';
import { getEntriesSource, getEntryTotalsSource, getOlderPaymentsSource } from '../../../state/finance/sources';
import useMergedList from '../useMergedList';

const SEARCH_DEBOUNCE_MS = 300;

/** Returns the source of the entries that match `filter` and are not on the device, or null when all of them are. */
function getMissingEntriesSource(filter, { isScopeSynced, now }) {
  if (!isScopeSynced) return getEntriesSource(filter);
  return filter.isPaid ? getOlderPaymentsSource(filter, getLocalDate(now, 'UTC')) : null;
}

/**
 * Returns the `list` and `totals` of the entries that match `filter`. Where the device lacks some of them, the server
 * computes `totals`, which are then null until it has answered and while it lacks an unsent change.
 */
export default function useEntryList(filter) {
  const { kind, isPaid, search } = filter;
  const now = useNow();
  const serverFilter = { ...filter, search: useDebouncedValue(search, SEARCH_DEBOUNCE_MS) };
  const isScopeSynced = useSelector((state) => selectIsScopeSynced(state, filter));
  const hasUnsentEntries = useSelector((state) => selectHasUnsentEntries(state, filter));
  const syncedEntries = useSelector((state) => selectScopeEntries(state, filter));

  const source = getMissingEntriesSource(serverFilter, { isScopeSynced, now });
  const list = useMergedList('financeEntry', syncedEntries, source);
  const serverTotals = useList(source && getEntryTotalsSource(serverFilter));
  const entries = useMemo(() => {
    const matchingEntries = list.records.filter((entry) => matchesEntryFilter(entry, { kind, isPaid, search }));
    return sortEntries(matchingEntries, { isPaid });
  }, [list.records, kind, isPaid, search]);

  function getTotals() {
    if (!source) return computeEntryTotals(entries);
    return hasUnsentEntries || serverFilter.search !== search ? null : serverTotals.document;
  }

  const refreshList = () => Promise.all([list.refresh(), serverTotals.refresh()]);
  return {
    list: { ...list, records: entries, hasData: isScopeSynced || list.hasData, refresh: refreshList },
    totals: getTotals(),
  };
}
