import { createFakeSqlite } from '../../../dev/fakes/sqlite';
import { createDevice } from './device';

/** Returns a device with the current app, not yet started, over `storedValues`: a device's storage in a release fixture. */
export async function createUpgradedDevice(server, storedValues) {
  const decodeEntry = ([key, value]) => [key, key.startsWith('sqlite/') ? Buffer.from(value, 'base64') : value];
  const storage = new Map(Object.entries(storedValues).map(decodeEntry));
  const device = await createDevice(server, { storage });
  device.adapters.sqlite = createFakeSqlite(globalThis.nodeHost.SQL, storage);
  return device;
}

/** Starts `device` and returns the session of its only account. */
export async function startSession(device) {
  const { sessions } = await device.startRuntime();
  expect(device.adapters.crashReporter.recordedErrors).toEqual([]);
  return [...sessions.values()][0];
}
