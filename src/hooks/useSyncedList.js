import { useDispatch, useSelector } from 'react-redux';
import { selectCheckpoint, selectSyncError } from '../state/sync/slice';
import { syncRecords } from '../state/sync/thunks';

/** Returns `records`, which were selected from the working set, as the `list` of a CardList. */
export default function useSyncedList(records) {
  const dispatch = useDispatch();
  const error = useSelector(selectSyncError);
  // The time is shown only with an error. Selecting it always would render the screen again after each sync.
  const fetchedAt = useSelector((state) => (error ? selectCheckpoint(state)?.syncedAt : null));
  return { records, hasData: true, error, fetchedAt, refresh: () => dispatch(syncRecords()) };
}
