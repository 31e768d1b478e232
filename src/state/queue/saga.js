import { buffers } from 'redux-saga';
import { actionChannel, call, debounce, fork, put, putResolve, race, select, take } from 'redux-saga/effects';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import { isRetryTrigger, selectSyncCount } from '../connection/slice';
import { delayOnClock } from '../effects';
import { listsInvalidated } from '../lists/slice';
import listCorrectedItems from './corrections';
import { computeRetryDelayMs, findNextBatches } from './scheduling';
import { itemsRemoved, itemsSaved, itemsUpdated, selectQueueItem, selectQueueItems } from './slice';
import { acknowledgeItems, markItemsFailed } from './thunks';

const REFRESH_DEBOUNCE_MS = 300;
const SLOW_FILE_DURATION_MS = 2000;

/** The uploader of kind `request`. */
export async function sendQueuedRequest({ api }, [{ request }]) {
  await api.sendJson(request.method, request.path, request.body);
}

const getItemIds = (batch) => batch.map((item) => item.id);
const updateBatch = (batch, fields) => put(itemsUpdated({ itemIds: getItemIds(batch), fields }));

// A 401 ends the session, and the items are sent after the next sign-in.
const isRejection = (error) => error.status >= 400 && error.status < 500 && error.status !== 401;

function* sendBatch(services, uploaders, batch) {
  try {
    const changes = yield call(uploaders[batch[0].kind], services, batch);
    yield putResolve(acknowledgeItems(getItemIds(batch), changes ?? []));
  } catch (error) {
    if (!isRejection(error)) throw error;
    if (batch.length === 1) {
      yield putResolve(markItemsFailed(batch, serializeError(error)));
    } else {
      // Sent one by one, only the rejected items fail.
      yield updateBatch(batch, { status: 'waiting', batchKey: null });
    }
  }
}

function* sendBatchOrScheduleRetry(services, uploaders, batch) {
  const initialSyncCount = yield select(selectSyncCount);
  try {
    yield call(sendBatch, services, uploaders, batch);
  } catch (error) {
    reportUnexpectedError(services.adapters, error);
    if ((yield select(selectSyncCount)) !== initialSyncCount) {
      // The phone reconnected while the request was in flight on the old connection.
      yield updateBatch(batch, { status: 'waiting' });
      return;
    }
    const failureCount = batch[0].failureCount + 1;
    yield updateBatch(batch, { status: 'delayed', failureCount, error: serializeError(error) });
    const [hasElapsed] = yield race([delayOnClock(services, computeRetryDelayMs(failureCount)), take(isRetryTrigger)]);
    if (hasElapsed) yield updateBatch(batch, { status: 'waiting' });
  }
}

function* detectSlowFile(services, batch) {
  yield delayOnClock(services, SLOW_FILE_DURATION_MS);
  const item = yield select(selectQueueItem, batch[0].id);
  if (item?.status === 'sending') yield updateBatch(batch, { isSlow: true });
}

function* invalidateLists() {
  yield put(listsInvalidated());
}

/** Uploads the queue. `uploaders[kind](services, batch)` sends one batch and may return record changes to save. */
export default function* runUploadQueue(services, uploaders) {
  yield debounce(REFRESH_DEBOUNCE_MS, itemsRemoved.type, invalidateLists);
  const changePatterns = [itemsSaved.type, itemsUpdated.type, itemsRemoved.type, isRetryTrigger];
  const queueChanges = yield actionChannel(changePatterns, buffers.sliding(1));
  while (true) {
    for (const item of listCorrectedItems(yield select(selectQueueItems))) yield put(itemsSaved([item]));
    for (const batch of findNextBatches(yield select(selectQueueItems))) {
      yield updateBatch(batch, { status: 'sending' });
      yield fork(sendBatchOrScheduleRetry, services, uploaders, batch);
      if (batch[0].isFile) yield fork(detectSlowFile, services, batch);
    }
    yield take(queueChanges);
  }
}
