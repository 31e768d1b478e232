import { subtle } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { renderThumbnail, requireJpeg } from './jpeg.js';
import { deleteUnreferencedPhotos, upsertPhoto } from './queries.js';

const UNREFERENCED_RETENTION_MS = 30 * DAY_MS;

const getPhotoKey = ({ companyId, storeId, id }) => `${companyId}/photos/${storeId}/${id}.jpg`;
const getThumbnailKey = ({ companyId, storeId, id }) => `${companyId}/thumbnails/${storeId}/${id}.jpg`;

/** Stores a photo durably. A replay succeeds, and different bytes under a stored id get 409. */
export async function savePhoto({ pool, clock, mediaStorage }, member, { id, storeId, bytes }) {
  requireJpeg(bytes);
  // Unlike createHash, subtle.digest runs outside the main thread.
  const sha256 = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
  // The row comes first: it decides which bytes own the id, and its renewed uploadedAt keeps the cleanup job away.
  const photo = await upsertPhoto(pool, {
    id,
    storeId,
    sha256,
    companyId: member.companyId,
    byUserId: member.userId,
    uploadedAt: clock.now(),
  });
  if (photo.storeId !== storeId) throw new ForbiddenError(`id ${id} belongs to another store`);
  if (photo.sha256 !== sha256) throw new ConflictError('photo_conflict', `Photo ${id} is stored with different bytes`);
  await mediaStorage.saveFile(getPhotoKey(photo), bytes);
  return { photoKey: id };
}

export function readPhoto({ mediaStorage }, photo) {
  return mediaStorage.readFile(getPhotoKey(photo));
}

/** Returns the photo's thumbnail, which is rendered and stored on first use, or null when it cannot be decoded. */
export async function readThumbnail({ mediaStorage, logger }, photo) {
  try {
    return await mediaStorage.readFile(getThumbnailKey(photo));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
  }
  const thumbnail = await renderThumbnail(await mediaStorage.readFile(getPhotoKey(photo))).catch((error) => {
    logger.warn(`Photo ${photo.id} cannot be decoded: ${error.message}`);
    return null;
  });
  if (thumbnail) await mediaStorage.saveFile(getThumbnailKey(photo), thumbnail);
  return thumbnail;
}

/** Deletes old photos that no answer refers to. A phone whose answer is still queued uploads its photo again. */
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
