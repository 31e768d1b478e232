import { useSelector } from 'react-redux';
import useSyncedList from '../../hooks/useSyncedList';
import { selectStores } from '../../state/scope/selectors';

/** Returns the stores in scope as a CardList `list`. */
export default function useStoreList() {
  return useSyncedList(useSelector(selectStores));
}
