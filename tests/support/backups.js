import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase, queryServer } from '../../dev/server/databases.js';

const getBackupName = (databaseName) => `${databaseName}_backup`;

async function closeConnections({ pool, waitForPendingRequests }) {
  await waitForPendingRequests();
  const clients = await Promise.all(Array.from({ length: pool.totalCount }, () => pool.connect()));
  for (const client of clients) client.release(true);
}

/** Copies the database of a test `server` that receives no new request. */
export async function saveBackup(server) {
  const { databaseName } = server;
  await closeConnections(server);
  await queryServer(`CREATE DATABASE ${getBackupName(databaseName)} TEMPLATE ${databaseName}`);
}

/** Replaces the database of `server` with the copy that `saveBackup` made. */
export async function restoreBackup(server) {
  const { databaseName } = server;
  await closeConnections(server);
  await dropDatabase(databaseName);
  await queryServer(`ALTER DATABASE ${getBackupName(databaseName)} RENAME TO ${databaseName}`);
}

/** Shadows `pg_postmaster_start_time()` in the database of `server`, because a test cannot restart PostgreSQL. */
export async function simulateRestart(server) {
  await server.pool.query(`
    CREATE OR REPLACE FUNCTION public.pg_postmaster_start_time() RETURNS timestamptz
      RETURN '${new Date().toISOString()}'::timestamptz;
    ALTER DATABASE ${server.databaseName} SET search_path = public, pg_catalog`);
  await closeConnections(server);
}

/** Makes the media directory of `server` a copy from before its first photo. */
export async function deletePhotoFiles({ mediaDirectory }) {
  const photoPaths = (await readdir(mediaDirectory, { recursive: true })).filter((name) => name.endsWith('.jpg'));
  await Promise.all(photoPaths.map((photoPath) => rm(path.join(mediaDirectory, photoPath))));
}

export const dropBackup = ({ databaseName }) => dropDatabase(getBackupName(databaseName));
