import { countJobCopies, listCopyNumbers, splitPrintJob } from '@prumo/domain/labels';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFeedback from '../../../hooks/useFeedback';
import { refreshLabels } from '../../../state/labels/labelThunks';
import { listUnprintedCopies, markLabelsPrinted, printLabels } from '../../../state/labels/printThunks';
import { isPrinterError } from '../../../state/labels/sendPrintJob';
import { unconfirmedJobChanged } from '../../../state/labels/slice';
import AppError from '../../../utils/AppError';
import usePrinter from './usePrinter';

/**
 * Prints recorded labels of `store` on the active store's printer. Render a PrintJobSheet with the result.
 * `onEnd` is called when a job has succeeded, or when the user closes its failure.
 */
export default function usePrintJob(store, { onEnd } = {}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const { printer } = usePrinter();
  const [failedJob, setFailedJob] = useState(null);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  function endJob() {
    setFailedJob(null);
    if (isFocusedRef.current) onEnd?.();
  }

  /** Prints the `copyNumbers` of each of `labels`. */
  async function sendCopies(labels, printerFields) {
    setFailedJob(null);
    try {
      await dispatch(printLabels({ labels, store, printer: printer && { ...printer, ...printerFields } }));
      showToast(t('labels.sent', { count: countJobCopies(labels), printer: printer.name }));
      endJob();
    } catch (error) {
      // Once the user has left the screen, the button that started the job shows the error as a toast.
      if (!isPrinterError(error) || !isFocusedRef.current) throw error;
      setFailedJob({ error, labels });
    }
  }

  /** Prints every copy of the new `labels`. */
  const sendLabels = (labels) => sendCopies(labels.map((label) => ({ ...label, copyNumbers: listCopyNumbers(label) })));

  /** Prints what is still unprinted of `labels`, which another device may just have printed. */
  async function sendUnprinted(labels, printerFields) {
    await dispatch(refreshLabels());
    const jobLabels = dispatch(listUnprintedCopies(labels));
    if (jobLabels.length > 0) return sendCopies(jobLabels, printerFields);
    showToast(t('labels.alreadyPrinted'));
    return endJob();
  }

  /** Records that the first `printedCount` copies of the failed job came out, and prints the others. */
  async function resumeJob(printedCount) {
    const { printedLabels, missingLabels } = splitPrintJob(failedJob.labels, printedCount);
    await dispatch(markLabelsPrinted(printedLabels));
    dispatch(unconfirmedJobChanged(null));
    return missingLabels.length > 0 ? sendCopies(missingLabels) : endJob();
  }

  /** Prints a job's `labels` again. For several copies it first asks how many came out. */
  function repeatJob(labels) {
    if (countJobCopies(labels) === 1) return sendCopies(labels);
    return setFailedJob({ error: new AppError('printer_unconfirmed', 'The printer reported no status'), labels });
  }

  return { printer, failedJob, sendCopies, sendLabels, sendUnprinted, resumeJob, repeatJob, endJob };
}
