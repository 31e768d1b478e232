import { selectUnsentCount } from '../../src/state/queue/selectors';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { selectStores } from '../../src/state/scope/selectors';
import { updateStore } from '../../src/state/stores/thunks';
import { createTeam } from '../support/team';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

const server = setUpServer();

async function setUpOwnerDevice() {
  const { owner, company, store } = await createTeam(server);
  const device = await createDevice(server);
  const { reduxStore } = await device.signIn(owner);
  const fields = { companyId: company.id, name: 'Pinheiros', timezone: 'America/Sao_Paulo' };
  const queueStore = () => reduxStore.dispatch(updateStore(store, { name: 'Pinheiros' }));
  return { owner, device, reduxStore, fields, queueStore };
}

test('a background launch uploads a write that was queued before the app was killed', async () => {
  const { owner, device, queueStore } = await setUpOwnerDevice();
  device.adapters.connectivity.setOnline(false);
  await queueStore();
  await device.kill();
  device.adapters.connectivity.setOnline(true);

  await runBackgroundSync(device.adapters);

  expect((await owner.get('/stores')).items.map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync refreshes a session that is already open', async () => {
  const { owner, device, reduxStore, fields } = await setUpOwnerDevice();
  await runBackgroundSync(device.adapters);
  await owner.post('/stores', { ...fields, id: device.adapters.crypto.createUuid() });

  await runBackgroundSync(device.adapters);

  expect(selectStores(reduxStore.getState()).map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync without a connection ends and keeps the queue', async () => {
  const { device, reduxStore, queueStore } = await setUpOwnerDevice();
  device.adapters.connectivity.setOnline(false);
  await queueStore();

  await runBackgroundSync(device.adapters);

  expect(selectUnsentCount(reduxStore.getState())).toBe(1);
});

test('a background sync ends after 25 s while an upload is still in flight', async () => {
  const { device, reduxStore, queueStore } = await setUpOwnerDevice();
  device.adapters.http.setInterceptor(() => new Promise(() => {}));
  await queueStore();

  const sync = runBackgroundSync(device.adapters);
  device.adapters.clock.advanceTime(25_000);
  await sync;

  expect(selectUnsentCount(reduxStore.getState())).toBe(1);
});
