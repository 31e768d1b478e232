import { useSelector } from 'react-redux';
import { selectCurrentVersions, selectRecord } from '../state/records/selectors';
import { selectIsStoreSynced } from '../state/sync/slice';
import useList, { LIVE_POLLING } from './useList';
import useSyncedList from './useSyncedList';

/**
 * Returns, as the `list` of a CardList, the records of `recordType` for which `hasStatus` holds, in `storeId` or in all
 * stores when it is null. `syncedRecords` include every open record of the synced stores. Other lists need `source`.
 */
export default function useStoreRecordList({
  recordType,
  syncedRecords,
  source,
  storeId,
  isOpen = true,
  hasStatus = () => true,
}) {
  const matchingRecords = syncedRecords.filter(
    (record) => hasStatus(record) && (!storeId || record.storeId === storeId),
  );
  const syncedList = useSyncedList(matchingRecords);
  const isStoreDeleted = useSelector((state) => Boolean(selectRecord(state, 'store', storeId)?.deletedAt));
  const isComplete = useSelector((state) => isOpen && !isStoreDeleted && selectIsStoreSynced(state, storeId));

  const cachedList = useList(isComplete ? null : source, isOpen ? LIVE_POLLING : {});
  const cachedRecords = useSelector((state) => selectCurrentVersions(state, recordType, cachedList.records));
  if (isComplete) return syncedList;

  const uncachedRecords = matchingRecords.filter((record) => !cachedRecords.includes(record));
  const records = [...uncachedRecords, ...cachedRecords.filter(hasStatus)];
  return { ...cachedList, records, hasData: cachedList.hasData || records.length > 0 };
}
