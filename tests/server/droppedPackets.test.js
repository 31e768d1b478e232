import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createApiClient } from '../../dev/server/apiClient.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createDeployment, waitUntil } from '../support/productionServer.js';

const PROBE_JOB_SQL = "SELECT FROM graphile_worker.jobs WHERE key = 'probe'";

async function startServerWithDroppedPackets(testContext) {
  const { environment, startServer, queryDatabase } = await createDeployment(testContext);
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  testContext.after(proxy.stop);
  const server = await startServer({ DATABASE_URL: proxy.databaseUrl });
  const getHealthStatus = async () => (await createApiClient(server.apiUrl).send('GET', '/health')).status;
  await waitUntil(async () => (await queryDatabase('SELECT FROM graphile_worker._private_known_crontabs')).rowCount);
  await getHealthStatus();
  proxy.dropPackets();
  return { server, queryDatabase, getHealthStatus };
}

// Each test mostly waits for a query timeout.
describe('when existing database connections silently drop packets', { concurrency: true }, () => {
  test('requests and jobs recover without a restart', async (testContext) => {
    const { queryDatabase, getHealthStatus } = await startServerWithDroppedPackets(testContext);
    await queryDatabase("SELECT graphile_worker.add_job('delete_abandoned_files', job_key => 'probe')");

    assert.equal(await getHealthStatus(), 503);
    assert.ok(await waitUntil(async () => (await getHealthStatus()) === 200));
    assert.ok(await waitUntil(async () => (await queryDatabase(PROBE_JOB_SQL)).rowCount === 0));
  });

  test('SIGTERM ends the process', async (testContext) => {
    const { server } = await startServerWithDroppedPackets(testContext);

    server.child.kill('SIGTERM');

    assert.ok(await waitUntil(() => server.child.exitCode !== null));
  });
});
