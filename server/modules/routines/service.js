import { randomUUID } from 'node:crypto';
import { canEditRoutine, findDuplicateSchedule, listScheduleChanges } from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
import { findRow, findRows, insertRow, updateRow } from '../../database/rows.js';
import { deleteVersioned, lockVersioned } from '../../database/writes.js';
import { ForbiddenError } from '../../http/errors.js';
import { requireWritableStores } from '../../http/scope.js';
import { requireAssigneeInStore } from '../runs/actions.js';
import { createDuplicateError } from '../schedules/errors.js';
import { saveSchedules } from '../schedules/saving.js';
import { requireUsableTemplate, runPlanningTransaction } from '../schedules/service.js';
import { insertRoutineEvent } from './events.js';
import { listRelatedSchedules, listRoutines, listRoutineStoreIds } from './queries.js';

/** Returns `routine` with only the stores in the scope of `member`. */
export function toPublicRoutine(routine, member) {
  const storeIds = routine.storeIds?.filter((storeId) => member.storeIds.includes(storeId)) ?? null;
  return { ...routine, storeIds, isEditable: canEditRoutine(member, routine) };
}

export function requireEditableRoutine(member, routine) {
  if (routine.companyId !== member.companyId || !canEditRoutine(member, routine)) {
    throw new ForbiddenError(`Routine ${routine.id} is an owner's, or includes a store that is out of scope`);
  }
}

async function requireUsableFields(client, member, fields) {
  if (fields.storeIds === null && member.role !== 'owner')
    throw new ForbiddenError('storeIds null requires role owner');
  requireWritableStores(member, fields.storeIds ?? []);
  await requireUsableTemplate(client, member, fields);
}

/** Returns the earliest of the stores' local dates, so that a routine without `startDate` starts today in each. */
async function findDefaultStartDate(client, storeIds, now) {
  const stores = await findRows(client, 'stores', storeIds);
  return stores.map((store) => getLocalDate(now, store.timezone)).sort()[0] ?? getLocalDate(now, 'UTC');
}

const toRow = ({ assigneeId, adoptSchedules, windows, ...fields }) => ({
  ...fields,
  windows: JSON.stringify(windows),
});

/** Brings the schedules, their runs and the audit log in line with a routine that was just written. */
async function applyRoutineChange(client, member, { previousRoutine, routine, assigneeId, adoptSchedules, now }) {
  const storeIds = routine.deletedAt ? [] : await listRoutineStoreIds(client, routine);
  for (const storeId of storeIds) await requireAssigneeInStore(client, assigneeId, storeId);

  const schedules = await listRelatedSchedules(client, routine, storeIds);
  const requestedRoutine = { ...routine, assigneeId, adoptSchedules };
  const changedSchedules = listScheduleChanges({
    routine: requestedRoutine,
    previousRoutine,
    storeIds,
    schedules,
    now,
  });
  const duplicate = findDuplicateSchedule(changedSchedules, schedules);
  if (duplicate) throw createDuplicateError(duplicate);
  await saveSchedules(client, changedSchedules, now);
  await insertRoutineEvent(client, member, { previousRoutine, routine, assigneeId, now });
}

export function createRoutine(dependencies, member, fields) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const storedRoutine = await findRow(client, 'routines', fields.id);
    if (storedRoutine) {
      requireEditableRoutine(member, storedRoutine);
      return toPublicRoutine(storedRoutine, member);
    }

    await requireUsableFields(client, member, fields);
    const startDate = fields.startDate ?? (await findDefaultStartDate(client, fields.storeIds ?? member.storeIds, now));
    const row = { ...toRow(fields), startDate, isOwnerRoutine: member.role === 'owner' };
    const routine = await insertRow(client, 'routines', row);
    await applyRoutineChange(client, member, { ...fields, routine, now });
    return toPublicRoutine(routine, member);
  });
}

export function editRoutine(dependencies, member, routineId, { writeId, baseVersion, baseWriteIds, ...fields }) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const edit = { writeId, baseVersion, baseWriteIds };
    const { row: previousRoutine, isReplay } = await lockVersioned(client, 'routines', routineId, edit);
    if (isReplay) return toPublicRoutine(previousRoutine, member);

    requireEditableRoutine(member, previousRoutine);
    await requireUsableFields(client, member, fields);
    const routine = await updateRow(client, 'routines', routineId, {
      ...toRow(fields),
      version: previousRoutine.version + 1,
    });
    await applyRoutineChange(client, member, { ...fields, previousRoutine, routine, now });
    return toPublicRoutine(routine, member);
  });
}

export function deleteRoutine(dependencies, member, routineId, edit) {
  return runPlanningTransaction(dependencies, member, async (client, now) => {
    const { row: routine, isApplied } = await deleteVersioned(client, 'routines', routineId, {
      ...edit,
      deletedAt: now,
    });
    requireEditableRoutine(member, routine);
    if (isApplied) await applyRoutineChange(client, member, { previousRoutine: routine, routine, now });
  });
}

/** An owner's routine gains the store. A manager's is copied, because they could no longer edit one that did. */
async function copyRoutineToStore(client, owner, sourceRoutine, { store, now }) {
  if (sourceRoutine.isOwnerRoutine) {
    const fields = { storeIds: [...sourceRoutine.storeIds, store.id], version: sourceRoutine.version + 1 };
    const routine = await updateRow(client, 'routines', sourceRoutine.id, fields);
    await insertRoutineEvent(client, owner, { previousRoutine: sourceRoutine, routine, now });
    return routine;
  }
  const row = { ...toRow(sourceRoutine), id: randomUUID(), storeIds: [store.id], version: 1 };
  const routine = await insertRow(client, 'routines', row);
  await insertRoutineEvent(client, owner, { routine, now });
  return routine;
}

/** Gives the new `store` the routines of every store, and the active ones of `fromStoreId`. Needs `lockPlanning`. */
export async function addStoreToRoutines(client, owner, { store, fromStoreId, now }) {
  const companyRoutines = await listRoutines(client, owner);
  const routines = companyRoutines.filter((routine) => routine.storeIds === null);
  for (const routine of companyRoutines.filter(({ active, storeIds }) => active && storeIds?.includes(fromStoreId))) {
    routines.push(await copyRoutineToStore(client, owner, routine, { store, now }));
  }
  const listSchedules = (routine) => listScheduleChanges({ routine, storeIds: [store.id], schedules: [], now });
  await saveSchedules(client, routines.flatMap(listSchedules), now);
}
