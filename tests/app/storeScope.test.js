import { screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/demo/accounts';
import { createSchedule, createTemplate } from '../../dev/demo/checklists';
import { selectList } from '../../src/state/lists/slice';
import { loadList, refetchList } from '../../src/state/lists/thunks';
import { getCurrentRunsSource } from '../../src/state/monitoring/sources';
import { selectQueueItems } from '../../src/state/queue/slice';
import { selectActiveStore } from '../../src/state/scope/selectors';
import { refreshScope, setActiveStore } from '../../src/state/scope/thunks';
import { updateStore } from '../../src/state/stores/thunks';
import { listStoreNames, setAccess } from '../support/members';
import { createTeam } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';
import { launchSignedInApp, pressControl } from './support/ui';

const server = setUpServer();

/** Signs in a manager of both stores, with Centro active. `source` lists Centro's one schedule. */
async function setUpManager() {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id), store);
  const manager = await addMember(owner, 'manager', [store, otherStore]);
  const phone = await createPhone(server);
  const { dispatch, getState } = (await phone.signIn(manager)).reduxStore;
  await dispatch(setActiveStore(store.id));
  const source = { key: 'testSchedules', path: `/schedules?store=${store.id}`, storeId: store.id };
  const revokeStore = () => setAccess(owner, manager.member, 'manager', [otherStore]);
  return { owner, manager, store, otherStore, ...phone.adapters, dispatch, getState, source, revokeStore };
}

test('losing a store drops its cached records', async () => {
  const { dispatch, source, revokeStore } = await setUpManager();
  await dispatch(refetchList(source));
  expect(await dispatch(loadList(source))).toHaveLength(1);

  await revokeStore();
  await dispatch(refreshScope());

  expect(await dispatch(loadList(source))).toEqual([]);
});

test('a demotion drops the records that were cached under the previous role', async () => {
  const { owner, manager, store, otherStore, dispatch, source } = await setUpManager();
  await dispatch(refetchList(source));

  await setAccess(owner, manager.member, 'staff', [store, otherStore]);
  await dispatch(refreshScope());

  expect(await dispatch(loadList(source))).toEqual([]);
});

test('a response that arrives after its store was lost is not cached', async () => {
  const { http, dispatch, source, revokeStore } = await setUpManager();
  const slowSource = { ...source, path: `${source.path}&limit=7` };
  http.setInterceptor(async (url, init, sendRequest) => {
    const response = await sendRequest();
    if (url.endsWith(slowSource.path) && response.ok) {
      await revokeStore();
      await dispatch(refreshScope());
    }
    return response;
  });

  await dispatch(refetchList(slowSource));

  expect(await dispatch(loadList(slowSource))).toEqual([]);
});

test('losing a store keeps its unsent item, which fails visibly', async () => {
  const { store, connectivity, dispatch, getState, revokeStore } = await setUpManager();
  connectivity.setOnline(false);
  await dispatch(updateStore(store, { name: 'Sé' }));

  await revokeStore();
  connectivity.setOnline(true);
  await dispatch(refreshScope());

  const expectedItem = { status: 'failed', error: { code: 'forbidden' }, request: { body: { name: 'Sé' } } };
  await waitFor(() => expect(selectQueueItems(getState())).toMatchObject([expectedItem]));
});

test('gaining a second store keeps the first one active', async () => {
  const { owner, staff, store, otherStore } = await createTeam(server);
  const { dispatch, getState } = (await (await createPhone(server)).signIn(staff)).reduxStore;

  await setAccess(owner, staff.member, 'staff', [store, otherStore]);
  await dispatch(refreshScope());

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
  const phone = await launchSignedInApp(server, manager, store);
  await pressControl('More');
  await pressControl('Members');
  await screen.findByText('Ana Souza');

  await owner.delete(`/members/${manager.member.id}`);
  phone.adapters.appState.setForeground(true);

  expect(await screen.findByText('Welcome to Prumo')).toBeOnTheScreen();
  expect(screen.getByText(/your access has ended/)).toBeOnTheScreen();
});

async function switchStore(name) {
  await pressControl('Switch store');
  await screen.findByText('Current store');
  await pressControl(name);
}

test('a slow response for the previous store does not show under the new one', async () => {
  const { owner, company, store, otherStore } = await createTeam(server);
  await createSchedule(owner, await createTemplate(owner, company.id, { name: 'Abertura' }), store);
  await createSchedule(owner, await createTemplate(owner, company.id, { name: 'Fechamento' }), otherStore);
  const { adapters, session } = await launchSignedInApp(server, owner, otherStore);
  const slowSource = getCurrentRunsSource(store.id);
  let releaseResponse;
  const responseReleased = new Promise((resolve) => (releaseResponse = resolve));
  adapters.http.setInterceptor(async (url, init, sendRequest) => {
    if (url.endsWith(slowSource.path)) await responseReleased;
    return sendRequest();
  });
  const getSlowList = () => selectList(session.reduxStore.getState(), slowSource);
  await switchStore('Centro');
  await waitFor(() => expect(getSlowList().isFetching).toBe(true));
  await switchStore('Manaus');
  await screen.findByText('Fechamento');

  releaseResponse();

  await waitFor(() => expect(getSlowList().records).toHaveLength(1));
  expect(screen.queryByText('Abertura')).toBeNull();
  expect(screen.getByText('Fechamento')).toBeOnTheScreen();
});
