import { useSelector } from 'react-redux';
import { selectStores } from '../state/scope/selectors';
import useActiveStore from './useActiveStore';

/** Returns the stores in scope of the active store's company, or none while no store is active. */
export default function useCompanyStores() {
  const companyId = useActiveStore()?.companyId;
  return useSelector(selectStores).filter((store) => store.companyId === companyId);
}
