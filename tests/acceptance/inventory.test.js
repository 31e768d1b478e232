import { screen } from '@testing-library/react-native';
import { openInventory } from '../app/support/inventory';
import { setUpServer } from '../app/support/server';
import { fillField, pressControl, pressControls } from '../app/support/ui';
import { createTeam } from '../support/team';

const server = setUpServer();

async function addSupplier(name, priceText) {
  await pressControl('Add supplier');
  await fillField('Name', name);
  await pressControls('Save', 'Tomate');
  await fillField('Standard price', priceText);
  await pressControl('Save');
  await screen.findByText(`R$ ${priceText}/kg`);
  await pressControl('Back');
}

test('acceptance 8: a target of 10 counted at 4 lists 6 units from the cheaper supplier', async () => {
  const { manager, store } = await createTeam(server);
  await openInventory(server, manager, store, 'Add item');
  await fillField('Name', 'Tomate');
  await fillField('Target stock', '10');
  await pressControls('Save', 'Suppliers');
  await addSupplier('A', '12.00');
  await addSupplier('B', '10.50');

  await pressControls('Count', 'Start count');
  await fillField('Tomate (kg)', '4');
  await pressControls('Submit count', 'Submit', 'Back', 'Shopping', 'To order');

  expect(await screen.findByText('6 kg × R$ 10.50')).toBeOnTheScreen();
  expect(screen.getByText('B')).toBeOnTheScreen();
  expect(screen.queryByText('A')).toBeNull();
});
