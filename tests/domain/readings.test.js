import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinNotes, listCorrectiveNoteKeys } from '@prumo/domain/checklists';
import { computeReadingStatistics, getPeriodIncluding } from '@prumo/domain/monitoring';

test('reading statistics leave out replaced readings', () => {
  const { maxValue, outOfRangeCount } = computeReadingStatistics([
    { value: 19, outOfRange: true, isReplaced: true },
    { value: -19, outOfRange: false, isReplaced: false },
  ]);

  assert.deepEqual({ maxValue, outOfRangeCount }, { maxValue: -19, outOfRangeCount: 0 });
});

test('getPeriodIncluding ends today when the recent days include the date', () => {
  assert.deepEqual(getPeriodIncluding('2027-01-02', '2027-01-08', 7), { from: '2027-01-02', to: '2027-01-08' });
});

test('getPeriodIncluding centres the period on an older date', () => {
  assert.deepEqual(getPeriodIncluding('2026-12-04', '2027-01-08', 30), { from: '2026-11-20', to: '2026-12-19' });
});

test('reheating is suggested for hot food that has cooled, and not for a fridge that is too cold', () => {
  const task = { evidence: 'number', unit: '°C', max: null };

  assert.equal(listCorrectiveNoteKeys({ ...task, min: 60 }, 50).includes('reheated'), true);
  assert.equal(listCorrectiveNoteKeys({ ...task, min: 0 }, -3).includes('reheated'), false);
});

test('joinNotes keeps the typed note after the chosen one', () => {
  assert.equal(joinNotes('Descartei', ' Dois potes de molho '), 'Descartei. Dois potes de molho');
});
