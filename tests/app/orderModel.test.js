import { getCountKey, getLineChoices } from '@prumo/domain/inventory';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createProduct, createSupplier } from '../../dev/demo/inventory';
import { commitDrafts, saveDraftText } from '../../src/state/inventory/countDrafts';
import { reopenCount, submitCount } from '../../src/state/inventory/countOperations';
import { selectCount, selectListOfCount, selectPricedList } from '../../src/state/inventory/selectors';
import { orderLines, saveShoppingLine } from '../../src/state/inventory/shoppingLists';
import { selectFailedOperations, selectUnsentOperations } from '../../src/state/queue/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { downloadReplica } from '../support/replica';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const server = setUpServer();

const STEP_COUNT = 150;

function findOpenLine(state, week, product) {
  const list = selectPricedList(state, week.storeId, selectListOfCount(state, week)?.id);
  const line = list?.lines.find(({ productId, isOrdered }) => productId === product.id && !isOrdered);
  return { list, line };
}

async function waitUntilIdle({ device, reduxStore }) {
  device.adapters.connectivity.setOnline(true);
  await waitFor(
    () =>
      expect(selectUnsentOperations(reduxStore.getState()).filter(({ status }) => status !== 'failed')).toHaveLength(0),
    { interval: 5 },
  );
  await reduxStore.dispatch(syncRecords());
}

// Each action does what the screens offer in the state that the device shows.
const ACTIONS = {
  async enterQuantity({ reduxStore }, { week, product, qty }) {
    await reduxStore.dispatch(saveDraftText(week, product, String(qty)));
    await reduxStore.dispatch(commitDrafts());
  },
  async changeCountStatus({ reduxStore, isManager }, { week }) {
    const count = selectCount(reduxStore.getState(), getCountKey(week));
    if (count?.status === 'draft') await reduxStore.dispatch(submitCount(week));
    else if (count && isManager) await reduxStore.dispatch(reopenCount(count));
  },
  async editLine({ reduxStore }, { week, product, qty }) {
    const { list, line } = findOpenLine(reduxStore.getState(), week, product);
    const edit = { choices: { qty, supplierId: null }, base: getLineChoices(line) };
    if (line) await reduxStore.dispatch(saveShoppingLine(list, product, edit));
  },
  async sendOrder({ reduxStore }, { week, product, model }) {
    const { list, line } = findOpenLine(reduxStore.getState(), week, product);
    if (!line) return;
    await reduxStore.dispatch(orderLines(list, [line], {}));
    model.orderCount += 1;
  },
  goOffline: ({ device }) => device.adapters.connectivity.setOnline(false),
  goOnline: waitUntilIdle,
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(2),
  productIndex: fc.nat(3),
});

/** Runs random steps on the devices of an owner, a manager and a cook, until all three are idle. */
async function runSteps(seed) {
  const { owner, manager, staff, company, store } = await createTeam(server);
  const products = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) => createProduct(owner, company, { name, targetStock: 999 })),
  );
  await createSupplier(owner, company, { prices: products.map(({ id }) => ({ productId: id, priceCents: 100 })) });
  const devices = [];
  for (const person of [owner, manager, staff]) {
    const device = await createDevice(server);
    devices.push({ person, device, isManager: person !== staff, ...(await device.signIn(person)) });
  }

  const week = { storeId: store.id, weekStart: '2026-03-02' };
  const model = { orderCount: 0 };
  for (const [index, step] of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }).entries()) {
    await ACTIONS[step.actionName](devices[step.deviceIndex], {
      week,
      model,
      product: products[step.productIndex],
      qty: index + 1,
    });
  }
  for (const device of [...devices, ...devices]) await waitUntilIdle(device);
  return { devices, model, replica: await downloadReplica(owner) };
}

test('after random work on three devices, every order is stored or reported as a duplicate', async () => {
  const { devices, model, replica } = await runSteps(2);

  const duplicateOrders = devices
    .flatMap(({ reduxStore }) => selectFailedOperations(reduxStore.getState()))
    .filter(({ type, error }) => type === 'shoppingList/order' && error.code === 'line_already_ordered');
  const orderedLines = replica.list('shoppingLine').filter((line) => line.isOrdered);
  expect(model.orderCount).toBeGreaterThan(0);
  expect(orderedLines.length + duplicateOrders.length).toBe(model.orderCount);
});
