import { screen } from '@testing-library/react-native';
import { createProduct, createSupplier, fetchLatestShoppingList, submitCount } from '../../dev/demo/inventory';
import { createTeam } from '../support/team';
import { openInventory } from './support/inventory';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens the Inventory tab with a list for 0.35 kg of Alho, which Safra sells at R$ 17.15 and Feira at R$ 20.00. */
async function openWithList(role, ...controlNames) {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const { id: productId } = await createProduct(owner, company, { name: 'Alho', targetStock: 1 });
  await createProduct(owner, company, { name: 'Sal' });
  await createSupplier(owner, company, { name: 'Safra', prices: [{ productId, priceCents: 1715 }] });
  await createSupplier(owner, company, { name: 'Feira', prices: [{ productId, priceCents: 2000 }] });
  await submitCount(owner, store, [{ productId, qty: 0.65 }]);
  return { ...team, phone: await openInventory(server, team[role], store, ...controlNames) };
}

test('0.35 kg at R$ 17.15 per kg shows a total of R$ 6.00', async () => {
  await openWithList('manager', 'Shopping', 'To order');

  expect(await screen.findByText('0.35 kg × R$ 17.15')).toBeOnTheScreen();
  expect(screen.getByText('Total: R$ 6.00')).toBeOnTheScreen();
});

test('a list without lines is not shown as an order to place', async () => {
  const { owner, company, store } = await createTeam(server);
  const product = await createProduct(owner, company, { targetStock: 10 });
  await submitCount(owner, store, [{ productId: product.id, qty: 10 }]);

  await openInventory(server, owner, store, 'Shopping');

  expect(await screen.findByText('Nothing to order')).toBeOnTheScreen();
});

test("a supplier's order goes to the share sheet as text", async () => {
  const { phone } = await openWithList('manager', 'Shopping', 'To order');

  await pressControl('Send order to Safra');

  expect(phone.adapters.sharing.sharedItems[0].text.split('\n\n')).toEqual([
    'Order from Grupo Tempero (Centro) to Safra:',
    '• Alho: 0.35 kg (R$\u00a017.15/kg)',
    'Total: R$\u00a06.00',
  ]);
});

test('items without a supplier go to the share sheet as a shopping list', async () => {
  const { owner, company, store } = await createTeam(server);
  const product = await createProduct(owner, company, { name: 'Sal', targetStock: 10 });
  await submitCount(owner, store, [{ productId: product.id, qty: 4 }]);
  const phone = await openInventory(server, owner, store, 'Shopping', 'To order');

  await pressControl('Send the unassigned items');

  expect(phone.adapters.sharing.sharedItems).toEqual([
    { text: 'Shopping list for Grupo Tempero (Centro):\n\n• Sal: 6 kg' },
  ]);
});

test('a list edited and ordered offline uploads its quantity and supplier', async () => {
  const { phone, owner, store } = await openWithList('manager', 'Shopping', 'To order', 'Alho');
  await waitUntilSynced(phone.session);
  phone.adapters.connectivity.setOnline(false);

  await fillField('Quantity to buy', '2');
  await pressControls('Supplier', 'Feira', 'Save', 'Mark as ordered', 'Confirm');
  await screen.findByText('Ordered');
  phone.adapters.connectivity.setOnline(true);
  await waitUntilSynced(phone.session);

  expect(await fetchLatestShoppingList(owner, store)).toMatchObject({
    status: 'ordered',
    lines: [{ qty: 2, supplierName: 'Feira', unitPriceCents: 2000 }],
  });
});

test('an added item without a price is unassigned', async () => {
  await openWithList('manager', 'Shopping', 'To order', 'Add item', 'Sal');

  await fillField('Quantity to buy', '3');
  await pressControl('Save');

  expect(await screen.findByText('Unassigned')).toBeOnTheScreen();
});

test('a quantity of 0 removes the line', async () => {
  await openWithList('manager', 'Shopping', 'To order', 'Alho');

  await fillField('Quantity to buy', '0');
  await pressControl('Save');

  expect(await screen.findByText('Nothing to buy')).toBeOnTheScreen();
});

test("a manager's price at a shared supplier changes their store's list", async () => {
  const { phone, owner, store } = await openWithList('manager', 'Suppliers', 'Feira', 'Alho');

  await fillField('Price for Centro only', 'R$ 12,00');
  await pressControl('Save');
  await screen.findByText(/^This store only/);
  await waitUntilSynced(phone.session);

  expect((await fetchLatestShoppingList(owner, store)).lines).toMatchObject([
    { supplierName: 'Feira', unitPriceCents: 1200 },
  ]);
});

test('deleting a supplier moves its open lines to the next best price', async () => {
  await openWithList('owner', 'Suppliers', 'Safra', 'Edit supplier');

  await pressControls('Delete', 'Delete', 'Shopping', 'To order');

  expect(await screen.findByText('0.35 kg × R$ 20.00')).toBeOnTheScreen();
});
