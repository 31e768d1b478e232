import { watchStatusChanged } from '../../../src/state/checklists/locationSlice';
import { saveAnswer } from '../../../src/state/checklists/runThunks';
import { selectRun } from '../../../src/state/checklists/selectors';
import { storeCapturedPhoto } from '../../../src/state/photos/files';

/** Answers the task at `taskIndex` with a new photo, and returns its `photoKey`. */
export default async function answerWithPhoto({ reduxStore, services }, runId, taskIndex = 0) {
  const { dispatch, getState } = reduxStore;
  const { camera, crypto } = services.adapters;
  const run = selectRun(getState(), runId);
  await camera.requestPermission();
  camera.setPhotoSize({ width: 60, height: 80 });
  const photoKey = await dispatch(storeCapturedPhoto(await camera.takePhoto()));
  dispatch(watchStatusChanged('unavailable'));
  await dispatch(saveAnswer(run, { id: crypto.createUuid(), taskDefId: run.tasks[taskIndex].id, photoKey }));
  return photoKey;
}
