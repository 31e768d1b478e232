import { isAnyOf } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, putResolve, race, select, take } from 'redux-saga/effects';
import { selectIsForeground, syncRequested } from '../connection/slice';
import { delayOnClock } from '../effects';
import { refreshRequested } from './slice';
import { syncRecords } from './thunks';

// With the time of the request, another device's change appears within 10 s.
const ACTIVE_INTERVAL_MS = 9000;
// An account that is not on screen syncs only for its notifications.
const INACTIVE_INTERVAL_MS = 30_000;

/** Syncs on request, and periodically in the foreground. */
export default function* runSync(services) {
  const requests = yield actionChannel(isAnyOf(syncRequested, refreshRequested), buffers.sliding(1));
  while (true) {
    const intervalMs = services.isAccountActive() ? ACTIVE_INTERVAL_MS : INACTIVE_INTERVAL_MS;
    const [request] = yield race([take(requests), delayOnClock(services, intervalMs)]);
    if (request || (yield select(selectIsForeground))) yield putResolve(syncRecords());
  }
}
