import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pino from 'pino';
import { startFakePrinterServer } from '../../dev/fakes/printerServer.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { dropDatabase } from '../../dev/server/databases.js';
import { createDevDependencies, runAllJobs } from '../../dev/server/dependencies.js';
import { createDevApp } from '../../dev/server/devApp.js';
import { attachPrinterBridge } from '../../dev/server/printerBridge.js';
import { createPasswordHasher } from '../../server/adapters/passwordHasher.js';
import { prepareMediaStorage } from '../../server/modules/media/volume.js';
import { trackPendingRequests } from './pendingRequests.js';
import { TEST_START_TIME } from './team.js';
import { createMigratedDatabase, generateDatabaseName } from './testDatabase.js';

// Argon2's lowest cost. Most tests sign up three users.
const passwordHasher = createPasswordHasher({ memoryCost: 8, timeCost: 1 });

/**
 * Starts the API on a loopback port with a database of its own. `overrides` replaces dependencies.
 * `createData(databaseName, mediaDirectory)` returns the URL of a migrated database.
 */
export async function startTestServer(overrides = {}, createData = createMigratedDatabase) {
  const databaseName = generateDatabaseName();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'prumo-media-'));
  const databaseUrl = await createData(databaseName, mediaDirectory);
  const logger = pino({ level: 'error' }, process.stderr);
  const dependencies = {
    ...createDevDependencies({ databaseUrl, mediaDirectory, logger }),
    passwordHasher,
    ...overrides,
  };
  dependencies.clock.setTime(TEST_START_TIME);
  await prepareMediaStorage(dependencies);

  const fakePrinter = await startFakePrinterServer();
  const httpServer = createDevApp(dependencies, fakePrinter).listen(0, '127.0.0.1');
  // A client whose event loop was blocked for the default 5 s would send its next request on a closed connection.
  httpServer.keepAliveTimeout = 0;
  const waitForPendingRequests = trackPendingRequests(httpServer);
  await once(httpServer, 'listening');
  attachPrinterBridge(httpServer, fakePrinter);
  const apiUrl = `http://127.0.0.1:${httpServer.address().port}`;

  return {
    ...dependencies,
    dependencies,
    databaseName,
    mediaDirectory,
    apiUrl,
    fakePrinter,
    waitForPendingRequests,
    anonymous: createApiClient(apiUrl),
    runJobs: () => runAllJobs(dependencies),
    runJobsAt(instant) {
      dependencies.clock.setTime(instant);
      return runAllJobs(dependencies);
    },
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      await fakePrinter.stop();
      await waitForPendingRequests();
      await dependencies.pool.end();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
