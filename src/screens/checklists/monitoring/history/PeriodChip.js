import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../../components/Chip';
import useFormatters from '../../../../hooks/useFormatters';
import PeriodSheet from './PeriodSheet';

/** `value` is `{dayCount}`, `{from, to}`, or null for all dates. */
export default function PeriodChip({ value, dates, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  function formatLabel() {
    if (!value) return t('history.allDates');
    if (value.dayCount) return t('history.dayCount', { count: value.dayCount });
    return t('history.dateRange', { from: formatDate(value.from), to: formatDate(value.to) });
  }

  function selectPeriod(period) {
    setIsOpen(false);
    onChange(period);
  }

  return (
    <>
      <Chip opensSheet label={formatLabel()} isSelected={value !== null} onPress={() => setIsOpen(true)} />
      {isOpen && <PeriodSheet value={value} dates={dates} onChange={selectPeriod} onClose={() => setIsOpen(false)} />}
    </>
  );
}
