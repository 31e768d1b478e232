import {
  applyReassignment,
  getAssigneeKey,
  isRunOutstanding,
  isWithinCarryOver,
  planReassignment,
} from '@prumo/domain/checklists';
import { insertAuditEvents } from '../audit/queries.js';
import { buildRunEvent } from '../runs/events.js';
import { listAssignableMembers, lockUnfinishedRuns, updateRuns } from '../runs/schedulingQueries.js';
import { insertScheduleEvents } from './events.js';
import { listAssignedStoreIds, listSchedules, lockPlanning } from './queries.js';
import { getFirstOpenRunDate, saveSchedules } from './saving.js';

async function reassignSchedules(client, actor, { storeId, isReassigned, assignee, now }) {
  const updates = (await listSchedules(client, { storeIds: [storeId] }))
    .filter(isReassigned)
    .map((previousSchedule) => ({
      previousSchedule,
      schedule: { ...previousSchedule, ...assignee, version: previousSchedule.version + 1 },
    }));
  const schedules = updates.map(({ schedule }) => schedule);
  await saveSchedules(client, schedules, now);
  await insertScheduleEvents(client, actor, updates, now);
}

async function reassignOpenRuns(client, actor, { storeId, isReassigned, assignee, now }) {
  const updates = (await lockUnfinishedRuns(client, { storeIds: [storeId], fromDate: getFirstOpenRunDate(now) }))
    .filter((run) => isReassigned(run) && isRunOutstanding(run) && isWithinCarryOver(run, now))
    .map((previousRun) => ({ previousRun, run: applyReassignment(previousRun, assignee) }));
  const runs = updates.map(({ run }) => run);
  const events = updates.map((update) => buildRunEvent({ ...update, action: 'reassigned', now }));
  await updateRuns(client, runs);
  await insertAuditEvents(client, actor, events);
}

/** Returns the set of the users for whom `reassignMemberWork` can find work of their own in `storeIds`. */
export async function findAssigneeIds(client, { companyId, storeIds }, now) {
  await lockPlanning(client, companyId);
  const schedules = await listSchedules(client, { storeIds });
  const runs = await lockUnfinishedRuns(client, { storeIds, fromDate: getFirstOpenRunDate(now) });
  return new Set([...schedules, ...runs].flatMap(({ assigneeId }) => assigneeId ?? []));
}

/**
 * Hands over the schedules and the scheduled runs still in Tasks of the member `leaver` in `storeIds`, as
 * `planReassignment` decides. `replacementId` is a user id or null.
 */
export async function reassignMemberWork(client, actor, { leaver, replacementId, storeIds, now }) {
  await lockPlanning(client, leaver.companyId);
  const assignedStoreIds = await listAssignedStoreIds(client, {
    storeIds,
    fromDate: getFirstOpenRunDate(now),
    assigneeId: leaver.userId,
    assigneeRole: replacementId ? leaver.role : null,
  });
  for (const storeId of assignedStoreIds) {
    const otherMembers = (await listAssignableMembers(client, storeId)).filter(
      ({ userId }) => userId !== leaver.userId,
    );
    const { assigneeKeys, assignee } = planReassignment(leaver, otherMembers, replacementId);
    const isReassigned = (assignment) => assigneeKeys.includes(getAssigneeKey(assignment));
    const reassignment = { storeId, isReassigned, assignee, now: now.toISOString() };
    await reassignSchedules(client, actor, reassignment);
    await reassignOpenRuns(client, actor, reassignment);
  }
}
