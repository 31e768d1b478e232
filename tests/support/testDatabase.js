// Each test database is a copy of a template, which is migrated once for each distinct set of migrations.
import { hash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import pino from 'pino';
import { connectToServer, dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/server/databases.js';
import { createPool } from '../../server/database/pool.js';

const MIGRATIONS_URL = new URL('../../server/migrations/', import.meta.url);
// graphile-worker has migrations of its own.
const WORKER_MANIFEST_URL = new URL(import.meta.resolve('graphile-worker/package.json'));
const TEMPLATE_PREFIX = 'prumo_template_';
const MAX_TEMPLATE_COUNT = 12;

export function generateDatabaseName() {
  return `prumo_test_${randomUUID().replaceAll('-', '')}`;
}

/** `roleName` is part of the key because a copy's tables belong to the role that migrated the template. */
function computeTemplateName(roleName) {
  const fileNames = readdirSync(MIGRATIONS_URL).sort();
  const fileUrls = [WORKER_MANIFEST_URL, ...fileNames.map((fileName) => new URL(fileName, MIGRATIONS_URL))];
  const contents = fileUrls.map((fileUrl) => readFileSync(fileUrl, 'utf8'));
  return TEMPLATE_PREFIX + hash('sha256', JSON.stringify([roleName, fileNames, contents])).slice(0, 16);
}

/** Lists the current role's templates, newest first. */
async function listTemplateNames(client) {
  const { rows } = await client.query(
    `SELECT datname FROM pg_database
     WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user ORDER BY oid DESC`,
    [TEMPLATE_PREFIX],
  );
  return rows.map((row) => row.datname);
}

/** The database gets `templateName` last, so that a failed or killed migration leaves no template. */
async function createTemplate(client, templateName) {
  // Most processes find their template, and skip the time that the migration runner takes to load.
  const { migrateDatabase } = await import('../../server/database/migrate.js');
  const temporaryName = `${templateName}_incomplete`;
  await dropDatabase(temporaryName);
  const logger = pino({ level: 'error' }, process.stderr);
  const pool = createPool(await ensureDatabase(temporaryName), logger);
  await migrateDatabase({ pool, logger }).finally(() => pool.end());
  await client.query(`ALTER DATABASE ${temporaryName} RENAME TO ${templateName}`);
}

/** Creates `databaseName` with every migration applied, and returns its URL. */
export async function createMigratedDatabase(databaseName) {
  const client = await connectToServer();
  try {
    // The lock serializes every checkout that uses this PostgreSQL server. Closing the connection releases it.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
    const templateName = computeTemplateName(client.user);
    const existingNames = await listTemplateNames(client);
    if (!existingNames.includes(templateName)) {
      for (const oldName of existingNames.slice(MAX_TEMPLATE_COUNT - 1)) await dropDatabase(oldName);
      await createTemplate(client, templateName);
    }
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    // No test crashes PostgreSQL, so a commit need not wait for the disk.
    await client.query(`ALTER DATABASE ${databaseName} SET synchronous_commit = off`);
  } finally {
    await client.end();
  }
  return getDatabaseUrl(databaseName);
}
