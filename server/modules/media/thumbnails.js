import pLimit from 'p-limit';
import { createCompanyQueues } from '../../http/companyQueues.js';
import { renderThumbnail } from './jpeg.js';
import { getPhotoKey, getThumbnailKey } from './keys.js';

// Rendering occupies one of the four threads that file access and password hashing also use.
const limitRendering = pLimit(1);
// Each company has one photo at a time in that queue, so companies alternate.
const runInCompanyQueue = createCompanyQueues({ taskName: 'thumbnails', maxRunning: 1, maxWaiting: 200 });

async function createThumbnail({ mediaStorage, logger }, photo) {
  const bytes = await mediaStorage.findFile(getPhotoKey(photo));
  if (!bytes) {
    logger.error(`File ${getPhotoKey(photo)} is missing from the media directory`);
    return null;
  }
  return renderThumbnail(bytes).catch((error) => {
    logger.warn(`Photo ${photo.id} cannot be decoded: ${error.message}`);
    return null;
  });
}

/** Returns the photo's thumbnail, which is rendered on first use, or null when the photo is missing or undecodable. */
export async function readThumbnail(dependencies, photo) {
  const { mediaStorage, logger } = dependencies;
  const storedThumbnail = await mediaStorage.findFile(getThumbnailKey(photo));
  if (storedThumbnail) return storedThumbnail;

  const thumbnail = await runInCompanyQueue(photo.companyId, () =>
    limitRendering(createThumbnail, dependencies, photo),
  );
  if (thumbnail) {
    // The stored copy is only a cache, so a full disk must not fail the read.
    await mediaStorage
      .saveFile(getThumbnailKey(photo), thumbnail)
      .catch((error) => logger.error(`The thumbnail of photo ${photo.id} was not stored: ${error.message}`));
  }
  return thumbnail;
}
