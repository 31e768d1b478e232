import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getServerUrl());
  url.pathname = databaseName;
  return url.href;
}

function getServerUrl() {
  return process.env.DATABASE_URL ?? `postgres://${process.env.PGUSER ?? userInfo().username}@localhost:5432/postgres`;
}

/** Returns a client that is connected to the maintenance database. */
export async function connectToServer() {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port',
    );
  }
  return client;
}

/** Runs a statement on the maintenance database. */
export async function queryServer(text, values) {
  const client = await connectToServer();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` unless it exists, and returns its URL. */
export async function ensureDatabase(databaseName) {
  const { rowCount } = await queryServer('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  if (rowCount === 0) {
    await queryServer(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
  await queryServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
