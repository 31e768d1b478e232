import { sortByUrgency } from '@prumo/domain/correctiveActions';
import { useSelector } from 'react-redux';
import useNow from '../../../hooks/useNow';
import useStoreRecordList from '../../../hooks/useStoreRecordList';
import { getActionsSource } from '../../../state/correctiveActions/sources';
import { selectRecords } from '../../../state/records/selectors';

/** Returns the open or closed actions of `storeId`, or of all stores when it is null, as the `list` of a CardList. */
export default function useActions(storeId, status) {
  const now = useNow();
  const isOpen = status === 'open';
  const list = useStoreRecordList({
    recordType: 'correctiveAction',
    syncedRecords: useSelector((state) => selectRecords(state, 'correctiveAction')),
    source: getActionsSource(storeId, status),
    storeId,
    isOpen,
    hasStatus: (action) => !action.closedAt === isOpen,
  });
  return isOpen ? { ...list, records: sortByUrgency(list.records, now) } : list;
}
