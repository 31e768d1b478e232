// `target` is from requireRunAnswerAccess. Its `snapshot` is null for a run that only the device has derived.
import { addRunStatus, hasDelayedTasks } from '@prumo/domain/checklists';
import { runTransaction } from '../../database/pool.js';
import { isAlertAnswer, openAlerts } from './alerts.js';
import { translateAnswerError } from './answers.js';
import { lockRunSnapshot } from './creation.js';
import { updateDelayFlags } from './delayFlags.js';
import { createFinishedError, createIncompleteError } from './errors.js';
import { planSubmission } from './submissionPlan.js';
import { markAnswersConflicting, writeSubmission } from './submissionQueries.js';

function commitUnderLock(dependencies, member, target, submission) {
  return runTransaction(dependencies.pool, async (client) => {
    const plan = await planSubmission(client, member, await lockRunSnapshot(client, target, submission), submission);
    await writeSubmission(client, plan);
    await markAnswersConflicting(client, plan.extraAnswerIds);
    if (hasDelayedTasks(plan.tasks)) await updateDelayFlags(client, target.runId);
    await openAlerts(dependencies, client, plan);
    return plan;
  });
}

/**
 * Stores the submission and returns its plan. One statement suffices unless the submission creates its run, opens an
 * alert or can change stored answers, or the run has changed since its snapshot.
 */
async function commitSubmission(dependencies, member, target, submission) {
  if (target.snapshot) {
    const plan = await planSubmission(dependencies.pool, member, target.snapshot, submission);
    const canChangeAnswers = plan.extraAnswerIds.length > 0 || hasDelayedTasks(plan.tasks);
    const isSingleStatement = !plan.newAnswers.some(isAlertAnswer) && !canChangeAnswers;
    if (isSingleStatement && (await writeSubmission(dependencies.pool, plan))) return plan;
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
  return { ...plan, run: addRunStatus({ answers, ...plan.run }, receivedAt) };
}

export async function submitAnswers(dependencies, member, target, body) {
  const { run } = await receiveSubmission(dependencies, member, target, body);
  return run;
}

/** Finishes the run. A rejected finish throws after the commit, so the answers that came with it are kept. */
export async function finishRun(dependencies, member, target, body) {
  const { run, previousFinishId, unansweredTasks } = await receiveSubmission(dependencies, member, target, body);
  if (previousFinishId) {
    const hasConflictingAnswers = run.answers.some((answer) => answer.isConflicting);
    throw createFinishedError(run.id, previousFinishId, { hasConflictingAnswers });
  }
  if (unansweredTasks.length > 0) throw createIncompleteError(run.id, unansweredTasks);
  return run;
}
