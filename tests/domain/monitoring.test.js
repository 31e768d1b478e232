import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRunDetails,
  computePercent,
  getRecentPeriod,
  listRunEntries,
  periodSchema,
  listReportPhotoKeys,
  summarizeExtraAnswers,
  rankByProblemCount,
} from '@prumo/domain/monitoring';

const buildAnswer = (id, taskDefId) => ({ id, taskDefId, task: { id: taskDefId } });
const listEntryNames = (run) =>
  listRunEntries({ previousAnswers: [], conflictingAnswers: [], ...run }).map(({ kind, id }) => `${kind} ${id}`);
const getPeriodIssue = (from, to) => periodSchema.safeParse({ from, to }).error?.issues[0].params.reason;

test('computePercent does not round up to 100 while a run is left', () => {
  assert.equal(computePercent(299, 300), 99);
});

test('getRecentPeriod includes today', () => {
  assert.deepEqual(getRecentPeriod('2026-03-02', 7), { from: '2026-02-24', to: '2026-03-02' });
});

test('periodSchema rejects a period that ends before it starts', () => {
  assert.equal(getPeriodIssue('2026-03-02', '2026-03-01'), 'period_reversed');
});

test('periodSchema accepts at most 366 days', () => {
  assert.equal(getPeriodIssue('2026-01-01', '2027-01-01'), undefined);
  assert.equal(getPeriodIssue('2026-01-01', '2027-01-02'), 'period_too_long');
});

test('listRunEntries follows task order, with replaced answers after the counted one and conflicting ones last', () => {
  const names = listEntryNames({
    tasks: [{ id: 'fridge' }, { id: 'floor' }, { id: 'gas' }],
    answers: [buildAnswer('a3', 'gas'), buildAnswer('a2', 'fridge')],
    previousAnswers: [buildAnswer('a1', 'fridge')],
    conflictingAnswers: [buildAnswer('a4', 'fridge')],
  });

  assert.deepEqual(names, ['counted a2', 'replaced a1', 'unanswered floor', 'counted a3', 'conflicting a4']);
});

test("listRunEntries keeps an answer whose task is not in the run's template version", () => {
  const answers = [buildAnswer('a1', 'deleted'), buildAnswer('a2', 'fridge')];

  assert.deepEqual(listEntryNames({ tasks: [{ id: 'fridge' }], answers }), ['counted a2', 'counted a1']);
});

test('listReportPhotoKeys prefers alerts, then flagged answers, then the newest', () => {
  const rows = [
    { photoKey: 'alert', hasAlert: true, isFlagged: false },
    { photoKey: 'flagged', hasAlert: false, isFlagged: true },
    { photoKey: 'older', hasAlert: false, isFlagged: false },
    { photoKey: 'newer', hasAlert: false, isFlagged: false },
    { photoKey: null, hasAlert: true, isFlagged: false },
  ];

  assert.deepEqual(listReportPhotoKeys(rows, 3), ['alert', 'flagged', 'newer']);
});

test("buildRunDetails does not count an answer to another template version's task", () => {
  const answers = ['own', 'other'].map((taskDefId) => ({ ...buildAnswer(taskDefId, taskDefId), flags: [] }));

  const { answeredCount, taskCount } = buildRunDetails({ tasks: [{ id: 'own' }] }, answers, [], {});

  assert.deepEqual({ answeredCount, taskCount }, { answeredCount: 1, taskCount: 1 });
});

test("summarizeExtraAnswers gives the time of each author's last answer", () => {
  const times = ['2026-03-02T12:10:00.000Z', '2026-03-02T12:05:00.000Z'];
  const conflictingAnswers = times.map((answeredAt) => ({ byUserId: 'ana', byUserName: 'Ana', answeredAt }));

  assert.deepEqual(summarizeExtraAnswers({ conflictingAnswers }), [
    { byUserName: 'Ana', answerCount: 2, lastAnsweredAt: '2026-03-02T12:10:00.000Z' },
  ]);
});

test('rankByProblemCount puts a store with old corrective actions before one with a missed run', () => {
  const counts = { lateCount: 0, missedCount: 0, openActionCount: 0, overdueActionCount: 0, expiredContainerCount: 0 };
  const stores = [
    { ...counts, name: 'Centro', missedCount: 1 },
    { ...counts, name: 'Praia', openActionCount: 10 },
  ];

  assert.equal(rankByProblemCount(stores)[0].name, 'Praia');
});
