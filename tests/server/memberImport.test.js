import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import { createCompany, createStore, DEMO_PASSWORD, signInWithCode, signUpUser } from '../../dev/demo/accounts.js';
import { createSchedule, createTemplate } from '../../dev/demo/checklists.js';
import { sendImport } from '../../dev/demo/imports.js';
import { createImportTeam, listCounts, listErrors } from '../support/imports.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const HEADER = 'Nome;E-mail;Função;Lojas';
const TEAM_LINES = [HEADER, 'Bia Rocha;;Equipe;Centro', 'Caio Reis; Caio@Example.com;gerente;Centro, Manaus'];

const server = await setUpTestServer();

async function setUpTeam() {
  const team = await createImportTeam(server, 'members');
  const listMembers = async () => (await team.owner.get(`/members?company=${team.company.id}`)).items;
  return {
    ...team,
    firstReport: await team.importLines(team.owner, TEAM_LINES),
    findMember: async (name) => (await listMembers()).find((member) => member.name === name),
  };
}

// Tests that leave the members unchanged share this team.
const team = await setUpTeam();

test('a row without an e-mail address becomes staff who can sign in by code', async () => {
  const { id } = await team.findMember('Bia Rocha');
  const { code } = await team.owner.post(`/members/${id}/sign-in-code`);

  const { user } = await team.owner.post('/auth/code', { code });

  assert.equal(user.name, 'Bia Rocha');
});

test('a row with an e-mail address becomes an invite', async () => {
  const { status, role, storeIds } = await team.findMember('caio@example.com');

  assert.deepEqual([status, role, storeIds.length], ['invited', 'manager', 2]);
});

test('importing a file again changes no one', async () => {
  assert.deepEqual(listCounts(await team.importLines(team.owner, TEAM_LINES)), [0, 0, 2]);
});

test("a row changes an existing member's stores", async () => {
  const { importLines, findMember, owner, otherStore } = await setUpTeam();

  await importLines(owner, [HEADER, 'bia  rocha;;;Manaus']);

  assert.deepEqual((await findMember('Bia Rocha')).storeIds, [otherStore.id]);
});

test("the schedule of a cook who changes store passes to the store's staff", async () => {
  const { importLines, owner, staff, company, store } = await setUpTeam();
  const assignee = { assigneeId: staff.user.id, assigneeRole: null };
  await createSchedule(owner, await createTemplate(owner, company.id), store, assignee);

  await importLines(owner, [HEADER, `Ana;${staff.user.email};;Manaus`]);

  assert.equal((await owner.get(`/schedules?store=${store.id}`)).items[0].assigneeRole, 'staff');
});

test('a row changes the role of an invite', async () => {
  const { importLines, findMember, owner } = await setUpTeam();

  await importLines(owner, [HEADER, 'Caio;caio@example.com;Auditor;']);

  assert.equal((await findMember('caio@example.com')).role, 'auditor');
});

test('a namesake in another store is added when the file also lists the first', async () => {
  const lines = [...TEAM_LINES, 'Bia Rocha;;Equipe;Manaus'];

  assert.deepEqual(listCounts(await team.importLines(team.owner, lines, { mode: 'preview' })), [1, 0, 2]);
});

test('a cook with the name and store of a listed account is added', async () => {
  const lines = [HEADER, `Ana Souza;${team.staff.user.email};Equipe;Centro`, 'Ana Souza;;Equipe;Centro'];

  assert.deepEqual(listCounts(await team.importLines(team.owner, lines, { mode: 'preview' })), [1, 0, 1]);
});

test("a cook's namesake is invited when the file also lists the cook", async () => {
  const lines = [...TEAM_LINES, 'Bia Rocha;bia@example.com;Equipe;Centro'];

  assert.deepEqual(listCounts(await team.importLines(team.owner, lines, { mode: 'preview' })), [1, 0, 2]);
});

test('a name alone does not change an account that has an e-mail address', async () => {
  const lines = [HEADER, 'Marcos Lima;;Equipe;Manaus'];

  assert.deepEqual(listCounts(await team.importLines(team.owner, lines, { mode: 'preview' })), [1, 0, 0]);
});

test('a store whose name has a comma is found', async () => {
  const { importLines, findMember, owner, company } = await setUpTeam();
  const store = await createStore(owner, company, { name: 'Rua Augusta, 100' });

  await importLines(owner, [HEADER, 'Davi;;;Rua Augusta, 100']);

  assert.deepEqual((await findMember('Davi')).storeIds, [store.id]);
});

