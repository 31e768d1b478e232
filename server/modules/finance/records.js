import { FINANCE_READ_ROLES } from '@prumo/domain/access';
import { SYNCED_PAYMENT_DAY_COUNT } from '@prumo/domain/finance';
import { findEntryRecords } from './queries.js';

// A reminder stays in the inbox for 2 days, and the UTC date can be a day ahead of the store's.
const REMINDED_OVERDUE_DAY_COUNT = 3;

export const financeRecordTypes = [
  {
    type: 'financeEntry',
    roles: FINANCE_READ_ROLES,
    includesDeletedStores: true,
    // The device schedules bill reminders, so it receives the upcoming bills of every store.
    ignoresStoreFilter: true,
    buildIdsSql: (scope) => `
      SELECT id FROM finance_entries
      WHERE store_id = ANY(${scope.filteredStoreIds}) AND deleted_at IS NULL
        AND (paid_at IS NULL OR paid_at >= ${scope.date} - ${SYNCED_PAYMENT_DAY_COUNT})
      UNION ALL
      SELECT id FROM finance_entries
      WHERE store_id = ANY(${scope.storeIds}) AND store_id <> ALL(${scope.filteredStoreIds}) AND deleted_at IS NULL
        AND kind = 'payable' AND paid_at IS NULL AND due_date >= ${scope.date} - ${REMINDED_OVERDUE_DAY_COUNT}`,
    loadRecords: (client, ids) => findEntryRecords(client, ids),
  },
];
