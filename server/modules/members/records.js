import { isManagerRole, MONITORING_ROLES } from '@prumo/domain/access';
import { pickFields } from '@prumo/domain/collections';
import { restrictToScope } from '@prumo/domain/members';
import { buildIsMemberVisibleSql, findMembers } from './queries.js';

// An auditor filters History by person, and so gets those who answer checklists, without their addresses.
const AUDITOR_CONDITION_SQL = "m.status <> 'invited' AND m.role <> 'accountant'";
const AUDITOR_FIELD_NAMES = ['id', 'userId', 'companyId', 'name', 'role', 'status', 'storeIds'];

function buildMemberIdsSql(scope, viewer) {
  const idsSql = `SELECT id FROM members m WHERE ${buildIsMemberVisibleSql(scope)}`;
  return isManagerRole(viewer.role) ? idsSql : `${idsSql} AND ${AUDITOR_CONDITION_SQL}`;
}

async function loadMembers(client, ids, viewer) {
  const members = (await findMembers(client, ids)).map((member) => restrictToScope(viewer, member));
  return isManagerRole(viewer.role) ? members : members.map((member) => pickFields(member, AUDITOR_FIELD_NAMES));
}

export const memberRecordTypes = [
  {
    type: 'member',
    roles: MONITORING_ROLES,
    ignoresStoreFilter: true,
    buildIdsSql: buildMemberIdsSql,
    loadRecords: loadMembers,
  },
];
