// These tests use the demo data because it has rows from every feature.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { createCompany, DEMO_PASSWORD, signUpUser } from '../../dev/demo/accounts.js';
import { loadDemoData } from '../../dev/demo/index.js';
import { listTablesContaining } from '../support/databaseScan.js';
import { startTestServer } from '../support/testServer.js';

async function startDemoServer(context) {
  const server = await startTestServer();
  context.after(() => server.stop());
  return { server, ...(await loadDemoData(server)) };
}

test("after account deletions, no table of any schema holds those people's names or e-mail addresses", async (context) => {
  const { server, owner, manager, stores, staffByStoreId } = await startDemoServer(context);
  const [staff, successor] = stores.map((store) => staffByStoreId[store.id]);
  await owner.put(`/members/${successor.member.id}`, { role: 'owner', storeIds: [] });
  const foreignOwner = await signUpUser(server.apiUrl, { name: 'Rui Costa' });
  const foreignInvite = { companyId: (await createCompany(foreignOwner)).id, role: 'owner', storeIds: [] };
  await foreignOwner.post('/invites', { ...foreignInvite, email: staff.user.email });
  await server.anonymous.post('/auth/password-reset', { email: staff.user.email });
  const people = [staff, manager, owner];
  const personalTexts = people.flatMap(({ user }) => [user.name, user.email]);
  assert.deepEqual(await listTablesContaining(server, personalTexts), [
    'public.members',
    'public.outgoing_emails',
    'public.users',
  ]);

  for (const person of people) await person.delete('/me', { password: DEMO_PASSWORD });

  assert.deepEqual(await listTablesContaining(server, personalTexts), []);
});

test('7 days after a company deletion, no row or media file of the company is left', async (context) => {
  const { server, owner, company, stores } = await startDemoServer(context);
  await owner.put(`/stores/${stores[0].id}`, { name: 'Lapa', writeId: randomUUID() });

  await owner.delete(`/companies/${company.id}`, { password: DEMO_PASSWORD });
  await server.runJobsAt('2026-03-09T11:00:00Z');

  assert.deepEqual(await listTablesContaining(server, [company.id, company.name, ...stores.map(({ id }) => id)]), []);
  assert.deepEqual(await readdir(server.mediaDirectory, { recursive: true }), ['staging']);
});
