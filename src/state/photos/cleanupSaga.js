import { call, debounce, select, takeEvery } from 'redux-saga/effects';
import { selectUnsentOperations } from '../queue/selectors';
import { operationsAcknowledged, operationsRemoved, operationsSaved } from '../queue/slice';
import { getPhotoDirectory, getPhotoPath } from './files';

const CLEANUP_DEBOUNCE_MS = 1000;

/**
 * Deletes a photo once no unsent operation has it. A photo that is still in the camera preview has never been queued,
 * so it stays until the next start.
 */
export default function* runPhotoCleanup({ adapters: { photoFiles, crashReporter }, userId }) {
  const candidatePaths = new Set();
  const listPhotoPaths = (operations) =>
    operations.flatMap(({ photoKeys }) => photoKeys).map((photoKey) => getPhotoPath(userId, photoKey));
  const addCandidates = (paths) => paths.forEach((path) => candidatePaths.add(path));

  function* deleteUnqueuedPhotos() {
    const queuedPaths = new Set(listPhotoPaths(yield select(selectUnsentOperations)));
    const unqueuedPaths = [...candidatePaths].filter((path) => !queuedPaths.has(path));
    for (const path of unqueuedPaths) {
      candidatePaths.delete(path);
      yield photoFiles.deleteFile(path).catch(crashReporter.recordError);
    }
  }

  yield takeEvery(operationsSaved.type, ({ payload: operations }) => addCandidates(listPhotoPaths(operations)));
  yield debounce(CLEANUP_DEBOUNCE_MS, [operationsAcknowledged.type, operationsRemoved.type], deleteUnqueuedPhotos);
  addCandidates(yield call(photoFiles.listFiles, getPhotoDirectory(userId)));
  yield call(deleteUnqueuedPhotos);
}
