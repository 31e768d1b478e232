import { createAction } from '@reduxjs/toolkit';
import { buffers, channel } from 'redux-saga';
import { call, cancel, fork, put, putResolve, race, select, take, takeEvery } from 'redux-saga/effects';
import { reportUnexpectedError } from '../../utils/AppError';
import { foregroundChanged } from '../connection/slice';
import { delayOnClock } from '../effects';
import { itemsRemoved, itemsSaved, selectQueueItems } from '../queue/slice';
import { releaseHeldWrite } from '../queue/thunks';
import {
  fixReceived,
  LOCATION_TIMEOUT_MS,
  runClosed,
  runOpened,
  selectAnswerLocation,
  selectIsLocationOff,
  selectLocation,
  watchStatusChanged,
} from './locationSlice';

const RELEASE_RETRY_DELAY_MS = 5000;

/** Restarts the position watch, after the user has changed a system setting. */
export const locationRetryRequested = createAction('location/retryRequested');

const isHeldAnswer = (item) => item.status === 'held' && Boolean(item.answer);
const selectIsLocationNeeded = (state) =>
  selectLocation(state).openRunCount > 0 || selectQueueItems(state).some(isHeldAnswer);

function* waitUntilLocationNeeded(isNeeded) {
  while ((yield select(selectIsLocationNeeded)) !== isNeeded)
    yield take([runOpened.type, runClosed.type, itemsSaved.type, itemsRemoved.type]);
}

/** Starts the watch and returns `{stopWatch}`, or `{status}` with the reason that it cannot start. */
async function startWatch(location, listener) {
  try {
    if ((await location.requestPermission()) !== 'granted') return { status: 'denied' };
    return { stopWatch: await location.watchPosition(listener) };
  } catch {
    return { status: 'unavailable' };
  }
}

function* watchPosition({ adapters }) {
  const fixes = channel(buffers.sliding(1));
  const watch = startWatch(adapters.location, fixes.put);
  try {
    const { status } = yield watch;
    if (status) yield put(watchStatusChanged(status));
    while (true) yield put(fixReceived(yield take(fixes)));
  } finally {
    // The watch can finish starting after this saga is cancelled.
    watch.then(({ stopWatch }) => stopWatch?.());
  }
}

function* waitForLocation({ clock }, answeredAt) {
  while (!(yield select(selectIsLocationOff))) {
    const location = yield select(selectAnswerLocation, answeredAt, clock.getOffsetMs());
    if (location) return location;
    yield take([fixReceived.type, watchStatusChanged.type]);
  }
  return null;
}

function* releaseAnswer(services, item) {
  const [location] = yield race([
    call(waitForLocation, services, item.answer.answeredAt),
    delayOnClock(services, LOCATION_TIMEOUT_MS),
    // In the background no fix arrives and timers stop, so the answer and its run's finish would stay on the phone.
    take((action) => foregroundChanged.match(action) && !action.payload),
  ]);
  while (true) {
    try {
      return yield putResolve(releaseHeldWrite(item.id, { answer: { ...item.answer, ...location } }));
    } catch (error) {
      reportUnexpectedError(services.adapters, error);
      yield delayOnClock(services, RELEASE_RETRY_DELAY_MS);
    }
  }
}

function* releaseHeldAnswers(services, { payload: items }) {
  for (const item of items.filter(isHeldAnswer)) yield fork(releaseAnswer, services, item);
}

/** Reads the position only while a run is open or an answer awaits its fix, and completes such answers. */
export default function* runLocationCapture(services) {
  yield takeEvery(itemsSaved.type, releaseHeldAnswers, services);
  while (true) {
    yield call(waitUntilLocationNeeded, true);
    const watchTask = yield fork(watchPosition, services);
    yield race([call(waitUntilLocationNeeded, false), take(locationRetryRequested.type)]);
    yield cancel(watchTask);
    yield put(watchStatusChanged('searching'));
  }
}
