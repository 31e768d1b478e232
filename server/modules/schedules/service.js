import { randomUUID } from 'node:crypto';
import { scheduleFieldsSchema } from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { findRow, insertRow, updateRow } from '../../database/rows.js';
import { deleteVersioned, insertOnce, updateVersioned } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { insertAuditEvent } from '../audit/queries.js';
import { findMemberByUser } from '../members/queries.js';
import { createDueRuns, createRunsThroughToday, syncScheduleRuns } from '../runs/scheduling.js';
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

/** Returns a schedule's histories with its current assignee and template. */
function extendHistories({ assigneeHistory = [], templateHistory = [], assigneeId, assigneeRole, templateId }) {
  return {
    assigneeHistory: [...new Set([...assigneeHistory, assigneeId ?? assigneeRole])],
    templateHistory: [...new Set([...templateHistory, templateId])],
  };
}

function insertScheduleEvent(client, member, { schedule, template, action, now }) {
  const details = { name: template.name, storeId: schedule.storeId };
  const event = { subjectType: 'schedule', subjectId: schedule.id, action, details, createdAt: now };
  return insertAuditEvent(client, member, event);
}

/** Brings the histories, today's run and the audit log in line with a schedule that was just written. */
async function applyScheduleChange(client, member, { schedule, template, action, now }) {
  await updateRow(client, 'schedules', schedule.id, extendHistories(schedule));
  await syncScheduleRuns(client, schedule, await findRow(client, 'stores', schedule.storeId), now);
  await insertScheduleEvent(client, member, { schedule, template, action, now });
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
  return runTransaction(pool, async (client) => {
    const now = clock.now();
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
  });
}

export function editSchedule({ pool, clock }, member, scheduleId, fields) {
  return runTransaction(pool, (client) => updateSchedule(client, member, scheduleId, fields, clock.now()));
}

export function deleteSchedule({ pool, clock }, member, { id: scheduleId, templateId }, edit) {
  return runTransaction(pool, async (client) => {
    const now = clock.now();
    const template = await lockTemplate(client, templateId);
    await createDueRuns(client, now, { scheduleId });
    const { row: schedule, isApplied } = await deleteVersioned(client, 'schedules', scheduleId, {
      ...edit,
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

async function copySchedule(client, member, sourceSchedule, { storeId, now }) {
  const { companyId, assigneeId, templateId } = sourceSchedule;
  const template = await lockTemplate(client, templateId);
  const assignee =
    assigneeId && (await resolveAssignee(client, { companyId, storeId, userId: assigneeId, roleUserId: assigneeId }));
  const fields = { ...scheduleFieldsSchema.parse(sourceSchedule), ...assignee, id: randomUUID(), companyId, storeId };
  const schedule = await insertRow(client, 'schedules', { ...fields, ...extendHistories(fields), savedAt: now });
  await requireUsableReferences(client, schedule, template);
  await insertScheduleEvent(client, member, { schedule, template, action: 'created', now });
  return schedule;
}

/** Copies a store's active schedules to the new `store`. One assigned to a person outside it goes to their role. */
export async function copyStoreSchedules(client, member, { fromStoreId, store, now }) {
  const sourceSchedules = await listSchedules(client, { storeIds: [fromStoreId] });
  const entries = [];
  for (const sourceSchedule of sourceSchedules.filter(({ active }) => active)) {
    entries.push({ schedule: await copySchedule(client, member, sourceSchedule, { storeId: store.id, now }), store });
  }
  await createRunsThroughToday(client, entries, now);
}

/** Gives the schedules of `fromUserId` in `storeIds` to `toUserId`, or to the former's role where that is not possible. */
export async function reassignSchedules(client, member, { fromUserId, toUserId, storeIds, now }) {
  for (const schedule of await listSchedules(client, { storeIds, assigneeId: fromUserId })) {
    const { id, companyId, storeId, templateId } = schedule;
    const assignee = await resolveAssignee(client, { companyId, storeId, userId: toUserId, roleUserId: fromUserId });
    await updateSchedule(client, member, id, { templateId, ...assignee }, now);
  }
}
