import { addMember } from '../../../dev/demo/accounts';
import { createTeam } from '../../support/team';
import { createDevice } from '../support/device';
import { isChangeAllowed } from './access';
import createRandom from './createRandom';

const LOST_RESPONSE_PERCENT = 15;

/** Loses some responses of `device`, and notes each synced record that its recipient had no access to. */
function interceptRequests(world, device, random) {
  device.adapters.http.setInterceptor(async (url, init, sendRequest) => {
    const account = device.accounts.find(({ authorization }) => authorization === init.headers.Authorization);
    const firstAccessIndex = account?.currentAccessIndex;
    // Without the header the server rejects a write whose subject a restore removed, as it does after a day.
    if (world.hasResendWaitEnded) delete init.headers['X-Resent-At'];
    const request = sendRequest();
    world.pendingRequests.add(request);
    const response = await request.finally(() => world.pendingRequests.delete(request));
    if (account && url.includes('/sync?') && response.ok) {
      // The access can have changed while the request was in flight.
      const isAllowed = (change) =>
        account.accesses.slice(firstAccessIndex).some((access) => isChangeAllowed(change, access));
      const { changes } = await response.clone().json();
      world.checkedChangeCount += changes.length;
      world.leakedChanges.push(...changes.filter((change) => !isAllowed(change)));
    }
    if (account && world.losesResponses && random.drawChance(LOST_RESPONSE_PERCENT)) {
      throw new TypeError('Network request failed');
    }
    return response;
  });
}

export async function signInAccount(account) {
  account.device.adapters.connectivity.setOnline(true);
  const { services } = await account.device.signIn(account.person);
  account.authorization = services.api.getImageSource('').headers.Authorization;
}

export async function getSession({ device, person }) {
  return (await device.startRuntime()).sessions.get(person.user.id);
}

/** Creates two stores and three devices: the owner's, the manager's, and one that two cooks share. */
export default async function createWorld(server, seed) {
  const team = await createTeam(server);
  const { owner, manager, staff, store, otherStore } = team;
  const otherStaff = await addMember(owner, 'staff', [store, otherStore], { name: 'Bruno Dias' });
  const devices = [await createDevice(server), await createDevice(server), await createDevice(server)];
  const accounts = [
    [owner, devices[0], 'owner', [store, otherStore]],
    [manager, devices[1], 'manager', [store]],
    [staff, devices[2], 'staff', [store]],
    [otherStaff, devices[2], 'staff', [store, otherStore]],
  ].map(([person, device, role, stores]) => {
    const access = { userId: person.user.id, role, storeIds: stores.map(({ id }) => id) };
    return { person, device, accesses: [access], currentAccessIndex: 0, openedRecords: new Map() };
  });

  const world = {
    server,
    team,
    devices,
    accounts,
    stores: [store, otherStore],
    random: createRandom(seed),
    writes: [],
    pendingRequests: new Set(),
    leakedChanges: [],
    checkedChangeCount: 0,
    losesResponses: false,
  };
  const networkRandom = createRandom(seed + 1);
  for (const device of devices) {
    device.accounts = accounts.filter((account) => account.device === device);
    device.adapters.camera.setPhotoSize({ width: 60, height: 80 });
    device.adapters.location.setPermission('blocked');
    interceptRequests(world, device, networkRandom);
  }
  return world;
}
