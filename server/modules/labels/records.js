import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { BACKLOG_DAY_COUNT } from '@prumo/domain/labels';
import { findLabels } from './queries.js';

const CLOSED_DAY_COUNT = 7;

export const labelRecordTypes = [
  {
    type: 'label',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope) => `
      SELECT id FROM (
        SELECT * FROM labels WHERE is_open
        UNION ALL
        SELECT * FROM labels WHERE closed_at >= ${scope.date} - ${CLOSED_DAY_COUNT}
      ) current_labels
      WHERE store_id = ANY(${scope.storeIds}) AND expires_at >= ${scope.date} - ${BACKLOG_DAY_COUNT}`,
    loadRecords: findLabels,
  },
];
