// Records the storage of an owner's and a staff member's device with unsent writes, and their server's data.
// Three companies make the same writes: `waiting` while offline, `failed` while every write is rejected, and
// `signedOut` while offline and before signing out, which clears the downloaded lists.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { waitFor } from '@testing-library/react-native';
import { createFakeAppAdapters } from '../../../dev/fakes/appAdapters';
import { createFakeSqlite } from '../../../dev/fakes/sqlite';
import { createApiClient } from '../../../dev/server/apiClient';
import { signOut } from '../../../src/state/device/sessionThunks';
import { listOfflineSources } from '../../../src/state/features';
import { loadList, refetchList } from '../../../src/state/lists/thunks';
import { findNextBatches } from '../../../src/state/queue/scheduling';
import { selectQueueItems } from '../../../src/state/queue/slice';
import { selectStore } from '../../../src/state/scope/selectors';
import { setActiveStore } from '../../../src/state/scope/thunks';
import { createPhone } from '../../app/support/phone';
import { TEST_START_TIME } from '../../support/team';
import createCompanyData from './createCompanyData';
import { listOwnerSources, queueHeldAnswer, WRITERS_BY_ROLE } from './queueWrites';
import { dumpServer, writeFixture } from './writeFixture';

const WRITTEN_AT = '2026-03-02T10:10:00.000Z';
const host = globalThis.nodeHost;

function rejectWrites({ http, clock }) {
  http.setInterceptor((url, { method }, sendRequest) => {
    if (method === 'GET') return sendRequest();
    const headers = { 'X-Server-Time': clock.now().toISOString() };
    return host.Response.json({ error: { code: 'forbidden', message: 'Rejected' } }, { status: 403, headers });
  });
}

function waitUntilQueueIsIdle(reduxStore) {
  return waitFor(() => {
    const items = selectQueueItems(reduxStore.getState());
    expect(items.filter(({ status }) => status === 'held' || status === 'sending')).toEqual([]);
    expect(findNextBatches(items)).toEqual([]);
  });
}

/** Returns the device's storage by key, with each SQLite file as base64. */
async function recordDevice(server, team, role, scenario) {
  await server.setTime(WRITTEN_AT);
  const storage = new Map();
  const phone = await createPhone(server);
  const adapters = createFakeAppAdapters({ apiUrl: server.apiUrl, host, storage, languageTags: ['en-US'] });
  Object.assign(phone.adapters, adapters, { sqlite: createFakeSqlite(host.SQL, storage) });
  adapters.clock.setTime(WRITTEN_AT);
  adapters.camera.setPhotoSize({ width: 60, height: 80 });
  await adapters.camera.requestPermission();

  const { reduxStore } = await phone.signIn(team[role]);
  const { dispatch } = reduxStore;
  await dispatch(setActiveStore(team.store.id));
  const sources = listOfflineSources(selectStore(reduxStore.getState(), team.store.id), adapters.clock.now());
  if (role === 'owner') sources.push(...listOwnerSources(team));
  for (const source of sources) await dispatch(refetchList(source));

  if (scenario === 'failed') rejectWrites(adapters);
  else adapters.connectivity.setOnline(false);
  const device = { adapters, dispatch, readList: (source) => dispatch(loadList(source)) };
  for (const queueWrites of WRITERS_BY_ROLE[role]) await queueWrites(device, team);
  await waitUntilQueueIsIdle(reduxStore);
  if (role === 'staff') {
    adapters.location.setPosition(null);
    adapters.connectivity.setOnline(false);
    adapters.clock.setTime('2026-03-02T10:12:00.000Z');
    await queueHeldAnswer(device, team);
    expect(selectQueueItems(reduxStore.getState()).at(-1).status).toBe('held');
  }

  if (scenario === 'signedOut') await (await phone.startRuntime()).deviceStore.dispatch(signOut(team[role].user.id));
  await phone.kill();
  const encodeValue = (value) => (typeof value === 'string' ? value : Buffer.from(value).toString('base64'));
  return Object.fromEntries([...storage].map(([key, value]) => [key, encodeValue(value)]));
}

async function recordCompany(server, scenario) {
  await server.setTime(TEST_START_TIME);
  const team = await createCompanyData(server);
  return {
    ownerToken: team.owner.token,
    usersByRole: { staff: team.staff.user, owner: team.owner.user },
    ids: { company: team.company.id, store: team.store.id, branch: team.branch.id, runs: team.runIds },
    storageByRole: {
      staff: await recordDevice(server, team, 'staff', scenario),
      owner: await recordDevice(server, team, 'owner', scenario),
    },
  };
}

test('record', async () => {
  Object.assign(globalThis, { fetch: host.fetch, FormData: host.FormData, Blob: host.Blob });
  const serverProcess = fork(require.resolve('./serverProcess.js'), { execArgv: [] });
  try {
    const [server] = await once(serverProcess, 'message');
    server.getTime = () => WRITTEN_AT;
    server.setTime = (now) => createApiClient(server.apiUrl).put('/dev/clock', { now });
    const companies = {};
    for (const scenario of ['waiting', 'failed', 'signedOut'])
      companies[scenario] = await recordCompany(server, scenario);
    writeFixture('devices', { ...dumpServer(server), companies });
  } finally {
    serverProcess.disconnect();
  }
});
