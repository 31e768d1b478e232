import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useIsVisible from '../../hooks/useIsVisible';
import { selectScopeError, selectStores } from '../../state/scope/selectors';
import { refreshScope } from '../../state/scope/thunks';

/** Returns the stores in scope as a CardList `list`. It refreshes them together with the memberships, also on focus. */
export default function useStoreList() {
  const dispatch = useDispatch();
  const records = useSelector(selectStores);
  const error = useSelector(selectScopeError);
  const isVisible = useIsVisible();
  const [refreshStores] = useAsyncAction(() => dispatch(refreshScope()));

  const refreshFromEffect = useEffectEvent(refreshStores);
  useEffect(() => {
    if (isVisible) refreshFromEffect();
  }, [isVisible]);

  return { records, error, hasData: true, refresh: refreshStores };
}
