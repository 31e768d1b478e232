import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { createEntries, deleteEntry, updateEntry } from '../../src/state/finance/thunks';
import { selectFailedOperations, selectUnsentOperations } from '../../src/state/queue/selectors';
import { selectRecords } from '../../src/state/records/selectors';
import { syncRecords } from '../../src/state/sync/thunks';
import { downloadReplica } from '../support/replica';
import { createTeam } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

const STEP_COUNT = 80;
const ENTRY_FIELDS = { kind: 'payable', category: 'Aluguel', dueDate: '2026-03-10', paidAt: null, monthCount: 2 };

async function waitUntilIdle({ phone, reduxStore }) {
  const listPending = () => selectUnsentOperations(reduxStore.getState()).filter(({ status }) => status !== 'failed');
  phone.adapters.connectivity.setOnline(true);
  await waitFor(() => expect(listPending()).toHaveLength(0), { interval: 5 });
  await reduxStore.dispatch(syncRecords());
}

const ACTIONS = {
  addEntries: ({ reduxStore }, { store, amountCents }) =>
    reduxStore.dispatch(createEntries(store.id, { ...ENTRY_FIELDS, description: `Conta ${amountCents}`, amountCents })),
  editAmount: ({ reduxStore }, { entry, amountCents }) =>
    entry && reduxStore.dispatch(updateEntry(entry, { amountCents })),
  togglePayment: ({ reduxStore }, { entry }) =>
    entry && reduxStore.dispatch(updateEntry(entry, { paidAt: entry.paidAt ? null : '2026-03-01' })),
  removeEntry: ({ reduxStore }, { entry }) => entry && reduxStore.dispatch(deleteEntry(entry)),
  goOffline: ({ phone }) => phone.adapters.connectivity.setOnline(false),
  goOnline: waitUntilIdle,
};

/** Runs random steps on one device per role in `roles`, until all are idle. Returns the devices. */
async function runSteps(roles, seed) {
  const team = await createTeam(server);
  const devices = [];
  for (const role of roles) {
    const phone = await createPhone(server);
    devices.push({ person: team[role], phone, ...(await phone.signIn(team[role])) });
  }

  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(roles.length - 1), fc.nat(1));
  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT });
  for (const [stepIndex, [actionName, deviceIndex, entryIndex]] of steps.entries()) {
    const device = devices[deviceIndex];
    const entries = selectRecords(device.reduxStore.getState(), 'financeEntry');
    const entry = entries.toSorted((left, right) => left.description.localeCompare(right.description))[entryIndex];
    await ACTIONS[actionName](device, { store: team.store, entry, amountCents: 100 + stepIndex });
  }
  for (const device of [...devices, ...devices]) await waitUntilIdle(device);
  return devices;
}

test("one user's random edits of entries never conflict with each other", async () => {
  const [{ reduxStore }] = await runSteps(['manager'], 1);

  expect(selectFailedOperations(reduxStore.getState()).map(({ error }) => error.code)).toEqual([]);
});

test('after random edits of entries on two devices, each equals a fresh download', async () => {
  for (const { person, reduxStore } of await runSteps(['owner', 'manager'], 2)) {
    const storedEntries = (await downloadReplica(person)).list('financeEntry');

    expect(storedEntries).not.toEqual([]);
    expect(new Set(selectRecords(reduxStore.getState(), 'financeEntry'))).toEqual(new Set(storedEntries));
  }
});
