import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createStore, signUpUser } from '../../dev/demo/accounts.js';
import { createApp } from '../../server/app.js';
import { readConfig } from '../../server/config.js';
import { createTeam } from '../support/team.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('every route starts with an authorization policy', () => {
  const routes = createApp(server.dependencies).router.stack.flatMap((layer) => layer.route ?? []);

  const hasPolicy = (route) => ['enforcePolicy', 'allowAnonymous'].includes(route.stack[0].name);
  const unprotectedPaths = routes.filter((route) => !hasPolicy(route)).map((route) => route.path);

  assert.ok(routes.length > 0);
  assert.deepEqual(unprotectedPaths, []);
});

test('GET /health returns 200 with the server time', async () => {
  const response = await server.anonymous.send('GET', '/health');

  assert.equal(response.status, 200);
  assert.match(response.headers.get('X-Server-Time'), /^2026-03-02T10:0/);
});

test('a JSON body over 1 MB returns 413', async () => {
  const response = await server.anonymous.send('POST', '/auth/login', { email: 'a'.repeat(1024 * 1024) });

  assert.equal(response.status, 413);
  assert.equal(response.body.error.code, 'too_large');
});

test('a validation error names the field', async () => {
  await assert.rejects(signUpUser(server.apiUrl, { name: 'Ana\0' }), /400.*body\.name: must not contain NUL/);
});

test('concurrent replays of a create store one row', async () => {
  const { owner, company } = await createTeam(server);
  const fields = { id: crypto.randomUUID(), name: 'Pinheiros' };

  await Promise.all(Array.from({ length: 8 }, () => createStore(owner, company, fields)));

  const { items } = await owner.get('/stores');
  assert.equal(items.filter((store) => store.name === 'Pinheiros').length, 1);
});

test("a create with the id of another company's row returns 403", async () => {
  const { owner, company } = await createTeam(server);
  const foreignTeam = await createTeam(server);

  await assert.rejects(createStore(owner, company, { id: foreignTeam.store.id }), /returned 403/);
});

test('nextCursor leads to the rest of a list', async () => {
  const { owner } = await createTeam(server);

  const firstPage = await owner.get('/stores?limit=1');
  const secondPage = await owner.get(`/stores?limit=1&cursor=${firstPage.nextCursor}`);

  assert.deepEqual([firstPage.items[0].name, secondPage.items[0].name].sort(), ['Centro', 'Manaus']);
  assert.equal(secondPage.nextCursor, null);
});

test('a queued e-mail is sent once', async () => {
  const { staff } = await createTeam(server);

  await server.runJobs();
  await server.runJobs();

  assert.equal(server.mailer.sentEmails.filter((email) => email.to === staff.user.email).length, 1);
});

test('readConfig names each missing variable', () => {
  assert.throws(
    () => readConfig({ DATABASE_URL: 'postgres://db' }),
    /MEDIA_DIRECTORY is required; SMTP_URL is required/,
  );
});
