import { call, debounce, putResolve, select, takeEvery } from 'redux-saga/effects';
import { itemsRemoved, itemsSaved, selectQueueItems } from '../queue/slice';
import { storeAcknowledgements } from '../queue/thunks';
import { getPhotoDirectory, getPhotoPath } from './photos';

const CLEANUP_DEBOUNCE_MS = 1000;

/**
 * Deletes a photo once neither it nor its answer is queued. A photo that is still in the camera preview has never been
 * queued, so it stays until the next start.
 */
export default function* runPhotoCleanup({ adapters: { photoFiles, crashReporter }, userId }) {
  const candidatePaths = new Set();
  const listPhotoPaths = (items) =>
    items.filter((item) => item.photoKey).map((item) => getPhotoPath(userId, item.photoKey));
  const addCandidates = (paths) => paths.forEach((path) => candidatePaths.add(path));

  function* deleteUnqueuedPhotos() {
    const queuedPaths = new Set(listPhotoPaths(yield select(selectQueueItems)));
    const unqueuedPaths = [...candidatePaths].filter((path) => !queuedPaths.has(path));
    for (const path of unqueuedPaths) {
      candidatePaths.delete(path);
      yield photoFiles.deleteFile(path).catch(crashReporter.recordError);
      // On a full disk, the space of this file is what lets the acknowledgements be stored.
      yield putResolve(storeAcknowledgements());
    }
  }

  yield takeEvery(itemsSaved.type, ({ payload: items }) => addCandidates(listPhotoPaths(items)));
  yield debounce(CLEANUP_DEBOUNCE_MS, itemsRemoved.type, deleteUnqueuedPhotos);
  addCandidates(yield call(photoFiles.listFiles, getPhotoDirectory(userId)));
  yield call(deleteUnqueuedPhotos);
}
