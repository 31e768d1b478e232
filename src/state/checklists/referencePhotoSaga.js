import { listReferencePhotoKeys } from '@prumo/domain/checklists';
import { createSelector } from '@reduxjs/toolkit';
import { call, select, takeLeading } from 'redux-saga/effects';
import { reportUnexpectedError } from '../../utils/AppError';
import { getReferencePhotoDirectory, getReferencePhotoPath } from '../photos/files';
import { selectStoredRecords } from '../records/selectors';
import { syncCommitted } from '../sync/slice';

const selectRequiredPhotoKeys = createSelector(
  (state) => selectStoredRecords(state, 'template'),
  (state) => selectStoredRecords(state, 'run'),
  (templates, runs) =>
    listReferencePhotoKeys([...runs.filter((run) => !run.finishedAt), ...templates].flatMap(({ tasks }) => tasks)),
);

async function downloadPhoto({ adapters, api, userId }, photoKey) {
  try {
    const bytes = await api.downloadFile(`/reference-photos/${photoKey}`);
    await adapters.photoFiles.saveBytes(getReferencePhotoPath(userId, photoKey), bytes);
  } catch (error) {
    // An error response concerns this photo alone, so the others are still downloaded.
    if (!error.status) throw error;
  }
}

async function updatePhotoFiles(services, photoKeys) {
  const { adapters, userId } = services;
  const getPath = (photoKey) => getReferencePhotoPath(userId, photoKey);
  const requiredPaths = new Set(photoKeys.map(getPath));
  const storedPaths = new Set(await adapters.photoFiles.listFiles(getReferencePhotoDirectory(userId)));

  for (const path of storedPaths) {
    if (!requiredPaths.has(path)) await adapters.photoFiles.deleteFile(path);
  }
  for (const photoKey of photoKeys) {
    if (!storedPaths.has(getPath(photoKey))) await downloadPhoto(services, photoKey);
  }
}

function* updateReferencePhotos(services) {
  try {
    yield call(updatePhotoFiles, services, yield select(selectRequiredPhotoKeys));
  } catch (error) {
    reportUnexpectedError(services.adapters, error);
  }
}

/** Keeps a file for each reference photo of the user's templates and open runs. Each sync retries what failed. */
export default function* runReferencePhotoDownloads(services) {
  yield takeLeading(syncCommitted.type, updateReferencePhotos, services);
}
