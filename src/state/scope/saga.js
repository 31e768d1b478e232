import { addMilliseconds, DAY_MS, MINUTE_MS } from '@prumo/domain/time';
import { createAction } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, all, fork, put, putResolve, race, select, take, takeLeading } from 'redux-saga/effects';
import { reportUnexpectedError } from '../../utils/AppError';
import { selectIsForeground, selectIsOnline, syncRequested } from '../connection/slice';
import { delayOnClock } from '../effects';
import { listsInvalidated } from '../lists/slice';
import { clearCachedLists, refreshList } from '../lists/thunks';
import { selectActiveStore, selectPrefetchedStores, selectScopeError } from './selectors';
import { refreshScope } from './thunks';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const CACHE_RETENTION_MS = 30 * DAY_MS;

/** Dispatched when the API answers 403, which means that the cached scope may be outdated. */
export const accessDenied = createAction('scope/accessDenied');

function* runThunkSafely({ adapters }, thunk) {
  try {
    yield putResolve(thunk);
  } catch (error) {
    reportUnexpectedError(adapters, error);
  }
}

function* prefetchStores(services, listOfflineSources, stores) {
  for (const store of stores) {
    if (!(yield select(selectIsOnline))) return;
    yield all(listOfflineSources(store, services.clock.now()).map((source) => putResolve(refreshList(source))));
  }
}

function* prefetchOnStoreSwitch(services, listOfflineSources) {
  let previousStore = yield select(selectActiveStore);
  while (true) {
    yield take('*');
    const store = yield select(selectActiveStore);
    if (store && store.id !== previousStore?.id) yield fork(prefetchStores, services, listOfflineSources, [store]);
    previousStore = store;
  }
}

function* syncOfflineData(services, listOfflineSources) {
  yield* runThunkSafely(services, refreshScope());
  if (yield select(selectScopeError)) return;

  yield* prefetchStores(services, listOfflineSources, yield select(selectPrefetchedStores));

  const expiry = addMilliseconds(services.clock.now(), -CACHE_RETENTION_MS);
  yield* runThunkSafely(
    services,
    clearCachedLists(({ fetchedAt }) => fetchedAt !== null && fetchedAt < expiry),
  );
}

function* invalidateListsOnSync() {
  while (yield take(syncRequested.type)) yield put(listsInvalidated());
}

/** Keeps the scope, and the lists from `listOfflineSources(store, now)`, current for offline use. */
export default function* runScopeSync(services, listOfflineSources) {
  const syncRequests = yield actionChannel(syncRequested.type, buffers.sliding(1));
  yield fork(invalidateListsOnSync);
  yield fork(prefetchOnStoreSwitch, services, listOfflineSources);
  yield takeLeading(accessDenied.type, runThunkSafely, services, refreshScope());
  while (true) {
    const [request] = yield race([take(syncRequests), delayOnClock(services, SYNC_INTERVAL_MS)]);
    if (request || (yield select(selectIsForeground))) yield* syncOfflineData(services, listOfflineSources);
  }
}
