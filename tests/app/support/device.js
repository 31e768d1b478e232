import { createFakeAppAdapters } from '../../../dev/fakes/appAdapters';
import { DEMO_PASSWORD } from '../../../dev/demo/accounts';
import { startFakePrinterServer } from '../../../dev/fakes/printerServer';
import { createFakeSqlite } from '../../../dev/fakes/sqlite';
import { createFakeTcpSocket } from '../../../dev/fakes/tcpSocket';
import { signIn } from '../../../src/state/device/sessionThunks';
import getRuntime from '../../../src/state/runtime';
import { syncRecords } from '../../../src/state/sync/thunks';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const devices = [];

afterEach(async () => {
  const usedDevices = devices.splice(0);
  await Promise.all(usedDevices.map((device) => device.kill()));
  await Promise.all(usedDevices.map((device) => device.fakePrinter.stop()));
  // A test that expects a crash report takes it out of recordedErrors.
  const [unexpectedError] = usedDevices.flatMap((device) => device.adapters.crashReporter.recordedErrors);
  if (unexpectedError) throw unexpectedError;
});

/** Returns a device with a fresh install, fake `adapters` and the server's time. It renders nothing by itself. */
export async function createDevice(server, { languageTags = ['en-US'], storage = new Map() } = {}) {
  const host = globalThis.nodeHost;
  const options = {
    apiUrl: server.apiUrl,
    host,
    storage,
    languageTags,
    initialSafeAreaMetrics: SAFE_AREA_METRICS,
  };
  const sharedAdapters = createFakeAppAdapters(options);
  const fakePrinter = await startFakePrinterServer();
  const tcpSocket = createFakeTcpSocket({ openTransport: fakePrinter.openTransport, clock: sharedAdapters.clock });

  const device = {
    adapters: { ...sharedAdapters, sqlite: createFakeSqlite(host.SQL), tcpSocket },
    /** The printer that every socket of this device reaches. */
    fakePrinter,
    /** The render result while the app is on screen. */
    view: null,

    async startRuntime() {
      const runtime = getRuntime(device.adapters);
      await runtime.start();
      return runtime;
    },

    /** Signs in `person`, an API client, without the form. Returns their session: `{reduxStore, services}`. */
    async signIn(person) {
      const { deviceStore, sessions } = await device.startRuntime();
      await deviceStore.dispatch(signIn({ email: person.user.email, password: DEMO_PASSWORD }));
      const session = sessions.get(person.user.id);
      await session.reduxStore.dispatch(syncRecords());
      return session;
    },

    /** Ends the app's process. Storage stays, and the next start gets a new runtime. */
    async kill() {
      device.view?.unmount();
      device.view = null;
      await getRuntime(device.adapters).stop();
      device.adapters.clock.clearAllTimers();
      device.adapters = { ...device.adapters };
    },
  };
  device.adapters.clock.setTime(await server.getTime());
  devices.push(device);
  return device;
}
