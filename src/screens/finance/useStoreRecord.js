import { useSelector } from 'react-redux';
import { selectRecord } from '../../state/records/selectors';

/** Returns the store of an entry or invoice, also when it is deleted, or null once the user has lost access to it. */
export default function useStoreRecord(storeId) {
  return useSelector((state) => selectRecord(state, 'store', storeId));
}
