import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from '../../dev/demo/accounts';
import { createEntry } from '../../dev/demo/finance';
import { selectIsStoreSynced } from '../../src/state/sync/slice';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { fillField, launchApp, launchSignedInApp, pickDateTime, pressControl, pressControls } from './support/ui';

const server = setUpServer();

/** Opens Finance for a manager whose store has one payable, "Aluguel do salão". */
async function openPayables() {
  const { manager, store } = await createTeam(server);
  const entry = await createEntry(manager, store);
  const device = await launchSignedInApp(server, manager, store);
  await pressControl('Finance');
  await screen.findByText(entry.description);

  return {
    manager,
    entry,
    connectivity: device.adapters.connectivity,
    waitForServerEntries: (kind, expectedEntries) =>
      waitFor(async () => {
        const { items } = await manager.get(`/finance/entries?kind=${kind}`);
        expect(items).toMatchObject(expectedEntries);
      }),
  };
}

test('a receivable is saved with a Brazilian amount and a new category', async () => {
  const { waitForServerEntries } = await openPayables();

  await pressControl('Receivables');
  await pressControl('Add receivable');
  await fillField('Description', 'Show de sexta');
  await fillField('Amount', 'R$ 1.234,56');
  await pressControl('Category');
  await fillField('Search or type a new one', 'Couvert ');
  await pressControl('Create “Couvert”');
  await pressControl('Save');

  await waitForServerEntries('receivable', [{ category: 'Couvert', amountCents: 123_456, dueDate: '2026-03-02' }]);
});

test('another spelling of a category offers the existing one instead of a new one', async () => {
  await openPayables();
  await pressControl('Add payable');
  await pressControl('Category');

  await fillField('Search or type a new one', 'aluguel ');

  expect(await screen.findByLabelText('Aluguel')).toBeOnTheScreen();
  expect(screen.queryByText(/^Create/)).not.toBeOnTheScreen();
});

test('a category that the store uses in Portuguese is not suggested again in English', async () => {
  await openPayables();
  await pressControl('Add payable');

  await pressControl('Category');

  await screen.findByLabelText('Aluguel');
  expect(screen.getByLabelText('Payroll')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Rent')).not.toBeOnTheScreen();
});

test('saving an entry as paid names the filter that now lists it', async () => {
  await openPayables();
  await pressControl('Aluguel do salão');
  fireEvent(await screen.findByLabelText('Already paid'), 'valueChange', true);

  await pressControl('Save');

  expect(await screen.findByText('Saved under “Paid”')).toBeOnTheScreen();
});

test('an amount of 0 shows an error beside the field', async () => {
  await openPayables();
  await pressControl('Aluguel do salão');

  await fillField('Amount', '0');
  await pressControl('Save');

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
});

test('an edit and a payment on a chosen date, both made offline, upload on reconnect', async () => {
  const { connectivity, waitForServerEntries } = await openPayables();
  connectivity.setOnline(false);
  await pressControl('Aluguel do salão');
  await fillField('Amount', '510');
  await pressControl('Save');
  await screen.findByText('R$ 510.00');
  await pressControl('Mark paid');
  await pickDateTime('Payment date', '2026-02-27');
  await pressControl('Confirm');
  await screen.findByText('Nothing to pay');

  connectivity.setOnline(true);

  await waitForServerEntries('payable', [{ amountCents: 51_000, paidAt: '2026-02-27' }]);
});

test('undoing a payment makes the entry open again', async () => {
  const { waitForServerEntries } = await openPayables();
  await pressControl('Mark paid');
  await pressControl('Confirm');
  await pressControl('Paid');

  await pressControl('Undo');
  await pressControl('Undo payment');

  await waitForServerEntries('payable', [{ status: 'open', version: 3 }]);
});

test('deleting an entry with unsaved edits returns to the list without another confirmation', async () => {
  const { waitForServerEntries } = await openPayables();
  await pressControl('Aluguel do salão');
  await fillField('Amount', '510');

  await pressControl('Delete');
  await screen.findByText('Delete this entry?');
  await pressControl('Delete');

  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
  await waitForServerEntries('payable', []);
});

test("an edit that would overwrite a colleague's shows as failed", async () => {
  const { manager, entry, waitForServerEntries } = await openPayables();
  await pressControl('Aluguel do salão');
  await manager.put(`/finance/entries/${entry.id}`, { ...entry, amountCents: 70_000 });

  await fillField('Amount', '510');
  await pressControl('Save');

  expect(await screen.findByText('Failed to send')).toBeOnTheScreen();
  await waitForServerEntries('payable', [{ amountCents: 70_000 }]);
});

test('a payment date in the future cannot be confirmed', async () => {
  await openPayables();
  await pressControl('Mark paid');

  await pickDateTime('Payment date', '2027-03-02');

  expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Confirm')).toBeDisabled();
});

test('an entry that repeats monthly is saved once per month', async () => {
  const { waitForServerEntries } = await openPayables();
  await pressControls('Receivables', 'Add receivable', 'Category', 'Events');
  await fillField('Description', 'Almoço');
  await fillField('Amount', '100');
  await pickDateTime('Due date', '2026-03-31');

  fireEvent(screen.getByLabelText('Repeat monthly'), 'valueChange', true);
  await fillField('Number of months', '2');
  await pressControl('Save');

  await waitForServerEntries('receivable', [
    { description: 'Almoço (1/2)', dueDate: '2026-03-31' },
    { description: 'Almoço (2/2)', dueDate: '2026-04-30' },
  ]);
});

test('offline, a search over all stores shows the total of its matches', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createEntry(owner, store);
  await createEntry(owner, otherStore, { amountCents: 20_000 });
  await createEntry(owner, otherStore, { description: 'Depósito' });
  const device = await launchSignedInApp(server, owner, store);
  act(() => device.adapters.connectivity.setOnline(false));

  await pressControls('Finance', 'All stores', 'Search');
  await fillField('Description or category', 'SALAO');

  expect(await screen.findByText('R$ 700.00 in 2 entries')).toBeOnTheScreen();
});

