import { configureStore } from '@reduxjs/toolkit';
import createApiClient from '../api/createApiClient';
import createCorrectedClock from '../api/createCorrectedClock';
import { createI18n, resolveLocale } from '../locales';
import createLocks from './createLocks';
import { restoreSessions } from './device/sessionThunks';
import deviceReducer, {
  clockOffsetMeasured,
  deviceRestored,
  minimumTimeSaved,
  selectSavedState,
  startStatusChanged,
} from './device/slice';
import subscribeToDeviceEvents from './device/subscribeToDeviceEvents';
import createNotifier from './notifications/createNotifier';

const DEVICE_STATE_KEY = 'device';
const runtimesByAdapters = new WeakMap();

function createRuntime(adapters) {
  const { preferenceStorage, crashReporter, system } = adapters;
  const sessions = new Map();
  const i18n = createI18n();
  const correctedClock = createCorrectedClock(adapters.clock, {
    getOffsetMs: () => deviceStore.getState().clockOffsetMs,
    setOffsetMs: (offsetMs) => deviceStore.dispatch(clockOffsetMeasured(offsetMs)),
    getMinimumTimeMs: () => deviceStore.getState().minimumTimeMs,
    setMinimumTimeMs: (timeMs) => deviceStore.dispatch(minimumTimeSaved(timeMs)),
  });
  let isStopped = false;
  const services = {
    adapters,
    correctedClock,
    i18n,
    sessions,
    signedOutQueues: new Map(),
    pendingCloses: new Map(),
    /** By user id. A sign-in, an erasure and a check of retained evidence must not use the account's files at once. */
    accountLocks: createLocks(),
    isStopped: () => isStopped,
    anonymousApi: createApiClient({ adapters, correctedClock }),
  };
  const deviceStore = configureStore({
    reducer: deviceReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });

  function applyLanguage() {
    const locale = resolveLocale(deviceStore.getState().preferences.language, system.getLanguageTags());
    if (locale !== i18n.language) i18n.changeLanguage(locale);
  }
  applyLanguage();
  deviceStore.subscribe(applyLanguage);

  deviceStore.subscribe(function saveDeviceState() {
    const state = deviceStore.getState();
    if (state.startStatus !== 'started') return;
    preferenceStorage
      .setItem(DEVICE_STATE_KEY, JSON.stringify(selectSavedState(state)))
      .catch(crashReporter.recordError);
  });

  const notifier = createNotifier(services, deviceStore);
  let startPromise = null;
  let unsubscribeFromDevice = null;
  async function restoreDevice() {
    try {
      const savedState = JSON.parse(await preferenceStorage.getItem(DEVICE_STATE_KEY));
      deviceStore.dispatch(deviceRestored({ deviceId: adapters.crypto.createUuid(), ...savedState }));
      await deviceStore.dispatch(restoreSessions());
      deviceStore.dispatch(startStatusChanged('started'));
      unsubscribeFromDevice = subscribeToDeviceEvents(services, deviceStore);
      notifier.start();
    } catch (error) {
      startPromise = null;
      crashReporter.recordError(error);
      deviceStore.dispatch(startStatusChanged('failed'));
    }
  }

  return {
    ...services,
    deviceStore,
    notifier,
    /** Opens the session of each signed-in account, once. After a failure it can be called again. */
    start: () => (startPromise ??= restoreDevice()),
    async stop() {
      isStopped = true;
      unsubscribeFromDevice?.();
      await services.accountLocks.waitUntilReleased();
      await Promise.all([notifier.stop(), ...[...sessions.values()].map((session) => session.close())]);
      // A late 401 then finds no session to end.
      sessions.clear();
    },
  };
}

/** Returns the process's one runtime, which outlives `<App>` and is shared with the background task. */
export default function getRuntime(adapters) {
  if (!runtimesByAdapters.has(adapters)) runtimesByAdapters.set(adapters, createRuntime(adapters));
  return runtimesByAdapters.get(adapters);
}
