import { KITCHEN_ROLES } from '@prumo/domain/access';
import { findWasteEntries } from './queries.js';

const RECENT_DAY_COUNT = 7;

export const wasteRecordTypes = [
  {
    type: 'wasteEntry',
    roles: KITCHEN_ROLES,
    // The discard of a labelled container reaches devices as an outcome of its label.
    buildIdsSql: (scope) => `
      SELECT id FROM waste_entries
      WHERE store_id = ANY(${scope.storeIds}) AND recorded_at >= ${scope.date} - ${RECENT_DAY_COUNT}
        AND label_id IS NULL AND deleted_at IS NULL`,
    loadRecords: findWasteEntries,
  },
];
