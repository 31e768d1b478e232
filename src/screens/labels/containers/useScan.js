import { isKitchenRole } from '@prumo/domain/access';
import { countOpenCopies, findCopyOutcome, parseLabelQrCode } from '@prumo/domain/labels';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { markContainers } from '../../../state/labels/labelThunks';
import useLabel from './useLabel';

/** A code without a number stands for any open copy, until the user has marked one or none is left. */
function findScanOutcome(label, { copyNumber, outcomeId }) {
  if (copyNumber) return findCopyOutcome(label, copyNumber);
  const ownOutcome = label.outcomes.find(({ id, undoneAt }) => id === outcomeId && !undoneAt);
  return ownOutcome ?? (countOpenCopies(label) === 0 ? findCopyOutcome(label, label.copyCount) : null);
}

/** Holds the last scanned code, with the result of `useLabel` and the `outcome` that closed its container, if any. */
export default function useScan() {
  const dispatch = useDispatch();
  const [scan, setScan] = useState(null);
  const { label, ...lookup } = useLabel(scan?.labelId);
  const outcome = label && findScanOutcome(label, scan);

  // The camera reports codes on every frame, and a neighbouring label must not replace the one about to be marked.
  function readCode(text) {
    const isAwaitingAction = label && !outcome && isKitchenRole(lookup.store.role);
    if (!isAwaitingAction && text !== scan?.text) setScan({ text, ...parseLabelQrCode(text) });
  }

  async function markScanned(containers, newOutcome) {
    const [outcomeId] = await dispatch(markContainers(containers, newOutcome));
    setScan((currentScan) => (currentScan === scan ? { ...scan, outcomeId } : currentScan));
  }

  const container = label && { label, copyNumber: scan.copyNumber };
  return { ...lookup, scan, container, outcome, readCode, markScanned, clearScan: () => setScan(null) };
}
