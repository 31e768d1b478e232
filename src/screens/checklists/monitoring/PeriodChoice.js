import { useTranslation } from 'react-i18next';
import useFormatters from '../../../hooks/useFormatters';
import AttributeList from '../AttributeList';
import DayCountChips from './DayCountChips';

/** Chooses among `dayCounts` for `usePeriodChoice`, and names the dates of a period that does not end today. */
export default function PeriodChoice({ dayCounts, period, isRecent, dayCount, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dates = t('history.dateRange', { from: formatDate(period.from), to: formatDate(period.to) });
  return (
    <>
      <DayCountChips dayCounts={dayCounts} value={dayCount} onChange={onChange} />
      {!isRecent && <AttributeList attributes={{ date: dates }} />}
    </>
  );
}
