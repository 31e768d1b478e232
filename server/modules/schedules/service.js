import { INHERITED_FIELD_NAMES, isSameWindow, standaloneScheduleSchema } from '@prumo/domain/checklists';
import { listFieldChanges, pickFields } from '@prumo/domain/collections';
import { getLocalDate } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow } from '../../database/rows.js';
import { insertOnce, lockVersioned, requireCurrentBase } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { parseInput } from '../../http/validate.js';
import { requireAssigneeInStore } from '../runs/actions.js';
import { createDuplicateError } from './errors.js';
import { insertScheduleEvents } from './events.js';
import { findIdenticalSchedule, findNamedTemplate, lockPlanning } from './queries.js';
import { saveSchedules } from './saving.js';

export function toPublicSchedule({ templateHistory, replacedVersions, nextRunDate, nextRunAt, ...schedule }) {
  return schedule;
}

/** Runs `callback(client, now)` in a transaction that holds the planning lock of the member's company. */
export function runPlanningTransaction({ pool, clock }, member, callback) {
  return runTransaction(pool, async (client) => {
    await lockPlanning(client, member.companyId);
    return callback(client, clock.now().toISOString());
  });
}

/** Throws unless a schedule or routine can have `templateId`. A paused one can keep a deleted template. */
export async function requireUsableTemplate(client, member, { templateId, active }) {
  const template = await findNamedTemplate(client, templateId);
  if (!template) throw new NotFoundError(`templateId ${templateId} does not exist`);
  if (template.companyId !== member.companyId) throw new ForbiddenError(`templateId ${templateId} is out of scope`);
  if (active && template.deletedAt) throw new ConflictError('template_deleted', `Template ${templateId} is deleted`);
}

/** A store sets the assignee of a routine's schedule, and its times where the routine allows that. */
async function requireStoreChange(client, previousSchedule, schedule) {
  const routine = await findRow(client, 'routines', schedule.routineId);
  const [inheritedChange] = listFieldChanges(previousSchedule, pickFields(schedule, INHERITED_FIELD_NAMES));
  if (inheritedChange) throw new ForbiddenError(`${inheritedChange.field} is set by routine ${routine.id}`);
  if (!routine.allowStoreTimes && !isSameWindow(previousSchedule, schedule)) {
    throw new ForbiddenError(`Routine ${routine.id} does not allow a store's own times`);
  }
}

/** Throws 409 if `schedule` is standalone and active, and an identical one is active. */
async function requireUniqueSchedule(client, schedule, now) {
  if (schedule.routineId || !schedule.active) return;
  const { timezone } = await findRow(client, 'stores', schedule.storeId);
  const identicalSchedule = await findIdenticalSchedule(client, schedule, getLocalDate(now, timezone));
  if (identicalSchedule) throw createDuplicateError(identicalSchedule);
}

async function saveSchedule(client, member, { previousSchedule, schedule }, now) {
  await saveSchedules(client, [schedule], now);
  await insertScheduleEvents(client, member, [{ previousSchedule, schedule }], now);
  return toPublicSchedule({ ...schedule, savedAt: now });
}

export function createSchedule(dependencies, member, fields) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    if (!(await findRow(client, 'schedules', fields.id))) await requireUsableTemplate(client, member, fields);
    const row = { ...fields, companyId: member.companyId, savedAt: now };
    const { row: schedule, isApplied } = await insertOnce(client, 'schedules', row);
    if (!isApplied) return toPublicSchedule(schedule);

    await requireAssigneeInStore(client, schedule.assigneeId, schedule.storeId);
    await requireUniqueSchedule(client, schedule, now);
    return saveSchedule(client, member, { schedule }, now);
  });
}

export function editSchedule(dependencies, member, scheduleId, { writeId, baseVersion, baseWriteIds, ...fields }) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const edit = { writeId, baseVersion, baseWriteIds };
    const { row: previousSchedule, isReplay } = await lockVersioned(client, 'schedules', scheduleId, edit);
    if (isReplay) return toPublicSchedule(previousSchedule);

    const schedule = { ...previousSchedule, ...fields, version: previousSchedule.version + 1 };
    if (schedule.routineId) await requireStoreChange(client, previousSchedule, schedule);
    else parseInput(standaloneScheduleSchema, fields, 'body');
    await requireUsableTemplate(client, member, schedule);
    await requireAssigneeInStore(client, schedule.assigneeId, schedule.storeId);
    await requireUniqueSchedule(client, schedule, now);
    return saveSchedule(client, member, { previousSchedule, schedule }, now);
  });
}

export function deleteSchedule(dependencies, member, scheduleId, edit) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const previousSchedule = await lockRow(client, 'schedules', scheduleId);
    if (previousSchedule.deletedAt) return;
    if (previousSchedule.routineId) {
      throw new ForbiddenError(`Schedule ${scheduleId} belongs to routine ${previousSchedule.routineId}`);
    }
    await requireCurrentBase(client, previousSchedule, edit);
    await saveSchedule(client, member, { previousSchedule, schedule: { ...previousSchedule, deletedAt: now } }, now);
  });
}
