import { isManagerRole } from '@prumo/domain/access';
import { getImportStatusSource, getInvoicesSource } from './sources';

function listOfflineSources(store) {
  return isManagerRole(store.role) ? [getInvoicesSource(store.id), getImportStatusSource(store.id)] : [];
}

export default { listOfflineSources };
