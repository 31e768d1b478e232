import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { isRunOutstanding, routineFieldsSchema } from '@prumo/domain/checklists';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { deleteRoutine, saveRoutine, saveStoreValues } from '../../../../src/state/checklists/planningThunks';
import { cancelRun, closeRun, excuseRun, extendRun, reassignRun } from '../../../../src/state/checklists/runActions';
import { selectStoreRuns } from '../../../../src/state/checklists/selectors';
import { answerRemainingTasks, startUnscheduledRun } from './checklists';
import expectDeleted from './expectDeleted';

const openRoutine = ({ listRecords, openRecord }) =>
  openRecord(listRecords('routine').filter(({ isEditable }) => isEditable));

async function addOrEditRoutine(context) {
  const { dispatch, store, listRecords, createId, drawItem, drawChance, drawInteger } = context;
  const template = drawItem(listRecords('template'));
  if (!template) return undefined;
  const routine = drawChance(40) ? openRoutine(context) : null;
  const window = {
    id: routine?.windows[0].id ?? createId(),
    startTime: '06:30',
    dueTime: `${12 + drawInteger(10)}:00`,
  };
  const values = {
    templateId: template.id,
    storeIds: [store.id],
    assigneeRole: 'staff',
    weekdays: [1],
    windows: [window],
  };
  const id = await dispatch(saveRoutine(routine, { ...routineFieldsSchema.parse(values), companyId: store.companyId }));
  return { storedSql: 'SELECT FROM routines WHERE id = $1', values: [id] };
}

async function setStoreAssignee({ dispatch, listRecords, openRecord, drawItem }) {
  const schedule = openRecord(listRecords('schedule').filter(({ routineId }) => routineId));
  if (schedule)
    await dispatch(
      saveStoreValues([schedule], [{ ...schedule, assigneeId: null, assigneeRole: drawItem(KITCHEN_ROLES) }]),
    );
}

async function removeRoutine(context) {
  const routine = openRoutine(context);
  if (!routine) return undefined;
  await context.dispatch(deleteRoutine(routine));
  return expectDeleted('routines', routine.id);
}

function drawOutstandingRun({ getState, store, drawItem }, isEligible) {
  return drawItem(selectStoreRuns(getState(), store.id).filter(isRunOutstanding).filter(isEligible));
}

/** A finish from another device legitimately overrides each of these actions, so they expect no stored row. */
function createRunCommand(isEligible, buildThunk) {
  return async (context) => {
    const run = drawOutstandingRun(context, isEligible);
    if (run) await context.dispatch(buildThunk(run));
  };
}

const isScheduled = (run) => Boolean(run.scheduleId);
const extendScheduledRun = createRunCommand(isScheduled, (run) =>
  extendRun(run, addMilliseconds(run.dueAt, MINUTE_MS)),
);
const reassignScheduledRun = createRunCommand(isScheduled, (run) => reassignRun(run, 'manager'));
const excuseScheduledRun = createRunCommand(isScheduled, (run) => excuseRun(run, 'Falta de energia'));

async function closeAnsweredRun(context) {
  const run = drawOutstandingRun(context, isScheduled);
  const answeredRun = run && (await answerRemainingTasks(context, run));
  if (answeredRun?.answeredCount > 0 && answeredRun.answeredCount === answeredRun.taskCount) {
    await context.dispatch(closeRun(answeredRun));
  }
}

async function cancelUnscheduledRun(context) {
  await startUnscheduledRun(context);
  const run = drawOutstandingRun(context, ({ scheduleId }) => !scheduleId);
  if (run) await context.dispatch(cancelRun(run));
}

export default {
  commands: [
    { type: 'routine/save', roles: MANAGER_ROLES, run: addOrEditRoutine },
    { type: 'schedule/save', roles: MANAGER_ROLES, run: setStoreAssignee },
    { type: 'run/extend', roles: MANAGER_ROLES, run: extendScheduledRun },
    { type: 'run/reassign', roles: MANAGER_ROLES, run: reassignScheduledRun },
    { type: 'run/excuse', roles: MANAGER_ROLES, run: excuseScheduledRun },
    { type: 'run/close', roles: MANAGER_ROLES, run: closeAnsweredRun },
    { type: 'run/cancel', roles: KITCHEN_ROLES, run: cancelUnscheduledRun },
    { type: 'routine/delete', roles: MANAGER_ROLES, run: removeRoutine },
  ],
};
