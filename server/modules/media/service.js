import { createHash } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import sharp from 'sharp';
import { runTransaction } from '../../database/pool.js';
import { BadRequestError, ConflictError, ForbiddenError } from '../../http/errors.js';
import { deleteUnreferencedPhotos, upsertPhoto } from './queries.js';

const JPEG_START_MARKER = Buffer.from([0xff, 0xd8]);
const JPEG_SCAN_MARKER = Buffer.from([0xff, 0xda]);
const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);
const MAX_PHOTO_PIXELS = 50_000_000;
const THUMBNAIL_EDGE_PX = 240;
const THUMBNAIL_QUALITY = 60;
const UNREFERENCED_RETENTION_MS = 30 * DAY_MS;

// No image is processed twice, so the operation cache would only keep uploads in memory.
sharp.cache(false);

const getPhotoKey = ({ companyId, storeId, id }) => `${companyId}/photos/${storeId}/${id}.jpg`;
const getThumbnailKey = ({ companyId, storeId, id }) => `${companyId}/thumbnails/${storeId}/${id}.jpg`;

async function requireJpeg(bytes) {
  // A truncated file has no end marker after its last scan.
  const isComplete =
    bytes.indexOf(JPEG_START_MARKER) === 0 && bytes.lastIndexOf(JPEG_END_MARKER) > bytes.lastIndexOf(JPEG_SCAN_MARKER);
  if (!isComplete) throw new BadRequestError('invalid_photo', 'file must be a complete JPEG image');
  try {
    await sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS }).metadata();
  } catch (error) {
    throw new BadRequestError('invalid_photo', `file is not a readable JPEG image: ${error.message}`);
  }
}

/** Stores a photo durably. A replay succeeds, and different bytes under a stored id get 409. */
export async function savePhoto({ pool, clock, mediaStorage }, member, { id, storeId, bytes }) {
  await requireJpeg(bytes);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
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

/** Returns the photo's thumbnail, which is rendered and stored on first use. */
export async function readThumbnail({ mediaStorage }, photo) {
  try {
    return await mediaStorage.readFile(getThumbnailKey(photo));
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
  }
  const thumbnail = await sharp(await mediaStorage.readFile(getPhotoKey(photo)), { failOn: 'none', autoOrient: true })
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
  await mediaStorage.saveFile(getThumbnailKey(photo), thumbnail);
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
