import { useSelector } from 'react-redux';
import useList, { LIVE_POLLING } from '../../../../hooks/useList';
import useSyncedList from '../../../../hooks/useSyncedList';
import { selectAlerts } from '../../../../state/monitoring/selectors';
import { getAlertsSource } from '../../../../state/monitoring/sources';
import { selectCurrentVersions } from '../../../../state/records/selectors';
import { selectIsStoreSynced } from '../../../../state/sync/slice';

/** Returns the alerts with `status` of `storeId`, or of all stores when it is null, as the `list` of a CardList. */
export default function useAlerts(storeId, status) {
  const hasStatus = (alert) => Boolean(alert.resolvedAt) === (status === 'resolved');
  const syncedAlerts = useSelector(selectAlerts).filter(
    (alert) => hasStatus(alert) && (!storeId || alert.storeId === storeId),
  );
  const syncedList = useSyncedList(syncedAlerts);
  const isComplete = useSelector((state) => status === 'open' && selectIsStoreSynced(state, storeId));

  const cachedList = useList(
    isComplete ? null : getAlertsSource(storeId, status),
    status === 'open' ? LIVE_POLLING : {},
  );
  const cachedAlerts = useSelector((state) => selectCurrentVersions(state, 'alert', cachedList.records));
  if (isComplete) return syncedList;

  const uncachedAlerts = syncedAlerts.filter((alert) => !cachedAlerts.includes(alert));
  const records = [...uncachedAlerts, ...cachedAlerts.filter(hasStatus)];
  return { ...cachedList, records, hasData: cachedList.hasData || records.length > 0 };
}
