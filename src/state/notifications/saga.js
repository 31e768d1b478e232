import { buffers } from 'redux-saga';
import { actionChannel, putResolve, race, select, take } from 'redux-saga/effects';
import { selectIsForeground, syncRequested } from '../connection/slice';
import { delayOnClock } from '../effects';
import { refreshList } from '../lists/thunks';
import { NOTIFICATIONS_SOURCE } from './sources';

const POLL_INTERVAL_MS = 30_000;

/** Fetches the server's notifications on each sync, and every POLL_INTERVAL_MS in the foreground. */
export default function* pollNotifications(services) {
  const syncRequests = yield actionChannel(syncRequested.type, buffers.sliding(1));
  while (true) {
    const [request] = yield race([take(syncRequests), delayOnClock(services, POLL_INTERVAL_MS)]);
    if (request || (yield select(selectIsForeground))) yield putResolve(refreshList(NOTIFICATIONS_SOURCE));
  }
}
