import { createAction } from '@reduxjs/toolkit';
import { buffers, channel } from 'redux-saga';
import { call, cancel, fork, put, putResolve, race, select, take, takeEvery } from 'redux-saga/effects';
import { reportUnexpectedError } from '../../utils/AppError';
import { foregroundChanged } from '../connection/slice';
import { delayOnClock } from '../effects';
import { selectOperations } from '../queue/selectors';
import { operationsRemoved, operationsSaved } from '../queue/slice';
import { releaseOperation } from '../queue/thunks';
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
import { buildAnswerOperation } from './runOperations';

const RELEASE_RETRY_DELAY_MS = 5000;

/** Restarts the position watch, after the user has changed a system setting. */
export const locationRetryRequested = createAction('location/retryRequested');

const isHeldAnswer = ({ type, status }) => type === buildAnswerOperation.definition.type && status === 'held';
const selectIsLocationNeeded = (state) =>
  selectLocation(state).openRunCount > 0 || selectOperations(state).some(isHeldAnswer);

function* waitUntilLocationNeeded(isNeeded) {
  while ((yield select(selectIsLocationNeeded)) !== isNeeded)
    yield take([runOpened.type, runClosed.type, operationsSaved.type, operationsRemoved.type]);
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

function* waitForLocation({ correctedClock }, answeredAt) {
  while (!(yield select(selectIsLocationOff))) {
    const location = yield select(selectAnswerLocation, answeredAt, correctedClock.getOffsetMs());
    if (location) return location;
    yield take([fixReceived.type, watchStatusChanged.type]);
  }
  return null;
}

function* releaseAnswer(services, { id, payload }) {
  const [location] = yield race([
    call(waitForLocation, services, payload.answer.answeredAt),
    delayOnClock(services, LOCATION_TIMEOUT_MS),
    // In the background no fix arrives and timers stop, so the answer and its run's finish would stay on the device.
    take((action) => foregroundChanged.match(action) && !action.payload),
  ]);
  while (true) {
    try {
      return yield putResolve(releaseOperation(id, { ...payload, answer: { ...payload.answer, ...location } }));
    } catch (error) {
      reportUnexpectedError(services.adapters, error);
      yield delayOnClock(services, RELEASE_RETRY_DELAY_MS);
    }
  }
}

function* releaseHeldAnswers(services, { payload: operations }) {
  for (const operation of operations.filter(isHeldAnswer)) yield fork(releaseAnswer, services, operation);
}

/** Reads the position only while a run is open or an answer awaits its fix, and completes such answers. */
export default function* runLocationCapture(services) {
  yield takeEvery(operationsSaved.type, releaseHeldAnswers, services);
  while (true) {
    yield call(waitUntilLocationNeeded, true);
    const watchTask = yield fork(watchPosition, services);
    yield race([call(waitUntilLocationNeeded, false), take(locationRetryRequested.type)]);
    yield cancel(watchTask);
    yield put(watchStatusChanged('searching'));
  }
}
