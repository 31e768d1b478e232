import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useFeedback from '../../hooks/useFeedback';
import { printLabels } from '../../state/labels/labelThunks';
import { isPrinterError } from '../../state/labels/sendPrintJob';
import usePrinter from './usePrinter';

/** Returns `sendLabels`, which prints recorded labels, and `failure`: the props of a PrintFailureSheet, or null. */
export default function usePrintJob(store) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { showToast } = useFeedback();
  const { printer } = usePrinter(store.id);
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

  async function sendLabels(labels, copyCount, jobPrinter = printer) {
    setFailedJob(null);
    try {
      const count = await dispatch(
        printLabels({ labels, copyCount, store, printer: jobPrinter, locale: i18n.language }),
      );
      showToast(t('labels.sent', { count, printer: jobPrinter.name }));
    } catch (error) {
      // Once the user has left the screen, the button that started the job shows the error as a toast.
      if (!isPrinterError(error) || !isFocusedRef.current) throw error;
      setFailedJob({ error, labels, copyCount });
    }
  }

  const failure = failedJob && {
    error: failedJob.error,
    printer,
    isListedAsUnprinted: failedJob.labels.some((label) => !label.printed),
    onRetry: () => sendLabels(failedJob.labels, failedJob.copyCount),
    onSendAnyway: () => sendLabels(failedJob.labels, failedJob.copyCount, { ...printer, answersStatus: false }),
    onClose: () => setFailedJob(null),
  };
  return { sendLabels, failure };
}
