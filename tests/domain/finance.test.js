import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeWeeklyTotals,
  getEntryFormSchema,
  getEntryStatus,
  getMonthRange,
  listMonthlyEntries,
  mergeCategories,
  sortEntries,
} from '@prumo/domain/finance';

test('getEntryStatus returns open on the due date', () => {
  assert.equal(getEntryStatus({ dueDate: '2026-03-02', paidAt: null }, '2026-03-02'), 'open');
});

test('getEntryStatus returns overdue on the day after the due date', () => {
  assert.equal(getEntryStatus({ dueDate: '2026-03-01', paidAt: null }, '2026-03-02'), 'overdue');
});

test('getEntryStatus returns paid for an entry paid after its due date', () => {
  assert.equal(getEntryStatus({ dueDate: '2026-02-01', paidAt: '2026-03-01' }, '2026-03-02'), 'paid');
});

test('getMonthRange includes a leap day', () => {
  assert.deepEqual(getMonthRange('2028-02'), { firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

test('mergeCategories omits a suggestion that the store spells differently', () => {
  assert.deepEqual(mergeCategories(['manutencao'], ['Aluguel', 'Manutenção']), ['manutencao', 'Aluguel']);
});

for (const [isPaid, description, expectedIds] of [
  [false, 'earliest dueDate', ['b', 'a', 'c']],
  [true, 'latest paidAt', ['a', 'c', 'b']],
]) {
  test(`sortEntries puts the ${description} first when isPaid is ${isPaid}`, () => {
    const entries = [
      { id: 'a', dueDate: '2026-03-02', paidAt: '2026-03-09' },
      { id: 'b', dueDate: '2026-03-01', paidAt: '2026-03-07' },
      { id: 'c', dueDate: '2026-03-03', paidAt: '2026-03-08' },
    ];

    const ids = sortEntries(entries, { isPaid }).map((entry) => entry.id);

    assert.deepEqual(ids, expectedIds);
  });
}

test('computeWeeklyTotals covers every day of the month once', () => {
  const dailyTotals = [
    { date: '2026-03-01', receivedCents: 100, paidCents: 0 },
    { date: '2026-03-07', receivedCents: 20, paidCents: 0 },
    { date: '2026-03-08', receivedCents: 0, paidCents: 30 },
    { date: '2026-03-31', receivedCents: 5, paidCents: 1 },
  ];

  const weeks = computeWeeklyTotals('2026-03', dailyTotals).map((week) => [week.firstDay, week.lastDay, week.netCents]);

  assert.deepEqual(weeks, [
    [1, 7, 120],
    [8, 14, -30],
    [15, 21, 0],
    [22, 28, 0],
    [29, 31, 4],
  ]);
});

test('listMonthlyEntries returns to day 30 after a shorter month', () => {
  const entries = listMonthlyEntries({ description: 'Aluguel', dueDate: '2026-12-30' }, 4);

  assert.deepEqual(
    entries.map((entry) => entry.dueDate),
    ['2026-12-30', '2027-01-30', '2027-02-28', '2027-03-30'],
  );
});

test('listMonthlyEntries leaves the later months unpaid', () => {
  const entries = listMonthlyEntries({ description: 'Aluguel', dueDate: '2026-03-01', paidAt: '2026-03-01' }, 2);

  assert.deepEqual(
    entries.map((entry) => entry.paidAt),
    ['2026-03-01', null],
  );
});

test('listMonthlyEntries does not number a description beyond the length limit', () => {
  const [entry] = listMonthlyEntries({ description: 'a'.repeat(198), dueDate: '2026-03-01' }, 2);

  assert.equal(entry.description.length, 198);
});

test('getEntryFormSchema rejects a paidAt after today', () => {
  const entry = { kind: 'payable', category: 'Gás', description: 'Gás', amountCents: 100, dueDate: '2026-03-10' };

  const { error } = getEntryFormSchema('2026-03-02').safeParse({ ...entry, paidAt: '2026-03-03' });

  assert.deepEqual(
    error.issues.map((issue) => issue.path),
    [['paidAt']],
  );
});
