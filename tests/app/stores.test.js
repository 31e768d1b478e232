import { screen, waitFor } from '@testing-library/react-native';
import { createCompany, createStore, signUpUser } from '../../dev/demo/accounts';
import { createEquipment, createSchedule, createTemplate, NUMBER_TASK } from '../../dev/demo/checklists';
import { createDocument } from '../../dev/demo/documents';
import { createProduct, submitCount } from '../../dev/demo/inventory';
import { createLabel, createWasteEntry } from '../../dev/demo/labels';
import { finishRunAt } from '../support/runHistory';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

async function openStores(role = 'owner') {
  const team = await createTeam(server);
  const device = await launchSignedInApp(server, team[role], team.store);
  await pressControl('More');
  await screen.findByLabelText('Members');
  await pressControl('Stores');
  const findStore = async (name) => (await team.owner.get('/stores')).items.find((store) => store.name === name);
  return { ...team, ...device.adapters, findStore };
}

test("a manager's offline edit of their store uploads on reconnect", async () => {
  const { connectivity, findStore } = await openStores('manager');
  connectivity.setOnline(false);
  await pressControl('Centro');
  await fillField('Store name', 'Sé');
  await pressControl('Time zone');
  await pressControl('Cuiabá time');
  await pressControl('Save');
  await screen.findByText('Not sent');

  connectivity.setOnline(true);

  await waitFor(async () => expect(await findStore('Sé')).toMatchObject({ timezone: 'America/Cuiaba', version: 2 }));
});

test("an edit made after a colleague's shows as failed", async () => {
  const { manager, store } = await openStores();
  await pressControl('Centro');
  await fillField('Store name', 'Sé');
  await manager.put(`/stores/${store.id}`, { name: 'Luz' });

  await pressControl('Save');

  expect(await screen.findByText('Failed to send')).toBeOnTheScreen();
});

test('an unsent edit that waits for a connection does not ask the user to try again', async () => {
  const { connectivity } = await openStores();
  connectivity.setOnline(false);

  await pressControls('Centro', 'Save', 'No connection · 1 unsent');

  await screen.findByText('Will try again');
  expect(screen.queryByText(/Could not reach the server/)).not.toBeOnTheScreen();
});

test('an owner renames the company', async () => {
  const { owner } = await openStores();

  await pressControl('Company details');
  await fillField('Company name', 'Sabor');
  await pressControl('Save');

  await waitFor(async () => expect((await owner.get('/companies')).items[0].name).toBe('Sabor'));
});

test('closed dates are saved', async () => {
  const { findStore } = await openStores();
  await pressControl('Centro');

  await pickDateTime('Add a date', '2026-12-24');
  await pressControl('Close the next day too');
  await pressControl('Save');

  await waitFor(async () => expect((await findStore('Centro')).closedDates).toEqual(['2026-12-24', '2026-12-25']));
});

test('"Use my location" sets the position with the suggested radius', async () => {
  const { findStore } = await openStores();
  await pressControl('Centro');

  await pressControl('Use my location');
  await screen.findByDisplayValue('-23.550300, -46.633900');
  await pressControl('Save');

  await waitFor(async () =>
    expect(await findStore('Centro')).toMatchObject({ lat: -23.5503, lng: -46.6339, radiusM: 150 }),
  );
});

test('"Use my location" stops after 15 s without a fix', async () => {
  const { location, clock } = await openStores();
  location.setPosition(null);
  await pressControl('Centro');
  await pressControl('Use my location');
  await waitFor(() => expect(location.getWatcherCount()).toBe(1));

  clock.advanceTime(15_000);

  expect(await screen.findByText(/No precise position arrived in 15 seconds/)).toBeOnTheScreen();
  expect(location.getWatcherCount()).toBe(0);
});

test('a denied location permission links to system settings', async () => {
  const { location, system } = await openStores();
  location.setPermission('blocked');
  await pressControl('Centro');

  await pressControl('Use my location');
  await pressControl('Open settings');

  expect(system.getSettingsOpenCount()).toBe(1);
});

test('unreadable coordinates show an example beside the field', async () => {
  await openStores();
  await pressControl('Centro');

  await fillField('Coordinates', '-23,55');
  await pressControl('Save');

  expect(await screen.findByText('Enter latitude and longitude, like -23.5503, -46.6339.')).toBeOnTheScreen();
});

test("a new store starts with another's schedules", async () => {
  const { owner, company, otherStore, findStore } = await openStores();
  await createSchedule(owner, await createTemplate(owner, company.id), otherStore);

  await pressControl('Create store');
  await fillField('Store name', 'Moema');
  await pressControl('Copy schedules and items from');
  await pressControl('Manaus');
  await pressControl('Create store');

  await screen.findByLabelText('Moema');
  expect((await owner.get(`/schedules?store=${(await findStore('Moema')).id}`)).items).toHaveLength(1);
});

test('deleting a store stays disabled until its name is typed', async () => {
  await openStores();
  await pressControl('Manaus');
  await pressControl('Delete store');

  await fillField('To confirm, type “Manaus”', 'Centro');

  await screen.findByDisplayValue('Centro');
  expect(screen.getByLabelText('Delete permanently')).toBeDisabled();
});

