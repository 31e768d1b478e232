import { after, beforeEach } from 'node:test';
import { TEST_START_TIME } from './team.js';
import { startTestServer } from './testServer.js';

/** Runs a server for the calling node:test file. Each test starts at TEST_START_TIME with no rate limit used. */
export async function setUpTestServer(overrides) {
  const server = await startTestServer(overrides);
  beforeEach(async () => {
    server.clock.setTime(TEST_START_TIME);
    await server.pool.query('DELETE FROM rate_limits');
  });
  after(() => server.stop());
  return server;
}
