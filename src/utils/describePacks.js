import { computePackCount } from '@prumo/domain/inventory';

/** Returns a text such as "2 packs of 5 kg" for a shopping `line` that has a `packSize`. */
export default function describePacks(line, { t, formatReading }) {
  return t('shopping.packCount', { count: computePackCount(line), size: formatReading(line.packSize, line.unit) });
}
