import { useEffect, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getCountDraftSource } from '../../../state/inventory/sources';
import { refreshList } from '../../../state/lists/thunks';

/** Loads a count's draft and returns its source. It does not subscribe, so a keystroke renders only its own row. */
export default function useDraftSource(storeId, weekStart) {
  const dispatch = useDispatch();
  const draftSource = useMemo(() => getCountDraftSource(storeId, weekStart), [storeId, weekStart]);
  useEffect(() => {
    dispatch(refreshList(draftSource));
  }, [dispatch, draftSource]);
  return draftSource;
}
