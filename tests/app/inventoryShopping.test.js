import { screen, waitFor } from '@testing-library/react-native';
import { createProduct, createSupplier, fetchLatestShoppingList, submitCount } from '../../dev/demo/inventory';
import { createTeam } from '../support/team';
import { openInventory } from './support/inventory';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { fillField, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens the Inventory tab with a list for 0.35 kg of Alho, which Safra sells at R$ 17.15 and Feira at R$ 20.00. */
async function openWithList(role, ...controlNames) {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const { id: productId } = await createProduct(owner, company, { name: 'Alho', minStock: 1, targetStock: 1 });
  await createProduct(owner, company, { name: 'Sal' });
  await createSupplier(owner, company, { name: 'Safra', prices: [{ productId, priceCents: 1715 }] });
  await createSupplier(owner, company, { name: 'Feira', prices: [{ productId, priceCents: 2000 }] });
  await submitCount(owner, store, [{ productId, qty: 0.65 }]);
  return { ...team, device: await openInventory(server, team[role], store, ...controlNames) };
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
  const { device } = await openWithList('manager', 'Shopping', 'To order');

  await pressControl('Send order to Safra');

  await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
  expect(device.adapters.sharing.sharedItems[0].text.split('\n\n')).toEqual([
    'Order from Grupo Tempero (Centro) to Safra:',
    '• Alho: 0.35 kg (R$\u00a017.15/kg)',
    'Total: R$\u00a06.00',
  ]);
});

test('items without a supplier go to the share sheet as a shopping list', async () => {
  const { owner, company, store } = await createTeam(server);
  const product = await createProduct(owner, company, { name: 'Sal', targetStock: 10 });
  await submitCount(owner, store, [{ productId: product.id, qty: 4 }]);
  const device = await openInventory(server, owner, store, 'Shopping', 'To order');

  await pressControl('Send the unassigned items');

  await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
  expect(device.adapters.sharing.sharedItems).toEqual([
    { text: 'Shopping list for Grupo Tempero (Centro):\n\n• Sal: 6 kg' },
  ]);
});

test('a list edited and ordered offline uploads its quantity and supplier', async () => {
  const { device, owner, store } = await openWithList('manager', 'Shopping', 'To order', 'Alho');
  await waitUntilSynced(device.session);
  device.adapters.connectivity.setOnline(false);

  await fillField('Quantity to buy', '2');
  await pressControls('Supplier', 'Feira', 'Save', 'Mark as ordered', 'Confirm');
  await screen.findByText('Ordered');
  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(device.session);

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
  const { device, owner, store } = await openWithList('manager', 'Suppliers', 'Feira', 'Alho');

  await fillField('Price for Centro only', 'R$ 12,00');
  await pressControl('Save');
  await screen.findByText(/^This store only/);
  await waitUntilSynced(device.session);

  expect((await fetchLatestShoppingList(owner, store)).lines).toMatchObject([
    { supplierName: 'Feira', unitPriceCents: 1200 },
  ]);
});

test('deleting a supplier moves its open lines to the next best price', async () => {
  await openWithList('owner', 'Suppliers', 'Safra', 'Edit supplier');

  await pressControls('Delete', 'Delete', 'Shopping', 'To order');

  expect(await screen.findByText('0.35 kg × R$ 20.00')).toBeOnTheScreen();
});

test('an order sent offline stays with its supplier when another price drops', async () => {
  const { device } = await openWithList('owner', 'Shopping', 'To order');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Send order to Safra');
  await screen.findByText(/^Sent on/);

  await pressControls('Back', 'Suppliers', 'Feira', 'Alho');
  await fillField('Standard price', '1,00');
  await pressControl('Save');
  await screen.findByText('R$ 1.00/kg');
  await pressControls('Back', 'Shopping', 'All ordered');

  expect(await screen.findByText('0.35 kg × R$ 17.15')).toBeOnTheScreen();
  expect(screen.queryByText('Send')).toBeNull();
});