test('the paid list continues with payments that are too old to be synced', async () => {
  const { manager, store } = await createTeam(server);
  await createEntry(manager, store, { description: 'Gás 1', paidAt: '2026-02-15' });
  await createEntry(manager, store, { description: 'Gás 2', paidAt: '2026-02-16' });
  await launchSignedInApp(server, manager, store);

  await pressControls('Finance', 'Paid');

  await screen.findByText('R$ 1,000.00 in 2 entries');
  await waitFor(() =>
    expect(screen.getAllByText(/^Gás/).map(({ props }) => props.children)).toEqual(['Gás 2', 'Gás 1']),
  );
});

test('deleting a store first warns about its unpaid bills', async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createEntry(owner, otherStore);
  await launchSignedInApp(server, owner, store);

  await pressControls('More', 'Stores', 'Manaus', 'Delete store');

  expect(await screen.findByText(/^This store has 1 unpaid bill of R\$\s500\.00/)).toBeOnTheScreen();
});

test("an owner settles a bill after deleting the company's last store", async () => {
  const { owner, store, otherStore } = await createTeam(server);
  await createEntry(owner, store);
  await owner.delete(`/stores/${store.id}`);
  await owner.delete(`/stores/${otherStore.id}`);
  const device = await createDevice(server);
  await device.signIn(owner);
  launchApp(device);

  fireEvent.press((await screen.findAllByLabelText('Bills and invoices'))[0]);
  await pressControls('Mark paid', 'Confirm');

  await waitFor(async () => expect((await owner.get('/finance/entries')).items).toMatchObject([{ status: 'paid' }]));
});

describe('above 12 stores', () => {
  /** Opens the payables of all stores: 500.00 in the active one, and 200.00 in one that the device has not synced. */
  async function openAllStores() {
    const { owner, company, store } = await createTeam(server);
    const kiosks = await Promise.all(
      Array.from({ length: 11 }, (_value, index) => createStore(owner, company, { name: `Quiosque ${index}` })),
    );
    await createEntry(owner, store);
    await createEntry(owner, kiosks[10], { description: 'Gás', amountCents: 20_000, dueDate: '2026-03-01' });
    const { session } = await launchSignedInApp(server, owner, store);
    await pressControls('Finance', 'All stores');
    await screen.findByText('Gás');
    expect(selectIsStoreSynced(session.reduxStore.getState(), kiosks[10].id)).toBe(false);
  }

  test('the total and the search of all stores include those that are not synced', async () => {
    await openAllStores();
    await screen.findByText('R$ 700.00 in 2 entries');

    await pressControl('Search');
    await fillField('Description or category', 'gas');

    expect(await screen.findByText('R$ 200.00 in 1 entry')).toBeOnTheScreen();
  });

  test('paying a bill of a store that is not synced takes it out of the list and its total', async () => {
    await openAllStores();

    fireEvent.press(screen.getByHintText('Gás'));
    await pressControl('Confirm');

    expect(await screen.findByText('R$ 500.00 in 1 entry')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Gás')).toBeNull());
  });
});
