import { screen } from '@testing-library/react-native';
import { setUpServer } from '../app/support/server';
import { launchSignedInApp, pressControl } from '../app/support/ui';
import { createScheduledChecklist } from '../support/checklists';

const server = setUpServer();

test('acceptance 5: the dashboard shows a run that is unfinished at 10:01 as late', async () => {
  const { owner, store } = await createScheduledChecklist(server);
  await server.setTime('2026-03-02T09:57:00-03:00');
  const device = await launchSignedInApp(server, owner, store);
  await screen.findByText('0 done · 0 late · 1 pending');

  await server.setTime('2026-03-02T10:01:00-03:00');
  device.adapters.clock.advanceTime(30_000);

  expect(await screen.findByLabelText('Late: 1')).toBeOnTheScreen();
  await pressControl('0 done · 1 late · 0 pending');
  expect(await screen.findByRole('button', { name: /Abertura/ })).toHaveTextContent(/Late/);
});
