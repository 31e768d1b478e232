import { screen } from '@testing-library/react-native';
import { setUpServer } from '../app/support/server';
import { fillField, launchSignedInApp, pickDateTime, pressControl } from '../app/support/ui';
import { createTeam } from '../support/team';

const server = setUpServer();

test('acceptance 9: a payable due yesterday shows as overdue and appears in the income statement', async () => {
  const { manager, store } = await createTeam(server);
  await launchSignedInApp(server, manager, store);
  await pressControl('Finance');

  await pressControl('Add payable');
  await fillField('Description', 'March rent');
  await fillField('Amount', '500.00');
  await pressControl('Category');
  await pressControl('Rent');
  await pickDateTime('Due date', '2026-03-01');
  await pressControl('Save');

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  await pressControl('Income statement');
  expect(await screen.findByLabelText('Rent: R$ 500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Result: −R$ 500.00')).toBeOnTheScreen();
});
