import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export default {
  // Without useNewConnection, reopening returns the cached handle, also after Android has invalidated it.
  openDatabase: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
