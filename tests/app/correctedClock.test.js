import createCorrectedClock from '../../src/api/createCorrectedClock';

const toInstant = (time) => `2026-03-02T${time}.000Z`;

/** Returns a corrected clock whose device reads `deviceTime` while the server reads 10:00:00. */
function createMeasuredClock(deviceTime) {
  const device = { time: deviceTime, offsetMs: 0, checkedAtMs: null, now: () => new Date(toInstant(device.time)) };
  const clock = createCorrectedClock(device, {
    getOffsetMs: () => device.offsetMs,
    setOffsetMs: (offsetMs) => Object.assign(device, { offsetMs }),
    getCheckedAtMs: () => device.checkedAtMs,
    setCheckedAtMs: (checkedAtMs) => Object.assign(device, { checkedAtMs }),
  });
  clock.recordServerTime(toInstant('10:00:00'), device.now());
  return { clock, device };
}

test('a response that is read an hour late, after a suspension, does not shift the time', () => {
  const { clock, device } = createMeasuredClock('10:00:00');
  const sentAt = new Date(toInstant('10:30:03'));
  device.time = '11:30:03';

  clock.recordServerTime(toInstant('10:30:00'), sentAt);

  expect(clock.now().toISOString()).toBe('2026-03-02T11:30:00.000Z');
});

test.each([
  ['a fast clock that is corrected', '13:00:00', '10:01:00', '10:01:00'],
  ['a fast clock that is corrected an hour later', '13:00:00', '11:00:00', '11:00:00'],
  ['a slow clock that is corrected', '07:00:00', '10:01:00', '10:01:00'],
  ['a fast clock that stays wrong', '13:00:00', '13:01:00', '10:01:00'],
  ['a slow clock that stays wrong', '07:00:00', '07:01:00', '10:01:00'],
])('%s in the background gives the true time without a response', (title, deviceTime, returnTime, expectedTime) => {
  const { clock, device } = createMeasuredClock(deviceTime);
  clock.recordDeviceTime();
  device.time = returnTime;

  clock.detectCorrection();

  expect(clock.now().toISOString()).toBe(toInstant(expectedTime));
});
