// `target` is `{runId, snapshot}`, from requireRunAnswerAccess. `snapshot` is null for a run that only the phone has derived.
import { addRunStatus } from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { lockRow } from '../../database/rows.js';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { isAlertAnswer, openAlerts } from './alerts.js';
import { translateAnswerError } from './answers.js';
import { createDerivedRun } from './creation.js';
import { planSubmission } from './submissionPlan.js';
import { findRunSnapshot, writeSubmission } from './submissionQueries.js';

function commitUnderLock(dependencies, member, { runId, snapshot }, submission) {
  return runTransaction(dependencies.pool, async (client) => {
    if (!snapshot) await createDerivedRun(client, submission);
    if (!(await lockRow(client, 'runs', runId))) throw new NotFoundError(`Run ${runId} was deleted with its company`);

    const plan = await planSubmission(client, member, await findRunSnapshot(client, runId), submission);
    await writeSubmission(client, plan);
    await openAlerts(dependencies, client, plan);
    return plan;
  });
}

/**
 * Stores the submission and returns its plan. One statement suffices unless the submission creates its run or opens an
 * alert, or the run has changed since its snapshot.
 */
async function commitSubmission(dependencies, member, target, submission) {
  if (target.snapshot) {
    const plan = await planSubmission(dependencies.pool, member, target.snapshot, submission);
    if (!plan.newAnswers.some(isAlertAnswer) && (await writeSubmission(dependencies.pool, plan))) return plan;
  }
  return commitUnderLock(dependencies, member, target, submission);
}

async function receiveSubmission(dependencies, member, target, body) {
  const receivedAt = dependencies.clock.now().toISOString();
  const plan = await commitSubmission(dependencies, member, target, { ...body, receivedAt }).catch((error) => {
    throw translateAnswerError(error, body.answers);
  });

  // A previous assignee may deliver answers but not read the run, so the response holds only the sender's own.
  const ownAnswers = plan.allAnswers.filter((answer) => answer.byUserId === member.userId);
  const answers = ownAnswers.map(({ task, ...answer }) => answer);
  return { ...plan, run: { ...addRunStatus(plan.run, receivedAt), answers } };
}

export async function submitAnswers(dependencies, member, target, body) {
  const { run } = await receiveSubmission(dependencies, member, target, body);
  return run;
}

/** Finishes the run. A refused finish throws after the commit, so the answers that came with it are kept. */
export async function finishRun(dependencies, member, target, body) {
  const { run, previousFinishId, unansweredTasks } = await receiveSubmission(dependencies, member, target, body);
  if (previousFinishId) {
    throw new ConflictError('run_already_finished', `Run ${run.id} is already finished`, {
      finishId: previousFinishId,
    });
  }
  if (unansweredTasks.length > 0) {
    const taskDefIds = unansweredTasks.map((task) => task.id);
    throw new ConflictError('run_incomplete', `Run ${run.id} has ${taskDefIds.length} unanswered tasks`, {
      taskDefIds,
    });
  }
  return run;
}
