import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runTransaction } from '../../server/database/pool.js';
import { handleNestedPage } from '../../server/http/nestedPages.js';
import { countBlockedQueries } from '../support/locks.js';
import { waitUntil } from '../support/productionServer.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const waitForBlockedQueries = (count) => waitUntil(async () => (await countBlockedQueries(server.pool)) === count);

/** Returns the result of `callback`, during which every History query waits for a lock. */
function blockHistory(callback) {
  return runTransaction(server.pool, async (client) => {
    await client.query('LOCK TABLE template_versions');
    return callback();
  });
}

test('a History query ends when its client disconnects', async () => {
  const { owner } = await createTeam(server);
  const disconnection = new AbortController();
  const init = { headers: { Authorization: `Bearer ${owner.token}` }, signal: disconnection.signal };
  const releaseErrors = [];
  server.pool.on('release', (error) => error && releaseErrors.push(error.message));

  await blockHistory(async () => {
    const aborted = assert.rejects(fetch(`${server.apiUrl}/runs`, init), { name: 'AbortError' });
    await waitForBlockedQueries(1);
    disconnection.abort();
    await aborted;
    await waitForBlockedQueries(0);
  });

  assert.deepEqual(releaseErrors, ['Connection terminated']);
});

test("twelve slow History requests of one company leave connections for another company's dashboard", async () => {
  const [busyTeam, otherTeam] = await Promise.all([createTeam(server), createTeam(server)]);
  let historyPages;

  const dashboard = await blockHistory(async () => {
    historyPages = Promise.all(Array.from({ length: 12 }, () => busyTeam.owner.get('/runs')));
    await waitForBlockedQueries(1);
    return otherTeam.owner.get('/dashboard');
  });

  assert.equal(dashboard.stores.length, 2);
  assert.equal((await historyPages).length, 12);
});

test('a company with 100 History requests waiting gets 503 for the next', async () => {
  const { owner } = await createTeam(server);
  let responses;

  await blockHistory(() => {
    responses = Array.from({ length: 102 }, () => owner.send('GET', '/runs'));
    return Promise.race(responses);
  });

  const statuses = (await Promise.all(responses)).map((response) => response.status);
  assert.deepEqual(
    statuses.filter((status) => status !== 200),
    [503],
  );
});

test('a waiting request for counts reads nothing after its client has disconnected', async (testContext) => {
  const readPage = testContext.mock.fn();
  const response = { closed: false };

  const handling = handleNestedPage(readPage)({ member: { companyId: randomUUID() } }, response);
  response.closed = true;
  await handling;

  assert.equal(readPage.mock.callCount(), 0);
});

test("a company's waiting full downloads do not hold up its incremental syncs", async () => {
  const { owner, staff } = await createTeam(server);
  const { cursor } = await staff.get('/sync');
  let fullDownloads;

  const page = await runTransaction(server.pool, async (client) => {
    await client.query('LOCK TABLE alerts');
    fullDownloads = Promise.all(Array.from({ length: 12 }, () => owner.get('/sync')));
    await waitForBlockedQueries(1);
    return staff.get(`/sync?cursor=${cursor}`);
  });

  assert.deepEqual(page.changes, []);
  assert.equal((await fullDownloads).length, 12);
});