async function deleteStoreByName(name) {
  await pressControl(name);
  await pressControl('Delete store');
  await fillField(`To confirm, type “${name}”`, `${name.toLowerCase()} `);
  await pressControl('Delete permanently');
}

test("an owner opens a deleted store's history weeks after the deletion", async () => {
  const { owner, company, otherStore, clock } = await openStores();
  await createSchedule(owner, await createTemplate(owner, company.id), otherStore);
  await server.setTime('2026-03-02T20:00:00Z');
  await deleteStoreByName('Manaus');
  await screen.findByText('Deleted stores');
  await server.setTime('2026-04-20T10:00:00Z');
  clock.setTime('2026-04-20T10:00:00Z');

  await pressControl('Deleted on 2026-03-02 · See history');

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
});

async function openLastStoreHistory() {
  const team = await openStores();
  const { owner, company, store, otherStore } = team;
  await createSchedule(owner, await createTemplate(owner, company.id), store);
  await server.setTime('2026-03-03T20:00:00Z');
  await owner.delete(`/stores/${otherStore.id}`);
  await deleteStoreByName('Centro');
  await screen.findByText('No active stores');
  await pressControl('Centro');
  return team;
}

test("an owner opens the history of the company's last store after deleting it", async () => {
  await openLastStoreHistory();

  expect(await screen.findByText('Monday, March 2')).toBeOnTheScreen();
});

test("an owner exports the inspection report of the company's last store after deleting it", async () => {
  const { sharing } = await openLastStoreHistory();

  await pressControl('Inspection report');
  await pressControl('Create and share');

  await waitFor(() => expect(sharing.sharedItems[0].html).toContain('Abertura'));
});

test('the audit log describes changes in plain words', async () => {
  const { owner, manager, company, store } = await createTeam(server);
  await createSchedule(manager, await createTemplate(manager, company.id), store);
  await launchSignedInApp(server, owner, store);

  await pressControl('More');
  await pressControl('Audit log');

  expect(await screen.findByText('Marcos Lima scheduled “Abertura” at Centro')).toBeOnTheScreen();
  expect(await screen.findByText('Marcos Lima created the template “Abertura”')).toBeOnTheScreen();
  expect(await screen.findByText('Olívia Prado invited Ana Souza')).toBeOnTheScreen();
  expect(await screen.findByText('Olívia Prado created the store Manaus')).toBeOnTheScreen();
});

test('the audit log says that a checklist was paused', async () => {
  const { owner, company, store } = await createTeam(server);
  const schedule = await createSchedule(owner, await createTemplate(owner, company.id), store);
  await owner.put(`/schedules/${schedule.id}`, { ...schedule, active: false });
  await launchSignedInApp(server, owner, store);

  await pressControls('More', 'Audit log');

  expect(await screen.findByText('Status: Active → Paused')).toBeOnTheScreen();
});

test('the audit log says that a piece of equipment was taken out of service', async () => {
  const { owner, store } = await createTeam(server);
  const fridge = await createEquipment(owner, store);
  await owner.put(`/equipment/${fridge.id}`, { ...fridge, isInService: false });
  await launchSignedInApp(server, owner, store);

  await pressControls('More', 'Audit log');

  expect(await screen.findByText('In service: Yes → No')).toBeOnTheScreen();
});

test('the store form says when another store has the name', async () => {
  await openStores();
  await pressControl('Create store');

  await fillField('Store name', ' manaus');

  expect(await screen.findByText('Another store already has this name.')).toBeOnTheScreen();
});

describe("after deleting the company's last store", () => {
  async function addShoppingList(owner, store) {
    const product = await createProduct(owner, { id: store.companyId }, { name: 'Farofa' });
    await submitCount(owner, store, [{ productId: product.id, qty: 1 }]);
  }

  async function addFailedReading(owner, store) {
    const template = await createTemplate(owner, store.companyId, { tasks: [{ ...NUMBER_TASK, title: 'Farofa' }] });
    const schedule = await createSchedule(owner, template, store);
    await finishRunAt({ staff: owner, schedule, template }, '2026-03-02T07:00', { value: 9 });
  }

  test.each([
    ['labels', ['Labels'], (owner, store) => createLabel(owner, store, { productName: 'Farofa' })],
    ['waste', ['Waste report'], (owner, store) => createWasteEntry(owner, store, { productName: 'Farofa' })],
    ['shopping lists', ['All shopping lists', /^Week/], addShoppingList],
    ['corrective actions', ['Corrective actions'], addFailedReading],
    ['documents', ['Store documents'], (owner, store) => createDocument(owner, store, { name: 'Farofa' })],
  ])('an owner reads its %s', async (_name, controlNames, addRecord) => {
    const owner = await signUpUser(server.apiUrl);
    const store = await createStore(owner, await createCompany(owner));
    await addRecord(owner, store);
    await owner.delete(`/stores/${store.id}`);
    const device = await createDevice(server);
    await device.signIn(owner);
    launchApp(device);

    await pressControls(...controlNames);

    expect(await screen.findByText('Farofa')).toBeOnTheScreen();
  });
});
