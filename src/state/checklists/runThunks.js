import { answerSchema } from '@prumo/domain/checklists';
import { selectRecords } from '../lists/slice';
import { putRecord } from '../lists/sources';
import { enqueueWrites } from '../queue/thunks';
import { selectAnswerLocation, selectIsLocationOff } from './locationSlice';
import { getMyRunsSource } from './sources';

/** Returns the stored version of `run`, or `run` itself when the phone derived it and has not stored it yet. */
function selectCurrentRun(state, run) {
  return selectRecords(state, getMyRunsSource(run.storeId)).find(({ id }) => id === run.id) ?? run;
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
    const answeredRun = {
      ...run,
      startedAt: run.startedAt ?? answeredAt,
      answers: [...run.answers, { ...answer, byUserId: userId }],
    };

    const writes = [
      !run.scheduleId && run.answers.length === 0 && buildCreateWrite(run),
      photoKey && buildRunWrite(run, { kind: 'photo', isFile: true, recordId: photoKey, photoKey }),
      buildProgressWrite(answeredRun, {
        recordId: answer.id,
        dependsOn: photoKey ? [run.id, photoKey] : [run.id],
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
    const dependsOn = [run.id, ...run.answers.map((answer) => answer.id)];
    await dispatch(
      enqueueWrites([buildProgressWrite({ ...run, ...finish }, { recordId: finish.finishId, dependsOn, finish })]),
    );
  };
}
