import pg from 'pg';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const DATE_ARRAY_OID = 1182;
const TEXT_ARRAY_OID = 1009;

/** Parses columns into the API's own types: dates and instants as ISO strings, bigint and numeric as numbers. */
function createTypeParsers() {
  const { builtins, getTypeParser } = pg.types;
  const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
  const types = new pg.TypeOverrides();
  types.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
  types.setTypeParser(builtins.DATE, String);
  types.setTypeParser(DATE_ARRAY_OID, getTypeParser(TEXT_ARRAY_OID));
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.NUMERIC, Number);
  return types;
}

export function createPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
    // Queries over many stores exceed PostgreSQL's JIT threshold, and take longer to compile than to run.
    options: '-c jit=off',
  });
  // Without these listeners a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Runs `callback(client)` in one transaction and returns its result after the commit. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let hasDatabaseError = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    hasDatabaseError = error instanceof pg.DatabaseError;
    await client.query('ROLLBACK');
    throw error;
  } finally {
    // Closing the connection, as pool.query does, drops prepared statements whose columns a migration has changed.
    client.release(hasDatabaseError);
  }
}
