// Operations on the files of an account whose session is closed.
import createDatabase, { getDatabaseName } from '../../database/createDatabase';
import { deleteLists } from '../../database/listQueries';
import { deleteAcknowledgedOperations, readOperations } from '../../database/operationQueries';
import { deleteServerRecords } from '../../database/recordQueries';
import { deleteSentOperations } from '../../database/sentOperationQueries';
import { getDownloadDirectory } from '../documents/files';
import { definitionsByType } from '../features';
import { getPhotoDirectory, getPhotoPath, getReferencePhotoDirectory } from '../photos/files';

async function deleteUploadedPhotos({ photoFiles }, userId, unsentOperations) {
  const photoKeys = unsentOperations.flatMap(({ type, payload }) => definitionsByType.get(type).listPhotoKeys(payload));
  const unsentPaths = new Set(photoKeys.map((photoKey) => getPhotoPath(userId, photoKey)));
  for (const path of await photoFiles.listFiles(getPhotoDirectory(userId))) {
    if (!unsentPaths.has(path)) await photoFiles.deleteFile(path);
  }
}

/** Deletes what the account downloaded or has uploaded. Its unsent items, their photos and its drafts stay. */
export async function clearDownloadedData(adapters, userId) {
  const database = createDatabase(adapters, userId);
  const unsentOperations = await database.runTransaction(async (connection) => {
    await deleteServerRecords(connection);
    await deleteLists(connection);
    await deleteAcknowledgedOperations(connection);
    await deleteSentOperations(connection);
    return readOperations(connection);
  });
  await database.close();
  await deleteUploadedPhotos(adapters, userId, unsentOperations);
  await adapters.photoFiles.deleteDirectory(getDownloadDirectory(userId));
}

export async function deleteAccountData({ photoFiles, sqlite }, userId) {
  await Promise.all([
    sqlite.deleteDatabase(getDatabaseName(userId)),
    photoFiles.deleteDirectory(getPhotoDirectory(userId)),
    photoFiles.deleteDirectory(getDownloadDirectory(userId)),
    photoFiles.deleteDirectory(getReferencePhotoDirectory(userId)),
  ]);
}
