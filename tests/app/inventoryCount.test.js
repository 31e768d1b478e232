import { screen } from '@testing-library/react-native';
import { createProduct, submitCount } from '../../dev/demo/inventory';
import { createTeam } from '../support/team';
import { openInventory } from './support/inventory';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens an empty count of Arroz, Feijão and Óleo as the team member with `role`. */
async function startCount(role = 'staff') {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const products = await Promise.all(
    ['Arroz', 'Feijão', 'Óleo'].map((name) => createProduct(owner, company, { name })),
  );
  const phone = await openInventory(server, team[role], store, 'Start count');

  async function fetchQuantities() {
    await screen.findByText(/^Submitted on/);
    await waitUntilSynced(phone.session);
    const [{ lines }] = (await owner.get(`/inventory-counts?store=${store.id}`)).items;
    return products.map(({ id }) => lines.find((line) => line.productId === id)?.qty);
  }
  return { ...team, products, phone, fetchQuantities };
}

async function submitAfterColleague() {
  const fixture = await startCount('manager');
  await fillField('Arroz (kg)', '7');
  await waitUntilSynced(fixture.phone.session);
  await submitCount(fixture.staff, fixture.store, [{ productId: fixture.products[0].id, qty: 3 }]);
  await pressControls('Submit count', 'Submit');
  return fixture;
}

test('4,5 and 1.234,56 typed in a count are stored as 4.5 and 1234.56', async () => {
  const { fetchQuantities } = await startCount();

  await fillField('Arroz (kg)', '4,5');
  await fillField('Feijão (kg)', '1.234,56');
  await pressControls('Submit count', 'Submit');

  expect(await fetchQuantities()).toEqual([4.5, 1234.56, undefined]);
});

test('submitting says how many items are blank, and a zero is not blank', async () => {
  await startCount();

  await fillField('Arroz (kg)', '0');
  await pressControl('Submit count');

  expect(await screen.findByText(/^2 items are blank and will not be ordered/)).toBeOnTheScreen();
});

test.each([
  ['1.234', /thousands or decimals/],
  ['-1', 'Enter 0 or more.'],
])('the quantity %s shows its error and blocks the submission', async (text, expectedError) => {
  await startCount();

  await fillField('Arroz (kg)', text);
  await pressControl('Submit count');

  expect(await screen.findByText('Check the quantity of Arroz.')).toBeOnTheScreen();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('a quantity under minStock is marked', async () => {
  await startCount();

  await fillField('Arroz (kg)', '1,5');

  expect(screen.getByText('Below minimum (2 kg)')).toBeOnTheScreen();
});

test('a submission includes the items that the search hides', async () => {
  const { fetchQuantities } = await startCount();
  await fillField('Arroz (kg)', '4');

  await fillField('Search', 'oleo');
  expect(screen.queryByText('Arroz')).toBeNull();
  await fillField('Óleo (kg)', '9');
  await pressControls('Submit count', 'Submit');

  expect(await fetchQuantities()).toEqual([4, undefined, 9]);
});

test('a draft typed offline survives a restart', async () => {
  const { phone } = await startCount();
  phone.adapters.connectivity.setOnline(false);
  await fillField('Arroz (kg)', '4,5');

  await phone.kill();
  launchApp(phone);
  await pressControls('Inventory', 'Continue count');

  expect(await screen.findByDisplayValue('4,5')).toBeOnTheScreen();
});

test("last week's draft can be opened after the week changes", async () => {
  const { phone } = await startCount();
  await fillField('Arroz (kg)', '8');
  await phone.kill();

  await server.setTime('2026-03-09T03:05:00Z');
  phone.adapters.clock.setTime('2026-03-09T03:05:00Z');
  launchApp(phone);
  await pressControls('Inventory', 'Week of 2026-03-02');

  expect(await screen.findByDisplayValue('8')).toBeOnTheScreen();
});

test("the Inventory tab shows the draft's progress after going back", async () => {
  await startCount();

  await fillField('Arroz (kg)', '8');
  await pressControl('Back');

  expect(await screen.findByText('1 of 3 items counted')).toBeOnTheScreen();
});

test('the second phone to submit sees why it failed and keeps its figures', async () => {
  await submitAfterColleague();

  expect(await screen.findByText(/^Someone else submitted this week's count first/)).toBeOnTheScreen();
  await pressControl('View the current count');

  expect(await screen.findByText('3 kg')).toBeOnTheScreen();
  expect(screen.getByText('You counted 7 kg')).toBeOnTheScreen();
});

test('a reopened count can be submitted with the figures that the phone kept', async () => {
  const { fetchQuantities } = await submitAfterColleague();

  await pressControls('View the current count', 'Reopen count', 'Reopen', 'Submit count', 'Submit');

  expect(await fetchQuantities()).toEqual([7, undefined, undefined]);
});

test('staff without items are told to ask a manager', async () => {
  const { staff, store } = await createTeam(server);

  await openInventory(server, staff, store);

  expect(await screen.findByText('Ask your manager to add the items to count.')).toBeOnTheScreen();
  expect(screen.queryByText('Add item')).toBeNull();
});
