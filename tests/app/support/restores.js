import { syncRecords } from '../../../src/state/sync/thunks';

/** Runs a command of tests/support/backups.js while the apps of `devices` are closed. */
export async function runDatabaseCommand(server, commandName, ...devices) {
  await Promise.all(devices.map((device) => device.kill()));
  await globalThis.nodeHost.sendServerCommand(commandName, { apiUrl: server.apiUrl });
}

/** Starts the app, and returns the session of `person` once it has synced. */
export async function startAndSync(device, person) {
  const session = (await device.startRuntime()).sessions.get(person.user.id);
  await session.reduxStore.dispatch(syncRecords());
  return session;
}

/** Sets the clocks of `server` and `device`, and lets the server record that it has everything until then. */
export async function runJobsAt(server, device, instant) {
  await server.setTime(instant);
  device.adapters.clock.setTime(instant);
  await server.runJobs();
}