test('an order that was not sent after all can be undone', async () => {
  const { device, owner, store } = await openWithList('manager', 'Shopping', 'To order', 'Send order to Safra');

  await pressControls('Undo', 'Confirm');
  await screen.findByText('Send');
  await waitUntilSynced(device.session);

  expect((await fetchLatestShoppingList(owner, store)).lines).toMatchObject([{ isOrdered: false }]);
});

test('while its count is reopened, a list with a sent order says so and cannot change', async () => {
  const { device, owner, store } = await openWithList('manager', 'Shopping', 'To order', 'Send order to Safra');
  await screen.findByText(/^Sent on/);
  await waitUntilSynced(device.session);

  await owner.post('/inventory-counts/reopen', { storeId: store.id, weekStart: '2026-03-02' });
  await waitUntilSynced(device.session);

  expect(await screen.findByText('Count reopened')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /Undo|Add item|Mark as ordered/ })).toEqual([]);
});

test('an open list warns when a newer count has its own list', async () => {
  const { device, owner, store } = await openWithList('manager', 'Shopping');
  const [{ productId }] = (await fetchLatestShoppingList(owner, store)).lines;
  await submitCount(owner, store, [{ productId, qty: 0 }], { weekStart: '2026-02-23' });
  await waitUntilSynced(device.session);

  await pressControl('Week of 2026-02-23');

  expect(await screen.findByText(/^A newer count has its own list/)).toBeOnTheScreen();
});

test('with a pack size, the list shows both quantities and the order has whole packs', async () => {
  const { device } = await openWithList('owner', 'Suppliers', 'Safra', 'Alho');
  await fillField('Pack size (optional)', '0,2');
  await pressControl('Save');
  await screen.findByText(/^Pack of 0.2 kg/);

  await pressControls('Back', 'Shopping', 'To order', 'Send order to Safra');

  await waitFor(() => expect(device.adapters.sharing.sharedItems).toHaveLength(1));
  expect(screen.getByText('2 packs of 0.2 kg · 0.35 kg needed')).toBeOnTheScreen();
  expect(device.adapters.sharing.sharedItems[0].text).toContain('Alho: 0.4 kg, 2 packs of 0.2 kg');
});

test('an edit of a line that a colleague changed shows both quantities', async () => {
  const { device, owner, store } = await openWithList('manager', 'Shopping', 'To order', 'Alho');
  await fillField('Quantity to buy', '2');
  const { id, lines } = await fetchLatestShoppingList(owner, store);
  await owner.put(`/shopping-lists/${id}/lines`, { productId: lines[0].productId, qty: 5 });

  await pressControl('Save');
  await waitForRejections(device.session, ['stale_edit']);
  await pressControls('Back', /1\sfailed\sto\ssend/);

  expect(await screen.findByText(/5 kg · Lowest price/)).toBeOnTheScreen();
  expect(screen.getByText(/2 kg · Lowest price/)).toBeOnTheScreen();
});

test('the supplier form says when another supplier has the same name', async () => {
  await openWithList('manager', 'Suppliers', 'Add supplier');

  await fillField('Name', ' SÁFRA');

  expect(await screen.findByText('Another supplier already has this name.')).toBeOnTheScreen();
});

test("an owner assigns a deleted store's supplier to the remaining store", async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSupplier(owner, company, { name: 'Peixaria', storeIds: [otherStore.id] });
  await owner.delete(`/stores/${otherStore.id}`);
  const device = await openInventory(server, owner, store, 'Suppliers', 'Peixaria');

  await pressControls('Stores served', 'Centro', 'Done', 'Save');
  await screen.findByText('This store has no items yet');
  await waitUntilSynced(device.session);

  expect((await owner.get(`/suppliers?store=${store.id}`)).items).toMatchObject([{ name: 'Peixaria' }]);
});
