import { sortByProblemCount } from '@prumo/domain/monitoring';
import isDeepEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import useList, { LIVE_POLLING } from '../../../../hooks/useList';
import useNow from '../../../../hooks/useNow';
import useSyncedList from '../../../../hooks/useSyncedList';
import { selectDashboardRow } from '../../../../state/monitoring/selectors';
import { getDashboardSource } from '../../../../state/monitoring/sources';
import { selectSyncedStores } from '../../../../state/scope/selectors';
import { selectCheckpoint } from '../../../../state/sync/slice';

/**
 * Returns the dashboard rows of `stores` as the `list` of a CardList. The rows of synced stores derive from their
 * records, and only the others come from GET /dashboard.
 */
export default function useDashboard(stores) {
  const now = useNow();
  const syncedStores = useSelector(selectSyncedStores).filter((store) => stores.includes(store));
  const syncedRows = useSelector(
    (state) => syncedStores.map((store) => selectDashboardRow(state, store, now)),
    isDeepEqual,
  );
  const { syncedAt } = useSelector(selectCheckpoint);
  const syncedList = useSyncedList(sortByProblemCount(syncedRows));

  const otherStoreIds = stores.filter((store) => !syncedStores.includes(store)).map((store) => store.id);
  const source = getDashboardSource(stores.length === 1 ? stores[0].id : null);
  const cachedList = useList(otherStoreIds.length > 0 ? source : null, LIVE_POLLING);
  if (otherStoreIds.length === 0) return { ...syncedList, fetchedAt: syncedAt };

  const otherRows = cachedList.document?.stores.filter((row) => otherStoreIds.includes(row.storeId)) ?? [];
  return { ...cachedList, records: sortByProblemCount([...syncedRows, ...otherRows]) };
}
