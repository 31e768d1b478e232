import { answerSchema, buildUnscheduledRun, getLatestAnswers } from '@prumo/domain/checklists';
import { getLocalDate } from '@prumo/domain/time';
import { selectRecords } from '../lists/slice';
import { putRecord } from '../lists/sources';
import { selectQueueItems } from '../queue/slice';
import { enqueueWrites } from '../queue/thunks';
import { selectStore } from '../scope/selectors';
import { selectAnswerLocation, selectIsLocationOff } from './locationSlice';
import { getMyRunsSource } from './sources';

/** Returns the stored version of `run`, or `run` itself when the phone derived it and has not stored it yet. */
function selectCurrentRun(state, run) {
  return selectRecords(state, getMyRunsSource(run.storeId)).find(({ id }) => id === run.id) ?? run;
}

/** An unscheduled run belongs to the day of its first answer, which can be later than the day it was opened. */
function moveUnscheduledRun(run, store, answeredAt) {
  return { ...run, ...buildUnscheduledRun({ ...run, date: getLocalDate(answeredAt, store.timezone) }, store) };
}

/** Selects the answers that the finish of `run` waits for: all but those that failed and were answered again. */
function selectAwaitedAnswers(state, run) {
  const latestAnswers = getLatestAnswers(run.answers);
  const failedItems = selectQueueItems(state).filter((item) => item.status === 'failed');
  return run.answers.filter(
    (answer) =>
      latestAnswers.get(answer.taskDefId) === answer || !failedItems.some((item) => item.recordId === answer.id),
  );
}

function buildRunWrite(run, write) {
  return { groupId: run.id, storeId: run.storeId, summary: { labelKey: 'uploads.run', name: run.name }, ...write };
}

function buildCreateWrite(run) {
  const { id, templateId, templateVersion, storeId, date } = run;
  const request = { method: 'POST', path: '/runs', body: { id, templateId, templateVersion, storeId, date } };
  return buildRunWrite(run, { recordId: id, request });
}

function buildProgressWrite(run, write) {
  const { scheduleId, date, templateId, templateVersion } = run;
  return buildRunWrite(run, {
    kind: 'runProgress',
    batchKey: run.id,
    runId: run.id,
    runFields: { scheduleId, date, templateId, templateVersion },
    changes: [putRecord(getMyRunsSource(run.storeId), run)],
    ...write,
  });
}

/** Saves an answer at once. Without a fresh fix, its upload is held until the location saga completes it. */
export function saveAnswer(shownRun, fields) {
  return async (dispatch, getState, { clock, userId }) => {
    const run = { ...shownRun, answers: selectCurrentRun(getState(), shownRun).answers };
    if (run.answers.some(({ id }) => id === fields.id)) return;

    const answeredAt = clock.now().toISOString();
    const location = selectAnswerLocation(getState(), answeredAt, clock.getOffsetMs());
    const answer = answerSchema.parse({ ...fields, ...location, answeredAt });
    const { photoKey } = answer;
    const isNewRun = !run.scheduleId && run.answers.length === 0;
    const answeredRun = {
      ...(isNewRun ? moveUnscheduledRun(run, selectStore(getState(), run.storeId), answeredAt) : run),
      startedAt: run.startedAt ?? answeredAt,
      answers: [...run.answers, { ...answer, byUserId: userId }],
    };

    const writes = [
      isNewRun && buildCreateWrite(answeredRun),
      // With the answer's recordId, the photo is sent before the answer and discarded with it.
      photoKey && buildRunWrite(run, { kind: 'photo', isFile: true, recordId: answer.id, photoKey }),
      buildProgressWrite(answeredRun, {
        recordId: answer.id,
        dependsOn: [run.id],
        isHeld: !location && !selectIsLocationOff(getState()),
        photoKey,
        answer,
      }),
    ];
    await dispatch(enqueueWrites(writes.filter(Boolean)));
  };
}

export function finishRun(shownRun) {
  return async (dispatch, getState, { adapters, clock }) => {
    const run = selectCurrentRun(getState(), shownRun);
    if (run.finishedAt) return;

    const finish = { finishId: adapters.crypto.createUuid(), finishedAt: clock.now().toISOString() };
    const dependsOn = [run.id, ...selectAwaitedAnswers(getState(), run).map((answer) => answer.id)];
    await dispatch(
      enqueueWrites([buildProgressWrite({ ...run, ...finish }, { recordId: finish.finishId, dependsOn, finish })]),
    );
  };
}
