import { computeOrderQuantity } from '@prumo/domain/inventory';
import describePacks from '../utils/describePacks';

/** Builds the message that orders `group`, from `groupLinesBySupplier`, for `store`. */
export default function buildOrderText(group, store, { t, formatReading, formatMoney }) {
  const itemLines = group.lines.map((line) => {
    const { productName, unit, packSize, unitPriceCents } = line;
    const packText = packSize ? `, ${describePacks(line, { t, formatReading })}` : '';
    const priceText = unitPriceCents === null ? '' : ` (${formatMoney(unitPriceCents)}/${unit})`;
    return `• ${productName}: ${formatReading(computeOrderQuantity(line), unit)}${packText}${priceText}`;
  });
  const headingKey = group.supplierId === null ? 'shopping.unassignedHeading' : 'shopping.orderHeading';
  const paragraphs = [
    t(headingKey, { supplier: group.name, company: store.companyName, store: store.name }),
    itemLines.join('\n'),
  ];
  if (group.lines.every((line) => line.unitPriceCents !== null)) {
    paragraphs.push(t('shopping.total', { amount: formatMoney(group.totalCents) }));
  }
  return paragraphs.join('\n\n');
}
