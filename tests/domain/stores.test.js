import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BRAZILIAN_TIMEZONES, getDefaultTimezone, isUsableStoreFix, parseCoordinates } from '@prumo/domain/stores';
import { isTimezone } from '@prumo/domain/time';

for (const text of [
  '-23.5503, -46.6339',
  '(-23,5503, -46,6339)',
  ' −23,5503 −46,6339 ',
  '-23.5503;-46.6339',
  '-23,5503,-46,6339',
]) {
  test(`parseCoordinates reads ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseCoordinates(text), { lat: -23.5503, lng: -46.6339 });
  });
}

for (const text of ['-23,55', '-23.5503', '-93.1, -46.6', '-23.5, -186.6', 'Praça da Sé']) {
  test(`parseCoordinates returns null for ${JSON.stringify(text)}`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

test('BRAZILIAN_TIMEZONES holds 16 IANA zone names', () => {
  assert.equal(BRAZILIAN_TIMEZONES.filter(isTimezone).length, 16);
});

test('getDefaultTimezone returns São Paulo for an unknown device zone', () => {
  assert.equal(getDefaultTimezone('GMT-03:00'), 'America/Sao_Paulo');
});

for (const [description, fields, expected] of [
  ['a fresh and accurate fix', {}, true],
  ['an approximate fix', { accuracyM: 2000 }, false],
  ['a fix of unknown accuracy', { accuracyM: null }, false],
  ['a mocked fix', { isMocked: true }, false],
  ['a fix from five minutes ago', { timestampMs: 0 }, false],
]) {
  test(`isUsableStoreFix returns ${expected} for ${description}`, () => {
    const fix = { accuracyM: 12, isMocked: false, timestampMs: 300_000, ...fields };

    assert.equal(isUsableStoreFix(fix, 300_000), expected);
  });
}
