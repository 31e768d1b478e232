import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import LoadingState from '../components/LoadingState';
import { selectAreRecordsLoaded } from '../state/records/selectors';
import { loadRemainingRecords } from '../state/records/thunks';
import { selectIsStoreSynced, selectSyncError } from '../state/sync/slice';
import { syncRecords } from '../state/sync/thunks';

/**
 * Shows `children` once the records have been read from SQLite and those of `storeId`, if given, have been downloaded.
 * Until then it shows a loading state inside `Frame`. With `needsStartRecordsOnly` it does not wait for the other types.
 */
export default function RecordsGate({ storeId, needsStartRecordsOnly = false, Frame, children }) {
  const dispatch = useDispatch();
  const isLoaded = useSelector((state) => needsStartRecordsOnly || selectAreRecordsLoaded(state));
  const isSynced = useSelector((state) => !storeId || selectIsStoreSynced(state, storeId));
  const syncError = useSelector((state) => (isSynced ? null : selectSyncError(state)));
  const [loadError, setLoadError] = useState(null);

  const loadRecords = () => dispatch(loadRemainingRecords()).catch(setLoadError);
  const loadFromEffect = useEffectEvent(loadRecords);
  useEffect(() => {
    if (!isLoaded) loadFromEffect();
  }, [isLoaded]);

  if (isLoaded && isSynced) return children;
  return (
    <Frame>
      {isLoaded ? (
        <LoadingState error={syncError} onRetry={() => dispatch(syncRecords())} />
      ) : (
        <LoadingState error={loadError} onRetry={loadRecords} />
      )}
    </Frame>
  );
}
