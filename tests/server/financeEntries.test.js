import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createStore } from '../../dev/demo/accounts.js';
import { createEntry } from '../../dev/demo/finance.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();
const team = await createTeam(server);
const otherTeam = await createTeam(server);
const { owner, company } = team;
let store;

beforeEach(async () => {
  store = await createStore(owner, company);
});

const listEntries = async (query = '') => (await owner.get(`/finance/entries?store=${store.id}${query}`)).items;
const sendEdit = (entry, fields) => owner.send('PUT', `/finance/entries/${entry.id}`, { ...entry, ...fields });

test('POST /finance/entries returns the stored entry', async () => {
  const id = randomUUID();

  assert.deepEqual(await createEntry(owner, store, { id }), {
    id,
    storeId: store.id,
    storeName: 'Centro',
    kind: 'payable',
    category: 'Aluguel',
    description: 'Aluguel do salão',
    amountCents: 50_000,
    dueDate: '2026-03-10',
    paidAt: null,
    status: 'open',
    invoiceId: null,
    isInvoiceCancelled: false,
    installmentNotice: null,
    version: 1,
  });
});

test('concurrent replays of POST /finance/entries store one entry', async () => {
  const id = randomUUID();

  await Promise.all(Array.from({ length: 6 }, () => createEntry(owner, store, { id })));

  assert.equal((await listEntries()).length, 1);
});

for (const [fieldName, value] of [
  ['amountCents', 0],
  ['amountCents', -100],
  ['amountCents', 10.5],
  ['amountCents', '500'],
  ['amountCents', 1e15],
  ['dueDate', '2026-02-30'],
  ['paidAt', '2026-03-02T10:00:00Z'],
  ['kind', 'transfer'],
  ['category', '  '],
  ['description', 'Aluguel\0'],
]) {
  test(`POST /finance/entries returns 400 when ${fieldName} is ${JSON.stringify(value)}`, async () => {
    await assert.rejects(createEntry(owner, store, { [fieldName]: value }), new RegExp(`400.*body\\.${fieldName}`));
  });
}

test("an entry becomes overdue at midnight in its store's time zone", async () => {
  const manausStore = await createStore(owner, company, { timezone: 'America/Manaus' });
  server.clock.setTime('2026-03-03T03:30:00Z');

  const saoPauloEntry = await createEntry(owner, store, { dueDate: '2026-03-02' });
  const manausEntry = await createEntry(owner, manausStore, { dueDate: '2026-03-02' });

  assert.deepEqual([saoPauloEntry.status, manausEntry.status], ['overdue', 'open']);
});

test('a category takes the spelling that the store already uses', async () => {
  await createEntry(owner, store, { category: 'Água e luz' });

  const entry = await createEntry(owner, store, { category: 'agua  E luz ' });

  assert.equal(entry.category, 'Água e luz');
});

test("an edit can respell the category of the category's only entry", async () => {
  const entry = await createEntry(owner, store, { category: 'gas' });

  const response = await sendEdit(entry, { category: 'Gás' });

  assert.equal(response.body.category, 'Gás');
});

test("GET /finance/categories lists the store's own categories once, most used first", async () => {
  await createEntry(owner, team.otherStore, { category: 'Barco' });
  for (const category of ['Aluguel', 'Música', 'musica ']) await createEntry(owner, store, { category });

  const { items } = await owner.get(`/finance/categories?store=${store.id}`);

  assert.deepEqual(items, [
    { id: 'payable:musica', kind: 'payable', name: 'Música' },
    { id: 'payable:aluguel', kind: 'payable', name: 'Aluguel' },
  ]);
});

test('setting paidAt marks an overdue entry as paid', async () => {
  const entry = await createEntry(owner, store, { dueDate: '2026-02-10' });

  const response = await sendEdit(entry, { paidAt: '2026-03-01' });

  assert.equal(response.body.status, 'paid');
});

test('clearing paidAt undoes a payment', async () => {
  const entry = await createEntry(owner, store, { dueDate: '2026-02-10', paidAt: '2026-03-01' });

  const response = await sendEdit(entry, { paidAt: null });

  assert.equal(response.body.status, 'overdue');
});

test('an edit with a stale baseVersion returns 409 and changes nothing', async () => {
  const entry = await createEntry(owner, store);
  await sendEdit(entry, { amountCents: 60_000, writeId: randomUUID(), baseVersion: 1 });

  const response = await sendEdit(entry, { amountCents: 70_000, writeId: randomUUID(), baseVersion: 1 });

  assert.equal(response.status, 409);
  assert.equal((await listEntries())[0].amountCents, 60_000);
});

test('a replayed edit succeeds without a new version', async () => {
  const entry = await createEntry(owner, store);
  const edit = { amountCents: 60_000, writeId: randomUUID(), baseVersion: 1 };
  await sendEdit(entry, edit);

  const response = await sendEdit(entry, edit);

  assert.deepEqual([response.status, response.body.version], [200, 2]);
});

test('an edit changes neither storeId nor invoiceId', async () => {
  const entry = await createEntry(owner, store);

  const { body } = await sendEdit(entry, { storeId: team.otherStore.id, invoiceId: randomUUID() });

  assert.deepEqual([body.storeId, body.invoiceId], [store.id, null]);
});

