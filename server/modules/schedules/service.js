import { randomUUID } from 'node:crypto';
import { scheduleFieldsSchema } from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { findRow, updateRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { findMemberByUser } from '../members/queries.js';
import { createDueRuns, syncScheduleRuns } from '../runs/scheduling.js';
import { isUserInStore, listSchedules, lockTemplate } from './queries.js';

export function toPublicSchedule({ assigneeHistory, templateHistory, nextRunDate, nextRunAt, ...schedule }) {
  return schedule;
}

async function requireTemplate(client, member, templateId) {
  const template = await lockTemplate(client, templateId);
  if (!template) throw new NotFoundError(`templateId ${templateId} does not exist`);
  if (template.companyId !== member.companyId) throw new ForbiddenError(`templateId ${templateId} is out of scope`);
  return template;
}

async function requireUsableReferences(client, { active, assigneeId, storeId }, template) {
  if (active && template.deletedAt) throw new ConflictError('template_deleted', `Template ${template.id} is deleted`);
  if (assigneeId && !(await isUserInStore(client, assigneeId, storeId))) {
    throw new BadRequestError('assignee_not_in_store', `assigneeId ${assigneeId} is not a member of store ${storeId}`);
  }
}

/** Brings the histories, today's run and the audit log in line with a schedule that was just written. */
async function applyScheduleChange(client, member, { schedule, template, action, now }) {
  const assigneeHistory = [...new Set([...schedule.assigneeHistory, schedule.assigneeId ?? schedule.assigneeRole])];
  const templateHistory = [...new Set([...schedule.templateHistory, schedule.templateId])];
  await updateRow(client, 'schedules', schedule.id, { assigneeHistory, templateHistory });
  await syncScheduleRuns(client, schedule, await findRow(client, 'stores', schedule.storeId), now);
  const details = { name: template.name, storeId: schedule.storeId };
  await insertAuditEvent(client, member, {
    subjectType: 'schedule',
    subjectId: schedule.id,
    action,
    details,
    createdAt: now,
  });
}

async function insertSchedule(client, member, fields, now) {
  const template = await requireTemplate(client, member, fields.templateId);
  const { row: schedule, isApplied } = await insertOnce(client, 'schedules', {
    ...fields,
    companyId: member.companyId,
    savedAt: now,
  });
  if (isApplied) {
    await requireUsableReferences(client, schedule, template);
    await applyScheduleChange(client, member, { schedule, template, action: 'created', now });
  }
  return toPublicSchedule(schedule);
}

async function updateSchedule(client, member, scheduleId, fields, now) {
  const template = await requireTemplate(client, member, fields.templateId);
  // Days that the job has not reached yet belong to the schedule as it was.
  await createDueRuns(client, now, { scheduleId });
  const { row: schedule, isApplied } = await updateVersioned(client, 'schedules', scheduleId, {
    ...fields,
    savedAt: now,
  });
  if (isApplied) {
    await requireUsableReferences(client, schedule, template);
    await applyScheduleChange(client, member, { schedule, template, action: 'updated', now });
  }
  return toPublicSchedule(schedule);
}

export function createSchedule({ pool, clock }, member, fields) {
  return runTransaction(pool, (client) => insertSchedule(client, member, fields, clock.now()));
}

export function editSchedule({ pool, clock }, member, scheduleId, fields) {
  return runTransaction(pool, (client) => updateSchedule(client, member, scheduleId, fields, clock.now()));
}

export function deleteSchedule({ pool, clock }, member, { id: scheduleId, templateId }, { baseVersion }) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const template = await lockTemplate(client, templateId);
    await createDueRuns(client, now, { scheduleId });
    const { row: schedule, isApplied } = await deleteVersioned(client, 'schedules', scheduleId, {
      baseVersion,
      deletedAt: now,
    });
    if (isApplied) await applyScheduleChange(client, member, { schedule, template, action: 'deleted', now });
  });
}

/** Returns the assignee fields for `userId` when they are in the store, and otherwise for the role of `roleUserId`. */
async function resolveAssignee(client, { companyId, storeId, userId, roleUserId }) {
  if (userId && (await isUserInStore(client, userId, storeId))) return { assigneeId: userId, assigneeRole: null };
  const { role } = await findMemberByUser(client, companyId, roleUserId);
  return { assigneeId: null, assigneeRole: role };
}

/** Copies the active schedules of a store. One that is assigned to a person outside `toStoreId` goes to their role. */
export async function copyStoreSchedules(client, member, { fromStoreId, toStoreId, now }) {
  const schedules = await listSchedules(client, { storeIds: [fromStoreId] });
  for (const schedule of schedules.filter(({ active }) => active)) {
    const { companyId, assigneeId } = schedule;
    const assignee =
      assigneeId &&
      (await resolveAssignee(client, { companyId, storeId: toStoreId, userId: assigneeId, roleUserId: assigneeId }));
    const fields = { ...scheduleFieldsSchema.parse(schedule), ...assignee, id: randomUUID(), storeId: toStoreId };
    await insertSchedule(client, member, fields, now);
  }
}

/** Gives the schedules of `fromUserId` in `storeIds` to `toUserId`, or to the former's role where that is not possible. */
export async function reassignSchedules(client, member, { fromUserId, toUserId, storeIds, now }) {
  for (const schedule of await listSchedules(client, { storeIds, assigneeId: fromUserId })) {
    const { id, companyId, storeId, templateId } = schedule;
    const assignee = await resolveAssignee(client, { companyId, storeId, userId: toUserId, roleUserId: fromUserId });
    await updateSchedule(client, member, id, { templateId, ...assignee }, now);
  }
}
