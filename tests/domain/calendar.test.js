import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, formatInstant, getInstant, getLocalDate, getLocalTime, listTimezones } from '@prumo/domain/time';
import fc from 'fast-check';

test('getLocalDate and getLocalTime agree with formatInstant in every time zone', () => {
  const instants = fc.date({ min: new Date('1980-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  const property = fc.property(instants, fc.constantFrom(...listTimezones()), (instant, timezone) => {
    const wallClock = `${getLocalDate(instant, timezone)} ${getLocalTime(instant, timezone)}`;

    assert.equal(wallClock, formatInstant(instant, timezone, 'YYYY-MM-DD HH:mm'));
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('getLocalTime reads a zone without an IANA name as UTC', () => {
  assert.equal(getLocalTime('2026-03-02T10:00:00.000Z', 'GMT-03:00'), '10:00');
});

test('getInstant moves a time that daylight saving skips forward', () => {
  assert.equal(getInstant('2026-03-08', '02:30', 'America/New_York'), '2026-03-08T07:30:00.000Z');
});

test('getInstant returns the first occurrence of a time that daylight saving repeats', () => {
  assert.equal(getInstant('2026-11-01', '01:30', 'America/New_York'), '2026-11-01T05:30:00.000Z');
});

test('addDays counts a leap day', () => {
  assert.equal(addDays('2028-03-01', -1), '2028-02-29');
});
