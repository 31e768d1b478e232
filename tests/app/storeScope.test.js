import { screen, waitFor } from '@testing-library/react-native';
import { addMember, createStore } from '../../dev/demo/accounts';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { loadList, refetchList } from '../../src/state/lists/thunks';
import { selectRecords } from '../../src/state/records/selectors';
import { selectActiveStore } from '../../src/state/scope/selectors';
import { setActiveStore } from '../../src/state/scope/thunks';
import { updateStore } from '../../src/state/stores/thunks';
import { syncRecords } from '../../src/state/sync/thunks';
import { listStoreNames, setAccess } from '../support/members';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';
import { waitForRejections, waitUntilSynced } from './support/sync';
import { launchSignedInApp, pressControl } from './support/ui';

const server = setUpServer();

/** Signs in a manager of both stores, with Centro active. `source` lists Centro's one schedule. */
async function setUpManager() {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id), store);
  const manager = await addMember(owner, 'manager', [store, otherStore]);
  const device = await createDevice(server);
  const session = await device.signIn(manager);
  const { dispatch } = session.reduxStore;
  await dispatch(setActiveStore(store.id));
  const source = { key: 'testSchedules', path: `/schedules?store=${store.id}` };
  const revokeStore = () => setAccess(owner, manager.member, 'manager', [otherStore]);
  return { owner, manager, store, otherStore, ...device.adapters, dispatch, session, source, revokeStore };
}

test('losing a store drops its cached records', async () => {
  const { dispatch, source, revokeStore } = await setUpManager();
  await dispatch(refetchList(source));
  expect(await dispatch(loadList(source))).toHaveLength(1);

  await revokeStore();
  await dispatch(syncRecords());

  expect(await dispatch(loadList(source))).toEqual([]);
});

test('a demotion drops the records that were cached under the previous role', async () => {
  const { owner, manager, store, otherStore, dispatch, source } = await setUpManager();
  await dispatch(refetchList(source));

  await setAccess(owner, manager.member, 'staff', [store, otherStore]);
  await dispatch(syncRecords());

  expect(await dispatch(loadList(source))).toEqual([]);
});

test('a response that arrives after its store was lost is not cached', async () => {
  const { http, dispatch, source, revokeStore } = await setUpManager();
  const slowSource = { ...source, path: `${source.path}&limit=7` };
  http.setInterceptor(async (url, init, sendRequest) => {
    const response = await sendRequest();
    if (url.endsWith(slowSource.path) && response.ok) {
      await revokeStore();
      await dispatch(syncRecords());
    }
    return response;
  });

  await dispatch(refetchList(slowSource));

  expect(await dispatch(loadList(slowSource))).toEqual([]);
});

test('losing a store keeps its unsent item, which fails visibly', async () => {
  const { store, connectivity, dispatch, session, revokeStore } = await setUpManager();
  connectivity.setOnline(false);
  await dispatch(updateStore(store, { name: 'Sé' }));

  await revokeStore();
  connectivity.setOnline(true);
  await dispatch(syncRecords());

  const [operation] = await waitForRejections(session, ['forbidden']);
  expect(operation.payload.fields).toEqual({ name: 'Sé' });
});

test('gaining a second store keeps the first one active', async () => {
  const { owner, staff, store, otherStore } = await createTeam(server);
  const { dispatch, getState } = (await (await createDevice(server)).signIn(staff)).reduxStore;

  await setAccess(owner, staff.member, 'staff', [store, otherStore]);
  await dispatch(syncRecords());

  expect(selectActiveStore(getState())).toMatchObject({ name: 'Centro' });
});

test('a queued write keeps its store after a switch', async () => {
  const { owner, store, otherStore, connectivity, dispatch } = await setUpManager();
  connectivity.setOnline(false);
  await dispatch(updateStore(store, { name: 'Sé' }));

  await dispatch(setActiveStore(otherStore.id));
  connectivity.setOnline(true);

  await waitFor(async () => expect(await listStoreNames(owner)).toEqual(['Manaus', 'Sé']));
});

test('a member who is removed while on a store screen returns to the store picker', async () => {
  const { owner, manager, store } = await createTeam(server);
  const device = await launchSignedInApp(server, manager, store);
  await pressControl('More');
  await pressControl('Members');
  await screen.findByText('Ana Souza');

  await owner.delete(`/members/${manager.member.id}`);
  device.adapters.appState.setForeground(true);

  expect(await screen.findByText('Welcome to Prumo')).toBeOnTheScreen();
  expect(screen.getByText(/your access has ended/)).toBeOnTheScreen();
});

async function switchStore(name) {
  await pressControl('Switch store');
  await screen.findByText('Current store');
  await pressControl(name);
}

test("switching store offline shows that store's saved runs with their age", async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id, { name: 'Abertura' }), store);
  await createSchedule(owner, await createTemplate(owner, company.id, { name: 'Fechamento' }), otherStore);
  const { adapters } = await launchSignedInApp(server, owner, otherStore);
  adapters.connectivity.setOnline(false);

  await switchStore('Centro');

  expect(await screen.findByText('Abertura')).toBeOnTheScreen();
  expect(screen.queryByText('Fechamento')).not.toBeOnTheScreen();
  expect(await screen.findAllByText(/saved on 2026-03-02 07:0/)).not.toHaveLength(0);
});

/** Signs in an owner of 13 stores, of which Centro has a run and Manaus is active. */
async function launchWithLargeScope() {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id), store);
  for (let index = 0; index < 11; index += 1) await createStore(owner, company, { name: `Unidade ${index}` });
  const { session } = await launchSignedInApp(server, owner, otherStore);
  await waitUntilSynced(session);
  return session;
}

test('a large scope downloads only the records of the stores that were used', async () => {
  const { reduxStore } = await launchWithLargeScope();

  expect(selectRecords(reduxStore.getState(), 'run')).toEqual([]);
});

test('the dashboard of a large scope counts the runs of a store that is not downloaded', async () => {
  await launchWithLargeScope();

  expect(await screen.findByText(/1 pending/)).toBeOnTheScreen();
});

test('choosing a store of a large scope downloads it', async () => {
  const { reduxStore } = await launchWithLargeScope();

  await switchStore('Centro');

  await waitFor(() => expect(selectRecords(reduxStore.getState(), 'run')).toMatchObject([{ name: 'Abertura' }]));
});
