import { isMonitoringRole } from '@prumo/domain/access';
import { useSelector } from 'react-redux';
import { selectStores } from '../../../state/scope/selectors';

/** Returns the stores that the user monitors, in all their companies, plus `includedStore`, which can be deleted. */
export default function useMonitoredStores(includedStore) {
  const stores = useSelector(selectStores).filter((store) => isMonitoringRole(store.role));
  return !includedStore || stores.some((store) => store.id === includedStore.id) ? stores : [...stores, includedStore];
}
