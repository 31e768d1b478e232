import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import createApiClient from '../api/createApiClient';
import createDatabase from '../database/createDatabase';
import connectionReducer, {
  foregroundChanged,
  onlineChanged,
  serverRecovered,
  syncRequested,
} from './connection/slice';
import { featureReducers, featureSagas, listOfflineSources, uploaders } from './features';
import listsReducer from './lists/slice';
import runUploadQueue from './queue/saga';
import queueReducer from './queue/slice';
import { restoreQueue } from './queue/thunks';
import runScopeSync, { accessDenied } from './scope/saga';
import { loadScope } from './scope/thunks';

function subscribeToDevice({ connectivity, appState }, dispatch) {
  return [
    connectivity.subscribe((isConnected) => {
      dispatch(onlineChanged(isConnected));
      if (isConnected) dispatch(syncRequested());
    }),
    appState.subscribe((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) dispatch(syncRequested());
    }),
  ];
}

/**
 * Opens one account's SQLite file, Redux store and sagas, without waiting for the network.
 * Sessions share no state, so one account's data cannot appear under another.
 */
export default async function createSession({ adapters, clock, userId, token, onUnauthorized }) {
  let hasLastReadFailed = false;

  // Only reads detect an outage, so an upload that fails for a reason of its own keeps its retry delay.
  function detectRecovery(readStatus) {
    const hadFailed = hasLastReadFailed;
    hasLastReadFailed = readStatus === null || readStatus === 503;
    if (hadFailed && !hasLastReadFailed) reduxStore.dispatch(serverRecovered());
  }

  function handleResult({ method, status, error }) {
    reduxStore.dispatch(onlineChanged(status !== null));
    if (method === 'GET') detectRecovery(status);
    if (status === 401) onUnauthorized(error);
    if (status === 403) reduxStore.dispatch(accessDenied());
  }

  const services = {
    adapters,
    clock,
    userId,
    api: createApiClient({ adapters, clock, token, onResult: handleResult }),
    database: createDatabase(adapters, userId),
    pendingFetches: new Map(),
    acknowledgedItemIds: new Set(),
    accessLossCount: 0,
  };
  const sagaMiddleware = createSagaMiddleware({ onError: (error) => adapters.crashReporter.recordError(error) });
  const reduxStore = configureStore({
    reducer: { connection: connectionReducer, lists: listsReducer, queue: queueReducer, ...featureReducers },
    // The development checks walk the whole state on each action, which is too slow with long lists.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });

  await Promise.all([reduxStore.dispatch(restoreQueue()), reduxStore.dispatch(loadScope())]);
  const sagaTasks = [
    sagaMiddleware.run(runUploadQueue, services, uploaders),
    sagaMiddleware.run(runScopeSync, services, listOfflineSources),
    ...featureSagas.map((saga) => sagaMiddleware.run(saga, services)),
  ];
  const unsubscribers = subscribeToDevice(adapters, reduxStore.dispatch);
  reduxStore.dispatch(syncRequested());

  return {
    reduxStore,
    services,
    async close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      sagaTasks.forEach((task) => task.cancel());
      await services.database.close();
    },
  };
}
