import { screen } from '@testing-library/react-native';
import { createProduct, createSupplier } from '../../dev/demo/inventory';
import { discardOperations } from '../../src/state/queue/thunks';
import { selectRecords } from '../../src/state/records/selectors';
import { setActiveStore } from '../../src/state/scope/thunks';
import { createTeam } from '../support/team';
import { failRequestsTo } from './support/network';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens the product list, which has Arroz with a targetStock of 10, as the team member with `role`. */
async function openProducts(role) {
  const team = await createTeam(server);
  const product = await createProduct(team.owner, team.company, { name: 'Arroz', targetStock: 10 });
  const device = await launchSignedInApp(server, team[role], team.store);
  await pressControls('More', 'Products');
  await screen.findByText('Arroz');

  async function fetchProduct(store, name) {
    await screen.findByLabelText('Add product');
    device.adapters.connectivity.setOnline(true);
    await waitUntilSynced(device.session);
    return (await team.owner.get(`/products?store=${store.id}`)).items.find((product) => product.name === name);
  }
  return { ...team, device, product, fetchProduct };
}

/** Signs the owner in to a store that does not use Frango, which another store's manager created. */
async function openStoreWithoutProducts() {
  const { owner, manager, company, otherStore } = await createTeam(server);
  await createProduct(manager, company, { name: 'Frango' });
  await launchSignedInApp(server, owner, otherStore);
}

