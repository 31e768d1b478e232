// What happens to devices and people between writes. Each function takes the world and a drawn account.
import { syncRequested } from '../../../src/state/connection/slice';
import { signOut } from '../../../src/state/device/sessionThunks';
import { selectFailedOperations } from '../../../src/state/queue/selectors';
import { discardOperations, resendOperations } from '../../../src/state/queue/thunks';
import { syncRecords } from '../../../src/state/sync/thunks';
import { getSession, signInAccount } from './createWorld';

function disconnectDevice(world, { device }) {
  device.adapters.connectivity.setOnline(false);
}

async function syncAccount(world, account) {
  account.device.adapters.connectivity.setOnline(true);
  const { reduxStore } = await getSession(account);
  reduxStore.dispatch(syncRequested());
  await reduxStore.dispatch(syncRecords());
}

async function restartDevice(world, { device }) {
  await device.kill();
  device.accounts.forEach((account) => account.openedRecords.clear());
  await device.startRuntime();
}

/** The device is connected in between, so its other account uploads while this one's unsent items cannot. */
async function signOutAndIn(world, account) {
  const { deviceStore } = await account.device.startRuntime();
  await deviceStore.dispatch(signOut(account.person.user.id));
  account.openedRecords.clear();
  for (const colleague of account.device.accounts.filter((other) => other !== account))
    await syncAccount(world, colleague);
  await signInAccount(account);
}

async function changeScope({ team, accounts, stores, random }) {
  const account = random.drawItem(accounts.filter(({ person }) => person !== team.owner));
  const { person, accesses } = account;
  const storeIds = random.drawItem([[stores[0]], [stores[1]], stores]).map(({ id }) => id);
  const role = random.drawChance(75) ? accesses[0].role : random.drawItem(['manager', 'staff']);
  accesses.push({ userId: person.user.id, role, storeIds });
  await team.owner.put(`/members/${person.member.id}`, { role, storeIds });
  account.currentAccessIndex = accesses.length - 1;
}

async function handleFailedOperation({ random }, account) {
  const { reduxStore } = await getSession(account);
  const operation = random.drawItem(selectFailedOperations(reduxStore.getState()));
  if (operation) await reduxStore.dispatch(random.drawItem([discardOperations, resendOperations])([operation]));
}

export default [
  ...Array(5).fill(syncAccount),
  ...Array(2).fill(disconnectDevice),
  ...Array(2).fill(handleFailedOperation),
  restartDevice,
  signOutAndIn,
  changeScope,
];
