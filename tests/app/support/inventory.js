import { waitFor } from '@testing-library/react-native';
import { selectUnsentCount } from '../../../src/state/queue/slice';
import { launchSignedInApp, pressControls } from './ui';

/** Returns a phone that opened the Inventory tab and then pressed each of `controlNames`. */
export async function openInventory(server, person, store, ...controlNames) {
  const phone = await launchSignedInApp(server, person, store);
  await pressControls('Inventory', ...controlNames);
  return phone;
}

/** Waits until `phone` has no unsent item and no request in flight. */
export function waitUntilSynced({ session }) {
  return waitFor(() => {
    expect(selectUnsentCount(session.reduxStore.getState())).toBe(0);
    expect(session.services.pendingFetches.size).toBe(0);
  });
}
