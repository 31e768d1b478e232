import { createApiClient } from '../../../dev/server/apiClient';
import { TEST_START_TIME } from '../../support/team';

/**
 * Runs the real server, on a database of its own, for the calling test file. Each test starts at `startTime`.
 * With `fixtureName`, the server starts from the data of that release fixture.
 */
export function setUpServer({ fixtureName, startTime = TEST_START_TIME } = {}) {
  const { fetch, FormData, Blob, sendServerCommand } = globalThis.nodeHost;
  Object.assign(globalThis, { fetch, FormData, Blob });

  const server = {
    apiUrl: null,
    anonymous: null,
    getTime: async () => (await server.anonymous.get('/dev/clock')).now,
    setTime: (now) => server.anonymous.put('/dev/clock', { now }),
    runJobs: () => server.anonymous.post('/dev/jobs'),
    queryDatabase: (text, values) => sendServerCommand('queryDatabase', { apiUrl: server.apiUrl, text, values }),
    listSentEmails: async () => (await server.anonymous.get('/dev/mail')).items,
  };

  beforeAll(async () => {
    server.apiUrl = await sendServerCommand('startServer', { fixtureName });
    server.anonymous = createApiClient(server.apiUrl);
  });
  beforeEach(() => server.setTime(startTime));
  afterAll(() => sendServerCommand('stopServer', { apiUrl: server.apiUrl }));
  return server;
}
