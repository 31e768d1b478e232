import { useSelector } from 'react-redux';
import { selectStores } from '../state/scope/selectors';
import useActiveStore from './useActiveStore';

/** Returns the stores in scope of the active store's company. */
export default function useCompanyStores() {
  const { companyId } = useActiveStore();
  return useSelector(selectStores).filter((store) => store.companyId === companyId);
}
