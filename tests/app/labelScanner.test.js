import { screen } from '@testing-library/react-native';
import { createLabel, createLabelOutcome } from '../../dev/demo/labels';
import { openLabelsTab, scanQrCode } from './support/labels';
import { setUpServer } from './support/server';
import { pressControl, pressControls } from './support/ui';

const server = setUpServer();

describe('the scanner', () => {
  test('marks one container after another as used, with one tap each', async () => {
    const { device, labels, listUploaded } = await openLabelsTab(server, { labelFields: [{ copyCount: 3 }] });

    await scanQrCode(device, `${labels[0].id}/3`);
    await pressControl('Mark used');
    await screen.findByText('#3 · Used');
    device.adapters.camera.showQrCode(`${labels[0].id}/1`);
    await pressControl('Mark used');
    await screen.findByText('#1 · Used');

    expect(await listUploaded('/labels')).toMatchObject([{ outcomes: [{ copyNumbers: [3] }, { copyNumbers: [1] }] }]);
  });

  test('says that a container was used, and undoes that', async () => {
    const { device, manager, labels, listUploaded } = await openLabelsTab(server, { labelFields: [{ copyCount: 2 }] });
    await createLabelOutcome(manager, labels[0], { copyNumber: 2 });
    await scanQrCode(device, `${labels[0].id}/2`);
    await screen.findByText('#2 · Used');

    await pressControl('Undo');

    await screen.findByLabelText('Mark used');
    expect(await listUploaded('/labels')).toMatchObject([{ usedCount: 0 }]);
  });

  test('marks one container for a code without a copy number', async () => {
    const { device, labels, listUploaded } = await openLabelsTab(server, { labelFields: [{ copyCount: 3 }] });
    await scanQrCode(device, labels[0].id);

    await pressControl('Mark used');

    await screen.findByLabelText('Undo');
    expect(await listUploaded('/labels')).toMatchObject([{ usedCount: 1, isOpen: true }]);
  });

  test('gives a frozen container its thawing label offline, and closes the old one', async () => {
    const productFields = { storageShelfLives: { frozen: 4320, thawing: 1440 } };
    const labelFields = [{ storageMethod: 'frozen', brand: 'Serra Azul', lot: 'L7' }];
    const { device, labels, listJobs, listUploaded } = await openLabelsTab(server, { productFields, labelFields });
    device.adapters.connectivity.setOnline(false);
    await scanQrCode(device, labels[0].id);

    await pressControls('Thaw', 'Print 1 label');

    await screen.findByText('Relabelled');
    expect(listJobs()).toEqual([expect.stringMatching(/Thawing since: 2026-03-02.*2026-03-03.*Serra Azul.*L7/s)]);
    device.adapters.connectivity.setOnline(true);
    expect(await listUploaded('/labels')).toMatchObject([
      { sourceLabelId: labels[0].id, printed: true },
      { isOpen: false },
    ]);
  });

  test('shows no access for a label of a store out of scope', async () => {
    const { device, owner, otherStore } = await openLabelsTab(server);
    const label = await createLabel(owner, otherStore);

    await scanQrCode(device, label.id);

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  test("reprints another store's label in its time zone, on the active store's printer, which it names", async () => {
    const { device, owner, otherStore, listJobs } = await openLabelsTab(server, { role: 'owner' });
    await scanQrCode(device, (await createLabel(owner, otherStore)).id);
    await pressControl('Open the label');
    await screen.findByText(/^Prints on Cozinha at Centro/);

    await pressControl('Reprint 1 label');

    await screen.findByText('1 label sent to Cozinha');
    expect(listJobs()).toEqual([expect.stringMatching(/04\/03\/2026 09:00.*Manaus/s)]);
  });

  test("says that a code is not a label's", async () => {
    const { device } = await openLabelsTab(server);

    await scanQrCode(device, 'Mesa 12');

    expect(await screen.findByText('This QR code is not from a Prumo label.')).toBeOnTheScreen();
  });
});
