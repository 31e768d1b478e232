import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  assignWindowIds,
  buildRepeatingWindows,
  buildRoutineDraft,
  buildRoutineFormValues,
  buildScheduledRun,
  createRoutineFormSchema,
  findDuplicateSchedule,
  findNextDate,
  findRepetition,
  formatWindow,
  previewScheduleChanges,
  WEEKDAYS,
} from '@prumo/domain/checklists';

const STORE = { id: randomUUID(), timezone: 'UTC', closedDates: [] };
const toInstant = (time) => `2026-03-02T${time}:00.000Z`;
const SCHEDULE = {
  id: 'schedule',
  storeId: STORE.id,
  templateId: 'template',
  assigneeRole: 'staff',
  weekdays: WEEKDAYS,
  startTime: '14:00',
  dueTime: '15:00',
  active: true,
};

test('a quarterly recurrence counts from the month of its first date', () => {
  const recurrence = { monthDay: 5, monthInterval: 3, startDate: '2026-01-10' };

  const dates = ['2026-01-01', '2026-02-06'].map((date) => findNextDate(recurrence, date));

  assert.deepEqual(dates, ['2026-02-05', '2026-05-05']);
});

test('buildRepeatingWindows continues past midnight', () => {
  const windows = buildRepeatingWindows({
    firstTime: '20:00',
    lastTime: '02:30',
    intervalHours: 3,
    durationMinutes: 90,
  });

  assert.deepEqual(windows.map(formatWindow), ['20:00–21:30', '23:00–00:30', '02:00–03:30']);
});

test('findRepetition recovers the repetition that built the windows', () => {
  const repetition = { firstTime: '08:00', lastTime: '22:00', intervalHours: 2, durationMinutes: 30 };

  assert.deepEqual(findRepetition(buildRepeatingWindows(repetition)), repetition);
});

test('assignWindowIds moves the nearest window and creates an id for an added one', () => {
  const previousWindows = [
    { id: 'morning', startTime: '08:00' },
    { id: 'evening', startTime: '18:00' },
  ];
  const windows = ['09:00', '13:00', '18:00'].map((startTime) => ({ startTime }));

  const ids = assignWindowIds(windows, previousWindows, () => 'new').map(({ id }) => id);

  assert.deepEqual(ids, ['morning', 'new', 'evening']);
});

const QUARTERLY = { weekdays: [], monthDay: 5, monthInterval: 3, startDate: '2026-01-01' };

for (const [title, storedFields, fields, isDuplicate] of [
  ['one common weekday', { weekdays: [1, 2] }, { weekdays: [2, 3] }, true],
  ['no common weekday', { weekdays: [1] }, { weekdays: [2] }, false],
  ['a role and a person', {}, { assigneeRole: null, assigneeId: 'ana' }, true],
  ['two roles', {}, { assigneeRole: 'manager' }, false],
  ['a paused one', { active: false }, {}, false],
  ['the same quarters', QUARTERLY, { ...QUARTERLY, startDate: '2026-04-01' }, true],
  ['quarters that are a month apart', QUARTERLY, { ...QUARTERLY, startDate: '2026-02-01' }, false],
]) {
  test(`two schedules with ${title} are ${isDuplicate ? '' : 'not '}duplicates`, () => {
    const duplicate = findDuplicateSchedule(
      [{ ...SCHEDULE, ...fields, id: 'new' }],
      [{ ...SCHEDULE, ...storedFields }],
    );

    assert.equal(duplicate !== null, isDuplicate);
  });
}

const TODAY_RUNS = [buildScheduledRun(SCHEDULE, STORE, '2026-03-02')];

for (const [title, time, fields, runs, expectedDate, expectedEffects] of [
  ['a new schedule that is still ahead', '12:00', {}, [], '2026-03-02', []],
  ['a new schedule that has passed', '16:00', {}, [], '2026-03-03', ['passed']],
  ['an edit before the window opens', '12:00', { dueTime: '18:00' }, TODAY_RUNS, '2026-03-02', ['changed']],
  ['an edit after the window opens', '14:30', { dueTime: '18:00' }, TODAY_RUNS, '2026-03-03', ['kept']],
  ['a move into the past', '12:00', { startTime: '07:00', dueTime: '09:00' }, TODAY_RUNS, '2026-03-03', ['keptWindow']],
  ['a pause', '12:00', { active: false }, TODAY_RUNS, undefined, ['cancelled']],
]) {
  test(`previewScheduleChanges gives the first date and today's effect of ${title}`, () => {
    const schedule = { ...SCHEDULE, ...fields, savedAt: toInstant(time) };

    const { firstRun, todayEffects } = previewScheduleChanges([schedule], [STORE], runs);

    assert.deepEqual([firstRun?.date, todayEffects], [expectedDate, expectedEffects]);
  });
}

test('previewScheduleChanges skips closed dates', () => {
  const store = { ...STORE, closedDates: ['2026-03-02', '2026-03-03'] };

  const { firstRun } = previewScheduleChanges([{ ...SCHEDULE, savedAt: toInstant('12:00') }], [store], []);

  assert.equal(firstRun.date, '2026-03-04');
});

const [PERSON_ID, OTHER_PERSON_ID] = [randomUUID(), randomUUID()];

for (const [title, changes, expectedAssigneeId] of [
  ['keeps them when nothing changes', {}, undefined],
  ['replaces them with another person', { assigneeKey: OTHER_PERSON_ID }, OTHER_PERSON_ID],
  ['clears them for a role', { assigneeKey: 'manager' }, null],
  ['keeps them in their store when stores are added', { assigneeKey: 'staff', storeIds: null }, undefined],
]) {
  test(`the form of one person's routine ${title}`, () => {
    const draft = buildRoutineDraft({ id: randomUUID(), store: STORE, today: '2026-03-02', templateId: randomUUID() });
    const routine = { ...draft, version: 1 };
    const schedules = [{ assigneeId: PERSON_ID }];
    const values = { ...buildRoutineFormValues(routine, schedules, '2026-03-02'), ...changes };

    const fields = createRoutineFormSchema(routine, schedules, () => randomUUID()).parse(values);

    assert.equal(fields.assigneeId, expectedAssigneeId);
  });
}
