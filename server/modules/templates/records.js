import { CHECKLIST_ROLES, isManagerRole } from '@prumo/domain/access';
import { buildSchedulesSql } from '../../database/assignmentSql.js';
import { findTemplates } from './queries.js';

/** A manager gets every template. Others get those of their schedules and those that they can start without one. */
function buildTemplateIdsSql(scope, member) {
  const isRunnableSql = `
    v.allow_unscheduled AND ${scope.role} = ANY(v.unscheduled_roles)
    OR t.id IN (SELECT template_id FROM (${buildSchedulesSql(scope, member)}) s)`;
  return `
    SELECT t.id FROM templates t JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
    WHERE t.company_id = ${scope.companyId} AND t.deleted_at IS NULL
    ${isManagerRole(member.role) ? '' : `AND (${isRunnableSql})`}`;
}

export const templateRecordTypes = [
  {
    type: 'template',
    roles: CHECKLIST_ROLES,
    buildIdsSql: buildTemplateIdsSql,
    loadRecords: (client, ids, member) => findTemplates(client, member, ids),
  },
];
