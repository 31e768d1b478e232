import {
  buildScheduledRun,
  buildUnscheduledRun,
  listScheduledRuns,
  listUnansweredTasks,
} from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { findRow } from '../../database/rows.js';
import { insertOnce } from '../../database/writes.js';
import { BadRequestError, ConflictError, ForbiddenError } from '../../http/errors.js';
import { findTemplateVersion } from '../templates/queries.js';
import { openAlerts } from './alerts.js';
import { buildAnswerRows, listNewAnswers } from './answers.js';
import { addRunStatus } from './reading.js';
import { insertRuns } from './schedulingQueries.js';
import { listStoredAnswers, lockRun, writeSubmission } from './submissionQueries.js';

async function requireTemplateVersion(client, member, templateId, version) {
  const templateVersion = await findTemplateVersion(client, templateId, version);
  if (!templateVersion) throw new BadRequestError('invalid_input', `Template ${templateId} has no version ${version}`);
  if (templateVersion.companyId !== member.companyId)
    throw new ForbiddenError(`Template ${templateId} is out of scope`);
  return templateVersion;
}

/** Returns the template version that the phone answered, which can predate an edit of the template or the schedule. */
async function resolveAnsweredVersion(
  client,
  member,
  { run, submittedVersion },
  { templateId = run.templateId, templateVersion = run.templateVersion },
) {
  if (templateId !== run.templateId) {
    const schedule = await findRow(client, 'schedules', run.scheduleId);
    if (!schedule?.templateHistory.includes(templateId)) {
      throw new ForbiddenError(`templateId ${templateId} has never been the template of run ${run.id}`);
    }
  }
  return submittedVersion ?? requireTemplateVersion(client, member, templateId, templateVersion);
}

/** Creates a run that a phone derived. One that the schedule does not call for is cancelled until an answer counts. */
async function createDerivedRun(client, submission, now) {
  const { scheduleId, date } = submission;
  const schedule = await findRow(client, 'schedules', scheduleId);
  const store = await findRow(client, 'stores', schedule.storeId);
  const [scheduledRun] = listScheduledRuns(schedule, store, date, date);
  const run = scheduledRun ?? { ...buildScheduledRun(schedule, store, date), cancelledAt: now };
  await insertRuns(client, [run]);
  return lockRun(client, run.id, submission);
}

/** Returns the fields of `run` that its counted answers, and the finish if it is accepted, set. */
function buildRunProgress({ run, templateVersion, countedAnswers, finish }) {
  const [startedAt] = countedAnswers.map((answer) => answer.answeredAt).sort();
  const adoptsVersion = Boolean(finish) || !run.startedAt;
  return {
    startedAt,
    cancelledAt: null,
    ...(adoptsVersion && { templateId: templateVersion.templateId, templateVersion: templateVersion.version }),
    ...finish,
  };
}

async function applySubmission(dependencies, client, member, runId, submission) {
  const receivedAt = dependencies.clock.now().toISOString();
  const lockedRun =
    (await lockRun(client, runId, submission)) ?? (await createDerivedRun(client, submission, receivedAt));
  const { run, store } = lockedRun;
  const templateVersion = await resolveAnsweredVersion(client, member, lockedRun, submission);
  const isOpen = !run.finishedAt && run.date <= getLocalDate(receivedAt, store.timezone);

  const storedAnswers = await listStoredAnswers(client, run.id);
  const context = {
    run,
    store,
    templateVersion,
    member,
    isConflicting: !isOpen,
    sentAt: submission.sentAt,
    receivedAt,
  };
  const newAnswers = await buildAnswerRows(client, listNewAnswers(submission.answers, storedAnswers), context);

  const allAnswers = [...storedAnswers, ...newAnswers];
  const countedAnswers = allAnswers.filter((answer) => !answer.isConflicting);
  const unansweredTasks = isOpen ? listUnansweredTasks(templateVersion.tasks, countedAnswers) : [];
  const { finishId, finishedAt } = submission;
  const isFinishAccepted = Boolean(finishId) && unansweredTasks.length === 0;
  const finish = isFinishAccepted
    ? { finishId, finishedAt, finishReceivedAt: receivedAt, finishedByUserId: member.userId }
    : null;
  const hasProgress = isOpen && countedAnswers.length > 0;
  const updatedRun = hasProgress
    ? { ...run, ...buildRunProgress({ run, templateVersion, countedAnswers, finish }) }
    : run;

  if ((await writeSubmission(client, updatedRun, newAnswers)) < newAnswers.length) {
    throw new ConflictError('answer_conflict', 'An answer id is already stored under another run');
  }
  await openAlerts(dependencies, client, newAnswers, { run, runName: templateVersion.name, store });

  // A previous assignee may deliver answers but not read the run, so the response holds only the sender's own.
  const answers = allAnswers.filter((answer) => answer.byUserId === member.userId).map(({ task, ...answer }) => answer);
  return { run: { ...addRunStatus(updatedRun, receivedAt), answers }, previousFinishId: run.finishId, unansweredTasks };
}

function commitSubmission(dependencies, member, runId, submission) {
  return runTransaction(dependencies.pool, (client) =>
    applySubmission(dependencies, client, member, runId, submission),
  );
}

export async function submitAnswers(dependencies, member, runId, submission) {
  const { run } = await commitSubmission(dependencies, member, runId, submission);
  return run;
}

/** Finishes the run. A refused finish throws after the commit, so the answers that came with it are kept. */
export async function finishRun(dependencies, member, runId, submission) {
  const { run, previousFinishId, unansweredTasks } = await commitSubmission(dependencies, member, runId, submission);
  if (previousFinishId) {
    throw new ConflictError('run_already_finished', `Run ${runId} is already finished`, { finishId: previousFinishId });
  }
  if (unansweredTasks.length > 0) {
    const taskDefIds = unansweredTasks.map((task) => task.id);
    throw new ConflictError('run_incomplete', `Run ${runId} has ${taskDefIds.length} unanswered tasks`, { taskDefIds });
  }
  return run;
}

export function createUnscheduledRun({ pool, clock }, member, { id, templateId, templateVersion, storeId, date }) {
  return runTransaction(pool, async (client) => {
    const { allowUnscheduled } = await requireTemplateVersion(client, member, templateId, templateVersion);
    if (!allowUnscheduled) {
      throw new ConflictError(
        'unscheduled_not_allowed',
        `Version ${templateVersion} of template ${templateId} needs a schedule`,
      );
    }
    const store = await findRow(client, 'stores', storeId);
    const run = buildUnscheduledRun({ id, templateId, assigneeId: member.userId, date }, store);
    const { row } = await insertOnce(client, 'runs', { ...run, companyId: member.companyId, templateVersion });
    if (row.assigneeId !== member.userId) throw new ForbiddenError(`id ${id} belongs to someone else's run`);
    return addRunStatus(row, clock.now().toISOString());
  });
}
