import { screen, waitFor } from '@testing-library/react-native';
import { openLabelsTab, printOneLabel } from '../app/support/labels';
import { setUpServer } from '../app/support/server';
import { pickDateTime, pressControl } from '../app/support/ui';

const server = setUpServer();

test('acceptance 6: 3 days of shelf life from 2026-03-01 10:00 shows and prints 2026-03-04 10:00', async () => {
  const { listJobs } = await openLabelsTab(server);
  await pressControl('Molho de tomate');

  await pickDateTime('Prep date', '2026-03-01');
  await pickDateTime('Prep time', '10:00');

  expect(await screen.findByText('2026-03-04 10:00')).toBeOnTheScreen();
  await pressControl('Add to the print job');
  await pressControl('Print 1 label');
  await screen.findByText('1 label sent to Cozinha');
  expect(listJobs()).toEqual([expect.stringContaining('^FD2026-03-04 10:00^FS')]);
});

test('acceptance 7: a printer that does not respond in 5 s is not reachable, and the label is unprinted', async () => {
  const { device, listUploaded } = await openLabelsTab(server);
  device.fakePrinter.setMode('unreachable');

  await printOneLabel();
  await waitFor(() => expect(device.adapters.tcpSocket.sockets).toHaveLength(1));
  device.adapters.clock.advanceTime(5000);

  expect(await screen.findByText('Printer not reachable')).toBeOnTheScreen();
  await pressControl('Close');
  await pressControl('Unprinted 1');
  expect(await screen.findByLabelText('Print Molho de tomate')).toBeOnTheScreen();
  expect(await listUploaded('/labels')).toMatchObject([{ printed: false }]);
});
