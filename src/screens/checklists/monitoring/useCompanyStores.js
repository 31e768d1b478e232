import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectStores } from '../../../state/scope/selectors';

/**
 * Returns the stores in scope of the company of `includedStore`, or of the active store's company without it.
 * `includedStore` is always in the result, also when it is deleted.
 */
export default function useCompanyStores(includedStore) {
  const activeStore = useActiveStore();
  const { id, companyId } = includedStore ?? activeStore;
  const stores = useSelector(selectStores).filter((store) => store.companyId === companyId);
  return stores.some((store) => store.id === id) ? stores : [includedStore, ...stores];
}
