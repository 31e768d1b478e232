import { answerSchema, buildUnscheduledRun, isEarlyForRun } from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
import { enqueueOperations } from '../queue/thunks';
import { selectRecord, selectRecordsWhere } from '../records/selectors';
import { saveLocalChanges } from '../records/thunks';
import { selectStore } from '../scope/selectors';
import { selectAnswerLocation, selectIsLocationOff } from './locationSlice';
import { buildAnswerOperation, buildCreateRunOperation, buildFinishOperation, pickRunFields } from './runOperations';
import { selectRun } from './selectors';

/** An unscheduled run belongs to the day of its first answer, which can be later than the day it was opened. */
function moveUnscheduledRun(run, store, answeredAt) {
  return { ...run, ...buildUnscheduledRun({ ...run, date: getLocalDate(answeredAt, store.timezone) }, store) };
}

/** Saves an answer at once. Without a fresh fix, its upload is held until the location saga completes it. */
export function saveAnswer(shownRun, fields) {
  return async (dispatch, getState, { correctedClock }) => {
    const state = getState();
    if (selectRecord(state, 'answer', fields.id)) return;

    const { answeredAt, ...clockFields } = correctedClock.takeAnswerTimestamp();
    const location = selectAnswerLocation(state, answeredAt, correctedClock.getOffsetMs());
    const answer = answerSchema.parse({ ...fields, ...location, ...clockFields, answeredAt });
    const storedRun = selectRecord(state, 'run', shownRun.id);
    const isNewRun = !shownRun.scheduleId && !storedRun;
    const datedRun = isNewRun
      ? moveUnscheduledRun(shownRun, selectStore(state, shownRun.storeId), answeredAt)
      : shownRun;
    const run = pickRunFields(datedRun);
    const { tasks } = shownRun;
    const task = tasks.find(({ id }) => id === answer.taskDefId);

    const answerOperation = {
      ...buildAnswerOperation({ run, task, answer, ...(!storedRun?.startedAt && { tasks }) }),
      isHeld: !location && !selectIsLocationOff(state),
    };
    const createOperations = isNewRun ? [buildCreateRunOperation({ run, tasks })] : [];
    await dispatch(enqueueOperations([...createOperations, answerOperation]));
  };
}

export function finishRun(shownRun) {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    const run = selectRun(getState(), shownRun.id) ?? shownRun;
    if (run.finishedAt) return;

    const listUnsentIds = (answers) => answers.filter((answer) => !answer.receivedAt).map((answer) => answer.id);
    const allAnswers = selectRecordsWhere(getState(), 'answer', 'runId', run.id);
    const operation = buildFinishOperation({
      run: pickRunFields(run),
      finishId: adapters.crypto.createUuid(),
      finishedAt: correctedClock.now().toISOString(),
      hasEarlyAnswer: run.answers.some((answer) => isEarlyForRun(run, answer.answeredAt)),
      answerIds: listUnsentIds(allAnswers),
      countedAnswerIds: listUnsentIds(run.answers),
      storedAnswerIds: allAnswers.filter((answer) => answer.receivedAt).map((answer) => answer.id),
    });
    await dispatch(enqueueOperations([operation]));
  };
}

export const dismissExtraAnswerNotice = (id) => saveLocalChanges([{ type: 'extraAnswerNotice', id, record: null }]);
