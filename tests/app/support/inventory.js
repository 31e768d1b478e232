import { launchSignedInApp, pressControls } from './ui';

/** Returns a phone that opened the Inventory tab and then pressed each of `controlNames`. */
export async function openInventory(server, person, store, ...controlNames) {
  const phone = await launchSignedInApp(server, person, store);
  await pressControls('Inventory', ...controlNames);
  return phone;
}
