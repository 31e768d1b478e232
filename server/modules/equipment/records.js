import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { findEquipmentRecords } from './queries.js';

export const equipmentRecordTypes = [
  {
    type: 'equipment',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope) => `SELECT id FROM equipment WHERE store_id = ANY(${scope.storeIds}) AND deleted_at IS NULL`,
    loadRecords: findEquipmentRecords,
  },
];
