import { FINANCE_READ_ROLES } from '@prumo/domain/access';
import { SYNCED_PAYMENT_DAY_COUNT } from '@prumo/domain/finance';
import { findEntryRecords } from './queries.js';

export const financeRecordTypes = [
  {
    type: 'financeEntry',
    roles: FINANCE_READ_ROLES,
    includesDeletedStores: true,
    buildIdsSql: (scope) => `
      SELECT id FROM finance_entries
      WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL
        AND (paid_at IS NULL OR paid_at >= ${scope.date} - ${SYNCED_PAYMENT_DAY_COUNT})`,
    loadRecords: (client, ids) => findEntryRecords(client, ids),
  },
];
