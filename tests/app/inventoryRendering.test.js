import { screen, waitFor } from '@testing-library/react-native';
import { createProduct } from '../../dev/demo/inventory';
import CardList from '../../src/components/CardList';
import CountRowFrame from '../../src/screens/inventory/counts/CountRowFrame';
import { selectRecords } from '../../src/state/records/selectors';
import { createTeam } from '../support/team';
import { openInventory } from './support/inventory';
import { setUpServer } from './support/server';
import { waitUntilSynced } from './support/sync';
import { fillField } from './support/ui';

// Each mock records its renders and runs the real component.
jest.mock('../../src/components/CardList', () => jest.fn(jest.requireActual('../../src/components/CardList').default));
jest.mock('../../src/screens/inventory/counts/CountRowFrame', () =>
  jest.fn(jest.requireActual('../../src/screens/inventory/counts/CountRowFrame').default),
);

const server = setUpServer();

test('with 1,000 items, typing a quantity re-renders only its row', async () => {
  const { owner, company, staff, store } = await createTeam(server);
  for (let index = 1000; index < 2000; index += 1) await createProduct(owner, company, { name: `Item ${index}` });
  const device = await openInventory(server, staff, store, '0 of 1000 items counted');
  await screen.findByLabelText('Item 1010 (kg)');
  await waitUntilSynced(device.session);
  jest.clearAllMocks();

  await fillField('Item 1002 (kg)', '4');
  await waitFor(() => expect(selectRecords(device.session.reduxStore.getState(), 'countDraft')).toHaveLength(1));

  const renderedNames = new Set(CountRowFrame.mock.calls.map(([props]) => props.product.name));
  expect([...renderedNames]).toEqual(['Item 1002']);
  expect(CardList).toHaveBeenCalledTimes(0);
});
