// Builders of a CardList's `items`, in which `{sectionTitle}` is a heading.

/** Returns `items` under the heading `sectionTitle`, or no heading when `items` is empty. */
export function buildSection(sectionTitle, items) {
  return items.length > 0 ? [{ sectionTitle }, ...items] : [];
}

/** Returns `items` under one heading per `getDate(item)`, in the order in which the dates first occur. */
export function buildDateSections(items, getDate, formatDate) {
  const sectionsByDate = new Map();
  for (const item of items) {
    const date = getDate(item);
    if (!sectionsByDate.has(date)) sectionsByDate.set(date, [{ id: date, sectionTitle: formatDate(date) }]);
    sectionsByDate.get(date).push(item);
  }
  return [...sectionsByDate.values()].flat();
}
