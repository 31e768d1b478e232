// Runs a test server for a Jest test file, and stops it when the parent disconnects.
import { readFixture } from './releases.js';
import { startTestServer } from './testServer.js';

async function startServer(fixtureName) {
  if (!fixtureName) return startTestServer();
  // Most processes have no fixture, and skip the time that the migration runner takes to load.
  const { startUpgradedServer } = await import('./upgradedServer.js');
  return startUpgradedServer(readFixture(fixtureName));
}

const server = await startServer(process.argv[2]);
process.once('disconnect', () => server.stop());
process.send({ apiUrl: server.apiUrl });
