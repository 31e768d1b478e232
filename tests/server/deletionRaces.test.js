import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { deleteCompany } from '../../server/modules/accounts/companyDeletion.js';
import { setUpRouteFixture } from '../support/routes/fixture.js';
import { sendRequest } from '../support/routes/requests.js';

const { server, snapshot, callers, samples, home } = await setUpRouteFixture();

const deleteHomeCompany = () => deleteCompany(server, { companyId: home.company.id, userId: callers.owner.user.id });
const deleteHomeStore = () => callers.owner.delete(`/stores/${home.store.id}`);

/**
 * Sends the sample of `route`, and completes `runDeletion` just before the request takes its `connectionNumber`th
 * database connection. Returns the response, or null if the request takes fewer connections.
 */
async function sendDuringDeletion(route, runDeletion, connectionNumber) {
  const connect = server.pool.connect.bind(server.pool);
  let connectionCount = 0;
  mock.method(server.pool, 'connect', async (callback) => {
    connectionCount += 1;
    if (connectionCount === connectionNumber) await runDeletion();
    return connect(callback);
  });
  const response = await sendRequest(callers.owner, route, samples[route]);
  mock.reset();
  await snapshot.restoreRows();
  return connectionCount < connectionNumber ? null : response;
}

// The first connection authenticates the request.
const FIRST_AUTHENTICATED_CONNECTION = 2;

async function listFailedResponses(runDeletion) {
  const descriptions = [];
  for (const route of Object.keys(samples)) {
    for (let connectionNumber = FIRST_AUTHENTICATED_CONNECTION; ; connectionNumber += 1) {
      const response = await sendDuringDeletion(route, runDeletion, connectionNumber);
      if (!response) break;
      const { status, body } = response;
      if (status >= 500 || body === null) descriptions.push(`${route} at connection ${connectionNumber}: ${status}`);
    }
  }
  return descriptions;
}

test('a member change whose company is deleted after its authorization returns 403', async () => {
  const response = await sendDuringDeletion('POST /invites', deleteHomeCompany, FIRST_AUTHENTICATED_CONNECTION);

  assert.deepEqual([response.status, response.body.error.code], [403, 'forbidden']);
});

test('no route returns a 5xx or null when its company is deleted during the request', async () => {
  assert.deepEqual(await listFailedResponses(deleteHomeCompany), []);
});

test('no route returns a 5xx or null when its store is deleted during the request', async () => {
  assert.deepEqual(await listFailedResponses(deleteHomeStore), []);
});
