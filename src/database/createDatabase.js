import AppError from '../utils/AppError';
import { migrateDatabase } from './migrations';

export function getDatabaseName(userId) {
  return `account-${userId}.db`;
}

/** Tells whether a transaction failed with SQLITE_FULL, which expo-sqlite reports only in the message. */
export const isDiskFullError = (error) => error.message.includes('database or disk is full');

/** Gives serialized, transactional access to one account's SQLite file. */
export default function createDatabase({ sqlite, crashReporter }, userId) {
  let connection = null;
  let isClosed = false;
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation) {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function openConnection(lockingMode) {
    connection = await sqlite.openDatabase(getDatabaseName(userId));
    // With synchronous = FULL a commit survives the battery running out. On iOS only fullfsync reaches storage.
    await connection.execAsync(
      `PRAGMA locking_mode = ${lockingMode}; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON;`,
    );
    await migrateDatabase(connection, userId);
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.closeAsync().catch(crashReporter.recordError);
  }

  async function ensureConnection() {
    try {
      if (!connection) await openConnection('NORMAL');
    } catch {
      // On a full disk SQLite cannot create the WAL index file, which only EXCLUSIVE does without. It is not the
      // default, because a handle that Android invalidated would keep its lock.
      await closeConnection();
      await openConnection('EXCLUSIVE');
    }
  }

  async function executeTransaction(callback) {
    if (isClosed) throw new AppError('unauthorized', 'The database is closed because its account signed out');
    try {
      await ensureConnection();
      await connection.execAsync('BEGIN');
      const result = await callback(connection);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // Closing rolls the transaction back. The next one reconnects, which recovers a handle that Android invalidated.
      await closeConnection();
      crashReporter.recordError(error);
      throw new AppError('storage_failed', `SQLite transaction failed: ${error.message}`);
    }
  }

  return {
    /** Runs `callback(connection)` in one transaction, after all earlier ones. */
    runTransaction: (callback) => enqueueOperation(() => executeTransaction(callback)),
    close: () =>
      enqueueOperation(() => {
        isClosed = true;
        return closeConnection();
      }),
  };
}
