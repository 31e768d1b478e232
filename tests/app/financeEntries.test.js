import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEntry } from '../../dev/demo/finance';
import { createTeam } from '../support/team';
import { setUpServer } from './support/server';
import { fillField, launchSignedInApp, pickDateTime, pressControl } from './support/ui';

const server = setUpServer();

/** Opens Finance for a manager whose store has one payable, "Aluguel do salão". */
async function openPayables() {
  const { manager, store } = await createTeam(server);
  const entry = await createEntry(manager, store);
  const phone = await launchSignedInApp(server, manager, store);
  await pressControl('Finance');
  await screen.findByText(entry.description);

  return {
    manager,
    entry,
    connectivity: phone.adapters.connectivity,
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

test('deleting an entry with unsaved edits returns to the list without another question', async () => {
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
