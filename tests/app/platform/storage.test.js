import nativeModules from './nativeModules';
import { createFakeSqlite } from '../../../dev/fakes/sqlite';
import createDatabase from '../../../src/database/createDatabase';
import { preferenceStorage, secureStorage } from '../../../src/platform/keyValueStorage';
import sqlite from '../../../src/platform/sqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('openDatabase asks for a new native connection', async () => {
  const { nativeDatabase } = await sqlite.openDatabase('account-1.db');

  expect(nativeDatabase).toMatchObject({ path: '/files/SQLite/account-1.db', options: { useNewConnection: true } });
});

test('deleteDatabase deletes the file that openDatabase opens', async () => {
  await sqlite.deleteDatabase('account-1.db');

  expect(nativeModules.sqlite.deleteDatabaseAsync).toHaveBeenCalledWith('/files/SQLite/account-1.db');
});

test("an account's database flushes each commit to storage, also on iOS", async () => {
  const database = createDatabase({ sqlite: createFakeSqlite(globalThis.nodeHost.SQL) }, 'user-1');

  const settings = await database.runTransaction(async (connection) => [
    ...(await connection.getAllAsync('PRAGMA synchronous', [])),
    ...(await connection.getAllAsync('PRAGMA fullfsync', [])),
  ]);

  expect(settings).toEqual([{ synchronous: 2 }, { fullfsync: 1 }]);
});

test('secureStorage saves a value that a locked iPhone can read and a backup cannot move', async () => {
  const { setValueWithKeyAsync, AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } = nativeModules.secureStore;

  await secureStorage.setItem('token.5b1f-22', 'token-1');

  expect(setValueWithKeyAsync).toHaveBeenCalledWith('token-1', 'token.5b1f-22', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('secureStorage returns the stored value', async () => {
  nativeModules.secureStore.getValueWithKeyAsync.mockResolvedValue('token-1');

  expect(await secureStorage.getItem('token.5b1f-22')).toBe('token-1');
});

test('secureStorage deletes a value by its key', async () => {
  await secureStorage.removeItem('token.5b1f-22');

  expect(nativeModules.secureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith('token.5b1f-22', expect.anything());
});

test('preferenceStorage returns a saved value', async () => {
  await preferenceStorage.setItem('device', '{"accounts":[]}');

  expect(await preferenceStorage.getItem('device')).toBe('{"accounts":[]}');
});
