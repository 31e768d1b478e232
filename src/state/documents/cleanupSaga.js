import { call, select, takeLeading } from 'redux-saga/effects';
import { selectRecords } from '../records/selectors';
import { syncCommitted } from '../sync/slice';
import { getDownloadDirectory, getDownloadPath } from './files';

function* deleteObsoleteDownloads({ adapters: { crashReporter, photoFiles }, userId }) {
  try {
    const storedPaths = yield call(photoFiles.listFiles, getDownloadDirectory(userId));
    const documents = yield select(selectRecords, 'document');
    const currentPaths = new Set(documents.map((document) => getDownloadPath(userId, document)));
    for (const path of storedPaths) {
      if (!currentPaths.has(path)) yield call(photoFiles.deleteFile, path);
    }
  } catch (error) {
    crashReporter.recordError(error);
  }
}

/** Deletes the downloaded file of a document that was replaced or deleted, or that left the user's scope. */
export default function* runDownloadCleanup(services) {
  yield takeLeading(syncCommitted.type, deleteObsoleteDownloads, services);
}
