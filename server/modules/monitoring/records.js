import { MONITORING_ROLES } from '@prumo/domain/access';
import { buildRunIdsSql } from '../runs/records.js';
import { findAlerts } from './alertQueries.js';

export const alertRecordTypes = [
  {
    type: 'alert',
    roles: MONITORING_ROLES,
    buildIdsSql: (scope, member) =>
      `SELECT id FROM alerts JOIN answers a USING (id) WHERE a.run_id IN (${buildRunIdsSql(scope, member)})`,
    loadRecords: findAlerts,
  },
];
