import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { DEMO_PASSWORD } from '../../dev/demo/accounts.js';
import { createSchedule, uploadPhoto } from '../../dev/demo/checklists.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { JPEG } from '../support/photos.js';
import { createDeployment, waitUntil } from '../support/productionServer.js';
import { startProduction } from '../support/startProduction.js';

test('the server exits and names a missing configuration value', async (testContext) => {
  const server = (await createDeployment(testContext)).spawnServer({ MAIL_FROM: '' });

  const [exitCode] = await server.exited;

  assert.equal(exitCode, 1);
  assert.match(server.output, /MAIL_FROM is required/);
});

test('the production server loads no module from dev/, tests/ or bench/', async (testContext) => {
  const { spawnServer, temporaryDirectory } = await createDeployment(testContext);
  const rootUrl = new URL('../../', import.meta.url).href;

  // The missing value ends the process after its imports, and V8's coverage report lists each loaded script.
  await spawnServer({ MAIL_FROM: '', NODE_V8_COVERAGE: temporaryDirectory }).exited;

  const [reportName] = await readdir(temporaryDirectory);
  const { result: scripts } = JSON.parse(await readFile(path.join(temporaryDirectory, reportName)));
  const directoryNames = scripts
    .filter(({ url }) => url.startsWith(rootUrl))
    .map(({ url }) => url.slice(rootUrl.length).split('/')[0]);
  assert.deepEqual(new Set(directoryNames), new Set(['server', 'domain', 'node_modules']));
});

test("behind a loopback proxy, one client's wrong passwords do not block another client", async (testContext) => {
  const { server, staff } = await startProduction(testContext);
  async function sendLogin(clientAddress, password) {
    const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress };
    const body = JSON.stringify({ email: staff.user.email, password });
    return (await fetch(`${server.apiUrl}/auth/login`, { method: 'POST', headers, body })).status;
  }

  for (let index = 0; index < 10; index += 1) await sendLogin('192.0.2.1', 'wrong-password');

  assert.deepEqual(
    [await sendLogin('192.0.2.1', DEMO_PASSWORD), await sendLogin('192.0.2.2', DEMO_PASSWORD)],
    [429, 200],
  );
});

test('two processes that start after downtime create each run once', async (testContext) => {
  const { owner, store, template, queryDatabase, startServer } = await startProduction(testContext);
  await createSchedule(owner, template, store, { startTime: '00:00', dueTime: '00:00' });
  await queryDatabase(`UPDATE schedules SET saved_at = saved_at - interval '3 days',
    next_run_at = next_run_at - interval '3 days', next_run_date = next_run_date - 3`);

  await Promise.all([startServer(), startServer()]);

  await waitUntil(async () => (await queryDatabase('SELECT FROM runs')).rowCount >= 3);
  await waitUntil(async () => (await queryDatabase('SELECT FROM graphile_worker.jobs')).rowCount === 0);
  assert.equal((await owner.get('/runs?from=2020-01-01')).items.length, 3);
});

test('two processes notify a manager of a late run once', async (testContext) => {
  const { owner, manager, store, template, queryDatabase, startServer } = await startProduction(testContext);
  await createSchedule(owner, template, store, { startTime: '00:00', dueTime: '00:00' });
  await queryDatabase("UPDATE runs SET due_at = now() - interval '1 minute'");

  await Promise.all([startServer(), startServer()]);

  await waitUntil(async () => (await queryDatabase('SELECT FROM notifications')).rowCount > 0);
  await waitUntil(async () => (await queryDatabase('SELECT FROM graphile_worker.jobs')).rowCount === 0);
  assert.equal((await manager.get('/notifications')).items.length, 1);
});

test('two processes that start on an empty database both migrate and serve', async (testContext) => {
  const { startServer } = await createDeployment(testContext);

  const servers = await Promise.all([startServer(), startServer()]);

  for (const { apiUrl } of servers) assert.deepEqual(await createApiClient(apiUrl).get('/health'), { status: 'ok' });
});

test('SIGTERM finishes a request in flight and exits with 0', async (testContext) => {
  const { server, staff } = await startProduction(testContext);
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const request = http.request(`${server.apiUrl}/auth/login`, { method: 'POST', headers, agent: false });
  await once(request, 'continue');

  server.child.kill('SIGTERM');
  await waitUntil(() => server.output.includes('Stopping'));
  request.end(JSON.stringify({ email: staff.user.email, password: DEMO_PASSWORD }));

  const [response] = await once(request, 'response');
  assert.equal(response.resume().statusCode, 200);
  assert.deepEqual(await server.exited, [0, null]);
});

test('the documented backup restores into an empty server with its photos', async (testContext) => {
  const source = await startProduction(testContext);
  const target = await createDeployment(testContext);
  const runId = await source.submitRun();
  const manual = await readFile(new URL('../../docs/deployment.md', import.meta.url), 'utf8');

  function runDocumentedCommands(heading, { environment }) {
    const [, commands] = manual.match(new RegExp(`## ${heading}\n.*?\`\`\`sh\n(.*?)\`\`\``, 's'));
    const options = { cwd: source.temporaryDirectory, env: { ...process.env, ...environment } };
    return promisify(execFile)('sh', ['-ec', commands], options);
  }
  await runDocumentedCommands('Backup', source);
  await runDocumentedCommands('Restore', target);

  const server = await target.startServer();

  await source.assertRunsAreStored(server, [runId]);
  await assert.doesNotReject(uploadPhoto(createApiClient(server.apiUrl, source.staff.token), source.store, JPEG));
});
