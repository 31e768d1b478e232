// Operations on the files of an account whose session is closed.
import createDatabase, { getDatabaseName } from '../../database/createDatabase';
import { deleteLists } from '../../database/listQueries';
import { deleteAcknowledgedOperations, readOperations } from '../../database/operationQueries';
import { deleteServerRecords, readCheckpoint, writeCheckpoint } from '../../database/recordQueries';
import {
  copySentOperations,
  deleteSentOperations,
  hasSentOperations,
  readSentPhotoKeys,
} from '../../database/sentOperationQueries';
import { getDownloadDirectory } from '../documents/files';
import { definitionsByType } from '../features';
import { getPhotoDirectory, getPhotoPath, getReferencePhotoDirectory, isDiskNearlyFull } from '../photos/files';
import { attachDefinition } from '../queue/defineOperation';
import { deleteExpiredEvidence, filterOwnEvidence, hasDatabaseChanged, requeueEvidence } from '../sync/recovery';

const writeSignedOutCheckpoint = (connection, databaseId) =>
  writeCheckpoint(connection, { databaseId, isSignedOut: true });

async function readQueue(connection) {
  return (await readOperations(connection)).map((operation) => attachDefinition(definitionsByType, operation));
}

async function deleteUnneededPhotos({ photoFiles }, userId, { unsentOperations, sentPhotoKeys }) {
  const getPath = (photoKey) => getPhotoPath(userId, photoKey);
  const unsentPaths = new Set(unsentOperations.flatMap(({ photoKeys }) => photoKeys).map(getPath));
  const storedPaths = await photoFiles.listFiles(getPhotoDirectory(userId));
  const deletablePaths = new Set(storedPaths.filter((path) => !unsentPaths.has(path)));
  const retainedPaths = new Set(sentPhotoKeys.map(getPath).filter((path) => deletablePaths.has(path)));
  for (const path of deletablePaths) {
    if (!retainedPaths.has(path)) await photoFiles.deleteFile(path);
  }
  for (const path of retainedPaths) {
    if (!isDiskNearlyFull(photoFiles)) return;
    await photoFiles.deleteFile(path);
  }
}

async function readContents(connection) {
  return {
    unsentOperations: await readQueue(connection),
    sentPhotoKeys: await readSentPhotoKeys(connection),
    hasEvidence: await hasSentOperations(connection),
    databaseId: (await readCheckpoint(connection))?.databaseId,
  };
}

/**
 * Runs `writeChange(connection)` on the account's SQLite file, and deletes the photos that it no longer needs.
 * Returns what is left: `{unsentOperations, hasEvidence, databaseId}`.
 */
async function changeAccountData(adapters, userId, writeChange) {
  const database = createDatabase(adapters, userId);
  try {
    // On a full disk, `writeChange` needs the space of the photos.
    if (isDiskNearlyFull(adapters.photoFiles)) {
      await deleteUnneededPhotos(adapters, userId, await database.runTransaction(readContents));
    }
    await database.runTransaction(writeChange);
    const contents = await database.runTransaction(readContents);
    await deleteUnneededPhotos(adapters, userId, contents);
    return contents;
  } finally {
    await database.close();
  }
}

/** Deletes what the account downloaded. Its unsent items and drafts stay, and with `keepsEvidence` its uploaded evidence. */
export async function clearDownloadedData({ adapters, correctedClock }, userId, { keepsEvidence }) {
  const contents = await changeAccountData(adapters, userId, async (connection) => {
    const checkpoint = await readCheckpoint(connection);
    await deleteServerRecords(connection);
    await deleteLists(connection);
    if (keepsEvidence) {
      const operations = (await readQueue(connection)).filter(({ status }) => status === 'acknowledged');
      await copySentOperations(connection, filterOwnEvidence(operations, userId), correctedClock.now().toISOString());
      await writeSignedOutCheckpoint(connection, checkpoint?.databaseId);
    } else {
      await deleteSentOperations(connection);
    }
    await deleteAcknowledgedOperations(connection);
  });
  await adapters.photoFiles.deleteDirectory(getDownloadDirectory(userId));
  return contents;
}

/** Queues the evidence that the database may lack, given its status for `previousId`, and deletes the expired rest. */
export function applyDatabaseStatus({ adapters, correctedClock }, userId, { previousId, databaseId, intactUntil }) {
  return changeAccountData(adapters, userId, async (connection) => {
    // The account has signed in and out again since the status was requested.
    if ((await readCheckpoint(connection))?.databaseId !== previousId) return;
    const now = correctedClock.now().toISOString();
    if (hasDatabaseChanged(previousId, databaseId)) await requeueEvidence(connection, intactUntil, now);
    await deleteExpiredEvidence(connection, now);
    await writeSignedOutCheckpoint(connection, databaseId);
  });
}

export async function deleteAccountData({ photoFiles, sqlite }, userId) {
  await Promise.all([
    sqlite.deleteDatabase(getDatabaseName(userId)),
    photoFiles.deleteDirectory(getPhotoDirectory(userId)),
    photoFiles.deleteDirectory(getDownloadDirectory(userId)),
    photoFiles.deleteDirectory(getReferencePhotoDirectory(userId)),
  ]);
}
