import { computePhotoSize, PHOTO_QUALITY } from '@prumo/domain/checklists';
import AppError from '../../utils/AppError';

const MIN_AVAILABLE_BYTES = 200 * 1024 * 1024;

/** Tells whether photos that the server already has must make room for new ones. */
export const isDiskNearlyFull = (photoFiles) => photoFiles.getAvailableBytes() < MIN_AVAILABLE_BYTES;

// Relative to the document directory, which iOS can move on an update.
export const getPhotoDirectory = (userId) => `photos/${userId}`;
export const getPhotoPath = (userId, photoKey) => `${getPhotoDirectory(userId)}/${photoKey}.jpg`;
export const getReferencePhotoDirectory = (userId) => `reference-photos/${userId}`;
export const getReferencePhotoPath = (userId, photoKey) => `${getReferencePhotoDirectory(userId)}/${photoKey}.jpg`;

/** Compresses a camera `capture` into the account's photo directory and returns its `photoKey`. */
export function storeCapturedPhoto(capture) {
  return async (dispatch, getState, { adapters: { crashReporter, crypto, photoFiles }, userId }) => {
    const photoKey = crypto.createUuid();
    try {
      await photoFiles.saveJpeg(capture.uri, getPhotoPath(userId, photoKey), {
        ...computePhotoSize(capture),
        quality: PHOTO_QUALITY,
      });
    } catch (error) {
      crashReporter.recordError(error);
      throw new AppError('storage_failed', `Photo ${photoKey} could not be saved: ${error.message}`);
    } finally {
      await photoFiles.deleteCapture(capture.uri);
    }
    return photoKey;
  };
}

/** Builds the request of an operation that uploads `photoKey` to `storeId`. */
export function buildPhotoRequest(storeId, photoKey) {
  return { path: `/media?store=${storeId}&id=${photoKey}`, photoKey, storedPath: `/media/${photoKey}` };
}
