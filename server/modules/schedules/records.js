import { CHECKLIST_ROLES } from '@prumo/domain/access';
import { buildSchedulesSql } from '../../database/assignmentSql.js';
import { findRows } from '../../database/rows.js';
import { toPublicSchedule } from './service.js';

export const scheduleRecordTypes = [
  {
    type: 'schedule',
    roles: CHECKLIST_ROLES,
    buildIdsSql: (scope, member) => `SELECT id FROM (${buildSchedulesSql(scope, member)}) s`,
    loadRecords: async (client, ids) => (await findRows(client, 'schedules', ids)).map(toPublicSchedule),
  },
];
