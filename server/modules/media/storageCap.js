// The operator's cap on each company's files, `maxCompanyStorageBytes`. Without one, nothing is counted.
import { addMilliseconds, DAY_MS } from '@prumo/domain/time';
import { runTransaction } from '../../database/pool.js';
import { UnavailableError } from '../../http/errors.js';
import { enqueueNotices } from '../mail/service.js';
import { buildStorageFullEmail } from './storageEmail.js';
import {
  addUsedBytes,
  getUsedBytes,
  listOwners,
  listUnmeasuredCompanies,
  saveMeasurement,
  updateFullStates,
} from './storageQueries.js';

// Shorter than the job's period, and long enough that a restart does not measure every company again.
const MEASUREMENT_VALIDITY_MS = DAY_MS / 2;

/** Throws 503, so that devices keep their evidence queued, once the company has reached the cap. */
export async function requireFreeStorage({ maxCompanyStorageBytes: maxBytes }, client, companyId) {
  if (maxBytes && (await getUsedBytes(client, companyId)) >= maxBytes) {
    throw new UnavailableError(`Company ${companyId} has reached its storage cap of ${maxBytes} bytes`, 'storage_full');
  }
}

async function notifyOwners(dependencies, client, companyId = null) {
  const maxBytes = dependencies.maxCompanyStorageBytes;
  const changedCompanies = await updateFullStates(client, maxBytes, companyId);
  for (const { id, name: companyName } of changedCompanies.filter((company) => company.isStorageFull)) {
    const recipients = { companyId: id, users: await listOwners(client, id) };
    await enqueueNotices(dependencies, client, recipients, (locale) =>
      buildStorageFullEmail(locale, { companyName, maxBytes }),
    );
  }
}

/** Counts an upload, and notifies the owners if it reaches the cap. Call it last in a transaction: it locks the count. */
export async function recordUpload(dependencies, client, companyId, byteCount) {
  if (!dependencies.maxCompanyStorageBytes) return;
  await addUsedBytes(client, companyId, byteCount);
  await notifyOwners(dependencies, client, companyId);
}

/** Replaces each count with the size on disk, which covers deletions, thumbnails and imported invoices. */
export async function measureCompanyStorage(dependencies) {
  const { pool, clock, mediaStorage, maxCompanyStorageBytes } = dependencies;
  if (maxCompanyStorageBytes) {
    for (const { id } of await listUnmeasuredCompanies(pool, addMilliseconds(clock.now(), -MEASUREMENT_VALIDITY_MS))) {
      await saveMeasurement(pool, id, await mediaStorage.measureDirectory(id), clock.now());
    }
  }
  await runTransaction(pool, (client) => notifyOwners(dependencies, client));
}
