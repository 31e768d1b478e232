// Tells the media volume from the empty mount point that is left when it is not mounted.
import { enqueueJob } from '../../database/jobQueue.js';
import { runTransaction } from '../../database/pool.js';
import { insertRow, queryRow, queryRows } from '../../database/rows.js';
import { getPhotoKey } from './keys.js';

const SAMPLE_SIZE = 20;

async function listSampleKeys(pool) {
  const photos = await queryRows(pool, 'SELECT id, company_id, store_id FROM photos ORDER BY id LIMIT $1', [
    SAMPLE_SIZE,
  ]);
  const invoices = await queryRows(pool, 'SELECT xml_key FROM invoices WHERE xml_key IS NOT NULL LIMIT $1', [
    SAMPLE_SIZE,
  ]);
  return [...photos.map(getPhotoKey), ...invoices.map((invoice) => invoice.xmlKey)];
}

/** The directory is the volume if it has at least half of a sample of the stored files, or else on the first start. */
async function isExpectedVolume({ pool, mediaStorage }) {
  const keys = await listSampleKeys(pool);
  if (keys.length === 0) return !(await queryRow(pool, 'SELECT FROM media_volume'));
  const foundCount = (await Promise.all(keys.map(mediaStorage.hasFile))).filter(Boolean).length;
  return foundCount >= keys.length / 2;
}

function recordInitialization(pool) {
  return runTransaction(pool, async (client) => {
    const isFirst = await insertRow(client, 'media_volume', { isInitialized: true });
    if (isFirst) await enqueueJob(client, 'delete_unstaged_temporary_files', {});
  });
}

/** Makes the media directory writable if it is this database's volume, and otherwise logs why uploads get 503. */
export async function prepareMediaStorage(dependencies) {
  const { pool, mediaStorage, logger } = dependencies;
  try {
    if (!(await mediaStorage.isAvailable())) {
      if (!(await isExpectedVolume(dependencies))) throw new Error('its volume is not mounted, or its files are gone');
      await mediaStorage.initialize();
    }
    await recordInitialization(pool);
  } catch (error) {
    logger.error(`MEDIA_DIRECTORY could not be prepared: ${error.message}`);
  }
}

/** Releases up to 1.1.0 wrote each temporary file beside its target. */
export async function deleteUnstagedTemporaryFiles({ pool, mediaStorage }) {
  for (const { id } of await queryRows(pool, 'SELECT id FROM companies')) await mediaStorage.deleteTemporaryFiles(id);
}
