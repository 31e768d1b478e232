import { listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { isInterruption } from '../../../state/labels/sendPrintJob';
import InterruptedJobSheet from './InterruptedJobSheet';
import PrintFailureSheet from './PrintFailureSheet';

/** Shows the failure, if any, of `printJob`: a result of `usePrintJob`. */
export default function PrintJobSheet({ printJob }) {
  const { printer, failedJob, sendCopies, resumeJob, endJob } = printJob;
  if (!failedJob) return null;

  const { error, labels } = failedJob;
  if (isInterruption(error)) {
    return <InterruptedJobSheet error={error} labels={labels} onResume={resumeJob} onClose={endJob} />;
  }
  return (
    <PrintFailureSheet
      error={error}
      printer={printer}
      isListedAsUnprinted={labels.some((label) => listUnprintedCopyNumbers(label).length > 0)}
      onRetry={() => sendCopies(labels)}
      onSendAnyway={() => sendCopies(labels, { answersStatus: false })}
      onClose={endJob}
    />
  );
}
