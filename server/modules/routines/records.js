import { MANAGER_ROLES } from '@prumo/domain/access';
import { findRows } from '../../database/rows.js';
import { buildIsVisibleSql } from './queries.js';
import { toPublicRoutine } from './service.js';

export const routineRecordTypes = [
  {
    type: 'routine',
    roles: MANAGER_ROLES,
    ignoresStoreFilter: true,
    buildIdsSql: (scope) => `SELECT id FROM routines WHERE ${buildIsVisibleSql(scope)}`,
    loadRecords: async (client, ids, member) =>
      (await findRows(client, 'routines', ids)).map((routine) => toPublicRoutine(routine, member)),
  },
];
