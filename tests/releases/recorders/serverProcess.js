// Runs the release's test server for recordDevices.js, and stops it when the parent disconnects.
import { startTestServer } from '../../support/testServer.js';

const { apiUrl, databaseName, mediaDirectory, stop } = await startTestServer();
process.once('disconnect', stop);
process.send({ apiUrl, databaseName, mediaDirectory });
