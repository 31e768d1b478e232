import { startsWithOperations } from '../queue/selectors';
import applyOperations from './applyOperations';

const EMPTY_RESULT = { operations: [], changes: {} };
const lastResultsByRecords = new WeakMap();

/** Returns what `applyOperations` does, but applies only the operations that were appended since the last call. */
export default function computeChanges(storedByType, operations) {
  // A held operation's payload is about to change, which would invalidate a result that includes it.
  const heldIndex = operations.findIndex(({ status }) => status === 'held');
  const finalOperations = heldIndex === -1 ? operations : operations.slice(0, heldIndex);

  const lastResult = lastResultsByRecords.get(storedByType) ?? EMPTY_RESULT;
  const base = startsWithOperations(finalOperations, lastResult.operations) ? lastResult : EMPTY_RESULT;
  const changes = applyOperations(storedByType, finalOperations.slice(base.operations.length), base.changes);
  lastResultsByRecords.set(storedByType, { operations: finalOperations, changes });
  return applyOperations(storedByType, operations.slice(finalOperations.length), changes);
}
