// A manager's changes to one run, and the cancellation of an unscheduled one. Each payload is `{run, fields}`, with
// `tasks` when only this device has derived the run.
import {
  applyExtension,
  applyReassignment,
  buildClosingFinish,
  isWithinCarryOver,
  parseAssigneeKey,
} from '@prumo/domain/checklists';
import defineOperation from '../queue/defineOperation';
import { enqueueOperations } from '../queue/thunks';
import { selectRecord, selectRecordsWhere } from '../records/selectors';
import { selectIsStoreSynced } from '../sync/slice';
import { describeRun, getActionSubjectId, isRunVisibleTo, pickRunFields } from './runOperations';

function defineRunAction(action, applyAction) {
  return defineOperation({
    type: `run/${action}`,
    describeOperation: describeRun,
    getSubjectId: getActionSubjectId,
    listDependencyIds: ({ run, answerIds = [] }) => [run.id, ...answerIds],
    isVisibleTo: isRunVisibleTo,
    // A finished run never changes, and the next sync shows it as finished.
    isAlreadyApplied: (_payload, error) => error.code === 'run_already_finished',
    isEvidence: true,

    applyOperation(records, { payload, createdAt }) {
      if (payload.tasks) records.insert('run', { ...payload.run, tasks: payload.tasks });
      const run = records.get('run', payload.run.id);
      if (run && !run.finishedAt) records.put('run', applyAction(run, payload, createdAt));
    },

    buildRequests({ id: writeId, createdAt: actedAt, payload: { run, fields } }) {
      const body = { ...fields, writeId, actedAt, scheduleId: run.scheduleId, date: run.date };
      return [{ method: 'POST', path: `/runs/${run.id}/${action}`, body }];
    },
  });
}

const buildExcuse = defineRunAction('excuse', (run, { fields }, excusedAt) => ({
  ...run,
  excusedAt,
  excuseReason: fields.reason,
}));
const buildExtension = defineRunAction('extend', (run, { fields }) => applyExtension(run, fields.dueAt));
const buildReassignment = defineRunAction('reassign', (run, { fields, assigneeName }) => ({
  ...applyReassignment(run, fields),
  assigneeName,
}));
const buildClosing = defineRunAction('close', (run, { finish }) => ({ ...run, ...finish }));
const buildCancellation = defineRunAction('cancel', (run, _payload, cancelledAt) => ({ ...run, cancelledAt }));

export const runActionOperations = [buildExcuse, buildExtension, buildReassignment, buildClosing, buildCancellation];

function enqueueRunAction(buildOperation, run, payload) {
  return (dispatch, getState, { correctedClock }) => {
    const isCurrent =
      selectIsStoreSynced(getState(), run.storeId) && isWithinCarryOver(run, correctedClock.now().toISOString());
    const isDerived = isCurrent && !selectRecord(getState(), 'run', run.id);
    const operation = buildOperation({ ...payload, run: pickRunFields(run), ...(isDerived && { tasks: run.tasks }) });
    return dispatch(enqueueOperations([operation]));
  };
}

export const excuseRun = (run, reason) => enqueueRunAction(buildExcuse, run, { fields: { reason } });
export const extendRun = (run, dueAt) => enqueueRunAction(buildExtension, run, { fields: { dueAt } });
export const cancelRun = (run) => enqueueRunAction(buildCancellation, run);

export function reassignRun(run, assigneeKey) {
  return (dispatch, getState) => {
    const [member] = selectRecordsWhere(getState(), 'member', 'userId', assigneeKey);
    const payload = { fields: parseAssigneeKey(assigneeKey), assigneeName: member?.name ?? null };
    return dispatch(enqueueRunAction(buildReassignment, run, payload));
  };
}

export function closeRun(run) {
  const finish = buildClosingFinish(run.tasks, run.answers);
  const { byUserName } = run.answers.find((answer) => answer.byUserId === finish.finishedByUserId);
  const answerIds = run.answers.map((answer) => answer.id);
  return enqueueRunAction(buildClosing, run, { finish: { ...finish, finishedByUserName: byUserName }, answerIds });
}
