import { KITCHEN_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';

export const labelBatchRecordTypes = [
  {
    type: 'labelBatch',
    roles: KITCHEN_ROLES,
    buildIdsSql: (scope) =>
      `SELECT id FROM label_batches WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL`,
    loadRecords: (client, ids) => findRows(client, 'label_batches', ids),
  },
];
