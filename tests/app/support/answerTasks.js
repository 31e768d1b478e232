import { watchStatusChanged } from '../../../src/state/checklists/locationSlice';
import { saveAnswer } from '../../../src/state/checklists/runThunks';
import { selectRun } from '../../../src/state/checklists/selectors';

/** Answers the first `taskCount` readings of the run, without the screens. */
export default async function answerTasks({ reduxStore, services }, runId, taskCount) {
  const { dispatch, getState } = reduxStore;
  const run = selectRun(getState(), runId);
  dispatch(watchStatusChanged('unavailable'));
  for (const task of run.tasks.slice(0, taskCount)) {
    await dispatch(saveAnswer(run, { id: services.adapters.crypto.createUuid(), taskDefId: task.id, value: 3 }));
  }
}
