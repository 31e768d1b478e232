import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, createCompany } from '../../dev/demo/accounts.js';
import { createEntry } from '../../dev/demo/finance.js';
import { convertSummary, uploadInvoice } from '../../dev/demo/invoices.js';
import { createInvoiceTeam, UNRELATED_TAX_ID } from '../support/invoiceTeam.js';
import { downloadReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/setUpTestServer.js';

const server = await setUpTestServer();

const listFinanceIds = (replica) => [...replica.list('financeEntry'), ...replica.list('invoice')].map(({ id }) => id);

/** Returns a team whose stores have one entry and one invoice each. `recordIds` are those of `store`. */
async function createTeamWithRecords() {
  const team = await createInvoiceTeam(server);
  const { owner, store, branch } = team;
  await createEntry(owner, branch);
  await uploadInvoice(owner, branch);
  const entry = await createEntry(owner, store);
  const invoice = await uploadInvoice(owner, store);
  return { ...team, entry, recordIds: [entry.id, invoice.id] };
}

test('an accountant receives the entries and invoices of their stores only', async () => {
  const { owner, store, recordIds } = await createTeamWithRecords();

  const replica = await downloadReplica(await addMember(owner, 'accountant', [store]));

  assert.deepEqual(listFinanceIds(replica), recordIds);
});

test('an accountant cannot edit an entry', async () => {
  const { owner, store, entry } = await createTeamWithRecords();
  const accountant = await addMember(owner, 'accountant', [store]);

  assert.equal((await accountant.send('PUT', `/finance/entries/${entry.id}`, entry)).status, 403);
});

test('staff receive no entry or invoice, also when they own another company', async () => {
  const { owner, store } = await createTeamWithRecords();
  const staff = await addMember(owner, 'staff', [store]);
  await createCompany(staff);

  assert.deepEqual(listFinanceIds(await downloadReplica(staff)), []);
});

test("an owner still receives a deleted store's entries and invoices", async () => {
  const { owner, store } = await createTeamWithRecords();
  await owner.delete(`/stores/${store.id}`);

  assert.equal(listFinanceIds(await downloadReplica(owner)).length, 4);
});

for (const [role, expectedStatus] of [
  ['owner', 200],
  ['manager', 403],
]) {
  test(`settling a deleted store's bill returns ${expectedStatus} to its ${role}`, async () => {
    const { store, entry, ...people } = await createTeamWithRecords();
    await people.owner.delete(`/stores/${store.id}`);

    const response = await people[role].send('PUT', `/finance/entries/${entry.id}`, { ...entry, paidAt: '2026-03-01' });

    assert.equal(response.status, expectedStatus);
  });
}

test('every unpaid entry is synced, and a paid one for 14 days', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  for (const paidAt of [null, '2026-02-16', '2026-02-15']) {
    await createEntry(manager, store, { dueDate: '2024-01-10', paidAt });
  }

  const entries = (await downloadReplica(manager)).list('financeEntry');

  assert.deepEqual(new Set(entries.map((entry) => entry.paidAt)), new Set([null, '2026-02-16']));
});

test('a store outside the stores filter syncs only its upcoming bills', async () => {
  const { owner, store, branch } = await createInvoiceTeam(server);
  const replica = await downloadReplica(owner, { stores: store.id });
  const upcomingBill = await createEntry(owner, branch);
  for (const fields of [{ kind: 'receivable' }, { paidAt: '2026-03-01' }, { dueDate: '2026-02-26' }]) {
    await createEntry(owner, branch, fields);
  }

  await replica.sync();

  assert.deepEqual(listFinanceIds(replica), [upcomingBill.id]);
});

test('the stores filter adds no bill of a store that is out of scope', async () => {
  const { manager, store, branch, recordIds } = await createTeamWithRecords();

  const replica = await downloadReplica(manager, { stores: [store.id, branch.id] });

  assert.deepEqual(listFinanceIds(replica), recordIds);
});

test('an invoice is either synced or listed with issuedBefore at the start of the 45th day', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const syncedInvoice = await uploadInvoice(manager, store, { number: 1, issuedAt: '2026-01-15T21:00:00-03:00' });
  const olderInvoice = await uploadInvoice(manager, store, { number: 2, issuedAt: '2026-01-15T20:59:59-03:00' });

  const replica = await downloadReplica(manager);
  const { items } = await manager.get(`/invoices?store=${store.id}&issuedBefore=2026-01-16T00:00:00Z`);

  assert.deepEqual([listFinanceIds(replica), items.map(({ id }) => id)], [[syncedInvoice.id], [olderInvoice.id]]);
});

test('deleting its last payable syncs the invoice as unconverted', async () => {
  const { manager, store } = await createInvoiceTeam(server);
  const payable = await convertSummary(manager, store, {}, '2026-03-20');
  const replica = await downloadReplica(manager);

  await manager.delete(`/finance/entries/${payable.id}`);
  await replica.sync();

  assert.equal(replica.get('invoice', payable.invoiceId).convertedAt, null);
});

test("an invoice that moves to another store leaves the manager's device", async () => {
  const { owner, manager, store, branch } = await createInvoiceTeam(server);
  await uploadInvoice(manager, store, { recipientTaxId: UNRELATED_TAX_ID });
  const replica = await downloadReplica(manager);

  await owner.put(`/stores/${branch.id}`, { ...branch, taxId: UNRELATED_TAX_ID });
  await replica.sync();

  assert.deepEqual(replica.list('invoice'), []);
});
