import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { BACKLOG_DAY_COUNT } from '@prumo/domain/labels';
import { findLabels } from './queries.js';

const CLOSED_DAY_COUNT = 7;

export const labelRecordTypes = [
  {
    type: 'label',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope) => `
      SELECT id FROM labels
      WHERE store_id = ANY(${scope.storeIds}) AND is_open AND expires_at >= ${scope.date} - ${BACKLOG_DAY_COUNT}
      UNION ALL
      SELECT id FROM labels WHERE store_id = ANY(${scope.storeIds}) AND closed_at >= ${scope.date} - ${CLOSED_DAY_COUNT}`,
    loadRecords: findLabels,
  },
];
