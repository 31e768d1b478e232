import { KITCHEN_ROLES, MANAGER_ROLES } from '@prumo/domain/access';
import { isRunOutstanding, routineFieldsSchema } from '@prumo/domain/checklists';
import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { deleteRoutine, saveRoutine, saveStoreValues } from '../../../../src/state/checklists/planningThunks';
import { cancelRun, closeRun, excuseRun, extendRun, reassignRun } from '../../../../src/state/checklists/runActions';
import { selectStoreRuns } from '../../../../src/state/checklists/selectors';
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

/** A finish from another phone legitimately overrides each of these actions, so they expect no stored row. */
function createRunCommand(isEligible, buildThunk) {
  return async ({ dispatch, getState, store, drawItem }) => {
    const run = drawItem(selectStoreRuns(getState(), store.id).filter(isRunOutstanding).filter(isEligible));
    if (run) await dispatch(buildThunk(run));
  };
}

const isScheduled = (run) => Boolean(run.scheduleId);

export default {
  commands: [
    { roles: MANAGER_ROLES, run: addOrEditRoutine },
    { roles: MANAGER_ROLES, run: setStoreAssignee },
    {
      roles: MANAGER_ROLES,
      run: createRunCommand(isScheduled, (run) => extendRun(run, addMilliseconds(run.dueAt, MINUTE_MS))),
    },
    { roles: MANAGER_ROLES, run: createRunCommand(isScheduled, (run) => reassignRun(run, 'manager')) },
    { roles: MANAGER_ROLES, run: createRunCommand(isScheduled, (run) => excuseRun(run, 'Falta de energia')) },
    { roles: MANAGER_ROLES, run: createRunCommand((run) => run.answeredCount === run.taskCount, closeRun) },
    { roles: KITCHEN_ROLES, run: createRunCommand((run) => !run.scheduleId, cancelRun) },
    { roles: MANAGER_ROLES, run: removeRoutine },
  ],
};
