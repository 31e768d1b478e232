import { createEntry } from '../../dev/demo/finance';
import financeFeature from '../../src/state/finance/feature';
import { getUpcomingPayablesSource } from '../../src/state/finance/sources';
import { deleteEntry, saveEntry } from '../../src/state/finance/thunks';
import { selectRecords } from '../../src/state/lists/slice';
import { refetchList } from '../../src/state/lists/thunks';
import { createTeam, TEST_START_TIME } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

/** Creates an entry from each of `entryFields`, downloads the store's upcoming payables and goes offline. */
async function downloadUpcomingPayables(entryFields) {
  const { manager, store } = await createTeam(server);
  const [entry] = await Promise.all(entryFields.map((fields) => createEntry(manager, store, fields)));
  const phone = await createPhone(server);
  const { dispatch, getState } = (await phone.signIn(manager)).reduxStore;
  await dispatch(refetchList(getUpcomingPayablesSource(store, TEST_START_TIME)));
  phone.adapters.connectivity.setOnline(false);

  const listDueDates = (now = TEST_START_TIME) =>
    selectRecords(getState(), getUpcomingPayablesSource(store, now)).map((payable) => payable.dueDate);
  return { store, entry, dispatch, listDueDates };
}

test('upcoming payables are unpaid and due from today through the next 14 days', async () => {
  const { listDueDates } = await downloadUpcomingPayables([
    ...['2026-03-01', '2026-03-02', '2026-03-16', '2026-03-17'].map((dueDate) => ({ dueDate })),
    { kind: 'receivable' },
    { paidAt: '2026-03-01' },
  ]);

  expect(listDueDates()).toEqual(['2026-03-02', '2026-03-16']);
});

test('upcoming payables stay cached on the next day', async () => {
  const { listDueDates } = await downloadUpcomingPayables([{ dueDate: '2026-03-10' }]);

  expect(listDueDates('2026-03-03T10:00:00Z')).toEqual(['2026-03-10']);
});

test.each([
  [{ paidAt: '2026-03-02' }, []],
  [{ dueDate: '2026-03-12' }, ['2026-03-12']],
  [{ dueDate: '2026-04-10' }, []],
])('saving %j offline leaves upcoming payables due on %j', async (changedFields, expectedDueDates) => {
  const { store, entry, dispatch, listDueDates } = await downloadUpcomingPayables([{ dueDate: '2026-03-10' }]);

  await dispatch(saveEntry(store, entry, changedFields));

  expect(listDueDates()).toEqual(expectedDueDates);
});

test('deleting a payable offline removes it from upcoming payables', async () => {
  const { store, entry, dispatch, listDueDates } = await downloadUpcomingPayables([{ dueDate: '2026-03-10' }]);

  await dispatch(deleteEntry(store, entry));

  expect(listDueDates()).toEqual([]);
});

test('staff download no finance list', () => {
  expect(financeFeature.listOfflineSources({ role: 'staff' }, TEST_START_TIME)).toEqual([]);
});
