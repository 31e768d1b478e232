import { screen, waitFor } from '@testing-library/react-native';
import { createPrinter } from '../../dev/demo/labels';
import { createProduct } from '../../src/state/products/thunks';
import { selectUnsentOperations } from '../../src/state/queue/selectors';
import { discardOperations } from '../../src/state/queue/thunks';
import { signInWithPin } from './support/accounts';
import { chooseCopies, listQrCodes, openLabelsTab, printOneLabel } from './support/labels';
import { setUpServer } from './support/server';
import { fillField, launchApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

function queueProduct({ device, store }) {
  device.adapters.connectivity.setOnline(false);
  const fields = {
    name: 'Farofa',
    unit: 'kg',
    shelfLifeMinutes: 60,
    storageShelfLives: {},
    minStock: 0,
    targetStock: 0,
  };
  return device.session.reduxStore.dispatch(createProduct(store, fields));
}

test('two taps print one label with its preparer and store, and upload it as printed', async () => {
  const { listJobs, listUploaded } = await openLabelsTab(server);

  await printOneLabel();

  await screen.findByText('1 label sent to Cozinha');
  expect(listJobs()).toEqual([expect.stringMatching(/Molho de tomate.*2026-03-05 07:0.*By: Ana Souza.*Centro/s)]);
  expect(await listUploaded('/labels')).toMatchObject([{ printed: true, preparerName: 'Ana Souza' }]);
});

test('a product and a typed name print as one job with their copy counts', async () => {
  const { listJobs } = await openLabelsTab(server);
  await pressControl('One more: Molho de tomate');
  await fillField('Search or type a product', 'Caldo verde');
  await pressControl('Make a label for “Caldo verde”');
  await fillField('Shelf life', '2');
  await fillField('Number of labels', '39');
  await pressControl('Add to the print job');

  await pressControl('Print 40 labels');

  await screen.findByText('40 labels sent to Cozinha');
  expect(listJobs().map((job) => job.match(/Molho|Caldo/g))).toEqual([['Molho', ...Array(39).fill('Caldo')]]);
});

test("choosing a storage method applies that method's shelf life", async () => {
  await openLabelsTab(server, { productFields: { storageShelfLives: { chilled: 4320, frozen: 43_200 } } });
  await pressControl('Molho de tomate');

  await pressControl('Frozen');

  expect(await screen.findByText(/^2026-04-01 07:0/)).toBeOnTheScreen();
});

test("with a manufacturer's expiry of tomorrow, a 3-day label expires tomorrow", async () => {
  await openLabelsTab(server);
  await pressControl('Molho de tomate');

  await pickDateTime("Manufacturer's expiry", '2026-03-03');

  expect(await screen.findByText('2026-03-03 23:59')).toBeOnTheScreen();
});

test('a label of a queued product prints without the API and uploads after the product', async () => {
  const context = await openLabelsTab(server, { role: 'manager' });
  const productId = await queueProduct(context);
  await printOneLabel('Farofa');
  await screen.findByText('1 label sent to Cozinha');

  context.device.adapters.connectivity.setOnline(true);

  expect(await context.listUploaded('/labels')).toMatchObject([{ productId, printed: true }]);
});

test("a label uploads under its name after its product's upload is discarded", async () => {
  const context = await openLabelsTab(server, { role: 'manager' });
  const { reduxStore } = context.device.session;
  await queueProduct(context);
  await printOneLabel('Farofa');
  await screen.findByText('1 label sent to Cozinha');

  await reduxStore.dispatch(discardOperations(selectUnsentOperations(reduxStore.getState()).slice(0, 1)));
  context.device.adapters.connectivity.setOnline(true);

  expect(await context.listUploaded('/labels')).toMatchObject([{ productId: null, productName: 'Farofa' }]);
});

test('a label is still unprinted after the app is killed offline while it connects', async () => {
  const { device } = await openLabelsTab(server);
  device.adapters.connectivity.setOnline(false);
  device.fakePrinter.setMode('unreachable');
  await printOneLabel();
  await waitFor(() => expect(device.adapters.tcpSocket.sockets).toHaveLength(1));

  await device.kill();
  launchApp(device);

  await pressControl('Labels');
  expect(await screen.findByText('Unprinted 1')).toBeOnTheScreen();
});

test('a printer without paper says so, and the label stays unprinted without a resend', async () => {
  const { device, listUploaded } = await openLabelsTab(server);
  device.fakePrinter.setMode('paper_out');

  await printOneLabel();

  await screen.findByText('Printer out of paper');
  device.fakePrinter.setMode('ready');
  device.adapters.appState.setForeground(true);
  expect(await listUploaded('/labels')).toMatchObject([{ printed: false }]);
  expect(device.adapters.tcpSocket.sockets).toHaveLength(1);
});

test('a label can be sent anyway to a printer that stopped replying, without being recorded twice', async () => {
  const { device, listUploaded } = await openLabelsTab(server);
  device.fakePrinter.setMode('silent');
  await printOneLabel();

  await pressControl('Send anyway');

  await screen.findByText('1 label sent to Cozinha');
  expect(await listUploaded('/labels')).toMatchObject([{ printed: true }]);
});

test('a connection lost during a job says that some labels may have printed', async () => {
  const { device } = await openLabelsTab(server);
  device.fakePrinter.setMode('disconnecting');

  await printOneLabel();

  expect(await screen.findByText('Some labels may have printed')).toBeOnTheScreen();
});

test('without a printer the label is kept as unprinted', async () => {
  const { listUploaded } = await openLabelsTab(server, { hasPrinter: false });

  await printOneLabel();

  await screen.findByText('No printer in this store');
  expect(await listUploaded('/labels')).toMatchObject([{ printed: false }]);
});

test('staff are not sent to the printers that they cannot add', async () => {
  await openLabelsTab(server, { hasPrinter: false });

  await printOneLabel();

  await screen.findByText('No printer in this store');
  expect(screen.queryByText('Open printers')).toBeNull();
});

test('a wrong device clock asks to confirm the corrected time before printing', async () => {
  const { device } = await openLabelsTab(server);
  device.adapters.clock.setTime('2026-03-09T10:00:00Z');
  device.adapters.appState.setForeground(true);
  await screen.findByText(/Turn on automatic date and time/);

  await printOneLabel();

  expect(await screen.findByText(/the store's time to be 2026-03-02 0[67]:/)).toBeOnTheScreen();
  expect(device.adapters.tcpSocket.sockets).toEqual([]);
});

test("staff print on a printer other than the store's default", async () => {
  const { manager, store, device } = await openLabelsTab(server);
  await createPrinter(manager, store, { name: 'Bar', model: 'epson', host: '192.0.2.51' });
  await pressControl('Cozinha · 60 × 40 mm');
  await pressControl('Use on this phone');
  await pressControl('Back');
  await screen.findByLabelText('Bar · 80 mm roll');

  await printOneLabel();

  await screen.findByText('1 label sent to Bar');
  expect(device.adapters.tcpSocket.sockets[0].options.host).toBe('192.0.2.51');
});

test("the printer chosen on a device also applies to the device's other accounts", async () => {
  const { manager, store, device } = await openLabelsTab(server);
  await createPrinter(manager, store, { name: 'Bar', model: 'epson', host: '192.0.2.51' });
  await pressControls('Cozinha · 60 × 40 mm', 'Use on this phone');

  await signInWithPin(device, manager, '2580');

  await screen.findByLabelText('Today');
  await pressControl('Labels');
  expect(await screen.findByLabelText('Bar · 80 mm roll')).toBeOnTheScreen();
});

test("a device in English prints in the store's language, which is Portuguese until a manager changes it", async () => {
  const { listJobs } = await openLabelsTab(server, { role: 'manager', labelLocale: null });

  await printOneLabel();
  await screen.findByText('1 label sent to Cozinha');
  await pressControls('Cozinha · 60 × 40 mm', 'English', 'Back');
  await printOneLabel();

  const expectedJobs = [expect.stringContaining('^FD05/03/2026'), expect.stringContaining('^FD2026-03-05')];
  await waitFor(() => expect(listJobs()).toEqual(expectedJobs));
});

describe('when the paper ends during a job of 5 labels', () => {
  async function interruptJob() {
    const context = await openLabelsTab(server);
    await chooseCopies('5');
    context.device.fakePrinter.setMode('paper_ending');
    await pressControl('Print 5 labels');
    await screen.findByText('The paper ran out while printing');
    return context;
  }

  test('only the missing labels stay unprinted and print later', async () => {
    const { device, listJobs } = await interruptJob();
    await fillField('How many of the 5 came out?', '3');
    await pressControl('Print the 2 missing labels');
    await screen.findByText('Printer out of paper');
    device.fakePrinter.setMode('ready');

    await pressControls('Close', 'Unprinted 1', 'Print 2 labels');

    await screen.findByText('Everything is printed');
    expect(listQrCodes(listJobs()[1])).toEqual(listQrCodes(listJobs()[0]).slice(3));
  });

  test('the labels can be marked as printed without another job', async () => {
    const { listJobs, listUploaded } = await interruptJob();

    await pressControl('All came out: mark as printed');

    await screen.findByLabelText('Unprinted');
    expect(await listUploaded('/labels')).toMatchObject([{ printed: true }]);
    expect(listJobs()).toHaveLength(1);
  });
});
