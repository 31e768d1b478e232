import { configureStore } from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import createApiClient from '../api/createApiClient';
import createDatabase from '../database/createDatabase';
import { reportUnexpectedError } from '../utils/AppError';
import observeRequest from './connection/observeRequest';
import connectionReducer, { connectivityChanged, foregroundChanged, syncRequested } from './connection/slice';
import createSingleFlight from './createSingleFlight';
import { definitionsByType, featureReducers, featureSagas, startRecordTypes } from './features';
import listsReducer from './lists/slice';
import { deleteExpiredLists } from './lists/thunks';
import runPhotoCleanup from './photos/cleanupSaga';
import runUploadQueue from './queue/saga';
import queueReducer from './queue/slice';
import { loadOperations } from './queue/thunks';
import recordsReducer from './records/slice';
import { loadStartRecords } from './records/thunks';
import runSync from './sync/saga';
import syncReducer from './sync/slice';
import { loadCheckpoint } from './sync/thunks';

const REDUCERS = {
  connection: connectionReducer,
  records: recordsReducer,
  queue: queueReducer,
  sync: syncReducer,
  lists: listsReducer,
  ...featureReducers,
};
const SAGAS = [runUploadQueue, runSync, runPhotoCleanup, ...featureSagas];
// Subscribers learn of the progress of uploads at most this often, so that rendering does not slow a long queue.
const PROGRESS_INTERVAL_MS = 100;

function subscribeToDevice({ connectivity, appState }, dispatch) {
  return [
    connectivity.subscribe((isConnected) => {
      dispatch(connectivityChanged(isConnected));
      if (isConnected) dispatch(syncRequested());
    }),
    appState.subscribe((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) dispatch(syncRequested());
    }),
  ];
}

/**
 * Opens one account's SQLite file and Redux store. It uploads and syncs only after `start()`.
 * `deviceServices` has `adapters`, `correctedClock`, `deviceId`, `isAccountActive()`, `getSignedOutUnsentCounts()` and
 * `onDatabaseChanged()`. For queue/peerThunks.js alone it has `listPeerStores()`, which returns the Redux stores of the
 * other accounts, and `listSignedOutOperations()`.
 */
export default async function createSession({ userId, token, onUnauthorized, ...deviceServices }) {
  const { adapters, correctedClock } = deviceServices;
  const onRequest = (method) => reduxStore.dispatch(observeRequest(method, onUnauthorized));
  const services = {
    ...deviceServices,
    userId,
    definitionsByType,
    startRecordTypes,
    api: createApiClient({ adapters, correctedClock, token, onRequest }),
    database: createDatabase(adapters, userId),
    singleFlight: createSingleFlight(),
  };
  const sagaMiddleware = createSagaMiddleware({ onError: (error) => adapters.crashReporter.recordError(error) });
  const reduxStore = configureStore({
    reducer: REDUCERS,
    // The development checks walk the whole state on each action, which is too slow with many records.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: PROGRESS_INTERVAL_MS } }),
  });
  const { dispatch } = reduxStore;

  try {
    await Promise.all([dispatch(loadOperations()), dispatch(loadStartRecords()), dispatch(loadCheckpoint())]);
  } catch (error) {
    // A connection that stayed open could hold the file's lock against the next attempt.
    await services.database.close();
    throw error;
  }
  let sagaTasks = [];
  let unsubscribers = [];

  return {
    reduxStore,
    services,
    start() {
      sagaTasks = SAGAS.map((saga) => sagaMiddleware.run(saga, services));
      unsubscribers = subscribeToDevice(adapters, dispatch);
      dispatch(syncRequested());
      dispatch(deleteExpiredLists()).catch((error) => reportUnexpectedError(adapters, error));
    },
    async close() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      sagaTasks.forEach((task) => task.cancel());
      await services.database.close();
    },
  };
}
