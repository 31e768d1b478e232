import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { findDocuments } from './queries.js';

export const documentRecordTypes = [
  {
    type: 'document',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope) => `SELECT id FROM documents WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL`,
    loadRecords: findDocuments,
  },
];
