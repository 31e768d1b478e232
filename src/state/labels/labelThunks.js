import {
  computeOutcomeCounts,
  countCopies,
  countOpenCopies,
  createLabelSchema,
  encodeLabelJob,
  resolveDraft,
} from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import { putRecord, removeRecord, selectQueueItems, enqueueWrites } from '../legacy';
import { selectUser } from '../scope/selectors';
import sendPrintJob from './sendPrintJob';
import { draftsCleared, printEnded, printStarted, selectCachedLabel, selectDrafts } from './slice';
import { getOpenLabelsSource, getRecentLabelsSource } from './sources';

function buildWrite(label, request) {
  const openSource = getOpenLabelsSource(label.storeId);
  return {
    recordId: label.id,
    storeId: label.storeId,
    request,
    changes: [
      countOpenCopies(label) > 0 ? putRecord(openSource, label) : removeRecord(openSource, label.id),
      putRecord(getRecentLabelsSource(label.storeId), label),
    ],
    summary: { labelKey: 'uploads.label', name: label.productName },
  };
}

function saveLabels(labels) {
  return (dispatch, getState) => {
    // A label waits for its product's creation only: a failed edit of the product must not hold it back.
    const createItems = selectQueueItems(getState()).filter((item) => item.request?.path === '/products');
    const queuedProductIds = createItems.map((item) => item.recordId);
    const writes = labels.map((label) => ({
      ...buildWrite(label, { method: 'POST', path: '/labels', body: createLabelSchema.parse(label) }),
      kind: 'labels',
      batchKey: `labels:${label.storeId}`,
      dependsOn: queuedProductIds.filter((productId) => productId === label.productId),
    }));
    return dispatch(enqueueWrites(writes));
  };
}

/** Records the drafts of `store` as unprinted labels, and returns those. */
export function recordDrafts(store) {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    const now = correctedClock.now();
    const labels = selectDrafts(getState(), store.id).map((draft) => ({
      ...resolveDraft(draft, now, store.timezone),
      id: adapters.crypto.createUuid(),
      storeId: store.id,
      preparerName: selectUser(getState()).name,
      printed: false,
      usedCount: 0,
      discardedCount: 0,
    }));
    await dispatch(saveLabels(labels));
    dispatch(draftsCleared(store.id));
    return labels;
  };
}

function markLabelsPrinted(labels) {
  return (dispatch, getState) => {
    // A label can be marked as used or discarded while its job runs, so its record is read again.
    const printedLabels = labels
      .filter((label) => !label.printed)
      .map((label) => ({ ...label, ...selectCachedLabel(getState(), label.storeId, label.id), printed: true }));
    return dispatch(saveLabels(printedLabels));
  };
}

/**
 * Prints `copyCount` copies, or else the open ones, of each recorded label as one job, and returns how many it sent.
 * The labels become printed only when the whole job succeeds.
 */
export function printLabels({ labels, copyCount, store, printer, locale }) {
  return async (dispatch, getState, { adapters }) => {
    if (!printer) throw new AppError('printer_missing', `Store ${store.id} has no printer`);

    const labelIds = labels.map((label) => label.id);
    const jobLabels = labels.map((label) => ({
      ...label,
      storeName: store.name,
      copyCount: copyCount ?? countOpenCopies(label),
    }));
    const job = {
      bytes: encodeLabelJob(jobLabels, printer, { locale, timezone: store.timezone }),
      copyCount: countCopies(jobLabels),
    };
    dispatch(printStarted(labelIds));
    try {
      await sendPrintJob(adapters, printer, job);
      await dispatch(markLabelsPrinted(labels));
      return job.copyCount;
    } finally {
      dispatch(printEnded(labelIds));
    }
  };
}

/** Marks `copyCount` copies of `label` with `outcome`: `used` or `discarded`. */
export function recordLabelOutcome(label, { outcome, copyCount }) {
  return (dispatch, getState, { adapters, correctedClock }) => {
    const body = {
      id: adapters.crypto.createUuid(),
      outcome,
      copyCount,
      recordedAt: correctedClock.now().toISOString(),
    };
    const request = { method: 'POST', path: `/labels/${label.id}/outcomes`, body };
    return dispatch(enqueueWrites([buildWrite({ ...label, ...computeOutcomeCounts(label, body) }, request)]));
  };
}
