import { signUpUser } from '../../dev/demo/accounts';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const server = setUpServer();

// The server reads 2026-03-02T10:00 at the last response.
test.each([
  ['a correct clock that is set back', '2026-03-02T10:00', '2026-03-02T05:00', '2026-03-02T10'],
  ['a fast clock that stays wrong', '2026-03-02T13:00', '2026-03-03T11:30', '2026-03-03T08'],
  ['a slow clock that stays wrong', '2026-03-02T07:00', '2026-03-03T05:30', '2026-03-03T08'],
  ['a reset clock that stays wrong', '2010-01-01T00:00', '2010-01-01T22:30', '2026-03-03T08'],
  ['a reset clock that is reset again', '2010-01-01T00:30', '2010-01-01T00:00', '2026-03-02T10'],
])('an offline start after %s reads the expected hour', async (title, closeTime, startTime, expectedHour) => {
  const device = await createDevice(server);
  device.adapters.clock.setTime(`${closeTime}Z`);
  await device.signIn(await signUpUser(server.apiUrl));
  device.adapters.connectivity.setOnline(false);
  await device.kill();
  device.adapters.clock.setTime(`${startTime}Z`);

  const { correctedClock } = await device.startRuntime();

  expect(correctedClock.now().toISOString().slice(0, 13)).toBe(expectedHour);
});

test('a response that arrives in the background does not confirm the offset for the return to the app', async () => {
  const device = await createDevice(server);
  device.adapters.clock.setTime('2026-03-02T13:00Z');
  const session = await device.signIn(await signUpUser(server.apiUrl));
  const { api, correctedClock } = session.services;
  device.adapters.appState.setForeground(false);
  await api.get('/me');
  device.adapters.connectivity.setOnline(false);

  device.adapters.appState.setForeground(true);

  expect(correctedClock.takeAnswerTimestamp().isClockUnconfirmed).toBe(true);
});
