import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulateRestart } from '../support/backups.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const fetchStatus = (previousId) => server.anonymous.get(`/sync/database?previousId=${previousId}`);

test('a restart, which is all that shows of a restored disk, changes databaseId and resets a cursor', async () => {
  const { staff } = await createTeam(server);
  const { cursor, databaseId } = await staff.get('/sync');

  await simulateRestart(server);

  const page = await staff.get(`/sync?cursor=${cursor}`);
  assert.deepEqual([page.databaseId === databaseId, page.isReset], [false, true]);
});

test('intactUntil of an earlier id stays at the last minute that the database had that id', async () => {
  const { databaseId } = await server.anonymous.get('/sync/database');
  await server.runJobsAt('2026-03-02T11:00:00Z');
  await server.runJobsAt('2026-03-02T12:00:00Z');

  await simulateRestart(server);
  await server.runJobsAt('2026-03-02T13:00:00Z');

  assert.match((await fetchStatus(databaseId)).intactUntil, /^2026-03-02T12:00/);
});

test('intactUntil is null for an id that the database does not know', async () => {
  assert.equal((await fetchStatus('0123456789abcdef')).intactUntil, null);
});
