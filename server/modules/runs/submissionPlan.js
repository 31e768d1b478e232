import { listUnansweredTasks, resolveFinish } from '@prumo/domain/checklists';
import { getInstant, getLocalDate } from '@prumo/domain/time';
import { findRow } from '../../database/rows.js';
import { BadRequestError, ForbiddenError } from '../../http/errors.js';
import { expandAnsweredVersion } from '../equipment/runTasks.js';
import { requireBeforeDeletion } from '../stores/evidenceAccess.js';
import { findTemplateVersion } from '../templates/queries.js';
import { buildAnswerRows, listNewAnswers } from './answers.js';
import { resolveShownRun } from './shownRun.js';

export async function requireTemplateVersion(client, member, templateId, version) {
  const templateVersion = await findTemplateVersion(client, templateId, version);
  if (!templateVersion) throw new BadRequestError('invalid_input', `Template ${templateId} has no version ${version}`);
  if (templateVersion.companyId !== member.companyId) {
    throw new ForbiddenError(`Template ${templateId} is out of scope`);
  }
  return templateVersion;
}

/** Returns the template version that the device answered, which can predate an edit of the template or the schedule. */
async function resolveAnsweredVersion(client, member, { run, currentVersion }, submission) {
  const { templateId = run.templateId, templateVersion = run.templateVersion } = submission;
  if (templateId === run.templateId && templateVersion === run.templateVersion) return currentVersion;

  if (templateId !== run.templateId) {
    const schedule = await findRow(client, 'schedules', run.scheduleId);
    if (!schedule?.templateHistory.includes(templateId)) {
      throw new ForbiddenError(`templateId ${templateId} has never been the template of run ${run.id}`);
    }
  }
  return requireTemplateVersion(client, member, templateId, templateVersion);
}

/** Returns the fields of `run` that its counted answers, and the finish if it is accepted, set. */
function buildRunProgress({ run, shownRun, templateVersion, countedAnswers, finish }) {
  const [startedAt] = countedAnswers.map((answer) => answer.answeredAt).sort();
  const adoptsVersion = Boolean(finish) || !run.startedAt;
  return {
    ...(adoptsVersion && shownRun),
    startedAt,
    // An answer restores a run that a schedule edit cancelled, but not one that its author did.
    cancelledAt: run.scheduleId || finish ? null : run.cancelledAt,
    ...(adoptsVersion && {
      templateId: templateVersion.templateId,
      templateVersion: templateVersion.version,
      equipment: templateVersion.equipment,
    }),
    ...finish,
  };
}

/** Returns the fields of an accepted finish, which ends an excuse, and the stored answers that it leaves out. */
function planFinish(member, { finishId, finishedAt: deviceFinishedAt, receivedAt }, tasks, answers) {
  // A fast device clock can date a finish after its receipt.
  const finishedAt = deviceFinishedAt < receivedAt ? deviceFinishedAt : receivedAt;
  const { extraAnswerIds, ...timing } = resolveFinish({ tasks, answers, userId: member.userId, finishedAt });
  const receipt = { finishId, finishReceivedAt: receivedAt, finishedByUserId: member.userId };
  return { finish: { excusedAt: null, excuseReason: null, ...receipt, ...timing }, extraAnswerIds };
}

/** Lists the start of the run's date, and the times that the device gave to the answers and the finish. */
function listSubmissionInstants(run, { answers, finishedAt }) {
  const answerInstants = answers.map((answer) => answer.answeredAt);
  return [getInstant(run.date, '00:00', run.timezone), ...answerInstants, finishedAt].filter(Boolean);
}

/** Validates `submission` against `snapshot`, and returns the `run` and `newAnswers` to store. Writes nothing. */
export async function planSubmission(client, member, snapshot, submission) {
  const { run, revision, store, storedAnswers } = snapshot;
  const { finishId, sentAt, receivedAt } = submission;
  if (store.deletedAt) requireBeforeDeletion(store, listSubmissionInstants(run, submission));
  const answeredVersion = await resolveAnsweredVersion(client, member, snapshot, submission);
  const templateVersion = await expandAnsweredVersion(client, run, answeredVersion, submission);
  const shownRun = await resolveShownRun(client, member, run, submission);
  const isOpen = !run.finishedAt && run.date <= getLocalDate(receivedAt, store.timezone);

  const context = { run: shownRun, store, templateVersion, member, isConflicting: !isOpen, sentAt, receivedAt };
  const newAnswers = await buildAnswerRows(client, listNewAnswers(submission.answers, storedAnswers), context);

  const allAnswers = [...storedAnswers, ...newAnswers];
  const countedAnswers = allAnswers.filter((answer) => !answer.isConflicting);
  const unansweredTasks = isOpen ? listUnansweredTasks(templateVersion.tasks, countedAnswers) : [];
  const isFinishAccepted = isOpen && Boolean(finishId) && unansweredTasks.length === 0;
  const { finish, extraAnswerIds = [] } = isFinishAccepted
    ? planFinish(member, submission, templateVersion.tasks, countedAnswers)
    : {};
  const hasProgress = isOpen && countedAnswers.length > 0;

  return {
    run: hasProgress
      ? { ...run, ...buildRunProgress({ run, shownRun, templateVersion, countedAnswers, finish }) }
      : run,
    runName: templateVersion.name,
    isScored: templateVersion.isScored,
    tasks: templateVersion.tasks,
    revision,
    store,
    newAnswers,
    extraAnswerIds,
    allAnswers,
    unansweredTasks,
    previousFinishId: run.finishId,
  };
}
