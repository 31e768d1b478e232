import { screen } from '@testing-library/react-native';
import { createLabel } from '../../dev/demo/labels';
import { openLabelsTab } from './support/labels';
import { setUpServer } from './support/server';
import { pressControl } from './support/ui';

const server = setUpServer();

async function scanQrCode(phone, text) {
  await pressControl('Scan');
  await screen.findByText(/Point the camera/);
  phone.adapters.camera.showQrCode(text);
}

test('all unprinted labels print as one job and become printed', async () => {
  const labelFields = [{ printed: false, copyCount: 2 }, { printed: false }];
  const { listJobs, listUploaded } = await openLabelsTab(server, { labelFields });
  await pressControl('Unprinted 2');

  await pressControl('Print 3 labels');

  await screen.findByText('Everything is printed');
  expect(listJobs()).toHaveLength(1);
  expect(await listUploaded('/labels')).toMatchObject([{ printed: true }, { printed: true }]);
});

test('an empty unprinted list offers the scanner instead of a disabled button', async () => {
  await openLabelsTab(server);

  await pressControl('Unprinted');

  expect(await screen.findByRole('button', { name: 'Scan a label' })).toBeOnTheScreen();
});

test('a reprint keeps the original dates and preparer', async () => {
  const { listJobs } = await openLabelsTab(server, { labelFields: [{ productName: 'Farofa', copyCount: 2 }] });
  await pressControl('Recent');
  await pressControl('Farofa');
  await pressControl('One fewer: Farofa');

  await pressControl('Reprint 1 label');

  await screen.findByText('1 label sent to Cozinha');
  expect(listJobs()).toEqual([expect.stringMatching(/2026-03-01 10:00.*2026-03-04 10:00.*Marcos Lima.*\^PQ1\^/s)]);
});

test('a label discarded offline leaves the expired list and uploads later', async () => {
  const labelFields = [{ productName: 'Farofa', copyCount: 2, expiresAt: '2026-03-02T09:00:00Z' }];
  const { phone, listUploaded } = await openLabelsTab(server, { labelFields });
  await pressControl('Expired 1');
  phone.adapters.connectivity.setOnline(false);
  await pressControl('Farofa');

  await pressControl('Discard');
  await pressControl('Confirm');

  await screen.findByText('Nothing expired');
  phone.adapters.connectivity.setOnline(true);
  expect(await listUploaded('/labels')).toMatchObject([{ discardedCount: 2, isOpen: false }]);
});

test('scanning one of three containers marks only that one as used', async () => {
  const { phone, labels, listUploaded } = await openLabelsTab(server, { labelFields: [{ copyCount: 3 }] });
  await scanQrCode(phone, labels[0].id);

  await pressControl('Mark used');
  await pressControl('Confirm');

  await screen.findByText('Molho de tomate: 1 used');
  expect(await listUploaded('/labels')).toMatchObject([{ usedCount: 1, isOpen: true }]);
});

test('scanning a label of a store out of scope shows no access', async () => {
  const { phone, owner, otherStore } = await openLabelsTab(server);
  const label = await createLabel(owner, otherStore);

  await scanQrCode(phone, label.id);

  expect(await screen.findByText('No access')).toBeOnTheScreen();
});

test("scanning another store's label shows it in that store's time zone", async () => {
  const { phone, owner, otherStore } = await openLabelsTab(server, { role: 'owner' });
  const label = await createLabel(owner, otherStore);

  await scanQrCode(phone, label.id);

  expect(await screen.findByText('2026-03-04 09:00')).toBeOnTheScreen();
});

test('scanning a code that is not a label says so', async () => {
  const { phone } = await openLabelsTab(server);

  await scanQrCode(phone, 'Mesa 12');

  expect(await screen.findByText('This QR code is not from a Prumo label.')).toBeOnTheScreen();
});
