/** Returns both lists as one, newest first. A label in both has its synced version, with the pending operations. */
export default function mergeLabels(fetchedLabels, syncedLabels) {
  const labelsById = new Map([...fetchedLabels, ...syncedLabels].map((label) => [label.id, label]));
  return [...labelsById.values()].sort((left, right) => Date.parse(right.preparedAt) - Date.parse(left.preparedAt));
}