test('a replayed create does not restore a deleted entry', async () => {
  const { id } = await createEntry(owner, store);
  await owner.delete(`/finance/entries/${id}`);

  await createEntry(owner, store, { id });

  assert.deepEqual(await listEntries(), []);
});

for (const [fieldName, query, expectedDates] of [
  ['dueDate', 'isPaid=false', ['2026-02-01', '2026-02-02', '2026-02-02', '2026-02-03']],
  ['paidAt', 'isPaid=true', ['2026-02-03', '2026-02-02', '2026-02-02', '2026-02-01']],
]) {
  test(`GET /finance/entries?${query} pages by ${fieldName}`, async () => {
    for (const day of ['02', '03', '01', '02']) await createEntry(owner, store, { [fieldName]: `2026-02-${day}` });

    const firstPage = await owner.get(`/finance/entries?store=${store.id}&${query}&limit=2`);
    const nextEntries = await listEntries(`&${query}&cursor=${firstPage.nextCursor}`);

    const dates = [...firstPage.items, ...nextEntries].map((entry) => entry[fieldName]);
    assert.deepEqual(dates, expectedDates);
  });
}

for (const [query, expectedDescription] of [
  ['kind=receivable', 'Evento'],
  ['isPaid=false', 'Evento'],
  ['search=SALAO+aluguel', 'Aluguel do salão'],
  ['dueFrom=2026-03-10&dueTo=2026-03-10', 'Aluguel do salão'],
  ['paidFrom=2026-03-01&paidTo=2026-03-01', 'Aluguel do salão'],
]) {
  test(`GET /finance/entries filters by ${query}`, async () => {
    await createEntry(owner, store, { paidAt: '2026-03-01' });
    await createEntry(owner, store, { kind: 'receivable', description: 'Evento', dueDate: '2026-03-11' });

    const descriptions = (await listEntries(`&${query}`)).map((entry) => entry.description);

    assert.deepEqual(descriptions, [expectedDescription]);
  });
}

for (const [personName, person, targetStore] of [
  ['staff of the store', team.staff, team.store],
  ['a manager of another store', team.manager, team.otherStore],
  ['the owner of another company', otherTeam.owner, team.store],
]) {
  test(`every finance route returns 403 to ${personName}`, async () => {
    const entry = await createEntry(owner, targetStore);
    const query = `?store=${targetStore.id}&month=2026-03`;

    const responses = await Promise.all([
      person.send('GET', `/finance/entries${query}`),
      person.send('GET', `/finance/categories${query}`),
      person.send('GET', `/finance/income-statement${query}`),
      person.send('GET', `/finance/cash-flow${query}`),
      person.send('POST', '/finance/entries', { ...entry, id: randomUUID() }),
      person.send('PUT', `/finance/entries/${entry.id}`, entry),
      person.send('DELETE', `/finance/entries/${entry.id}`),
    ]);

    assert.deepEqual(new Set(responses.map((response) => response.status)), new Set([403]));
  });
}

test("a create with the id of another store's entry returns 403", async () => {
  const { id } = await createEntry(owner, team.otherStore);

  await assert.rejects(createEntry(team.manager, team.store, { id }), /returned 403/);
});

test("a payment is rejected while its date has not begun in the entry's store", async () => {
  const manausStore = await createStore(owner, company, { timezone: 'America/Manaus' });
  server.clock.setTime('2026-03-03T03:30:00Z');

  await assert.doesNotReject(createEntry(owner, store, { paidAt: '2026-03-03' }));
  await assert.rejects(createEntry(owner, manausStore, { paidAt: '2026-03-03' }), /400.*body\.paidAt/);
});

test('an edit with a payment date a year ahead leaves the entry unpaid', async () => {
  const entry = await createEntry(owner, store);

  const response = await sendEdit(entry, { paidAt: '2027-03-02' });

  assert.equal(response.body.error.code, 'payment_date_in_future');
  assert.equal((await listEntries())[0].paidAt, null);
});

test("a deletion does not conflict with the same user's earlier edit", async () => {
  const entry = await createEntry(owner, store);
  const writeId = randomUUID();
  await sendEdit(entry, { amountCents: 60_000, writeId, baseVersion: 1 });

  await owner.send('DELETE', `/finance/entries/${entry.id}`, { baseVersion: 1, baseWriteIds: [writeId] });

  assert.deepEqual(await listEntries(), []);
});

test('GET /finance/entry-totals sums the matching entries of the stores in scope', async () => {
  const { owner: otherOwner, manager } = otherTeam;
  for (const targetStore of [otherTeam.store, otherTeam.store, otherTeam.otherStore]) {
    await createEntry(otherOwner, targetStore);
  }
  await createEntry(otherOwner, otherTeam.store, { kind: 'receivable' });

  const totals = await manager.get(`/finance/entry-totals?company=${otherTeam.company.id}&kind=payable`);

  assert.deepEqual(totals, { entryCount: 2, totalCents: 100_000, cancelledCents: 0, excludedCents: 0 });
});
