import { MEMBER_ROLES, OWNER_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';

export const storeRecordTypes = [
  {
    type: 'company',
    roles: OWNER_ROLES,
    buildIdsSql: (scope) => `SELECT ${scope.companyId} AS id`,
    loadRecords: (client, ids) => findRows(client, 'companies', ids),
  },
  {
    type: 'store',
    roles: MEMBER_ROLES,
    ignoresStoreFilter: true,
    includesDeletedStores: true,
    buildIdsSql: (scope) => `SELECT unnest(${scope.storeIds}) AS id`,
    loadRecords: (client, ids) => findRows(client, 'stores', ids),
  },
];
