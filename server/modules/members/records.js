import { MANAGER_ROLES } from '@prumo/domain/access';
import { restrictToScope } from '@prumo/domain/members';
import { buildIsMemberVisibleSql, findMembers } from './queries.js';

async function loadMembers(client, ids, viewer) {
  return (await findMembers(client, ids)).map((member) => restrictToScope(viewer, member));
}

export const memberRecordTypes = [
  {
    type: 'member',
    roles: MANAGER_ROLES,
    ignoresStoreFilter: true,
    buildIdsSql: (scope) => `SELECT id FROM members m WHERE ${buildIsMemberVisibleSql(scope)}`,
    loadRecords: loadMembers,
  },
];
