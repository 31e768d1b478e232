import { useSelector } from 'react-redux';
import { selectStores } from '../state/scope/selectors';
import { hasSeveralCompanies } from '../utils/storeFilters';

/** Returns `getStoreLabel(storeId, storeName)`, which adds the company's name when the user has stores in several. */
export default function useStoreLabel() {
  const stores = useSelector(selectStores);
  return function getStoreLabel(storeId, storeName) {
    const companyName = hasSeveralCompanies(stores) && stores.find(({ id }) => id === storeId)?.companyName;
    return companyName ? `${storeName} (${companyName})` : storeName;
  };
}
