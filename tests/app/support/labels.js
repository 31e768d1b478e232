import { screen } from '@testing-library/react-native';
import { createProduct } from '../../../dev/demo/inventory';
import { createLabel, createPrinter } from '../../../dev/demo/labels';
import { createTeam } from '../../support/team';
import { waitUntilSynced } from './sync';
import { launchSignedInApp, pressControl } from './ui';

/**
 * Opens the Labels tab as `role` in a store with the product "Molho de tomate" (3 days), the ZPL printer "Cozinha"
 * and a label for each of `labelFields`.
 */
export async function openLabelsTab(
  server,
  { role = 'staff', hasPrinter = true, productFields, labelFields = [] } = {},
) {
  const team = await createTeam(server);
  const { owner, company, manager, store } = team;
  await createProduct(owner, company, productFields);
  if (hasPrinter) await createPrinter(manager, store);
  const labels = await Promise.all(labelFields.map((fields) => createLabel(manager, store, fields)));

  const phone = await launchSignedInApp(server, team[role], store);
  await pressControl('Labels');
  await screen.findByLabelText(hasPrinter ? 'Cozinha · 60 × 40 mm' : 'No printer');
  await screen.findByText('Molho de tomate');

  async function listUploaded(collectionPath) {
    await waitUntilSynced(phone.session);
    return (await owner.get(`${collectionPath}?store=${store.id}`)).items;
  }
  return { ...team, phone, labels, listUploaded, listJobs: () => phone.fakePrinter.listJobs().map(String) };
}

export async function printOneLabel(productName = 'Molho de tomate') {
  await pressControl(`One more: ${productName}`);
  await pressControl('Print 1 label');
}
