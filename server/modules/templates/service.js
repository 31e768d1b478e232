import { KITCHEN_ROLES } from '@prumo/domain/access';
import { listTemplateChanges } from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { requireReferencePhotos } from '../referencePhotos/service.js';
import { findTemplate, findTemplateVersion, insertTemplateVersion, updateOpenRunVersions } from './queries.js';

const DEFAULT_CONTENT = { allowUnscheduled: true, unscheduledRoles: KITCHEN_ROLES, isScored: false };

function insertTemplateEvent(client, member, { id, name, changes }, action, createdAt) {
  return insertAuditEvent(client, member, {
    subjectType: 'template',
    subjectId: id,
    action,
    details: { name, changes },
    createdAt,
  });
}

function requireEditable(template) {
  if (!template.isEditable) throw new ForbiddenError(`Template ${template.id} is used by a store that is out of scope`);
}

export function createTemplate({ pool, clock }, member, { id, companyId, ...content }) {
  return runTransaction(pool, async (client) => {
    const { row, isApplied } = await insertOnce(client, 'templates', { id, companyId });
    if (isApplied) {
      await requireReferencePhotos(client, companyId, content.tasks);
      await insertTemplateVersion(client, row, { ...DEFAULT_CONTENT, ...content });
      await insertTemplateEvent(client, member, { id, name: content.name }, 'created', clock.now());
    }
    return findTemplate(client, member, id);
  });
}

export function editTemplate({ pool, clock }, member, templateId, { writeId, baseVersion, baseWriteIds, ...content }) {
  return runTransaction(pool, async (client) => {
    const { row, isApplied } = await updateVersioned(client, 'templates', templateId, {
      writeId,
      baseVersion,
      baseWriteIds,
    });
    if (!isApplied) return findTemplate(client, member, templateId);

    await requireReferencePhotos(client, row.companyId, content.tasks);
    const previousVersion = await findTemplateVersion(client, templateId, row.version - 1);
    await insertTemplateVersion(client, row, { ...previousVersion, ...content });
    const template = await findTemplate(client, member, templateId);
    requireEditable(template);
    await updateOpenRunVersions(client, template, clock.now());
    const changes = listTemplateChanges(previousVersion, template);
    await insertTemplateEvent(client, member, { ...template, changes }, 'updated', clock.now());
    return template;
  });
}

export function deleteTemplate({ pool, clock }, member, templateId, edit) {
  return runTransaction(pool, async (client) => {
    const deletedAt = clock.now();
    const { isApplied } = await deleteVersioned(client, 'templates', templateId, { ...edit, deletedAt });
    if (!isApplied) return;

    const template = await findTemplate(client, member, templateId);
    requireEditable(template);
    if (template.isScheduled)
      throw new ConflictError('template_in_use', `Template ${templateId} has an active schedule`);
    await insertTemplateEvent(client, member, template, 'deleted', deletedAt);
  });
}
