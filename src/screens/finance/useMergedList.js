import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useList from '../../hooks/useList';
import useSyncedList from '../../hooks/useSyncedList';
import { selectCurrentVersions } from '../../state/records/selectors';

/**
 * Returns the `list` of a CardList: `syncedRecords`, and the other records of `type` that `source` fetches, in no
 * defined order. `source` can be null.
 */
export default function useMergedList(type, syncedRecords, source) {
  const syncedList = useSyncedList(syncedRecords);
  const cachedList = useList(source);
  const cachedRecords = useSelector((state) => selectCurrentVersions(state, type, cachedList.records));
  const records = useMemo(
    () => [...new Map([...cachedRecords, ...syncedRecords].map((record) => [record.id, record])).values()],
    [cachedRecords, syncedRecords],
  );

  const { error, fetchedAt } = cachedList.error ? cachedList : syncedList;
  const refreshList = () => Promise.all([syncedList.refresh(), cachedList.refresh()]);
  return { ...cachedList, records, error, fetchedAt: fetchedAt ?? syncedList.fetchedAt, refresh: refreshList };
}
