import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { getLocalDate } from '@prumo/domain/time';
import { DEMO_PASSWORD } from '../../dev/demo/accounts.js';
import {
  buildAnswer,
  createSchedule,
  createTemplate,
  finishRun,
  PHOTO_TASK,
  uploadPhoto,
} from '../../dev/demo/checklists.js';
import { createApiClient } from '../../dev/server/apiClient.js';
import { queryServer } from '../../dev/server/databases.js';
import { listConfirmationCodes } from '../support/emailedCodes.js';
import { JPEG } from '../support/photos.js';
import { createDeployment, waitUntil } from '../support/productionServer.js';
import { createTeam } from '../support/team.js';

const CLIENT_COUNT = 6;
const RUNS_PER_CLIENT = 10;

function dropConnections(databaseName) {
  return queryServer(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
}

async function startProduction(testContext) {
  const deployment = await createDeployment(testContext);
  const server = await deployment.startServer();
  const team = await createTeam(server);
  const { owner, staff, company, store } = team;
  await waitUntil(() => deployment.smtp.emails.length === 3);
  const sentEmails = deployment.smtp.emails.map((email) => ({ ...email, to: email.to.text }));
  await owner.post('/me/email/confirm', { code: listConfirmationCodes(sentEmails, owner.user.email)[0] });
  const template = await createTemplate(owner, company.id, { tasks: [PHOTO_TASK], allowUnscheduled: true });

  async function submitRun() {
    const now = new Date();
    const fields = {
      templateId: template.id,
      templateVersion: 1,
      storeId: store.id,
      date: getLocalDate(now, store.timezone),
    };
    const { id } = await staff.post('/runs', { id: crypto.randomUUID(), ...fields });
    const photoKey = await uploadPhoto(staff, store, JPEG);
    await finishRun(staff, id, now, { answers: [buildAnswer(template.tasks[0], now, { photoKey })] });
    return id;
  }

  /** Submits runs from concurrent clients, and calls `injectFault` once ten are acknowledged. */
  async function submitRunsWithFault(injectFault) {
    const runIds = [];
    const errors = [];
    async function runClient() {
      for (let index = 0; index < RUNS_PER_CLIENT; index += 1) {
        await submitRun().then(
          (runId) => runIds.push(runId) === 10 && injectFault(),
          (error) => errors.push(error),
        );
      }
    }
    await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
    return { runIds, errors };
  }

  async function assertRunsAreStored({ apiUrl }, runIds) {
    const reader = createApiClient(apiUrl, owner.token);
    assert.notEqual(runIds.length, 0);
    for (const runId of runIds) {
      const { status, answers } = await reader.get(`/runs/${runId}`);
      assert.equal(status, 'done');
      assert.deepEqual(await reader.get(`/media/${answers[0].photoKey}`), JPEG);
    }
  }

  const sendInvite = () =>
    owner.post('/invites', { companyId: company.id, email: 'nova@example.com', role: 'staff', storeIds: [store.id] });
  return { ...deployment, ...team, server, template, submitRun, submitRunsWithFault, assertRunsAreStored, sendInvite };
}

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
