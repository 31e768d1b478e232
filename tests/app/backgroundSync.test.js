import { selectUnsentCount } from '../../src/state/queue/selectors';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { selectStores } from '../../src/state/scope/selectors';
import { updateStore } from '../../src/state/stores/thunks';
import { createTeam } from '../support/team';
import { createPhone } from './support/phone';
import { setUpServer } from './support/server';

const server = setUpServer();

async function setUpOwnerPhone() {
  const { owner, company, store } = await createTeam(server);
  const phone = await createPhone(server);
  const { reduxStore } = await phone.signIn(owner);
  const fields = { companyId: company.id, name: 'Pinheiros', timezone: 'America/Sao_Paulo' };
  const queueStore = () => reduxStore.dispatch(updateStore(store, { name: 'Pinheiros' }));
  return { owner, phone, reduxStore, fields, queueStore };
}

test('a background launch uploads a write that was queued before the app was killed', async () => {
  const { owner, phone, queueStore } = await setUpOwnerPhone();
  phone.adapters.connectivity.setOnline(false);
  await queueStore();
  await phone.kill();
  phone.adapters.connectivity.setOnline(true);

  await runBackgroundSync(phone.adapters);

  expect((await owner.get('/stores')).items.map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync refreshes a session that is already open', async () => {
  const { owner, phone, reduxStore, fields } = await setUpOwnerPhone();
  await runBackgroundSync(phone.adapters);
  await owner.post('/stores', { ...fields, id: phone.adapters.crypto.createUuid() });

  await runBackgroundSync(phone.adapters);

  expect(selectStores(reduxStore.getState()).map((store) => store.name)).toContain('Pinheiros');
});

test('a background sync without a connection ends and keeps the queue', async () => {
  const { phone, reduxStore, queueStore } = await setUpOwnerPhone();
  phone.adapters.connectivity.setOnline(false);
  await queueStore();

  await runBackgroundSync(phone.adapters);

  expect(selectUnsentCount(reduxStore.getState())).toBe(1);
});

test('a background sync ends after 25 s while an upload is still in flight', async () => {
  const { phone, reduxStore, queueStore } = await setUpOwnerPhone();
  phone.adapters.http.setInterceptor(() => new Promise(() => {}));
  await queueStore();

  const sync = runBackgroundSync(phone.adapters);
  phone.adapters.clock.advanceTime(25_000);
  await sync;

  expect(selectUnsentCount(reduxStore.getState())).toBe(1);
});
