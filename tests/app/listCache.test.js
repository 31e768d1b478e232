import { selectList } from '../../src/state/lists/slice';
import { loadList, loadNextPage, refreshList } from '../../src/state/lists/thunks';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const SOURCE = { key: 'limitedStores', path: '/stores', readLimit: 1 };

const server = setUpServer();

/** Caches the two records of SOURCE, restarts in airplane mode, and returns the new session's Redux store. */
async function restartWithCachedList() {
  const { owner } = await createTeam(server);
  const device = await createDevice(server);
  await (await device.signIn(owner)).reduxStore.dispatch(refreshList(SOURCE));
  await device.kill();
  device.adapters.connectivity.setOnline(false);
  return (await device.startRuntime()).sessions.get(owner.user.id).reduxStore;
}

test('loadList reads at most readLimit cached records', async () => {
  const { dispatch } = await restartWithCachedList();

  expect(await dispatch(loadList(SOURCE))).toHaveLength(1);
});

test('loadNextPage reads the remaining cached records without a connection', async () => {
  const { dispatch, getState } = await restartWithCachedList();
  await dispatch(loadList(SOURCE));

  await dispatch(loadNextPage(SOURCE));

  expect(selectList(getState(), SOURCE).records).toHaveLength(2);
});

test('a refresh with an unchanged response keeps the same records', async () => {
  const { owner } = await createTeam(server);
  const { dispatch, getState } = (await (await createDevice(server)).signIn(owner)).reduxStore;
  await dispatch(refreshList(SOURCE));
  const { records } = selectList(getState(), SOURCE);

  await dispatch(refreshList(SOURCE));

  expect(selectList(getState(), SOURCE).records).toBe(records);
});

test('a refresh stores a response that differs in one field', async () => {
  const { owner, store } = await createTeam(server);
  const { dispatch, getState } = (await (await createDevice(server)).signIn(owner)).reduxStore;
  await dispatch(refreshList(SOURCE));
  await owner.put(`/stores/${store.id}`, { name: 'Paulista' });

  await dispatch(refreshList(SOURCE));

  expect(selectList(getState(), SOURCE).records.map(({ name }) => name)).toContain('Paulista');
});
