// Runs a test server for a Jest test file, and stops it when the parent disconnects.
import { startTestServer } from './testServer.js';

const server = await startTestServer();
process.once('disconnect', () => server.stop());
process.send({ apiUrl: server.apiUrl });
