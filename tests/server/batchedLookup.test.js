import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { signUpUser } from '../../dev/demo/accounts.js';
import { createBatchedLookup } from '../../server/database/batchedLookup.js';
import { runTransaction } from '../../server/database/pool.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();
const { pool } = server;
const findUser = createBatchedLookup('SELECT id, name FROM users WHERE id = lookup.key::uuid');

async function createUserId(name) {
  const { user } = await signUpUser(server.apiUrl, { name });
  return user.id;
}

const renameUser = (client, id, name) => client.query('UPDATE users SET name = $2 WHERE id = $1', [id, name]);

test('concurrent lookups each get the row of their own key, or null', async () => {
  const [anaId, biaId] = [await createUserId('Ana'), await createUserId('Bia')];

  const rows = await Promise.all([biaId, crypto.randomUUID(), anaId, biaId].map((id) => findUser(pool, id)));

  assert.deepEqual(
    rows.map((row) => row && row.name),
    ['Bia', null, 'Ana', 'Bia'],
  );
});

test('concurrent lookups share one query', async (testContext) => {
  const client = { query: testContext.mock.fn((...parameters) => pool.query(...parameters)) };

  await Promise.all([findUser(client, crypto.randomUUID()), findUser(client, crypto.randomUUID())]);

  assert.equal(client.query.mock.callCount(), 1);
});

test('a lookup sees a commit that followed an unfinished lookup of the same key', async () => {
  const id = await createUserId('Ana');
  const pendingResults = [];
  let releaseResults;
  const release = new Promise((resolve) => (releaseResults = resolve));
  function queryWithDelay(...parameters) {
    const result = pool.query(...parameters);
    pendingResults.push(result);
    return release.then(() => result);
  }
  const client = { query: queryWithDelay };
  const earlierLookup = findUser(client, id);
  await setImmediate();
  await pendingResults[0];
  await renameUser(pool, id, 'Ana Paula');

  const laterLookup = findUser(client, id);
  releaseResults();

  assert.deepEqual([(await earlierLookup).name, (await laterLookup).name], ['Ana', 'Ana Paula']);
});

test("only a transaction's own lookup sees its uncommitted write", async () => {
  const id = await createUserId('Ana');

  const rows = await runTransaction(pool, async (client) => {
    await renameUser(client, id, 'Ana Paula');
    return Promise.all([findUser(client, id), findUser(pool, id)]);
  });

  assert.deepEqual(
    rows.map((row) => row.name),
    ['Ana Paula', 'Ana'],
  );
});

test('concurrent requests are each authenticated by their own token', async () => {
  const [ana, bia] = [
    await signUpUser(server.apiUrl, { name: 'Ana' }),
    await signUpUser(server.apiUrl, { name: 'Bia' }),
  ];
  async function getUserName(token) {
    const response = await fetch(`${server.apiUrl}/me`, { headers: { Authorization: `Bearer ${token}` } });
    return response.ok ? (await response.json()).user.name : response.status;
  }

  const names = await Promise.all([bia.token, 'unknown', ana.token, bia.token].map(getUserName));

  assert.deepEqual(names, ['Bia', 401, 'Ana', 'Bia']);
});
