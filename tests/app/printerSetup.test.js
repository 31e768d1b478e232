import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openLabelsTab, printOneLabel } from './support/labels';
import { setUpServer } from './support/server';
import { fillField, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function fillPrinterForm(modelName = 'Zebra') {
  const context = await openLabelsTab(server, { role: 'manager', hasPrinter: false });
  await pressControl('No printer');
  await pressControl('Add printer');
  await fillField('Name', 'Confeitaria');
  await pressControl('Model');
  await pressControl(modelName);
  await fillField('IP address', '192,000,002,050');
  return context;
}

async function savePrinterForm() {
  await pressControl('Save');
  await screen.findByText('In use on this phone');
}

test("a printer is saved with its model's settings and the result of its test label", async () => {
  const { listUploaded } = await fillPrinterForm('TSC');
  await pressControl('Print a test label');
  await pressControl('It looks right');

  await savePrinterForm();

  expect(await listUploaded('/printers')).toMatchObject([
    { host: '192.0.2.50', port: 9100, language: 'tspl', codePage: 'windows1252', answersStatus: true, isDefault: true },
  ]);
});

test.each([
  ['It looks right', false],
  ['Nothing came out, or only codes', null],
])('without a status reply, "%s" saves answersStatus %s', async (outcome, answersStatus) => {
  const { device, listUploaded } = await fillPrinterForm();
  device.fakePrinter.setMode('silent');
  await pressControl('Print a test label');

  await pressControl(outcome);
  await savePrinterForm();

  expect(await listUploaded('/printers')).toMatchObject([{ answersStatus }]);
});

test('wrong accents print another test label with the next code page', async () => {
  const { listJobs } = await fillPrinterForm();
  await pressControl('Print a test label');

  await pressControl('Wrong accents: try another setting');

  await waitFor(() => expect(listJobs()).toHaveLength(2));
  expect(listJobs()).toEqual([expect.stringContaining('Feijão, Açaí'), expect.stringContaining('Feijao, Acai')]);
});

test('a failed first connection offers a retry, and on iOS explains the local network permission', async () => {
  const { device } = await fillPrinterForm();
  device.adapters.tcpSocket.setRejecting(true);

  await pressControl('Print a test label');
  await waitFor(() => expect(device.adapters.tcpSocket.sockets).not.toEqual([]));
  device.adapters.clock.advanceTime(5000);

  await screen.findByText('Printer not reachable');
  expect(screen.queryAllByText(/devices on the local network/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  device.adapters.tcpSocket.setRejecting(false);
  await pressControl('Try again');
  expect(await screen.findByText('How did the label come out?')).toBeOnTheScreen();
});

test('a printer that is still queued prints labels', async () => {
  const { device } = await fillPrinterForm();
  device.adapters.connectivity.setOnline(false);
  await savePrinterForm();
  await pressControl('Back');

  await printOneLabel();

  expect(await screen.findByText('1 label sent to Confeitaria')).toBeOnTheScreen();
});

test('a manager edits a printer', async () => {
  const { listUploaded } = await openLabelsTab(server, { role: 'manager' });
  await pressControl('Cozinha · 60 × 40 mm');
  await pressControl('Edit Cozinha');

  await pressControl('40 × 40 mm');
  await savePrinterForm();

  expect(await listUploaded('/printers')).toMatchObject([{ widthMm: 40, heightMm: 40, answersStatus: true }]);
});

test('a manager deletes a printer', async () => {
  const { listUploaded } = await openLabelsTab(server, { role: 'manager' });
  await pressControl('Cozinha · 60 × 40 mm');
  await pressControl('Edit Cozinha');

  await pressControl('Delete');
  await screen.findByText('Delete Cozinha?');
  await pressControl('Delete');

  await screen.findByText('No printer in this store');
  expect(await listUploaded('/printers')).toEqual([]);
});

test.each([
  ['IP address', '192.0.2.51'],
  ['Port', '9101'],
])('changing the %s makes the printer untested', async (fieldLabel, text) => {
  await openLabelsTab(server, { role: 'manager' });
  await pressControls('Cozinha · 60 × 40 mm', 'Edit Cozinha');

  await fillField(fieldLabel, text);
  await savePrinterForm();

  expect(await screen.findByText('Not tested')).toBeOnTheScreen();
});

test('a printer is saved with a found address and a typed size', async () => {
  const { listUploaded } = await fillPrinterForm();

  await pressControls('Find printers', '192.0.2.51', 'Other size');
  await fillField('Width', '72');
  await fillField('Height', '34');
  await savePrinterForm();

  expect(await listUploaded('/printers')).toMatchObject([{ host: '192.0.2.51', widthMm: 72, heightMm: 34 }]);
});
