import { isManagerRole } from '@prumo/domain/access';
import { ENTRY_KINDS } from '@prumo/domain/finance';
import { getCategoriesSource, getEntriesSource, getUpcomingPayablesSource } from './sources';

function listOfflineSources(store, now) {
  if (!isManagerRole(store.role)) return [];
  return [
    ...ENTRY_KINDS.map((kind) => getEntriesSource(store.id, { kind, isPaid: false })),
    getUpcomingPayablesSource(store, now),
    getCategoriesSource(store.id),
  ];
}

export default { listOfflineSources };
