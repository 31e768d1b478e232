import { FINANCE_READ_ROLES } from '@prumo/domain/access';
import { SYNCED_INVOICE_DAY_COUNT } from '@prumo/domain/invoices';
import { findInvoices } from './queries.js';

export const invoiceRecordTypes = [
  {
    type: 'invoice',
    roles: FINANCE_READ_ROLES,
    includesDeletedStores: true,
    buildIdsSql: (scope) => `
      SELECT id FROM invoices
      WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL
        AND issued_at >= (${scope.date} - ${SYNCED_INVOICE_DAY_COUNT})::timestamp AT TIME ZONE 'UTC'`,
    loadRecords: (client, ids) => findInvoices(client, ids),
  },
];
