import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildRepeatingWindows,
  buildScheduledRun,
  isRoundLocked,
  listTaskSections,
  listTodayRuns,
  WEEKDAYS,
} from '@prumo/domain/checklists';
import { countRunsByStatus } from '@prumo/domain/monitoring';

const STORE = { id: 'store', timezone: 'UTC', closedDates: [] };
const SCHEDULE = {
  storeId: 'store',
  templateId: 'template',
  assigneeRole: 'staff',
  weekdays: WEEKDAYS,
  active: true,
  savedAt: '2026-03-02T00:00:00.000Z',
};
const ROUNDS = buildRepeatingWindows({ firstTime: '08:00', lastTime: '22:00', intervalHours: 2, durationMinutes: 60 });

const toInstant = (dayAndTime) => `2026-03-${dayAndTime}:00.000Z`;
const buildSchedule = (window) => ({ ...SCHEDULE, ...window, id: window.startTime });

function listRuns(windows, now, { storedRuns = [], store = STORE } = {}) {
  const plan = {
    schedules: windows.map(buildSchedule),
    templates: [{ id: 'template', tasks: [] }],
    excludedRunIds: [],
  };
  return listTodayRuns({ storedRuns, plan, store, now });
}

function describeSections(windows, now, options) {
  return listTaskSections(listRuns(windows, now, options), now).flatMap(({ name, groups }) =>
    groups.map(({ runs }) => `${name}: ${runs[0].startAt.slice(8, 16)} of ${runs.length}`),
  );
}

test('eight rounds of a routine make one group per section, led by the nearest round', () => {
  assert.deepEqual(describeSections(ROUNDS, toInstant('02T14:10')), [
    'late: 02T12:00 of 3',
    'now: 02T14:00 of 1',
    'later: 02T16:00 of 4',
  ]);
});

for (const [time, roundIndex, isLocked] of [
  ['06:00', 0, false],
  ['08:05', 7, true],
  ['21:44', 7, true],
  ['21:45', 7, false],
]) {
  test(`at ${time} the ${ROUNDS[roundIndex].startTime} round is ${isLocked ? '' : 'not '}locked`, () => {
    const now = toInstant(`02T${time}`);
    const runs = listRuns(ROUNDS, now);

    assert.equal(isRoundLocked(runs[roundIndex], runs, now), isLocked);
  });
}

for (const [dueTime, time, isListed] of [
  ['23:59', '03T05:59', true],
  ['23:59', '03T06:00', false],
  ['01:00', '04T05:59', true],
  ['01:00', '04T06:00', false],
]) {
  test(`the missed run of 22:00–${dueTime} is ${isListed ? '' : 'no longer '}under yesterday at ${time}`, () => {
    const sections = describeSections([{ startTime: '22:00', dueTime }], toInstant(time));

    assert.equal(sections.includes('yesterday: 02T22:00 of 1'), isListed);
  });
}

test('a finished run does not return when its schedule becomes an overnight one', () => {
  const window = { startTime: '22:00', dueTime: '01:00' };
  const run = buildScheduledRun(buildSchedule({ ...window, dueTime: '23:30' }), STORE, '2026-03-02');
  const storedRuns = [{ ...run, finishedAt: toInstant('02T23:00') }];

  assert.deepEqual(describeSections([window], toInstant('03T01:30'), { storedRuns }), ['later: 03T22:00 of 1']);
});

test("a closing that is finished after midnight is not the new day's progress", () => {
  const window = { startTime: '22:00', dueTime: '01:00' };
  const storedRuns = [
    { ...buildScheduledRun(buildSchedule(window), STORE, '2026-03-02'), finishedAt: toInstant('03T00:30') },
  ];
  const now = toInstant('03T00:45');

  const { doneCount, runCount } = countRunsByStatus(listRuns([window], now, { storedRuns }), '2026-03-03', now);

  assert.deepEqual({ doneCount, runCount }, { doneCount: 0, runCount: 1 });
});

test('a closed date that is not uploaded yet excuses the stored runs of that date', () => {
  const storedRuns = [buildScheduledRun(buildSchedule(ROUNDS[0]), STORE, '2026-03-02')];
  const now = toInstant('02T12:00');

  const runs = listRuns(ROUNDS, now, { storedRuns, store: { ...STORE, closedDates: ['2026-03-02'] } });

  assert.deepEqual(
    runs.map((run) => run.excusedAt),
    [now],
  );
});

test('an excused run is not listed as done', () => {
  const now = toInstant('02T09:00');
  const [run] = listRuns([ROUNDS[0]], now);

  const sections = listTaskSections([{ ...run, excusedAt: now }], now);

  assert.deepEqual(
    sections.map(({ name }) => name),
    ['excused'],
  );
});
