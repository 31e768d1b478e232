// Each copy of a label is on a container of its own, numbered from 1. An outcome closes the copies in its `copyNumbers`
// as `used`, `discarded`, `relabelled` or, when nobody knows which, `cleared`, until it is undone. The copies up to
// `printedCount` have been printed.

const listActiveOutcomes = (outcomes) => outcomes.filter((outcome) => !outcome.undoneAt);

export function listCopyNumbers({ copyCount }) {
  return Array.from({ length: copyCount }, (_value, index) => index + 1);
}

/** Returns the outcome that closed the copy, or null while it is open. */
export function findCopyOutcome(label, copyNumber) {
  return listActiveOutcomes(label.outcomes).find((outcome) => outcome.copyNumbers.includes(copyNumber)) ?? null;
}

export function listOpenCopyNumbers(label) {
  const closedNumbers = new Set(listActiveOutcomes(label.outcomes).flatMap((outcome) => outcome.copyNumbers));
  return listCopyNumbers(label).filter((copyNumber) => !closedNumbers.has(copyNumber));
}

export function listUnprintedCopyNumbers(label) {
  if (label.printedCount === label.copyCount) return [];
  return listOpenCopyNumbers(label).filter((copyNumber) => copyNumber > label.printedCount);
}

export function countOpenCopies({ copyCount, usedCount = 0, discardedCount = 0 }) {
  return copyCount - usedCount - discardedCount;
}

/** Returns the total of open copies in `labels`, which can also be drafts. */
export function countCopies(labels) {
  return labels.reduce((total, label) => total + countOpenCopies(label), 0);
}

/** Returns `[copyNumber]` if that copy is open or, without a `copyNumber`, the first `copyCount` open copies. */
export function chooseOpenCopies(label, { copyNumber, copyCount = 1 }) {
  const openNumbers = listOpenCopyNumbers(label);
  return copyNumber ? openNumbers.filter((number) => number === copyNumber) : openNumbers.slice(0, copyCount);
}

/** Returns how many copies have each outcome. */
export function countOutcomes({ outcomes }) {
  const counts = { used: 0, relabelled: 0, discarded: 0, cleared: 0 };
  for (const { outcome, copyNumbers } of listActiveOutcomes(outcomes)) counts[outcome] += copyNumbers.length;
  return counts;
}

function replaceOutcomes(label, outcomes) {
  const { used, relabelled, discarded, cleared } = countOutcomes({ outcomes });
  return { ...label, outcomes, usedCount: used + relabelled + cleared, discardedCount: discarded };
}

/** Returns `label` with the outcome `fields` on the copies of `chooseOpenCopies`. A known `id` changes nothing. */
export function addOutcome(label, { copyNumber, copyCount, ...fields }) {
  const copyNumbers = chooseOpenCopies(label, { copyNumber, copyCount });
  if (copyNumbers.length === 0 || label.outcomes.some(({ id }) => id === fields.id)) return label;
  return replaceOutcomes(label, [...label.outcomes, { ...fields, copyNumbers, undoneAt: null }]);
}

/** Returns `label` with the copies of the outcome `outcomeId` open again. */
export function undoOutcome(label, outcomeId, undoneAt) {
  const isTarget = (outcome) => outcome.id === outcomeId && !outcome.undoneAt;
  return replaceOutcomes(
    label,
    label.outcomes.map((outcome) => (isTarget(outcome) ? { ...outcome, undoneAt } : outcome)),
  );
}
