import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import pino from 'pino';
import { ensureDatabase } from '../../dev/server/databases.js';
import { migrateDatabase } from '../../server/database/migrate.js';
import { createPool } from '../../server/database/pool.js';
import { startTestServer } from './testServer.js';

async function createUpgradedDatabase(databaseName, databaseSql) {
  const databaseUrl = await ensureDatabase(databaseName);
  // The dump clears search_path, so it gets a connection of its own.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(databaseSql).finally(() => client.end());

  const logger = pino({ level: 'error' }, process.stderr);
  const pool = createPool(databaseUrl, logger);
  await migrateDatabase({ pool, logger }).finally(() => pool.end());
  return databaseUrl;
}

async function writeMediaFiles(mediaDirectory, mediaFiles) {
  for (const [key, base64] of Object.entries(mediaFiles)) {
    const filePath = path.join(mediaDirectory, key);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, base64, 'base64');
  }
}

/** Starts the current server on the database and media directory of a release's fixture. */
export function startUpgradedServer({ databaseSql, mediaFiles }) {
  return startTestServer({}, async (databaseName, mediaDirectory) => {
    await writeMediaFiles(mediaDirectory, mediaFiles);
    return createUpgradedDatabase(databaseName, databaseSql);
  });
}
