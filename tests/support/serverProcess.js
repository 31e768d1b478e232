// Runs the test servers of one Jest worker. Each message is a command, which gets one reply.
import { deletePhotoFiles, dropBackup, restoreBackup, saveBackup, simulateRestart } from './backups.js';
import { readFixture } from './releases.js';
import { startTestServer } from './testServer.js';

const serversByApiUrl = new Map();

async function createServer(fixtureName) {
  if (!fixtureName) return startTestServer();
  // Most processes load no fixture, and skip the time that the migration runner takes to load.
  const { startUpgradedServer } = await import('./upgradedServer.js');
  return startUpgradedServer(readFixture(fixtureName));
}

const COMMANDS = {
  async startServer({ fixtureName }) {
    const server = await createServer(fixtureName);
    serversByApiUrl.set(server.apiUrl, server);
    return server.apiUrl;
  },
  async stopServer({ apiUrl }) {
    const server = serversByApiUrl.get(apiUrl);
    serversByApiUrl.delete(apiUrl);
    await server?.stop();
  },
  saveBackup: ({ apiUrl }) => saveBackup(serversByApiUrl.get(apiUrl)),
  restoreBackup: ({ apiUrl }) => restoreBackup(serversByApiUrl.get(apiUrl)),
  simulateRestart: ({ apiUrl }) => simulateRestart(serversByApiUrl.get(apiUrl)),
  deletePhotoFiles: ({ apiUrl }) => deletePhotoFiles(serversByApiUrl.get(apiUrl)),
  dropBackup: ({ apiUrl }) => dropBackup(serversByApiUrl.get(apiUrl)),
  queryDatabase: async ({ apiUrl, text, values }) => (await serversByApiUrl.get(apiUrl).pool.query(text, values)).rows,
};

process.on('message', async ({ commandName, parameters }) => {
  process.send({ result: await COMMANDS[commandName](parameters) });
});
// After an interrupted run, this drops the remaining databases.
process.once('disconnect', () => serversByApiUrl.forEach((server) => server.stop()));
