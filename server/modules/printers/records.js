import { KITCHEN_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';

export const printerRecordTypes = [
  {
    type: 'printer',
    roles: KITCHEN_ROLES,
    buildIdsSql: (scope) => `SELECT id FROM printers WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL`,
    loadRecords: (client, ids) => findRows(client, 'printers', ids),
  },
];
