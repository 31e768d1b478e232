import { launchSignedInApp, pressControls } from './ui';

/** Returns a device that opened the Inventory tab and then pressed each of `controlNames`. */
export async function openInventory(server, person, store, ...controlNames) {
  const device = await launchSignedInApp(server, person, store);
  await pressControls('Inventory', ...controlNames);
  return device;
}
