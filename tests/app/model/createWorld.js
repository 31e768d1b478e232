import { addMember } from '../../../dev/demo/accounts';
import { createTeam } from '../../support/team';
import { createPhone } from '../support/phone';
import { isChangeAllowed } from './access';
import createRandom from './createRandom';

const LOST_RESPONSE_PERCENT = 15;

/** Loses some responses of `phone`, and notes each synced record that its recipient had no access to. */
function interceptRequests(world, phone, random) {
  phone.adapters.http.setInterceptor(async (url, init, sendRequest) => {
    const account = phone.accounts.find(({ authorization }) => authorization === init.headers.Authorization);
    const firstAccessIndex = account?.currentAccessIndex;
    const request = sendRequest();
    world.pendingRequests.add(request);
    const response = await request.finally(() => world.pendingRequests.delete(request));
    if (account && url.includes('/sync') && response.ok) {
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
  account.phone.adapters.connectivity.setOnline(true);
  const { services } = await account.phone.signIn(account.person);
  account.authorization = services.api.getImageSource('').headers.Authorization;
}

export async function getSession({ phone, person }) {
  return (await phone.startRuntime()).sessions.get(person.user.id);
}

/** Creates two stores and three phones: the owner's, the manager's, and one that two cooks share. */
export default async function createWorld(server, seed) {
  const team = await createTeam(server);
  const { owner, manager, staff, store, otherStore } = team;
  const otherStaff = await addMember(owner, 'staff', [store, otherStore], { name: 'Bruno Dias' });
  const phones = [await createPhone(server), await createPhone(server), await createPhone(server)];
  const accounts = [
    [owner, phones[0], 'owner', [store, otherStore]],
    [manager, phones[1], 'manager', [store]],
    [staff, phones[2], 'staff', [store]],
    [otherStaff, phones[2], 'staff', [store, otherStore]],
  ].map(([person, phone, role, stores]) => {
    const access = { userId: person.user.id, role, storeIds: stores.map(({ id }) => id) };
    return { person, phone, accesses: [access], currentAccessIndex: 0, openedRecords: new Map() };
  });

  const world = {
    server,
    team,
    phones,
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
  for (const phone of phones) {
    phone.accounts = accounts.filter((account) => account.phone === phone);
    phone.adapters.camera.setPhotoSize({ width: 60, height: 80 });
    phone.adapters.location.setPermission('blocked');
    interceptRequests(world, phone, networkRandom);
  }
  return world;
}
