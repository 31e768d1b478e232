import { addMilliseconds, MINUTE_MS } from '@prumo/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCountLines, createProduct, submitCount } from '../../dev/demo/inventory';
import { selectRecords } from '../../src/state/records/selectors';
import { createTeam } from '../support/team';
import { openInventory } from './support/inventory';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField, launchApp, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens an empty count of Arroz, Feijão and Óleo as the team member with `role`. */
async function startCount(role = 'staff') {
  const team = await createTeam(server);
  const { owner, company, store } = team;
  const products = await Promise.all(
    ['Arroz', 'Feijão', 'Óleo'].map((name) =>
      createProduct(owner, company, { name, groupName: name === 'Óleo' ? null : 'Grãos' }),
    ),
  );
  const device = await openInventory(server, team[role], store, 'Start count');

  async function fetchQuantities() {
    await screen.findByText(/^Submitted on/);
    await waitUntilSynced(device.session);
    const [{ lines }] = (await owner.get(`/inventory-counts?store=${store.id}`)).items;
    return products.map(({ id }) => lines.find((line) => line.productId === id)?.qty);
  }
  return { ...team, products, device, fetchQuantities };
}

/** Submits 7 kg of Arroz offline, a minute after a colleague has submitted 3 kg, and reconnects. */
async function submitAfterColleague() {
  const fixture = await startCount('manager');
  const { device, staff, store, products } = fixture;
  await waitUntilSynced(device.session);
  device.adapters.connectivity.setOnline(false);
  await submitCount(staff, store, [{ productId: products[0].id, qty: 3 }]);
  device.adapters.clock.advanceTime(MINUTE_MS);
  await fillField('Arroz (kg)', '7');
  await pressControls('Submit count', 'Submit');
  await screen.findByText(/^Saved on this phone/);
  device.adapters.connectivity.setOnline(true);
  await waitUntilSynced(device.session);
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
  const { device } = await startCount();
  device.adapters.connectivity.setOnline(false);
  await fillField('Arroz (kg)', '4,5');

  await device.kill();
  launchApp(device);
  await pressControls('Inventory', 'Continue count');

  expect(await screen.findByDisplayValue('4.5')).toBeOnTheScreen();
});

test("last week's draft can be opened after the week changes", async () => {
  const { device } = await startCount();
  await fillField('Arroz (kg)', '8');
  await device.kill();

  await server.setTime('2026-03-09T03:05:00Z');
  device.adapters.clock.setTime('2026-03-09T03:05:00Z');
  launchApp(device);
  await pressControls('Inventory', 'Week of 2026-03-02');

  expect(await screen.findByDisplayValue('8')).toBeOnTheScreen();
});

test("the Inventory tab shows the draft's progress after going back", async () => {
  await startCount();

  await fillField('Arroz (kg)', '8');
  await pressControl('Back');

  expect(await screen.findByText('1 of 3 items counted')).toBeOnTheScreen();
});

test('the second device to submit shows both quantities', async () => {
  const { manager } = await submitAfterColleague();

  expect(await screen.findByText('3 kg')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`${manager.user.name} counted 7 kg`))).toBeOnTheScreen();
});

test("the second device's card reports its late quantity and no upload error", async () => {
  await submitAfterColleague();

  await pressControl('Back');

  expect(await screen.findByText('1 figure arrived later')).toBeOnTheScreen();
  expect(screen.queryByText('Failed to send')).toBeNull();
});

test('a reopened count is submitted with the late quantity', async () => {
  const { fetchQuantities } = await submitAfterColleague();

  await pressControls('Reopen count', 'Reopen', 'Submit count', 'Submit');

  expect(await fetchQuantities()).toEqual([7, undefined, undefined]);
});

