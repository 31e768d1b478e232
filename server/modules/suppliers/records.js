import { MANAGER_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';
import { buildPricesSql, buildServesStoresSql, findSuppliers } from './queries.js';
import { restrictSupplierToScope } from './scope.js';

/** An owner also gets the suppliers whose only stores were deleted, to assign them to other stores. */
function buildSupplierIdsSql(scope, member) {
  const servesScopeSql = member.role === 'owner' ? 'true' : buildServesStoresSql(scope.storeIds);
  return `SELECT s.id FROM suppliers s WHERE s.company_id = ${scope.companyId} AND s.deleted_at IS NULL AND ${servesScopeSql}`;
}

export const supplierRecordTypes = [
  {
    type: 'supplier',
    roles: MANAGER_ROLES,
    ignoresStoreFilter: true,
    buildIdsSql: buildSupplierIdsSql,
    loadRecords: async (client, ids, member) =>
      (await findSuppliers(client, ids)).map((supplier) => restrictSupplierToScope(supplier, member)),
  },
  {
    type: 'supplierPrice',
    roles: MANAGER_ROLES,
    buildIdsSql: (scope, member) => `
      SELECT id FROM (${buildPricesSql(scope.storeIds)}) prices WHERE supplier_id IN (${buildSupplierIdsSql(scope, member)})`,
    loadRecords: (client, ids) => findRows(client, 'supplier_prices', ids),
  },
];
