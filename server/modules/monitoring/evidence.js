import { idSchema, instantSchema } from '@prumo/domain/validation';
import { buildPage, parseCursor } from '../../database/pagination.js';
import { ForbiddenError } from '../../http/errors.js';
import { readThumbnail } from '../media/thumbnails.js';
import { listStorePhotos, listStoreReadings } from './evidenceQueries.js';

export async function listReadings({ pool }, { store, equipment, template, task, from, to, cursor, limit }) {
  const cursorValues = parseCursor(cursor, [instantSchema, idSchema]);
  const filter = {
    storeId: store,
    equipmentId: equipment,
    templateId: template,
    taskDefId: task,
    from,
    to,
    cursorValues,
    limit,
  };
  return buildPage(await listStoreReadings(pool, filter), limit, (reading) => [reading.answeredAt, reading.id]);
}

/** Returns thumbnails as data URIs, because a device's PDF renderer cannot send the bearer token. */
export async function listThumbnails(dependencies, { store: storeId, photoKeys }) {
  const photos = await listStorePhotos(dependencies.pool, storeId, photoKeys);
  if (photos.length < new Set(photoKeys).size) throw new ForbiddenError(`photoKeys must belong to store ${storeId}`);

  const items = [];
  const missingPhotoKeys = [];
  for (const photo of photos) {
    const bytes = await readThumbnail(dependencies, photo);
    if (bytes) items.push({ photoKey: photo.id, dataUri: `data:image/jpeg;base64,${bytes.toString('base64')}` });
    else missingPhotoKeys.push(photo.id);
  }
  return { items, missingPhotoKeys, nextCursor: null };
}
