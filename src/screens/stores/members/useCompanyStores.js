import { useSelector } from 'react-redux';
import useActiveStore from '../../../hooks/useActiveStore';
import { selectStores } from '../../../state/scope/selectors';

/** Returns the stores in scope of the active store's company. */
export default function useCompanyStores() {
  const { companyId } = useActiveStore();
  return useSelector(selectStores).filter((store) => store.companyId === companyId);
}
