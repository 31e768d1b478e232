import { isManagerRole, KITCHEN_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';
import { findOverrides } from './overrideQueries.js';
import { addScopeFlags } from './reading.js';

/** A manager gets every product of the company, and staff those that one of their stores stocks. */
function buildProductIdsSql(scope, member) {
  if (isManagerRole(member.role)) {
    return `SELECT id FROM products WHERE company_id = ${scope.companyId} AND deleted_at IS NULL`;
  }
  return `SELECT DISTINCT id FROM store_products WHERE store_id = ANY(${scope.storeIds}) AND is_stocked`;
}

export const productRecordTypes = [
  {
    type: 'product',
    roles: KITCHEN_ROLES,
    buildIdsSql: buildProductIdsSql,
    loadRecords: async (client, ids, member) => addScopeFlags(client, member, await findRows(client, 'products', ids)),
  },
  {
    type: 'productOverride',
    roles: KITCHEN_ROLES,
    buildIdsSql: (scope) => `
      SELECT o.record_id AS id FROM product_overrides o JOIN products p ON p.id = o.product_id
      WHERE o.store_id = ANY(${scope.storeIds}) AND p.deleted_at IS NULL`,
    loadRecords: findOverrides,
  },
];
