import { screen } from '@testing-library/react-native';
import { createPrinter } from '../../dev/demo/labels';
import { chooseCopies, listQrCodes, openLabelsTab, printOneLabel } from './support/labels';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

test('frozen labels of a product are added to its chosen chilled labels', async () => {
  const productFields = { storageShelfLives: { chilled: 4320, frozen: 43_200 } };
  const { listJobs } = await openLabelsTab(server, { productFields });
  await chooseCopies('3');
  await pressControls('Molho de tomate', 'Frozen');
  await fillField('Number of labels', '2');

  await pressControls('Add to the print job', 'Print 5 labels');

  await screen.findByText('5 labels sent to Cozinha');
  expect(listJobs()[0].match(/Chilled|Frozen/g)).toEqual(['Chilled', 'Chilled', 'Chilled', 'Frozen', 'Frozen']);
});

test('a chosen label prints the shelf life that its product has by then', async () => {
  const { device, owner, product, listJobs } = await openLabelsTab(server);
  await chooseCopies('1');
  await owner.put(`/products/${product.id}`, { shelfLifeMinutes: 1440 });
  await waitUntilSynced(device.session);

  await pressControl('Print 1 label');

  await screen.findByText('1 label sent to Cozinha');
  expect(listJobs()).toEqual([expect.stringContaining('^FD2026-03-03 07:0')]);
});

test('a chosen label whose product was deleted names itself and does not print', async () => {
  const { device, owner, product, listUploaded } = await openLabelsTab(server);
  await pressControl('One more: Molho de tomate');
  await owner.delete(`/products/${product.id}`);
  await waitUntilSynced(device.session);

  await pressControl('Print 1 label');

  expect(await screen.findByText(/^“Molho de tomate” is out of date/)).toBeOnTheScreen();
  expect(await listUploaded('/labels')).toEqual([]);
});

test('a name that does not fit asks before printing', async () => {
  const name = 'W'.repeat(200);
  const { manager, store, device, listJobs } = await openLabelsTab(server, { productFields: { name } });
  await createPrinter(manager, store, { widthMm: 40, heightMm: 25, isDefault: true });
  await waitUntilSynced(device.session);

  await printOneLabel(name);

  expect(await screen.findByText('The name does not fit')).toBeOnTheScreen();
  expect(listJobs()).toEqual([]);
});

test('the chosen labels survive a restart', async () => {
  const { device } = await openLabelsTab(server);
  await chooseCopies('3');

  await device.kill();
  launchApp(device);

  await pressControl('Labels');
  expect(await screen.findByLabelText('Print 3 labels')).toBeOnTheScreen();
});

test('a saved batch of 40 labels prints in three taps from Tasks, each with its own QR code', async () => {
  const { listJobs } = await openLabelsTab(server);
  await chooseCopies('40');
  await pressControls('Chosen labels', 'Save as a batch');
  await fillField('Name', 'Morning');
  await pressControl('Save');
  await screen.findByText('“Morning” saved');
  await pressControl('Clear selection');
  await screen.findByText('Clear the chosen labels?');
  await pressControls('Clear selection', 'Tasks');

  await pressControls('Labels', 'Morning', 'Print 40 labels');

  await screen.findByText('40 labels sent to Cozinha');
  expect(new Set(listQrCodes(listJobs()[0])).size).toBe(40);
});
