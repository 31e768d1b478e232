import useList from '../../../hooks/useList';
import { getBacklogSource } from '../../../state/labels/sources';

/** Returns how many containers the backlog of `storeId` has, or null while that is unknown or `storeId` is null. */
export default function useBacklogCount(storeId) {
  return useList(storeId && getBacklogSource(storeId)).document?.containerCount ?? null;
}
