import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { createWorkerOptions } from './jobQueue.js';
import { withoutQueryTimeouts } from './pool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations, at most `count` of them. Processes that start together wait for each other. */
export const migrateDatabase = withoutQueryTimeouts(async ({ pool, logger }, { count = Infinity } = {}) => {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('prumo_migrations'))");
    await runMigrations(createWorkerOptions({ pool, logger }));
    await runSqlMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      count,
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
});
