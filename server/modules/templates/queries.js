import { normalizeText } from '@prumo/domain/input';
import { insertRow, queryRow, queryRows } from '../../database/rows.js';

// $1 is the viewer's company and $2 the stores in their scope.
const TEMPLATE_SQL = `
  SELECT t.*, t.deleted_at IS NOT NULL AS archived, v.name, v.tasks, v.allow_unscheduled, v.unscheduled_roles, v.is_scored,
    EXISTS (
      SELECT FROM schedules s JOIN stores ON stores.id = s.store_id
      WHERE s.template_id = t.id AND s.active AND s.deleted_at IS NULL AND stores.deleted_at IS NULL
    ) OR EXISTS (
      SELECT FROM routines WHERE template_id = t.id AND store_ids IS NULL AND active AND deleted_at IS NULL
    ) AS is_scheduled,
    NOT EXISTS (
      SELECT FROM stores
      WHERE company_id = t.company_id AND deleted_at IS NULL AND id <> ALL($2) AND (
        EXISTS (SELECT FROM schedules WHERE template_id = t.id AND store_id = stores.id AND deleted_at IS NULL)
        OR EXISTS (SELECT FROM runs WHERE template_id = t.id AND store_id = stores.id AND schedule_id IS NULL))
    ) AS is_editable
  FROM templates t
  JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
  WHERE t.company_id = $1`;

export function findTemplate(client, viewer, templateId) {
  return queryRow(client, `${TEMPLATE_SQL} AND t.id = $3`, [viewer.companyId, viewer.storeIds, templateId]);
}

export function findTemplates(client, viewer, templateIds) {
  return queryRows(client, `${TEMPLATE_SQL} AND t.id = ANY($3)`, [viewer.companyId, viewer.storeIds, templateIds]);
}

export function listTemplates(client, viewer, { afterId, limit }) {
  return queryRows(
    client,
    `${TEMPLATE_SQL} AND t.deleted_at IS NULL AND ($3::uuid IS NULL OR t.id > $3) ORDER BY t.id LIMIT $4`,
    [viewer.companyId, viewer.storeIds, afterId, limit + 1],
  );
}

/** Lists the templates in `templateIds` and those that `member` can start without a schedule. */
export function listRunnableTemplates(client, member, templateIds) {
  return queryRows(
    client,
    `SELECT t.id, t.version, v.allow_unscheduled AND $3 = ANY(v.unscheduled_roles) AS allow_unscheduled, v.name, v.tasks
     FROM templates t JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
     WHERE t.company_id = $1 AND t.deleted_at IS NULL
       AND (v.allow_unscheduled AND $3 = ANY(v.unscheduled_roles) OR t.id = ANY($2))`,
    [member.companyId, templateIds, member.role],
  );
}

/** Lists the `id` and latest `name` of the templates, deleted ones too, that have a run in the store. */
export function listRunTemplates(client, storeId, { afterId, limit }) {
  return queryRows(
    client,
    `SELECT t.id, v.name FROM templates t JOIN template_versions v ON v.template_id = t.id AND v.version = t.version
     WHERE t.id = ANY(ARRAY(SELECT DISTINCT template_id FROM runs WHERE store_id = $1))
       AND ($2::uuid IS NULL OR t.id > $2)
     ORDER BY t.id LIMIT $3`,
    [storeId, afterId, limit + 1],
  );
}

export function findTemplateVersion(client, templateId, version) {
  return queryRow(client, 'SELECT * FROM template_versions WHERE template_id = $1 AND version = $2', [
    templateId,
    version,
  ]);
}

export function insertTemplateVersion(client, template, { name, tasks, allowUnscheduled, unscheduledRoles, isScored }) {
  return insertRow(client, 'template_versions', {
    companyId: template.companyId,
    templateId: template.id,
    version: template.version,
    name,
    searchName: normalizeText(name),
    allowUnscheduled,
    unscheduledRoles,
    isScored,
    tasks: JSON.stringify(tasks),
  });
}

/** Moves the template's unanswered runs that are not yet late to its current version. */
export async function updateOpenRunVersions(client, template, now) {
  await client.query(
    'UPDATE runs SET template_version = $2 WHERE template_id = $1 AND due_at >= $3 AND started_at IS NULL',
    [template.id, template.version, now],
  );
}
