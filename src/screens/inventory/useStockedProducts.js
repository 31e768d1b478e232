import { useSelector } from 'react-redux';
import useSyncedList from '../../hooks/useSyncedList';
import { selectStockedProducts } from '../../state/products/selectors';

/** Returns the products that the store stocks, by name, as the `list` of a CardList. */
export default function useStockedProducts(storeId) {
  return useSyncedList(useSelector((state) => selectStockedProducts(state, storeId)));
}