test("after a reopening, a colleague's newer quantity counts over the manager's old draft", async () => {
  const { device, staff, store, products } = await startCount('manager');
  await fillField('Arroz (kg)', '19');
  const countedAt = addMilliseconds(await server.getTime(), MINUTE_MS);
  await addCountLines(staff, store, [{ productId: products[0].id, qty: 3.5, unit: 'kg', countedAt }]);
  await staff.post('/inventory-counts/submit', { storeId: store.id, weekStart: '2026-03-02' });
  await waitUntilSynced(device.session);

  await screen.findByText(/counted 19 kg/);
  await pressControls('Reopen count', 'Reopen');

  expect(await screen.findByDisplayValue('3.5')).toBeOnTheScreen();
  expect(screen.getByText(/counted 19 kg/)).toBeOnTheScreen();
});

test('a quantity reaches the server when its field loses the focus', async () => {
  const { owner, store } = await startCount();
  await fillField('Arroz (kg)', '8');

  fireEvent(screen.getByLabelText('Arroz (kg)'), 'blur');

  await waitFor(async () =>
    expect((await owner.get(`/inventory-counts?store=${store.id}`)).items).toMatchObject([
      { status: 'draft', lines: [{ qty: 8 }] },
    ]),
  );
});

test('a quantity reaches the server once, although its field loses the focus only later', async () => {
  const { device } = await startCount();
  const listLines = () => selectRecords(device.session.reduxStore.getState(), 'countLine');
  await fillField('Arroz (kg)', '8');
  await waitFor(() => expect(listLines()).toHaveLength(1));

  await pressControls('Submit count', 'Submit');
  await waitUntilSynced(device.session);

  expect(listLines()).toMatchObject([{ qty: 8, isLate: false }]);
});

test("a field that is being edited does not give its quantity a colleague's name", async () => {
  const { device, manager, store, products } = await startCount();
  await fillField('Arroz (kg)', '1');
  const countedAt = addMilliseconds(await server.getTime(), MINUTE_MS);

  await addCountLines(manager, store, [{ productId: products[0].id, qty: 3, unit: 'kg', countedAt }]);
  await waitUntilSynced(device.session);

  expect(await screen.findByText('Marcos Lima counted 3 kg')).toBeOnTheScreen();
  expect(screen.queryByText(/^Counted by/)).not.toBeOnTheScreen();
});

test('a sum can be typed without a plus key', async () => {
  const { fetchQuantities } = await startCount();
  fireEvent(await screen.findByLabelText('Arroz (kg)'), 'focus');
  await fillField('Arroz (kg)', '3');

  await pressControl('Add more');
  fireEvent.changeText(await screen.findByDisplayValue('3+'), '3+2');
  await pressControls('Submit count', 'Submit');

  expect(await fetchQuantities()).toEqual([5, undefined, undefined]);
});

test('a group filter shows only the products of that group', async () => {
  await startCount();

  await pressControl('Grãos');

  expect(screen.getByText('Arroz')).toBeOnTheScreen();
  expect(screen.queryByText('Óleo')).toBeNull();
});

test('an older count opens in the unit that it was counted in', async () => {
  const { owner, staff, store, products } = await startCount();
  await submitCount(staff, store, [{ productId: products[0].id, qty: 3.5 }], { weekStart: '2026-01-05' });
  await owner.put(`/products/${products[0].id}`, { ...products[0], unit: 'cx' });

  await pressControls('Back', 'All counts', 'Week of 2026-01-05');

  expect(await screen.findByText('3.5 kg')).toBeOnTheScreen();
});

test("an owner reads a count after deleting the company's last store", async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  const { id: productId } = await createProduct(owner, company);
  await submitCount(owner, store, [{ productId, qty: 3.5 }]);
  await owner.delete(`/stores/${store.id}`);
  await owner.delete(`/stores/${otherStore.id}`);
  const device = await createDevice(server);
  await device.signIn(owner);
  launchApp(device);

  fireEvent.press((await screen.findAllByLabelText('Inventory counts'))[0]);
  await pressControl('Week of 2026-03-02');

  expect(await screen.findByText('3.5 kg')).toBeOnTheScreen();
});

test('staff without items are told to ask a manager', async () => {
  const { staff, store } = await createTeam(server);

  await openInventory(server, staff, store);

  expect(await screen.findByText('Ask your manager to add the items to count.')).toBeOnTheScreen();
  expect(screen.queryByText('Add item')).toBeNull();
});
