import { addMember } from '../../dev/demo/accounts';
import { finishRun } from '../../src/state/checklists/runThunks';
import { selectRun } from '../../src/state/checklists/selectors';
import { selectUnsentCount } from '../../src/state/queue/selectors';
import runBackgroundSync from '../../src/state/runBackgroundSync';
import { selectStores } from '../../src/state/scope/selectors';
import { updateStore } from '../../src/state/stores/thunks';
import { createScheduledChecklist } from '../support/checklists';
import { createTeam } from '../support/team';
import answerTasks from './support/answerTasks';
import { createDevice } from './support/device';
import { setUpServer } from './support/server';

// It exceeds two of the intervals after which a background sync counts as idle.
const SLOW_UPLOAD_MS = 2500;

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

test("a background sync lasts until an upload that waited for another account's has ended", async () => {
  const { owner, manager, staff, store, runId } = await createScheduledChecklist(server, { assigneeRole: 'staff' });
  const device = await createDevice(server);
  const authorSession = await device.signIn(staff);
  const { reduxStore } = await device.signIn(await addMember(owner, 'staff', [store], { name: 'Bruno Dias' }));
  device.adapters.connectivity.setOnline(false);
  await answerTasks(authorSession, runId, 1);
  await reduxStore.dispatch(finishRun(selectRun(reduxStore.getState(), runId)));
  await device.kill();
  device.adapters.connectivity.setOnline(true);
  device.adapters.http.setInterceptor(async (url, init, sendRequest) => {
    if (init.method === 'POST') await new Promise((resolve) => setTimeout(resolve, SLOW_UPLOAD_MS));
    return sendRequest();
  });

  await runBackgroundSync(device.adapters);

  expect(await manager.get(`/runs/${runId}`)).toMatchObject({ status: 'done' });
});
