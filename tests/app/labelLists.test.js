import { screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/demo/accounts';
import { createSupplier } from '../../dev/demo/inventory';
import { createLabel, createLabelOutcome, createWasteEntry } from '../../dev/demo/labels';
import { savePin } from '../../src/state/device/pinThunks';
import { accountUnlocked } from '../../src/state/device/slice';
import { signInWithPin } from './support/accounts';
import { listQrCodes, openLabelsTab, printOneLabel, scanQrCode } from './support/labels';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { fillField, pressControl, pressControls } from './support/ui';

const EXPIRED = { expiresAt: '2026-03-02T09:00:00Z' };
const BACKLOG = { preparedAt: '2026-01-01T10:00:00Z', expiresAt: '2026-01-04T10:00:00Z' };

const server = setUpServer();

describe('lists', () => {
  test('the unprinted labels that are in date print as one job and become printed', async () => {
    const labelFields = [{ printed: false, copyCount: 2 }, { printed: false }, { printed: false, ...EXPIRED }];
    const { listJobs, listUploaded } = await openLabelsTab(server, { labelFields });

    await pressControls('Unprinted 2', 'Print 3 labels');

    await screen.findByText('Everything is printed');
    expect(listJobs()).toHaveLength(1);
    expect((await listUploaded('/labels')).filter((label) => label.printed)).toHaveLength(2);
  });

  test('an empty unprinted list offers the scanner instead of a disabled button', async () => {
    await openLabelsTab(server);

    await pressControl('Unprinted');

    expect(await screen.findByRole('button', { name: 'Scan a label' })).toBeOnTheScreen();
  });

  test('a reprint of one container keeps its dates, preparer and QR code', async () => {
    const { labels, listJobs } = await openLabelsTab(server, {
      labelFields: [{ productName: 'Farofa', copyCount: 2 }],
    });

    await pressControls('Recent', 'Farofa', '#1', 'Reprint 1 label');

    await screen.findByText('1 label sent to Cozinha');
    expect(listJobs()).toEqual([expect.stringMatching(/2026-03-01 10:00.*2026-03-04 10:00.*Marcos Lima/s)]);
    expect(listQrCodes(listJobs()[0])).toEqual([`${labels[0].id}/2`]);
  });

  test('containers that expired over 7 days ago are listed, and are discarded together offline', async () => {
    const dates = { preparedAt: '2026-02-01T10:00:00Z', expiresAt: '2026-02-04T10:00:00Z' };
    const labelFields = [{ ...dates, copyCount: 12 }, dates];
    const { device, listUploaded } = await openLabelsTab(server, { labelFields });
    device.adapters.connectivity.setOnline(false);

    await pressControls('Expired 2', 'Select all', 'Discard', 'Confirm');

    await screen.findByText('13 discarded');
    await screen.findByText('Nothing to mark from the last 30 days');
    device.adapters.connectivity.setOnline(true);
    expect(await listUploaded('/labels')).toMatchObject([{ isOpen: false }, { isOpen: false }]);
  });

  test('a manager closes at once the containers that expired over 30 days ago', async () => {
    await openLabelsTab(server, { role: 'manager', labelFields: [{ ...BACKLOG, copyCount: 12 }, BACKLOG] });
    await pressControls('Expired', '13 unmarked containers expired over 30 days ago');

    await pressControls('Close all', 'Confirm');

    expect(await screen.findByText('Nothing to mark from over 30 days ago')).toBeOnTheScreen();
  });

  test('an offline mark shows on a label outside the working set', async () => {
    const { device, labels } = await openLabelsTab(server, { labelFields: [{ ...BACKLOG, copyCount: 2 }] });
    await scanQrCode(device, `${labels[0].id}/2`);
    await screen.findByText('Expired. Do not serve this product.');
    device.adapters.connectivity.setOnline(false);

    await pressControls('Discard', 'Confirm');

    expect(await screen.findByText('#2 · Discarded · Past its date')).toBeOnTheScreen();
  });

  test('a recall search by lot counts the open containers of every store', async () => {
    const labelFields = [{ lot: 'L0412', copyCount: 2 }, { lot: 'L9' }];
    const { owner, otherStore } = await openLabelsTab(server, { role: 'owner', labelFields });
    await createLabelOutcome(owner, await createLabel(owner, otherStore, { lot: 'L0412', copyCount: 3 }), {
      copyNumber: 2,
    });
    await pressControls('More', 'Search labels');

    await fillField('Product, brand or lot', 'l0412');

    expect(await screen.findByText('4 containers still open')).toBeOnTheScreen();
    expect(screen.getByText('Manaus · Lot L0412 · Open: #1, #3')).toBeOnTheScreen();
  });
});

describe('two devices', () => {
  test('labels that another device has just printed are not printed again', async () => {
    const { manager, labels, listJobs } = await openLabelsTab(server, { labelFields: [{ printed: false }] });
    await pressControl('Unprinted 1');
    await screen.findByLabelText('Print 1 label');
    await manager.put(`/labels/${labels[0].id}`, { printed: true });

    await pressControl('Print 1 label');

    await screen.findByText(/^Nothing is left to print/);
    expect(listJobs()).toEqual([]);
  });

  test('retrying a failed job leaves out the labels that another device has printed since', async () => {
    const { device, manager, listJobs, listUploaded } = await openLabelsTab(server);
    device.fakePrinter.setMode('paper_out');
    await printOneLabel();
    await screen.findByText('Printer out of paper');
    const [label] = await listUploaded('/labels');
    await manager.put(`/labels/${label.id}`, { printed: true });
    device.fakePrinter.setMode('ready');

    await pressControl('Try again');

    await screen.findByText(/^Nothing is left to print/);
    expect(listJobs()).toEqual([]);
  });

  test('discarding three containers of which another device marked two reports one', async () => {
    const { manager, labels } = await openLabelsTab(server, { labelFields: [{ copyCount: 3, ...EXPIRED }] });
    await pressControls('Expired 1', 'Molho de tomate', 'Discard');
    await screen.findByText('Discard 3 containers');
    await createLabelOutcome(manager, labels[0], { copyCount: 2 });

    await pressControl('Confirm');

    expect(await screen.findByText('1 discarded · 2 were already marked')).toBeOnTheScreen();
  });

  test('an offline discard of a container that another device used fails visibly, and the others are stored', async () => {
    const { device, manager, labels } = await openLabelsTab(server, { labelFields: [{ copyCount: 3, ...EXPIRED }] });
    await waitUntilSynced(device.session);
    device.adapters.connectivity.setOnline(false);
    await createLabelOutcome(manager, labels[0], { copyNumber: 2 });
    await pressControls('Expired 1', 'Molho de tomate', 'Discard', 'Confirm');
    await screen.findByText('3 discarded');

    device.adapters.connectivity.setOnline(true);

    await waitForRejections(device.session, ['container_closed']);
    expect(await screen.findByText('1 used')).toBeOnTheScreen();
    expect(screen.getByText('2 discarded')).toBeOnTheScreen();
  });

  test("on one offline device, a second cook prints, scans and marks the first cook's unprinted labels", async () => {
    const { device, owner, staff, store, listJobs, listUploaded } = await openLabelsTab(server);
    const otherCook = await addMember(owner, 'staff', [store], { name: 'Bia Reis' });
    const { deviceStore } = await device.startRuntime();
    await deviceStore.dispatch(savePin(staff.user.id, '1379'));
    const otherSession = await signInWithPin(device, otherCook, '2580');
    async function openLabelsAs({ user }) {
      deviceStore.dispatch(accountUnlocked(user.id));
      await screen.findByText(new RegExp(`^${user.name.split(' ')[0]} · `));
      await pressControl('Labels');
    }
    await screen.findByText(/^Bia · /);
    device.adapters.connectivity.setOnline(false);
    device.fakePrinter.setMode('paper_out');
    await openLabelsAs(staff);
    await pressControl('One more: Molho de tomate');
    await screen.findByLabelText('Print 1 label');
    await pressControls('One more: Molho de tomate', 'Print 2 labels', 'Close');
    device.fakePrinter.setMode('ready');

    await openLabelsAs(otherCook);
    await pressControls('Unprinted 1', 'Print 2 labels');
    await screen.findByText('Everything is printed');
    await pressControl('Print');
    await scanQrCode(device, listQrCodes(listJobs()[0])[1]);
    await pressControl('Mark used');
    await screen.findByText('#2 · Used');
    device.adapters.connectivity.setOnline(true);

    await waitUntilSynced(otherSession);
    expect(await listUploaded('/labels')).toMatchObject([
      { preparerName: 'Ana Souza', printed: true, outcomes: [{ copyNumbers: [2], byUserName: 'Bia Reis' }] },
    ]);
  });
});

describe('waste', () => {
  test("a discard takes a reason, and the label's quantity in the product's unit", async () => {
    const { device, labels, listUploaded } = await openLabelsTab(server, { labelFields: [{ quantity: '500 g' }] });
    await scanQrCode(device, labels[0].id);

    await pressControls('Discard', 'Spoiled', 'Confirm');

    await screen.findByText('Discarded · Spoiled');
    expect(await listUploaded('/waste')).toMatchObject([{ reason: 'spoiled', quantity: 0.5, unit: 'kg' }]);
  });

  test('food without a label is discarded offline', async () => {
    const { device, product, listUploaded } = await openLabelsTab(server);
    device.adapters.connectivity.setOnline(false);
    await pressControls(
      'More',
      'Discards without a label',
      'Record a discard',
      'Product',
      'Molho de tomate',
      'Leftover',
    );
    await fillField('Quantity', '1,5');

    await pressControl('Save');

    await screen.findByText('Leftover · 1.5 kg');
    device.adapters.connectivity.setOnline(true);
    expect(await listUploaded('/waste')).toMatchObject([{ productId: product.id, quantity: 1.5 }]);
  });

  test('the report says what has no price, and exports each discard', async () => {
    const { device, owner, company, staff, store, product } = await openLabelsTab(server, { role: 'manager' });
    await createSupplier(owner, company, { prices: [{ productId: product.id, priceCents: 1050 }] });
    await createWasteEntry(staff, store, { productId: product.id, recordedAt: '2026-03-01T15:00:00Z' });
    await createWasteEntry(staff, store, { productName: '=Caldo', recordedAt: '2026-03-01T16:00:00Z' });
    await pressControls('More', 'Waste report');
    await screen.findByText('Not included: 1 discard without a supplier price.');

    await pressControl('Export CSV');

    await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
    expect(device.adapters.sharing.sharedItems[0].text.split('\r\n').slice(1)).toEqual([
      '2026-03-01 12:00;Centro;Molho de tomate;Spoiled;;2;kg;21;Ana Souza',
      `2026-03-01 13:00;Centro;"'=Caldo";Spoiled;;2;kg;;Ana Souza`,
    ]);
  });
});
