import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '../../../dev/server/apiClient';
import { TEST_START_TIME } from '../../support/team';

/**
 * Runs the real server, on a database of its own, for the calling test file. Each test starts at `startTime`.
 * With `fixtureName`, the server starts from the data of that release fixture.
 */
export function setUpServer({ fixtureName = '', startTime = TEST_START_TIME } = {}) {
  const { fetch, FormData, Blob } = globalThis.nodeHost;
  Object.assign(globalThis, { fetch, FormData, Blob });

  let serverProcess;
  const server = {
    apiUrl: null,
    anonymous: null,
    getTime: async () => (await server.anonymous.get('/dev/clock')).now,
    setTime: (now) => server.anonymous.put('/dev/clock', { now }),
    runJobs: () => server.anonymous.post('/dev/jobs'),
    listSentEmails: async () => (await server.anonymous.get('/dev/mail')).items,
  };

  beforeAll(async () => {
    serverProcess = fork(require.resolve('../../support/serverProcess.js'), [fixtureName], { execArgv: [] });
    const [message] = await Promise.race([once(serverProcess, 'message'), once(serverProcess, 'exit')]);
    if (!message?.apiUrl) throw new Error(`The test server exited with code ${message}`);
    server.apiUrl = message.apiUrl;
    server.anonymous = createApiClient(server.apiUrl);
  });
  beforeEach(() => server.setTime(startTime));
  afterAll(async () => {
    if (serverProcess.exitCode !== null) return;
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });
  return server;
}
