import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectPricedList } from '../../../state/inventory/selectors';

/** Returns the active store's shopping list `listId` with its lines, or null if it is not in the working set. */
export default function usePricedList(listId) {
  const storeId = useActiveStore().id;
  return useSelector((state) => selectPricedList(state, storeId, listId));
}
