import { screen, waitFor } from '@testing-library/react-native';
import { listQrCodes, openLabelsTab, printOneLabel } from './support/labels';
import { setUpServer } from './support/server';
import { fillField, pressControl, pressControls } from './support/ui';

const BANNER_TEXT = 'Sent, not confirmed. Print again?';

const server = setUpServer();

const openWithSilentPrinter = () => openLabelsTab(server, { printerFields: { answersStatus: false } });

async function printThreeLabels() {
  await pressControls(...Array(3).fill('One more: Molho de tomate'), 'Print 3 labels');
}

test('one tap sends the same label again to a printer that reports no status', async () => {
  const { listJobs } = await openWithSilentPrinter();
  await printOneLabel();

  await pressControl(BANNER_TEXT);

  await waitFor(() => expect(listJobs()).toHaveLength(2));
  expect(listJobs()[1]).toBe(listJobs()[0]);
});

test('a repeat that did not reach the printer is sent by Try again', async () => {
  const { device, listJobs } = await openWithSilentPrinter();
  await printOneLabel();
  await screen.findByText('1 label sent to Cozinha');
  const { tcpSocket, clock } = device.adapters;
  const socketCount = tcpSocket.sockets.length;
  tcpSocket.setRejecting(true);
  await pressControl(BANNER_TEXT);
  await waitFor(() => expect(tcpSocket.sockets.length).toBeGreaterThan(socketCount));
  clock.advanceTime(5000);
  await screen.findByText('Printer not reachable');
  tcpSocket.setRejecting(false);

  await pressControl('Try again');

  await waitFor(() => expect(listJobs()).toHaveLength(2));
});

test('an unconfirmed job is repeated from the first label that did not come out', async () => {
  const { listJobs } = await openWithSilentPrinter();
  await printThreeLabels();

  await pressControl(BANNER_TEXT);
  await fillField('How many of the 3 came out?', '2');
  await pressControl(/^Print .*missing/);

  await waitFor(() => expect(listJobs()).toHaveLength(2));
  expect(listQrCodes(listJobs()[1])).toEqual([expect.stringMatching(/\/3$/)]);
});

test('confirming that all labels came out removes the banner', async () => {
  await openWithSilentPrinter();
  await printThreeLabels();

  await pressControls(BANNER_TEXT, 'All came out: mark as printed');

  await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
});

test('the banner is not shown 6 minutes after the job', async () => {
  const { device } = await openWithSilentPrinter();
  await printOneLabel();
  await screen.findByText(BANNER_TEXT);

  await server.setTime('2026-03-02T10:07:00Z');
  device.adapters.clock.setTime('2026-03-02T10:07:00Z');
  await pressControl('Recent');

  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});

test('a job that the printer confirmed shows no banner', async () => {
  await openLabelsTab(server);

  await printOneLabel();

  await screen.findByText('1 label sent to Cozinha');
  expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
});
