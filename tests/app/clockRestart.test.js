import { signUpUser } from '../../dev/demo/accounts';
import { createPhone } from './support/phone';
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
  const phone = await createPhone(server);
  phone.adapters.clock.setTime(`${closeTime}Z`);
  await phone.signIn(await signUpUser(server.apiUrl));
  phone.adapters.connectivity.setOnline(false);
  await phone.kill();
  phone.adapters.clock.setTime(`${startTime}Z`);

  const { correctedClock } = await phone.startRuntime();

  expect(correctedClock.now().toISOString().slice(0, 13)).toBe(expectedHour);
});

test('a response that arrives in the background does not confirm the offset for the return to the app', async () => {
  const phone = await createPhone(server);
  phone.adapters.clock.setTime('2026-03-02T13:00Z');
  const session = await phone.signIn(await signUpUser(server.apiUrl));
  const { api, correctedClock } = session.services;
  phone.adapters.appState.setForeground(false);
  await api.get('/me');
  phone.adapters.connectivity.setOnline(false);

  phone.adapters.appState.setForeground(true);

  expect(correctedClock.takeAnswerTimestamp().isClockUnconfirmed).toBe(true);
});
