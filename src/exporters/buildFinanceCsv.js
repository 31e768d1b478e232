import { getNoticeName, getSignedAmountCents, isBillVoid } from '@prumo/domain/finance';
import buildCsv from './buildCsv';

const HEADER_KEYS = [
  'common.store',
  'finance.kind',
  'finance.category',
  'finance.description',
  'finance.dueDate',
  'finance.payable.paidDate',
  'finance.status',
  'finance.amountInReais',
];

const formatAmount = (amountCents) => (amountCents / 100).toFixed(2).replace('.', ',');

function describeStatus(entry, t) {
  if (isBillVoid(entry)) return t('finance.voidStatus', { amount: formatAmount(entry.amountCents) });
  const statusText = t(`finance.${entry.kind}.status.${entry.status}`);
  const noticeName = getNoticeName(entry);
  return noticeName ? `${statusText} (${t(`finance.notices.${noticeName}.label`)})` : statusText;
}

/** Returns `entries` as CSV text. Payables are negative and void bills 0, so that the amount column sums to the result. */
export default function buildFinanceCsv(entries, { t, formatDate }) {
  const rows = entries.map((entry) => [
    entry.storeName,
    t(`finance.${entry.kind}.name`),
    entry.category,
    entry.description,
    formatDate(entry.dueDate),
    entry.paidAt && formatDate(entry.paidAt),
    describeStatus(entry, t),
    formatAmount(isBillVoid(entry) ? 0 : getSignedAmountCents(entry)),
  ]);
  return buildCsv([HEADER_KEYS.map((key) => t(key)), ...rows]);
}
