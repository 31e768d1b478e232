import buildCsv from './buildCsv';

const COLUMN_NAMES = ['time', 'store', 'product', 'reason', 'containers', 'quantity', 'unit', 'cost', 'person'];

/** Returns one row per result of `GET /waste`. The cost of an entry without a price is blank. */
export default function buildWasteCsv(entries, { t, formatters }) {
  const rows = entries.map((entry) => [
    formatters.formatDateTime(entry.recordedAt, entry.timezone),
    entry.storeName,
    entry.productName,
    t(`waste.reasons.${entry.reason ?? 'unstated'}`),
    entry.labelId ? entry.containerCount : null,
    entry.quantity,
    entry.quantity && entry.unit,
    entry.costCents === null ? null : entry.costCents / 100,
    formatters.formatPersonName(entry.byUserName),
  ]);
  return buildCsv([COLUMN_NAMES.map((name) => t(`waste.columns.${name}`)), ...rows]);
}
