import { createFakeSqlite } from '../../../dev/fakes/sqlite';
import { createPhone } from './phone';

/** Returns a phone with the current app, not yet started, over `storedValues`: a device's storage in a release fixture. */
export async function createUpgradedPhone(server, storedValues) {
  const decodeEntry = ([key, value]) => [key, key.startsWith('sqlite/') ? Buffer.from(value, 'base64') : value];
  const storage = new Map(Object.entries(storedValues).map(decodeEntry));
  const phone = await createPhone(server, { storage });
  phone.adapters.sqlite = createFakeSqlite(globalThis.nodeHost.SQL, storage);
  return phone;
}

/** Starts `phone` and returns the session of its only account. */
export async function startSession(phone) {
  const { sessions } = await phone.startRuntime();
  expect(phone.adapters.crashReporter.recordedErrors).toEqual([]);
  return [...sessions.values()][0];
}
