import { putRecord } from '../lists/sources';
import { loadList } from '../lists/thunks';
import { selectQueueItems } from '../queue/slice';
import { getMyRunsSource } from './sources';

/**
 * Returns the `changes` that remove a queued answer from its run. If that leaves its task unanswered, they also reopen
 * the run, and `finishItems` holds the queued finish, which the server would refuse.
 */
export default function planAnswerDiscard({ runId, storeId, answer }) {
  return async (dispatch, getState) => {
    const source = getMyRunsSource(storeId);
    const run = (await dispatch(loadList(source))).find(({ id }) => id === runId);
    const answers = run.answers.filter(({ id }) => id !== answer.id);
    const isTaskAnswered = answers.some(({ taskDefId }) => taskDefId === answer.taskDefId);
    if (isTaskAnswered) return { finishItems: [], changes: [putRecord(source, { ...run, answers })] };

    return {
      finishItems: selectQueueItems(getState()).filter((item) => item.finish && item.runId === runId),
      changes: [putRecord(source, { ...run, answers, finishId: null, finishedAt: null })],
    };
  };
}
