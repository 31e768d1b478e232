import { screen, waitFor } from '@testing-library/react-native';
import { createPrinter } from '../../dev/demo/labels';
import { selectQueueItems } from '../../src/state/queue/slice';
import { discardItem } from '../../src/state/queue/thunks';
import { createProduct } from '../../src/state/products/thunks';
import { openLabelsTab, printOneLabel } from './support/labels';
import { setUpServer } from './support/server';
import { fillField, launchApp, pickDateTime, pressControl } from './support/ui';

const server = setUpServer();

function queueProduct({ phone, store }) {
  phone.adapters.connectivity.setOnline(false);
  const fields = {
    name: 'Farofa',
    unit: 'kg',
    shelfLifeMinutes: 60,
    storageShelfLives: {},
    minStock: 0,
    targetStock: 0,
  };
  return phone.session.reduxStore.dispatch(createProduct(store, fields));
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
  expect(listJobs()).toEqual([expect.stringMatching(/Molho de tomate.*\^PQ1\^.*Caldo verde.*2026-03-04.*\^PQ39\^/s)]);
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
  const product = await queueProduct(context);
  await printOneLabel('Farofa');
  await screen.findByText('1 label sent to Cozinha');

  context.phone.adapters.connectivity.setOnline(true);

  expect(await context.listUploaded('/labels')).toMatchObject([{ productId: product.id, printed: true }]);
});

test("a label uploads under its name after its product's upload is discarded", async () => {
  const context = await openLabelsTab(server, { role: 'manager' });
  const { reduxStore } = context.phone.session;
  await queueProduct(context);
  await printOneLabel('Farofa');
  await screen.findByText('1 label sent to Cozinha');

  await reduxStore.dispatch(discardItem(selectQueueItems(reduxStore.getState())[0]));
  context.phone.adapters.connectivity.setOnline(true);

  expect(await context.listUploaded('/labels')).toMatchObject([{ productId: null, productName: 'Farofa' }]);
});

test('a label is still unprinted after the app is killed offline while it connects', async () => {
  const { phone } = await openLabelsTab(server);
  phone.adapters.connectivity.setOnline(false);
  phone.fakePrinter.setMode('unreachable');
  await printOneLabel();
  await waitFor(() => expect(phone.adapters.tcpSocket.sockets).toHaveLength(1));

  await phone.kill();
  launchApp(phone);

  await pressControl('Labels');
  expect(await screen.findByText('Unprinted 1')).toBeOnTheScreen();
});

test('a printer without paper says so, and the label stays unprinted without a resend', async () => {
  const { phone, listUploaded } = await openLabelsTab(server);
  phone.fakePrinter.setMode('paper_out');

  await printOneLabel();

  await screen.findByText('Printer out of paper');
  phone.fakePrinter.setMode('ready');
  phone.adapters.appState.setForeground(true);
  expect(await listUploaded('/labels')).toMatchObject([{ printed: false }]);
  expect(phone.adapters.tcpSocket.sockets).toHaveLength(1);
});

test('a label can be sent anyway to a printer that stopped replying, without being recorded twice', async () => {
  const { phone, listUploaded } = await openLabelsTab(server);
  phone.fakePrinter.setMode('silent');
  await printOneLabel();

  await pressControl('Send anyway');

  await screen.findByText('1 label sent to Cozinha');
  expect(await listUploaded('/labels')).toMatchObject([{ printed: true }]);
});

test('a connection lost during a job says that some labels may have printed', async () => {
  const { phone } = await openLabelsTab(server);
  phone.fakePrinter.setMode('disconnecting');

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

test('a wrong phone clock asks to confirm the corrected time before printing', async () => {
  const { phone } = await openLabelsTab(server);
  phone.adapters.clock.setTime('2026-03-09T10:00:00Z');
  phone.adapters.appState.setForeground(true);
  await screen.findByText(/Turn on automatic date and time/);

  await printOneLabel();

  expect(await screen.findByText(/the store's time to be 2026-03-02 0[67]:/)).toBeOnTheScreen();
  expect(phone.adapters.tcpSocket.sockets).toEqual([]);
});

test("staff print on a printer other than the store's default", async () => {
  const { manager, store, phone } = await openLabelsTab(server);
  await createPrinter(manager, store, { name: 'Bar', model: 'epson', host: '192.0.2.51' });
  await pressControl('Cozinha · 60 × 40 mm');
  await pressControl('Use on this phone');
  await pressControl('Back');
  await screen.findByLabelText('Bar · 80 mm roll');

  await printOneLabel();

  await screen.findByText('1 label sent to Bar');
  expect(phone.adapters.tcpSocket.sockets[0].options.host).toBe('192.0.2.51');
});
