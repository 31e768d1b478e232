/** Describes a fault in the cell `field` of `row`, or in the whole row when `field` is null. */
export function createRowError({ rowNumber }, field, code, details = {}) {
  return { rowNumber, field, code, details };
}
