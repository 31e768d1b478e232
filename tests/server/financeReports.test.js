import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEntry } from '../../dev/demo/finance.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { createTeam } from '../support/team.js';

const server = await setUpTestServer();

const getStatement = (person, query = '') => person.get(`/finance/income-statement?month=2026-03&${query}`);
const getCashFlow = (person, query = '') => person.get(`/finance/cash-flow?month=2026-03&${query}`);

test('the income statement sums each category by dueDate, paid or not', async () => {
  const { owner, store } = await createTeam(server);
  await createEntry(owner, store, { amountCents: 100, dueDate: '2026-03-01' });
  await createEntry(owner, store, { amountCents: 200, dueDate: '2026-03-31', paidAt: '2026-02-20' });
  await createEntry(owner, store, { amountCents: 400, dueDate: '2026-02-28', paidAt: '2026-03-01' });
  await createEntry(owner, store, { amountCents: 800, dueDate: '2026-04-01' });
  await createEntry(owner, store, { amountCents: 50, kind: 'receivable', category: 'Eventos' });

  assert.deepEqual(await getStatement(owner, `store=${store.id}`), {
    revenueCents: 50,
    expenseCents: 300,
    netCents: -250,
    cancelledCents: 0,
    excludedCents: 0,
    categoryTotals: [
      { kind: 'receivable', category: 'Eventos', totalCents: 50, cancelledCents: 0, excludedCents: 0 },
      { kind: 'payable', category: 'Aluguel', totalCents: 300, cancelledCents: 0, excludedCents: 0 },
    ],
  });
});

test('the cash flow is received minus paid by paidAt', async () => {
  const { owner, store } = await createTeam(server);
  await createEntry(owner, store, { amountCents: 100, dueDate: '2026-02-10', paidAt: '2026-03-01' });
  await createEntry(owner, store, { amountCents: 200, dueDate: '2026-03-10', paidAt: '2026-02-28' });
  await createEntry(owner, store, { amountCents: 400, dueDate: '2026-03-01' });
  await createEntry(owner, store, { amountCents: 850, kind: 'receivable', paidAt: '2026-03-02' });

  assert.deepEqual(await getCashFlow(owner, `store=${store.id}`), {
    receivedCents: 850,
    paidCents: 100,
    netCents: 750,
    dailyTotals: [
      { date: '2026-03-01', receivedCents: 0, paidCents: 100, netCents: -100 },
      { date: '2026-03-02', receivedCents: 850, paidCents: 0, netCents: 850 },
    ],
  });
});

test('a month whose only entry was deleted has zero totals', async () => {
  const { owner, store } = await createTeam(server);
  const { id } = await createEntry(owner, store, { paidAt: '2026-03-01' });

  await owner.delete(`/finance/entries/${id}`);

  assert.deepEqual(await getStatement(owner), {
    revenueCents: 0,
    expenseCents: 0,
    netCents: 0,
    cancelledCents: 0,
    excludedCents: 0,
    categoryTotals: [],
  });
  assert.deepEqual(await getCashFlow(owner), { receivedCents: 0, paidCents: 0, netCents: 0, dailyTotals: [] });
});

test('the income statement of all stores merges their spellings of a category', async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createEntry(owner, store, { category: 'aluguel ' });
  await createEntry(owner, otherStore, { category: 'Aluguel' });

  const { categoryTotals } = await getStatement(owner, `company=${company.id}`);

  assert.deepEqual(categoryTotals, [
    { kind: 'payable', category: 'Aluguel', totalCents: 100_000, cancelledCents: 0, excludedCents: 0 },
  ]);
});

test("a manager's reports of all stores omit the stores outside their scope", async () => {
  const { owner, manager, company, store, otherStore } = await createTeam(server);
  await createEntry(owner, store, { amountCents: 100, paidAt: '2026-03-01' });
  await createEntry(owner, otherStore, { amountCents: 200, paidAt: '2026-03-01' });

  assert.equal((await getStatement(manager, `company=${company.id}`)).expenseCents, 100);
  assert.equal((await getCashFlow(manager, `company=${company.id}`)).paidCents, 100);
});

test("deleting a store does not change the owner's totals of all stores", async () => {
  const { owner, company, otherStore } = await createTeam(server);
  await createEntry(owner, otherStore);

  await owner.delete(`/stores/${otherStore.id}`, { name: otherStore.name });

  assert.equal((await getStatement(owner, `company=${company.id}`)).expenseCents, 50_000);
});

test('a report returns 400 when month does not exist', async () => {
  const { owner } = await createTeam(server);

  await assert.rejects(owner.get('/finance/cash-flow?month=2026-13'), /400.*query\.month/);
});

test('totals are exact with 50,000 entries', async () => {
  const { owner, company, store } = await createTeam(server);
  // Entry n is worth 101n cents. Even entries are receivables, and the first 40,000 are paid.
  await server.pool.query(
    `INSERT INTO finance_entries
       (id, company_id, store_id, kind, category, category_key, description, amount_cents, due_date, paid_at)
     SELECT gen_random_uuid(), $1, $2, (ARRAY['receivable', 'payable'])[n % 2 + 1], 'C' || n % 7, 'c' || n % 7, 'Entry',
       101 * n, date '2026-03-01' + n % 31, CASE WHEN n <= 40000 THEN date '2026-03-31' - n % 31 END
     FROM generate_series(1, 50000) n`,
    [company.id, store.id],
  );

  const { revenueCents, expenseCents } = await getStatement(owner, `store=${store.id}`);
  const { receivedCents, paidCents } = await getCashFlow(owner, `store=${store.id}`);

  assert.deepEqual([revenueCents, expenseCents], [63_127_525_000, 63_125_000_000]);
  assert.deepEqual([receivedCents, paidCents], [40_402_020_000, 40_400_000_000]);
});
