// What the creation, edit or deletion of a store does to its schedules and runs. Call these under `lockPlanning`.
import { randomUUID } from 'node:crypto';
import { applyClosedDates, standaloneScheduleSchema } from '@prumo/domain/checklists';
import { insertAuditEvents } from '../audit/queries.js';
import { buildRunEvent } from '../runs/events.js';
import { listAssignableMembers, lockUnfinishedRuns, updateRuns } from '../runs/schedulingQueries.js';
import { insertScheduleEvents } from './events.js';
import { listSchedules } from './queries.js';
import { getFirstOpenRunDate, saveSchedules } from './saving.js';

async function updateClosureExcuses(client, member, { previousStore, store, now }) {
  const dates = [...previousStore.closedDates, ...store.closedDates];
  const updates = (
    await lockUnfinishedRuns(client, { storeIds: [store.id], fromDate: getFirstOpenRunDate(now), dates })
  )
    .map((previousRun) => ({ previousRun, run: applyClosedDates(previousRun, store, now) }))
    .filter(({ previousRun, run }) => run !== previousRun);
  const runs = updates.map(({ run }) => run);
  const events = updates
    .filter(({ run }) => !run.cancelledAt)
    .map((update) => buildRunEvent({ ...update, action: update.run.excusedAt ? 'excused' : 'restored', now }));
  await updateRuns(client, runs);
  await insertAuditEvents(client, member, events);
}

/** Applies a change of the store's time zone or closed dates, or its deletion, to its runs. */
export async function syncStoreRuns(client, member, { previousStore, store, now }) {
  await saveSchedules(client, await listSchedules(client, { storeIds: [store.id] }), now, previousStore);
  await updateClosureExcuses(client, member, { previousStore, store, now });
}

/** Copies a store's active standalone schedules to the new `store`. One of a person outside it goes to their role. */
export async function copyStoreSchedules(client, member, { fromStoreId, store, now }) {
  const sourceMembers = await listAssignableMembers(client, fromStoreId);
  function copySchedule(sourceSchedule) {
    const { role } = sourceMembers.find(({ userId }) => userId === sourceSchedule.assigneeId) ?? {};
    // A new store's only members are the owners.
    const assignee = role && role !== 'owner' && { assigneeId: null, assigneeRole: role };
    const identity = { id: randomUUID(), companyId: store.companyId, storeId: store.id, version: 1 };
    return { ...standaloneScheduleSchema.parse(sourceSchedule), ...assignee, ...identity };
  }

  const sourceSchedules = await listSchedules(client, { storeIds: [fromStoreId] });
  const schedules = sourceSchedules.filter(({ active, routineId }) => active && !routineId).map(copySchedule);
  const updates = schedules.map((schedule) => ({ schedule }));
  await saveSchedules(client, schedules, now);
  await insertScheduleEvents(client, member, updates, now);
}