test('a product that the store does not use is not offered for labels', async () => {
  await openStoreWithoutProducts();

  await pressControl('Labels');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test("adding a store's first item offers the products that other stores use", async () => {
  await openStoreWithoutProducts();

  await pressControls('Inventory', 'Add item');

  expect(await screen.findByText('Frango')).toBeOnTheScreen();
});

test('the form of a shared product names it, although a manager has no name field', async () => {
  await openProducts('manager');

  await pressControl('Arroz');

  expect(await screen.findByRole('heading', { name: 'Arroz' })).toBeOnTheScreen();
});

test('shelf lives typed in hours and days are stored in minutes', async () => {
  const { store, fetchProduct } = await openProducts('manager');

  await pressControl('Add product');
  await fillField('Name', 'Vinagrete');
  await fillField('Shelf life', '12');
  await pressControls('Shelf life: Hours', 'Shelf life by storage method');
  await fillField('Chilled', '1,5');
  await pressControl('Save');

  const { shelfLifeMinutes, storageShelfLives } = await fetchProduct(store, 'Vinagrete');
  expect([shelfLifeMinutes, storageShelfLives]).toEqual([720, { chilled: 2160 }]);
});

test("a manager's two offline edits of a shared product change only their store", async () => {
  const { store, otherStore, device, fetchProduct } = await openProducts('manager');
  device.adapters.connectivity.setOnline(false);

  for (const targetText of ['20', '25']) {
    await pressControl('Arroz');
    await fillField('Target stock', targetText);
    await pressControl('Save');
    await screen.findByText(`Minimum: 2 kg · Target: ${targetText} kg`);
  }

  expect((await fetchProduct(store, 'Arroz')).targetStock).toBe(25);
  expect((await fetchProduct(otherStore, 'Arroz')).targetStock).toBe(10);
});

test("an owner's shelf life reaches another store, and their target does not", async () => {
  const { otherStore, fetchProduct } = await openProducts('owner');
  await pressControl('Arroz');
  await fillField('Target stock', '30');
  await fillField('Shelf life', '2');
  await screen.findByText(/This changes for all stores:\s+Shelf life: 3 days → 2 days/);

  await pressControl('Save');

  expect(await fetchProduct(otherStore, 'Arroz')).toMatchObject({ shelfLifeMinutes: 2880, targetStock: 10 });
});

test("an owner sees a store's longer shelf life and returns it to the company's", async () => {
  const { store, fetchProduct } = await openProducts('owner');
  await pressControls('Arroz', 'This store only');
  await fillField('Shelf life', '5');
  await pressControls('Save', "1 store value is longer than the company's shelf life");
  await screen.findByText('Shelf life: 5 days (company: 3 days)');

  await pressControl("Use the company's value");

  await screen.findByText("No store exceeds the company's shelf lives");
  await pressControl('Back');
  expect((await fetchProduct(store, 'Arroz')).shelfLifeMinutes).toBe(4320);
});

test('an offline rename in one store and an edit for all stores from another both apply', async () => {
  const { device, store, otherStore, fetchProduct } = await openProducts('owner');
  device.adapters.connectivity.setOnline(false);
  await pressControl('Arroz');
  await fillField('Name', 'Arroz integral');
  await pressControl('Save');
  await screen.findByLabelText('Arroz integral');
  await pressControl('Back');
  await device.session.reduxStore.dispatch(setActiveStore(otherStore.id));
  await screen.findByText('Manaus');

  await pressControls('More', 'Products', 'Arroz integral');
  await fillField('Shelf life', '2');
  await pressControl('Save');

  expect((await fetchProduct(store, 'Arroz integral')).shelfLifeMinutes).toBe(2880);
});

test("a manager's target survives an owner's stale edits, also after a discard, and the owner sees both", async () => {
  const { device, manager, store, product } = await openProducts('owner');
  await waitUntilSynced(device.session);
  device.adapters.http.setInterceptor(failRequestsTo(/\/sync/));
  await manager.put(`/products/${product.id}/stores/${store.id}`, { targetStock: 77 });
  await pressControl('Arroz');
  await fillField('Name', 'Arroz integral');
  await fillField('Target stock', '20');
  await pressControl('Save');
  await device.session.reduxStore.dispatch(discardOperations(await waitForRejections(device.session, ['stale_edit'])));
  await screen.findByText('Minimum: 2 kg · Target: 10 kg');

  await pressControl('Arroz integral');
  await fillField('Target stock', '21');
  await pressControl('Save');
  await waitForRejections(device.session, ['stale_edit']);
  device.adapters.http.setInterceptor(null);
  device.adapters.appState.setForeground(true);

  await screen.findByText('Minimum: 2 kg · Target: 77 kg');
  await pressControls('Back', /failed\sto\ssend/);
  expect(await screen.findByText(/77/)).toBeOnTheScreen();
  expect(screen.getByText(/: 21$/)).toBeOnTheScreen();
});

test('the form says when another product has the same name, and still saves', async () => {
  const { store, fetchProduct } = await openProducts('owner');
  await pressControl('Add product');

  await fillField('Name', 'arróz');
  await screen.findByText('There is already a product called “Arroz”.');
  await pressControl('Save');

  expect(await fetchProduct(store, 'arróz')).toBeDefined();
});

test('a new unit asks about prices and levels, and clears them in every store', async () => {
  const { otherStore, fetchProduct } = await openProducts('owner');
  await pressControls('Arroz', 'box', 'Save');
  await screen.findByText('Choose what happens to the prices and stock levels.');

  await pressControls('Clear them', 'Save');

  expect(await fetchProduct(otherStore, 'Arroz')).toMatchObject({ unit: 'box', minStock: 0, targetStock: 0 });
});

test('clearing the values of a previous unit offline removes its prices at once', async () => {
  const { device, owner, company, product } = await openProducts('owner');
  await createSupplier(owner, company, { prices: [{ productId: product.id, priceCents: 399 }] });
  await waitUntilSynced(device.session);
  device.adapters.connectivity.setOnline(false);

  await pressControls('Arroz', 'box', 'Clear them', 'Save');

  await screen.findByLabelText('Add product');
  expect(selectRecords(device.session.reduxStore.getState(), 'supplierPrice')).toEqual([]);
});

test('deleting a product with unsaved changes closes its form', async () => {
  const { store, fetchProduct } = await openProducts('owner');
  await pressControl('Arroz');
  await fillField('Target stock', '30');

  await pressControls('Delete', 'Delete');

  expect(await fetchProduct(store, 'Arroz')).toBeUndefined();
});
