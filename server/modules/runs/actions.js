// The explicit changes to one run. `target` is from requireRunAnswerAccess.
import { randomUUID } from 'node:crypto';
import {
  applyExtension,
  applyReassignment,
  buildClosingFinish,
  expandTasks,
  isValidExtension,
  listUnansweredTasks,
} from '@prumo/domain/checklists';
import { listFieldChanges } from '@prumo/domain/collections';
import { runTransaction } from '../../database/pool.js';
import { updateRow } from '../../database/rows.js';
import { recordWrite } from '../../database/writes.js';
import { BadRequestError, ConflictError } from '../../http/errors.js';
import { hasLaterAuditEvent, insertAuditEvent } from '../audit/queries.js';
import { deleteLateRunNotifications } from '../notifications/queries.js';
import { lockRunSnapshot } from './creation.js';
import { createFinishedError, createIncompleteError } from './errors.js';
import { buildRunEvent } from './events.js';
import { getRun } from './reading.js';
import { listAssignableMembers } from './schedulingQueries.js';

export async function requireAssigneeInStore(client, assigneeId, storeId) {
  if (assigneeId && !(await listAssignableMembers(client, storeId)).some(({ userId }) => userId === assigneeId)) {
    throw new BadRequestError('assignee_not_in_store', `assigneeId ${assigneeId} is not a member of store ${storeId}`);
  }
}

function requireScheduled(run) {
  if (!run.scheduleId) throw new ConflictError('run_not_scheduled', `Run ${run.id} has no schedule`);
}

/** Stores and audits the run that `buildRun(client, snapshot, now)` returns for an unfinished run. */
async function changeRun(dependencies, member, target, body, { action, buildRun }) {
  const now = dependencies.clock.now().toISOString();
  await runTransaction(dependencies.pool, async (client) => {
    const snapshot = await lockRunSnapshot(client, target, { ...body, receivedAt: now });
    const { run: previousRun, currentVersion } = snapshot;
    if ((await recordWrite(client, previousRun, body.writeId)).isReplay) return;
    if (previousRun.finishedAt) throw createFinishedError(previousRun.id, previousRun.finishId);

    const run = await buildRun(client, snapshot, now);
    const changes = listFieldChanges(previousRun, run);
    if (changes.length === 0) return;
    await updateRow(client, 'runs', run.id, Object.fromEntries(changes.map(({ field, to }) => [field, to])));
    const namedRun = { ...run, name: currentVersion.name };
    await insertAuditEvent(
      client,
      member,
      buildRunEvent({ previousRun, run: namedRun, action, actedAt: body.actedAt, now }),
    );
  });
  return getRun(dependencies, member, target.runId);
}

export function excuseRun(dependencies, member, target, body) {
  function buildRun(_client, { run }, now) {
    requireScheduled(run);
    const excusedAt = body.actedAt < now ? body.actedAt : now;
    return run.excuseReason ? run : { ...run, excusedAt, excuseReason: body.reason };
  }
  return changeRun(dependencies, member, target, body, { action: 'excused', buildRun });
}

export function extendRun(dependencies, member, target, body) {
  async function buildRun(client, { run }) {
    requireScheduled(run);
    if (body.dueAt === run.dueAt) return run;
    if (!isValidExtension(run, body.dueAt)) {
      throw new ConflictError('invalid_extension', `dueAt must be after ${run.dueAt}, by the day after ${run.date}`);
    }
    await deleteLateRunNotifications(client, run.id);
    return applyExtension(run, body.dueAt);
  }
  return changeRun(dependencies, member, target, body, { action: 'extended', buildRun });
}

export function reassignRun(dependencies, member, target, body) {
  async function buildRun(client, { run }) {
    requireScheduled(run);
    await requireAssigneeInStore(client, body.assigneeId, run.storeId);
    const reassignedRun = applyReassignment(run, body);
    // A colleague's later choice stays. This one's assignee can still deliver the answers that they gave meanwhile.
    const event = { subjectType: 'run', subjectId: run.id, action: 'reassigned' };
    return (await hasLaterAuditEvent(client, member, event)) ? applyReassignment(reassignedRun, run) : reassignedRun;
  }
  return changeRun(dependencies, member, target, body, { action: 'reassigned', buildRun });
}

export function closeRun(dependencies, member, target, body) {
  function buildRun(_client, { run, currentVersion, storedAnswers }) {
    const tasks = expandTasks(currentVersion.tasks, run.equipment);
    const answers = storedAnswers.filter((answer) => !answer.isConflicting);
    const unansweredTasks = listUnansweredTasks(tasks, answers);
    if (unansweredTasks.length > 0) throw createIncompleteError(run.id, unansweredTasks);
    return {
      ...run,
      ...buildClosingFinish(tasks, answers),
      finishId: randomUUID(),
      excusedAt: null,
      excuseReason: null,
    };
  }
  return changeRun(dependencies, member, target, body, { action: 'closed', buildRun });
}

export function cancelRun(dependencies, member, target, body) {
  function buildRun(_client, { run }, now) {
    if (run.scheduleId)
      throw new ConflictError('run_scheduled', `Run ${run.id} has a schedule and can only be excused`);
    return { ...run, cancelledAt: run.cancelledAt ?? now };
  }
  return changeRun(dependencies, member, target, body, { action: 'cancelled', buildRun });
}
