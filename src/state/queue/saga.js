import { isAnyOf } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, call, fork, put, putResolve, race, select, take } from 'redux-saga/effects';
import { reportUnexpectedError, serializeError } from '../../utils/AppError';
import { isRetryTrigger, selectSyncCount } from '../connection/slice';
import { delayOnClock, putSafely } from '../effects';
import { getPhotoPath } from '../photos/files';
import { saveLocalChanges } from '../records/thunks';
import { refreshRequested, syncCommitted } from '../sync/slice';
import { notifyPeers, refreshPeerOperations, shareAcknowledgement } from './peerThunks';
import { computeRetryDelayMs, selectNextBatches, selectSupersededOperations } from './scheduling';
import {
  operationsAcknowledged,
  operationsRemoved,
  operationsSaved,
  operationsUpdated,
  peerOperationsChanged,
  uploadsStarted,
} from './slice';
import { acknowledgeOperations, discardOperations, markOperationFailed } from './thunks';

const isQueueChange = isAnyOf(
  operationsSaved,
  operationsAcknowledged,
  operationsUpdated,
  operationsRemoved,
  peerOperationsChanged,
);
const updateBatch = (batch, fields) => put(operationsUpdated({ operationIds: batch.map(({ id }) => id), fields }));

// A 401 ends the session, and the operations are sent after the next sign-in.
const isRejection = (error) => error.status >= 400 && error.status < 500 && error.status !== 401;

async function uploadPhoto({ adapters, api, userId }, { path, photoKey, storedPath }, { resentAt }) {
  if (resentAt && storedPath && (await api.hasFile(storedPath))) return;
  const uploadPart = await adapters.photoFiles.getUploadPart(getPhotoPath(userId, photoKey));
  // The file can be gone because it was already uploaded. Otherwise the server rejects the request that refers to it.
  if (uploadPart) await api.uploadFile(path, uploadPart);
}

function sendJson({ adapters, api }, { method, path, body, includesSentAt }, operation) {
  const sentAt = includesSentAt ? adapters.clock.now().toISOString() : undefined;
  // The result arrives through the next sync, so the response needs no body.
  const headers = { Prefer: 'return=minimal', ...(operation.resentAt && { 'X-Resent-At': operation.resentAt }) };
  return api.sendJson(method, path, { actedAt: operation.createdAt, sentAt, ...body }, headers);
}

/** Returns the local changes that the response calls for. */
async function sendRequests(services, batch) {
  const [operation] = batch;
  try {
    for (const request of operation.definition.buildRequests(operation, batch)) {
      await (request.photoKey ? uploadPhoto(services, request, operation) : sendJson(services, request, operation));
    }
    return [];
  } catch (error) {
    if (batch.length > 1 || !operation.definition.isAlreadyApplied(operation.payload, error)) throw error;
    // The first upload gave the notice, which the user may have dismissed.
    return operation.resentAt ? [] : operation.definition.listNoticeChanges(operation.payload, error);
  }
}

function* sendBatch(services, batch) {
  try {
    const noticeChanges = yield call(sendRequests, services, batch);
    if (noticeChanges.length > 0) yield putSafely(services, saveLocalChanges(noticeChanges));
    yield putResolve(shareAcknowledgement(batch));
    yield putResolve(acknowledgeOperations(batch));
    if (!batch[0].definition.defersSync) yield put(refreshRequested());
  } catch (error) {
    if (batch.length > 1 && (isRejection(error) || error.code === 'awaiting_resend')) {
      // Sent one by one, only the operations that caused it fail or wait.
      yield put(operationsSaved(batch.map((operation) => ({ ...operation, batchKey: operation.id }))));
      return;
    }
    if (!isRejection(error)) throw error;
    yield putResolve(markOperationFailed(batch[0], serializeError(error)));
    yield put(refreshRequested());
  }
}

function* sendBatchOrScheduleRetry(services, batch) {
  const initialSyncCount = yield select(selectSyncCount);
  try {
    yield call(sendBatch, services, batch);
  } catch (error) {
    reportUnexpectedError(services.adapters, error);
    if ((yield select(selectSyncCount)) !== initialSyncCount) {
      // The device reconnected while the request was in flight on the old connection.
      yield updateBatch(batch, { status: 'waiting' });
      return;
    }
    const failureCount = batch[0].failureCount + 1;
    yield updateBatch(batch, { status: 'delayed', failureCount, error: serializeError(error) });
    const [hasElapsed] = yield race([delayOnClock(services, computeRetryDelayMs(failureCount)), take(isRetryTrigger)]);
    if (hasElapsed) yield updateBatch(batch, { status: 'waiting' });
  }
}

export default function* runUploadQueue(services) {
  const changes = yield actionChannel([isQueueChange, isRetryTrigger, syncCommitted.match], buffers.sliding(1));
  while (true) {
    yield put(refreshPeerOperations());
    yield put(notifyPeers());
    const supersededOperations = yield select(selectSupersededOperations);
    if (supersededOperations.length > 0) yield putSafely(services, discardOperations(supersededOperations));

    const batches = yield select(selectNextBatches);
    if (batches.length > 0) yield put(uploadsStarted(batches.flat().map(({ id }) => id)));
    for (const batch of batches) yield fork(sendBatchOrScheduleRetry, services, batch);
    yield take(changes);
  }
}
