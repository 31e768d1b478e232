import { MINUTE_MS } from '@prumo/domain/time';
import createCorrectedClock from '../../src/api/createCorrectedClock';

const toInstant = (time) => `2026-03-02T${time}.000Z`;

function createDevice(time) {
  const device = {
    time,
    monotonicMs: 0,
    offsetMs: 0,
    minimumTimeMs: null,
    now: () => new Date(toInstant(device.time)),
    getMonotonicMs: () => device.monotonicMs,
    getOffsetMs: () => device.offsetMs,
    setOffsetMs: (offsetMs) => Object.assign(device, { offsetMs }),
    getMinimumTimeMs: () => device.minimumTimeMs,
    setMinimumTimeMs: (minimumTimeMs) => Object.assign(device, { minimumTimeMs }),
  };
  return device;
}

/** Returns a corrected clock whose device reads `deviceTime` while the server reads 10:00:00. */
function createMeasuredClock(deviceTime) {
  const device = createDevice(deviceTime);
  const startClock = () => createCorrectedClock(device, device);
  const clock = startClock();
  clock.recordServerTime(toInstant('10:00:00'), device.now());
  return { clock, device, startClock };
}

test('a response that is read an hour late, after a suspension, does not shift the time', () => {
  const { clock, device } = createMeasuredClock('10:00:00');
  const sentAt = new Date(toInstant('10:30:03'));
  device.time = '11:30:03';

  clock.recordServerTime(toInstant('10:30:00'), sentAt);

  expect(clock.now().toISOString()).toBe('2026-03-02T11:30:00.000Z');
});

test('a clock that is 60 minutes slow keeps its offset after 61 minutes in the background', () => {
  const { clock, device } = createMeasuredClock('09:00:00');

  clock.recordAppStateChange();
  device.time = '10:01:00';

  expect(clock.now().toISOString()).toBe(toInstant('11:01:00'));
});

test.each([
  ['10:55:00', '10:55:00', false],
  ['10:54:59', '11:00:00', true],
])('at 11:00, a clock that is set to %s dates an answer %s', (time, expectedTime, isClockRolledBack) => {
  const { clock, device } = createMeasuredClock('10:00:00');

  Object.assign(device, { time, monotonicMs: 60 * MINUTE_MS });

  expect(clock.takeAnswerTimestamp()).toMatchObject({ answeredAt: toInstant(expectedTime), isClockRolledBack });
});

test('the minimum time outlasts a restart', () => {
  const { clock, device, startClock } = createMeasuredClock('10:00:00');
  device.monotonicMs = 60 * MINUTE_MS;
  clock.recordAppStateChange();

  Object.assign(device, { time: '05:00:00', monotonicMs: 0 });

  expect(startClock().now().toISOString()).toBe(toInstant('11:00:00'));
});

test('a clock that is set ahead and then corrected does not count as set back', () => {
  const { clock, device } = createMeasuredClock('10:00:00');
  device.time = '20:00:00';
  clock.takeAnswerTimestamp();

  device.time = '10:01:00';

  expect(clock.isRolledBack()).toBe(false);
});

test.each([
  ['09:00:00', true],
  ['09:56:00', false],
])(
  'after a suspension, the offset of a clock that read %s at 10:00 is unconfirmed: %s',
  (deviceTime, isUnconfirmed) => {
    const { clock } = createMeasuredClock(deviceTime);

    clock.recordAppStateChange();

    expect(clock.takeAnswerTimestamp().isClockUnconfirmed).toBe(isUnconfirmed);
  },
);
