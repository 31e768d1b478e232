// The runs that a device creates. The schedules module creates the others.
import {
  addRunStatus,
  applyClosedDates,
  buildScheduledRun,
  buildUnscheduledRun,
  canStartUnscheduled,
  listScheduledRuns,
} from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { findRow, lockRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { requireBeforeDeletion } from '../stores/evidenceAccess.js';
import { insertRuns } from './schedulingQueries.js';
import { requireTemplateVersion } from './submissionPlan.js';
import { findRunSnapshot } from './submissionQueries.js';

/** Creates a run that a device derived. One that the schedule does not call for is cancelled until an answer counts. */
async function createDerivedRun(client, { scheduleId, date, receivedAt }) {
  const schedule = await findRow(client, 'schedules', scheduleId);
  const store = await findRow(client, 'stores', schedule.storeId);
  const [scheduledRun] = listScheduledRuns(schedule, store, date, date);
  const run = scheduledRun ?? { ...buildScheduledRun(schedule, store, date), cancelledAt: receivedAt };
  await insertRuns(client, [applyClosedDates(run, store, receivedAt)]);
}

/** Locks the run of `target`, after creating it if only a device has derived it, and returns its snapshot. */
export async function lockRunSnapshot(client, { runId, snapshot }, request) {
  if (!snapshot) await createDerivedRun(client, request);
  if (!(await lockRow(client, 'runs', runId))) throw new NotFoundError(`Run ${runId} was deleted with its company`);
  return findRunSnapshot(client, runId);
}

export function createUnscheduledRun({ pool, clock }, member, { id, templateId, templateVersion, storeId, date }) {
  return runTransaction(pool, async (client) => {
    const template = await requireTemplateVersion(client, member, templateId, templateVersion);
    if (!canStartUnscheduled(template, member.role)) {
      throw new ConflictError(
        'unscheduled_not_allowed',
        `Version ${templateVersion} of template ${templateId} needs a schedule for role ${member.role}`,
      );
    }
    const store = await findRow(client, 'stores', storeId);
    const run = buildUnscheduledRun({ id, templateId, assigneeId: member.userId, date }, store);
    if (store.deletedAt) requireBeforeDeletion(store, [run.startAt]);
    const { row } = await insertOnce(client, 'runs', { ...run, companyId: member.companyId, templateVersion });
    if (row.assigneeId !== member.userId) throw new ForbiddenError(`id ${id} belongs to someone else's run`);
    return addRunStatus(row, clock.now().toISOString());
  });
}
