import { CHECKLIST_ROLES, isManagerRole, isMonitoringRole, MONITORING_ROLES } from '@prumo/domain/access';
import { deriveRunId, isAssignedTo, isScheduleAssignee, parseAssigneeKey } from '@prumo/domain/checklists';
import { dateSchema } from '@prumo/domain/validation';
import { findRow } from '../../database/rows.js';
import { ForbiddenError, NotAssignedError, NotFoundError } from '../../http/errors.js';
import { requireRowRole, requireScopeRole, readRequestId } from '../../http/policies.js';
import { requireWritableStores } from '../../http/scope.js';
import { parseInput } from '../../http/validate.js';
import { requireEvidenceAccess } from '../stores/evidenceAccess.js';
import { findRunSnapshot } from './submissionQueries.js';

const HISTORY_PARAMETERS = ['from', 'to', 'userId', 'flag'];

/** Staff can list one day of one store. History and several stores need a manager or an auditor. */
export function requireRunListAccess(request) {
  const isHistory = request.query.store === undefined || HISTORY_PARAMETERS.some((name) => name in request.query);
  return requireScopeRole(isHistory ? MONITORING_ROLES : CHECKLIST_ROLES, { includeDeleted: true })(request);
}

export async function requireRunReadAccess(request, dependencies) {
  const member = await requireRowRole(CHECKLIST_ROLES, 'runs')(request, dependencies);
  if (!isMonitoringRole(member.role) && !isAssignedTo(request.row, member)) {
    throw new ForbiddenError(`Run ${request.row.id} is assigned to someone else`);
  }
  return member;
}

export function requireRunStartAccess(request, { pool }) {
  return requireEvidenceAccess(pool, request.user, readRequestId(request, 'body.storeId'));
}

/** Returns `{storeId, scheduleId, date}` of a run that the device derived before the server created it, or null. */
async function findDerivedRun(pool, request, runId) {
  if (!request.body?.scheduleId) return null;
  const scheduleId = readRequestId(request, 'body.scheduleId');
  const date = parseInput(dateSchema, request.body.date, 'body.date');
  if (deriveRunId(scheduleId, date) !== runId) return null;

  const schedule = await findRow(pool, 'schedules', scheduleId);
  return schedule && { storeId: schedule.storeId, scheduleId, date };
}

/** Includes previous assignees, whose devices can hold unsent answers. */
async function isRunAssignee(pool, member, run) {
  const assignments = [run, ...(run.previousAssignees ?? []).map(parseAssigneeKey)];
  if (assignments.some((assignment) => isAssignedTo(assignment, member))) return true;
  if (!run.scheduleId) return false;
  return isScheduleAssignee(await findRow(pool, 'schedules', run.scheduleId), member, run.date);
}

/**
 * Admits the store's managers, and the run's assignees who are still in the store.
 * Sets `request.target`, so that the submission need not read the run again.
 */
export async function requireRunAnswerAccess(request, { pool }) {
  const runId = readRequestId(request, 'params.id');
  const snapshot = await findRunSnapshot(pool, runId);
  const run = snapshot?.run ?? (await findDerivedRun(pool, request, runId));
  if (!run) throw new NotFoundError(`Run ${runId} does not exist`);

  const member = await requireEvidenceAccess(pool, request.user, run.storeId);
  if (!isManagerRole(member.role) && !(await isRunAssignee(pool, member, run))) {
    throw new NotAssignedError(`Run ${runId} is assigned to someone else`);
  }
  request.target = { runId, storeId: run.storeId, snapshot };
  return member;
}

/** Like `requireRunAnswerAccess`, but rejects a deleted store. */
export async function requireRunWriteAccess(request, dependencies) {
  const member = await requireRunAnswerAccess(request, dependencies);
  requireWritableStores(member, [request.target.storeId]);
  return member;
}

/** Admits the store's managers, and sets `request.target`. */
export async function requireRunChangeAccess(request, dependencies) {
  const member = await requireRunWriteAccess(request, dependencies);
  if (!isManagerRole(member.role)) throw new ForbiddenError('Requires role owner or manager in the store');
  return member;
}
