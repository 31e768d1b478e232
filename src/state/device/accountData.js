// Operations on the files of an account whose session is closed.
import createDatabase, { getDatabaseName } from '../../database/createDatabase';
import { deleteLists } from '../../database/listQueries';
import { deleteAcknowledgedOperations } from '../../database/operationQueries';
import { deleteServerRecords } from '../../database/recordQueries';
import { getDownloadDirectory } from '../documents/files';
import { getPhotoDirectory, getReferencePhotoDirectory } from '../photos/files';

/** Deletes what the account downloaded. Its unsent items, their photos and its drafts stay. */
export async function clearDownloadedData(adapters, userId) {
  const database = createDatabase(adapters, userId);
  await database.runTransaction(async (connection) => {
    await deleteServerRecords(connection);
    await deleteLists(connection);
    await deleteAcknowledgedOperations(connection);
  });
  await database.close();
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
