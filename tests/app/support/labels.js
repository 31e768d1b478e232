import { screen } from '@testing-library/react-native';
import { createProduct } from '../../../dev/demo/inventory';
import { createLabel, createPrinter } from '../../../dev/demo/labels';
import { createTeam } from '../../support/team';
import { waitUntilSynced } from './sync';
import { fillField, launchSignedInApp, pressControl } from './ui';

/**
 * Opens the Labels tab as `role` in a store with English labels, the product "Molho de tomate" (3 days), the ZPL
 * printer "Cozinha" and a label of the product for each of `labelFields`.
 */
export async function openLabelsTab(
  server,
  { role = 'staff', hasPrinter = true, labelLocale = 'en', productFields, printerFields, labelFields = [] } = {},
) {
  const team = await createTeam(server);
  const { owner, company, manager, store } = team;
  const product = await createProduct(owner, company, productFields);
  if (labelLocale) await manager.put(`/stores/${store.id}/label-locale`, { labelLocale });
  if (hasPrinter) await createPrinter(manager, store, printerFields);
  const labels = await Promise.all(
    labelFields.map((fields) => createLabel(manager, store, { productId: product.id, ...fields })),
  );

  const device = await launchSignedInApp(server, team[role], store);
  await pressControl('Labels');
  await screen.findByLabelText(hasPrinter ? 'Cozinha · 60 × 40 mm' : 'No printer');
  await screen.findByText(product.name);

  async function listUploaded(collectionPath) {
    await waitUntilSynced(device.session);
    return (await owner.get(`${collectionPath}?store=${store.id}&month=2026-03`)).items;
  }
  return { ...team, device, product, labels, listUploaded, listJobs: () => device.fakePrinter.listJobs().map(String) };
}

export async function printOneLabel(productName = 'Molho de tomate') {
  await pressControl(`One more: ${productName}`);
  await pressControl('Print 1 label');
}

export async function chooseCopies(countText) {
  await pressControl('Molho de tomate');
  await fillField('Number of labels', countText);
  await pressControl('Add to the print job');
  await screen.findByLabelText('Chosen labels');
}

export async function scanQrCode(device, text) {
  await pressControl('Scan');
  await screen.findByText(/Point the camera/);
  device.adapters.camera.showQrCode(text);
}

/** Lists the text of each QR code in a ZPL job. */
export const listQrCodes = (job) => [...job.matchAll(/\^FDMA,(.+?)\^FS/g)].map(([, text]) => text);
