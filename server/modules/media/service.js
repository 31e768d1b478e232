import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { ConflictError, ForbiddenError, NotFoundError, UnavailableError } from '../../http/errors.js';
import { requireJpeg } from './jpeg.js';
import { getPhotoKey, getThumbnailKey } from './keys.js';
import { deleteUnreferencedPhotos, insertPhoto, renewPhoto } from './queries.js';
import { recordUpload, requireFreeStorage } from './storageCap.js';

export const UNREFERENCED_RETENTION_MS = 30 * DAY_MS;

function requireSamePhoto(storedPhoto, { id, storeId, sha256 }) {
  if (!storedPhoto) throw new UnavailableError(`The cleanup job removed photo ${id} during the request`);
  if (storedPhoto.storeId !== storeId) throw new ForbiddenError(`id ${id} belongs to another store`);
  if (storedPhoto.sha256 !== sha256) {
    throw new ConflictError('photo_conflict', `Photo ${id} is stored with different bytes`);
  }
}

/**
 * Consumes `bytes` and stores them durably at `key`, within the company's storage cap. `saveRow(client, sha256)` writes
 * the file's row and returns whether it is new, or throws when the id belongs to other bytes.
 */
export async function storeFile(dependencies, { companyId, key, bytes }, saveRow) {
  const { pool, mediaStorage } = dependencies;
  const byteCount = bytes.length;

  // The row decides which bytes own the id, and commits only after its file is stored. The slow write comes before
  // the transaction, so that it holds no database connection.
  await mediaStorage.stageFile(bytes, ({ sha256, publishFile }) =>
    runTransaction(pool, async (client) => {
      const isNew = await saveRow(client, sha256);
      if (isNew) await requireFreeStorage(dependencies, client, companyId);
      await publishFile(key);
      if (isNew) await recordUpload(dependencies, client, companyId, byteCount);
    }),
  );
}

export async function storeJpeg(dependencies, file, saveRow) {
  requireJpeg(file.bytes);
  await storeFile(dependencies, file, saveRow);
}

/** Stores an answer's photo. A replay succeeds, and different bytes under a stored id get 409. */
export async function savePhoto(dependencies, { companyId, userId }, { id, storeId, bytes }) {
  const fields = { id, storeId, companyId, byUserId: userId, uploadedAt: dependencies.clock.now() };
  await storeJpeg(dependencies, { companyId, key: getPhotoKey(fields), bytes }, async (client, sha256) => {
    const photo = { sha256, ...fields };
    const isNew = await insertPhoto(client, photo);
    if (!isNew) requireSamePhoto(await renewPhoto(client, photo), photo);
    return isNew;
  });
  return { photoKey: id };
}

/** Returns a stream of the photo's file, or throws 404. */
export async function openPhoto({ mediaStorage }, photo) {
  const stream = await mediaStorage.openFile(getPhotoKey(photo));
  if (!stream) throw new NotFoundError(`The file of photo ${photo.id} is missing from the media directory`);
  return stream;
}

/** Deletes old photos that nothing refers to. A device whose answer is still queued uploads its photo again. */
export function removeUnreferencedPhotos({ pool, clock, mediaStorage }) {
  return runTransaction(pool, async (client) => {
    // An answer that commits during the DELETE must fail it before any file is removed.
    await client.query('SET CONSTRAINTS ALL IMMEDIATE');
    for (const photo of await deleteUnreferencedPhotos(
      client,
      addMilliseconds(clock.now(), -UNREFERENCED_RETENTION_MS),
    )) {
      await mediaStorage.deleteFile(getPhotoKey(photo));
      await mediaStorage.deleteFile(getThumbnailKey(photo));
    }
  });
}
