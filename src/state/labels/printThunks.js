// Each label of a print job has the `copyNumbers` to print.
import {
  computePrintedCount,
  countJobCopies,
  encodeLabelJob,
  getPrintOptions,
  listUnprintedCopyNumbers,
} from '@prumo/domain/labels';
import AppError from '../../utils/AppError';
import { enqueueOperations } from '../queue/thunks';
import { buildPrintedOperation } from './labelOperations';
import { identifyLabel } from './labelThunks';
import { selectLabel } from './selectors';
import sendPrintJob from './sendPrintJob';
import { printEnded, printStarted, unconfirmedJobChanged } from './slice';

/** Returns the job that prints those copies of `labels` that are still unprinted, open and in date. */
export function listUnprintedCopies(labels) {
  return (dispatch, getState, { correctedClock }) =>
    labels
      .map((label) => selectLabel(getState(), label.id) ?? label)
      .map((label) => ({ ...label, copyNumbers: listUnprintedCopyNumbers(label) }))
      .filter(({ copyNumbers, expiresAt }) => copyNumbers.length > 0 && new Date(expiresAt) > correctedClock.now());
}

export function markLabelsPrinted(labels) {
  return (dispatch, getState) => {
    const operations = labels.flatMap((jobLabel) => {
      const label = { ...jobLabel, ...selectLabel(getState(), jobLabel.id) };
      const printedCount = computePrintedCount(label);
      return printedCount > label.printedCount ? buildPrintedOperation({ ...identifyLabel(label), printedCount }) : [];
    });
    return dispatch(enqueueOperations(operations));
  };
}

/** Prints the recorded `labels` of `store` as one job. They become printed only when the whole job succeeds. */
export function printLabels({ labels, store, printer }) {
  return async (dispatch, getState, { adapters, correctedClock }) => {
    if (!printer) throw new AppError('printer_missing', 'The active store has no printer');

    const labelIds = labels.map((label) => label.id);
    const jobLabels = labels.map((label) => ({ ...label, storeName: store.name }));
    const job = {
      bytes: encodeLabelJob(jobLabels, printer, getPrintOptions(store)),
      copyCount: countJobCopies(labels),
    };
    dispatch(printStarted(labelIds));
    try {
      const { hasAnsweredStatus } = await sendPrintJob(adapters, printer, job);
      if (!hasAnsweredStatus) {
        // With their new printedCount, a failed repeat of the labels is retried as a reprint.
        const sentLabels = labels.map((label) => ({ ...label, printedCount: computePrintedCount(label) }));
        const sentAt = correctedClock.now().toISOString();
        dispatch(unconfirmedJobChanged({ labels: sentLabels, storeId: store.id, sentAt }));
      }
      await dispatch(markLabelsPrinted(labels));
    } finally {
      dispatch(printEnded(labelIds));
    }
  };
}
