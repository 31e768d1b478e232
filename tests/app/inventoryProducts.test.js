import { screen } from '@testing-library/react-native';
import { createProduct } from '../../dev/demo/inventory';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchSignedInApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens the product list, which has Arroz with a targetStock of 10, as the team member with `role`. */
async function openProducts(role) {
  const team = await createTeam(server);
  await createProduct(team.owner, team.company, { name: 'Arroz', targetStock: 10 });
  const phone = await launchSignedInApp(server, team[role], team.store);
  await pressControls('More', 'Products');
  await screen.findByText('Arroz');

  async function fetchProduct(store, name) {
    await screen.findByLabelText('Add product');
    phone.adapters.connectivity.setOnline(true);
    await waitUntilSynced(phone.session);
    return (await team.owner.get(`/products?store=${store.id}`)).items.find((product) => product.name === name);
  }
  return { ...team, phone, fetchProduct };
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
  const { store, otherStore, phone, fetchProduct } = await openProducts('manager');
  phone.adapters.connectivity.setOnline(false);

  for (const targetText of ['20', '25']) {
    await pressControl('Arroz');
    await fillField('Target stock', targetText);
    await pressControl('Save');
    await screen.findByText(`Minimum: 2 kg · Target: ${targetText} kg`);
  }

  expect((await fetchProduct(store, 'Arroz')).targetStock).toBe(25);
  expect((await fetchProduct(otherStore, 'Arroz')).targetStock).toBe(10);
});

test("an owner's edit for all stores reaches another store", async () => {
  const { otherStore, fetchProduct } = await openProducts('owner');

  await pressControls('Arroz', 'All stores');
  await fillField('Target stock', '30');
  await pressControl('Save');

  expect((await fetchProduct(otherStore, 'Arroz')).targetStock).toBe(30);
});

test('deleting a product with unsaved changes closes its form', async () => {
  const { store, fetchProduct } = await openProducts('owner');
  await pressControl('Arroz');
  await fillField('Target stock', '30');

  await pressControls('Delete', 'Delete');

  expect(await fetchProduct(store, 'Arroz')).toBeUndefined();
});
