import assert from 'node:assert/strict';
import { mkdir, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { DEMO_PASSWORD } from '../../dev/demo/accounts.js';
import { uploadPhoto } from '../../dev/demo/checklists.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { queryServer } from '../../dev/server/databases.js';
import { JPEG } from '../support/photos.js';
import { waitUntil } from '../support/productionServer.js';
import { startProduction } from '../support/startProduction.js';

function dropConnections(databaseName) {
  return queryServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
}

test('SIGKILL during uploads loses no acknowledged run or photo', async (testContext) => {
  const { server, startServer, submitRunsWithFault, assertRunsAreStored } = await startProduction(testContext);

  const { runIds } = await submitRunsWithFault(() => server.child.kill('SIGKILL'));

  await assertRunsAreStored(await startServer(), runIds);
});

test('dropped database connections give 503 at worst, and the server recovers', async (testContext) => {
  const { server, databaseName, submitRun, submitRunsWithFault, assertRunsAreStored } =
    await startProduction(testContext);

  const { runIds, errors } = await submitRunsWithFault(() => dropConnections(databaseName));

  assert.deepEqual(
    errors.filter((error) => !error.message.includes('returned 503')),
    [],
  );
  await assertRunsAreStored(server, [...runIds, await submitRun()]);
});

test('a database outage during a job stops neither the server nor its jobs', async (testContext) => {
  const { server, smtp, databaseName, sendInvite } = await startProduction(testContext);
  smtp.onEmail = async () => {
    smtp.onEmail = null;
    await queryServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await dropConnections(databaseName);
  };
  await sendInvite();
  await waitUntil(() => server.output.includes('Failed task'));

  await queryServer(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);

  const { code } = await sendInvite();
  assert.ok(await waitUntil(() => smtp.emails.some(({ text }) => text.includes(code))));
});

test('an emptied media directory gives 503 also after a restart', async (testContext) => {
  const { environment, staff, store, startServer } = await startProduction(testContext);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  await mkdir(environment.MEDIA_DIRECTORY);

  const { apiUrl } = await startServer();

  await assert.rejects(uploadPhoto(createApiClient(apiUrl, staff.token), store, JPEG), /returned 503/);
});

test('an invite made while SMTP is down is delivered when it returns', async (testContext) => {
  const { smtp, sendInvite } = await startProduction(testContext);
  smtp.isAvailable = false;
  const { code } = await sendInvite();
  await waitUntil(() => smtp.rejectedCount > 0);

  smtp.isAvailable = true;

  const email = await waitUntil(() => smtp.emails.find(({ to }) => to.text === 'nova@example.com'));
  assert.ok(email.text.includes(code));
});

test('an e-mail job that a killed process left locked is sent by the next process', async (testContext) => {
  const { server, smtp, sendInvite, queryDatabase, startServer } = await startProduction(testContext);
  smtp.isAvailable = false;
  const { code } = await sendInvite();
  server.child.kill('SIGKILL');
  await server.exited;
  await queryDatabase(
    "UPDATE graphile_worker._private_jobs SET locked_by = 'killed', locked_at = now() - interval '1 hour'",
  );
  smtp.isAvailable = true;

  await startServer();

  assert.ok(await waitUntil(() => smtp.emails.some(({ text }) => text.includes(code))));
});

test('the logs of failures hold no token, password or code', async (testContext) => {
  const { server, environment, smtp, staff, submitRun, sendInvite } = await startProduction(testContext);
  await rm(environment.MEDIA_DIRECTORY, { recursive: true });
  smtp.isAvailable = false;

  await assert.rejects(submitRun());
  const { code } = await sendInvite();
  await waitUntil(() => server.output.includes('was not sent') && server.output.includes('Request failed'));

  assert.deepEqual(
    [staff.token, DEMO_PASSWORD, code].filter((secret) => server.output.includes(secret)),
    [],
  );
});

test('the logs of requests that fail with a password or code in their body hold neither', async (testContext) => {
  const { server, staff, queryDatabase } = await startProduction(testContext);
  const body = { email: staff.user.email, password: DEMO_PASSWORD, code: 'K7QMX2WD' };
  await queryDatabase('DROP TABLE sessions, password_resets CASCADE');

  await assert.rejects(staff.post('/auth/login', body), /returned 500/);
  await assert.rejects(staff.post('/auth/password-reset/confirm', body), /returned 500/);
  await waitUntil(() => server.output.includes('/auth/password-reset/confirm'));

  assert.deepEqual(
    [body.password, body.code].filter((secret) => server.output.includes(secret)),
    [],
  );
});
