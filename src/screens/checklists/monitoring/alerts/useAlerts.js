import { useSelector } from 'react-redux';
import useStoreRecordList from '../../../../hooks/useStoreRecordList';
import { selectAlerts } from '../../../../state/monitoring/selectors';
import { getAlertsSource } from '../../../../state/monitoring/sources';

/** Returns the alerts with `status` of `storeId`, or of all stores when it is null, as the `list` of a CardList. */
export default function useAlerts(storeId, status) {
  const isOpen = status === 'open';
  return useStoreRecordList({
    recordType: 'alert',
    syncedRecords: useSelector(selectAlerts),
    source: getAlertsSource(storeId, status),
    storeId,
    isOpen,
    hasStatus: (alert) => !alert.resolvedAt === isOpen,
  });
}