test("a manager's file leaves a member's stores out of scope alone", async () => {
  const { importLines, findMember, owner, manager } = await setUpTeam();
  await importLines(owner, [HEADER, 'Bia Rocha;;;Todas']);

  await importLines(manager, [HEADER, 'Bia Rocha;;;Centro']);

  assert.equal((await findMember('Bia Rocha')).storeIds.length, 2);
});

const ERROR_CASES = [
  ['owner', ['Davi;;Chef;Centro'], [2, 'Função', 'unknown_role']],
  ['owner', ['Davi;davi@;Equipe;Centro'], [2, 'E-mail', 'invalid_email']],
  ['owner', ['Davi;;Gerente;Centro'], [2, 'E-mail', 'email_required']],
  ['owner', ['Davi;;Equipe;'], [2, 'Lojas', 'store_required']],
  ['owner', ['Davi;;;Centro', 'davi;;Equipe;Centro'], [3, 'Nome', 'duplicate_person']],
  ['owner', ['Davi;d@example.com;;Centro', 'Duda;D@example.com;;Manaus'], [3, 'E-mail', 'duplicate_person']],
  ['owner', ['Bia Rocha;bia@example.com;Equipe;Centro'], [2, 'E-mail', 'signs_in_by_code']],
  ['manager', ['Davi;d@example.com;Gerente;Centro'], [2, 'Função', 'role_not_allowed']],
  ['manager', ['Caio;caio@example.com;Equipe;Centro'], [2, 'Função', 'role_not_allowed']],
  ['manager', ['Davi;;Equipe;Centro, Manaus'], [2, 'Lojas', 'unknown_store']],
];
for (const [role, lines, expectedError] of ERROR_CASES) {
  test(`the ${role}'s ${lines.join(' and ')} gives ${expectedError[2]}`, async () => {
    assert.deepEqual(listErrors(await team.importLines(team[role], [HEADER, ...lines])), [expectedError]);
  });
}

test("a file cannot change its sender's own role", async () => {
  const { user } = await team.owner.get('/me');

  const report = await team.importLines(team.owner, [HEADER, `Eu;${user.email};Equipe;Centro`]);

  assert.deepEqual(listErrors(report), [[2, 'Função', 'own_access']]);
});

test("the owner's export imports without a change", async () => {
  const report = await team.reimportExport(team.owner);

  assert.deepEqual([listCounts(report), report.errors], [[0, 0, 4], []]);
});

test('the export of people named - and #N/A imports without a change', async () => {
  const { owner, importLines, reimportExport } = await createImportTeam(server, 'members');
  const { items } = await importLines(owner, [HEADER, "'-;;Equipe;Centro", "'#N/A;;Equipe;Centro"]);

  const report = await reimportExport(owner);

  assert.deepEqual([items[0].name, items[1].name], ['-', '#N/A']);
  assert.deepEqual([listCounts(report), report.errors], [[0, 0, 4], []]);
});

test('the export of a member of two stores imports without a change when a third store has both names', async () => {
  const { owner, company, reimportExport } = await setUpTeam();
  await createStore(owner, company, { name: 'Centro, Manaus' });

  assert.deepEqual(listCounts(await reimportExport(owner)), [0, 0, 4]);
});

test("a manager's export lists only the staff of the manager's stores", async () => {
  const rows = await readSheet(await team.downloadExport(team.manager));

  assert.deepEqual(
    rows.map(([name]) => name),
    ['Nome', 'Ana Souza', 'Bia Rocha'],
  );
});

test('a company without a team exports an example that imports', async () => {
  const owner = await signUpUser(server.apiUrl);
  const company = await createCompany(owner);
  await createStore(owner, company);
  const bytes = await owner.get(`/exports/members?company=${company.id}`);

  const { body } = await sendImport(owner, company, bytes, { kind: 'members', mode: 'preview' });

  assert.deepEqual([listCounts(body), body.errors], [[2, 0, 0], []]);
});

test('a row does not promote a member who has only claimed its e-mail address', async () => {
  const { owner, findMember, importLines } = await setUpTeam();
  const { code } = await owner.post(`/members/${(await findMember('Bia Rocha')).id}/sign-in-code`);
  const cook = await signInWithCode(server.apiUrl, code);
  await cook.put('/me/email', { email: 'dora@example.com', password: DEMO_PASSWORD });

  const report = await importLines(owner, [HEADER, 'Dora Luz;dora@example.com;gerente;Centro']);

  assert.deepEqual(listErrors(report), [[2, 'E-mail', 'email_unverified']]);
});
