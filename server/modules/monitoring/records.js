import { MONITORING_ROLES } from '@prumo/domain/access';
import { buildIsSyncedRunAnswerSql } from '../runs/records.js';
import { findAlerts } from './alertQueries.js';

export const alertRecordTypes = [
  {
    type: 'alert',
    roles: MONITORING_ROLES,
    buildIdsSql: (scope, member) =>
      `SELECT id FROM alerts JOIN answers a USING (id) WHERE ${buildIsSyncedRunAnswerSql(scope, member)}`,
    loadRecords: findAlerts,
  },
];
