import { formatShelfLife, formatStorageMethod, getShelfLifeLabel } from './formatShelfLife';

/** Formats a result of `listProductChanges` as "Refrigerado: 3 dias → 2 dias". */
export default function formatProductChange({ t, formatters }, { field, from, to }) {
  const formatText = (text) => text ?? '—';
  const [, storageMethod] = field.split('.');
  const [label, formatValue] = {
    name: [t('common.name'), formatText],
    unit: [t('products.unit'), formatText],
    groupName: [t('products.group'), formatText],
    isStocked: [t('products.isStocked'), formatters.formatBoolean],
    minStock: [t('products.minStock'), formatters.formatNumber],
    targetStock: [t('products.targetStock'), formatters.formatNumber],
    defaultStorageMethod: [t('products.defaultMethod'), (method) => formatStorageMethod(t, method)],
  }[field] ?? [getShelfLifeLabel(t, storageMethod), (minutes) => (minutes ? formatShelfLife(t, minutes) : '—')];
  return `${label}: ${formatValue(from)} → ${formatValue(to)}`;
}
