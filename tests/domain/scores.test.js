import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeRunScore } from '@prumo/domain/checklists';

const FINISHED_AT = '2026-03-02T10:00:00.000Z';
const CONFORMING = { value: true };
const NON_CONFORMING = { value: false };
const SKIPPED = { value: null, isSkipped: true };

/** Scores a finished run with one task per element of `entries`, which holds the fields of the task and its answer. */
function scoreEntries(entries, runFields) {
  const answers = entries.map(({ value, isSkipped, ...taskFields }, id) => ({
    taskDefId: id,
    task: { id, evidence: 'check', ...taskFields },
    value,
    isSkipped,
  }));
  const tasks = answers.map((answer) => answer.task);
  return computeRunScore({ isScored: true, finishedAt: FINISHED_AT, tasks, ...runFields }, answers);
}

test('a score leaves out the tasks that are not applicable', () => {
  assert.equal(scoreEntries([CONFORMING, CONFORMING, CONFORMING, NON_CONFORMING, SKIPPED]).scorePercent, 75);
});

test('a reading conforms when it is within its limits', () => {
  const reading = { evidence: 'number', max: 4 };

  assert.equal(
    scoreEntries([
      { ...reading, value: 4 },
      { ...reading, value: 5 },
    ]).scorePercent,
    50,
  );
});

test('a photo and a reading without limits do not raise a score', () => {
  const entries = [NON_CONFORMING, { evidence: 'photo', value: null }, { evidence: 'number', value: 3 }];

  assert.equal(scoreEntries(entries).scorePercent, 0);
});

test('one failure in 200 does not round to 100%', () => {
  assert.equal(scoreEntries([NON_CONFORMING, ...Array(199).fill(CONFORMING)]).scorePercent, 99);
});

test('each section has its own score, or null when none of its tasks applies', () => {
  const { sectionScores } = scoreEntries([
    { section: 'Estoque', ...CONFORMING },
    { section: 'Salão', ...SKIPPED },
    { section: 'Estoque', ...NON_CONFORMING },
  ]);

  assert.deepEqual(sectionScores, [
    { section: 'Estoque', scorePercent: 50, conformingCount: 1, scoredCount: 2 },
    { section: 'Salão', scorePercent: null, conformingCount: 0, scoredCount: 0 },
  ]);
});

test('an unfinished run has no score', () => {
  assert.equal(scoreEntries([CONFORMING], { finishedAt: null }).scorePercent, null);
});

test('a run of a template that is not scored has no score', () => {
  assert.equal(scoreEntries([CONFORMING], { isScored: false }).scorePercent, null);
});
