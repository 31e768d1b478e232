import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_CONNECTION_TIMEOUT_MS = 10_000;
const KEEPALIVE_DELAY_MS = 10_000;

// In milliseconds. With the idle timeout, they replace a connection that drops its packets within 22 s.
const QUERY_TIMEOUTS = {
  // The app abandons a request after 10 s.
  statement_timeout: 10_000,
  // Enforced by pg, for when PostgreSQL's own timeout error never arrives.
  query_timeout: 12_000,
  // Releases the locks of a transaction whose client has become unreachable.
  idle_in_transaction_session_timeout: 15_000,
};

const SESSION_OPTIONS = [
  // Queries over many stores exceed PostgreSQL's JIT threshold, and take longer to compile than to run.
  '-c jit=off',
  // Releases the session locks of an unreachable client after 25 s instead of two hours.
  '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3',
];

// pg reports timeouts and dropped connections without a code.
const CONNECTION_FAILURE_MESSAGE = /timeout exceeded|Query read timeout|Connection terminated|not queryable/;

const INVALID_PARAMETER_VALUE = '22023';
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

export const isConnectionFailure = (error) => CONNECTION_FAILURE_MESSAGE.test(error.message);

/** pg keeps a connection open after `query_timeout`, and graphile-worker would return it to the pool for reuse. */
class SelfClosingClient extends pg.Client {
  query(...parameters) {
    const result = super.query(...parameters);
    // With a callback there is no promise. Only pool.query passes one, and it closes the connection on any error.
    result?.catch((error) => isConnectionFailure(error) && this.end());
    return result;
  }
}

/** Makes PostgreSQL end a query whose connection has been closed. Its Windows build rejects the setting. */
async function enableConnectionCheck(client) {
  try {
    await client.query("SET client_connection_check_interval = '250ms'");
  } catch (error) {
    if (error.code !== INVALID_PARAMETER_VALUE) throw error;
  }
}

export function createPool(databaseUrl, logger, { size = DEFAULT_POOL_SIZE, timeouts = QUERY_TIMEOUTS } = {}) {
  const pool = new pg.Pool({
    Client: SelfClosingClient,
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    types: createTypeParsers(),
    options: SESSION_OPTIONS.join(' '),
    onConnect: enableConnectionCheck,
    ...timeouts,
  });
  // Without these listeners a dropped connection is an uncaught exception.
  const logConnectionError = (error) => logger.warn(`PostgreSQL connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Wraps `run(dependencies, …)`, a migration or job whose statements can take minutes, to use a pool of its own. */
export function withoutQueryTimeouts(run) {
  return async (dependencies, ...parameters) => {
    const pool = createPool(dependencies.pool.options.connectionString, dependencies.logger, { timeouts: {} });
    try {
      return await run({ ...dependencies, pool }, ...parameters);
    } finally {
      await pool.end();
    }
  };
}

/** Returns an object with the `query` method of `pool`, whose queries are cancelled when `signal` aborts. */
export function bindPoolToSignal(pool, signal) {
  async function query(...parameters) {
    signal.throwIfAborted();
    const client = await pool.connect();
    const closeConnection = () => client.end();
    signal.addEventListener('abort', closeConnection);
    try {
      signal.throwIfAborted();
      const result = await client.query(...parameters);
      client.release();
      return result;
    } catch (error) {
      client.release(error);
      throw error;
    } finally {
      signal.removeEventListener('abort', closeConnection);
    }
  }
  return { query };
}

/** Runs `callback(client)` in one transaction and returns its result after the commit. */
export async function runTransaction(pool, callback) {
  const client = await pool.connect();
  let shouldClose = false;
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    shouldClose = true;
    if (isConnectionFailure(error)) throw error;
    await client.query('ROLLBACK');
    // Closing the connection, as pool.query does, drops prepared statements whose columns a migration has changed.
    shouldClose = error instanceof pg.DatabaseError;
    throw error;
  } finally {
    client.release(shouldClose);
  }
}

/** Runs `callback(client)` in a read-only transaction, whose statements all read the same snapshot. */
export function runSnapshotTransaction(pool, callback) {
  return runTransaction(pool, async (client) => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return callback(client);
  });
}
