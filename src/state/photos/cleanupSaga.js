import { call, debounce, select, takeEvery } from 'redux-saga/effects';
import { readSentPhotoKeys } from '../../database/sentOperationQueries';
import { reportUnexpectedError } from '../../utils/AppError';
import { selectOperations, selectUnsentOperations } from '../queue/selectors';
import { operationsAcknowledged, operationsRemoved, operationsSaved } from '../queue/slice';
import { syncCommitted } from '../sync/slice';
import { getPhotoDirectory, getPhotoPath, isDiskNearlyFull } from './files';

const CLEANUP_DEBOUNCE_MS = 1000;

/**
 * Deletes a photo once neither an unsent operation nor retained evidence has it. While the disk is nearly full, retained
 * photos go too, oldest first. A photo that is still in the camera preview has never been queued, so it stays until the
 * next start.
 */
export default function* runPhotoCleanup({ adapters, database, userId }) {
  const { photoFiles, crashReporter } = adapters;
  const candidatePaths = new Set();
  const getPath = (photoKey) => getPhotoPath(userId, photoKey);
  const listPhotoPaths = (operations) => operations.flatMap(({ photoKeys }) => photoKeys).map(getPath);
  const addCandidates = (paths) => paths.forEach((path) => candidatePaths.add(path));

  function* deletePhoto(path) {
    // A restore can have queued it again meanwhile.
    if (listPhotoPaths(yield select(selectUnsentOperations)).includes(path)) return;
    candidatePaths.delete(path);
    yield photoFiles.deleteFile(path).catch(crashReporter.recordError);
  }

  function* deleteUnneededPhotos() {
    if (candidatePaths.size === 0) return;
    const sentKeys = yield database
      .runTransaction(readSentPhotoKeys)
      .catch((error) => reportUnexpectedError(adapters, error));
    if (!sentKeys) return;

    const evidence = (yield select(selectOperations)).filter(({ definition }) => definition.isEvidence);
    const retainedPaths = new Set([...sentKeys.map(getPath), ...listPhotoPaths(evidence)]);
    const unsentPaths = new Set(listPhotoPaths(yield select(selectUnsentOperations)));
    const isDeletable = (path) => candidatePaths.has(path) && !unsentPaths.has(path);
    for (const path of [...candidatePaths].filter(isDeletable)) {
      if (!retainedPaths.has(path)) yield call(deletePhoto, path);
    }
    for (const path of [...retainedPaths].filter(isDeletable)) {
      if (!isDiskNearlyFull(photoFiles)) return;
      yield call(deletePhoto, path);
    }
  }

  yield takeEvery(operationsSaved.type, ({ payload: operations }) => addCandidates(listPhotoPaths(operations)));
  const triggerTypes = [operationsSaved, operationsAcknowledged, operationsRemoved, syncCommitted].map(
    ({ type }) => type,
  );
  yield debounce(CLEANUP_DEBOUNCE_MS, triggerTypes, deleteUnneededPhotos);
  addCandidates(yield call(photoFiles.listFiles, getPhotoDirectory(userId)));
  yield call(deleteUnneededPhotos);
}
