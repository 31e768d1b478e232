import { listUnprintedCopyNumbers } from '@prumo/domain/labels';
import { isInterruption } from '../../../state/labels/sendPrintJob';
import InterruptedJobSheet from './InterruptedJobSheet';
import PrintFailureSheet from './PrintFailureSheet';

/** Shows the failure, if any, of `printJob`: a result of `usePrintJob`. */
export default function PrintJobSheet({ printJob }) {
  const { printer, failedJob, sendCopies, sendUnprinted, resumeJob, endJob } = printJob;
  if (!failedJob) return null;

  const { error, labels } = failedJob;
  if (isInterruption(error)) {
    return <InterruptedJobSheet error={error} labels={labels} onResume={resumeJob} onClose={endJob} />;
  }
  const isListedAsUnprinted = labels.some((label) => listUnprintedCopyNumbers(label).length > 0);
  const retryJob = isListedAsUnprinted ? sendUnprinted : sendCopies;
  return (
    <PrintFailureSheet
      error={error}
      printer={printer}
      isListedAsUnprinted={isListedAsUnprinted}
      onRetry={() => retryJob(labels)}
      onSendAnyway={() => retryJob(labels, { answersStatus: false })}
      onClose={endJob}
    />
  );
}
