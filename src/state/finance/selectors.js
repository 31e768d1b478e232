import { selectQueueItems } from '../legacy';
import { selectStore } from '../scope/selectors';
import { ENTRIES_PATH } from './sources';

/** Tells whether the upload queue has an entry write for `storeId`, or for the company when `storeId` is null. */
export function selectHasUnsentEntries(state, { storeId, companyId }) {
  return selectQueueItems(state)
    .filter((item) => item.request?.path.startsWith(ENTRIES_PATH))
    .some((item) => (storeId ? item.storeId === storeId : selectStore(state, item.storeId)?.companyId === companyId));
}
