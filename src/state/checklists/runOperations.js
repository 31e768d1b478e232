// A payload's `run` has the run's own fields without `tasks`. With `tasks` beside it, an operation can show a run that
// the device derived, and keeps the run on the template version that the user is answering.
import { isMonitoringRole } from '@prumo/domain/access';
import { applyExtension, computeDistanceM, isAlertValue, isAssignedTo, isOutOfRange } from '@prumo/domain/checklists';
import { pickFields } from '@prumo/domain/collections';
import { buildPhotoRequest } from '../photos/files';
import defineOperation from '../queue/defineOperation';

const RUN_FIELD_NAMES = [
  'id',
  'storeId',
  'scheduleId',
  'templateId',
  'templateVersion',
  'equipment',
  'isScored',
  'name',
  'assigneeId',
  'assigneeRole',
  'date',
  'timezone',
  'startAt',
  'dueAt',
  'missedAt',
];

export const pickRunFields = (run) => pickFields(run, RUN_FIELD_NAMES);
export const describeRun = ({ run }) => ({
  labelKey: 'uploads.run',
  name: run.name,
  storeId: run.storeId,
  groupId: run.id,
});
export const getActionSubjectId = ({ run }) => `${run.id}/action`;
export const isRunVisibleTo = ({ run }, member) => isMonitoringRole(member.role) || isAssignedTo(run, member);

// The server reads the equipment's limits from its own rows, so it must have this device's unsent changes first.
const listEquipmentIds = (run) => (run.equipment ?? []).map(({ id }) => id);

/** Identifies the tasks that the user was asked. */
function getAnsweredVersions({ templateId, templateVersion, equipment }) {
  return { templateId, templateVersion, equipment: equipment && equipment.map(({ id, version }) => ({ id, version })) };
}

function buildSubmissionRequest(run, action, fields) {
  const shownFields = pickFields(run, ['scheduleId', 'date', 'startAt', 'dueAt', 'assigneeId', 'assigneeRole']);
  const body = { ...shownFields, ...getAnsweredVersions(run), ...fields };
  return { method: 'POST', path: `/runs/${run.id}/${action}`, body, includesSentAt: true };
}

/** Starts a run without a schedule. The payload is `{run, tasks}`. */
export const buildCreateRunOperation = defineOperation({
  type: 'run/create',
  describeOperation: describeRun,
  getSubjectId: ({ run }) => run.id,
  isVisibleTo: isRunVisibleTo,
  isAppliedWhenFailed: () => true,
  defersSync: true,
  isEvidence: true,
  isAppliedWhenResent: true,
  applyOperation(records, { payload: { run, tasks }, userName }) {
    records.insert('run', { ...run, tasks, assigneeName: userName });
  },
  buildRequests({ payload }) {
    const { id, templateId, templateVersion, storeId, date } = payload.run;
    return [{ method: 'POST', path: '/runs', body: { id, templateId, templateVersion, storeId, date } }];
  },
});

/** The payload is `{run, task, answer}`, with `tasks` when this is the run's first answer. */
export const buildAnswerOperation = defineOperation({
  type: 'run/answer',
  describeOperation: (payload) => ({ ...describeRun(payload), countKey: 'unsent.answerCount' }),
  getSubjectId: ({ answer }) => answer.id,
  listDependencyIds: ({ run }) => [run.id, ...listEquipmentIds(run)],
  isUrgent: ({ task, answer }) => isAlertValue(task, answer.value),
  // An answer with a photo is sent alone, so that the photo delays no other answer.
  getBatchKey: ({ run, answer }) => (answer.photoKey ? null : JSON.stringify([run.id, getAnsweredVersions(run)])),
  listPhotoKeys: ({ answer }) => (answer.photoKey ? [answer.photoKey] : []),
  isVisibleTo: isRunVisibleTo,
  defersSync: true,
  isEvidence: true,
  isAppliedWhenResent: true,

  applyOperation(records, { payload: { run, tasks, task, answer }, userId, userName }) {
    const storedRun = records.get('run', run.id);
    if (!storedRun?.startedAt) {
      const shownRun = { ...storedRun, ...run, tasks };
      if (tasks) records.put('run', shownRun.originalDueAt ? applyExtension(shownRun, storedRun.dueAt) : shownRun);
      records.update('run', run.id, { startedAt: answer.answeredAt, cancelledAt: null });
    }
    records.insert('answer', {
      ...answer,
      runId: run.id,
      storeId: run.storeId,
      task,
      byUserId: userId,
      byUserName: userName,
      outOfRange: isOutOfRange(task, answer.value),
      isConflicting: Boolean(storedRun?.finishedAt),
      distanceM: computeDistanceM(answer, records.get('store', run.storeId) ?? {}),
      flags: [],
    });
  },

  buildRequests({ payload: { run, answer } }, batch) {
    const request = buildSubmissionRequest(run, 'answers', { answers: batch.map(({ payload }) => payload.answer) });
    return answer.photoKey ? [buildPhotoRequest(run.storeId, answer.photoKey), request] : [request];
  },
});

/**
 * The payload is `{run, finishId, finishedAt, hasEarlyAnswer, answerIds, countedAnswerIds}`, with ids of unsent answers,
 * and `storedAnswerIds`, which a database restore can make unsent again.
 */
export const buildFinishOperation = defineOperation({
  type: 'run/finish',
  describeOperation: describeRun,
  getSubjectId: ({ run }) => `${run.id}/finish`,
  // A finished run never changes, so an unsent extension must arrive first.
  listDependencyIds: ({ run, answerIds, storedAnswerIds = [] }) => [
    run.id,
    getActionSubjectId({ run }),
    ...answerIds,
    ...storedAnswerIds,
  ],
  supersedesOperation: () => true,
  // When someone else finished first, the server has kept this user's answers, so nothing is left to send.
  isAlreadyApplied: (_payload, error) => error.code === 'run_already_finished',
  listNoticeChanges({ run: { id, name, date }, finishId, answerIds }, { details }) {
    const hasExtraAnswers = details.finishId !== finishId && answerIds.length > 0 && details.hasConflictingAnswers;
    return hasExtraAnswers ? [{ type: 'extraAnswerNotice', id, record: { id, name, date } }] : [];
  },
  isVisibleTo: isRunVisibleTo,
  defersSync: true,
  isEvidence: true,
  isAppliedWhenResent: true,

  applyOperation(
    records,
    { payload: { run, finishId, finishedAt, hasEarlyAnswer, countedAnswerIds }, userId, userName },
  ) {
    // Without an answer that was rejected, the server does not finish the run either.
    const hasAnswers = countedAnswerIds.every((answerId) => records.get('answer', answerId));
    if (!hasAnswers || records.get('run', run.id)?.finishedAt) return;
    records.update('run', run.id, {
      finishId,
      finishedAt,
      hasEarlyAnswer,
      finishedByUserId: userId,
      finishedByUserName: userName,
    });
  },

  buildRequests: ({ payload: { run, finishId, finishedAt } }) => [
    buildSubmissionRequest(run, 'finish', { finishId, finishedAt }),
  ],
});
