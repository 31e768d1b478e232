import { listReferencePhotoKeys } from '@prumo/domain/checklists';
import { addMilliseconds } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { insertRow, updateRow } from '../../database/rows.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { storeJpeg, UNREFERENCED_RETENTION_MS } from '../media/service.js';
import { deleteUnusedReferencePhotos, lockReferencePhotoKeys } from './queries.js';

const getFileKey = ({ companyId, id }) => `${companyId}/reference-photos/${id}.jpg`;

function requireSamePhoto(storedPhoto, { id, companyId, sha256 }) {
  if (storedPhoto.companyId !== companyId) throw new ForbiddenError(`id ${id} belongs to another company`);
  if (storedPhoto.sha256 !== sha256) {
    throw new ConflictError('photo_conflict', `Reference photo ${id} is stored with different bytes`);
  }
}

/** Stores a reference photo. A replay renews `uploadedAt`, and different bytes under a stored id get 409. */
export async function saveReferencePhoto(dependencies, { companyId }, { id, bytes }) {
  const uploadedAt = dependencies.clock.now();
  await storeJpeg(dependencies, { companyId, key: getFileKey({ companyId, id }), bytes }, async (client, sha256) => {
    const photo = { id, companyId, sha256, uploadedAt };
    const isNew = Boolean(await insertRow(client, 'reference_photos', photo));
    if (!isNew) requireSamePhoto(await updateRow(client, 'reference_photos', id, { uploadedAt }), photo);
    return isNew;
  });
  return { photoKey: id };
}

export async function readReferencePhoto({ mediaStorage }, photo) {
  const bytes = await mediaStorage.findFile(getFileKey(photo));
  if (!bytes) throw new NotFoundError(`The file of reference photo ${photo.id} is missing from the media directory`);
  return bytes;
}

/** Throws 409 unless each `referencePhotoKey` of `tasks` is a reference photo of the company. */
export async function requireReferencePhotos(client, companyId, tasks) {
  const photoKeys = listReferencePhotoKeys(tasks);
  const storedKeys = await lockReferencePhotoKeys(client, companyId, photoKeys);
  const missingKeys = photoKeys.filter((photoKey) => !storedKeys.includes(photoKey));
  if (missingKeys.length > 0) {
    const message = `referencePhotoKey ${missingKeys[0]} is not a reference photo of company ${companyId}`;
    throw new ConflictError('photo_missing', message, { photoKeys: missingKeys });
  }
}

/** Deletes old reference photos that no template version has ever used. */
export function removeUnusedReferencePhotos({ pool, clock, mediaStorage }) {
  return runTransaction(pool, async (client) => {
    const uploadedBefore = addMilliseconds(clock.now(), -UNREFERENCED_RETENTION_MS);
    for (const photo of await deleteUnusedReferencePhotos(client, uploadedBefore)) {
      await mediaStorage.deleteFile(getFileKey(photo));
    }
  });
}
