/** Returns a Map from each result of `getKey(item)` to its items. Hermes and Node 20 lack the built-in. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function pickFields(record, fieldNames) {
  const fields = {};
  for (const fieldName of fieldNames) fields[fieldName] = record[fieldName];
  return fields;
}

/** Lists each of `values` that differs from `previousValues` as `{field, from, to}`. A missing value is null. */
export function listFieldChanges(previousValues, values) {
  return Object.keys(values)
    .filter((field) => previousValues[field] !== values[field])
    .map((field) => ({ field, from: previousValues[field] ?? null, to: values[field] ?? null }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
}
