import { useSelector } from 'react-redux';
import { selectActiveStore } from '../state/scope/selectors';

/** Returns the active store with the user's `role` there. It is never null in a Home tab or a route with `roles`. */
export default function useActiveStore() {
  return useSelector(selectActiveStore);
}
