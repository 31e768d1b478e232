// Operations on the files of an account whose session is closed.
import createDatabase, { getDatabaseName } from '../../database/createDatabase';
import { clearLists, readListHeaders } from '../../database/listQueries';
import { getPhotoDirectory } from '../checklists/photos';

/** Deletes what the account downloaded. Its unsent items, their photos and its drafts stay. */
export async function clearDownloadedData(adapters, userId) {
  const database = createDatabase(adapters, userId);
  await database.runTransaction(async (connection) => {
    const fetchedHeaders = (await readListHeaders(connection)).filter((header) => header.fetchedAt !== null);
    const listKeys = fetchedHeaders.map((header) => header.listKey);
    await clearLists(connection, listKeys);
  });
  await database.close();
}

export async function deleteAccountData({ photoFiles, sqlite }, userId) {
  await Promise.all([
    sqlite.deleteDatabase(getDatabaseName(userId)),
    photoFiles.deleteDirectory(getPhotoDirectory(userId)),
  ]);
}
