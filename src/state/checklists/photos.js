import { computePhotoSize, PHOTO_QUALITY } from '@prumo/domain/checklists';

// Relative to the document directory, which iOS can move on an update.
export const getPhotoDirectory = (userId) => `photos/${userId}`;
export const getPhotoPath = (userId, photoKey) => `${getPhotoDirectory(userId)}/${photoKey}.jpg`;

/** Compresses a camera `capture` into the account's photo directory and returns its `photoKey`. */
export function storeCapturedPhoto(capture) {
  return async (dispatch, getState, { adapters: { crypto, photoFiles }, userId }) => {
    const photoKey = crypto.createUuid();
    await photoFiles.saveJpeg(capture.uri, getPhotoPath(userId, photoKey), {
      ...computePhotoSize(capture),
      quality: PHOTO_QUALITY,
    });
    await photoFiles.deleteCapture(capture.uri);
    return photoKey;
  };
}
